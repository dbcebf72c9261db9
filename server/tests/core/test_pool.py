import pytest
from sqlalchemy import create_engine, text

from ortak import pool
from ortak.database import db

SELECT_CONNECTION_ID = text("SELECT CONNECTION_ID()")


@pytest.fixture
def engine():
    engine = create_engine(db.engine.url, pool_events=pool.POOL_EVENTS)
    yield engine
    engine.dispose()


def get_connection_id(engine):
    with engine.connect() as connection:
        return connection.scalar(SELECT_CONNECTION_ID)


def test_idle_connection_that_died_is_replaced(engine, monkeypatch):
    monkeypatch.setattr(pool, "MAX_UNCHECKED_IDLE_SECONDS", 0)
    dead_connection_id = get_connection_id(engine)
    db.session.execute(text(f"KILL {dead_connection_id}"))

    assert get_connection_id(engine) != dead_connection_id


def test_idle_connection_that_answers_is_reused(engine, monkeypatch):
    monkeypatch.setattr(pool, "MAX_UNCHECKED_IDLE_SECONDS", 0)

    assert get_connection_id(engine) == get_connection_id(engine)
