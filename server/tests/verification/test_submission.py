import pytest

from ortak.verification.review import reject_case
from tests.companies.factories import create_admin
from tests.support.factories import create_media, create_user
from tests.support.files import build_pdf, upload_file
from tests.verification.factories import create_approved_case, create_case


def get_path(admin):
    return f"/companies/{admin.company_id}/verification"


def build_body(admin, tax_number="1234567890", document_count=1):
    document_ids = [create_media(admin, "verification_document").id for _ in range(document_count)]
    return {"taxNumber": tax_number, "documentIds": document_ids}


def build_repeated_body(case):
    return {"taxNumber": case.tax_number, "documentIds": [document.id for document in case.documents]}


def test_status_is_none_before_the_first_submission(sign_in):
    admin = create_admin()

    case = sign_in(admin).get(get_path(admin)).json

    assert (case["status"], case["documents"]) == ("none", [])


def test_submission_is_pending_and_gives_no_badge(sign_in):
    admin = create_admin()

    case = sign_in(admin).put(get_path(admin), build_body(admin)).json

    assert (case["status"], case["version"], admin.verified) == ("pending", 1, False)


def test_admin_downloads_the_submitted_pdf(sign_in, anonymous):
    admin, content = create_admin(), build_pdf()
    client = sign_in(admin)
    document = upload_file(client, "verification_document", content, "Устав.pdf").json

    case = client.put(get_path(admin), {"taxNumber": "1234567890", "documentIds": [document["id"]]}).json

    assert anonymous.get(case["documents"][0]["url"]).data == content


def test_tax_number_is_stored_without_separators(sign_in):
    admin = create_admin()

    assert sign_in(admin).put(get_path(admin), build_body(admin, " ms-100 10 ")).json["taxNumber"] == "MS10010"


@pytest.mark.parametrize(("tax_number", "code"), [(" ", "required"), ("123", "invalid_tax_number")])
def test_invalid_tax_number_is_refused(sign_in, tax_number, code):
    admin = create_admin()

    assert (
        sign_in(admin).put(get_path(admin), build_body(admin, tax_number)).json["fields"]["taxNumber"]["code"] == code
    )


@pytest.mark.parametrize(
    ("count", "issue"), [(0, {"code": "too_few", "limit": 1}), (6, {"code": "too_many", "limit": 5})]
)
def test_document_count_is_limited(sign_in, count, issue):
    admin = create_admin()

    response = sign_in(admin).put(get_path(admin), build_body(admin, document_count=count))

    assert response.json["fields"]["documentIds"] == issue


def test_only_admins_and_moderators_read_the_case(sign_in):
    admin = create_admin()
    company = create_case(admin).company
    readers = [admin, create_user(is_moderator=True), create_user(company, "member"), create_admin()]

    assert [sign_in(reader).get(get_path(admin)).status_code for reader in readers] == [200, 200, 403, 403]


def test_moderator_cannot_submit_for_a_company(sign_in):
    admin, moderator = create_admin(), create_user(is_moderator=True)

    assert sign_in(moderator).put(get_path(admin), build_body(moderator)).status_code == 403


def test_retried_submission_keeps_its_version(sign_in):
    admin = create_admin()

    assert sign_in(admin).put(get_path(admin), build_repeated_body(create_case(admin))).json["version"] == 1


def test_new_documents_release_the_old_ones(sign_in):
    admin = create_admin()
    (old_document,) = create_case(admin).documents

    case = sign_in(admin).put(get_path(admin), build_body(admin)).json

    assert (case["version"], old_document.reference_count) == (2, 0)


def test_rejected_company_can_submit_again(sign_in):
    admin = create_admin()
    case = reject_case(create_user(is_moderator=True), admin.company_id, version=create_case(admin).version, reason="x")

    resubmitted_case = sign_in(admin).put(get_path(admin), build_repeated_body(case)).json

    assert (resubmitted_case["status"], resubmitted_case["rejectReason"]) == ("pending", None)


def test_new_tax_number_returns_a_verified_company_to_pending(sign_in):
    admin = create_admin()
    body = build_repeated_body(create_approved_case(admin)) | {"taxNumber": "9876543210"}

    assert sign_in(admin).put(get_path(admin), body).json["status"] == "pending"
    assert not admin.verified


@pytest.mark.parametrize("changes", [{"name": "Uludağ Dokuma"}, {"country": "AZ"}])
def test_new_identity_returns_a_verified_company_to_pending(sign_in, changes):
    admin = create_admin()
    case = create_approved_case(admin)

    company = sign_in(admin).patch(f"/companies/{admin.company_id}", changes).json

    assert (company["verification"], company["verifiedAt"], admin.verified) == ("pending", None, False)
    assert (case.version, case.decided_at) == (2, None)


def test_other_edits_keep_the_badge(sign_in):
    admin = create_admin()
    create_approved_case(admin)
    changes = {"name": "Bursa Tekstil", "country": "TR", "city": "İnegöl", "description": "Kumaş"}

    assert sign_in(admin).patch(f"/companies/{admin.company_id}", changes).json["verified"]
