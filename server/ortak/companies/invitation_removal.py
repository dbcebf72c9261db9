"""Deleting team invitations, and informing the invitees and the admins. Callers have checked access."""

from typing import Any

from sqlalchemy import Select, and_, bindparam, delete, or_, select

from ortak.companies.models import TeamInvitation
from ortak.database import run_statement
from ortak.realtime import emit_records_changed
from ortak.users.models import User

# One row for each invitation and admin of its company.
SELECT_PARTIES = select(TeamInvitation.id, TeamInvitation.invitee_id, User.id).outerjoin(
    User, and_(User.company_id == TeamInvitation.company_id, User.company_role == "admin")
)
SELECT_BY_ID = SELECT_PARTIES.where(TeamInvitation.id == bindparam("invitation_id"))
SELECT_BY_MEMBER = SELECT_PARTIES.where(
    or_(TeamInvitation.invitee_id == bindparam("user_id"), TeamInvitation.inviter_id == bindparam("user_id"))
)
SELECT_BY_PAIR = SELECT_PARTIES.where(
    TeamInvitation.inviter_id.in_(bindparam("user_ids")), TeamInvitation.invitee_id.in_(bindparam("user_ids"))
)
DELETE_INVITATIONS = delete(TeamInvitation).where(TeamInvitation.id.in_(bindparam("invitation_ids")))


def delete_invitation(invitation_id: int) -> None:
    _delete_invitations(SELECT_BY_ID, invitation_id=invitation_id)


def delete_member_invitations(user_id: int) -> None:
    """Delete the invitations that the member has sent or received."""
    _delete_invitations(SELECT_BY_MEMBER, user_id=user_id)


def delete_pair_invitations(first_id: int, second_id: int) -> None:
    _delete_invitations(SELECT_BY_PAIR, user_ids=[first_id, second_id])


def _delete_invitations(statement: Select[int, int, int], **parameters: Any) -> None:
    rows = run_statement(statement, parameters).all()
    if not rows:
        return
    invitation_ids, invitee_ids, admin_ids = zip(*rows, strict=True)
    run_statement(DELETE_INVITATIONS, {"invitation_ids": sorted(set(invitation_ids))})
    emit_records_changed({*invitee_ids, *admin_ids} - {None}, ("team_invitation", None))
