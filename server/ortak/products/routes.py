from ortak.api import Blueprint, Body, Query
from ortak.pagination import Page, create_page_schema
from ortak.products import queries, services
from ortak.products.schemas import (
    CompanyProductQuerySchema,
    ProductCreateSchema,
    ProductSchema,
    ProductSummarySchema,
    ProductUpdateSchema,
)
from ortak.rows import Row
from ortak.users.current import get_current_user

PRODUCT_PATH = "/products/<id:product_id>"

blueprint = Blueprint("products", __name__)


@blueprint.operation("POST", "/products", body=ProductCreateSchema, response=ProductSchema, status=201)
def create_product(body: Body) -> Row:
    """Add a product to the caller's company. `sector` defaults to the company's first."""
    user = get_current_user()
    return queries.get_product_detail(user, services.create_product(user, body).id)


@blueprint.operation("GET", PRODUCT_PATH, response=ProductSchema)
def get_product(product_id: int) -> Row:
    """A product, with its company and the admin whom the caller can message."""
    return queries.get_product_detail(get_current_user(), product_id)


@blueprint.operation("PATCH", PRODUCT_PATH, body=ProductUpdateSchema(partial=True), response=ProductSchema)
def update_product(product_id: int, body: Body) -> Row:
    """Edit, hide or show a product."""
    user = get_current_user()
    return queries.get_product_detail(user, services.update_product(user, product_id, body).id)


@blueprint.operation("DELETE", PRODUCT_PATH)
def delete_product(product_id: int) -> None:
    """Remove a product for good."""
    services.delete_product(get_current_user(), product_id)


@blueprint.operation(
    "GET",
    "/companies/<id:company_id>/products",
    query=CompanyProductQuerySchema,
    response=create_page_schema(ProductSummarySchema),
)
def list_company_products(company_id: int, query: Query) -> Page[Row]:
    """A company's products, newest first. Only its team may list the hidden ones."""
    return queries.list_company_products(get_current_user(), company_id, **query)
