"""The member's side of reports."""

from limits import RateLimitItemPerDay
from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from ortak.database import db
from ortak.errors import ForbiddenError
from ortak.rate_limits import consume_rate_limit
from ortak.reports.models import Report, ReportCase
from ortak.reports.snapshots import save_snapshot
from ortak.reports.targets import TARGET_BY_TYPE, Content
from ortak.users.models import User

REPORT_LIMIT = RateLimitItemPerDay(50)


def create_report(reporter: User, *, target_type: str, target_id: int, reason: str, comment: str = "") -> Report:
    """Report what `reporter` can read. Reporting a target again returns the first report and counts nothing."""
    key = {"reporter_id": reporter.id, "target_type": target_type, "target_id": target_id}
    if existing_report := db.session.scalar(select(Report).filter_by(**key)):
        return existing_report

    target = TARGET_BY_TYPE[target_type]
    content = target.read_content(reporter, target_id)
    if is_own_content(reporter, content):
        raise ForbiddenError("own_content", f"Member {reporter.id} cannot report their own {target_type}.")
    consume_rate_limit(REPORT_LIMIT, "report", reporter.id)

    case = _lock_open_case(target_type, target_id, content, reason)
    case.report_count += 1
    target.set_report_count(target_id, case.report_count)
    save_snapshot(case.id, content)
    report = Report(**key, case=case, reason=reason, comment=comment)
    db.session.add(report)
    db.session.flush()
    return report


def is_own_content(user: User, content: Content | ReportCase) -> bool:
    return user.id == content.author_id or (user.company_id is not None and user.company_id == content.company_id)


def _lock_open_case(target_type: str, target_id: int, content: Content, reason: str) -> ReportCase:
    """Return the target's open case, created if there is none. The upsert makes simultaneous reports share it."""
    key = {"target_type": target_type, "open_target_id": target_id}
    statement = insert(ReportCase).values(
        **key, target_id=target_id, author_id=content.author_id, company_id=content.company_id, first_reason=reason
    )
    db.session.execute(statement.on_duplicate_key_update(target_id=target_id))
    return db.session.scalars(select(ReportCase).filter_by(**key).execution_options(populate_existing=True)).one()
