"""Products as one member sees them."""

from sqlalchemy import bindparam, select

from ortak.companies.access import get_visible_company
from ortak.companies.models import COMPANY_CARD, Company
from ortak.companies.showcase import CONTACT, VIEWER_ROLE
from ortak.database import get_record, run_statement
from ortak.errors import ForbiddenError, NotFoundError
from ortak.media.models import MEDIA_ROW, Media
from ortak.pagination import Page, paginate
from ortak.products.models import PRODUCT_SUMMARY, PRODUCT_SUMMARY_COLUMNS, Product, ProductExportCountry, ProductPhoto
from ortak.rows import Row, pack_list, pack_row
from ortak.users.current import Caller

SELECT_PRODUCT = (
    select(
        pack_row(
            Product.id,
            *PRODUCT_SUMMARY_COLUMNS,
            Product.description,
            Product.source_lang,
            Product.sector,
            Product.hs_code,
            Product.created_at,
            photos=pack_list(
                MEDIA_ROW,
                ProductPhoto.product_id == Product.id,
                Media.id == ProductPhoto.media_id,
                order_by=ProductPhoto.position,
            ),
            export_countries=pack_list(
                ProductExportCountry.country,
                ProductExportCountry.product_id == Product.id,
                order_by=ProductExportCountry.country,
            ),
            company=COMPANY_CARD,
            contact=CONTACT,
            viewer_role=VIEWER_ROLE,
        )
    )
    .join_from(Product, Company)
    .where(Product.id == bindparam("product_id"))
)
SELECT_COMPANY_PRODUCTS = select(PRODUCT_SUMMARY).where(
    Product.company_id == bindparam("company_id"), Product.status == bindparam("status")
)


def check_product_visible(viewer: Caller, product: Product | Row) -> None:
    """An active product is visible to everyone, a hidden one to its company's team, and a removed one to nobody."""
    is_visible = product.status == "active" or (product.status == "hidden" and viewer.company_id == product.company_id)
    if not is_visible:
        raise NotFoundError("Product", product.id)


def get_visible_product(viewer: Caller, product_id: int) -> Product:
    product = get_record(Product, product_id)
    check_product_visible(viewer, product)
    return product


def get_product_detail(viewer: Caller, product_id: int) -> Row:
    product = run_statement(SELECT_PRODUCT, {"product_id": product_id, "viewer_id": viewer.id}).scalar()
    if product is None:
        raise NotFoundError("Product", product_id)
    check_product_visible(viewer, product)
    return product


def list_company_products(viewer: Caller, company_id: int, *, status: str, cursor: str | None, limit: int) -> Page[Row]:
    if status != "active" and viewer.company_id != company_id:
        raise ForbiddenError("team_required", f"Only the team of company {company_id} may list its {status} products.")
    page = paginate(
        SELECT_COMPANY_PRODUCTS, Product.id, cursor=cursor, limit=limit, company_id=company_id, status=status
    )
    if not page.items:
        # A closed company has only removed products, so a page with items needs no such check.
        get_visible_company(company_id)
    return page
