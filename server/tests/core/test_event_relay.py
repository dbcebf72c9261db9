import orjson
import pytest
import socketio

from ortak.database import commit, run_after_commit
from ortak.event_relay import EventRelay
from ortak.redis_client import get_redis


@pytest.fixture
def server():
    return socketio.Server(client_manager=EventRelay(get_redis()), async_mode="threading")


@pytest.fixture
def list_published_events(server):
    """Return the function that lists, for each Redis message since the test began, the names of its events."""
    with get_redis().pubsub() as subscription:
        subscription.subscribe(server.manager.channel)
        assert subscription.get_message(timeout=5)["type"] == "subscribe"

        def list_events():
            subscription.ping()
            batches = []
            while (reply := subscription.get_message(timeout=5))["type"] == "message":
                batches.append([message["event"] for message in orjson.loads(reply["data"])["messages"]])
            return batches

        yield list_events


def raise_error():
    raise ValueError("The callback failed.")


def test_events_of_one_commit_are_one_redis_message_in_order(server, list_published_events):
    run_after_commit(server.emit, "message:new", {}, to="user:1")
    run_after_commit(server.emit, "push", {}, to="user:2")

    commit()

    assert list_published_events() == [["message:new", "push"]]


def test_event_outside_a_commit_is_published_at_once(server, list_published_events):
    server.emit("push", {}, to="user:1")

    assert list_published_events() == [["push"]]


def test_failing_callback_does_not_lose_the_events_before_it(server, list_published_events):
    run_after_commit(server.emit, "message:new", {}, to="user:1")
    run_after_commit(raise_error)

    with pytest.raises(ValueError, match="callback failed"):
        commit()

    assert list_published_events() == [["message:new"]]
