from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from ortak.calls.models import Call, CallParticipant
from ortak.calls.views import CALL_VIEW_COLUMNS, CallView, build_call_view
from ortak.database import db
from ortak.errors import NotFoundError
from ortak.pagination import Page, paginate
from ortak.rows import pack_row
from ortak.search.index import MEMBER_INDEX
from ortak.users.current import Caller
from ortak.users.models import pack_member

SELECT_WITH_CALL = select(CallParticipant).options(joinedload(CallParticipant.call, innerjoin=True))
SELECT_PARTICIPANT = SELECT_WITH_CALL.filter_by(user_id=bindparam("user_id"), call_id=bindparam("call_id"))
SELECT_LIVE_PARTICIPANT = SELECT_WITH_CALL.filter_by(user_id=bindparam("user_id"), is_live=True)
SELECT_CALL_LOG = (
    select(pack_row(CallParticipant.user_id, call=pack_row(Call.id, *CALL_VIEW_COLUMNS), peer=pack_member()))
    .join_from(CallParticipant, Call)
    .join(CallParticipant.peer)
    .where(CallParticipant.user_id == bindparam("user_id"), CallParticipant.is_live.is_(None))
)


def get_participant(user_id: int, call_id: int) -> CallParticipant:
    """Return the member's side of the call. To anyone else the call does not exist."""
    participant = db.session.scalar(SELECT_PARTICIPANT, {"user_id": user_id, "call_id": call_id})
    if participant is None:
        raise NotFoundError("Call", call_id)
    return participant


def find_live_participant(user_id: int) -> CallParticipant | None:
    return db.session.scalar(SELECT_LIVE_PARTICIPANT, {"user_id": user_id})


def list_calls(user: Caller, *, q: str, cursor: str | None, limit: int) -> Page[CallView]:
    statement, parameters = MEMBER_INDEX.restrict_to_matches(SELECT_CALL_LOG, CallParticipant.peer_id, q)
    page = paginate(statement, CallParticipant.call_id, cursor=cursor, limit=limit, user_id=user.id, **parameters)
    return Page([build_call_view(participant) for participant in page.items], page.next_cursor)
