from ortak.companies.models import Company
from ortak.companies.signals import company_hidden, company_identity_changed
from ortak.database import db
from ortak.media.services import release_media
from ortak.users.models import User
from ortak.verification.models import VerificationCase
from ortak.verification.services import open_case


@company_identity_changed.connect
def reopen_case(company: Company, *, editor: User) -> None:
    """A badge, or a review under way, is about one name and country, so the same documents are reviewed again."""
    case = db.session.get(VerificationCase, company.id)
    if case and company.verification in ("pending", "verified"):
        open_case(case, editor)


@company_hidden.connect
def delete_case(company: Company) -> None:
    if case := db.session.get(VerificationCase, company.id):
        release_media([row.media_id for row in case.document_rows])
        db.session.delete(case)
