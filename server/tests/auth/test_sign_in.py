from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from ortak.auth.models import AuthCode
from ortak.clock import get_utc_now
from ortak.database import db
from tests.support.client import run_concurrently
from tests.support.factories import create_user

PHONE = {"phone": "+905320000000"}


@pytest.fixture
def request_code(anonymous, recorder):
    def send_request(recipient=PHONE):
        anonymous.post("/auth/code", recipient)
        return recorder.list_entries("auth_codes")[0]["code"]

    return send_request


@pytest.fixture
def verify(anonymous):
    return lambda code, recipient=PHONE: anonymous.post("/auth/verify", {**recipient, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_new_phone_number_creates_an_account_that_needs_onboarding(request_code, verify):
    user = verify(request_code(), {**PHONE, "language": "az"}).json["user"]

    assert (user["phone"], user["language"], user["isOnboarded"]) == ("+905320000000", "az", False)


def test_access_token_authorises_requests(anonymous, request_code, verify):
    access_token = verify(request_code()).json["accessToken"]

    assert anonymous.request("GET", "/users/me", token=access_token).json["phone"] == "+905320000000"


@pytest.mark.parametrize(
    ("country", "typed_phone", "expected"),
    [
        ("KZ", "8 701 000 00 00", "+77010000000"),
        ("KZ", "+7 (701) 000-00-00", "+77010000000"),
        ("TR", "0532 000 00 00", "+905320000000"),
        ("TR", "532 000 0000", "+905320000000"),
        ("TR", "+90 532 000 00 00", "+905320000000"),
        ("CY-N", "0533 830 00 00", "+905338300000"),
        ("TR", "\u202a+994 50 200 00 01\u202c", "+994502000001"),
    ],
)
def test_every_spelling_of_a_phone_number_finds_one_account(request_code, verify, country, typed_phone, expected):
    user = create_user(phone=expected)
    recipient = {"phone": typed_phone, "country": country}

    assert verify(request_code(recipient), recipient).json["user"]["id"] == str(user.id)


@pytest.mark.parametrize("typed_email", [" Info@Example.COM ", "info@example.com", "İnfo@example.com"])
def test_every_spelling_of_an_email_address_finds_one_account(request_code, verify, typed_email):
    user = create_user(email="info@example.com")
    recipient = {"email": typed_email}

    assert verify(request_code(recipient), recipient).json["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    ("body", "field_name", "expected_code"),
    [
        ({"phone": "532", "country": "TR"}, "phone", "invalid_phone"),
        ({"email": "info@"}, "email", "invalid_email"),
        ({"email": "info@example.com\r\nBcc: other@example.com"}, "email", "invalid_email"),
        ({}, "phone", "required"),
    ],
)
def test_invalid_recipient_is_a_field_error(anonymous, body, field_name, expected_code):
    assert anonymous.post("/auth/code", body).json["fields"][field_name]["code"] == expected_code


def test_pasted_code_with_a_space_is_accepted(request_code, verify):
    code = request_code()

    assert verify(f"{code[:3]} {code[3:]}").status_code == 200


@pytest.mark.parametrize("recipient", [PHONE, {"email": "info@example.com"}])
def test_code_is_sent_in_the_chosen_language(request_code, recorder, recipient):
    request_code({**recipient, "language": "ru"})

    assert recorder.list_entries("auth_codes")[0]["text"].startswith("Код Ortak")


def test_code_is_not_stored_in_plain_text(request_code):
    code = request_code()

    assert db.session.scalar(select(AuthCode.code_hash)) not in (None, code)


def test_reply_does_not_reveal_whether_an_account_exists(anonymous, clock):
    reply_without_account = anonymous.post("/auth/code", PHONE).json
    create_user(**PHONE)
    clock.shift(timedelta(minutes=1))

    assert anonymous.post("/auth/code", PHONE).json == reply_without_account


def test_code_works_once(request_code, verify):
    code = request_code()
    verify(code)

    assert verify(code).json["code"] == "code_expired"


def test_code_expires_after_five_minutes(request_code, verify, clock):
    code = request_code()
    clock.shift(timedelta(minutes=5))

    assert verify(code).json["code"] == "code_expired"


def test_wrong_code_names_the_remaining_attempts(request_code, verify):
    error = verify(build_wrong_code(request_code())).json

    assert (error["code"], error["details"]) == ("code_wrong", {"remainingAttempts": 4})


def test_five_wrong_codes_lock_out_the_right_one(request_code, verify):
    code = request_code()
    for _ in range(5):
        verify(build_wrong_code(code))

    assert verify(code).json["code"] == "sign_in_locked"


def test_simultaneous_wrong_codes_get_five_attempts_in_total(request_code, verify):
    responses = run_concurrently(*[partial(verify, build_wrong_code(request_code()))] * 8)

    assert [response.json["code"] for response in responses].count("code_wrong") == 4


def test_resend_does_not_reset_the_failure_count(request_code, verify, clock):
    code = request_code()
    for _ in range(4):
        verify(build_wrong_code(code))
    clock.shift(timedelta(minutes=1))

    assert verify(build_wrong_code(request_code())).json["code"] == "sign_in_locked"


def test_lock_ends_after_fifteen_minutes(request_code, verify, clock):
    code = request_code()
    for _ in range(5):
        verify(build_wrong_code(code))
    clock.shift(timedelta(minutes=15))

    assert verify(request_code()).status_code == 200


def test_lock_signs_out_no_device(request_code, verify, sign_in):
    client = sign_in(create_user(**PHONE))
    code = request_code()
    for _ in range(5):
        verify(build_wrong_code(code))

    assert client.get("/users/me").status_code == 200


def test_resend_within_a_minute_names_the_wait(anonymous, request_code, clock):
    request_code()
    clock.shift(timedelta(seconds=20))

    error = anonymous.post("/auth/code", PHONE).json

    assert (error["code"], error["details"]) == ("resend_too_soon", {"retryAfterSeconds": 40})


def test_sixth_code_in_an_hour_is_refused(anonymous, request_code, clock):
    for _ in range(5):
        request_code()
        clock.shift(timedelta(minutes=1))

    assert anonymous.post("/auth/code", PHONE).json["code"] == "rate_limited"


def test_one_client_address_is_limited_across_recipients(anonymous):
    for index in range(100):
        anonymous.post("/auth/code", {"phone": f"+905320000{index:03}"})

    assert anonymous.post("/auth/code", {"phone": "+905320009999"}).json["code"] == "rate_limited"


def test_gateway_failure_is_reported(anonymous, recorder):
    recorder.set_failing("sms", True)

    assert anonymous.post("/auth/code", PHONE).json["code"] == "code_not_sent"


def test_retry_after_a_gateway_failure_needs_no_wait(anonymous, recorder):
    recorder.set_failing("sms", True)
    anonymous.post("/auth/code", PHONE)
    recorder.set_failing("sms", False)

    assert anonymous.post("/auth/code", PHONE).status_code == 200


def test_suspended_member_cannot_sign_in(request_code, verify):
    create_user(**PHONE, suspended_at=get_utc_now())

    assert verify(request_code()).json["code"] == "account_suspended"
