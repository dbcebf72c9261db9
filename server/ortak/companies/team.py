"""Roles, removal and leaving. A company that has members always has an admin."""

from sqlalchemy import bindparam, select

from ortak.companies import notifications
from ortak.companies.access import (
    get_admin_ids,
    get_visible_company,
    lock_administered_team,
    lock_profile_if_visible,
    lock_team,
)
from ortak.companies.invitation_removal import delete_member_invitations
from ortak.companies.membership import remove_from_team, set_team_role
from ortak.companies.models import Company
from ortak.companies.services import hide_locked_company
from ortak.errors import ConflictError, NotFoundError
from ortak.notifications.kinds import NotificationKind
from ortak.notifications.services import notify_users
from ortak.pagination import Page, paginate
from ortak.rows import Row, pack_row
from ortak.users.current import Caller
from ortak.users.models import IS_VISIBLE_USER, MEMBER_SUMMARY_COLUMNS, User

SELECT_TEAM = select(pack_row(User.id, *MEMBER_SUMMARY_COLUMNS, User.company_role)).where(
    User.company_id == bindparam("company_id")
)
SELECT_VISIBLE_TEAM = SELECT_TEAM.where(IS_VISIBLE_USER)


def list_team_members(viewer: Caller, company_id: int, *, cursor: str | None, limit: int) -> Page[Row]:
    """Return the team, the longest-serving first. Only colleagues see a suspended member."""
    get_visible_company(company_id)
    statement = SELECT_TEAM if viewer.company_id == company_id else SELECT_VISIBLE_TEAM
    sort_columns = (User.company_joined_at, User.id)
    return paginate(statement, *sort_columns, cursor=cursor, limit=limit, descending=False, company_id=company_id)


def change_team_role(user: Caller, company_id: int, member_id: int, role: str) -> User:
    company = get_visible_company(company_id, lock=True)
    member, colleagues = _split_team(lock_administered_team(user, company), member_id)
    if member.company_role == role:
        return member
    if role != "admin":
        _check_admin_remains(colleagues)
    set_team_role(company, member, role)
    if member.id != user.id:
        _notify_member(member, notifications.ROLE_KINDS[role], company)
    return member


def remove_team_member(user: Caller, company_id: int, member_id: int, *, close_company: bool) -> None:
    """Remove a colleague, or leave. The only member's leaving closes the company, which `close_company` confirms."""
    company = get_visible_company(company_id, lock=True)
    if member_id == user.id:
        _leave_company(user, company, close_company=close_company)
        return
    member, _colleagues = _split_team(lock_administered_team(user, company), member_id)
    remove_from_team(company, member)
    _notify_member(member, notifications.MEMBER_REMOVED, company)


def remove_deleted_member(user: Caller) -> None:
    """End the membership and invitations of a deleted account. Unlike leaving, this is never refused.

    The longest-serving colleague succeeds a sole admin. With no colleague, the company closes.
    """
    company = lock_profile_if_visible(user.company_id) if user.company_id else None
    team = lock_team(company) if company else []
    # The lock's previous holder may have removed the member or closed the company.
    if company is None or user.id not in [member.id for member in team]:
        delete_member_invitations(user.id)
        return
    member, colleagues = _split_team(team, user.id)
    if not colleagues:
        hide_locked_company(company, team)
        return
    remove_from_team(company, member)
    if not get_admin_ids(colleagues):
        successor = next((colleague for colleague in colleagues if colleague.is_visible), colleagues[0])
        set_team_role(company, successor, "admin")
        _notify_member(successor, notifications.ROLE_KINDS["admin"], company)


def _leave_company(user: Caller, company: Company, *, close_company: bool) -> None:
    member, colleagues = _split_team(lock_team(company), user.id)
    if not colleagues:
        if not close_company:
            raise ConflictError("only_member", f"Leaving would close company {company.id}, and closeCompany is false.")
        hide_locked_company(company, [member])
        return
    _check_admin_remains(colleagues)
    remove_from_team(company, member)
    notifications.notify_about_member(get_admin_ids(colleagues), notifications.MEMBER_LEFT, member, company)


def _split_team(team: list[User], member_id: int) -> tuple[User, list[User]]:
    """Return the member with `member_id`, and their colleagues."""
    member_by_id = {member.id: member for member in team}
    if member_id not in member_by_id:
        raise NotFoundError("Team member", member_id)
    return member_by_id.pop(member_id), list(member_by_id.values())


def _check_admin_remains(colleagues: list[User]) -> None:
    if not get_admin_ids(colleagues):
        raise ConflictError("last_admin", "The company's last admin must appoint another admin first.")


def _notify_member(member: User, kind: NotificationKind, company: Company) -> None:
    notify_users([member.id], kind, path=f"companies/{company.id}", actor_id=None, company=company.name)
