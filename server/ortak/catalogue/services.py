"""Search over members, companies and products.

Each statement repeats the visibility rule, and a product's repeats the filters on its company, because the index
follows a change of the company only after a background job.
"""

from functools import cache
from typing import Any

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import load_only

from ortak.bundles import RecordBundle
from ortak.companies.models import COMPANY_CARD_COLUMNS, COMPANY_SUMMARY_COLUMNS, Company
from ortak.pagination import Page
from ortak.products.models import PRODUCT_SUMMARY_COLUMNS, Product
from ortak.search.index import COMPANY_INDEX, MEMBER_INDEX, PRODUCT_INDEX
from ortak.users.blocks import build_block_condition
from ortak.users.models import IS_VISIBLE_USER, MEMBER_SUMMARY_COLUMNS, User

IS_VERIFIED_COMPANY = Company.verification == "verified"

# What CatalogueProductSchema reads. Rows cost a fraction of the two ORM objects per product.
CATALOGUE_PRODUCT = RecordBundle(
    "product",
    Product.id,
    *PRODUCT_SUMMARY_COLUMNS,
    RecordBundle("company", Company.id, *COMPANY_SUMMARY_COLUMNS, IS_VERIFIED_COMPANY.label("verified")),
)
SELECT_MEMBERS = (
    select(User)
    .where(IS_VISIBLE_USER, ~build_block_condition(bindparam("viewer_id"), User.id))
    .options(load_only(*MEMBER_SUMMARY_COLUMNS))
)
SELECT_COMPANY_CARDS = select(Company).where(Company.hidden_at.is_(None)).options(load_only(*COMPANY_CARD_COLUMNS))


@cache
def select_listed_products(column: Any) -> Select[Any]:
    """Select `column` of the products that every member may see."""
    return select(column).join_from(Product, Company).where(Product.status == "active", Company.hidden_at.is_(None))


def search_members(user: User, **query: Any) -> Page[User]:
    return MEMBER_INDEX.search(SELECT_MEMBERS, User.id, parameters={"viewer_id": user.id}, **query)


def search_companies(**query: Any) -> Page[Company]:
    return COMPANY_INDEX.search(SELECT_COMPANY_CARDS, Company.id, **query)


def search_products(**query: Any) -> Page[Any]:
    statement = select_listed_products(CATALOGUE_PRODUCT)
    if query.get("verified"):
        statement = statement.where(IS_VERIFIED_COMPANY)
    if query.get("country"):
        statement = statement.where(Company.country == query["country"])
    return PRODUCT_INDEX.search(statement, Product.id, **query)
