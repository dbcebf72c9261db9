"""Detects a process that ended abruptly, and so may have committed an action without publishing its events."""

import logging
import threading
from contextlib import suppress
from uuid import uuid4

from redis import RedisError

from ortak.event_relay import EventRelay

logger = logging.getLogger(__name__)

# A sorted set of process ids, each scored by the time of its last heartbeat on Redis's clock.
HEARTBEATS_KEY = "heartbeats"
INTERVAL_SECONDS = 3
TIMEOUT_SECONDS = 15


class Heartbeat:
    """Runs in each process that publishes events, and watches the heartbeats of all others."""

    def __init__(self, relay: EventRelay) -> None:
        self.relay = relay
        self.redis = relay.redis

    def start(self) -> None:
        """Call it after the fork, in the process that does the work."""
        self.process_id = uuid4().hex
        self.stop_event = threading.Event()
        self.thread = threading.Thread(target=self._run_until_stopped, daemon=True)
        self.thread.start()

    def stop(self) -> None:
        """Call it only on a clean exit. The heartbeat is left to expire if an event is still unpublished."""
        self.stop_event.set()
        self.thread.join()
        if not self.relay.missed_rooms:
            with suppress(RedisError):
                self.redis.zrem(HEARTBEATS_KEY, self.process_id)

    def _run_until_stopped(self) -> None:
        while not self.stop_event.is_set():
            # The relay reports an outage of Redis, and makes up for it.
            with suppress(RedisError):
                now, _ = self.redis.time()
                self.redis.zadd(HEARTBEATS_KEY, {self.process_id: now})
                self._report_expired_heartbeats(now - TIMEOUT_SECONDS)
            self.stop_event.wait(INTERVAL_SECONDS)

    def _report_expired_heartbeats(self, expiry_time: int) -> None:
        if expired_count := self.redis.zcount(HEARTBEATS_KEY, 0, expiry_time):
            logger.warning("Resynchronising all apps, because %s process heartbeats expired.", expired_count)
            self.relay.resynchronise_all_apps()
            # They are removed last, so that a failure repeats the report instead of losing it.
            self.redis.zremrangebyscore(HEARTBEATS_KEY, 0, expiry_time)
