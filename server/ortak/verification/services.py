"""The company's side of verification."""

from ortak.clock import get_utc_now
from ortak.companies.access import check_company_admin, get_visible_company, list_admin_ids, lock_administered_company
from ortak.companies.models import Company
from ortak.companies.services import publish_company_change
from ortak.database import db
from ortak.media.services import replace_media
from ortak.realtime import emit_records_changed
from ortak.users.models import User
from ortak.verification.models import VerificationCase, VerificationDocument


def get_verification(user: User, company_id: int) -> VerificationCase:
    """Return the company's case to one of its admins or a moderator: an empty one before the first submission."""
    if not user.is_moderator:
        check_company_admin(user, company_id)
    return _get_or_build_case(get_visible_company(company_id))


def submit_verification(user: User, company_id: int, *, tax_number: str, document_ids: list[str]) -> VerificationCase:
    """Put the company up for review. Repeating a pending or approved submission changes nothing."""
    company = lock_administered_company(user, company_id)
    case = _get_or_build_case(company)
    previous_ids = [row.media_id for row in case.document_rows]
    is_repeated = (tax_number, document_ids) == (company.tax_number, previous_ids)
    if is_repeated and company.verification != "rejected":
        return case

    replace_media(user.id, previous_ids, document_ids, "verification_document")
    case.document_rows = [
        VerificationDocument(position=index, media_id=media_id) for index, media_id in enumerate(document_ids)
    ]
    company.tax_number = tax_number
    open_case(case, user)
    publish_company_change(company)
    return case


def open_case(case: VerificationCase, submitter: User) -> None:
    """Start the next version of `case`, at the end of the queue. The caller holds the company's lock."""
    case.version += 1
    case.submitter_id, case.submitted_at = submitter.id, get_utc_now()
    case.decided_at = case.reject_reason = None
    case.company.verification, case.company.verified_at = "pending", None
    db.session.add(case)
    emit_case_changed(case)


def emit_case_changed(case: VerificationCase) -> None:
    emit_records_changed(list_admin_ids([case.company_id]), ("verification", case.company_id))


def _get_or_build_case(company: Company) -> VerificationCase:
    case = db.session.get(VerificationCase, company.id)
    return case or VerificationCase(company_id=company.id, company=company, version=0)
