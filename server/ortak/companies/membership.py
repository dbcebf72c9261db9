"""The only writer of a member's company columns.

Callers have checked access, and hold the locks of the company and of the member.
"""

from ortak.clock import get_utc_now
from ortak.companies.access import list_team_roles
from ortak.companies.invitation_removal import delete_member_invitations
from ortak.companies.models import Company
from ortak.errors import ConflictError
from ortak.realtime import emit_records_changed
from ortak.users.models import User
from ortak.users.services import emit_account_changed
from ortak.users.signals import member_changed


def check_has_no_company(user: User) -> None:
    if user.company_id is not None:
        raise ConflictError("already_in_company", f"Member {user.id} already belongs to a company.")


def add_to_team(company: Company, user: User, role: str) -> None:
    check_has_no_company(user)
    user.company_id, user.company_role, user.company_joined_at = company.id, role, get_utc_now()
    sync_member(user, company)
    delete_member_invitations(user.id)
    _emit_team_changed(company, user)


def set_team_role(company: Company, member: User, role: str) -> None:
    member.company_role = role
    emit_account_changed(member.id)
    if role != "admin":
        delete_member_invitations(member.id)
    _emit_team_changed(company, member)


def remove_from_team(company: Company, member: User) -> None:
    member.company_id = member.company_role = member.company_joined_at = None
    sync_member(member, None)
    delete_member_invitations(member.id)
    _emit_team_changed(company, member)


def sync_member(member: User, company: Company | None) -> None:
    """Copy the name and the badge of `company`, or their absence, to `member`."""
    member.company_name = company.name if company else None
    member.verified = company.verified if company else False
    member_changed.send(member)
    emit_account_changed(member.id)


def _emit_team_changed(company: Company, member: User) -> None:
    team_ids = [colleague.id for colleague in list_team_roles(company.id)]
    emit_records_changed({member.id, *team_ids}, ("company", company.id), ("team_member", None))
    # The member's role decides which requests and offers they see, and their allowed actions.
    emit_records_changed([member.id], ("request", None), ("offer", None))
