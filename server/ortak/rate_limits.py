"""Rate limits, counted in Redis. While Redis is unreachable a limited action is refused."""

import math
import time

from flask import Flask, current_app
from limits import RateLimitItem
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis

from ortak.errors import TooManyRequestsError


def init_rate_limits(app: Flask, redis: Redis) -> None:
    storage = RedisStorage("redis://", connection_pool=redis.connection_pool)
    app.extensions["rate_limiter"] = FixedWindowRateLimiter(storage)


def consume_rate_limit(limit: RateLimitItem, action: str, subject: int | str) -> None:
    """Count one `action` by `subject`, such as a user id, or raise TooManyRequestsError past `limit`."""
    limiter: FixedWindowRateLimiter = current_app.extensions["rate_limiter"]
    if limiter.hit(limit, action, str(subject)):
        return
    reset_time = limiter.get_window_stats(limit, action, str(subject)).reset_time
    raise TooManyRequestsError(
        "rate_limited",
        f"{action} is limited to {limit}.",
        details={
            "limit": limit.amount,
            "period": limit.GRANULARITY.name,
            "retryAfterSeconds": max(1, math.ceil(reset_time - time.time())),
        },
    )
