from datetime import timedelta

from ortak.clock import get_utc_now
from ortak.companies.access import list_admin_ids
from ortak.companies.team import remove_deleted_member
from tests.companies.factories import create_admin, create_invitation
from tests.support.client import run_concurrently
from tests.support.factories import create_company, create_user
from tests.support.lists import list_notification_kinds


def get_member_path(member):
    return f"/companies/{member.company_id}/members/{member.id}"


def create_admin_and_colleague(colleague_role="member", **company_values):
    company = create_company(**company_values)
    return create_user(company), create_user(company, colleague_role)


def test_team_is_paged_from_the_longest_serving(sign_in):
    admin, colleague = create_admin_and_colleague()
    client = sign_in(create_user())
    path = f"/companies/{admin.company_id}/members"

    first_page = client.get(path, limit=1).json
    second_page = client.get(path, limit=1, cursor=first_page["nextCursor"]).json

    members = [(member["id"], member["companyRole"]) for member in first_page["items"] + second_page["items"]]
    assert members == [(str(admin.id), "admin"), (str(colleague.id), "member")]


def test_team_list_takes_three_statements(sign_in):
    admin, _colleague = create_admin_and_colleague()

    assert sign_in(create_user()).get(f"/companies/{admin.company_id}/members").query_count == 3


def test_only_colleagues_see_a_suspended_member(sign_in):
    admin, colleague = create_admin_and_colleague()
    colleague.suspended_at = get_utc_now()
    path = f"/companies/{admin.company_id}/members"

    assert [len(sign_in(viewer).get(path).json["items"]) for viewer in (admin, create_user())] == [2, 1]


def test_promoted_member_is_notified(sign_in):
    admin, colleague = create_admin_and_colleague()

    sign_in(admin).patch(get_member_path(colleague), {"role": "admin"})

    assert colleague.is_company_admin
    assert list_notification_kinds(sign_in(colleague)) == ["team_role_admin"]


def test_team_member_cannot_promote_themselves(sign_in):
    _admin, colleague = create_admin_and_colleague()

    assert sign_in(colleague).patch(get_member_path(colleague), {"role": "admin"}).status_code == 403


def test_role_of_another_companys_member_cannot_be_changed(sign_in):
    admin, outsider = create_admin(), create_admin()

    response = sign_in(admin).patch(f"/companies/{admin.company_id}/members/{outsider.id}", {"role": "member"})

    assert response.status_code == 404


def test_last_admin_cannot_step_down(sign_in):
    admin, _colleague = create_admin_and_colleague()

    assert sign_in(admin).patch(get_member_path(admin), {"role": "member"}).json["code"] == "last_admin"


def test_two_admins_removing_each_other_leave_one_admin(sign_in):
    first_admin, second_admin = create_admin_and_colleague("admin")
    company_id = first_admin.company_id
    first_client, second_client = sign_in(first_admin), sign_in(second_admin)
    first_path, second_path = get_member_path(first_admin), get_member_path(second_admin)

    responses = run_concurrently(lambda: first_client.delete(second_path), lambda: second_client.delete(first_path))

    assert sorted(response.status_code for response in responses) == [204, 403]
    assert len(list_admin_ids([company_id])) == 1


def test_removed_member_loses_the_company_and_its_badge(sign_in):
    admin, colleague = create_admin_and_colleague(verification="verified")

    sign_in(admin).delete(get_member_path(colleague))

    assert (colleague.company_id, colleague.company_name, colleague.verified) == (None, None, False)
    assert list_notification_kinds(sign_in(colleague)) == ["team_member_removed"]


def test_team_member_cannot_remove_a_colleague(sign_in):
    admin, colleague = create_admin_and_colleague()

    assert sign_in(colleague).delete(get_member_path(admin)).status_code == 403


def test_admins_learn_that_a_member_left(sign_in):
    admin, colleague = create_admin_and_colleague()

    sign_in(colleague).delete(get_member_path(colleague))

    assert colleague.company_id is None
    assert list_notification_kinds(sign_in(admin)) == ["team_member_left"]


def test_last_admin_cannot_leave_a_team(sign_in):
    admin, _colleague = create_admin_and_colleague()

    response = sign_in(admin).delete(f"{get_member_path(admin)}?closeCompany=true")

    assert (response.status_code, response.json["code"]) == (409, "last_admin")


def test_only_member_must_confirm_the_closing(sign_in):
    admin = create_admin()

    assert sign_in(admin).delete(get_member_path(admin)).json["code"] == "only_member"


def test_company_closes_when_its_only_member_leaves(sign_in):
    admin = create_admin()
    company_path = f"/companies/{admin.company_id}"

    sign_in(admin).delete(f"{get_member_path(admin)}?closeCompany=true")

    assert sign_in(admin).get(company_path).status_code == 404


def test_longest_serving_member_succeeds_a_deleted_sole_admin():
    company = create_company()
    admin, junior = create_user(company), create_user(company, "member")
    senior = create_user(company, "member", company_joined_at=get_utc_now() - timedelta(days=30))

    remove_deleted_member(admin)

    assert [member.company_role for member in (admin, junior, senior)] == [None, "member", "admin"]


def test_suspended_member_does_not_succeed_before_an_active_one():
    company = create_company()
    admin = create_user(company)
    create_user(company, "member", suspended_at=get_utc_now())
    active_member = create_user(company, "member")

    remove_deleted_member(admin)

    assert list_admin_ids([company.id]) == [active_member.id]


def test_nobody_succeeds_while_another_admin_remains():
    company = create_company()
    create_user(company, "member")
    deleted_admin, remaining_admin = create_user(company), create_user(company)

    remove_deleted_member(deleted_admin)

    assert list_admin_ids([company.id]) == [remaining_admin.id]


def test_company_of_a_deleted_only_member_closes():
    company = create_company()

    remove_deleted_member(create_user(company))

    assert company.hidden_at is not None


def test_invitations_of_a_deleted_member_are_deleted(sign_in):
    admin, invitee = create_admin(), create_user()
    create_invitation(admin, invitee)

    remove_deleted_member(invitee)

    assert sign_in(admin).get(f"/companies/{admin.company_id}/invitations").json["items"] == []
