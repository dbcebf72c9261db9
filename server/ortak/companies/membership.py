"""The only writer of a member's company columns. Callers hold the company's lock and have checked access."""

from sqlalchemy import ColumnElement, delete, select

from ortak.clock import get_utc_now
from ortak.companies.access import list_admin_ids, list_team_ids
from ortak.companies.models import Company, TeamInvitation
from ortak.database import db, get_record
from ortak.errors import ConflictError
from ortak.realtime import emit_records_changed
from ortak.users.models import User
from ortak.users.services import emit_account_changed
from ortak.users.signals import member_changed


def check_has_no_company(user: User) -> None:
    if user.company_id is not None:
        raise ConflictError("already_in_company", f"Member {user.id} already belongs to a company.")


def lock_team(company: Company) -> list[User]:
    """Return the members of `company`, the longest-serving first."""
    statement = select(User).where(User.company_id == company.id).order_by(User.company_joined_at, User.id)
    return list(db.session.scalars(statement.with_for_update().execution_options(populate_existing=True)))


def add_to_team(company: Company, user: User, role: str) -> None:
    user = get_record(User, user.id, lock=True)
    check_has_no_company(user)
    user.company_id, user.company_role, user.company_joined_at = company.id, role, get_utc_now()
    sync_member(user, company)
    delete_invitations(TeamInvitation.invitee_id == user.id)
    _emit_team_changed(company, user)


def set_team_role(company: Company, member: User, role: str) -> None:
    member.company_role = role
    sync_member(member, company)
    if role != "admin":
        delete_invitations(TeamInvitation.inviter_id == member.id)
    _emit_team_changed(company, member)


def remove_from_team(company: Company, member: User) -> None:
    member.company_id = member.company_role = member.company_joined_at = None
    sync_member(member, None)
    delete_invitations(TeamInvitation.inviter_id == member.id)
    _emit_team_changed(company, member)


def sync_member(member: User, company: Company | None) -> None:
    """Copy the name and the badge of `company`, or their absence, to `member`."""
    member.company_name = company.name if company else None
    member.verified = company.verified if company else False
    db.session.flush()
    member_changed.send(member)
    emit_account_changed(member.id)


def delete_invitations(condition: ColumnElement[bool]) -> None:
    rows = db.session.execute(
        select(TeamInvitation.id, TeamInvitation.company_id, TeamInvitation.invitee_id).where(condition)
    ).all()
    if not rows:
        return
    invitation_ids, company_ids, invitee_ids = zip(*rows, strict=True)
    db.session.execute(delete(TeamInvitation).where(TeamInvitation.id.in_(invitation_ids)))
    emit_records_changed({*invitee_ids, *list_admin_ids(company_ids)}, ("team_invitation", None))


def _emit_team_changed(company: Company, member: User) -> None:
    emit_records_changed({member.id, *list_team_ids(company.id)}, ("company", company.id), ("team_member", None))
    # The member's role decides which requests and offers they see, and their allowed actions.
    emit_records_changed([member.id], ("request", None), ("offer", None))
