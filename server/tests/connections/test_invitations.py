from datetime import timedelta

import pytest
from limits import RateLimitItemPerDay
from sqlalchemy import select

from ortak.clock import get_utc_now
from ortak.connections import services
from ortak.connections.models import Connection, Contact
from ortak.connections.queries import build_connected_condition
from ortak.connections.services import decline_invitation, invite_member, purge_connections
from ortak.database import db
from tests.connections.factories import create_connection
from tests.support.client import run_concurrently
from tests.support.factories import create_block, create_user


@pytest.fixture
def inviter():
    return create_user(name="Elif Yılmaz")


@pytest.fixture
def invitee():
    return create_user(name="Нурлан Асанов")


def are_connected(first_id, second_id):
    return db.session.scalar(select(build_connected_condition(first_id, second_id)))


def send_invitation(client, member):
    return client.post("/connections", {"userId": str(member.id)})


def list_notification_bodies(client):
    return [notification["body"] for notification in client.get("/notifications").json["items"]]


def test_invitation_is_pending(sign_in, inviter, invitee):
    connection = send_invitation(sign_in(inviter), invitee).json

    assert (connection["fromId"], connection["toId"]) == (str(inviter.id), str(invitee.id))
    assert connection["status"] == "pending"
    assert not are_connected(inviter.id, invitee.id)


def test_repeated_invitation_notifies_once(sign_in, inviter, invitee):
    send_invitation(sign_in(inviter), invitee)
    send_invitation(sign_in(inviter), invitee)

    assert list_notification_bodies(sign_in(invitee)) == ["Elif Yılmaz would like to connect with you."]


def test_accepting_connects_both_ways(sign_in, inviter, invitee):
    invite_member(inviter, invitee.id)

    sign_in(invitee).post(f"/connections/{inviter.id}/accept")

    assert are_connected(inviter.id, invitee.id)
    assert are_connected(invitee.id, inviter.id)


def test_repeated_accept_notifies_the_inviter_once(sign_in, inviter, invitee):
    create_connection(inviter, invitee)

    response = sign_in(invitee).post(f"/connections/{inviter.id}/accept")

    assert response.json["status"] == "accepted"
    assert list_notification_bodies(sign_in(inviter)) == ["Нурлан Асанов accepted your invitation."]


def test_inviter_cannot_accept_their_own_invitation(sign_in, inviter, invitee):
    invite_member(inviter, invitee.id)

    assert sign_in(inviter).post(f"/connections/{invitee.id}/accept").status_code == 409
    assert not are_connected(inviter.id, invitee.id)


def test_simultaneous_crossing_invitations_make_one_connection(sign_in, inviter, invitee):
    first_client, second_client = sign_in(inviter), sign_in(invitee)

    responses = run_concurrently(
        lambda: send_invitation(first_client, invitee), lambda: send_invitation(second_client, inviter)
    )

    assert sorted(response.json["status"] for response in responses) == ["accepted", "pending"]
    assert db.session.scalars(select(Connection.status)).all() == ["accepted"]


def test_cancelled_invitation_cannot_be_accepted(sign_in, inviter, invitee):
    invite_member(inviter, invitee.id)

    sign_in(inviter).post(f"/connections/{invitee.id}/cancel")

    assert sign_in(invitee).post(f"/connections/{inviter.id}/accept").json["code"] == "invitation_withdrawn"


def test_late_cancel_keeps_the_accepted_connection(sign_in, inviter, invitee):
    create_connection(inviter, invitee)

    assert sign_in(inviter).post(f"/connections/{invitee.id}/cancel").json["code"] == "invitation_accepted"
    assert are_connected(inviter.id, invitee.id)


def test_declined_invitation_cannot_be_repeated_at_once(sign_in, inviter, invitee):
    invite_member(inviter, invitee.id)
    sign_in(invitee).post(f"/connections/{inviter.id}/decline")

    error = send_invitation(sign_in(inviter), invitee).json

    assert (error["code"], error["details"]) == ("invitation_declined", {"dayCount": 7})


