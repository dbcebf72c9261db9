"""Removing the content of messages. The rows stay, so that a catch-up by sequence finds no gap."""

from collections.abc import Sequence

from sqlalchemy import select, update

from ortak.database import db, get_record
from ortak.media.services import release_media
from ortak.messaging.models import Conversation, Message
from ortak.messaging.views import emit_message
from ortak.translation.services import delete_translations


def remove_message(message_id: int) -> None:
    """Remove one message for both members, as a moderator's decision does."""
    message = get_record(Message, message_id, lock=True)
    if not message.is_removed:
        _clear_content([message])
        emit_message("message:removed", message, get_record(Conversation, message.conversation_id).member_ids)


def purge_messages(user_id: int, batch_size: int) -> int:
    """Remove up to `batch_size` messages that `user_id` sent, and return how many."""
    statement = select(Message).filter_by(sender_id=user_id, is_removed=False).limit(batch_size)
    messages = db.session.scalars(statement.with_for_update()).all()
    _clear_content(messages)
    return len(messages)


def _clear_content(messages: Sequence[Message]) -> None:
    message_ids = [message.id for message in messages]
    release_media(message.media_id for message in messages)
    db.session.execute(
        update(Message)
        .where(Message.id.in_(message_ids))
        .values(is_removed=True, text=None, source_lang=None, media_id=None, ref_id=None)
    )
    delete_translations("message", message_ids)
