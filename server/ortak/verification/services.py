"""The company's side of verification."""

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from ortak.companies.access import (
    check_company_admin,
    get_admin_ids,
    get_visible_company,
    lock_administered_team,
    lock_company_profile,
)
from ortak.companies.models import COMPANY_SUMMARY_COLUMNS, Company
from ortak.companies.services import publish_company_change
from ortak.database import db
from ortak.media.models import MEDIA_COLUMNS
from ortak.media.services import replace_media
from ortak.realtime import emit_records_changed
from ortak.users.current import Caller
from ortak.users.models import MEMBER_SUMMARY_COLUMNS
from ortak.verification.models import VerificationCase, VerificationDocument

REVIEWED_COMPANY_COLUMNS = (*COMPANY_SUMMARY_COLUMNS, Company.tax_number, Company.created_at)

SELECT_CASE = (
    select(VerificationCase)
    .filter_by(company_id=bindparam("company_id"))
    .options(
        joinedload(VerificationCase.company, innerjoin=True).load_only(*REVIEWED_COMPANY_COLUMNS),
        joinedload(VerificationCase.submitter, innerjoin=True).load_only(*MEMBER_SUMMARY_COLUMNS),
        joinedload(VerificationCase.document_rows)
        .joinedload(VerificationDocument.media, innerjoin=True)
        .load_only(*MEDIA_COLUMNS),
    )
)


def find_case(company_id: int) -> VerificationCase | None:
    """Return the case with all that its responses read. A closed company has none."""
    return db.session.scalars(SELECT_CASE, {"company_id": company_id}).unique().one_or_none()


def get_verification(user: Caller, company_id: int) -> VerificationCase:
    """Return the company's case to one of its admins or a moderator: an empty one before the first submission."""
    if not user.is_moderator:
        check_company_admin(user, company_id)
    return find_case(company_id) or _build_empty_case(get_visible_company(company_id))


def submit_verification(user: Caller, company_id: int, *, tax_number: str, document_ids: list[str]) -> VerificationCase:
    """Put the company up for review. Repeating a pending or approved submission changes nothing."""
    company = lock_company_profile(company_id)
    team = lock_administered_team(user, company)
    case = find_case(company_id) or _build_empty_case(company)
    is_repeated = (tax_number, document_ids) == (company.tax_number, case.document_ids)
    if is_repeated and not case.is_rejected:
        return case

    replace_media(user.id, case.document_ids, document_ids, "verification_document")
    case.document_rows = [
        VerificationDocument(position=index, media_id=media_id) for index, media_id in enumerate(document_ids)
    ]
    company.tax_number = tax_number
    open_case(case, user)
    emit_case_changed(case, get_admin_ids(team))
    publish_company_change(company, team)
    return get_verification(user, company_id)


def open_case(case: VerificationCase, submitter: Caller) -> None:
    """Start the next version of `case`, at the end of the queue. The caller holds the company's lock."""
    case.open_review()
    case.submitter_id = submitter.id
    case.company.verification, case.company.verified_at = "pending", None
    db.session.add(case)


def emit_case_changed(case: VerificationCase, admin_ids: list[int]) -> None:
    emit_records_changed(admin_ids, ("verification", case.company_id))


def _build_empty_case(company: Company) -> VerificationCase:
    return VerificationCase(company_id=company.id, company=company, version=0)
