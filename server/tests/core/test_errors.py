import pytest
from redis import ConnectionError as RedisConnectionError

from ortak.realtime import socketio
from ortak.redis_client import get_redis
from tests.support.factories import create_user


def raise_connection_error(*_arguments, **_options):
    raise RedisConnectionError


def test_unknown_path_gets_the_error_format(anonymous):
    assert anonymous.get("/unknown").json["code"] == "not_found"


@pytest.mark.parametrize("body", [b"{", b"[" * 100_000, b'{"email": "\\ud800"}', b"\xff"], ids=len)
def test_malformed_json_is_a_bad_request(anonymous, body):
    assert anonymous.post("/auth/code", data=body, content_type="application/json").json["code"] == "bad_request"


def test_json_body_over_256_kb_is_refused(anonymous):
    assert anonymous.post("/auth/code", {"email": "a" * 256 * 1024}).json["code"] == "payload_too_large"


@pytest.mark.parametrize("cursor", ["x", "1", "1_2_3", "t99999999999999999999_1"])
def test_malformed_cursor_is_a_field_error(sign_in, cursor):
    assert list(sign_in(create_user()).get("/blocks", cursor=cursor).json["fields"]) == ["cursor"]


def test_page_size_over_100_is_refused_with_the_limit(sign_in):
    assert sign_in(create_user()).get("/blocks", limit=101).json["fields"] == {
        "limit": {"code": "too_large", "limit": 100}
    }


def test_stored_action_succeeds_when_its_event_cannot_be_sent(sign_in, monkeypatch):
    monkeypatch.setattr(socketio, "emit", raise_connection_error)

    assert sign_in(create_user()).patch("/users/me", {"language": "ru"}).status_code == 200


def test_readiness_succeeds_while_the_services_answer(anonymous):
    assert anonymous.get("/ready").status_code == 204


def test_readiness_fails_while_redis_is_down(anonymous, monkeypatch):
    monkeypatch.setattr(get_redis(), "ping", raise_connection_error)

    assert anonymous.get("/ready").status_code == 503
