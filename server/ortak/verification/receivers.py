from ortak.companies.access import list_admin_ids
from ortak.companies.models import Company
from ortak.companies.signals import company_hidden, company_identity_changed
from ortak.database import db
from ortak.media.services import release_media
from ortak.users.current import Caller
from ortak.verification.models import VerificationCase
from ortak.verification.services import emit_case_changed, find_case, open_case


@company_identity_changed.connect
def reopen_case(company: Company, *, editor: Caller) -> None:
    """A badge, or a review under way, is about one name and country, so the same documents are reviewed again."""
    case = find_case(company.id)
    if case and not case.is_rejected:
        open_case(case, editor)
        emit_case_changed(case, list_admin_ids([company.id]))


@company_hidden.connect
def delete_case(company: Company) -> None:
    if case := db.session.get(VerificationCase, company.id):
        release_media(case.document_ids)
        db.session.delete(case)
