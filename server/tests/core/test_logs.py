import json
import logging

import pytest
from sqlalchemy import text

from ortak.auth import codes
from ortak.database import db
from ortak.logs import JsonFormatter
from ortak.media import routes as media_routes
from ortak.messaging import services as messaging_services
from ortak.trade import tasks as trade_tasks
from tests.messaging.factories import build_payload
from tests.support.client import run_isolated
from tests.support.factories import create_user
from tests.support.files import build_pdf, upload_file

PHONE = {"phone": "+905320000000"}
MESSAGE_TEXT = "Our lowest price is 3.10"


@pytest.fixture
def read_log(caplog):
    """Returns what production would have logged so far."""
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: caplog.text


def raise_with_arguments(*arguments, **options):
    raise ValueError(arguments, options)


def list_logged(read_log, *secrets):
    return [secret for secret in secrets if secret in read_log()]


def test_request_is_logged_by_its_route_and_request_id(sign_in, read_log):
    response = sign_in(create_user()).get("/users/123456789")

    entry = json.loads(read_log().splitlines()[-1])
    assert (entry["message"], entry["status"]) == ("GET /users/<id:user_id>", 404)
    assert entry["requestId"] == response.headers["X-Request-Id"]


def test_sign_in_logs_no_number_code_or_token(anonymous, recorder, read_log):
    anonymous.post("/auth/code", PHONE)
    code = recorder.list_entries("auth_codes")[0]["code"]
    tokens = anonymous.post("/auth/verify", {**PHONE, "code": code}).json
    anonymous.post("/auth/refresh", token=tokens["refreshToken"])

    messages = [json.loads(line)["message"] for line in read_log().splitlines()]
    assert messages == ["POST /auth/code", "POST /auth/verify", "POST /auth/refresh"]
    assert list_logged(read_log, PHONE["phone"], tokens["accessToken"], tokens["refreshToken"]) == []


def test_message_logs_no_text_or_token(sign_in, recorder, read_log):
    client = sign_in(create_user())
    for gateway in ("push", "translator"):
        recorder.set_failing(gateway, True)

    ack = client.connect_socket().emit("message:send", build_payload(create_user(), text=MESSAGE_TEXT))
    client.get("/translations", sourceType="message", sourceId=ack["data"]["id"], language="ru")

    assert "A translation from en to ru failed" in read_log()
    # Every JWT starts with these characters.
    assert list_logged(read_log, MESSAGE_TEXT, "eyJ") == []


@pytest.mark.parametrize("is_failing", [False, True])
def test_download_logs_no_signed_url(sign_in, monkeypatch, read_log, is_failing):
    client = sign_in(create_user())
    media = upload_file(client, "message_file", build_pdf()).json
    if is_failing:
        monkeypatch.setattr(media_routes, "get_downloadable_media", raise_with_arguments)

    response = client.get(media["url"])

    assert response.status_code == (500 if is_failing else 200)
    assert list_logged(read_log, media["id"], response.request.args["signature"]) == []


def test_route_that_raises_logs_the_traceback_without_the_code(anonymous, monkeypatch, read_log):
    code = "481516"
    monkeypatch.setattr(codes, "consume_code", raise_with_arguments)

    anonymous.post("/auth/verify", {**PHONE, "code": code})

    exception = json.loads(read_log().splitlines()[0])["exception"]
    assert "in raise_with_arguments" in exception
    assert exception.endswith("ValueError")
    assert code not in exception


def test_socket_handler_that_raises_logs_no_message_text(sign_in, monkeypatch, read_log):
    def raise_from_cause(*arguments):
        raise RuntimeError from KeyError(arguments)

    monkeypatch.setattr(messaging_services, "send_message", raise_from_cause)

    sign_in(create_user()).connect_socket().emit("message:send", build_payload(create_user(), text=MESSAGE_TEXT))

    assert list_logged(read_log, "KeyError", "RuntimeError", MESSAGE_TEXT) == ["KeyError", "RuntimeError"]


def test_database_error_is_logged_by_its_number_without_the_value(sign_in, monkeypatch, read_log):
    def store_text_as_number(sender, message):
        statement = text("UPDATE users SET lat = :value WHERE id = :id")
        db.session.execute(statement, {"value": message.text, "id": sender.id})

    monkeypatch.setattr(messaging_services, "send_message", store_text_as_number)

    sign_in(create_user()).connect_socket().emit("message:send", build_payload(create_user(), text=MESSAGE_TEXT))

    assert list_logged(read_log, "error 1366", MESSAGE_TEXT) == ["error 1366"]


def test_task_that_raises_logs_no_argument(monkeypatch, read_log):
    monkeypatch.setattr(trade_tasks, "match_open_requests", raise_with_arguments)

    run_isolated(trade_tasks.match_new_supplier.apply, (MESSAGE_TEXT,), throw=False)

    assert list_logged(read_log, "ValueError", MESSAGE_TEXT) == ["ValueError"]
