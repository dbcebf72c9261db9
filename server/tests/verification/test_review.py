from datetime import timedelta

import pytest

from ortak.companies.services import hide_company, update_company
from ortak.errors import ConflictError, ForbiddenError
from ortak.moderation.queues import MAX_QUEUE_COUNT, count_cases
from ortak.verification import review
from ortak.verification.models import VerificationCase
from ortak.verification.services import open_case
from tests.companies.factories import create_admin
from tests.support.factories import create_company, create_user
from tests.support.lists import list_notification_kinds
from tests.verification.factories import create_approved_case, create_case


def list_pending_company_ids():
    return [case.company_id for case in review.list_pending_cases(cursor=None, limit=20).items]


def test_queue_is_oldest_first_without_decided_cases(clock):
    later_admin, earlier_admin = create_admin(), create_admin()
    create_approved_case(create_admin())
    create_case(earlier_admin)
    clock.shift(timedelta(minutes=1))
    create_case(later_admin)

    assert list_pending_company_ids() == [earlier_admin.company_id, later_admin.company_id]


def test_queue_count_is_capped(moderator):
    for _ in range(MAX_QUEUE_COUNT + 1):
        case = VerificationCase(company=create_company(), version=0)
        open_case(case, moderator)

    assert count_cases(moderator)["verification"] == MAX_QUEUE_COUNT


def test_approval_gives_the_badge_to_the_whole_team(moderator):
    admin = create_admin()
    case = create_case(admin)
    colleague = create_user(case.company, "member")

    review.approve_case(moderator, case.company_id, version=case.version)

    assert (case.company.verified, admin.verified, colleague.verified) == (True, True, True)


def test_showcase_says_when_the_company_was_checked(sign_in, clock):
    case = create_approved_case(create_admin())

    showcase = sign_in(create_user()).get(f"/companies/{case.company_id}").json

    assert showcase["verifiedAt"] == "2027-03-01T09:00:00.000Z"


def test_admin_is_notified_of_the_approval(sign_in):
    admin = create_admin()

    create_approved_case(admin)

    assert list_notification_kinds(sign_in(admin)) == ["verification_approved"]


def test_admin_reads_the_reason_of_a_rejection(sign_in, moderator):
    admin = create_admin()

    review.reject_case(moderator, admin.company_id, version=create_case(admin).version, reason="Belge okunmuyor")

    case = sign_in(admin).get(f"/companies/{admin.company_id}/verification").json
    assert (case["status"], case["rejectReason"]) == ("rejected", "Belge okunmuyor")


def test_decided_case_is_not_decided_again(moderator):
    case = create_approved_case(create_admin())

    with pytest.raises(ConflictError, match="is decided"):
        review.reject_case(moderator, case.company_id, version=case.version, reason="Late")


def test_rename_during_the_review_makes_the_seen_version_stale(moderator):
    admin = create_admin()
    seen_version = create_case(admin).version
    update_company(admin, admin.company_id, {"name": "Uludağ Dokuma"})

    with pytest.raises(ConflictError, match="at version 2"):
        review.approve_case(moderator, admin.company_id, version=seen_version)


def test_moderator_does_not_review_their_own_company():
    case = create_case(create_admin())
    moderator = create_user(case.company, "member", is_moderator=True)

    with pytest.raises(ForbiddenError, match="is a party"):
        review.approve_case(moderator, case.company_id, version=case.version)


def test_revocation_takes_the_badge_from_the_team(sign_in, moderator):
    admin = create_admin()
    case = create_approved_case(admin)

    review.revoke_verification(moderator, case.company_id, reason="Forged document")

    assert (case.status, case.reject_reason, admin.verified) == ("rejected", "Forged document", False)
    assert list_notification_kinds(sign_in(admin))[0] == "verification_revoked"


def test_pending_company_has_no_badge_to_revoke(moderator):
    case = create_case(create_admin())

    with pytest.raises(ConflictError, match="not verified"):
        review.revoke_verification(moderator, case.company_id, reason="Forged document")


def test_companies_with_the_same_tax_number_are_found():
    case, duplicate_case = create_case(create_admin(), "1111111111"), create_case(create_admin(), "1111111111")
    create_case(create_admin(), "2222222222")

    assert review.list_companies_with_same_tax_number(case.company) == [duplicate_case.company]


def test_closing_a_company_deletes_its_case_and_documents():
    case = create_case(create_admin())
    (document,) = case.documents

    hide_company(case.company_id)

    assert (list_pending_company_ids(), document.reference_count) == ([], 0)
