from functools import partial

import pytest
from sqlalchemy import select

from ortak.catalogue import saved_products
from ortak.catalogue.models import SavedProduct
from ortak.clock import get_utc_now
from ortak.database import db
from ortak.users.signals import member_changed
from tests.support.client import run_concurrently
from tests.support.factories import create_product, create_user
from tests.support.lists import list_names


@pytest.fixture
def saved_product(client, company):
    product = create_product(company, title="Denim")
    client.put(f"/saved-products/{product.id}")
    return product


def test_last_saved_product_is_first(client, company):
    older, newer = create_product(company, title="Older"), create_product(company, title="Newer")

    client.put(f"/saved-products/{newer.id}")
    client.put(f"/saved-products/{older.id}")

    assert list_names(client, "/saved-products") == ["Older", "Newer"]


def test_simultaneous_saves_store_one_row(client, company):
    product = create_product(company)
    save_product = partial(client.put, f"/saved-products/{product.id}")

    responses = run_concurrently(save_product, save_product)

    assert [response.status_code for response in responses] == [204, 204]
    assert client.get("/saved-product-ids").json == {"productIds": [str(product.id)]}


def test_unsave_removes_product(client, saved_product):
    client.delete(f"/saved-products/{saved_product.id}")

    assert list_names(client, "/saved-products") == []


def test_saved_products_are_private(sign_in, saved_product):
    assert list_names(sign_in(create_user()), "/saved-products") == []


def test_hidden_product_cannot_be_saved(client, company):
    assert client.put(f"/saved-products/{create_product(company, status='hidden').id}").status_code == 404


def test_hidden_product_leaves_list_until_shown_again(client, saved_product):
    saved_product.status = "hidden"
    assert list_names(client, "/saved-products") == []

    saved_product.status = "active"
    assert list_names(client, "/saved-products") == ["Denim"]


def test_save_past_limit_names_limit(client, company, saved_product, monkeypatch):
    monkeypatch.setattr(saved_products, "MAX_SAVED_PRODUCT_COUNT", 1)

    error = client.put(f"/saved-products/{create_product(company).id}").json

    assert (error["code"], error["details"]) == ("too_many_saved_products", {"limit": 1})


def test_account_deletion_deletes_saved_products(buyer, saved_product):
    buyer.deletion_requested_at = get_utc_now()
    member_changed.send(buyer)

    assert db.session.scalar(select(SavedProduct)) is None


def test_saved_list_runs_two_statements(client, saved_product):
    assert client.get("/saved-products").query_count == 2
