"""Adding entries to a conversation."""

from dataclasses import dataclass
from typing import Any

from limits import RateLimitItemPerDay, RateLimitItemPerMinute
from sqlalchemy import bindparam, case, exists, insert, or_, select, update

from ortak.clock import get_utc_now
from ortak.database import get_record, run_statement
from ortak.errors import ForbiddenError, InvalidFieldError, NotFoundError
from ortak.media.models import Media
from ortak.media.services import attach_media
from ortak.messaging.cards import load_offer_cards, load_product_cards
from ortak.messaging.conversations import lock_conversation, record_product_enquiry
from ortak.messaging.models import MEDIA_PURPOSE_BY_TYPE, Conversation, Message, Participant
from ortak.messaging.notifications import push_message
from ortak.messaging.views import emit_message
from ortak.notifications.push import RECIPIENT_COLUMNS
from ortak.rate_limits import consume_rate_limit
from ortak.realtime import emit_records_changed, emit_to_users
from ortak.rows import Row, pack_row
from ortak.translation.detection import detect_language
from ortak.users.blocks import build_block_condition
from ortak.users.current import Caller
from ortak.users.models import User

MESSAGE_LIMIT = RateLimitItemPerMinute(120)
NEW_CONVERSATION_LIMIT = RateLimitItemPerDay(100)
TYPING_LIMIT = RateLimitItemPerMinute(60)

IS_BLOCKED = build_block_condition(bindparam("sender_id"), bindparam("recipient_id"))
STORED_MESSAGE_ID = (
    select(Message.id).filter_by(sender_id=bindparam("sender_id"), client_id=bindparam("client_id")).scalar_subquery()
)
SELECT_RECIPIENT = select(
    pack_row(
        User.id,
        User.name,
        User.company_id,
        User.suspended_at,
        User.deletion_requested_at,
        *RECIPIENT_COLUMNS,
        is_blocked=IS_BLOCKED,
        stored_message_id=STORED_MESSAGE_ID,
    )
).where(User.id == bindparam("recipient_id"))
SELECT_MAY_REPORT_TYPING = select(
    exists().where(
        Participant.user_id == bindparam("sender_id"),
        Participant.peer_id == bindparam("recipient_id"),
        Participant.last_message_id.is_not(None),
        ~IS_BLOCKED,
    )
)
INSERT_MESSAGE = insert(Message)
IS_UNREAD_BY_PARTICIPANT = Participant.peer_id == bindparam("unread_sender_id")
RECORD_LAST_MESSAGE = (
    update(Conversation)
    .where(Conversation.id == bindparam("target_conversation_id"), Participant.conversation_id == Conversation.id)
    .values(
        {
            Conversation.last_sequence: bindparam("sequence"),
            Participant.last_message_id: bindparam("message_id"),
            Participant.unread_count: Participant.unread_count + case((IS_UNREAD_BY_PARTICIPANT, 1), else_=0),
            Participant.has_unread: or_(Participant.has_unread, IS_UNREAD_BY_PARTICIPANT),
        }
    )
)
# No member has this id.
NO_MEMBER_ID = 0


@dataclass(frozen=True)
class NewMessage:
    client_id: str
    recipient_id: int
    type: str
    text: str | None = None
    attachment_id: str | None = None
    ref_id: int | None = None


