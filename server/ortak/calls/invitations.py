"""Placing a call."""

from dataclasses import dataclass

from limits import RateLimitItemPerMinute
from sqlalchemy import bindparam, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm.attributes import set_committed_value

from ortak.calls.models import Call, CallParticipant
from ortak.calls.notifications import push_incoming_call
from ortak.calls.permissions import get_permitted_callee
from ortak.calls.queries import find_live_participant
from ortak.calls.tasks import expire_call
from ortak.calls.transitions import RING_TIMEOUT, answer_call, finish_call, lock_call
from ortak.calls.views import emit_call
from ortak.clock import get_utc_now
from ortak.database import commit, db, run_statement
from ortak.errors import ConflictError
from ortak.messaging.conversations import lock_conversation
from ortak.rate_limits import consume_rate_limit
from ortak.tasks import enqueue_task
from ortak.users.current import Caller

CALL_LIMIT = RateLimitItemPerMinute(10)

SELECT_PLACED_CALL = select(Call).filter_by(caller_id=bindparam("caller_id"), client_id=bindparam("client_id"))
SELECT_OVERDUE_CALLS = (
    select(Call)
    .join(Call.participants)
    .where(
        CallParticipant.user_id.in_(bindparam("user_ids")),
        CallParticipant.is_live == True,  # noqa: E712
        Call.expires_at <= bindparam("now"),
    )
)
RESERVE_PARTICIPANT = (
    update(CallParticipant)
    .filter_by(user_id=bindparam("member_id"), call_id=bindparam("new_call_id"))
    .values(is_live=True)
)


@dataclass(frozen=True)
class Invitation:
    client_id: str
    callee_id: int
    kind: str


def place_call(caller: Caller, session_id: int, invitation: Invitation) -> CallParticipant:
    """Return the caller's side of a new call, or of the callee's own ringing call, which this one answers."""
    callee = get_permitted_callee(caller, invitation.callee_id)
    _finish_overdue_calls([caller.id, callee.id])
    conversation = lock_conversation(caller.id, callee.id)

    stored_call = db.session.scalar(SELECT_PLACED_CALL, {"caller_id": caller.id, "client_id": invitation.client_id})
    if stored_call:
        return stored_call.get_participant(caller.id)
    if live_participant := find_live_participant(caller.id):
        return _answer_crossing_call(live_participant, session_id, callee.id)

    consume_rate_limit(CALL_LIMIT, "call", caller.id)
    call = _create_call(conversation.id, caller.id, session_id, invitation)
    busy_user_id = _reserve_participants(call)
    if busy_user_id == caller.id:
        raise _build_already_in_call_error(caller.id)
    if busy_user_id == callee.id:
        call.was_busy = True
        finish_call(call, "missed")
    else:
        emit_call("call:incoming", call, [callee.id])
        push_incoming_call(call, caller, callee)
        enqueue_task(expire_call, call.id, countdown=RING_TIMEOUT.total_seconds())
    return call.get_participant(caller.id)


def _finish_overdue_calls(user_ids: list[int]) -> None:
    """Free members whom no worker has freed. Each commit releases the lock of that call's conversation."""
    for call in db.session.scalars(SELECT_OVERDUE_CALLS, {"user_ids": user_ids, "now": get_utc_now()}).all():
        lock_call(call)
        commit()


def _answer_crossing_call(participant: CallParticipant, session_id: int, callee_id: int) -> CallParticipant:
    call = participant.call
    if call.state != "ringing" or call.caller_id != callee_id:
        raise _build_already_in_call_error(participant.user_id)
    answer_call(call, session_id)
    return participant


def _create_call(conversation_id: int, caller_id: int, session_id: int, invitation: Invitation) -> Call:
    started_at = get_utc_now()
    call = Call(
        conversation_id=conversation_id,
        caller_id=caller_id,
        callee_id=invitation.callee_id,
        client_id=invitation.client_id,
        kind=invitation.kind,
        state="ringing",
        started_at=started_at,
        expires_at=started_at + RING_TIMEOUT,
        participants=[
            CallParticipant(user_id=caller_id, peer_id=invitation.callee_id, session_id=session_id),
            CallParticipant(user_id=invitation.callee_id, peer_id=caller_id),
        ],
    )
    db.session.add(call)
    db.session.flush()
    return call


def _reserve_participants(call: Call) -> int | None:
    """Mark both participants live, or return the id of the member who is already in a call.

    The unique constraint decides between simultaneous callers, and the order of ids prevents a deadlock.
    MySQL undoes only the statement that breaks the constraint, so the transaction continues.
    """
    for user_id in sorted(call.member_ids):
        try:
            run_statement(RESERVE_PARTICIPANT, {"member_id": user_id, "new_call_id": call.id})
        except IntegrityError:
            return user_id
        set_committed_value(call.get_participant(user_id), "is_live", True)
    return None


def _build_already_in_call_error(user_id: int) -> ConflictError:
    return ConflictError("already_in_call", f"Member {user_id} is already in a call.")
