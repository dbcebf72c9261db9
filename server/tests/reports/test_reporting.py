import pytest
from limits import RateLimitItemPerDay
from sqlalchemy import select

from ortak.database import db
from ortak.messaging.removal import remove_message
from ortak.reports.models import ReportCase
from tests.companies.factories import create_admin
from tests.feed.factories import create_post
from tests.messaging.factories import create_message
from tests.organisations.factories import create_organisation
from tests.reports.factories import create_report, send_report
from tests.support.client import run_concurrently
from tests.support.factories import create_block, create_company, create_product, create_user


def list_cases():
    return db.session.scalars(select(ReportCase)).all()


def test_report_is_stored_as_open(sign_in):
    reporter, member = create_user(), create_user()

    response = send_report(sign_in(reporter), "member", member.id, reason="fraud", comment=" Asked for a deposit ")

    assert response.status_code == 201
    expected = {"reporterId": str(reporter.id), "reason": "fraud", "comment": "Asked for a deposit", "status": "open"}
    assert response.json.items() >= expected.items()


def test_repeated_report_counts_once(sign_in):
    client, member = sign_in(create_user()), create_user()

    first, second = send_report(client, "member", member.id), send_report(client, "member", member.id)

    assert second.json["id"] == first.json["id"]
    assert [case.report_count for case in list_cases()] == [1]


def test_simultaneous_reports_share_one_case(sign_in):
    post_id = create_post(create_user()).id
    # A fourth report could arrive after the third has hidden the post.
    clients = [sign_in(create_user()) for _ in range(3)]

    responses = run_concurrently(*(lambda client=client: send_report(client, "post", post_id) for client in clients))

    assert [response.status_code for response in responses] == [201] * 3
    assert [case.report_count for case in list_cases()] == [3]


@pytest.mark.parametrize(("report_count", "expected_status"), [(2, 200), (3, 404)])
def test_third_report_hides_a_post(sign_in, report_count, expected_status):
    post = create_post(create_user())
    for _ in range(report_count):
        create_report("post", post.id)

    assert sign_in(create_user()).get(f"/posts/{post.id}").status_code == expected_status


def test_author_sees_that_a_hidden_post_is_under_review(sign_in):
    author = create_user()
    post = create_post(author)
    for _ in range(3):
        create_report("post", post.id)

    assert sign_in(author).get(f"/posts/{post.id}").json["isUnderReview"] is True


def test_post_cannot_be_reported_as_a_story(sign_in):
    post = create_post(create_user())

    assert send_report(sign_in(create_user()), "story", post.id).status_code == 404


def test_outsider_cannot_report_a_members_only_post(sign_in):
    admin = create_user()
    post = create_post(admin, organisation_id=create_organisation(admin).id)

    assert send_report(sign_in(create_user()), "post", post.id).status_code == 404


def test_outsider_cannot_report_a_message(sign_in):
    message = create_message(create_user(), create_user())

    assert send_report(sign_in(create_user()), "message", message.id).status_code == 404


def test_removed_message_cannot_be_reported(sign_in):
    recipient = create_user()
    message = create_message(create_user(), recipient)
    remove_message(message.id)

    assert send_report(sign_in(recipient), "message", message.id).status_code == 404


def test_hidden_product_cannot_be_reported(sign_in):
    product = create_product(create_company(), status="hidden")

    assert send_report(sign_in(create_user()), "product", product.id).status_code == 404


def test_block_does_not_prevent_reporting_a_received_message(sign_in):
    sender, recipient = create_user(), create_user()
    message = create_message(sender, recipient)
    create_block(sender, recipient)

    assert send_report(sign_in(recipient), "message", message.id).status_code == 201


def test_member_cannot_report_themselves(sign_in):
    member = create_user()

    assert send_report(sign_in(member), "member", member.id).json["code"] == "own_content"


def test_team_member_cannot_report_their_company(sign_in):
    company = create_company()
    create_user(company)

    response = send_report(sign_in(create_user(company, "member")), "company", company.id)

    assert response.json["code"] == "own_content"


def test_company_case_names_its_admin_as_author():
    admin = create_admin()

    assert create_report("company", admin.company_id).case.author_id == admin.id


def test_long_comment_is_refused_with_its_limit(sign_in):
    response = send_report(sign_in(create_user()), "member", create_user().id, comment="a" * 501)

    assert response.json["fields"]["comment"] == {"code": "too_long", "limit": 500}


def test_reports_past_the_daily_limit_are_refused(sign_in, monkeypatch):
    monkeypatch.setattr("ortak.reports.services.REPORT_LIMIT", RateLimitItemPerDay(1))
    client = sign_in(create_user())
    send_report(client, "member", create_user().id)

    assert send_report(client, "member", create_user().id).json["code"] == "rate_limited"