def send_message(sender: Caller, new_message: NewMessage) -> Message:
    """Store and deliver `new_message`, or return the message that an earlier attempt stored."""
    if new_message.recipient_id == sender.id:
        raise InvalidFieldError("recipientId", "invalid")
    conversation = lock_conversation(sender.id, new_message.recipient_id)
    parameters = {"sender_id": sender.id, "recipient_id": new_message.recipient_id, "client_id": new_message.client_id}
    recipient = run_statement(SELECT_RECIPIENT, parameters).scalar_one()
    # This precedes every refusal: a message that was stored must be acknowledged, whatever has changed since.
    if recipient.stored_message_id:
        # The earlier attempt's process may have died between the commit and its event.
        if not recipient.is_blocked:
            emit_records_changed([recipient.id], ("conversation", None))
        return get_record(Message, recipient.stored_message_id)

    _check_may_send(sender, recipient, conversation)
    if new_message.attachment_id:
        attach_media(sender.id, [new_message.attachment_id], MEDIA_PURPOSE_BY_TYPE[new_message.type])
    if new_message.ref_id is not None:
        _check_card(sender, recipient, conversation, new_message.type, new_message.ref_id)
    message = _append_message(
        conversation,
        sender_id=sender.id,
        client_id=new_message.client_id,
        type=new_message.type,
        text=new_message.text or None,
        source_lang=detect_language(new_message.text, sender.language) if new_message.text else None,
        media_id=new_message.attachment_id,
        ref_id=new_message.ref_id,
        counts_as_unread=True,
    )
    push_message(message, sender, recipient)
    return message


def append_call_entry(caller_id: int, callee_id: int, *, kind: str, outcome: str, duration_seconds: int = 0) -> Message:
    """Log a finished call in the pair's conversation. Only a missed call counts as unread."""
    return _append_message(
        lock_conversation(caller_id, callee_id),
        sender_id=caller_id,
        type="call",
        call_kind=kind,
        call_outcome=outcome,
        call_duration_seconds=duration_seconds,
        counts_as_unread=outcome == "missed",
    )


def report_typing(sender: Caller, recipient_id: int) -> None:
    """Inform the recipient, unless the two have exchanged no message or there is a block between them."""
    consume_rate_limit(TYPING_LIMIT, "report_typing", sender.id)
    if run_statement(SELECT_MAY_REPORT_TYPING, {"sender_id": sender.id, "recipient_id": recipient_id}).scalar():
        emit_to_users([recipient_id], "message:typing", {"senderId": str(sender.id)})


def _check_may_send(sender: Caller, recipient: Row, conversation: Row) -> None:
    if not recipient.is_visible:
        raise ForbiddenError("recipient_unavailable", f"Member {recipient.id} is deleted, suspended or not onboarded.")
    if recipient.is_blocked:
        raise ForbiddenError("blocked", f"There is a block between members {sender.id} and {recipient.id}.")
    consume_rate_limit(MESSAGE_LIMIT, "send_message", sender.id)
    if conversation.last_sequence == 0:
        consume_rate_limit(NEW_CONVERSATION_LIMIT, "start_conversation", sender.id)


def _check_card(sender: Caller, recipient: Row, conversation: Row, card_type: str, ref_id: int) -> None:
    """Refuse a record that `sender` cannot see, and note a product enquiry, which lets the two members call."""
    cards = load_product_cards([ref_id]) if card_type == "product" else load_offer_cards([ref_id], sender.company_id)
    if ref_id not in cards:
        raise NotFoundError(card_type.capitalize(), ref_id)
    if card_type == "product" and cards[ref_id].company_id == recipient.company_id:
        record_product_enquiry(conversation.id)


def _append_message(conversation: Row, **values: Any) -> Message:
    """Store and emit a message with the column `values`. It stays out of the session, whose flush costs more."""
    values |= {
        "conversation_id": conversation.id,
        "sequence": conversation.last_sequence + 1,
        "is_removed": False,
        "sent_at": get_utc_now(),
    }
    message = Message(id=run_statement(INSERT_MESSAGE, values).lastrowid, **values)
    if message.media_id:
        message.attachment = get_record(Media, message.media_id)
    parameters = {
        "target_conversation_id": conversation.id,
        "sequence": message.sequence,
        "message_id": message.id,
        "unread_sender_id": message.sender_id if message.counts_as_unread else NO_MEMBER_ID,
    }
    run_statement(RECORD_LAST_MESSAGE, parameters)
    emit_message("message:new", message, conversation.member_ids)
    return message
