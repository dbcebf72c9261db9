"""The member's side of reports."""

from limits import RateLimitItemPerDay
from sqlalchemy import bindparam, select
from sqlalchemy.dialects.mysql import insert

from ortak.database import db, run_statement
from ortak.errors import ForbiddenError
from ortak.rate_limits import consume_rate_limit
from ortak.reports.models import Report, ReportCase
from ortak.reports.snapshots import is_latest_snapshot, save_snapshot
from ortak.reports.targets import TARGET_BY_TYPE, Content
from ortak.users.current import Caller

REPORT_LIMIT = RateLimitItemPerDay(50)

SELECT_REPORT = select(Report).filter_by(
    reporter_id=bindparam("reporter_id"), target_type=bindparam("target_type"), target_id=bindparam("target_id")
)
UPSERT_CASE = insert(ReportCase).on_duplicate_key_update(report_count=ReportCase.report_count + 1)
SELECT_OPEN_CASE = (
    select(ReportCase)
    .filter_by(target_type=bindparam("target_type"), open_target_id=bindparam("target_id"))
    .execution_options(populate_existing=True)
)


def create_report(reporter: Caller, *, target_type: str, target_id: int, reason: str, comment: str = "") -> Report:
    """Report what `reporter` can read. Reporting a target again returns the first report and counts nothing."""
    key = {"reporter_id": reporter.id, "target_type": target_type, "target_id": target_id}
    if existing_report := db.session.scalar(SELECT_REPORT, key):
        return existing_report

    target = TARGET_BY_TYPE[target_type]
    content = target.read_content(reporter, target_id)
    if is_own_content(reporter, content):
        raise ForbiddenError("own_content", f"Member {reporter.id} cannot report their own {target_type}.")
    consume_rate_limit(REPORT_LIMIT, "report", reporter.id)

    case = _count_report(target_type, target_id, content, reason)
    target.set_report_count(target_id, case.report_count)
    if case.report_count == 1 or not is_latest_snapshot(case.id, content):
        save_snapshot(case.id, content)
    report = Report(**key, case=case, reason=reason, comment=comment)
    db.session.add(report)
    db.session.flush()
    return report


def is_own_content(user: Caller, content: Content | ReportCase) -> bool:
    return user.id == content.author_id or (user.company_id is not None and user.company_id == content.company_id)


def _count_report(target_type: str, target_id: int, content: Content, reason: str) -> ReportCase:
    """Count one more report in the target's open case, which is created if there is none, and return it locked.

    The upsert makes simultaneous reports share the case.
    """
    key = {"target_type": target_type, "target_id": target_id}
    owners = {"author_id": content.author_id, "company_id": content.company_id}
    run_statement(
        UPSERT_CASE, {**key, **owners, "open_target_id": target_id, "first_reason": reason, "report_count": 1}
    )
    return db.session.scalars(SELECT_OPEN_CASE, key).one()
