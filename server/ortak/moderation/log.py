"""The decision log. Only the functions of removal.py change an entry."""

from sqlalchemy import bindparam, insert, select
from sqlalchemy.orm import joinedload

from ortak.companies.models import COMPANY_SUMMARY_COLUMNS
from ortak.database import db
from ortak.moderation.models import Decision
from ortak.organisations.models import ORGANISATION_SUMMARY_COLUMNS
from ortak.pagination import Page, paginate
from ortak.users.models import MEMBER_SUMMARY_COLUMNS, User

SELECT_DECISIONS = select(Decision).options(
    joinedload(Decision.moderator).load_only(*MEMBER_SUMMARY_COLUMNS),
    joinedload(Decision.member).load_only(*MEMBER_SUMMARY_COLUMNS),
    joinedload(Decision.company).load_only(*COMPANY_SUMMARY_COLUMNS),
    joinedload(Decision.organisation).load_only(*ORGANISATION_SUMMARY_COLUMNS),
)
SELECT_CATEGORY_DECISIONS = SELECT_DECISIONS.filter_by(category=bindparam("category"))
SELECT_REPORT_DECISION = SELECT_DECISIONS.filter_by(report_case_id=bindparam("case_id"), category="report")
INSERT_DECISION = insert(Decision).execution_options(dml_strategy="raw")


def log_decision(moderator: User, category: str, outcome: str, reason: str, **subject: int | str | None) -> None:
    """Append an entry. `subject` holds the columns of Decision that say whom or what it is about."""
    values = {"moderator_id": moderator.id, "category": category, "outcome": outcome, "reason": reason}
    db.session.execute(INSERT_DECISION, {**values, **subject})


def list_decisions(*, category: str | None = None, cursor: str | None, limit: int) -> Page[Decision]:
    statement = SELECT_CATEGORY_DECISIONS if category else SELECT_DECISIONS
    return paginate(statement, Decision.id, cursor=cursor, limit=limit, category=category)


def find_report_decision(case_id: int) -> Decision | None:
    return db.session.scalar(SELECT_REPORT_DECISION, {"case_id": case_id})
