from ortak.verification.review import approve_case
from ortak.verification.services import submit_verification
from tests.support.factories import create_media, create_user


def create_case(admin, tax_number="1234567890"):
    """Submit one document for the company of `admin`, and return the pending case."""
    document_ids = [create_media(admin, "verification_document").id]
    return submit_verification(admin, admin.company_id, tax_number=tax_number, document_ids=document_ids)


def create_approved_case(admin):
    return approve_case(create_user(is_moderator=True), admin.company_id, version=create_case(admin).version)
