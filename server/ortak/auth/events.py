from functools import cache
from typing import Any

from flask_socketio import ConnectionRefusedError, join_room

from ortak.api import Body
from ortak.auth.schemas import SocketTokenSchema
from ortak.auth.sockets import authorize_socket, close_expired_sockets, get_socket_id, grants, socket_event
from ortak.database import transaction
from ortak.error_conversion import convert_exception
from ortak.realtime import get_user_room, socketio

EXPIRY_CHECK_INTERVAL_SECONDS = 5

socket_token_schema = SocketTokenSchema()


def accept_socket(auth: Any = None) -> None:
    try:
        with transaction():
            grant = authorize_socket(socket_token_schema.load(auth)["token"])
    except Exception as exception:
        error = convert_exception(exception)
        raise ConnectionRefusedError(error.code, error.to_dict()) from exception
    join_room(get_user_room(grant.user_id))
    _start_expiry_checks()


def forget_socket(_reason: str) -> None:
    grants.pop(get_socket_id(), None)


socketio.on("connect")(accept_socket)
socketio.on("disconnect")(forget_socket)


@socket_event("session:renew", payload=SocketTokenSchema)
def renew_session(payload: Body) -> None:
    """Extend the socket's life with a newer access token of the same device session."""
    authorize_socket(payload["token"])


@cache
def _start_expiry_checks() -> None:
    """Start the loop once, in a process that holds sockets."""
    socketio.start_background_task(_run_expiry_checks)


def _run_expiry_checks() -> None:
    while True:
        socketio.sleep(EXPIRY_CHECK_INTERVAL_SECONDS)
        close_expired_sockets()
