"""The writes that keep memberships, `member_count` and the apps in step. Callers hold the organisation's lock."""

from sqlalchemy import bindparam, func, select

from ortak.database import db
from ortak.errors import ConflictError
from ortak.organisations.access import MAX_ORGANISATION_COUNT, list_admin_ids
from ortak.organisations.models import JoinRequest, Membership, Organisation
from ortak.realtime import emit_records_changed

SELECT_ORGANISATION_COUNT = select(
    select(func.count()).where(Membership.user_id == bindparam("user_id")).scalar_subquery()
    + select(func.count()).where(JoinRequest.user_id == bindparam("user_id")).scalar_subquery()
)


def check_organisation_limit(user_id: int) -> None:
    if db.session.scalars(SELECT_ORGANISATION_COUNT, {"user_id": user_id}).one() >= MAX_ORGANISATION_COUNT:
        message = f"A member belongs or applies to at most {MAX_ORGANISATION_COUNT} organisations."
        raise ConflictError("too_many_organisations", message, details={"limit": MAX_ORGANISATION_COUNT})


def add_member(organisation: Organisation, user_id: int, role: str) -> None:
    db.session.add(Membership(organisation_id=organisation.id, user_id=user_id, role=role))
    organisation.member_count += 1
    _emit_access_changed(organisation, user_id)


def delete_membership(organisation: Organisation, membership: Membership) -> None:
    db.session.delete(membership)
    organisation.member_count -= 1
    _emit_access_changed(organisation, membership.user_id)


def emit_organisation_changed(organisation: Organisation, *member_ids: int) -> None:
    """Make the apps of the admins and of `member_ids` refetch the organisation."""
    emit_records_changed({*list_admin_ids(organisation.id), *member_ids}, ("organisation", organisation.id))


def _emit_access_changed(organisation: Organisation, user_id: int) -> None:
    emit_organisation_changed(organisation, user_id)
    emit_records_changed([user_id], ("post", None))
