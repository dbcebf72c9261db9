"""What the fakes sent and which of them fail. It is in Redis, so the API and the worker share it."""

import json
from typing import Any

from redis import Redis

from ortak.gateways.http import GatewayError

MAX_ENTRY_COUNT = 1000


class Recorder:
    def __init__(self, redis_url: str) -> None:
        self.redis = Redis.from_url(redis_url)

    def add_entry(self, log_name: str, entry: dict[str, Any]) -> None:
        key = f"dev:log:{log_name}"
        self.redis.pipeline().lpush(key, json.dumps(entry)).ltrim(key, 0, MAX_ENTRY_COUNT - 1).execute()

    def list_entries(self, log_name: str) -> list[dict[str, Any]]:
        """Return the log's entries, newest first."""
        return [json.loads(entry) for entry in self.redis.lrange(f"dev:log:{log_name}", 0, -1)]

    def set_failing(self, gateway_name: str, is_failing: bool) -> None:
        self.redis.set(f"dev:failing:{gateway_name}", int(is_failing))

    def check_not_failing(self, gateway_name: str) -> None:
        if self.redis.get(f"dev:failing:{gateway_name}") == b"1":
            raise GatewayError(f"The fake {gateway_name} gateway is set to fail.")
