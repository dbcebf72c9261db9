"""The decision log. Only the functions of removal.py change an entry."""

from sqlalchemy import bindparam, insert, select
from sqlalchemy.orm import aliased

from ortak.companies.models import COMPANY_SUMMARY
from ortak.database import run_statement
from ortak.moderation.models import Decision
from ortak.organisations.models import ORGANISATION_SUMMARY
from ortak.pagination import Page, paginate
from ortak.rows import Row, pack_row
from ortak.users.current import Caller
from ortak.users.models import User, pack_member

Moderator, Member = aliased(User), aliased(User)
SELECT_DECISIONS = (
    select(
        pack_row(
            Decision.id,
            Decision.category,
            Decision.outcome,
            Decision.reason,
            Decision.report_case_id,
            Decision.target_type,
            Decision.created_at,
            moderator=pack_member(Moderator),
            member=pack_member(Member),
            company=COMPANY_SUMMARY,
            organisation=ORGANISATION_SUMMARY,
        )
    )
    .outerjoin_from(Decision, Moderator, Decision.moderator)
    .outerjoin(Member, Decision.member)
    .outerjoin(Decision.company)
    .outerjoin(Decision.organisation)
)
SELECT_CATEGORY_DECISIONS = SELECT_DECISIONS.where(Decision.category == bindparam("category"))
SELECT_REPORT_DECISION = SELECT_DECISIONS.where(
    Decision.report_case_id == bindparam("case_id"), Decision.category == "report"
)
INSERT_DECISION = insert(Decision)


def log_decision(moderator: Caller, category: str, outcome: str, reason: str, **subject: int | str | None) -> None:
    """Append an entry. `subject` holds the columns of Decision that say whom or what it is about."""
    values = {"moderator_id": moderator.id, "category": category, "outcome": outcome, "reason": reason}
    run_statement(INSERT_DECISION, {**values, **subject})


def list_decisions(*, category: str | None = None, cursor: str | None, limit: int) -> Page[Row]:
    statement = SELECT_CATEGORY_DECISIONS if category else SELECT_DECISIONS
    return paginate(statement, Decision.id, cursor=cursor, limit=limit, category=category)


def find_report_decision(case_id: int) -> Row | None:
    return run_statement(SELECT_REPORT_DECISION, {"case_id": case_id}).scalar()
