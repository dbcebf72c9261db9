"""Two gunicorn processes that share only MySQL and Redis, reached over real WebSockets."""

import os
import socket
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path
from queue import SimpleQueue
from threading import Event

import pytest
import requests
import socketio

from ortak.database import commit
from tests.messaging.factories import build_payload
from tests.support.services import get_database_url, get_redis_url

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 120


@contextmanager
def run_api_process():
    """Yield the process's URL. The socket listens from the start, so a request waits for the worker."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        process = subprocess.Popen(
            [
                sys.executable,
                "-m",
                "gunicorn",
                "--no-control-socket",
                f"--bind=fd://{listener.fileno()}",
                "dev.wsgi:app",
            ],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, "DATABASE_URL": get_database_url(), "REDIS_URL": get_redis_url()},
            pass_fds=[listener.fileno()],
        )
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    try:
        yield url
    finally:
        process.terminate()
        process.wait()


@contextmanager
def connect_client(url, api_client):
    requests.get(f"{url}/ready", timeout=TIMEOUT_SECONDS).raise_for_status()
    client = socketio.Client(reconnection=False, handle_sigint=False)
    auth = {"token": api_client.issue_tokens().access_token}
    client.connect(url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
    try:
        yield client
    finally:
        client.disconnect()


@pytest.fixture
def clients(sign_in, sender, recipient):
    """The sockets of the sender and the recipient, each connected to a process of its own."""
    api_clients = [sign_in(sender), sign_in(recipient)]
    commit()
    with ExitStack() as stack:
        urls = [stack.enter_context(run_api_process()) for _ in api_clients]
        yield [stack.enter_context(connect_client(*pair)) for pair in zip(urls, api_clients, strict=True)]


def test_message_reaches_a_recipient_on_another_process(clients, recipient):
    sender_client, recipient_client = clients
    received_events = SimpleQueue()
    recipient_client.on("message:new", received_events.put)

    ack = sender_client.call("message:send", build_payload(recipient), timeout=TIMEOUT_SECONDS)

    assert received_events.get(timeout=TIMEOUT_SECONDS)["message"] == ack["data"]


def test_event_over_256_kb_closes_the_socket(sign_in, sender, recipient):
    api_client = sign_in(sender)
    commit()
    closed = Event()

    with run_api_process() as url, connect_client(url, api_client) as client:
        client.on("disconnect", lambda _reason: closed.set())
        client.emit("message:send", {**build_payload(recipient), "text": "a" * 256 * 1024})

        assert closed.wait(timeout=TIMEOUT_SECONDS)
