from datetime import timedelta

import pytest

from tests.support.factories import create_block, create_user
from tests.trade.factories import (
    award_offer,
    create_buyer,
    create_offer,
    create_request,
    create_revision,
    create_supplier,
)
from tests.trade.helpers import assert_refused, get_company, list_ids


def test_own_requests_are_filtered_by_stage(sign_in, buyer, offer):
    award_offer(offer, buyer)
    active, draft, closed = create_request(buyer), create_request(buyer, publish=False), create_request(buyer)
    client = sign_in(buyer)
    client.post(f"/requests/{closed.id}/close")

    ids = [list_ids(client.get("/requests", stage=stage)) for stage in ("active", "draft", "awarded", "ended")]

    assert ids == [[active.id], [draft.id], [offer.request_id], [closed.id]]


def test_new_offer_moves_its_request_to_the_top(sign_in, clock, buyer, supplier, trade_request):
    newer_request = create_request(buyer)
    clock.shift(timedelta(minutes=1))

    create_offer(trade_request, supplier)

    assert list_ids(sign_in(buyer).get("/requests")) == [trade_request.id, newer_request.id]


@pytest.mark.parametrize(("second_currency", "expected_price"), [("USD", "3.05"), ("KZT", None)])
def test_lowest_price_is_given_only_within_one_currency(
    sign_in, buyer, other_supplier, offer, second_currency, expected_price
):
    create_offer(offer.request, other_supplier, unitPrice="3.05", currency=second_currency)

    progress = sign_in(buyer).get("/requests").json["items"][0]["progress"]

    assert (progress["offerCount"], progress["lowestPrice"]) == (2, expected_price)


def test_counter_passes_the_turn_to_the_supplier(sign_in, buyer, supplier, offer):
    def list_turns():
        lists = [(buyer, "/requests"), (supplier, "/requests/incoming"), (supplier, "/offers")]
        return [sign_in(member).get(path).json["items"][0]["isYourTurn"] for member, path in lists]

    assert list_turns() == [True, False, False]
    create_revision(offer, buyer)
    assert list_turns() == [False, True, True]


def test_counts_cover_what_waits_for_the_company(sign_in, buyer, supplier, offer):
    create_revision(offer, buyer)
    create_offer(create_request(buyer), supplier)
    create_request(buyer)

    assert sign_in(buyer).get("/requests/counts").json == {"requestCount": 1, "incomingCount": 0, "offerCount": 0}
    assert sign_in(supplier).get("/requests/counts").json == {"requestCount": 0, "incomingCount": 1, "offerCount": 1}


@pytest.mark.parametrize(("company_role", "expected_new_count"), [("admin", 0), ("member", 1)])
def test_request_is_new_until_an_admin_has_seen_it(sign_in, supplier, trade_request, company_role, expected_new_count):
    client = sign_in(create_user(get_company(supplier), company_role))

    client.post(f"/requests/{trade_request.id}/seen")

    assert len(list_ids(client.get("/requests/incoming", stage="new"))) == expected_new_count


def test_dismissed_request_leaves_the_active_list(sign_in, supplier, trade_request):
    client = sign_in(supplier)

    client.post(f"/requests/{trade_request.id}/dismiss")

    ids = [list_ids(client.get("/requests/incoming", stage=stage)) for stage in ("active", "new", "dismissed")]
    assert ids == [[], [], [trade_request.id]]


def test_dismissed_request_can_be_restored(sign_in, supplier, trade_request):
    client = sign_in(supplier)
    client.post(f"/requests/{trade_request.id}/dismiss")

    client.post(f"/requests/{trade_request.id}/restore")

    assert list_ids(client.get("/requests/incoming")) == [trade_request.id]


def test_request_with_the_companys_offer_cannot_be_dismissed(sign_in, supplier, offer):
    assert_refused(sign_in(supplier).post(f"/requests/{offer.request_id}/dismiss"), 409, "offer_exists")


def test_incoming_requests_are_paged_without_gaps(sign_in, clock, buyer, supplier):
    expected_ids = [create_request(buyer).id for _ in range(3)][::-1]
    client = sign_in(supplier)

    first_page = client.get("/requests/incoming", limit=2)
    second_page = client.get("/requests/incoming", limit=2, cursor=first_page.json["nextCursor"])

    assert list_ids(first_page) + list_ids(second_page) == expected_ids


def test_incoming_list_restricts_only_the_request_of_a_blocked_buyer(sign_in, buyer, supplier):
    create_request(buyer)
    create_request(create_buyer())
    create_block(buyer, supplier)

    items = sign_in(supplier).get("/requests/incoming").json["items"]

    assert [item["restriction"] for item in items] == [None, "blocked"]


@pytest.mark.parametrize(("path", "expected_count"), [("/requests/incoming", 2), ("/offers", 2)])
def test_suppliers_lists_take_a_fixed_number_of_statements(sign_in, supplier, path, expected_count):
    for _ in range(3):
        create_offer(create_request(create_buyer()), supplier)

    assert sign_in(supplier).get(path).query_count == expected_count


def test_buyers_reads_take_a_fixed_number_of_statements(sign_in, buyer, offer):
    for _ in range(3):
        create_offer(offer.request, create_supplier())
        create_revision(offer, create_user(get_company(buyer)))
    client = sign_in(buyer)

    paths = ["/requests", f"/requests/{offer.request_id}", f"/offers/{offer.id}"]

    assert [client.get(path).query_count for path in paths] == [2, 3, 3]
