"""Upholding and dismissing reports."""

from sqlalchemy import bindparam, select

from ortak.companies.access import list_admin_ids
from ortak.database import run_statement
from ortak.errors import ConflictError, ForbiddenError
from ortak.moderation import notifications
from ortak.moderation.log import log_decision
from ortak.moderation.report_queue import get_visible_case
from ortak.moderation.suspensions import suspend_member
from ortak.notifications.services import notify_users
from ortak.reports.models import Report, ReportCase
from ortak.reports.snapshots import schedule_snapshot_deletion, unpublish_files
from ortak.reports.targets import TARGET_BY_TYPE
from ortak.users.current import Caller
from ortak.users.models import User

SELECT_REPORTER_IDS = (
    select(User.id).join(Report).where(Report.case_id == bindparam("case_id"), User.deletion_requested_at.is_(None))
)


def decide_report_case(
    moderator: Caller, case_id: int, *, version: int, outcome: str, reason: str = "", suspend_author: bool = False
) -> None:
    """Resolve all reports of a case. `suspend_author` applies only when they are upheld."""
    case = get_visible_case(moderator, case_id, lock=True)
    reporter_ids = run_statement(SELECT_REPORTER_IDS, {"case_id": case_id}).scalars().all()
    if moderator.id in reporter_ids:
        raise ForbiddenError("own_case", f"Moderator {moderator.id} is a reporter in case {case_id}.")
    _check_open_version(case, version)
    case.status, case.open_target_id = outcome, None
    schedule_snapshot_deletion(case.id)
    log_decision(
        moderator,
        "report",
        outcome,
        reason,
        report_case_id=case.id,
        target_type=case.target_type,
        member_id=case.author_id,
        company_id=case.company_id,
    )
    if outcome == "upheld":
        _remove_content(case, reason)
        if suspend_author and case.author and case.author.is_visible:
            suspend_member(moderator, case.author.id, reason=reason)
    else:
        TARGET_BY_TYPE[case.target_type].set_report_count(case.target_id, 0)
    kind = notifications.REPORT_UPHELD if outcome == "upheld" else notifications.REPORT_DISMISSED
    notify_users(reporter_ids, kind, path=notifications.LIST_PATH, actor_id=None)


def _check_open_version(case: ReportCase, version: int) -> None:
    if case.status != "open" or case.version != version:
        message = f"Expected open version {version}, but the case is {case.status} at version {case.version}."
        raise ConflictError("case_changed", message)


def _remove_content(case: ReportCase, reason: str) -> None:
    # Closing a company releases its admins, so they are listed first.
    if case.company_id:
        owner_ids = list_admin_ids([case.company_id])
    else:
        owner_ids = [case.author.id] if case.author and not case.author.is_deleted else []
    TARGET_BY_TYPE[case.target_type].remove_content(case.target_id)
    unpublish_files(case.id)
    kind = notifications.REMOVAL_KIND_BY_TARGET_TYPE[case.target_type]
    notify_users(owner_ids, kind, path=notifications.LIST_PATH, actor_id=None, reason=reason)
