import pytest

from tests.companies.factories import create_admin
from tests.experts.factories import create_application, create_expert
from tests.moderation.helpers import REASON, list_decisions, send_decision
from tests.organisations.factories import create_organisation
from tests.reports.factories import create_report
from tests.support.client import run_concurrently
from tests.support.factories import create_company, create_user
from tests.support.lists import list_notification_kinds
from tests.verification.factories import create_approved_case, create_case


def submit_verification(applicant):
    applicant.company_id, applicant.company_role = create_company().id, "admin"
    return create_case(applicant).company_id


SUBMIT_BY_QUEUE = {
    "verifications": submit_verification,
    "certificates": lambda applicant: create_application(applicant).user_id,
    "organisations": lambda applicant: create_organisation(applicant, kind="chamber").id,
}


@pytest.fixture(params=SUBMIT_BY_QUEUE)
def queue(request):
    return request.param


def submit_case(queue, applicant=None):
    """Return the path of a new pending case."""
    return f"/moderation/{queue}/{SUBMIT_BY_QUEUE[queue](applicant or create_user())}"


def list_case_paths(client, queue):
    return [f"/moderation/{queue}/{item['id']}" for item in client.get(f"/moderation/{queue}").json["items"]]


def test_counts_cover_each_queue(client):
    for queue in ("verifications", "verifications", "certificates"):
        submit_case(queue)
    create_report("member", create_user().id)

    counts = client.get("/moderation/queues").json

    assert counts == {"verification": 2, "certificate": 1, "organisation": 0, "report": 1}


def test_queue_lists_the_oldest_case_first(client, queue):
    paths = [submit_case(queue) for _ in range(3)]

    assert list_case_paths(client, queue) == paths


def test_queue_needs_one_query(client, queue):
    for _ in range(3):
        submit_case(queue)

    assert client.get(f"/moderation/{queue}").query_count == 2


def test_approved_case_leaves_the_queue(client, queue):
    assert send_decision(client, submit_case(queue), "approved", reason="").status_code == 204
    assert list_case_paths(client, queue) == []


def test_rejected_case_keeps_the_reason(client, queue):
    path = submit_case(queue)

    send_decision(client, path, "rejected")

    assert client.get(path).json["rejectReason"] == REASON


def test_rejection_needs_a_reason(client, queue):
    response = send_decision(client, submit_case(queue), "rejected", reason="  ")

    assert response.json["fields"]["reason"]["code"] == "required"


def test_decision_is_logged(client, moderator, queue, clock):
    send_decision(client, submit_case(queue), "rejected")

    (decision,) = list_decisions(client)

    assert (decision["moderator"]["id"], decision["outcome"]) == (str(moderator.id), "rejected")
    assert (decision["reason"], decision["createdAt"]) == (REASON, "2027-03-01T09:00:00.000Z")
    assert decision["company"] or decision["member"] or decision["organisation"]


def test_simultaneous_decisions_take_effect_once(sign_in, client, queue):
    path, other_client = submit_case(queue), sign_in(create_user(is_moderator=True))

    responses = run_concurrently(
        lambda: send_decision(client, path, "approved"), lambda: send_decision(other_client, path, "rejected")
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert len(list_decisions(client)) == 1


def test_moderator_cannot_decide_their_own_case(client, moderator, queue):
    path = submit_case(queue, moderator)

    assert client.get(path).json["isOwnCase"] is True
    assert send_decision(client, path, "approved").json["code"] == "own_case"


def test_resubmitted_case_refuses_a_decision_on_the_old_version(client):
    admin = create_admin()
    create_case(admin)
    create_case(admin, tax_number="999999")

    response = send_decision(client, f"/moderation/verifications/{admin.company_id}", "approved", version=1)

    assert response.json["code"] == "case_changed"


def test_verification_case_lists_companies_with_the_same_tax_number(client):
    create_approved_case(create_admin(name="Original"))
    create_case(create_admin(name="Unrelated"), tax_number="555555")
    case = create_case(create_admin())

    companies = client.get(f"/moderation/verifications/{case.company_id}").json["sameTaxNumberCompanies"]

    assert [(company["name"], company["verification"]) for company in companies] == [("Original", "verified")]


def test_revoking_a_verification_removes_the_badge_and_is_logged(client):
    company_id = create_approved_case(create_admin()).company_id

    client.post(f"/moderation/verifications/{company_id}/revoke", {"reason": REASON})

    (decision,) = list_decisions(client)
    assert (decision["outcome"], decision["company"]["verified"]) == ("revoked", False)


def test_revoking_a_certification_notifies_the_expert_and_is_logged(client, sign_in):
    expert = create_expert().member

    client.post(f"/moderation/certificates/{expert.id}/revoke", {"reason": REASON})

    assert list_notification_kinds(sign_in(expert))[0] == "certification_revoked"
    assert [decision["outcome"] for decision in list_decisions(client)] == ["revoked"]


def test_log_filters_by_category_in_one_query(client):
    for queue in SUBMIT_BY_QUEUE:
        send_decision(client, submit_case(queue), "approved")

    response = client.get("/moderation/decisions", category="certificate")

    assert [decision["category"] for decision in response.json["items"]] == ["certificate"]
    assert response.query_count == 2
