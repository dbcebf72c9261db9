"""A member's saved products. One that is hidden leaves the list, and returns when it is shown again."""

from sqlalchemy import bindparam, delete

from ortak.catalogue.models import SavedProduct
from ortak.catalogue.services import SELECT_LISTED_PRODUCTS
from ortak.database import db, run_statement
from ortak.errors import ConflictError, NotFoundError
from ortak.pagination import Page, paginate
from ortak.products.models import Product
from ortak.realtime import emit_records_changed
from ortak.rows import Row
from ortak.users.current import Caller
from ortak.users.services import lock_member

MAX_SAVED_PRODUCT_COUNT = 300

SELECT_SAVED_PRODUCTS = SELECT_LISTED_PRODUCTS.join(SavedProduct, SavedProduct.product_id == Product.id).where(
    SavedProduct.user_id == bindparam("user_id")
)
SELECT_SAVED_PRODUCT_IDS = SELECT_SAVED_PRODUCTS.with_only_columns(Product.id)
SELECT_LISTED_ID = SELECT_LISTED_PRODUCTS.with_only_columns(Product.id).where(Product.id == bindparam("product_id"))
DELETE_SAVED_PRODUCTS = delete(SavedProduct).filter_by(user_id=bindparam("user_id"))
DELETE_SAVED_PRODUCT = DELETE_SAVED_PRODUCTS.filter_by(product_id=bindparam("product_id"))


def list_saved_products(user: Caller, *, cursor: str | None, limit: int) -> Page[Row]:
    sort_columns = (SavedProduct.created_at, SavedProduct.product_id)
    return paginate(SELECT_SAVED_PRODUCTS, *sort_columns, cursor=cursor, limit=limit, user_id=user.id)


def list_saved_product_ids(user: Caller) -> list[int]:
    return list(run_statement(SELECT_SAVED_PRODUCT_IDS, {"user_id": user.id}).scalars())


def save_product(user: Caller, product_id: int) -> None:
    if run_statement(SELECT_LISTED_ID, {"product_id": product_id}).scalar() is None:
        raise NotFoundError("Product", product_id)
    lock_member(user.id)
    saved_ids = list_saved_product_ids(user)
    if product_id in saved_ids:
        return
    if len(saved_ids) >= MAX_SAVED_PRODUCT_COUNT:
        message = f"A member can save at most {MAX_SAVED_PRODUCT_COUNT} products."
        raise ConflictError("too_many_saved_products", message, details={"limit": MAX_SAVED_PRODUCT_COUNT})
    db.session.add(SavedProduct(user_id=user.id, product_id=product_id))
    emit_records_changed([user.id], ("saved_product", None))


def unsave_product(user: Caller, product_id: int) -> None:
    run_statement(DELETE_SAVED_PRODUCT, {"user_id": user.id, "product_id": product_id})
    emit_records_changed([user.id], ("saved_product", None))


def delete_saved_products(user_id: int) -> None:
    run_statement(DELETE_SAVED_PRODUCTS, {"user_id": user_id})
