"""Invitations to a company's team."""

from limits import RateLimitItemPerDay
from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased, joinedload

from ortak.companies import notifications
from ortak.companies.access import (
    check_company_admin,
    get_admin_ids,
    get_visible_company,
    list_admin_ids,
    lock_administered_company,
)
from ortak.companies.invitation_removal import delete_invitation
from ortak.companies.membership import add_to_team
from ortak.companies.models import COMPANY_CARD, Company, TeamInvitation
from ortak.database import db, get_record
from ortak.errors import ConflictError, NotFoundError
from ortak.notifications.services import notify_users
from ortak.pagination import Page, paginate
from ortak.rate_limits import consume_rate_limit
from ortak.realtime import emit_records_changed
from ortak.rows import Row, pack_row
from ortak.users.blocks import check_not_blocked
from ortak.users.current import Caller
from ortak.users.models import User, pack_member
from ortak.users.services import get_visible_user, lock_account

INVITATION_LIMIT = RateLimitItemPerDay(100)

SELECT_INVITATION = (
    select(TeamInvitation)
    .filter_by(id=bindparam("invitation_id"))
    .options(joinedload(TeamInvitation.company, innerjoin=True).load_only(Company.name))
)
SELECT_PAIR_INVITATION = select(TeamInvitation).filter_by(
    company_id=bindparam("company_id"), invitee_id=bindparam("invitee_id")
)
Invitee, Inviter = aliased(User), aliased(User)
SELECT_LISTED = (
    select(
        pack_row(
            TeamInvitation.id,
            TeamInvitation.role,
            TeamInvitation.created_at,
            company=COMPANY_CARD,
            invitee=pack_member(Invitee),
            inviter=pack_member(Inviter),
        )
    )
    .join_from(TeamInvitation, Company)
    .join(Invitee, TeamInvitation.invitee)
    .join(Inviter, TeamInvitation.inviter)
)
SELECT_SENT = SELECT_LISTED.where(TeamInvitation.company_id == bindparam("company_id"))
SELECT_RECEIVED = SELECT_LISTED.where(TeamInvitation.invitee_id == bindparam("user_id"))


def invite_team_member(user: Caller, company_id: int, *, invitee_id: int, role: str) -> TeamInvitation:
    """Invite a member who has no company. Inviting again changes only the offered `role`."""
    company, team = lock_administered_company(user, company_id)
    invitee = get_visible_user(invitee_id)
    check_not_blocked(user.id, invitee_id)
    if invitee.company_id is not None:
        raise ConflictError("invitee_in_company", f"Member {invitee_id} already belongs to a company.")

    invitation = db.session.scalar(SELECT_PAIR_INVITATION, {"company_id": company_id, "invitee_id": invitee_id})
    if invitation is None:
        consume_rate_limit(INVITATION_LIMIT, "invitation", user.id)
        invitation = TeamInvitation(company=company, invitee=invitee, inviter_id=user.id, role=role)
        db.session.add(invitation)
        notify_users(
            [invitee_id],
            notifications.TEAM_INVITATION,
            path="team-invitations",
            actor_id=user.id,
            name=user.name or "",
            company=company.name,
        )
    invitation.role = role
    emit_records_changed([invitee_id, *get_admin_ids(team)], ("team_invitation", None))
    return invitation


def list_sent_invitations(user: Caller, company_id: int, *, cursor: str | None, limit: int) -> Page[Row]:
    check_company_admin(user, company_id)
    return paginate(SELECT_SENT, TeamInvitation.id, cursor=cursor, limit=limit, company_id=company_id)


def list_received_invitations(user: Caller, *, cursor: str | None, limit: int) -> Page[Row]:
    return paginate(SELECT_RECEIVED, TeamInvitation.id, cursor=cursor, limit=limit, user_id=user.id)


def accept_invitation(user: Caller, invitation_id: int) -> Company:
    company = get_visible_company(_get_received_invitation(user, invitation_id).company_id, lock=True)
    # The member is locked before the invitation, which their acceptance of another one would delete.
    user = lock_account(user.id)
    invitation = get_record(TeamInvitation, invitation_id, lock=True)
    admin_ids = list_admin_ids([company.id])
    add_to_team(company, user, invitation.role)
    notifications.notify_about_member(admin_ids, notifications.MEMBER_JOINED, user, company)
    return company


def decline_invitation(user: Caller, invitation_id: int) -> None:
    invitation = _get_received_invitation(user, invitation_id)
    notifications.notify_about_member(
        [invitation.inviter_id], notifications.INVITATION_DECLINED, user, invitation.company
    )
    delete_invitation(invitation_id)


def cancel_invitation(user: Caller, invitation_id: int) -> None:
    invitation = db.session.scalar(SELECT_INVITATION, {"invitation_id": invitation_id})
    if invitation is None or invitation.company_id != user.company_id:
        raise NotFoundError("TeamInvitation", invitation_id)
    lock_administered_company(user, invitation.company_id)
    delete_invitation(invitation_id)


def _get_received_invitation(user: Caller, invitation_id: int) -> TeamInvitation:
    invitation = db.session.scalar(SELECT_INVITATION, {"invitation_id": invitation_id})
    if invitation is None or invitation.invitee_id != user.id:
        raise NotFoundError("TeamInvitation", invitation_id)
    return invitation
