"""Relays Socket.IO events between processes through Redis, and makes up for those that Redis loses.

An app resynchronises from MySQL whenever it reconnects, so a socket that may have missed an event is closed.
"""

import logging
import threading
import time
from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from contextvars import ContextVar
from typing import Any

import orjson
from redis import Redis, RedisError
from redis import TimeoutError as RedisTimeoutError
from redis.client import PubSub
from socketio import PubSubManager

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 1
SILENCE_TIMEOUT_SECONDS = 5
# Each closed socket costs a reconnect and a few reads, so a process that resynchronises closes 20 a second.
CLOSE_INTERVAL_SECONDS = 0.05
NAMESPACE = "/"

Message = dict[str, Any]

_pending_messages: ContextVar[dict["EventRelay", list[Message]] | None] = ContextVar("pending_messages", default=None)


@contextmanager
def batch_events() -> Iterator[None]:
    """Publish the events of the block at its end, as one Redis message. This process's sockets get them at once."""
    messages_by_relay: dict[EventRelay, list[Message]] = defaultdict(list)
    token = _pending_messages.set(messages_by_relay)
    try:
        yield
    finally:
        _pending_messages.reset(token)
        for relay, messages in messages_by_relay.items():
            relay.publish_messages(messages)


class EventRelay(PubSubManager):  # type: ignore[misc]
    name = "redis"

    def __init__(self, redis: Redis) -> None:
        # Redis channels ignore the database index, so the name separates deployments that share a server.
        super().__init__(channel=f"socket.io/{redis.get_connection_kwargs().get('db', 0)}")
        self.redis = redis
        self.has_subscription_gap = False
        self.missed_rooms: set[str] = set()
        self.missed_rooms_lock = threading.Lock()

    def publish_messages(self, messages: list[Message]) -> None:
        # After one failure, requests do not wait for Redis until `_announce_missed_rooms` has reached it.
        if self.missed_rooms:
            self._record_missed_messages(messages)
            return
        try:
            self.redis.publish(self.channel, orjson.dumps({"method": "batch", "messages": messages}))
        except RedisError as error:
            logger.error("%s events were not published: %s", len(messages), error)
            self._record_missed_messages(messages)

    def close_all_connections(self) -> None:
        self._close_connections(list(self.server.eio.sockets))

    def resynchronise_all_apps(self) -> None:
        """Have every API process close its sockets, one after another."""
        self.redis.publish(self.channel, orjson.dumps({"method": "resynchronise"}))

    def _close_all_connections_gradually(self) -> None:
        for connection_id in list(self.server.eio.sockets):
            self._close_connections([connection_id])
            time.sleep(CLOSE_INTERVAL_SECONDS)

    def _close_connections(self, connection_ids: Iterable[str]) -> None:
        """Close at the transport level, after which an app reconnects with its current token and a random delay."""
        for connection_id in connection_ids:
            if connection := self.server.eio.sockets.get(connection_id):
                connection.close(wait=False)

    def _publish(self, message: Message) -> None:
        messages_by_relay = _pending_messages.get()
        if messages_by_relay is None:
            self.publish_messages([message])
        else:
            messages_by_relay[self].append(message)

    def _record_missed_messages(self, messages: list[Message]) -> None:
        with self.missed_rooms_lock:
            if not self.missed_rooms:
                threading.Thread(target=self._announce_missed_rooms, daemon=True).start()
            for message in messages:
                # A `disconnect` message names a socket, and each socket has a room of that name.
                target = message.get("room") or message["sid"]
                self.missed_rooms.update([target] if isinstance(target, str) else target)

    def _announce_missed_rooms(self) -> None:
        """Have the other processes close the sockets of `missed_rooms` as soon as Redis answers."""
        while True:
            time.sleep(RETRY_DELAY_SECONDS)
            with suppress(RedisError):
                # The ping waits for Redis without the lock, which requests need.
                self.redis.ping()
                with self.missed_rooms_lock:
                    message = {"method": "missed", "rooms": list(self.missed_rooms), "host_id": self.host_id}
                    self.redis.publish(self.channel, orjson.dumps(message))
                    self.missed_rooms.clear()
                return

    def _listen(self) -> Iterator[Message]:
        while True:
            try:
                with self.redis.pubsub() as subscription:
                    subscription.subscribe(self.channel)
                    yield from self._read_messages(subscription)
            except RedisError as error:
                logger.error("The subscription to events was lost: %s", error)
                self.has_subscription_gap = True
                time.sleep(RETRY_DELAY_SECONDS)

    def _read_messages(self, subscription: PubSub) -> Iterator[Message]:
        while True:
            reply = _read_reply(subscription)
            if reply["type"] == "subscribe" and self.has_subscription_gap:
                self.close_all_connections()
            if reply["type"] != "message":
                continue
            message = orjson.loads(reply["data"])
            if message["method"] == "batch":
                yield from message["messages"]
            elif message["method"] == "resynchronise":
                threading.Thread(target=self._close_all_connections_gradually, daemon=True).start()
            elif message["method"] == "missed" and message["host_id"] != self.host_id:
                self._close_connections(dict(self.get_participants(NAMESPACE, message["rooms"])).values())


def _read_reply(subscription: PubSub) -> Message:
    """Return the next reply. A ping tells a quiet channel from a connection that was dropped without notice."""
    reply: Message | None = subscription.get_message(timeout=SILENCE_TIMEOUT_SECONDS)
    if reply is None:
        subscription.ping()
        reply = subscription.get_message(timeout=SILENCE_TIMEOUT_SECONDS)
    if reply is None:
        raise RedisTimeoutError(f"Redis did not answer a ping within {SILENCE_TIMEOUT_SECONDS} s.")
    return reply
