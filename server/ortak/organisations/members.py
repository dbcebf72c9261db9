"""The member list, roles, removal and leaving. An organisation that has members always has an admin."""

from sqlalchemy import bindparam, delete, select

from ortak.database import db, get_record, run_statement
from ortak.errors import ConflictError, NotFoundError
from ortak.organisations import notifications
from ortak.organisations.access import (
    MAX_ADMIN_COUNT,
    find_membership,
    get_administered_organisation,
    get_role,
    get_visible_organisation,
    list_admin_ids,
    list_organisation_ids,
)
from ortak.organisations.membership import delete_membership, emit_organisation_changed
from ortak.organisations.models import JoinRequest, Membership, Organisation
from ortak.organisations.services import hide_organisation
from ortak.pagination import Page, paginate
from ortak.rows import Row, pack_row
from ortak.users.blocks import build_block_condition
from ortak.users.current import Caller
from ortak.users.models import IS_VISIBLE_USER, User, pack_member

SELECT_ALL_MEMBERSHIPS = (
    select(pack_row(Membership.user_id, Membership.role, member=pack_member()))
    .join_from(Membership, User)
    .where(Membership.organisation_id == bindparam("organisation_id"))
)
SELECT_SHOWN_MEMBERSHIPS = SELECT_ALL_MEMBERSHIPS.where(
    IS_VISIBLE_USER, ~build_block_condition(bindparam("viewer_id"), User.id)
)
DELETE_JOIN_REQUESTS = delete(JoinRequest).filter_by(user_id=bindparam("user_id"))


def list_members(viewer: Caller, organisation_id: int, *, cursor: str | None, limit: int) -> Page[Row]:
    get_visible_organisation(viewer, organisation_id)
    is_admin = get_role(organisation_id, viewer.id) == "admin"
    return list_shown_memberships(viewer, organisation_id, is_admin=is_admin, cursor=cursor, limit=limit)


def list_shown_memberships(
    viewer: Caller, organisation_id: int, *, is_admin: bool, cursor: str | None = None, limit: int
) -> Page[Row]:
    """Admins see everyone, so that they can manage them. Others see no suspended or blocked member."""
    return paginate(
        SELECT_ALL_MEMBERSHIPS if is_admin else SELECT_SHOWN_MEMBERSHIPS,
        Membership.joined_at,
        Membership.user_id,
        cursor=cursor,
        limit=limit,
        descending=False,
        organisation_id=organisation_id,
        viewer_id=viewer.id,
    )


def change_role(admin: Caller, organisation_id: int, member_id: int, role: str) -> None:
    organisation = get_administered_organisation(admin, organisation_id, lock=True)
    membership = find_membership(organisation_id, member_id)
    if membership is None:
        raise NotFoundError("Organisation member", member_id)
    if membership.role == role:
        return
    if role != "admin":
        _check_admin_remains(membership)
    elif len(list_admin_ids(organisation_id)) >= MAX_ADMIN_COUNT:
        message = f"An organisation has at most {MAX_ADMIN_COUNT} admins."
        raise ConflictError("too_many_admins", message, details={"limit": MAX_ADMIN_COUNT})
    membership.role = role
    emit_organisation_changed(organisation, member_id)
    if member_id != admin.id:
        notifications.notify_about_organisation([member_id], notifications.ROLE_KINDS[role], organisation)


def remove_member(user: Caller, organisation_id: int, member_id: int) -> None:
    """Remove `member_id` as an admin, or leave. The organisation closes when its only member leaves."""
    is_leaving = member_id == user.id
    get_organisation = get_visible_organisation if is_leaving else get_administered_organisation
    organisation = get_organisation(user, organisation_id, lock=True)
    membership = find_membership(organisation_id, member_id)
    if membership is None:
        return
    if organisation.member_count > 1:
        _check_admin_remains(membership)
    _end_membership(organisation, membership)
    if not is_leaving:
        notifications.notify_about_organisation([member_id], notifications.MEMBER_REMOVED, organisation)


def remove_deleted_member(user: Caller) -> None:
    """End the memberships and join requests of a deleted account. Unlike leaving, this is never refused.

    The longest-serving member succeeds a sole admin. With no other member, the organisation closes.
    """
    run_statement(DELETE_JOIN_REQUESTS, {"user_id": user.id})
    for organisation_id in sorted(list_organisation_ids(user.id)):
        organisation = get_record(Organisation, organisation_id, lock=True)
        if membership := find_membership(organisation_id, user.id):
            _end_membership(organisation, membership)
        if organisation.member_count and not list_admin_ids(organisation_id):
            _appoint_successor(organisation)


def _end_membership(organisation: Organisation, membership: Membership) -> None:
    delete_membership(organisation, membership)
    if organisation.member_count == 0:
        hide_organisation(organisation)


def _check_admin_remains(membership: Membership) -> None:
    if membership.role == "admin" and list_admin_ids(membership.organisation_id) == [membership.user_id]:
        raise ConflictError("last_organisation_admin", "The last admin must appoint another admin first.")


def _appoint_successor(organisation: Organisation) -> None:
    by_seniority = (
        select(Membership)
        .filter_by(organisation_id=organisation.id)
        .order_by(Membership.joined_at, Membership.user_id)
        .limit(1)
    )
    active_membership = db.session.scalar(by_seniority.join(Membership.member).where(IS_VISIBLE_USER))
    successor = active_membership or db.session.scalars(by_seniority).one()
    successor.role = "admin"
    emit_organisation_changed(organisation)
    notifications.notify_about_organisation([successor.user_id], notifications.ROLE_KINDS["admin"], organisation)
