"""Messages as one reader sees them."""

from collections.abc import Sequence
from typing import Any

from ortak.database import get_record
from ortak.messaging.cards import CardById, list_ref_ids, load_offer_cards, load_product_cards
from ortak.messaging.models import Message
from ortak.messaging.schemas import MessageSchema
from ortak.realtime import emit_to_users
from ortak.rows import Row
from ortak.users.models import User

# What MessageSchema dumps.
MessageView = dict[str, Any]

message_schema = MessageSchema()


def build_message_views(messages: Sequence[Message | Row], reader_company_id: int | None) -> list[MessageView]:
    """Add to `messages` the cards that the reader may see, with one query per kind."""
    product_by_id = load_product_cards(list_ref_ids(messages, "product"))
    offer_by_id = load_offer_cards(list_ref_ids(messages, "offer"), reader_company_id)
    return [
        {
            **build_message_preview(message, offer_by_id),
            "conversation_id": message.conversation_id,
            "client_id": message.client_id,
            "source_lang": message.source_lang,
            "product": product_by_id.get(message.ref_id) if message.type == "product" else None,
        }
        for message in messages
    ]


def build_message_view(message: Message, reader_company_id: int | None) -> MessageView:
    return build_message_views([message], reader_company_id)[0]


def build_message_preview(message: Message | Row, offer_by_id: CardById) -> dict[str, Any]:
    """Return the fields that a message has in common with its preview in the conversation list."""
    return {
        "id": message.id,
        "sequence": message.sequence,
        "sender_id": message.sender_id,
        "type": message.type,
        "text": message.text,
        "attachment": message.attachment,
        "offer": offer_by_id.get(message.ref_id) if message.type == "offer" else None,
        "call": message.call,
        "is_removed": message.is_removed,
        "sent_at": message.sent_at,
    }


def emit_message(event: str, message: Message, member_ids: list[int]) -> None:
    """Send `message` to every device of both members. Only an offer card can differ between the two."""
    audiences: list[tuple[list[int], int | None]] = [(member_ids, None)]
    if message.type == "offer":
        audiences = [([member_id], get_record(User, member_id).company_id) for member_id in member_ids]
    for user_ids, company_id in audiences:
        view = build_message_view(message, company_id)
        payload = {"message": message_schema.dump(view), "memberIds": [str(member_id) for member_id in member_ids]}
        emit_to_users(user_ids, event, payload)
