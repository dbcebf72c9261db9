import pytest
from sqlalchemy import select

from ortak.auth.models import DeviceSession
from ortak.auth.recipients import Recipient
from ortak.auth.services import start_session
from ortak.database import db
from ortak.errors import ForbiddenError
from tests.moderation.helpers import REASON, list_decisions
from tests.support.factories import create_user
from tests.support.lists import list_notification_kinds


def suspend_member(client, member):
    return client.post(f"/moderation/suspensions/{member.id}", {"reason": REASON})


def lift_suspension(client, member):
    return client.post(f"/moderation/suspensions/{member.id}/lift", {"reason": "Appeal accepted."})


def search_member_ids(client, text):
    return [int(member["id"]) for member in client.get("/users", q=text).json["items"]]


def test_suspension_ends_sessions_and_sockets(client, sign_in):
    member = create_user()
    socket = sign_in(member).connect_socket()

    suspend_member(client, member)

    assert not socket.is_connected()
    assert db.session.scalar(select(DeviceSession).filter_by(user_id=member.id)) is None


def test_suspended_member_cannot_sign_in(client):
    member = create_user()
    suspend_member(client, member)

    with pytest.raises(ForbiddenError, match="suspended"):
        start_session(Recipient("email", member.email), "en")


def test_member_is_left_out_of_search_until_the_suspension_is_lifted(client):
    member = create_user(name="Kerem Demir")

    suspend_member(client, member)
    assert search_member_ids(client, "kerem") == []

    lift_suspension(client, member)
    assert search_member_ids(client, "kerem") == [member.id]


def test_suspension_and_lifting_are_logged_and_notified(client, sign_in):
    member = create_user()

    suspend_member(client, member)
    lift_suspension(client, member)

    assert [decision["outcome"] for decision in list_decisions(client)] == ["lifted", "suspended"]
    assert list_notification_kinds(sign_in(member)) == ["suspension_lifted", "account_suspended"]


def test_list_starts_with_the_last_suspended_member(client):
    first_member, second_member = create_user(), create_user()
    suspend_member(client, first_member)
    suspend_member(client, second_member)

    response = client.get("/moderation/suspensions")

    assert [int(member["id"]) for member in response.json["items"]] == [second_member.id, first_member.id]
    assert response.query_count == 2


def test_second_suspension_conflicts(client):
    member = create_user()
    suspend_member(client, member)

    assert suspend_member(client, member).json["code"] == "case_changed"


def test_lifting_conflicts_when_the_member_is_not_suspended(client):
    assert lift_suspension(client, create_user()).json["code"] == "case_changed"


def test_moderator_cannot_suspend_themselves(client, moderator):
    assert suspend_member(client, moderator).json["code"] == "own_case"
