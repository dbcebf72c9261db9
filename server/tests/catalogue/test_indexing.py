import pytest
from sqlalchemy import delete, select

from ortak.catalogue import tasks
from ortak.catalogue.models import ReindexJob
from ortak.companies.signals import company_changed
from ortak.database import db
from ortak.search.models import SearchDocument, SearchPosting
from tests.support.client import run_isolated
from tests.support.factories import create_company, create_product
from tests.support.lists import list_names


@pytest.fixture
def lost_enqueue(monkeypatch):
    monkeypatch.setattr(tasks.reindex_company_products, "apply_async", lambda *_arguments: None)


def change_company(company, **values):
    for name, value in values.items():
        setattr(company, name, value)
    company_changed.send(company)


def test_verification_reaches_all_batches_of_products(client, company, monkeypatch):
    monkeypatch.setattr(tasks, "REINDEX_BATCH_SIZE", 2)
    for _ in range(5):
        create_product(company)

    change_company(company, verification="verified")

    assert len(list_names(client, "/products", verified="true")) == 5


def test_products_follow_company_to_new_country(client, company):
    create_product(company, title="Denim")

    change_company(company, country="AZ")

    assert list_names(client, "/products", country="AZ") == ["Denim"]


@pytest.mark.usefixtures("lost_enqueue")
def test_lost_badge_applies_before_reindexing(client):
    company = create_company(verification="verified")
    create_product(company)

    change_company(company, verification="pending")

    assert list_names(client, "/products", verified="true") == []


@pytest.mark.usefixtures("lost_enqueue")
def test_periodic_run_finds_job_whose_enqueue_was_lost(client, company):
    create_product(company, title="Denim")
    change_company(company, verification="verified")

    run_isolated(tasks.reindex_company_products)

    assert list_names(client, "/products", verified="true") == ["Denim"]


def test_new_company_description_does_not_reindex_products(company):
    create_product(company)

    change_company(company, description="Denim since 1987")

    assert db.session.scalar(select(ReindexJob)) is None


def test_rebuild_command_restores_empty_index(app, client, company):
    create_product(company, title="Denim")
    db.session.execute(delete(SearchDocument))
    db.session.execute(delete(SearchPosting))

    result = run_isolated(app.test_cli_runner().invoke, args=["catalogue", "rebuild-index"])

    assert result.output == "users: 1 records\ncompanies: 1 records\nproducts: 1 records\n"
    names = [list_names(client, path) for path in ("/users", "/companies", "/products")]
    assert names == [["Marat Ospanov"], ["Bursa Tekstil"], ["Denim"]]
