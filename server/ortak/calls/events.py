from typing import Any

from ortak.api import Body
from ortak.auth.sockets import get_socket_grant, socket_event
from ortak.calls import invitations, services
from ortak.calls.ice import issue_ice_servers
from ortak.calls.models import CallParticipant
from ortak.calls.schemas import (
    CallInviteSchema,
    CallReferenceSchema,
    CallSchema,
    JoinedCallSchema,
    LiveCallSchema,
    SignalSchema,
)
from ortak.calls.views import CallView, build_call_view
from ortak.schemas import RequestSchema
from ortak.users.current import get_current_account, get_current_user

signal_schema = SignalSchema()


@socket_event("call:invite", payload=CallInviteSchema, response=JoinedCallSchema)
def place_call(payload: Body) -> dict[str, Any]:
    """Ring a member's devices. A repeated `clientId` returns the stored call."""
    invitation = invitations.Invitation(**payload)
    return _build_joined_call(invitations.place_call(get_current_user(), _get_session_id(), invitation))


@socket_event("call:accept", payload=CallReferenceSchema, response=JoinedCallSchema)
def accept_call(payload: Body) -> dict[str, Any]:
    """Answer on this device."""
    return _build_joined_call(services.accept_call(get_current_user(), _get_session_id(), payload["call_id"]))


@socket_event("call:decline", payload=CallReferenceSchema, response=CallSchema)
def decline_call(payload: Body) -> CallView:
    """Decline on all of the callee's devices."""
    return build_call_view(services.decline_call(get_current_user(), payload["call_id"]))


@socket_event("call:end", payload=CallReferenceSchema, response=CallSchema)
def end_call(payload: Body) -> CallView:
    """Hang up, or cancel a call that is still ringing."""
    return build_call_view(services.end_call(get_current_user(), _get_session_id(), payload["call_id"]))


@socket_event("call:heartbeat", payload=CallReferenceSchema, response=CallSchema)
def record_heartbeat(payload: Body) -> CallView:
    """Report that this device is still in the call, and return the call's state."""
    return build_call_view(services.record_heartbeat(get_current_user(), _get_session_id(), payload["call_id"]))


@socket_event("call:sync", payload=RequestSchema, response=LiveCallSchema)
def get_live_call(_payload: Body) -> dict[str, Any]:
    """Return the member's ringing or active call, for a device that has just connected."""
    participant = services.find_live_call(get_current_account())
    return {
        "call": participant and build_call_view(participant),
        "is_on_this_device": participant is not None and participant.session_id == _get_session_id(),
    }


@socket_event("call:signal", payload=SignalSchema)
def relay_signal(payload: Body) -> None:
    """Pass a description, an ICE candidate, the device state or a restart request to the other participant."""
    services.relay_signal(get_current_user(), _get_session_id(), payload["call_id"], signal_schema.dump(payload))


def _get_session_id() -> int:
    return get_socket_grant().session_id


def _build_joined_call(participant: CallParticipant) -> dict[str, Any]:
    ice_servers = issue_ice_servers(participant.user_id) if participant.call.is_live else []
    return {"call": build_call_view(participant), "ice_servers": ice_servers}
