from functools import partial

import pytest
from limits import RateLimitItemPerDay, RateLimitItemPerMinute
from sqlalchemy import event

from ortak.clock import get_utc_now
from ortak.database import commit, db
from ortak.messaging import services
from tests.messaging.factories import build_payload, create_message, list_conversations, list_history
from tests.support.client import run_concurrently
from tests.support.contract import assert_matches_schema
from tests.support.factories import create_block, create_media, create_user


def test_ack_holds_the_stored_message(socket, sign_in, sender, recipient):
    ack = socket.emit("message:send", build_payload(recipient, text="Hazır 📦"))

    assert_matches_schema(ack["data"], "Message")
    assert ack["data"]["text"] == "Hazır 📦"
    assert list_history(sign_in(recipient), sender) == [ack["data"]]


def test_send_costs_five_statements(socket, sender, recipient):
    create_message(sender, recipient)
    commit()
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    payload = build_payload(recipient)
    event.listen(db.engine, "before_cursor_execute", record_statement)
    socket.emit("message:send", payload)
    event.remove(db.engine, "before_cursor_execute", record_statement)

    assert len(statements) == 5


def test_message_reaches_every_device_of_both_members(socket, sign_in, sender, recipient):
    devices = [sign_in(member).connect_socket() for member in (sender, recipient, recipient)]

    ack = socket.emit("message:send", build_payload(recipient))

    for device in devices:
        assert [event["message"] for event in device.list_events("message:new")] == [ack["data"]]


def test_message_does_not_reach_a_third_member(socket, sign_in, recipient):
    third_socket = sign_in(create_user()).connect_socket()

    socket.emit("message:send", build_payload(recipient))

    assert third_socket.list_events("message:new") == []


def test_resend_after_a_lost_ack_gives_one_row_and_two_acks(socket, sign_in, sender, recipient):
    payload = build_payload(recipient)

    first_ack, second_ack = socket.emit("message:send", payload), socket.emit("message:send", payload)

    assert first_ack == second_ack
    assert list_history(sign_in(recipient), sender) == [first_ack["data"]]


def test_resend_is_delivered_and_counted_once(socket, sign_in, recipient):
    client = sign_in(recipient)
    recipient_socket = client.connect_socket()
    payload = build_payload(recipient)

    socket.emit("message:send", payload)
    socket.emit("message:send", payload)

    assert len(recipient_socket.list_events("message:new")) == 1
    assert list_conversations(client)[0]["unreadCount"] == 1


def test_resend_makes_the_recipient_refetch_its_conversations(socket, sign_in, recipient):
    payload = build_payload(recipient)
    socket.emit("message:send", payload)
    recipient_socket = sign_in(recipient).connect_socket()

    socket.emit("message:send", payload)

    assert recipient_socket.list_events("records:changed") == [{"records": [{"type": "conversation", "id": None}]}]


def test_resend_is_acknowledged_after_a_block(socket, sender, recipient):
    payload = build_payload(recipient)
    first_ack = socket.emit("message:send", payload)
    create_block(recipient, sender)

    assert socket.emit("message:send", payload) == first_ack


def test_simultaneous_resends_give_one_row(sign_in, sender, recipient):
    sockets = [sign_in(sender).connect_socket() for _ in range(3)]
    payload = build_payload(recipient)

    acks = run_concurrently(*(partial(socket.emit, "message:send", payload) for socket in sockets))

    assert [ack["data"]["sequence"] for ack in acks] == [1, 1, 1]


def test_simultaneous_first_messages_share_one_conversation(socket, sign_in, sender, recipient):
    reply_socket = sign_in(recipient).connect_socket()

    acks = run_concurrently(
        partial(socket.emit, "message:send", build_payload(recipient)),
        partial(reply_socket.emit, "message:send", build_payload(sender)),
    )

    assert sorted(ack["data"]["sequence"] for ack in acks) == [1, 2]


