"""Requests to join, and the admins' answers. Repeating an action changes nothing."""

from limits import RateLimitItemPerDay
from sqlalchemy import bindparam, select

from ortak.database import db
from ortak.errors import ConflictError
from ortak.notifications.services import notify_users
from ortak.organisations import notifications
from ortak.organisations.access import get_administered_organisation, get_role, get_visible_organisation, list_admin_ids
from ortak.organisations.membership import add_member, check_organisation_limit, emit_organisation_changed
from ortak.organisations.models import JoinRequest, Organisation
from ortak.pagination import Page, build_capped_count, paginate
from ortak.rate_limits import consume_rate_limit
from ortak.rows import Row
from ortak.users.current import Caller
from ortak.users.models import IS_VISIBLE_USER, User, pack_member
from ortak.users.services import get_visible_user

JOIN_REQUEST_LIMIT = RateLimitItemPerDay(50)
MAX_APPLICANT_COUNT = 100


SELECT_JOIN_REQUEST = select(JoinRequest).filter_by(
    organisation_id=bindparam("organisation_id"), user_id=bindparam("user_id")
)
SELECT_APPLICANTS = (
    select(pack_member())
    .join_from(JoinRequest, User)
    .where(JoinRequest.organisation_id == bindparam("organisation_id"), IS_VISIBLE_USER)
)
SELECT_APPLICANT_COUNT = build_capped_count(SELECT_APPLICANTS.with_only_columns(User.id), MAX_APPLICANT_COUNT)


def find_join_request(organisation_id: int, user_id: int) -> JoinRequest | None:
    return db.session.scalar(SELECT_JOIN_REQUEST, {"organisation_id": organisation_id, "user_id": user_id})


def count_applicants(organisation_id: int) -> int:
    """Return the number of join requests, capped at MAX_APPLICANT_COUNT."""
    return db.session.scalars(SELECT_APPLICANT_COUNT, {"organisation_id": organisation_id}).one()


def list_applicants(user: Caller, organisation_id: int, *, cursor: str | None, limit: int) -> Page[Row]:
    get_administered_organisation(user, organisation_id)
    sort_columns = (JoinRequest.created_at, JoinRequest.user_id)
    return paginate(
        SELECT_APPLICANTS, *sort_columns, cursor=cursor, limit=limit, descending=False, organisation_id=organisation_id
    )


def request_membership(user: Caller, organisation_id: int) -> None:
    organisation = get_visible_organisation(user, organisation_id, lock=True)
    if get_role(organisation_id, user.id) or find_join_request(organisation_id, user.id):
        return
    if not organisation.is_listed:
        raise ConflictError("organisation_not_listed", f"Organisation {organisation_id} is {organisation.status}.")
    check_organisation_limit(user.id)
    consume_rate_limit(JOIN_REQUEST_LIMIT, "join_request", user.id)
    db.session.add(JoinRequest(organisation_id=organisation_id, user_id=user.id))
    emit_organisation_changed(organisation, user.id)
    notify_users(
        list_admin_ids(organisation_id),
        notifications.JOIN_REQUESTED,
        path=f"organisations/{organisation_id}/join-requests",
        actor_id=user.id,
        name=user.name or "",
        organisation=organisation.name,
    )


def cancel_join_request(user: Caller, organisation_id: int) -> None:
    _delete_join_request(get_visible_organisation(user, organisation_id, lock=True), user.id)


def approve_join_request(admin: Caller, organisation_id: int, applicant_id: int) -> None:
    organisation = get_administered_organisation(admin, organisation_id, lock=True)
    if get_role(organisation_id, applicant_id):
        return
    get_visible_user(applicant_id)
    join_request = find_join_request(organisation_id, applicant_id)
    if join_request is None:
        raise ConflictError("join_request_closed", f"Member {applicant_id} has no open request to join.")
    db.session.delete(join_request)
    add_member(organisation, applicant_id, "member")
    notifications.notify_about_organisation([applicant_id], notifications.JOIN_APPROVED, organisation)


def decline_join_request(admin: Caller, organisation_id: int, applicant_id: int) -> None:
    organisation = get_administered_organisation(admin, organisation_id, lock=True)
    if _delete_join_request(organisation, applicant_id):
        notifications.notify_about_organisation([applicant_id], notifications.JOIN_DECLINED, organisation)
    elif get_role(organisation_id, applicant_id):
        raise ConflictError("join_request_closed", f"Member {applicant_id} was already approved.")


def _delete_join_request(organisation: Organisation, user_id: int) -> bool:
    """Return whether there was a request to delete."""
    join_request = find_join_request(organisation.id, user_id)
    if join_request:
        db.session.delete(join_request)
        emit_organisation_changed(organisation, user_id)
    return join_request is not None
