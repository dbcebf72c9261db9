"""JSON bodies, query strings and socket frames past their limits."""

import json
from contextlib import closing, suppress

import pytest
import requests
import websocket

from system_tests.limits.usage import assert_bounded_usage
from tests.support.processes import TIMEOUT_SECONDS

MAX_BODY_BYTES = 256 * 1024
FAR_PAST_BYTES = 100 * 1024 * 1024
MESSAGE_TOO_BIG_STATUS = 1009


@pytest.fixture
def update_account(worker, send_body):
    def send_update(text, **options):
        with assert_bounded_usage(worker):
            return send_body("PATCH", "/users/me", text.encode(), "application/json", **options).json()

    return send_update


@pytest.fixture
def connection(port, member):
    """A WebSocket on which Socket.IO's handshake is complete."""
    url = f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket"
    with closing(websocket.create_connection(url, TIMEOUT_SECONDS)) as connection:
        connection.recv()
        connection.send("40" + json.dumps({"token": member.access_token}))
        connection.recv()
        yield connection
        connection.shutdown()


def build_event(payload_text):
    """Return the frame of a `message:send` that asks for an ack."""
    return f'421["message:send",{payload_text}]'


def read_ack(connection):
    (ack,) = json.loads(connection.recv().removeprefix("431"))
    return ack


@pytest.mark.parametrize("is_chunked", [False, True])
def test_json_body_at_the_limit_is_accepted(update_account, is_chunked):
    assert update_account('{"language":"ru"}'.ljust(MAX_BODY_BYTES), is_chunked=is_chunked)["language"] == "ru"


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize("size", [MAX_BODY_BYTES + 1, FAR_PAST_BYTES])
def test_json_body_past_the_limit_is_refused(update_account, size, is_chunked):
    error = update_account('{"language":"ru"}'.ljust(size), is_chunked=is_chunked)

    assert (error["code"], error["details"]) == ("payload_too_large", {"limit": 256})


@pytest.mark.parametrize(("depth", "expected_code"), [(1000, "validation_failed"), (100_000, "bad_request")])
def test_deeply_nested_json_is_refused(update_account, depth, expected_code):
    assert update_account('{"sectors":' + "[" * depth + "]" * depth + "}")["code"] == expected_code


@pytest.mark.parametrize("item", ["0", '""', "[]"])
def test_long_list_is_refused(update_account, item):
    error = update_account('{"sectors":[' + ",".join([item] * 80_000) + "]}")

    assert error["fields"]["sectors"]["code"] == "too_many"


def test_object_with_many_unknown_fields_is_refused(update_account):
    error = update_account("{" + ",".join(f'"{index}":0' for index in range(25_000)) + "}")

    assert error["code"] == "validation_failed"


def test_longest_possible_name_is_refused(update_account):
    error = update_account('{"name":"' + "a " * 130_000 + '"}')

    assert error["fields"] == {"name": {"code": "too_long", "limit": 120}}


@pytest.mark.parametrize("length", [121, 4000])
def test_long_search_text_is_refused(worker, url, member, length):
    with assert_bounded_usage(worker):
        error = requests.get(f"{url}/products", {"q": "a" * length}, headers=member.headers).json()

    assert error["fields"] == {"q": {"code": "too_long", "limit": 120}}


@pytest.mark.parametrize("length", [4100, 60_000])
def test_long_query_string_is_refused_by_gunicorn(worker, url, length):
    with assert_bounded_usage(worker):
        response = requests.get(f"{url}/products", {"q": "a" * length})

    assert not response.ok
    assert "Request Line is too large" in response.text


def test_socket_frame_at_the_limit_is_answered(worker, connection):
    with assert_bounded_usage(worker):
        connection.send(build_event('{"text":"' + "a" * 5001 + '"}').ljust(MAX_BODY_BYTES))
        ack = read_ack(connection)

    assert ack["error"]["fields"]["text"] == {"code": "too_long", "limit": 5000}


@pytest.mark.parametrize("size", [MAX_BODY_BYTES + 1, FAR_PAST_BYTES])
def test_socket_frame_past_the_limit_closes_the_socket(worker, connection, size):
    with assert_bounded_usage(worker):
        # The server closes the connection while a large frame is still being sent.
        with suppress(ConnectionError):
            connection.send(build_event("{}").ljust(size))
        frame = connection.recv_frame()

    assert (frame.opcode, int.from_bytes(frame.data[:2])) == (websocket.ABNF.OPCODE_CLOSE, MESSAGE_TOO_BIG_STATUS)


def test_deeply_nested_socket_event_is_dropped(worker, connection):
    with assert_bounded_usage(worker):
        connection.send(build_event("[" * 100_000 + "]" * 100_000))
        connection.send(build_event("{}"))
        ack = read_ack(connection)

    assert ack["error"]["fields"]["clientId"]["code"] == "required"
