from datetime import timedelta

import pytest

from ortak.database import db
from ortak.trade import rules
from ortak.trade.models import Revision
from tests.support.client import run_concurrently
from tests.support.factories import create_block
from tests.trade.factories import (
    award_offer,
    build_terms_body,
    create_offer,
    create_request,
    create_revision,
    format_day,
)
from tests.trade.helpers import assert_refused, get_company, list_notification_kinds


def submit_offer(client, request, **values):
    return client.post(f"/requests/{request.id}/offers", build_terms_body(**values))


def counter_offer(client, offer_id, revision_number=1, **values):
    return client.post(f"/offers/{offer_id}/revisions", build_terms_body(revisionNumber=revision_number, **values))


def accept_offer(client, offer_id, revision_number=1):
    return client.post(f"/offers/{offer_id}/accept", {"revisionNumber": revision_number})


def test_first_offer_moves_the_request_to_negotiating(sign_in, buyer, supplier, trade_request):
    response = submit_offer(sign_in(supplier), trade_request)

    assert (response.status_code, response.json["status"], trade_request.status) == (201, "sent", "negotiating")
    assert list_notification_kinds(buyer) == ["offer_received"]


def test_company_cannot_offer_on_its_own_request(sign_in, buyer, trade_request):
    assert_refused(submit_offer(sign_in(buyer), trade_request), 403, "own_request")


def test_company_has_one_offer_per_request(sign_in, supplier, offer):
    assert_refused(submit_offer(sign_in(supplier), offer.request), 409, "offer_exists")


def test_retried_offer_takes_effect_once(sign_in, buyer, supplier, trade_request):
    client, path, body = sign_in(supplier), f"/requests/{trade_request.id}/offers", build_terms_body()

    first, second = run_concurrently(lambda: client.post(path, body), lambda: client.post(path, body))

    assert first.json == second.json
    assert (db.session.query(Revision).count(), list_notification_kinds(buyer)) == (1, ["offer_received"])


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("unitPrice", "0", "too_small"),
        ("unitPrice", 3.5, "invalid"),
        ("leadTimeDays", -1, "too_small"),
        ("leadTimeDays", 1000, "too_large"),
        ("leadTimeDays", 1.5, "invalid"),
        ("incoterm", "DAT", "invalid"),
        ("validUntil", "2020-01-01", "date_in_past"),
    ],
)
def test_invalid_terms_are_refused_and_store_nothing(
    sign_in, supplier, trade_request, field_name, value, expected_code
):
    response = submit_offer(sign_in(supplier), trade_request, **{field_name: value})

    assert response.json["fields"][field_name]["code"] == expected_code
    assert (trade_request.status, trade_request.offer_count) == ("open", 0)


@pytest.mark.parametrize(
    ("unit_price", "quantity", "expected_total"),
    [("0.10", "3", "0.3"), ("999999999999.9999", "999999999999.999", "999999999999998900000000.0000001")],
)
def test_total_is_exact(sign_in, supplier, trade_request, unit_price, quantity, expected_total):
    offer = create_offer(trade_request, supplier, unitPrice=unit_price, quantity=quantity)

    assert sign_in(supplier).get(f"/offers/{offer.id}").json["latestRevision"]["total"] == expected_total


def test_buyers_revision_makes_the_offer_countered(sign_in, buyer, supplier, offer):
    response = counter_offer(sign_in(buyer), offer.id, unitPrice="2.95")

    assert (response.json["status"], response.json["revisionCount"]) == ("countered", 2)
    assert list_notification_kinds(supplier)[-1] == "offer_revised"


def test_suppliers_revision_makes_the_offer_sent_again(sign_in, buyer, supplier, offer):
    create_revision(offer, buyer)

    assert counter_offer(sign_in(supplier), offer.id, 2).json["status"] == "sent"


def test_side_may_revise_its_own_latest_revision(sign_in, supplier, offer):
    assert counter_offer(sign_in(supplier), offer.id).json["revisionCount"] == 2


def test_retried_counter_takes_effect_once(sign_in, buyer, offer):
    client, body = sign_in(buyer), build_terms_body(revisionNumber=1)

    responses = [client.post(f"/offers/{offer.id}/revisions", body) for _ in range(2)]

    assert [response.json["revisionCount"] for response in responses] == [2, 2]


def test_retry_with_other_terms_is_not_reported_as_sent(sign_in, buyer, offer):
    client, body = sign_in(buyer), build_terms_body(revisionNumber=1)
    client.post(f"/offers/{offer.id}/revisions", body)

    assert_refused(client.post(f"/offers/{offer.id}/revisions", {**body, "unitPrice": "1"}), 409, "stale_revision")


@pytest.mark.parametrize("act", [counter_offer, accept_offer])
def test_stale_revision_number_is_refused(sign_in, buyer, supplier, offer, act):
    create_revision(offer, supplier, unitPrice="9")

    assert_refused(act(sign_in(buyer), offer.id, 1), 409, "stale_revision")


def test_revisions_are_limited(monkeypatch, sign_in, buyer, offer):
    monkeypatch.setattr(rules, "MAX_REVISION_COUNT", 1)

    assert_refused(counter_offer(sign_in(buyer), offer.id), 409, "revision_limit")


def test_accept_awards_the_request_and_rejects_the_other_offers(sign_in, buyer, other_supplier, offer):
    other_offer = create_offer(offer.request, other_supplier)

    accept_offer(sign_in(buyer), offer.id)

    assert (offer.status, other_offer.status, offer.request.status) == ("accepted", "rejected", "awarded")


