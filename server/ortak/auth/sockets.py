"""Authenticated sockets, and how a socket event is declared. A socket lives no longer than its token."""

import time
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, TypeVar, cast

from flask import request
from marshmallow import Schema

from ortak.auth.tokens import ACCESS_TOKEN_LIFETIME, authenticate_session
from ortak.claims import verify_token
from ortak.database import run_in_transaction
from ortak.error_conversion import convert_exception
from ortak.errors import UnauthorizedError
from ortak.realtime import socketio
from ortak.redis_client import get_redis

Handler = TypeVar("Handler", bound=Callable[..., Any])


@dataclass(frozen=True)
class SocketGrant:
    user_id: int
    session_id: int
    expires_at: float


# The sockets of this process, by socket id.
grants: dict[str, SocketGrant] = {}
# The payload schema of each event that a client may send.
event_schemas: dict[str, Schema] = {}
# The schema of the `data` in each event's ack.
ack_schemas: dict[str, Schema | None] = {}


def socket_event(
    event: str, *, payload: type[Schema], response: type[Schema] | None = None
) -> Callable[[Handler], Handler]:
    """Register a handler that receives the validated payload and runs like a route.

    The ack is `{data}`, the handler's result dumped with `response`, or `{error}`.
    """
    event_schemas[event] = payload()
    response_schema = ack_schemas[event] = response() if response else None

    def register_handler(handler: Handler) -> Handler:
        def run_handler(raw_payload: Any) -> Any:
            authenticate_session(get_socket_grant().session_id)
            result = handler(event_schemas[event].load(raw_payload))
            return response_schema.dump(result) if response_schema else None

        def handle_event(raw_payload: object = None, *_extra_arguments: object) -> dict[str, Any]:
            try:
                return {"data": run_in_transaction(lambda: run_handler(raw_payload))}
            # An exception that escapes a handler sends no ack.
            except Exception as exception:
                return {"error": convert_exception(exception).to_dict()}

        socketio.on(event)(handle_event)
        return handler

    return register_handler


def get_socket_id() -> str:
    return cast(str, request.sid)  # type: ignore[attr-defined]


def get_socket_grant() -> SocketGrant:
    grant = grants.get(get_socket_id())
    if grant is None or grant.expires_at <= time.time():
        raise UnauthorizedError("token_expired", "The socket's access token has expired.")
    return grant


def authorize_socket(token: str) -> SocketGrant:
    """Let the current socket act for the access token's member until the token expires."""
    claims = verify_token(token, "access")
    grant = SocketGrant(authenticate_session(claims["session_id"]).id, claims["session_id"], claims["exp"])
    previous_grant = grants.get(get_socket_id())
    if previous_grant and previous_grant.session_id != grant.session_id:
        raise UnauthorizedError("unauthorized", "The token belongs to another device session.")
    key = _get_sockets_key(grant.session_id)
    pipeline = get_redis().pipeline()
    pipeline.sadd(key, get_socket_id())
    pipeline.expire(key, ACCESS_TOKEN_LIFETIME)
    pipeline.execute()
    grants[get_socket_id()] = grant
    return grant


def close_session_sockets(session_id: int) -> None:
    """Close the session's sockets, on whichever process holds them."""
    for socket_id in cast(set[bytes], get_redis().smembers(_get_sockets_key(session_id))):
        socketio.server.disconnect(socket_id.decode())


def close_expired_sockets() -> None:
    for socket_id in [socket_id for socket_id, grant in grants.items() if grant.expires_at <= time.time()]:
        socketio.server.disconnect(socket_id, ignore_queue=True)


def _get_sockets_key(session_id: int) -> str:
    return f"session-sockets:{session_id}"
