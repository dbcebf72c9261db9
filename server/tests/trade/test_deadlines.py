from datetime import UTC, datetime, timedelta

import pytest

from ortak.trade.tasks import expire_requests, remind_buyers
from tests.support.client import run_isolated
from tests.support.factories import create_client_id, create_media
from tests.trade.factories import build_terms_body, create_request, create_supplier
from tests.trade.helpers import assert_refused, get_matched_company_ids, list_ids, list_notification_kinds

# The end of 2027-03-10 in Kazakhstan.
EXPIRY = datetime(2027, 3, 10, 19, 0, tzinfo=UTC)


@pytest.fixture
def expire(clock):
    def move_to_expiry():
        clock.move_to(EXPIRY)
        run_isolated(expire_requests)

    return move_to_expiry


def extend_request(client, request, deadline="2027-03-20"):
    return client.post(f"/requests/{request.id}/extend", {"deadline": deadline})


@pytest.mark.parametrize(("seconds_after_expiry", "expected_status"), [(-1, "open"), (0, "expired")])
def test_request_expires_at_the_end_of_the_day_in_the_buyers_country(
    clock, trade_request, seconds_after_expiry, expected_status
):
    clock.move_to(EXPIRY + timedelta(seconds=seconds_after_expiry))

    run_isolated(expire_requests)

    assert trade_request.status == expected_status


def test_offer_after_the_deadline_is_refused_before_the_task_runs(sign_in, clock, supplier, trade_request):
    clock.move_to(EXPIRY)

    response = sign_in(supplier).post(f"/requests/{trade_request.id}/offers", build_terms_body())

    assert_refused(response, 409, "request_ended")


def test_expiry_notifies_the_buyer_and_the_negotiating_suppliers_once(expire, buyer, supplier, other_supplier, offer):
    expire()
    expire()

    expiry_counts = [
        list_notification_kinds(member).count("request_expired") for member in (buyer, supplier, other_supplier)
    ]
    assert expiry_counts == [1, 1, 0]


def test_expiry_moves_the_suppliers_entries_to_ended(sign_in, expire, supplier, offer):
    expire()

    client = sign_in(supplier)
    assert list_ids(client.get("/requests/incoming", stage="ended")) == [offer.request_id]
    assert list_ids(client.get("/offers", stage="ended")) == [offer.id]


def test_extension_moves_the_expiry(sign_in, expire, buyer, trade_request):
    extend_request(sign_in(buyer), trade_request)

    expire()

    assert trade_request.status == "open"


def test_extension_after_expiry_revives_the_offers(sign_in, expire, buyer, supplier, offer):
    expire()

    response = extend_request(sign_in(buyer), offer.request)

    assert response.json["status"] == "negotiating"
    assert list_ids(sign_in(supplier).get("/offers")) == [offer.id]
    assert list_notification_kinds(supplier)[-1] == "request_extended"


def test_extension_matches_a_company_that_qualified_while_expired(sign_in, expire, buyer, trade_request):
    expire()
    late_supplier = create_supplier()

    extend_request(sign_in(buyer), trade_request)

    assert late_supplier.company_id in get_matched_company_ids(trade_request)


def test_deadline_cannot_be_shortened(sign_in, buyer, trade_request):
    response = extend_request(sign_in(buyer), trade_request, "2027-03-09")

    assert response.json["fields"]["deadline"]["code"] == "date_not_later"


def test_close_notifies_the_negotiating_suppliers(sign_in, buyer, supplier, offer):
    response = sign_in(buyer).post(f"/requests/{offer.request_id}/close")

    assert (response.json["status"], list_notification_kinds(supplier)[-1]) == ("closed", "request_closed")


def test_repeat_copies_an_ended_request_to_one_draft(sign_in, buyer):
    media = create_media(buyer, "request_attachment")
    request = create_request(buyer, attachmentIds=[media.id])
    client, body = sign_in(buyer), {"clientId": create_client_id()}
    client.post(f"/requests/{request.id}/close")

    (draft_id,) = {client.post(f"/requests/{request.id}/repeat", body).json["id"] for _ in range(2)}

    draft = client.get(f"/requests/{draft_id}").json
    assert (draft["status"], draft["title"], draft["deadline"]) == ("draft", request.title, None)
    assert (draft["attachments"][0]["id"], media.reference_count) == (media.id, 2)


@pytest.mark.parametrize(("hours_before_expiry", "expected_count"), [(25, 0), (24, 1)])
def test_buyer_with_undecided_offers_is_reminded_once_a_day_before(
    clock, buyer, offer, hours_before_expiry, expected_count
):
    clock.move_to(EXPIRY - timedelta(hours=hours_before_expiry))

    run_isolated(remind_buyers)
    run_isolated(remind_buyers)

    assert list_notification_kinds(buyer).count("deadline_near") == expected_count


def test_buyer_whose_offers_are_all_decided_is_not_reminded(sign_in, clock, buyer, offer):
    sign_in(buyer).post(f"/offers/{offer.id}/reject")
    clock.move_to(EXPIRY - timedelta(hours=1))

    run_isolated(remind_buyers)

    assert "deadline_near" not in list_notification_kinds(buyer)
