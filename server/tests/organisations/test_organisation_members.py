import pytest

from ortak.clock import get_utc_now
from ortak.moderation.queues import count_cases
from ortak.organisations import members, membership
from ortak.organisations.access import get_role, list_admin_ids
from ortak.organisations.joining import request_membership
from ortak.organisations.members import remove_deleted_member
from tests.organisations.factories import create_organisation, create_organisation_member
from tests.support.client import run_concurrently
from tests.support.factories import create_block, create_user
from tests.support.lists import list_notification_kinds


@pytest.fixture
def admin():
    return create_user(name="Admin")


@pytest.fixture
def organisation(admin):
    return create_organisation(admin)


@pytest.fixture
def path(organisation):
    return f"/organisations/{organisation.id}"


@pytest.fixture
def applicant(organisation):
    user = create_user(name="Applicant")
    request_membership(user, organisation.id)
    return user


def list_member_names(client, path):
    return [item["member"]["name"] for item in client.get(f"{path}/members").json["items"]]


def test_repeated_join_request_notifies_the_admins_once(sign_in, admin, path, applicant):
    sign_in(applicant).put(f"{path}/join-requests/me")

    assert list_notification_kinds(sign_in(admin)) == ["organisation_join_requested"]


def test_applicant_is_not_a_member(sign_in, path, applicant):
    page = sign_in(applicant).get(path).json

    assert (page["hasRequested"], page["viewerRole"], page["memberCount"]) == (True, None, 1)


def test_only_admins_see_the_join_requests(sign_in, admin, organisation, path, applicant):
    admin_client, member_client = sign_in(admin), sign_in(create_organisation_member(organisation))

    assert [item["name"] for item in admin_client.get(f"{path}/join-requests").json["items"]] == ["Applicant"]
    assert [client.get(path).json["joinRequestCount"] for client in (admin_client, member_client)] == [1, 0]
    assert member_client.get(f"{path}/join-requests").status_code == 403


def test_simultaneous_approvals_add_the_member_once(sign_in, admin, path, applicant):
    clients = [sign_in(admin), sign_in(admin)]

    run_concurrently(
        *(lambda client=client: client.post(f"{path}/join-requests/{applicant.id}/approve") for client in clients)
    )

    page = sign_in(applicant).get(path).json
    assert (page["viewerRole"], page["memberCount"]) == ("member", 2)
    assert list_notification_kinds(sign_in(applicant)) == ["organisation_join_approved"]


def test_applicant_cannot_approve_their_own_request(sign_in, path, applicant):
    assert sign_in(applicant).post(f"{path}/join-requests/{applicant.id}/approve").status_code == 403


def test_cancelled_request_cannot_be_approved(sign_in, admin, path, applicant):
    sign_in(applicant).delete(f"{path}/join-requests/me")

    assert sign_in(admin).post(f"{path}/join-requests/{applicant.id}/approve").json["code"] == "join_request_closed"


def test_declining_closes_the_request_and_notifies(sign_in, admin, path, applicant):
    sign_in(admin).post(f"{path}/join-requests/{applicant.id}/decline")

    assert sign_in(applicant).get(path).json["hasRequested"] is False
    assert list_notification_kinds(sign_in(applicant)) == ["organisation_join_declined"]


def test_join_requests_count_towards_the_organisation_limit(sign_in, monkeypatch, applicant):
    other_organisation = create_organisation()
    monkeypatch.setattr(membership, "MAX_ORGANISATION_COUNT", 1)

    response = sign_in(applicant).put(f"/organisations/{other_organisation.id}/join-requests/me")

    assert response.json["code"] == "too_many_organisations"


def test_member_list_hides_blocked_and_suspended_members_from_all_but_admins(sign_in, admin, organisation, path):
    viewer = create_user()
    create_block(create_organisation_member(organisation, name="Blocker"), viewer)
    create_organisation_member(organisation, name="Suspended", suspended_at=get_utc_now())

    assert list_member_names(sign_in(viewer), path) == ["Admin"]
    assert list_member_names(sign_in(admin), path) == ["Admin", "Blocker", "Suspended"]


def test_member_list_query_count(sign_in, admin, organisation, path):
    for _ in range(3):
        create_organisation_member(organisation)

    assert sign_in(admin).get(f"{path}/members").query_count == 4


def test_admin_appoints_an_admin(sign_in, admin, organisation, path):
    member = create_organisation_member(organisation)

    sign_in(admin).patch(f"{path}/members/{member.id}", {"role": "admin"})

    assert get_role(organisation.id, member.id) == "admin"
    assert list_notification_kinds(sign_in(member)) == ["organisation_role_admin"]


def test_admin_past_the_limit_is_refused(sign_in, monkeypatch, admin, organisation, path):
    monkeypatch.setattr(members, "MAX_ADMIN_COUNT", 1)
    member = create_organisation_member(organisation)

    assert sign_in(admin).patch(f"{path}/members/{member.id}", {"role": "admin"}).json["code"] == "too_many_admins"


def test_ordinary_member_cannot_change_roles_or_remove_others(sign_in, admin, organisation, path):
    member = create_organisation_member(organisation)

    assert sign_in(member).patch(f"{path}/members/{member.id}", {"role": "admin"}).status_code == 403
    assert sign_in(member).delete(f"{path}/members/{admin.id}").status_code == 403


def test_admin_removes_a_member(sign_in, admin, organisation, path):
    member = create_organisation_member(organisation)

    sign_in(admin).delete(f"{path}/members/{member.id}")

    assert sign_in(member).get(path).json["memberCount"] == 1
    assert list_notification_kinds(sign_in(member)) == ["organisation_member_removed"]


def test_last_admin_can_neither_leave_nor_step_down(sign_in, admin, organisation, path):
    create_organisation_member(organisation)
    client, member_path = sign_in(admin), f"{path}/members/{admin.id}"

    assert client.delete(member_path).json["code"] == "last_organisation_admin"
    assert client.patch(member_path, {"role": "member"}).json["code"] == "last_organisation_admin"


def test_one_admin_remains_when_two_leave_at_once(sign_in, admin, organisation, path):
    second_admin = create_organisation_member(organisation, "admin")
    create_organisation_member(organisation)
    first_client, second_client = sign_in(admin), sign_in(second_admin)

    responses = run_concurrently(
        lambda: first_client.delete(f"{path}/members/{admin.id}"),
        lambda: second_client.delete(f"{path}/members/{second_admin.id}"),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_organisation_closes_when_its_only_member_leaves(sign_in, admin, path):
    client = sign_in(admin)

    client.delete(f"{path}/members/{admin.id}")

    assert client.get(path).status_code == 404
    assert client.get("/organisations").json["items"] == []


def test_longest_serving_active_member_succeeds_a_deleted_sole_admin(admin, organisation):
    create_organisation_member(organisation, suspended_at=get_utc_now())
    expected_successor = create_organisation_member(organisation)
    create_organisation_member(organisation)

    remove_deleted_member(admin)

    assert list_admin_ids(organisation.id) == [expected_successor.id]


def test_deleted_admin_needs_no_successor_beside_another_admin(admin, organisation):
    create_organisation_member(organisation)
    other_admin = create_organisation_member(organisation, "admin")

    remove_deleted_member(admin)

    assert list_admin_ids(organisation.id) == [other_admin.id]


def test_pending_organisation_of_a_deleted_member_leaves_the_queue(admin):
    create_organisation(admin, kind="chamber")

    remove_deleted_member(admin)

    assert count_cases(create_user(is_moderator=True))["organisation"] == 0
