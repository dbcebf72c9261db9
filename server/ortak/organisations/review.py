"""The moderator's side of chambers and associations. Callers check that `moderator` is one, and log the decision."""

from sqlalchemy import select

from ortak.errors import ForbiddenError
from ortak.organisations import notifications
from ortak.organisations.access import get_role, get_visible_organisation, list_admin_ids
from ortak.organisations.models import ORGANISATION_SUMMARY_COLUMNS, Organisation
from ortak.organisations.services import publish_organisation_change
from ortak.pagination import Page, paginate
from ortak.rows import Row, pack_row
from ortak.users.current import Caller

IS_PENDING_CASE = Organisation.decided_at.is_(None)
SELECT_PENDING_IDS = select(Organisation.id).where(IS_PENDING_CASE)
SELECT_QUEUE = select(pack_row(Organisation.id, *ORGANISATION_SUMMARY_COLUMNS, Organisation.submitted_at)).where(
    IS_PENDING_CASE
)


def list_pending_cases(*, cursor: str | None, limit: int) -> Page[Row]:
    """Return the queue, oldest first."""
    sort_columns = (Organisation.submitted_at, Organisation.id)
    return paginate(SELECT_QUEUE, *sort_columns, cursor=cursor, limit=limit, descending=False)


def approve_case(moderator: Caller, organisation_id: int, *, version: int) -> Organisation:
    return _decide_case(moderator, organisation_id, version, reject_reason=None)


def reject_case(moderator: Caller, organisation_id: int, *, version: int, reason: str) -> Organisation:
    return _decide_case(moderator, organisation_id, version, reject_reason=reason)


def _decide_case(moderator: Caller, organisation_id: int, version: int, *, reject_reason: str | None) -> Organisation:
    organisation = get_visible_organisation(moderator, organisation_id, lock=True)
    if get_role(organisation_id, moderator.id):
        raise ForbiddenError("own_case", f"Moderator {moderator.id} is a member of organisation {organisation_id}.")
    organisation.check_pending_version(version)
    organisation.record_decision(reject_reason=reject_reason)
    publish_organisation_change(organisation)
    kind = notifications.ORGANISATION_REJECTED if organisation.is_rejected else notifications.ORGANISATION_APPROVED
    notifications.notify_about_organisation(list_admin_ids(organisation_id), kind, organisation)
    return organisation
