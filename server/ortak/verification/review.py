"""The moderator's side of verification. Callers check that `moderator` is one, and log the decision."""

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from ortak.clock import get_utc_now
from ortak.companies.access import get_visible_company, list_admin_ids
from ortak.companies.models import COMPANY_SUMMARY_COLUMNS, Company
from ortak.companies.services import publish_company_change
from ortak.database import db, get_record
from ortak.errors import ConflictError, ForbiddenError
from ortak.notifications.kinds import NotificationKind
from ortak.notifications.services import notify_users
from ortak.pagination import Page, count_rows, paginate
from ortak.users.models import User
from ortak.verification import notifications
from ortak.verification.models import VerificationCase
from ortak.verification.services import emit_case_changed

MAX_DUPLICATE_COUNT = 20

IS_PENDING_CASE = VerificationCase.decided_at.is_(None)


def list_pending_cases(*, cursor: str | None, limit: int) -> Page[VerificationCase]:
    """Return the queue, oldest first."""
    company_option = joinedload(VerificationCase.company).load_only(*COMPANY_SUMMARY_COLUMNS, Company.tax_number)
    statement = select(VerificationCase).where(IS_PENDING_CASE).options(company_option)
    sort_columns = (VerificationCase.submitted_at, VerificationCase.company_id)
    return paginate(statement, *sort_columns, cursor=cursor, limit=limit, descending=False)


def count_pending_cases(max_count: int) -> int:
    return count_rows(select(VerificationCase.company_id).where(IS_PENDING_CASE), max_count)


def list_companies_with_same_tax_number(company: Company) -> list[Company]:
    if company.tax_number is None:
        return []
    statement = select(Company).where(Company.tax_number == company.tax_number, Company.id != company.id)
    return list(db.session.scalars(statement.order_by(Company.id).limit(MAX_DUPLICATE_COUNT)))


def is_own_case(moderator: User, case: VerificationCase) -> bool:
    return moderator.company_id == case.company_id or moderator.id == case.submitter_id


def approve_case(moderator: User, company_id: int, *, version: int) -> VerificationCase:
    case = _lock_pending_case(moderator, company_id, version)
    _decide_case(case, notifications.VERIFICATION_APPROVED, reject_reason=None)
    return case


def reject_case(moderator: User, company_id: int, *, version: int, reason: str) -> VerificationCase:
    case = _lock_pending_case(moderator, company_id, version)
    _decide_case(case, notifications.VERIFICATION_REJECTED, reject_reason=reason)
    return case


def revoke_verification(moderator: User, company_id: int, *, reason: str) -> VerificationCase:
    """Take the badge away. The company sees `reason` and may submit again."""
    case = _lock_case(moderator, company_id)
    if case.status != "verified":
        raise ConflictError("case_changed", f"Company {company_id} is {case.status}, not verified.")
    _decide_case(case, notifications.VERIFICATION_REVOKED, reject_reason=reason)
    return case


def _lock_case(moderator: User, company_id: int) -> VerificationCase:
    get_visible_company(company_id, lock=True)
    case = get_record(VerificationCase, company_id, lock=True)
    if is_own_case(moderator, case):
        raise ForbiddenError("own_case", f"Moderator {moderator.id} is a party to the case of company {company_id}.")
    return case


def _lock_pending_case(moderator: User, company_id: int, version: int) -> VerificationCase:
    case = _lock_case(moderator, company_id)
    if case.status != "pending" or case.version != version:
        message = f"Expected pending version {version}, but the case is {case.status} at version {case.version}."
        raise ConflictError("case_changed", message)
    return case


def _decide_case(case: VerificationCase, kind: NotificationKind, *, reject_reason: str | None) -> None:
    company = case.company
    case.decided_at, case.reject_reason = get_utc_now(), reject_reason
    if reject_reason is None:
        company.verification, company.verified_at = "verified", case.decided_at
    else:
        company.verification, company.verified_at = "rejected", None
    publish_company_change(company)
    emit_case_changed(case)
    path = f"companies/{company.id}/verification"
    notify_users(list_admin_ids([company.id]), kind, path=path, actor_id=None, company=company.name)
