import pytest
from limits import RateLimitItemPerDay

from ortak.companies import invitations
from tests.companies.factories import create_admin, create_invitation
from tests.support.client import run_concurrently
from tests.support.factories import create_block, create_company, create_user
from tests.support.lists import list_notification_kinds


def send_invitation(client, company_id, invitee, **values):
    return client.post(f"/companies/{company_id}/invitations", {"userId": str(invitee.id), **values})


def list_received(client):
    return client.get("/team-invitations").json["items"]


def test_invitee_sees_the_invitation(sign_in):
    admin, invitee = create_admin(name="Afyon Mermer"), create_user()

    send_invitation(sign_in(admin), admin.company_id, invitee)

    (invitation,) = list_received(sign_in(invitee))
    assert (invitation["company"]["name"], invitation["role"]) == ("Afyon Mermer", "member")


def test_reply_to_an_acceptance_names_the_new_role(sign_in):
    invitee = create_user()
    invitation = create_invitation(create_admin(), invitee)

    assert sign_in(invitee).post(f"/team-invitations/{invitation.id}/accept").json["viewerRole"] == "member"


def test_invitee_gets_a_push_in_their_language(sign_in, recorder):
    admin = create_admin()

    send_invitation(sign_in(admin), admin.company_id, create_user(language="ru"))

    (push,) = recorder.list_entries("pushes")
    assert (push["title"], push["link"]) == ("Приглашение в команду", "ortak://team-invitations")


def test_second_invitation_changes_only_the_role(sign_in):
    admin, invitee = create_admin(), create_user()

    for role in ("member", "admin"):
        send_invitation(sign_in(admin), admin.company_id, invitee, role=role)

    assert [invitation["role"] for invitation in list_received(sign_in(invitee))] == ["admin"]
    assert list_notification_kinds(sign_in(invitee)) == ["team_invitation"]


def test_team_member_cannot_invite(sign_in):
    company = create_company()

    assert send_invitation(sign_in(create_user(company, "member")), company.id, create_user()).status_code == 403


def test_member_of_a_company_cannot_be_invited(sign_in):
    admin = create_admin()

    assert send_invitation(sign_in(admin), admin.company_id, create_admin()).json["code"] == "invitee_in_company"


def test_block_stops_an_invitation(sign_in):
    admin, invitee = create_admin(), create_user()
    create_block(invitee, admin)

    assert send_invitation(sign_in(admin), admin.company_id, invitee).json["code"] == "blocked"


def test_block_deletes_an_unanswered_invitation(sign_in):
    admin, invitee = create_admin(), create_user()
    create_invitation(admin, invitee)

    sign_in(invitee).put(f"/blocks/{admin.id}")

    assert list_received(sign_in(invitee)) == []


def test_invitations_are_limited_per_day(sign_in, monkeypatch):
    monkeypatch.setattr(invitations, "INVITATION_LIMIT", RateLimitItemPerDay(1))
    admin = create_admin()

    responses = [send_invitation(sign_in(admin), admin.company_id, create_user()) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 429]


def test_accepting_gives_the_role_and_the_badge(sign_in):
    admin, invitee = create_admin(verification="verified"), create_user()
    invitation = create_invitation(admin, invitee, "admin")

    sign_in(invitee).post(f"/team-invitations/{invitation.id}/accept")

    assert (invitee.company_id, invitee.company_role, invitee.verified) == (admin.company_id, "admin", True)
    assert list_notification_kinds(sign_in(admin)) == ["team_member_joined"]


def test_accepting_deletes_the_other_invitations(sign_in):
    invitee = create_user()
    create_invitation(create_admin(), invitee)
    invitation = create_invitation(create_admin(), invitee)

    sign_in(invitee).post(f"/team-invitations/{invitation.id}/accept")

    assert list_received(sign_in(invitee)) == []


def test_two_simultaneous_accepts_join_one_company(sign_in):
    invitee = create_user()
    first_path, second_path = (
        f"/team-invitations/{create_invitation(create_admin(), invitee).id}/accept" for _ in range(2)
    )
    client = sign_in(invitee)

    responses = run_concurrently(lambda: client.post(first_path), lambda: client.post(second_path))

    assert sorted(response.status_code for response in responses) == [200, 404]


def test_declining_notifies_the_inviter(sign_in):
    admin, invitee = create_admin(), create_user()

    sign_in(invitee).post(f"/team-invitations/{create_invitation(admin, invitee).id}/decline")

    assert list_received(sign_in(invitee)) == []
    assert list_notification_kinds(sign_in(admin)) == ["team_invitation_declined"]


def test_cancelled_invitation_cannot_be_accepted(sign_in):
    admin, invitee = create_admin(), create_user()
    path = f"/team-invitations/{create_invitation(admin, invitee).id}"

    sign_in(admin).delete(path)

    assert sign_in(invitee).post(f"{path}/accept").status_code == 404


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/accept"), ("POST", "/decline"), ("DELETE", "")])
def test_invitation_is_unknown_to_a_third_member(sign_in, method, suffix):
    invitation = create_invitation(create_admin(), create_user())

    assert sign_in(create_admin()).request(method, f"/team-invitations/{invitation.id}{suffix}").status_code == 404


def test_invitations_of_a_demoted_admin_are_deleted(sign_in):
    company, invitee = create_company(), create_user()
    admin, inviter = create_user(company), create_user(company)
    create_invitation(inviter, invitee, "admin")

    sign_in(admin).patch(f"/companies/{company.id}/members/{inviter.id}", {"role": "member"})

    assert list_received(sign_in(invitee)) == []


def test_sent_invitations_are_for_admins_only(sign_in):
    company = create_company()

    assert sign_in(create_user(company, "member")).get(f"/companies/{company.id}/invitations").status_code == 403


def test_invitation_list_takes_two_statements(sign_in):
    invitee = create_user()
    for _ in range(3):
        create_invitation(create_admin(), invitee)

    assert sign_in(invitee).get("/team-invitations").query_count == 2