def test_declined_invitation_can_be_repeated_after_seven_days(sign_in, clock, inviter, invitee):
    invite_member(inviter, invitee.id)
    decline_invitation(invitee, inviter.id)
    clock.shift(timedelta(days=7))

    assert send_invitation(sign_in(inviter), invitee).json["status"] == "pending"


def test_blocking_and_unblocking_does_not_erase_a_decline(sign_in, inviter, invitee):
    invite_member(inviter, invitee.id)
    decline_invitation(invitee, inviter.id)
    client = sign_in(inviter)

    client.put(f"/blocks/{invitee.id}")
    client.delete(f"/blocks/{invitee.id}")

    assert send_invitation(client, invitee).json["code"] == "invitation_declined"


def test_member_who_declined_may_invite_at_once(sign_in, inviter, invitee):
    invite_member(inviter, invitee.id)
    decline_invitation(invitee, inviter.id)

    connection = send_invitation(sign_in(invitee), inviter).json

    assert (connection["fromId"], connection["status"]) == (str(invitee.id), "pending")


def test_removing_ends_the_connection_for_both(sign_in, inviter, invitee):
    create_connection(inviter, invitee)

    sign_in(invitee).delete(f"/connections/{inviter.id}")

    assert db.session.scalars(select(Contact)).all() == []


def test_block_ends_the_connection(sign_in, inviter, invitee):
    create_connection(inviter, invitee)

    sign_in(invitee).put(f"/blocks/{inviter.id}")

    assert not are_connected(inviter.id, invitee.id)


def test_invitation_simultaneous_with_a_block_does_not_survive(sign_in, inviter, invitee):
    first_client, second_client = sign_in(inviter), sign_in(invitee)

    run_concurrently(lambda: send_invitation(first_client, invitee), lambda: second_client.put(f"/blocks/{inviter.id}"))

    assert db.session.scalars(select(Connection)).all() == []


def test_block_refuses_invitations_both_ways(sign_in, inviter, invitee):
    create_block(invitee, inviter)

    assert send_invitation(sign_in(inviter), invitee).json["code"] == "blocked"
    assert send_invitation(sign_in(invitee), inviter).json["code"] == "blocked"


def test_inviting_own_account_is_refused(sign_in, inviter):
    assert send_invitation(sign_in(inviter), inviter).json["code"] == "cannot_invite_self"


def test_inviting_a_suspended_member_is_refused(sign_in, inviter):
    assert send_invitation(sign_in(inviter), create_user(suspended_at=get_utc_now())).status_code == 404


def test_invitation_past_the_daily_limit_is_refused(sign_in, monkeypatch, inviter, invitee):
    monkeypatch.setattr(services, "INVITATION_LIMIT", RateLimitItemPerDay(1))
    invite_member(inviter, create_user().id)

    assert send_invitation(sign_in(inviter), invitee).json["code"] == "rate_limited"


def test_invitation_reaches_the_invitees_socket(sign_in, inviter, invitee):
    socket = sign_in(invitee).connect_socket()

    send_invitation(sign_in(inviter), invitee)

    assert {"records": [{"type": "connection", "id": str(inviter.id)}]} in socket.list_events("records:changed")


def test_block_of_a_stranger_sends_them_no_event(sign_in, inviter, invitee):
    socket = sign_in(invitee).connect_socket()

    sign_in(inviter).put(f"/blocks/{invitee.id}")

    assert socket.list_events("records:changed") == []


def test_purge_deletes_only_the_members_connections_and_invitations(inviter, invitee):
    create_connection(inviter, invitee)
    invite_member(create_user(), inviter.id)
    kept_connection = create_connection(invitee, create_user())

    assert purge_connections(inviter.id, batch_size=10) == 2
    assert db.session.scalars(select(Connection.id)).all() == [kept_connection.id]
