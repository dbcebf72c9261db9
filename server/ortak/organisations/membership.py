"""The writes that keep memberships, `member_count` and the apps in step. Callers hold the organisation's lock."""

from sqlalchemy import select

from ortak.database import db
from ortak.errors import ConflictError
from ortak.organisations.access import MAX_ORGANISATION_COUNT, list_admin_ids, select_organisation_ids
from ortak.organisations.models import JoinRequest, Membership, Organisation
from ortak.pagination import count_rows
from ortak.realtime import emit_records_changed


def check_organisation_limit(user_id: int) -> None:
    requested_ids = select(JoinRequest.organisation_id).filter_by(user_id=user_id)
    organisation_count = sum(
        count_rows(statement, MAX_ORGANISATION_COUNT) for statement in (select_organisation_ids(user_id), requested_ids)
    )
    if organisation_count >= MAX_ORGANISATION_COUNT:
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
