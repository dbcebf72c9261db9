from datetime import timedelta

import pytest

from ortak.database import db
from ortak.trade.models import RequestMatch, TradeRequest
from tests.support.client import run_concurrently
from tests.support.factories import create_client_id, create_media, create_user
from tests.trade.factories import build_request_body, create_request, format_day
from tests.trade.helpers import assert_refused, get_company, list_notification_kinds


def build_update_body(**values):
    return {name: value for name, value in build_request_body(**values).items() if name != "clientId"}


def test_publish_opens_the_request_and_reports_its_matches(sign_in, buyer, supplier):
    response = sign_in(buyer).post("/requests", build_request_body())

    assert (response.status_code, response.json["status"], response.json["matchCount"]) == (201, "open", 1)


def test_request_without_matches_stays_open(sign_in, buyer):
    response = sign_in(buyer).post("/requests", build_request_body())

    assert (response.json["status"], response.json["matchCount"]) == ("open", 0)


def test_draft_needs_only_a_title_and_matches_nobody(sign_in, buyer, supplier):
    response = sign_in(buyer).post("/requests", {"clientId": create_client_id(), "title": "Yarn"})

    assert (response.json["status"], response.json["matchCount"]) == ("draft", 0)
    assert sign_in(supplier).get(f"/requests/{response.json['id']}").status_code == 404


def test_publish_names_every_missing_field_and_stores_nothing(sign_in, buyer):
    response = sign_in(buyer).post("/requests", {"clientId": create_client_id(), "title": "Yarn", "publish": True})

    assert set(response.json["fields"]) == {"sector", "quantity", "unit", "currency", "deliveryCountry", "deadline"}
    assert db.session.query(TradeRequest).count() == 0


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("quantity", "0", "too_small"),
        ("quantity", "1e9", "invalid"),
        ("quantity", "1.0001", "too_precise"),
        ("targetPrice", "-5", "too_small"),
        ("targetPrice", "NaN", "invalid"),
        ("title", " ", "required"),
        ("title", "x" * 121, "too_long"),
        ("deadline", "2020-01-01", "date_in_past"),
        ("deadline", "9999-12-31", "date_too_far"),
        ("deadline", "2027-02-30", "invalid"),
    ],
)
def test_invalid_value_is_refused_beside_its_field(sign_in, buyer, field_name, value, expected_code):
    response = sign_in(buyer).post("/requests", build_request_body(**{field_name: value}))

    assert response.json["fields"][field_name]["code"] == expected_code


def test_member_without_a_company_cannot_create_a_request(sign_in):
    assert_refused(sign_in(create_user()).post("/requests", build_request_body()), 403, "company_required")


def test_team_member_cannot_create_a_request(sign_in, buyer):
    colleague = create_user(get_company(buyer), "member")

    assert_refused(sign_in(colleague).post("/requests", build_request_body()), 403, "admin_required")


def test_retried_publish_takes_effect_once(sign_in, buyer, supplier):
    client = sign_in(buyer)
    body = build_request_body(attachmentIds=[create_media(buyer, "request_attachment").id])

    first, second = client.post("/requests", body), client.post("/requests", body)

    assert first.json == second.json
    assert list_notification_kinds(supplier) == ["request_matched"]


def test_simultaneous_retries_publish_once(sign_in, buyer, supplier):
    client, body = sign_in(buyer), build_request_body()

    run_concurrently(lambda: client.post("/requests", body), lambda: client.post("/requests", body))

    assert db.session.query(RequestMatch).count() == 1


def test_retry_with_other_values_is_not_reported_as_saved(sign_in, buyer):
    client, body = sign_in(buyer), build_request_body()
    client.post("/requests", body)

    assert_refused(client.post("/requests", {**body, "quantity": "5"}), 409, "request_published")


def test_publish_after_a_lost_draft_reply_publishes_that_draft(sign_in, buyer):
    client, body = sign_in(buyer), build_request_body(publish=False)
    draft_id = client.post("/requests", body).json["id"]

    response = client.post("/requests", {**body, "publish": True})

    assert (response.json["id"], response.json["status"]) == (draft_id, "open")


def test_retried_publish_of_a_draft_takes_effect_once(sign_in, buyer, supplier):
    path = f"/requests/{create_request(buyer, publish=False).id}"

    responses = [sign_in(buyer).put(path, build_update_body()) for _ in range(2)]

    assert [response.json["status"] for response in responses] == ["open", "open"]
    assert list_notification_kinds(supplier) == ["request_matched"]


def test_editing_a_draft_replaces_its_attachments(sign_in, buyer):
    removed, kept = create_media(buyer, "request_attachment"), create_media(buyer, "request_attachment")
    draft = create_request(buyer, publish=False, attachmentIds=[removed.id, kept.id])

    sign_in(buyer).put(f"/requests/{draft.id}", build_update_body(publish=False, attachmentIds=[kept.id]))

    assert (draft.attachment_ids, removed.reference_count, kept.reference_count) == ([kept.id], 0, 1)


def test_another_members_upload_cannot_be_attached(sign_in, buyer, supplier):
    body = build_request_body(attachmentIds=[create_media(supplier, "request_attachment").id])

    assert_refused(sign_in(buyer).post("/requests", body), 422, "media_not_found")


def test_published_request_cannot_be_edited(sign_in, buyer, trade_request):
    response = sign_in(buyer).put(f"/requests/{trade_request.id}", build_update_body(title="Other"))

    assert_refused(response, 409, "request_published")


def test_deleting_a_draft_releases_its_attachments(sign_in, buyer):
    media = create_media(buyer, "request_attachment")
    draft_id = create_request(buyer, publish=False, attachmentIds=[media.id]).id

    sign_in(buyer).delete(f"/requests/{draft_id}")

    assert (db.session.query(TradeRequest).count(), media.reference_count) == (0, 0)


def test_published_request_cannot_be_deleted(sign_in, buyer, trade_request):
    assert_refused(sign_in(buyer).delete(f"/requests/{trade_request.id}"), 409, "request_published")


def test_publishing_is_limited_to_50_a_day(sign_in, buyer):
    for _ in range(50):
        create_request(buyer)

    response = sign_in(buyer).post("/requests", build_request_body())

    assert (response.status_code, response.json["details"]["limit"]) == (429, 50)


def test_today_is_the_buyers_day_and_not_the_servers(sign_in, clock, buyer):
    clock.shift(timedelta(hours=11))  # 20:00 UTC is 01:00 of the next day in Kazakhstan.

    response = sign_in(buyer).post("/requests", build_request_body(deadline=format_day(0)))

    assert response.json["fields"]["deadline"]["code"] == "date_in_past"
