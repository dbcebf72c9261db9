from datetime import timedelta

import pytest

from ortak.clock import get_utc_now
from ortak.companies.signals import company_changed
from ortak.database import commit, db
from ortak.trade import receivers
from ortak.trade.models import NewSupplier
from ortak.trade.tasks import recheck_new_suppliers
from tests.support.client import run_isolated
from tests.support.factories import create_block, create_company, create_product, create_user
from tests.trade.factories import build_request_body, create_request, create_supplier
from tests.trade.helpers import get_company, get_matched_company_ids, list_ids, list_notification_kinds


def create_suppliers(count, **values):
    """Return the company ids of `count` new suppliers."""
    return {create_supplier(**values).company_id for _ in range(count)}


def test_60_qualifying_companies_give_50_matches_verified_first(buyer):
    create_suppliers(45, export_countries=["KZ"])
    verified_ids = create_suppliers(15, verification="verified")

    matched_ids = get_matched_company_ids(create_request(buyer))

    assert len(matched_ids) == 50
    assert verified_ids <= matched_ids


def test_exporters_to_the_delivery_country_come_before_other_suppliers(buyer):
    create_suppliers(50, export_countries=["AZ"])
    exporter = create_supplier(export_countries=["KZ"])

    assert exporter.company_id in get_matched_company_ids(create_request(buyer))


def test_suppliers_left_out_of_one_request_get_the_next(buyer):
    supplier_ids = create_suppliers(60)

    first_ids, second_ids = (get_matched_company_ids(create_request(buyer)) for _ in range(2))

    assert first_ids | second_ids == supplier_ids


def test_preferred_company_gets_one_of_the_50_slots(buyer):
    create_suppliers(50, verification="verified")
    preferred_id = create_supplier().company_id

    matched_ids = get_matched_company_ids(create_request(buyer, preferredCompanyId=str(preferred_id)))

    assert len(matched_ids) == 50
    assert preferred_id in matched_ids


def test_preferred_company_that_does_not_qualify_is_not_matched(buyer):
    preferred_id = create_supplier(sectors=["food"]).company_id

    assert get_matched_company_ids(create_request(buyer, preferredCompanyId=str(preferred_id))) == set()


def test_company_without_an_active_product_is_not_matched(buyer):
    create_product(create_company(), status="hidden")

    assert get_matched_company_ids(create_request(buyer)) == set()


def test_buyers_own_company_is_not_matched(supplier):
    assert get_matched_company_ids(create_request(supplier)) == set()


@pytest.mark.parametrize(
    ("attribute", "value"), [("active_product_count", 0), ("sectors", ["food"]), ("hidden_at", get_utc_now())]
)
def test_company_that_stops_qualifying_is_not_matched(buyer, supplier, attribute, value):
    setattr(get_company(supplier), attribute, value)
    company_changed.send(get_company(supplier))

    assert get_matched_company_ids(create_request(buyer)) == set()


def test_each_admin_gets_a_push_in_their_language(recorder, buyer, supplier):
    second_admin = create_user(get_company(supplier), language="ru")
    create_user(get_company(supplier), "member")

    request = create_request(buyer)

    assert {(push["userId"], push["title"], push["link"]) for push in recorder.list_entries("pushes")} == {
        (str(supplier.id), "New request", f"ortak://requests/{request.id}"),
        (str(second_admin.id), "Новый запрос", f"ortak://requests/{request.id}"),
    }


def test_incoming_entry_appears_while_the_push_gateway_is_down(sign_in, recorder, buyer, supplier):
    recorder.set_failing("push", True)

    request_id = sign_in(buyer).post("/requests", build_request_body()).json["id"]

    assert list_ids(sign_in(supplier).get("/requests/incoming")) == [int(request_id)]


def test_admin_with_a_block_is_not_notified_of_the_match(buyer, supplier):
    second_admin = create_user(get_company(supplier))
    create_block(supplier, buyer)

    create_request(buyer)

    assert (list_notification_kinds(supplier), list_notification_kinds(second_admin)) == ([], ["request_matched"])


def test_publish_query_count_does_not_grow_with_the_matches(sign_in, buyer, supplier):
    client = sign_in(buyer)
    expected_count = client.post("/requests", build_request_body()).query_count
    create_suppliers(5)

    assert client.post("/requests", build_request_body()).query_count == expected_count


def test_reach_counts_the_suppliers_that_a_publish_would_match(sign_in, supplier):
    create_suppliers(2, verification="verified")
    preferred_id = create_supplier().company_id
    create_supplier(sectors=["food"])

    response = sign_in(supplier).get("/requests/reach", sector="textiles", preferredCompanyId=preferred_id)

    assert response.json == {"supplierCount": 3, "verifiedCount": 2, "includesPreferredCompany": True}


def test_reach_is_available_before_the_member_has_a_company(sign_in, supplier):
    assert sign_in(create_user()).get("/requests/reach", sector="textiles").json["supplierCount"] == 1


def test_company_that_qualifies_later_is_matched_and_notified(trade_request):
    late_supplier = create_supplier()
    db.session.refresh(trade_request)

    assert trade_request.match_count == 2
    assert list_notification_kinds(late_supplier) == ["request_matched"]


def test_company_that_qualifies_later_does_not_join_a_full_request(buyer):
    supplier_ids = create_suppliers(50)
    request = create_request(buyer)

    create_supplier(verification="verified")

    assert get_matched_company_ids(request) == supplier_ids


def test_company_that_qualifies_later_does_not_join_an_overdue_request(clock, trade_request, supplier):
    clock.shift(timedelta(days=10))

    create_supplier()

    assert get_matched_company_ids(trade_request) == {supplier.company_id}


def test_late_match_whose_task_was_lost_is_made_by_the_periodic_task(monkeypatch, clock, trade_request):
    monkeypatch.setattr(receivers, "enqueue_task", lambda *_: None)
    late_supplier = create_supplier()
    clock.shift(timedelta(minutes=1))

    run_isolated(recheck_new_suppliers)

    assert late_supplier.company_id in get_matched_company_ids(trade_request)
    assert db.session.query(NewSupplier).count() == 0


def test_further_product_does_not_repeat_the_match(trade_request, supplier):
    create_product(get_company(supplier))
    commit()

    assert list_notification_kinds(supplier) == ["request_matched"]
