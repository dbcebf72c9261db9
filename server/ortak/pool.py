"""Replaces pooled MySQL connections that died while idle.

SQLAlchemy's `pool_pre_ping` would add a round trip to every request. A busy worker's connections need no check.
"""

import time

from pymysql import Connection, Error
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection

# Shorter than any restart or failover of MySQL.
MAX_UNCHECKED_IDLE_SECONDS = 0.5


def record_checkin_time(_connection: Connection | None, entry: ConnectionPoolEntry) -> None:
    entry.info["checkin_time"] = time.monotonic()


def ping_idle_connection(connection: Connection, entry: ConnectionPoolEntry, _proxy: PoolProxiedConnection) -> None:
    """Raise DisconnectionError, which makes the pool connect again, if an idle `connection` does not answer."""
    checkin_time = entry.info.get("checkin_time")
    if checkin_time is None or time.monotonic() - checkin_time < MAX_UNCHECKED_IDLE_SECONDS:
        return
    try:
        connection.ping(reconnect=False)
    except Error as error:
        raise DisconnectionError from error


POOL_EVENTS = [(record_checkin_time, "checkin"), (ping_idle_connection, "checkout")]
