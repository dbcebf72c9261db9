"""Keeps the member, company and product indexes equal to their tables."""

from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import QueryableAttribute, selectinload

from ortak.catalogue import titles
from ortak.catalogue.documents import build_company_document, build_member_document, build_product_document
from ortak.catalogue.models import ReindexJob
from ortak.companies.models import Company
from ortak.database import db
from ortak.products.models import Product
from ortak.search.index import COMPANY_INDEX, MEMBER_INDEX, PRODUCT_INDEX
from ortak.users.models import User

IndexedModel = type[User | Company | Product]


def index_members(users: Sequence[User]) -> None:
    MEMBER_INDEX.update({user.id: build_member_document(user) for user in users})


def index_companies(companies: Sequence[Company]) -> set[str]:
    """Return the terms that changed."""
    return COMPANY_INDEX.update({company.id: build_company_document(company) for company in companies})


def index_products(products: Sequence[Product]) -> None:
    titles_by_id = titles.synchronise_titles(products)
    PRODUCT_INDEX.update({each.id: build_product_document(each, titles_by_id.get(each.id, [])) for each in products})


# Each model's function, and the relationships that it reads.
INDEXER_BY_MODEL: dict[IndexedModel, tuple[Callable[[Sequence[Any]], object], list[QueryableAttribute[Any]]]] = {
    User: (index_members, [User.sector_rows]),
    Company: (index_companies, [Company.sector_rows, Company.export_country_rows]),
    Product: (index_products, [Product.export_country_rows, Product.company]),
}


def reindex_records(model: IndexedModel, *conditions: ColumnElement[bool], limit: int) -> list[int]:
    """Lock and index the first `limit` records that meet `conditions`, and return their ids in order."""
    index_records, relationships = INDEXER_BY_MODEL[model]
    statement = (
        select(model)
        .where(*conditions)
        .order_by(model.id)
        .limit(limit)
        .options(*map(selectinload, relationships))
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    records: Sequence[Any] = db.session.scalars(statement).all()
    index_records(records)
    return [record.id for record in records]


def advance_reindex_job(batch_size: int) -> bool:
    """Index the next batch of the oldest job that no other worker holds. Return whether there was a job."""
    job = db.session.scalar(select(ReindexJob).order_by(ReindexJob.id).limit(1).with_for_update(skip_locked=True))
    if job is None:
        return False
    product_ids = reindex_records(
        Product,
        Product.company_id == job.company_id,
        Product.status == "active",
        Product.id > job.last_product_id,
        limit=batch_size,
    )
    if len(product_ids) == batch_size:
        job.last_product_id = product_ids[-1]
    else:
        db.session.delete(job)
    return True
