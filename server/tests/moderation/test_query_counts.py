from tests.companies.factories import create_admin
from tests.experts.factories import create_application
from tests.feed.factories import create_post
from tests.moderation.helpers import decide_report, send_decision
from tests.reports.factories import create_report
from tests.support.factories import create_media, create_user
from tests.verification.factories import create_case


def test_queue_counts_query_count(client):
    assert client.get("/moderation/queues").query_count == 2


def test_verification_case_query_count(client):
    response = client.get(f"/moderation/verifications/{create_case(create_admin()).company_id}")

    assert (response.status_code, response.query_count) == (200, 3)


def test_certificate_case_query_count(client):
    response = client.get(f"/moderation/certificates/{create_application().user_id}")

    assert (response.status_code, response.query_count) == (200, 2)


def test_report_case_query_count_is_constant(client):
    company_id = create_admin().company_id
    reports = [create_report("company", company_id) for _ in range(3)]

    response = client.get(f"/moderation/reports/{reports[0].case_id}")

    assert (len(response.json["reports"]), response.query_count) == (3, 4)


def test_verification_decision_query_count(client):
    response = send_decision(client, f"/moderation/verifications/{create_case(create_admin()).company_id}", "approved")

    assert response.status_code == 204
    assert response.query_count <= 16


def test_certificate_decision_query_count(client):
    response = send_decision(client, f"/moderation/certificates/{create_application().user_id}", "approved")

    assert response.status_code == 204
    assert response.query_count <= 11


def test_upheld_report_query_count(client):
    author = create_user()
    post = create_post(author, photo_ids=[create_media(author, "post_photo").id])

    response = decide_report(client, create_report("post", post.id), "upheld")

    assert response.status_code == 204
    assert response.query_count <= 19