@pytest.mark.parametrize(
    ("text", "sender_language", "expected"),
    [
        ("Цена FOB Mersin 500 USD", "tr", "ru"),
        ("Qiymət nə qədərdir?", "ru", "az"),
        ("500 ton un lazım", "tr", "tr"),
        ("Fiyat listenizi yarın gönderebilir misiniz?", "en", "tr"),
        ("Please send your price list by Friday", "tr", "en"),
        ("OK", "tr", "tr"),
        ("12.500", "tr", "tr"),
    ],
)
def test_source_language_is_decided_from_the_text(recipient, text, sender_language, expected):
    assert create_message(create_user(language=sender_language), recipient, text).source_lang == expected


@pytest.mark.parametrize(
    ("values", "field_name", "code"),
    [
        ({"text": " \n "}, "text", "required"),
        ({"text": "a" * 5001}, "text", "too_long"),
        ({"type": "call"}, "type", "invalid"),
        ({"type": "image"}, "attachmentId", "required"),
        ({"type": "product"}, "refId", "required"),
        ({"refId": "1"}, "refId", "invalid"),
        ({"attachmentId": "0" * 32}, "attachmentId", "invalid"),
        ({"clientId": "1"}, "clientId", "invalid"),
    ],
)
def test_invalid_message_is_refused_with_its_field(socket, recipient, values, field_name, code):
    ack = socket.emit("message:send", build_payload(recipient, **values))

    assert ack["error"]["fields"][field_name]["code"] == code


def test_message_to_oneself_is_refused(socket, sender):
    assert "recipientId" in socket.emit("message:send", build_payload(sender))["error"]["fields"]


def test_message_to_an_unknown_member_is_refused(socket, recipient):
    assert socket.emit("message:send", build_payload(recipient, recipientId="0"))["error"]["code"] == "not_found"


@pytest.mark.parametrize("attribute", ["deletion_requested_at", "suspended_at"])
def test_message_to_a_hidden_member_is_refused(socket, attribute):
    payload = build_payload(create_user(**{attribute: get_utc_now()}))

    assert socket.emit("message:send", payload)["error"]["code"] == "recipient_unavailable"


@pytest.mark.parametrize("sender_is_blocker", [True, False])
def test_block_stops_messages_in_both_directions(socket, sender, recipient, sender_is_blocker):
    create_block(*((sender, recipient) if sender_is_blocker else (recipient, sender)))

    assert socket.emit("message:send", build_payload(recipient))["error"]["code"] == "blocked"


def test_messages_per_minute_are_limited(socket, recipient, monkeypatch):
    monkeypatch.setattr(services, "MESSAGE_LIMIT", RateLimitItemPerMinute(1))
    socket.emit("message:send", build_payload(recipient))

    assert socket.emit("message:send", build_payload(recipient))["error"]["code"] == "rate_limited"


def test_limit_on_new_conversations_spares_existing_ones(socket, recipient, monkeypatch):
    monkeypatch.setattr(services, "NEW_CONVERSATION_LIMIT", RateLimitItemPerDay(1))
    socket.emit("message:send", build_payload(recipient))

    assert socket.emit("message:send", build_payload(create_user()))["error"]["details"]["period"] == "day"
    assert "data" in socket.emit("message:send", build_payload(recipient))


@pytest.mark.parametrize(
    ("message_type", "purpose"), [("image", "message_image"), ("file", "message_file"), ("audio", "voice_note")]
)
def test_attachment_has_a_signed_url(socket, sender, recipient, message_type, purpose):
    media = create_media(sender, purpose)

    ack = socket.emit("message:send", build_payload(recipient, type=message_type, attachmentId=media.id))

    assert f"/media/{media.id}?expires=" in ack["data"]["attachment"]["url"]


def test_upload_of_another_member_is_refused(socket, recipient):
    payload = build_payload(recipient, type="image", attachmentId=create_media(recipient, "message_image").id)

    assert socket.emit("message:send", payload)["error"]["code"] == "media_not_found"
