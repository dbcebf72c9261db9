"""Socket.IO events from the server. Each is sent after the commit and says nothing that MySQL does not hold."""

from collections.abc import Iterable
from typing import Any

from flask import Flask
from flask_socketio import SocketIO
from redis import Redis

from ortak.database import run_after_commit
from ortak.event_relay import EventRelay
from ortak.heartbeat import Heartbeat

MAX_EVENT_BYTES = 256 * 1024

socketio = SocketIO()


def init_realtime(app: Flask, redis: Redis | None) -> None:
    relay = EventRelay(redis) if redis else None
    if relay:
        app.extensions["heartbeat"] = Heartbeat(relay)
    socketio.init_app(
        app,
        client_manager=relay,
        transports=["websocket"],
        max_http_buffer_size=MAX_EVENT_BYTES,
        # One connection's events are handled in order.
        async_handlers=False,
        # A socket is authorised by a token and never by a cookie, so its Origin header is irrelevant.
        cors_allowed_origins=[],
    )


def get_user_room(user_id: int) -> str:
    return f"user:{user_id}"


def emit_to_users(user_ids: Iterable[int], event: str, payload: dict[str, Any]) -> None:
    """Send `event` to every device of `user_ids` once the current transaction has committed."""
    rooms = [get_user_room(user_id) for user_id in user_ids]
    # Socket.IO treats an empty list of rooms as a broadcast.
    if rooms:
        run_after_commit(socketio.emit, event, payload, to=rooms)


def emit_records_changed(user_ids: Iterable[int], *records: tuple[str, int | None]) -> None:
    """Make the apps of `user_ids` refetch each `(type, id)` record and its lists; an id of None means lists only."""
    changes = [
        {"type": record_type, "id": None if record_id is None else str(record_id)} for record_type, record_id in records
    ]
    emit_to_users(user_ids, "records:changed", {"records": changes})
