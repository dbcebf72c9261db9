"""Two gunicorn processes that share only MySQL and Redis, reached over real WebSockets."""

from contextlib import ExitStack, contextmanager
from queue import SimpleQueue

import pytest
import socketio

from ortak.database import commit
from tests.messaging.factories import build_payload
from tests.support.processes import TIMEOUT_SECONDS, create_api_service, find_free_port
from tests.support.services import get_database_url, get_redis_url


@contextmanager
def connect_client(url, api_client):
    client = socketio.Client(reconnection=False, handle_sigint=False)
    auth = {"token": api_client.issue_tokens().access_token}
    client.connect(url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
    try:
        yield client
    finally:
        client.disconnect()


@pytest.fixture
def clients(sign_in, sender, recipient, tmp_path):
    """The sockets of the sender and the recipient, each connected to a process of its own."""
    api_clients = [sign_in(sender), sign_in(recipient)]
    commit()
    environment = {"DATABASE_URL": get_database_url(), "REDIS_URL": get_redis_url()}
    with ExitStack() as stack:
        socket_clients = []
        for api_client in api_clients:
            port = find_free_port()
            stack.enter_context(create_api_service(port, tmp_path / "api.log", environment))
            socket_clients.append(stack.enter_context(connect_client(f"http://127.0.0.1:{port}", api_client)))
        yield socket_clients


def test_message_reaches_a_recipient_on_another_process(clients, recipient):
    sender_client, recipient_client = clients
    received_events = SimpleQueue()
    recipient_client.on("message:new", received_events.put)

    ack = sender_client.call("message:send", build_payload(recipient), timeout=TIMEOUT_SECONDS)

    assert received_events.get(timeout=TIMEOUT_SECONDS)["message"] == ack["data"]
