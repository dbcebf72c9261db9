"""Messages as one reader sees them."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import bindparam, select
from sqlalchemy.orm import load_only

from ortak.bundles import RecordBundle
from ortak.database import db, get_record
from ortak.media.models import MEDIA_COLUMNS, Media
from ortak.messaging.cards import list_ref_ids, load_offer_cards, load_product_cards
from ortak.messaging.models import Conversation, Message
from ortak.messaging.schemas import MessageSchema
from ortak.realtime import emit_to_users
from ortak.users.models import User

# What MessageSchema dumps.
MessageView = dict[str, Any]
# A Message, or a MESSAGE_ROW.
MessageRecord = Any

# A page is read as plain rows, which cost less than mapped objects.
MESSAGE_ROW = RecordBundle("message", *Message.__table__.columns)
SELECT_ATTACHMENTS = select(Media).where(Media.id.in_(bindparam("ids"))).options(load_only(*MEDIA_COLUMNS))

message_schema = MessageSchema()


def build_message_views(messages: Sequence[MessageRecord], reader: User) -> list[MessageView]:
    """Add to `messages` their attachments, and the cards that `reader` may see, with one query per kind."""
    media_by_id = _load_media([message.media_id for message in messages if message.media_id])
    product_by_id = load_product_cards(list_ref_ids(messages, "product"))
    offer_by_id = load_offer_cards(list_ref_ids(messages, "offer"), reader)
    return [
        {
            **describe_message(message),
            "conversation_id": message.conversation_id,
            "client_id": message.client_id,
            "source_lang": message.source_lang,
            "attachment": media_by_id.get(message.media_id),
            "product": product_by_id.get(message.ref_id) if message.type == "product" else None,
            "offer": offer_by_id.get(message.ref_id) if message.type == "offer" else None,
        }
        for message in messages
    ]


def build_message_view(message: Message, reader: User) -> MessageView:
    return build_message_views([message], reader)[0]


def describe_message(message: MessageRecord) -> dict[str, Any]:
    """Return the fields that a message has in common with its preview in the conversation list."""
    call = None
    if message.type == "call":
        call = {
            "kind": message.call_kind,
            "outcome": message.call_outcome,
            "duration_seconds": message.call_duration_seconds,
        }
    return {
        "id": message.id,
        "sequence": message.sequence,
        "sender_id": message.sender_id,
        "type": message.type,
        "text": message.text,
        "call": call,
        "is_removed": message.is_removed,
        "sent_at": message.sent_at,
    }


def emit_message(event: str, message: Message, conversation: Conversation) -> None:
    """Send `message` to every device of both members. Only an offer card can differ between the two."""
    member_ids = conversation.member_ids
    audiences = [[member_id] for member_id in member_ids] if message.type == "offer" else [member_ids]
    for audience in audiences:
        view = build_message_view(message, get_record(User, audience[0]))
        payload = {"message": message_schema.dump(view), "memberIds": [str(member_id) for member_id in member_ids]}
        emit_to_users(audience, event, payload)


def _load_media(media_ids: list[str]) -> dict[str | None, Media]:
    if not media_ids:
        return {}
    return {media.id: media for media in db.session.scalars(SELECT_ATTACHMENTS, {"ids": media_ids})}
