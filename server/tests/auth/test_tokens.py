from datetime import timedelta

import pytest
from sqlalchemy import func, select

from ortak.auth.models import DeviceSession
from ortak.auth.tasks import delete_expired_credentials
from ortak.database import db
from tests.support.client import run_isolated
from tests.support.factories import create_user


@pytest.fixture
def refresh(anonymous):
    return lambda refresh_token: anonymous.post("/auth/refresh", token=refresh_token)


def test_access_token_expires_after_fifteen_minutes(clock, client):
    access_token = client.issue_tokens().access_token
    clock.shift(timedelta(minutes=15))

    assert client.request("GET", "/users/me", token=access_token).json["code"] == "token_expired"


def test_refresh_token_expires_after_thirty_days(clock, client, refresh):
    refresh_token = client.issue_tokens().refresh_token
    clock.shift(timedelta(days=30))

    assert refresh(refresh_token).json["code"] == "token_expired"


def test_refresh_gives_a_working_access_token(client, refresh):
    access_token = refresh(client.issue_tokens().refresh_token).json["accessToken"]

    assert client.request("GET", "/users/me", token=access_token).status_code == 200


def test_refresh_token_stays_valid_while_its_successor_is_unused(client, refresh):
    refresh_token = client.issue_tokens().refresh_token
    refresh(refresh_token)

    successor = refresh(refresh_token).json["refreshToken"]

    assert refresh(successor).status_code == 200


def test_reuse_after_the_successor_was_used_revokes_the_device(client, refresh):
    first_token = client.issue_tokens().refresh_token
    latest_token = refresh(refresh(first_token).json["refreshToken"]).json["refreshToken"]

    refresh(first_token)

    assert refresh(latest_token).json["code"] == "session_revoked"


def test_second_successor_of_one_token_is_refused_once_the_first_was_used(client, refresh):
    token = client.issue_tokens().refresh_token
    first_successor, second_successor = (refresh(token).json["refreshToken"] for _ in range(2))

    refresh(first_successor)

    assert refresh(second_successor).json["code"] == "session_revoked"


def test_refresh_token_is_not_an_access_token(client):
    assert client.request("GET", "/users/me", token=client.issue_tokens().refresh_token).status_code == 401


def test_access_token_is_not_a_refresh_token(client, refresh):
    assert refresh(client.issue_tokens().access_token).status_code == 401


def test_malformed_token_is_refused(client):
    assert client.request("GET", "/users/me", token="a.b.c").json["code"] == "unauthorized"


def test_sign_out_revokes_the_access_token_at_once(client):
    client.post("/auth/sign-out")

    assert client.get("/users/me").json["code"] == "session_revoked"


def test_sign_out_leaves_other_devices_signed_in(sign_in):
    user = create_user()
    other_device = sign_in(user)

    sign_in(user).post("/auth/sign-out")

    assert other_device.get("/users/me").status_code == 200


def test_sessions_past_the_refresh_lifetime_are_deleted(clock, sign_in):
    sign_in(create_user())
    clock.shift(timedelta(days=31))
    sign_in(create_user())

    run_isolated(delete_expired_credentials)

    assert db.session.scalar(select(func.count()).select_from(DeviceSession)) == 1
