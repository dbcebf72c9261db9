from typing import cast

from flask import Flask, current_app
from redis import Redis

TIMEOUT_SECONDS = 2


def init_redis(app: Flask, redis_url: str) -> Redis:
    client = Redis.from_url(redis_url, socket_timeout=TIMEOUT_SECONDS, socket_connect_timeout=TIMEOUT_SECONDS)
    app.extensions["redis"] = client
    return client


def get_redis() -> Redis:
    return cast(Redis, current_app.extensions["redis"])
