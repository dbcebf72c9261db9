"""The moderator's side of verification. Callers check that `moderator` is one, and log the decision."""

from sqlalchemy import bindparam, select
from sqlalchemy.orm import contains_eager, load_only

from ortak.companies.access import PROFILE_OPTIONS, get_admin_ids, lock_team
from ortak.companies.models import COMPANY_SUMMARY, Company
from ortak.companies.services import publish_company_change
from ortak.database import db
from ortak.errors import ConflictError, ForbiddenError, NotFoundError
from ortak.notifications.kinds import NotificationKind
from ortak.notifications.services import notify_users
from ortak.pagination import Page, paginate
from ortak.rows import Row, pack_row
from ortak.users.current import Caller
from ortak.verification import notifications
from ortak.verification.models import VerificationCase
from ortak.verification.services import REVIEWED_COMPANY_COLUMNS, emit_case_changed

MAX_DUPLICATE_COUNT = 20

IS_PENDING_CASE = VerificationCase.decided_at.is_(None)
SELECT_PENDING_IDS = select(VerificationCase.company_id).where(IS_PENDING_CASE)
SELECT_QUEUE = (
    select(
        pack_row(
            VerificationCase.company_id, VerificationCase.submitted_at, Company.tax_number, company=COMPANY_SUMMARY
        )
    )
    .join_from(VerificationCase, Company)
    .where(IS_PENDING_CASE)
)
SELECT_SAME_TAX_NUMBER = (
    select(Company)
    .where(Company.tax_number == bindparam("tax_number"), Company.id != bindparam("company_id"))
    .order_by(Company.id)
    .limit(MAX_DUPLICATE_COUNT)
    .options(load_only(*REVIEWED_COMPANY_COLUMNS))
)
# The outer join makes MySQL lock the company before its case, as every other writer does.
LOCK_CASE = (
    select(VerificationCase)
    .outerjoin_from(Company, VerificationCase)
    .where(Company.id == bindparam("company_id"))
    .options(contains_eager(VerificationCase.company).options(*PROFILE_OPTIONS))
    .with_for_update()
    .execution_options(populate_existing=True)
)


def list_pending_cases(*, cursor: str | None, limit: int) -> Page[Row]:
    """Return the queue, oldest first."""
    sort_columns = (VerificationCase.submitted_at, VerificationCase.company_id)
    return paginate(SELECT_QUEUE, *sort_columns, cursor=cursor, limit=limit, descending=False)


def list_companies_with_same_tax_number(company: Company) -> list[Company]:
    parameters = {"tax_number": company.tax_number, "company_id": company.id}
    return list(db.session.scalars(SELECT_SAME_TAX_NUMBER, parameters))


def is_own_case(moderator: Caller, case: VerificationCase) -> bool:
    return moderator.company_id == case.company_id or moderator.id == case.submitter_id


def approve_case(moderator: Caller, company_id: int, *, version: int) -> VerificationCase:
    case = _lock_case(moderator, company_id)
    case.check_pending_version(version)
    return _decide_case(case, notifications.VERIFICATION_APPROVED, reject_reason=None)


def reject_case(moderator: Caller, company_id: int, *, version: int, reason: str) -> VerificationCase:
    case = _lock_case(moderator, company_id)
    case.check_pending_version(version)
    return _decide_case(case, notifications.VERIFICATION_REJECTED, reject_reason=reason)


def revoke_verification(moderator: Caller, company_id: int, *, reason: str) -> VerificationCase:
    """Take the badge away. The company sees `reason` and may submit again."""
    case = _lock_case(moderator, company_id)
    if not case.is_approved:
        raise ConflictError("case_changed", f"Company {company_id} is {case.status}, not verified.")
    return _decide_case(case, notifications.VERIFICATION_REVOKED, reject_reason=reason)


def _lock_case(moderator: Caller, company_id: int) -> VerificationCase:
    case = db.session.scalars(LOCK_CASE, {"company_id": company_id}).unique().one_or_none()
    if case is None:
        raise NotFoundError("VerificationCase", company_id)
    if is_own_case(moderator, case):
        raise ForbiddenError("own_case", f"Moderator {moderator.id} is a party to the case of company {company_id}.")
    return case


def _decide_case(case: VerificationCase, kind: NotificationKind, *, reject_reason: str | None) -> VerificationCase:
    company = case.company
    team = lock_team(company)
    case.record_decision(reject_reason=reject_reason)
    if case.is_approved:
        company.verification, company.verified_at = "verified", case.decided_at
    else:
        company.verification, company.verified_at = "rejected", None
    publish_company_change(company, team)
    admin_ids = get_admin_ids(team)
    emit_case_changed(case, admin_ids)
    notify_users(admin_ids, kind, path=f"companies/{company.id}/verification", actor_id=None, company=company.name)
    return case
