"""Search over members, companies and products.

Each statement repeats the visibility rule, and a product's repeats the filters on its company, because the index
follows a change of the company only after a background job.
"""

from functools import cache
from typing import Any

from sqlalchemy import Select, bindparam, select

from ortak.companies.models import COMPANY_CARD, COMPANY_SUMMARY, Company
from ortak.pagination import Page
from ortak.products.models import PRODUCT_SUMMARY_COLUMNS, Product
from ortak.rows import Row, pack_row
from ortak.search.index import COMPANY_INDEX, MEMBER_INDEX, PRODUCT_INDEX
from ortak.users.blocks import build_block_condition
from ortak.users.current import Caller
from ortak.users.models import IS_VISIBLE_USER, User, pack_member

IS_VERIFIED_COMPANY = Company.verification == "verified"

# What CatalogueProductSchema reads.
CATALOGUE_PRODUCT = pack_row(Product.id, *PRODUCT_SUMMARY_COLUMNS, company=COMPANY_SUMMARY)
# The products that every member may see.
SELECT_LISTED_PRODUCTS = (
    select(CATALOGUE_PRODUCT).join_from(Product, Company).where(Product.status == "active", Company.hidden_at.is_(None))
)
SELECT_MEMBERS = select(pack_member()).where(IS_VISIBLE_USER, ~build_block_condition(bindparam("viewer_id"), User.id))
SELECT_COMPANY_CARDS = select(COMPANY_CARD).where(Company.hidden_at.is_(None))


def search_members(user: Caller, **query: Any) -> Page[Row]:
    return MEMBER_INDEX.search(SELECT_MEMBERS, User.id, parameters={"viewer_id": user.id}, **query)


def search_companies(**query: Any) -> Page[Row]:
    return COMPANY_INDEX.search(SELECT_COMPANY_CARDS, Company.id, **query)


def search_products(**query: Any) -> Page[Row]:
    statement = _select_filtered_products(query.get("country"), only_verified=query.get("verified", False))
    return PRODUCT_INDEX.search(statement, Product.id, **query)


@cache
def _select_filtered_products(country: str | None, *, only_verified: bool) -> Select[Row]:
    statement = SELECT_LISTED_PRODUCTS.where(IS_VERIFIED_COMPANY) if only_verified else SELECT_LISTED_PRODUCTS
    return statement.where(Company.country == country) if country else statement
