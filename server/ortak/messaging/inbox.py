"""A member's conversation list, and the state of one chat."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import and_, bindparam, func, select

from ortak.database import db, run_statement
from ortak.errors import NotFoundError
from ortak.media.models import Media
from ortak.messaging.cards import CardById, list_ref_ids, load_offer_cards
from ortak.messaging.models import MESSAGE_PREVIEW_COLUMNS, Message, Participant
from ortak.messaging.views import build_message_preview
from ortak.pagination import Page, paginate
from ortak.rows import Row, pack_row
from ortak.search.index import MEMBER_INDEX
from ortak.users.blocks import build_block_condition, has_blocked
from ortak.users.current import Caller
from ortak.users.models import User, pack_member

PREVIEW_LENGTH = 120
MAX_COUNTED_CONVERSATIONS = 100

LAST_MESSAGE = pack_row(
    Message.id,
    *MESSAGE_PREVIEW_COLUMNS,
    text=func.left(Message.text, PREVIEW_LENGTH),
    attachment=pack_row(Media.file_name, Media.duration_seconds),
)
SELECT_CONVERSATIONS = (
    select(
        pack_row(
            Participant.conversation_id,
            Participant.unread_count,
            Participant.peer_read_sequence,
            peer=pack_member(),
            message=LAST_MESSAGE,
        )
    )
    .join_from(Participant, User, User.id == Participant.peer_id)
    .join(Message, Message.id == Participant.last_message_id)
    .outerjoin(Media, Media.id == Message.media_id)
    .where(Participant.user_id == bindparam("user_id"))
)
SELECT_UNREAD_CONVERSATIONS = SELECT_CONVERSATIONS.where(Participant.has_unread)
UNREAD_COUNTS = (
    select(Participant.unread_count)
    .filter_by(user_id=bindparam("user_id"), has_unread=True)
    .limit(MAX_COUNTED_CONVERSATIONS)
    .subquery()
)
SELECT_UNREAD_TOTAL = select(func.sum(UNREAD_COUNTS.c.unread_count))
SELECT_CHAT = (
    select(User, Participant, build_block_condition(bindparam("user_id"), User.id))
    .outerjoin(Participant, and_(Participant.user_id == bindparam("user_id"), Participant.peer_id == User.id))
    .where(User.id == bindparam("peer_id"))
)


@dataclass(frozen=True)
class Chat:
    peer: User
    read_sequence: int
    peer_read_sequence: int
    restriction: str | None


def list_conversations(
    user: Caller, *, q: str, is_unread: bool, cursor: str | None, limit: int
) -> Page[dict[str, Any]]:
    conversations = SELECT_UNREAD_CONVERSATIONS if is_unread else SELECT_CONVERSATIONS
    statement, parameters = MEMBER_INDEX.restrict_to_matches(conversations, Participant.peer_id, q)
    page = paginate(statement, Participant.last_message_id, cursor=cursor, limit=limit, user_id=user.id, **parameters)
    offer_by_id = load_offer_cards(list_ref_ids([row.message for row in page.items], "offer"), user.company_id)
    return Page([_describe_conversation(row, offer_by_id) for row in page.items], page.next_cursor)


def count_unread_messages(user: Caller) -> int:
    return int(run_statement(SELECT_UNREAD_TOTAL, {"user_id": user.id}).scalar() or 0)


def get_chat(user: Caller, peer_id: int) -> Chat:
    """Return the chat with `peer_id`. A deleted or suspended member is found only through an existing conversation."""
    row = db.session.execute(SELECT_CHAT, {"user_id": user.id, "peer_id": peer_id}).first()
    peer, participant, is_blocked = row or (None, None, False)
    if peer is None or peer.id == user.id or not (participant or peer.is_visible):
        raise NotFoundError("User", peer_id)
    return Chat(
        peer=peer,
        read_sequence=participant.read_sequence if participant else 0,
        peer_read_sequence=participant.peer_read_sequence if participant else 0,
        restriction=_get_restriction(user, peer, is_blocked=is_blocked),
    )


def _get_restriction(user: Caller, peer: User, *, is_blocked: bool) -> str | None:
    if not peer.is_visible:
        return "recipient_unavailable"
    if is_blocked:
        return "blocked_by_caller" if has_blocked(user.id, peer.id) else "blocked"
    return None


def _describe_conversation(row: Row, offer_by_id: CardById) -> dict[str, Any]:
    return {
        "id": row.conversation_id,
        "peer": row.peer,
        "unread_count": row.unread_count,
        "peer_read_sequence": row.peer_read_sequence,
        "last_message": build_message_preview(row.message, offer_by_id),
    }
