import pytest

from ortak.products.services import remove_product
from tests.companies.factories import create_admin
from tests.feed.factories import create_post
from tests.messaging.factories import create_message, list_history
from tests.moderation.helpers import REASON, decide_report, get_case, list_decisions
from tests.reports.factories import create_report, send_report
from tests.support.client import run_concurrently
from tests.support.factories import create_company, create_media, create_product, create_user
from tests.support.lists import list_notification_kinds


def test_queue_lists_the_oldest_case_first_in_one_query(client):
    reports = [create_report("company", create_admin().company_id) for _ in range(3)]

    response = client.get("/moderation/reports")

    assert [item["id"] for item in response.json["items"]] == [str(report.case_id) for report in reports]
    assert response.query_count == 2


def test_upholding_removes_a_post(client):
    post_id = create_post(create_user()).id

    decide_report(client, create_report("post", post_id), "upheld")

    assert client.get(f"/posts/{post_id}").status_code == 404


def test_upholding_removes_a_story(client):
    author = create_user()
    story_id = create_post(author, is_story=True, photo_ids=[create_media(author, "post_photo").id]).id

    decide_report(client, create_report("story", story_id), "upheld")

    assert client.get(f"/posts/{story_id}").status_code == 404


def test_upholding_removes_a_product(client):
    product = create_product(create_company())

    decide_report(client, create_report("product", product.id), "upheld")

    assert client.get(f"/products/{product.id}").status_code == 404


def test_upholding_succeeds_when_the_product_is_removed_already(client):
    product = create_product(create_company())
    report = create_report("product", product.id)
    remove_product(product.id)

    assert decide_report(client, report, "upheld").status_code == 204


def test_upholding_closes_a_company_and_tells_its_admin(client, sign_in):
    admin = create_admin()
    company_id = admin.company_id

    decide_report(client, create_report("company", company_id), "upheld")

    assert client.get(f"/companies/{company_id}").status_code == 404
    assert "company_removed" in list_notification_kinds(sign_in(admin))


def test_upholding_clears_the_title_of_a_member(client):
    member = create_user(title="Official Ortak support")

    decide_report(client, create_report("member", member.id), "upheld")

    assert client.get(f"/users/{member.id}").json["title"] == ""


def test_upholding_removes_a_message(client, sign_in):
    sender, recipient = create_user(), create_user()
    report = create_report("message", create_message(sender, recipient).id, recipient)

    decide_report(client, report, "upheld")

    assert [message["isRemoved"] for message in list_history(sign_in(recipient), sender)] == [True]


def test_author_is_told_the_reason(client, sign_in):
    author = create_user()

    decide_report(client, create_report("post", create_post(author).id), "upheld")

    assert REASON in sign_in(author).get("/notifications").json["items"][0]["body"]


@pytest.mark.parametrize("outcome", ["upheld", "dismissed"])
def test_reporter_is_told_the_outcome(client, sign_in, outcome):
    reporter = create_user()

    decide_report(client, create_report("member", create_user().id, reporter), outcome)

    assert list_notification_kinds(sign_in(reporter)) == [f"report_{outcome}"]


@pytest.mark.parametrize(("outcome", "is_suspended"), [("upheld", True), ("dismissed", False)])
def test_author_is_suspended_only_with_an_upheld_report(client, outcome, is_suspended):
    author = create_user()

    decide_report(client, create_report("post", create_post(author).id), outcome, suspendAuthor=True)

    assert (author.suspended_at is not None) is is_suspended


def test_case_counts_the_other_upheld_cases_of_its_author(client):
    author = create_user()
    for outcome in ("upheld", "dismissed"):
        decide_report(client, create_report("post", create_post(author).id), outcome)

    assert get_case(client, create_report("member", author.id))["otherUpheldCaseCount"] == 1


def test_dismissal_shows_a_hidden_post_again(client):
    post = create_post(create_user())
    reports = [create_report("post", post.id) for _ in range(3)]

    decide_report(client, reports[0], "dismissed", version=3)

    assert client.get(f"/posts/{post.id}").status_code == 200


def test_dismissed_report_does_not_count_again(client, sign_in):
    post, reporter = create_post(create_user()), create_user()
    decide_report(client, create_report("post", post.id, reporter), "dismissed")

    assert send_report(sign_in(reporter), "post", post.id).json["status"] == "resolved"
    assert post.report_count == 0


def test_report_after_a_dismissal_opens_a_new_case(client):
    post = create_post(create_user())
    first_report = create_report("post", post.id)
    decide_report(client, first_report, "dismissed")

    second_report = create_report("post", post.id)

    assert second_report.case_id != first_report.case_id
    assert post.report_count == 1


def test_new_report_makes_a_pending_decision_conflict(client):
    member = create_user()
    report = create_report("member", member.id)
    create_report("member", member.id)

    assert decide_report(client, report, "dismissed", version=1).json["code"] == "case_changed"


def test_simultaneous_decisions_take_effect_once(client, sign_in):
    path = f"/moderation/reports/{create_report('member', create_user().id).case_id}/decision"
    other_client, body = sign_in(create_user(is_moderator=True)), {"version": 1, "outcome": "dismissed"}

    responses = run_concurrently(lambda: client.post(path, body), lambda: other_client.post(path, body))

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert len(list_decisions(client)) == 1


def test_decided_case_shows_its_decision(client):
    report = create_report("member", create_user().id)
    decide_report(client, report, "upheld", suspendAuthor=True)

    decision = get_case(client, report)["decision"]

    assert (decision["outcome"], decision["moderator"]["name"]) == ("upheld", "Selin Aydın")


def test_moderator_cannot_decide_their_own_report(client, moderator):
    report = create_report("member", create_user().id, moderator)

    assert decide_report(client, report, "upheld").json["code"] == "own_case"


def test_moderator_does_not_see_a_case_about_themselves(client, moderator):
    report = create_report("member", moderator.id)

    assert client.get("/moderation/reports").json["items"] == []
    assert get_case(client, report)["code"] == "not_found"
    assert decide_report(client, report, "dismissed").status_code == 404


def test_moderator_does_not_see_a_case_about_their_company(sign_in):
    company = create_company()
    create_user(company)
    client = sign_in(create_user(company, "member", is_moderator=True))
    report = create_report("product", create_product(company).id)

    assert client.get("/moderation/queues").json["report"] == 0
    assert decide_report(client, report, "dismissed").status_code == 404
