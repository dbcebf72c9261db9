"""The moderator's side of chambers and associations. Callers check that `moderator` is one, and log the decision."""

from sqlalchemy import select

from ortak.errors import ForbiddenError
from ortak.organisations import notifications
from ortak.organisations.access import get_role, get_visible_organisation, list_admin_ids
from ortak.organisations.models import Organisation
from ortak.organisations.services import publish_organisation_change
from ortak.pagination import Page, count_rows, paginate
from ortak.users.models import User

PENDING_ORGANISATIONS = select(Organisation).where(Organisation.decided_at.is_(None))


def list_pending_cases(*, cursor: str | None, limit: int) -> Page[Organisation]:
    """Return the queue, oldest first."""
    sort_columns = (Organisation.submitted_at, Organisation.id)
    return paginate(PENDING_ORGANISATIONS, *sort_columns, cursor=cursor, limit=limit, descending=False)


def count_pending_cases(max_count: int) -> int:
    return count_rows(PENDING_ORGANISATIONS.with_only_columns(Organisation.id), max_count)


def approve_case(moderator: User, organisation_id: int, *, version: int) -> Organisation:
    return _decide_case(moderator, organisation_id, version, reject_reason=None)


def reject_case(moderator: User, organisation_id: int, *, version: int, reason: str) -> Organisation:
    return _decide_case(moderator, organisation_id, version, reject_reason=reason)


def _decide_case(moderator: User, organisation_id: int, version: int, *, reject_reason: str | None) -> Organisation:
    organisation = get_visible_organisation(moderator, organisation_id, lock=True)
    if get_role(organisation_id, moderator.id):
        raise ForbiddenError("own_case", f"Moderator {moderator.id} is a member of organisation {organisation_id}.")
    organisation.check_pending_version(version)
    organisation.record_decision(reject_reason=reject_reason)
    publish_organisation_change(organisation)
    kind = notifications.ORGANISATION_REJECTED if organisation.is_rejected else notifications.ORGANISATION_APPROVED
    notifications.notify_about_organisation(list_admin_ids(organisation_id), kind, organisation)
    return organisation
