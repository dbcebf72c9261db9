from ortak.api import Blueprint, Query
from ortak.catalogue import saved_products, services
from ortak.catalogue.schemas import (
    CatalogueProductSchema,
    CompanyQuerySchema,
    MemberQuerySchema,
    ProductQuerySchema,
    SavedProductIdsSchema,
)
from ortak.companies.schemas import CompanyCardSchema
from ortak.pagination import Page, PageQuerySchema, create_page_schema
from ortak.rows import Row
from ortak.users.current import get_current_user
from ortak.users.schemas import MemberSummarySchema

blueprint = Blueprint("catalogue", __name__)

ProductPageSchema = create_page_schema(CatalogueProductSchema)


@blueprint.operation("GET", "/users", query=MemberQuerySchema, response=create_page_schema(MemberSummarySchema))
def list_members(query: Query) -> Page[Row]:
    """Search members. A page may be short or empty: only a null `nextCursor` ends the list."""
    return services.search_members(get_current_user(), **query)


@blueprint.operation("GET", "/companies", query=CompanyQuerySchema, response=create_page_schema(CompanyCardSchema))
def list_companies(query: Query) -> Page[Row]:
    """Search companies. A page may be short or empty: only a null `nextCursor` ends the list."""
    get_current_user()
    return services.search_companies(**query)


@blueprint.operation("GET", "/products", query=ProductQuerySchema, response=ProductPageSchema)
def list_products(query: Query) -> Page[Row]:
    """Search products. A page may be short or empty: only a null `nextCursor` ends the list."""
    get_current_user()
    return services.search_products(**query)


@blueprint.operation("GET", "/saved-products", query=PageQuerySchema, response=ProductPageSchema)
def list_saved_products(query: Query) -> Page[Row]:
    """The caller's saved products, last saved first."""
    return saved_products.list_saved_products(get_current_user(), **query)


@blueprint.operation("GET", "/saved-product-ids", response=SavedProductIdsSchema)
def get_saved_product_ids() -> dict[str, list[int]]:
    """The ids of all the caller's saved products."""
    return {"product_ids": saved_products.list_saved_product_ids(get_current_user())}


@blueprint.operation("PUT", "/saved-products/<id:product_id>")
def save_product(product_id: int) -> None:
    """Add a product to the caller's saved products."""
    saved_products.save_product(get_current_user(), product_id)


@blueprint.operation("DELETE", "/saved-products/<id:product_id>")
def unsave_product(product_id: int) -> None:
    """Remove a product from the caller's saved products."""
    saved_products.unsave_product(get_current_user(), product_id)
