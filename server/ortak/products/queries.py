"""Products as one member sees them."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload, load_only

from ortak.companies.access import get_visible_company
from ortak.companies.models import COMPANY_CARD_COLUMNS
from ortak.companies.showcase import find_contact, get_viewer_role
from ortak.database import db, get_record
from ortak.errors import ForbiddenError, NotFoundError
from ortak.pagination import Page, paginate
from ortak.products.models import PRODUCT_SUMMARY_COLUMNS, Product
from ortak.users.models import User

SELECT_PRODUCT = (
    select(Product)
    .filter_by(id=bindparam("product_id"))
    .options(joinedload(Product.company).load_only(*COMPANY_CARD_COLUMNS), joinedload(Product.export_country_rows))
)
SELECT_COMPANY_PRODUCTS = (
    select(Product)
    .filter_by(company_id=bindparam("company_id"), status=bindparam("status"))
    .options(load_only(*PRODUCT_SUMMARY_COLUMNS))
)


@dataclass(frozen=True)
class ProductDetail:
    """The attributes that depend on the viewer. All others are read from `product`."""

    product: Product
    contact: User | None
    viewer_role: str | None

    def __getattr__(self, name: str) -> Any:
        return getattr(self.product, name)


def check_product_visible(viewer: User, product: Product) -> None:
    """An active product is visible to everyone, a hidden one to its company's team, and a removed one to nobody."""
    is_visible = product.status == "active" or (product.status == "hidden" and viewer.company_id == product.company_id)
    if not is_visible:
        raise NotFoundError("Product", product.id)


def get_visible_product(viewer: User, product_id: int) -> Product:
    product = get_record(Product, product_id)
    check_product_visible(viewer, product)
    return product


def get_product_detail(viewer: User, product_id: int) -> ProductDetail:
    product = db.session.scalars(SELECT_PRODUCT, {"product_id": product_id}).unique().one_or_none()
    if product is None:
        raise NotFoundError("Product", product_id)
    check_product_visible(viewer, product)
    return build_product_detail(viewer, product)


def build_product_detail(viewer: User, product: Product) -> ProductDetail:
    return ProductDetail(product, find_contact(viewer, product.company_id), get_viewer_role(viewer, product.company_id))


def list_company_products(
    viewer: User, company_id: int, *, status: str, cursor: str | None, limit: int
) -> Page[Product]:
    if status != "active" and viewer.company_id != company_id:
        raise ForbiddenError("team_required", f"Only the team of company {company_id} may list its {status} products.")
    page = paginate(
        SELECT_COMPANY_PRODUCTS, Product.id, cursor=cursor, limit=limit, company_id=company_id, status=status
    )
    if not page.items:
        # A closed company has only removed products, so a page with items needs no such check.
        get_visible_company(company_id)
    return page
