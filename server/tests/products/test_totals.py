from random import Random

from sqlalchemy import select

from ortak.companies.signals import company_changed
from ortak.database import db
from ortak.products.models import Product
from ortak.products.signals import product_changed
from tests.support.client import run_concurrently
from tests.support.factories import create_company, create_product, create_user


def get_totals(company):
    return company.active_product_count, set(company.export_countries)


def test_hiding_keeps_the_countries_of_other_products(sign_in):
    company = create_company()
    create_product(company, export_countries=["KZ"])
    product = create_product(company, export_countries=["KZ", "AZ"])

    sign_in(create_user(company)).patch(f"/products/{product.id}", {"status": "hidden"})

    assert get_totals(company) == (1, {"KZ"})


def test_deleting_a_hidden_product_changes_no_total(sign_in):
    company = create_company()
    create_product(company, export_countries=["KZ"])
    product = create_product(company, export_countries=["KZ"], status="hidden")

    sign_in(create_user(company)).delete(f"/products/{product.id}")

    assert get_totals(company) == (1, {"KZ"})


def test_simultaneous_hides_count_once(sign_in):
    company = create_company()
    create_product(company, export_countries=["KZ"])
    path = f"/products/{create_product(company, export_countries=['KZ']).id}"
    client = sign_in(create_user(company))

    run_concurrently(*[lambda: client.patch(path, {"status": "hidden"})] * 2)

    assert get_totals(company) == (1, {"KZ"})


def test_totals_equal_a_recount_after_each_random_edit(sign_in):
    random = Random(7)
    company = create_company()
    product_ids = [create_product(company).id for _ in range(3)]
    client = sign_in(create_user(company))

    for _ in range(25):
        countries = random.sample(["TR", "AZ", "KZ"], random.randint(0, 3))
        changes = {"status": random.choice(["active", "hidden"]), "exportCountries": countries}
        assert client.patch(f"/products/{random.choice(product_ids)}", changes).status_code == 200

        active_products = db.session.scalars(select(Product).filter_by(status="active")).all()
        expected_countries = {country for product in active_products for country in product.export_countries}
        assert get_totals(company) == (len(active_products), expected_countries)


def test_showing_a_product_sends_both_signals(sign_in):
    company = create_company()
    product = create_product(company, status="hidden")
    client = sign_in(create_user(company))
    sender_types = []

    def record_sender(sender):
        sender_types.append(type(sender).__name__)

    with company_changed.connected_to(record_sender), product_changed.connected_to(record_sender):
        client.patch(f"/products/{product.id}", {"status": "active"})

    assert sender_types == ["Company", "Product"]
