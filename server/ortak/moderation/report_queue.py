"""Reading report cases. A moderator never sees a case about their own content, which would reveal its reporters."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import and_, bindparam, exists, func, or_, select
from sqlalchemy.orm import aliased

from ortak.companies.models import COMPANY_SUMMARY
from ortak.database import get_record, run_statement
from ortak.errors import NotFoundError
from ortak.moderation.log import find_report_decision
from ortak.pagination import Page, paginate
from ortak.reports.models import Report, ReportCase, Snapshot
from ortak.reports.services import is_own_content
from ortak.reports.snapshots import list_snapshots
from ortak.rows import Row, pack_row
from ortak.users.current import Caller
from ortak.users.models import MEMBER_SUMMARY_COLUMNS, User, pack_member

MAX_SHOWN_REPORT_COUNT = 50
MAX_SHOWN_SNAPSHOT_COUNT = 10
MAX_UPHELD_CASE_COUNT = 100

# The SQL form of `not is_own_content`.
IS_SHOWN_TO_MODERATOR = and_(
    ReportCase.author_id.is_distinct_from(bindparam("moderator_id")),
    or_(ReportCase.company_id.is_(None), ReportCase.company_id.is_distinct_from(bindparam("moderator_company_id"))),
)
SELECT_OPEN_IDS = select(ReportCase.id).where(ReportCase.status == "open", IS_SHOWN_TO_MODERATOR)
SELECT_CASES = (
    select(
        pack_row(
            ReportCase.id,
            ReportCase.target_type,
            ReportCase.target_id,
            ReportCase.status,
            ReportCase.first_reason,
            ReportCase.report_count,
            ReportCase.submitted_at,
            author=pack_row(User.id, *MEMBER_SUMMARY_COLUMNS, User.suspended_at),
            company=COMPANY_SUMMARY,
        )
    )
    .select_from(ReportCase)
    .outerjoin(ReportCase.author)
    .outerjoin(ReportCase.company)
    .where(IS_SHOWN_TO_MODERATOR)
)
SELECT_QUEUE = SELECT_CASES.where(ReportCase.status == "open")

HAS_REPORTED = exists().where(Report.case_id == ReportCase.id, Report.reporter_id == bindparam("moderator_id"))
OtherCase = aliased(ReportCase)
OTHER_UPHELD_CASE_COUNT = (
    select(func.least(func.count(), MAX_UPHELD_CASE_COUNT))
    .where(OtherCase.author_id == ReportCase.author_id, OtherCase.status == "upheld", OtherCase.id != ReportCase.id)
    .scalar_subquery()
)
SELECT_CASE = SELECT_CASES.where(ReportCase.id == bindparam("case_id")).add_columns(
    HAS_REPORTED, OTHER_UPHELD_CASE_COUNT
)
SELECT_SHOWN_REPORTS = (
    select(pack_row(Report.id, Report.reason, Report.comment, Report.created_at, reporter=pack_member()))
    .outerjoin_from(Report, User)
    .where(Report.case_id == bindparam("case_id"))
    .order_by(Report.id)
    .limit(MAX_SHOWN_REPORT_COUNT)
)


@dataclass(frozen=True)
class ReportCaseView:
    """Has the attributes of `case` too."""

    case: Row
    snapshots: Sequence[Snapshot]
    reports: Sequence[Row]
    decision: Row | None
    is_own_case: bool
    can_suspend_author: bool
    other_upheld_case_count: int

    def __getattr__(self, name: str) -> Any:
        return getattr(self.case, name)


def build_moderator_parameters(moderator: Caller) -> dict[str, Any]:
    """Return the parameters of IS_SHOWN_TO_MODERATOR."""
    return {"moderator_id": moderator.id, "moderator_company_id": moderator.company_id}


def list_open_cases(moderator: Caller, *, cursor: str | None, limit: int) -> Page[Row]:
    """Return the queue, oldest first."""
    parameters = build_moderator_parameters(moderator)
    return paginate(SELECT_QUEUE, ReportCase.id, cursor=cursor, limit=limit, descending=False, **parameters)


def get_visible_case(moderator: Caller, case_id: int, *, lock: bool = False) -> ReportCase:
    case = get_record(ReportCase, case_id, lock=lock)
    if is_own_content(moderator, case):
        raise NotFoundError("ReportCase", case_id)
    return case


def get_case_view(moderator: Caller, case_id: int) -> ReportCaseView:
    row = run_statement(SELECT_CASE, {"case_id": case_id, **build_moderator_parameters(moderator)}).one_or_none()
    if row is None:
        raise NotFoundError("ReportCase", case_id)
    case, has_reported, other_upheld_case_count = row
    return ReportCaseView(
        case,
        snapshots=list_snapshots(case_id, limit=MAX_SHOWN_SNAPSHOT_COUNT),
        reports=run_statement(SELECT_SHOWN_REPORTS, {"case_id": case_id}).scalars().all(),
        decision=None if case.status == "open" else find_report_decision(case_id),
        is_own_case=bool(has_reported),
        can_suspend_author=case.author is not None and case.author.is_visible,
        other_upheld_case_count=other_upheld_case_count,
    )
