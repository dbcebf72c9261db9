"""A pair's conversation: its creation, its lock, and what each member has read."""

from itertools import permutations

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.dialects.mysql import insert

from ortak.database import db, get_record, run_statement
from ortak.errors import NotFoundError
from ortak.messaging.models import Conversation, Message, Participant
from ortak.realtime import emit_to_users
from ortak.rows import Row, pack_row
from ortak.users.current import Caller
from ortak.users.models import User

LOCK_CONVERSATION = (
    select(
        pack_row(
            Conversation.id,
            Conversation.first_member_id,
            Conversation.second_member_id,
            Conversation.last_sequence,
            Conversation.has_product_enquiry,
        )
    )
    .where(
        Conversation.first_member_id == bindparam("first_member_id"),
        Conversation.second_member_id == bindparam("second_member_id"),
    )
    .with_for_update()
)
INSERT_CONVERSATION = insert(Conversation).on_duplicate_key_update(id=Conversation.id)
INSERT_PARTICIPANT = insert(Participant).on_duplicate_key_update(user_id=Participant.user_id)
RECORD_PRODUCT_ENQUIRY = (
    update(Conversation).filter_by(id=bindparam("conversation_id")).values(has_product_enquiry=True)
)


def lock_conversation(user_id: int, peer_id: int) -> Row:
    """Return the pair's conversation, created if need be, and hold its lock until the commit."""
    return run_statement(LOCK_CONVERSATION, _order_pair(user_id, peer_id)).scalar() or _create_conversation(
        user_id, peer_id
    )


def record_product_enquiry(conversation_id: int) -> None:
    run_statement(RECORD_PRODUCT_ENQUIRY, {"conversation_id": conversation_id})


def mark_conversation_read(reader: Caller, peer_id: int, sequence: int) -> None:
    """Record that `reader` has read up to `sequence`. The mark never moves back."""
    conversation = run_statement(LOCK_CONVERSATION, _order_pair(reader.id, peer_id)).scalar()
    if conversation is None:
        raise NotFoundError("The conversation with member", peer_id)
    participant = db.session.get_one(Participant, (reader.id, peer_id), populate_existing=True)
    read_sequence = min(sequence, conversation.last_sequence)
    if read_sequence <= participant.read_sequence:
        return

    participant.read_sequence = read_sequence
    participant.unread_count = _count_unread_messages(conversation, peer_id, read_sequence)
    participant.has_unread = participant.unread_count > 0
    db.session.execute(
        update(Participant).filter_by(user_id=peer_id, peer_id=reader.id).values(peer_read_sequence=read_sequence)
    )
    status = {
        "readerId": str(reader.id),
        "senderId": str(peer_id),
        "readSequence": read_sequence,
        "lastSequence": conversation.last_sequence,
        "unreadCount": participant.unread_count,
    }
    emit_to_users(conversation.member_ids, "message:status", status)


def _order_pair(user_id: int, peer_id: int) -> dict[str, int]:
    return {"first_member_id": min(user_id, peer_id), "second_member_id": max(user_id, peer_id)}


def _create_conversation(user_id: int, peer_id: int) -> Row:
    """Insert the conversation and its participants, unless a simultaneous call has just done so."""
    peer = get_record(User, peer_id)
    pair = _order_pair(user_id, peer.id)
    run_statement(INSERT_CONVERSATION, pair)
    conversation = run_statement(LOCK_CONVERSATION, pair).scalar_one()
    participants = [
        {"conversation_id": conversation.id, "user_id": member_id, "peer_id": other_id}
        for member_id, other_id in permutations(conversation.member_ids)
    ]
    run_statement(INSERT_PARTICIPANT, participants)
    return conversation


def _count_unread_messages(conversation: Row, sender_id: int, read_sequence: int) -> int:
    if read_sequence == conversation.last_sequence:
        return 0
    statement = select(func.count()).where(
        Message.conversation_id == conversation.id,
        Message.sequence > read_sequence,
        Message.sender_id == sender_id,
        Message.counts_as_unread,
    )
    return db.session.execute(statement).scalar_one()
