"""Roles, removal and leaving. A company that has members always has an admin."""

from sqlalchemy import or_, select
from sqlalchemy.orm import load_only

from ortak.companies import notifications
from ortak.companies.access import get_visible_company, list_admin_ids, lock_administered_company
from ortak.companies.membership import delete_invitations, lock_team, remove_from_team, set_team_role
from ortak.companies.models import Company, TeamInvitation
from ortak.companies.services import hide_company
from ortak.database import get_record
from ortak.errors import ConflictError, NotFoundError
from ortak.notifications.kinds import NotificationKind
from ortak.notifications.services import notify_users
from ortak.pagination import Page, paginate
from ortak.users.models import IS_VISIBLE_USER, MEMBER_SUMMARY_COLUMNS, User


def list_team_members(viewer: User, company_id: int, *, cursor: str | None, limit: int) -> Page[User]:
    """Return the team, the longest-serving first. Only colleagues see a suspended member."""
    get_visible_company(company_id)
    statement = (
        select(User).where(User.company_id == company_id).options(load_only(*MEMBER_SUMMARY_COLUMNS, User.company_role))
    )
    if viewer.company_id != company_id:
        statement = statement.where(IS_VISIBLE_USER)
    return paginate(statement, User.company_joined_at, User.id, cursor=cursor, limit=limit, descending=False)


def change_team_role(user: User, company_id: int, member_id: int, role: str) -> User:
    company = lock_administered_company(user, company_id)
    member, colleagues = _lock_member_and_colleagues(company, member_id)
    if member.company_role == role:
        return member
    if role != "admin":
        _check_admin_remains(colleagues)
    set_team_role(company, member, role)
    if member.id != user.id:
        _notify_member(member, notifications.ROLE_KINDS[role], company)
    return member


def remove_team_member(user: User, company_id: int, member_id: int, *, close_company: bool) -> None:
    if member_id == user.id:
        leave_company(user, company_id, close_company=close_company)
        return
    company = lock_administered_company(user, company_id)
    member, _colleagues = _lock_member_and_colleagues(company, member_id)
    remove_from_team(company, member)
    _notify_member(member, notifications.MEMBER_REMOVED, company)


def leave_company(user: User, company_id: int, *, close_company: bool) -> None:
    """Take `user` off the team. For its only member that closes the company, which `close_company` must confirm."""
    company = get_visible_company(company_id, lock=True)
    member, colleagues = _lock_member_and_colleagues(company, user.id)
    if not colleagues:
        if not close_company:
            raise ConflictError("only_member", f"Leaving would close company {company_id}, and closeCompany is false.")
        hide_company(company_id)
        return
    _check_admin_remains(colleagues)
    remove_from_team(company, member)
    notifications.notify_about_member(list_admin_ids([company_id]), notifications.MEMBER_LEFT, member, company)


def remove_deleted_member(user: User) -> None:
    """End the membership and invitations of a deleted account. Unlike leaving, this is never refused.

    The longest-serving colleague succeeds a sole admin. With no colleague, the company closes.
    """
    delete_invitations(or_(TeamInvitation.invitee_id == user.id, TeamInvitation.inviter_id == user.id))
    if user.company_id is None:
        return
    company = get_record(Company, user.company_id, lock=True)
    colleagues = lock_team(company)
    if user not in colleagues:
        # The lock's previous holder removed the member or closed the company.
        return
    colleagues.remove(user)
    if not colleagues:
        hide_company(company.id)
        return
    remove_from_team(company, user)
    if not any(colleague.is_company_admin for colleague in colleagues):
        successor = next((colleague for colleague in colleagues if colleague.is_visible), colleagues[0])
        set_team_role(company, successor, "admin")
        _notify_member(successor, notifications.ROLE_KINDS["admin"], company)


def _lock_member_and_colleagues(company: Company, member_id: int) -> tuple[User, list[User]]:
    member_by_id = {member.id: member for member in lock_team(company)}
    if member_id not in member_by_id:
        raise NotFoundError("Team member", member_id)
    return member_by_id.pop(member_id), list(member_by_id.values())


def _check_admin_remains(colleagues: list[User]) -> None:
    if not any(colleague.is_company_admin for colleague in colleagues):
        raise ConflictError("last_admin", "The company's last admin must appoint another admin first.")


def _notify_member(member: User, kind: NotificationKind, company: Company) -> None:
    notify_users([member.id], kind, path=f"companies/{company.id}", actor_id=None, company=company.name)
