from datetime import timedelta

from ortak.auth.sockets import close_expired_sockets
from tests.support.client import SocketClient, run_isolated
from tests.support.factories import create_user


def test_socket_receives_events_of_its_member(sign_in):
    client = sign_in(create_user())
    socket = client.connect_socket()

    client.patch("/users/me", {"language": "ru"})

    assert {"type": "account", "id": None} in socket.list_events("records:changed")[0]["records"]


def test_socket_receives_no_events_of_other_members(sign_in):
    socket = sign_in(create_user()).connect_socket()

    sign_in(create_user()).patch("/users/me", {"language": "ru"})

    assert socket.list_events("records:changed") == []


def test_socket_without_token_is_refused(app):
    assert not SocketClient(app, None).is_connected()


def test_socket_with_refresh_token_is_refused(app, sign_in):
    refresh_token = sign_in(create_user()).issue_tokens().refresh_token

    assert not SocketClient(app, {"token": refresh_token}).is_connected()


def test_sign_out_closes_only_the_socket_of_that_device(sign_in):
    user = create_user()
    client = sign_in(user)
    socket, other_socket = client.connect_socket(), sign_in(user).connect_socket()

    client.post("/auth/sign-out")

    assert (socket.is_connected(), other_socket.is_connected()) == (False, True)


def test_socket_is_closed_when_its_token_expires(sign_in, clock):
    socket = sign_in(create_user()).connect_socket()

    clock.shift(timedelta(minutes=15))
    run_isolated(close_expired_sockets)

    assert not socket.is_connected()


def test_renewed_socket_outlives_its_first_token(sign_in, clock):
    client = sign_in(create_user())
    socket = client.connect_socket()

    clock.shift(timedelta(minutes=14))
    socket.emit("session:renew", {"token": client.issue_tokens().access_token})
    clock.shift(timedelta(minutes=2))
    run_isolated(close_expired_sockets)

    assert socket.is_connected()


def test_renewal_with_token_of_another_member_is_refused(sign_in):
    socket = sign_in(create_user()).connect_socket()
    other_token = sign_in(create_user()).issue_tokens().access_token

    assert socket.emit("session:renew", {"token": other_token})["error"]["code"] == "unauthorized"


def test_invalid_payload_is_acknowledged_with_an_error(sign_in):
    socket = sign_in(create_user()).connect_socket()

    assert socket.emit("session:renew", "text")["error"]["code"] == "validation_failed"
