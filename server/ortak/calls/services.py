"""What a participant does in a call. `session_id` identifies the member's device."""

from typing import Any

from limits import RateLimitItemPerMinute

from ortak.calls.models import CallParticipant
from ortak.calls.queries import find_live_participant, get_participant
from ortak.calls.transitions import answer_call, finish_call, hang_up_call, lock_call, record_heartbeats
from ortak.errors import ConflictError, ForbiddenError
from ortak.rate_limits import consume_rate_limit
from ortak.realtime import emit_to_users
from ortak.users.blocks import check_not_blocked
from ortak.users.current import Caller

SIGNAL_LIMIT = RateLimitItemPerMinute(600)


def accept_call(user: Caller, session_id: int, call_id: int) -> CallParticipant:
    """Answer a ringing call. A call that has finished is returned as it is."""
    participant = _lock_participant(user, call_id)
    _check_is_callee(participant)
    if participant.call.state == "ringing":
        check_not_blocked(user.id, participant.peer_id)
        answer_call(participant.call, session_id)
    _check_device(participant, session_id)
    return participant


def decline_call(user: Caller, call_id: int) -> CallParticipant:
    """Decline a ringing call. A call that another device has answered continues."""
    participant = _lock_participant(user, call_id)
    _check_is_callee(participant)
    if participant.call.state == "ringing":
        finish_call(participant.call, "declined")
    return participant


def end_call(user: Caller, session_id: int, call_id: int) -> CallParticipant:
    participant = _lock_participant(user, call_id)
    _check_device(participant, session_id)
    hang_up_call(participant.call, user.id)
    return participant


def record_heartbeat(user: Caller, session_id: int, call_id: int) -> CallParticipant:
    """Keep an active call alive. The result also tells a device about an event that it has missed."""
    participant = _lock_participant(user, call_id)
    if participant.call.state == "active" and participant.session_id == session_id:
        record_heartbeats(participant.call, [user.id])
    return participant


def find_live_call(user: Caller) -> CallParticipant | None:
    participant = find_live_participant(user.id)
    if participant is None:
        return None
    lock_call(participant.call)
    return participant if participant.call.is_live else None


def relay_signal(user: Caller, session_id: int, call_id: int, signal: dict[str, Any]) -> None:
    """Pass the serialised `signal` to the other participant of an active call."""
    participant = get_participant(user.id, call_id)
    if participant.call.state != "active":
        raise ConflictError("call_not_active", f"Call {call_id} is {participant.call.state}, not active.")
    _check_device(participant, session_id)
    consume_rate_limit(SIGNAL_LIMIT, "call_signal", user.id)
    emit_to_users([participant.peer_id], "call:signal", signal)


def _lock_participant(user: Caller, call_id: int) -> CallParticipant:
    participant = get_participant(user.id, call_id)
    lock_call(participant.call)
    return participant


def _check_is_callee(participant: CallParticipant) -> None:
    if participant.is_outgoing:
        raise ForbiddenError("forbidden", f"Only the callee may accept or decline call {participant.call_id}.")


def _check_device(participant: CallParticipant, session_id: int) -> None:
    if participant.call.is_live and participant.session_id not in (None, session_id):
        raise ConflictError("call_on_other_device", f"Call {participant.call_id} is on another device of the member.")
