"""The changes of a call's state. Each needs the lock of `lock_call`."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.orm import immediateload, joinedload

from ortak.calls.models import Call, CallParticipant
from ortak.calls.notifications import notify_of_missed_call
from ortak.calls.views import emit_call
from ortak.clock import get_utc_now
from ortak.database import db
from ortak.messaging.conversations import lock_conversation
from ortak.messaging.services import append_call_entry
from ortak.realtime import emit_records_changed
from ortak.users.models import MEMBER_SUMMARY_COLUMNS

RING_TIMEOUT = timedelta(seconds=45)
HEARTBEAT_TIMEOUT = timedelta(seconds=45)

# A reload resets each participant's relationships, which would then be read again one by one.
RELOAD_CALL = (
    select(Call)
    .filter_by(id=bindparam("call_id"))
    .options(
        joinedload(Call.participants).options(
            immediateload(CallParticipant.call),
            joinedload(CallParticipant.peer).load_only(*MEMBER_SUMMARY_COLUMNS),
        )
    )
    .execution_options(populate_existing=True)
)


def lock_call(call: Call) -> None:
    """Lock the call's conversation, reload `call`, and finish it if it is past its deadline."""
    lock_conversation(*call.member_ids)
    db.session.scalars(RELOAD_CALL, {"call_id": call.id}).unique().one()
    if call.expires_at is None or call.expires_at > get_utc_now():
        return
    if call.state == "ringing":
        finish_call(call, "missed", ended_at=call.expires_at)
    else:
        finish_call(call, "ended", ended_at=call.expires_at - HEARTBEAT_TIMEOUT)


def answer_call(call: Call, session_id: int) -> None:
    call.state = "active"
    call.answered_at = get_utc_now()
    call.get_participant(call.callee_id).session_id = session_id
    record_heartbeats(call, call.member_ids)
    emit_call("call:updated", call, call.member_ids)


def record_heartbeats(call: Call, user_ids: list[int]) -> None:
    """Move the deadline of an active call, which follows the participant who was heard from least recently."""
    for user_id in user_ids:
        call.get_participant(user_id).last_heartbeat_at = get_utc_now()
    heartbeat_times = [side.last_heartbeat_at for side in call.participants if side.last_heartbeat_at]
    call.expires_at = min(heartbeat_times) + HEARTBEAT_TIMEOUT


def hang_up_call(call: Call, user_id: int, *, notifies: bool = True) -> None:
    """Finish `call`, if it is live, because member `user_id` has left it."""
    if call.state == "active":
        finish_call(call, "ended")
    elif call.state == "ringing":
        finish_call(call, "missed" if user_id == call.caller_id else "declined", notifies=notifies)


def finish_call(call: Call, outcome: str, *, ended_at: datetime | None = None, notifies: bool = True) -> None:
    """Free both members and log the call. With `notifies`, the callee is notified of a missed call."""
    call.state, call.ended_at, call.expires_at = outcome, ended_at or get_utc_now(), None
    for participant in call.participants:
        participant.is_live = None
    emit_call("call:updated", call, call.member_ids)
    append_call_entry(*call.member_ids, kind=call.kind, outcome=outcome, duration_seconds=call.duration_seconds)
    emit_records_changed(call.member_ids, ("call", None))
    if outcome == "missed" and notifies:
        notify_of_missed_call(call)
