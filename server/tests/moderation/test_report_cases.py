from datetime import timedelta

import pytest

from ortak.feed.removal import remove_post
from ortak.products.services import remove_product
from ortak.reports.tasks import delete_expired_snapshots
from ortak.users.services import update_account
from tests.companies.factories import create_admin, list_notification_kinds
from tests.feed.factories import create_post
from tests.messaging.factories import create_message, list_history
from tests.moderation.helpers import REASON, decide_report, get_case, list_decisions
from tests.reports.factories import create_report, send_report
from tests.support.client import run_concurrently, run_isolated
from tests.support.factories import create_company, create_media, create_product, create_user


def report_deleted_photo_post():
    author = create_user()
    photo = create_media(author, "post_photo")
    post = create_post(author, text="Cheap visas", photo_ids=[photo.id])
    report = create_report("post", post.id)
    remove_post(post.id)
    return report, photo


def test_queue_lists_the_oldest_case_first_in_one_query(client):
    reports = [create_report("company", create_admin().company_id) for _ in range(3)]

    response = client.get("/moderation/reports")

    assert [item["id"] for item in response.json["items"]] == [str(report.case_id) for report in reports]
    assert response.query_count == 2


def test_case_keeps_the_text_and_files_of_a_deleted_post(client):
    report, photo = report_deleted_photo_post()

    (snapshot,) = get_case(client, report)["snapshots"]

    assert (snapshot["text"], [media["id"] for media in snapshot["media"]]) == ("Cheap visas", [photo.id])
    assert photo.delete_after is None


def test_case_has_one_snapshot_per_reported_version(client):
    product = create_product(create_company(), title="Branded jeans")
    report = create_report("product", product.id)
    create_report("product", product.id)
    product.title = "Jeans"
    create_report("product", product.id)

    assert [snapshot["title"] for snapshot in get_case(client, report)["snapshots"]] == ["Branded jeans", "Jeans"]


@pytest.mark.parametrize(("days", "is_kept"), [(89, True), (91, False)])
def test_snapshot_is_deleted_90_days_after_the_decision(client, clock, days, is_kept):
    report, photo = report_deleted_photo_post()
    decide_report(client, report, "upheld")

    clock.shift(timedelta(days=days))
    run_isolated(delete_expired_snapshots)

    assert bool(get_case(client, report)["snapshots"]) is is_kept
    assert (photo.delete_after is None) is is_kept


def translate_reported_message(reader_client, moderator_client):
    recipient = create_user()
    message = create_message(create_user(), recipient, "Fiyat listenizi yarın gönderebilir misiniz?")
    (snapshot,) = get_case(moderator_client, create_report("message", message.id, recipient))["snapshots"]
    return reader_client.get("/translations", sourceType="snapshot", sourceId=snapshot["id"], language="en")


def test_moderator_reads_a_snapshot_in_their_language(client):
    response = translate_reported_message(client, client)

    assert response.json["texts"]["text"] == "Can you send your price list tomorrow?"


def test_member_cannot_read_the_translation_of_a_snapshot(client, sign_in):
    assert translate_reported_message(sign_in(create_user()), client).status_code == 404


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


def test_removed_photo_needs_a_signed_url(client):
    member = create_user()
    photo = create_media(member, "avatar")
    update_account(member, {"photo_id": photo.id})
    report = create_report("member", member.id)

    decide_report(client, report, "upheld")

    assert client.get(f"/media/{photo.id}").status_code == 403
    assert "signature=" in get_case(client, report)["snapshots"][0]["media"][0]["url"]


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
