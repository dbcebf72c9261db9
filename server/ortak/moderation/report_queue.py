"""Reading report cases. A moderator never sees a case about their own content, which would reveal its reporters."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import joinedload

from ortak.companies.models import COMPANY_SUMMARY_COLUMNS
from ortak.database import db, get_record
from ortak.errors import NotFoundError
from ortak.moderation.log import find_report_decision
from ortak.moderation.models import Decision
from ortak.pagination import Page, count_rows, paginate
from ortak.reports.models import Report, ReportCase, Snapshot
from ortak.reports.services import is_own_content
from ortak.reports.snapshots import list_snapshots
from ortak.users.models import MEMBER_SUMMARY_COLUMNS, User

MAX_SHOWN_REPORT_COUNT = 50
MAX_SHOWN_SNAPSHOT_COUNT = 10
MAX_UPHELD_CASE_COUNT = 100


@dataclass(frozen=True)
class ReportCaseView:
    """Has the attributes of `case` too."""

    case: ReportCase
    snapshots: Sequence[Snapshot]
    reports: Sequence[Report]
    decision: Decision | None
    is_own_case: bool
    can_suspend_author: bool
    other_upheld_case_count: int

    def __getattr__(self, name: str) -> Any:
        return getattr(self.case, name)


def list_open_cases(moderator: User, *, cursor: str | None, limit: int) -> Page[ReportCase]:
    """Return the queue, oldest first."""
    statement = _select_open_cases(moderator).options(
        joinedload(ReportCase.author).load_only(*MEMBER_SUMMARY_COLUMNS),
        joinedload(ReportCase.company).load_only(*COMPANY_SUMMARY_COLUMNS),
    )
    return paginate(statement, ReportCase.id, cursor=cursor, limit=limit, descending=False)


def count_open_cases(moderator: User, max_count: int) -> int:
    return count_rows(_select_open_cases(moderator).with_only_columns(ReportCase.id), max_count)


def get_visible_case(moderator: User, case_id: int, *, lock: bool = False) -> ReportCase:
    case = get_record(ReportCase, case_id, lock=lock)
    if is_own_content(moderator, case):
        raise NotFoundError("ReportCase", case_id)
    return case


def get_case_view(moderator: User, case_id: int) -> ReportCaseView:
    case = get_visible_case(moderator, case_id)
    reports = (
        select(Report)
        .filter_by(case_id=case.id)
        .options(joinedload(Report.reporter).load_only(*MEMBER_SUMMARY_COLUMNS))
        .order_by(Report.id)
        .limit(MAX_SHOWN_REPORT_COUNT)
    )
    return ReportCaseView(
        case,
        snapshots=list_snapshots(case.id, limit=MAX_SHOWN_SNAPSHOT_COUNT),
        reports=db.session.scalars(reports).all(),
        decision=None if case.status == "open" else find_report_decision(case.id),
        is_own_case=has_reported(moderator, case),
        can_suspend_author=case.author is not None and case.author.is_visible,
        other_upheld_case_count=_count_other_upheld_cases(case),
    )


def has_reported(moderator: User, case: ReportCase) -> bool:
    is_reporter = exists().where(Report.case_id == case.id, Report.reporter_id == moderator.id)
    return bool(db.session.scalar(select(is_reporter)))


def _select_open_cases(moderator: User) -> Select[ReportCase]:
    statement = select(ReportCase).filter_by(status="open").where(ReportCase.author_id.is_distinct_from(moderator.id))
    if moderator.company_id is None:
        return statement
    return statement.where(ReportCase.company_id.is_distinct_from(moderator.company_id))


def _count_other_upheld_cases(case: ReportCase) -> int:
    if case.author_id is None:
        return 0
    statement = select(ReportCase.id).filter_by(author_id=case.author_id, status="upheld")
    return count_rows(statement.where(ReportCase.id != case.id), MAX_UPHELD_CASE_COUNT)
