import pytest

from ortak.auth.recipients import parse_recipient
from ortak.auth.services import start_session
from ortak.clock import get_utc_now
from ortak.connections.notifications import INVITATION_RECEIVED
from ortak.connections.services import invite_member
from ortak.database import db
from ortak.deletion.services import NOTIFICATION_BATCH_SIZE
from ortak.notifications.models import Notification
from ortak.notifications.services import notify_users
from tests.calls.factories import Device, create_contact
from tests.experts.factories import create_expert
from tests.feed.factories import create_post, list_texts
from tests.organisations.factories import create_organisation, create_organisation_member
from tests.support.client import run_concurrently, run_isolated
from tests.support.factories import create_company, create_user
from tests.support.lists import list_notification_kinds
from tests.trade.factories import create_buyer, create_offer, create_request, create_supplier


@pytest.fixture
def delete_account(sign_in):
    def delete_member(member):
        assert sign_in(member).delete("/users/me").status_code == 204

    return delete_member


def list_outcomes(client):
    return [(effect["name"], effect["outcome"]) for effect in client.get("/users/me/deletion-preview").json["effects"]]


def test_deletion_revokes_the_tokens_and_closes_the_sockets_of_every_device(sign_in, delete_account):
    member = create_user()
    other_device = sign_in(member)
    socket = other_device.connect_socket()

    delete_account(member)

    assert other_device.get("/users/me").status_code == 401
    assert other_device.post("/auth/refresh", token=other_device.issue_tokens().refresh_token).status_code == 401
    assert not socket.is_connected()


@pytest.mark.parametrize("address", [{"email": "elif@example.com"}, {"phone": "+905320000000"}])
def test_address_of_a_deleted_account_starts_a_new_account(delete_account, address):
    member = create_user(**address)
    delete_account(member)

    new_member = start_session(parse_recipient(**address), "tr").user

    assert new_member.id != member.id
    assert not new_member.is_onboarded


def test_deletion_hides_the_card_posts_connection_and_expert_profile(sign_in, delete_account):
    member = create_user(name="Nurlan Asanov")
    viewer = sign_in(create_contact(member))
    create_expert(member)
    create_post(member)

    delete_account(member)

    assert viewer.get(f"/users/{member.id}").status_code == 404
    assert viewer.get("/users", q="nurlan").json["items"] == []
    assert viewer.get("/experts").json["items"] == viewer.get("/connections").json["items"] == list_texts(viewer) == []


def test_deletion_removes_notifications_that_name_the_member(sign_in, delete_account):
    member, invitee = create_user(), create_user()
    invite_member(member, invitee.id)

    delete_account(member)

    assert list_notification_kinds(sign_in(invitee)) == []


def test_deletion_removes_notifications_beyond_the_first_batch(delete_account):
    member, recipient = create_user(), create_user()
    for _ in range(NOTIFICATION_BATCH_SIZE + 1):
        notify_users([recipient.id], INVITATION_RECEIVED, path="users/1", actor_id=member.id, name=member.name)

    delete_account(member)

    assert db.session.query(Notification).count() == 0


def test_deletion_ends_a_live_call(sign_in, delete_account):
    member = create_user()
    caller, callee = (Device(sign_in(user), user) for user in (member, create_contact(member)))
    callee.send("accept", caller.place_call(callee))

    delete_account(member)

    assert callee.list_states()[-1] == "ended"


def test_revision_shows_its_author_as_deleted(sign_in, delete_account):
    buyer, supplier = create_buyer(), create_supplier()
    offer = create_offer(create_request(buyer), supplier)

    delete_account(supplier)

    author = sign_in(buyer).get(f"/offers/{offer.id}").json["revisions"][0]["author"]
    assert (author["isDeleted"], author["name"], author["companyName"], author["city"]) == (True, None, None, None)


def test_deletion_of_the_only_member_closes_open_requests(delete_account):
    buyer = create_buyer()
    request = create_request(buyer)

    delete_account(buyer)

    assert request.status == "closed"


def test_longest_serving_colleague_succeeds_the_sole_admin(delete_account):
    company = create_company()
    admin, senior, junior = create_user(company), create_user(company, "member"), create_user(company, "member")

    delete_account(admin)

    assert (senior.company_role, junior.company_role, company.hidden_at) == ("admin", "member", None)


def test_simultaneous_deletions_of_both_admins_leave_an_admin(sign_in):
    company = create_company()
    first, second = sign_in(create_user(company)), sign_in(create_user(company))
    colleague = create_user(company, "member")

    responses = run_concurrently(lambda: first.delete("/users/me"), lambda: second.delete("/users/me"))

    assert [response.status_code for response in responses] == [204, 204]
    assert colleague.company_role == "admin"


def test_member_who_has_not_finished_onboarding_can_be_deleted(sign_in, delete_account):
    member = create_user(name=None, country=None, city=None, sectors=[])
    assert list_outcomes(sign_in(member)) == []

    delete_account(member)

    assert (member.is_deleted, member.email) == (True, None)


def test_deleted_member_cannot_be_blocked(sign_in, delete_account):
    member = create_user()
    delete_account(member)

    assert sign_in(create_user()).put(f"/blocks/{member.id}").status_code == 404


def test_command_deletes_a_suspended_member(app):
    member = create_user(email="elif@example.com", suspended_at=get_utc_now())

    result = run_isolated(app.test_cli_runner().invoke, args=["accounts", "delete", "elif@example.com", "--yes"])

    assert (result.exit_code, member.is_deleted) == (0, True)


@pytest.mark.parametrize(
    ("other_roles", "outcome"), [([], "closes"), (["member"], "changes_admin"), (["member", "admin"], "continues")]
)
def test_preview_gives_the_outcome_for_the_company_and_each_organisation(sign_in, other_roles, outcome):
    company = create_company()
    admin = create_user(company)
    organisation = create_organisation(admin)
    for role in other_roles:
        create_user(company, role)
        create_organisation_member(organisation, role)

    assert list_outcomes(sign_in(admin)) == [("Bursa Tekstil", outcome), ("Denim Club", outcome)]