def test_accept_notifies_the_winner_and_the_other_suppliers(buyer, supplier, other_supplier, offer):
    create_offer(offer.request, other_supplier)

    award_offer(offer, buyer)

    assert list_notification_kinds(supplier)[-1] == "offer_accepted"
    assert list_notification_kinds(other_supplier)[-1] == "awarded_elsewhere"


def test_accept_counts_a_deal_for_both_companies(sign_in, buyer, supplier, offer):
    accept_offer(sign_in(buyer), offer.id)

    assert (get_company(buyer).awarded_deal_count, get_company(supplier).awarded_deal_count) == (1, 1)


def test_showcase_counts_every_awarded_deal(client, buyer, supplier):
    for _ in range(2):
        award_offer(create_offer(create_request(buyer), supplier), buyer)

    assert client.get(f"/companies/{supplier.company_id}").json["awardedDealCount"] == 2


def test_supplier_accepts_the_buyers_counter(sign_in, buyer, supplier, offer):
    create_revision(offer, buyer)

    assert accept_offer(sign_in(supplier), offer.id, 2).json["status"] == "accepted"


def test_author_of_the_latest_revision_cannot_accept(sign_in, supplier, offer):
    assert_refused(accept_offer(sign_in(supplier), offer.id), 409, "own_revision")


def test_two_simultaneous_accepts_give_one_award(sign_in, buyer, supplier, other_supplier, offer):
    other_offer = create_offer(offer.request, other_supplier)
    create_revision(other_offer, buyer)
    buyer_client, supplier_client = sign_in(buyer), sign_in(other_supplier)
    offer_id, other_offer_id = offer.id, other_offer.id

    responses = run_concurrently(
        lambda: accept_offer(buyer_client, offer_id), lambda: accept_offer(supplier_client, other_offer_id, 2)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert sorted([offer.status, other_offer.status]) == ["accepted", "rejected"]


def test_revision_past_its_validity_cannot_be_accepted(sign_in, clock, buyer, supplier, trade_request):
    offer = create_offer(trade_request, supplier, validUntil=format_day(0))
    clock.shift(timedelta(hours=10))

    assert_refused(accept_offer(sign_in(buyer), offer.id), 409, "terms_expired")


def test_buyer_rejects_an_offer(sign_in, buyer, supplier, offer):
    sign_in(buyer).post(f"/offers/{offer.id}/reject")

    assert (offer.status, offer.request.status) == ("rejected", "negotiating")
    assert list_notification_kinds(supplier)[-1] == "offer_rejected"


def test_supplier_withdraws_an_offer(sign_in, buyer, supplier, offer):
    sign_in(supplier).post(f"/offers/{offer.id}/withdraw")

    assert (offer.status, list_notification_kinds(buyer)[-1]) == ("withdrawn", "offer_withdrawn")


def test_award_leaves_a_withdrawn_offer_withdrawn(sign_in, buyer, other_supplier, offer):
    withdrawn_offer = create_offer(offer.request, other_supplier)
    sign_in(other_supplier).post(f"/offers/{withdrawn_offer.id}/withdraw")

    accept_offer(sign_in(buyer), offer.id)

    assert withdrawn_offer.status == "withdrawn"


def test_block_prevents_an_offer(sign_in, buyer, supplier, trade_request):
    create_block(buyer, supplier)

    assert_refused(submit_offer(sign_in(supplier), trade_request), 403, "blocked")


@pytest.mark.parametrize("act", [counter_offer, accept_offer])
def test_block_prevents_counter_and_accept(sign_in, buyer, supplier, offer, act):
    create_block(supplier, buyer)

    assert_refused(act(sign_in(buyer), offer.id), 403, "blocked")


def test_block_leaves_reject_and_withdraw(sign_in, buyer, supplier, offer):
    create_block(supplier, buyer)

    views = [sign_in(member).get(f"/offers/{offer.id}").json for member in (buyer, supplier)]

    assert [view["allowedActions"] for view in views] == [["reject"], ["withdraw"]]
    assert sign_in(buyer).post(f"/offers/{offer.id}/reject").status_code == 200


def test_other_partys_socket_hears_of_a_revision(sign_in, buyer, supplier, offer):
    socket = sign_in(supplier).connect_socket()

    counter_offer(sign_in(buyer), offer.id)

    assert {"type": "offer", "id": str(offer.id)} in socket.list_events("records:changed")[0]["records"]


def test_payment_terms_copied_from_the_other_side_do_not_decide_the_language(sign_in, buyer, supplier, trade_request):
    payment_terms = "Предоплата 30%, остаток после отгрузки со склада"
    offer = create_offer(trade_request, supplier, paymentTerms=payment_terms)
    create_revision(offer, buyer, paymentTerms=payment_terms, note="Please send a sample")

    revisions = sign_in(buyer).get(f"/offers/{offer.id}").json["revisions"]

    assert [(item["sourceLang"], item["hasOwnPaymentTerms"]) for item in revisions] == [("ru", True), ("en", False)]


def test_offer_names_the_revision_that_wrote_its_payment_terms(sign_in, buyer, supplier, trade_request):
    payment_terms = "Предоплата 30%, остаток после отгрузки со склада"
    offer = create_offer(trade_request, supplier, paymentTerms="Cash against documents")
    create_revision(offer, supplier, paymentTerms=payment_terms)
    create_revision(offer, buyer, paymentTerms=payment_terms, note="Please send a sample")
    client = sign_in(buyer)

    (summary,) = client.get(f"/requests/{trade_request.id}").json["offers"]

    second_revision = client.get(f"/offers/{offer.id}").json["revisions"][1]
    assert (summary["paymentTermsRevisionId"], summary["paymentTermsLang"]) == (second_revision["id"], "ru")
