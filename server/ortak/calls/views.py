"""A call as one of its two members sees it."""

from dataclasses import dataclass
from datetime import datetime

from ortak.calls.models import Call, CallParticipant
from ortak.calls.schemas import CallSchema
from ortak.realtime import emit_to_users
from ortak.rows import Row
from ortak.users.models import User

# What `build_call_view` reads.
CALL_VIEW_COLUMNS = (
    Call.caller_id,
    Call.kind,
    Call.state,
    Call.was_busy,
    Call.started_at,
    Call.answered_at,
    Call.ended_at,
)

call_schema = CallSchema()


@dataclass(frozen=True)
class CallView:
    id: int
    kind: str
    state: str
    is_outgoing: bool
    was_busy: bool
    peer: User | Row
    started_at: datetime
    ended_at: datetime | None
    duration_seconds: int


def build_call_view(participant: CallParticipant | Row) -> CallView:
    call = participant.call
    return CallView(
        id=call.id,
        kind=call.kind,
        state=call.state,
        is_outgoing=participant.is_outgoing,
        was_busy=call.was_busy,
        peer=participant.peer,
        started_at=call.started_at,
        ended_at=call.ended_at,
        duration_seconds=call.duration_seconds,
    )


def emit_call(event: str, call: Call, user_ids: list[int]) -> None:
    for user_id in user_ids:
        emit_to_users([user_id], event, call_schema.dump(build_call_view(call.get_participant(user_id))))
