"""Creating, editing and removing a product."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from ortak.companies.access import get_administered_company_id, list_team_roles, lock_administered_company
from ortak.companies.models import Company
from ortak.database import assign_attributes, db, get_record, run_statement
from ortak.errors import InvalidFieldError, NotFoundError
from ortak.media.services import release_media, replace_media
from ortak.products.models import Product, ProductPhoto
from ortak.products.queries import check_product_visible
from ortak.products.signals import product_changed
from ortak.products.totals import NO_CONTRIBUTION, Contribution, get_contribution, update_company_totals
from ortak.realtime import emit_records_changed
from ortak.rows import Row
from ortak.translation.detection import detect_language
from ortak.translation.services import delete_translations
from ortak.users.current import Caller

SELECT_CREATED_ID = select(Product.id).filter_by(company_id=bindparam("company_id"), client_id=bindparam("client_id"))
SELECT_STATE = select(Product.id, Product.company_id, Product.status).filter_by(id=bindparam("product_id"))
LOCK_PRODUCT = (
    select(Product)
    .filter_by(id=bindparam("product_id"))
    .options(joinedload(Product.photo_rows), joinedload(Product.export_country_rows))
    .with_for_update()
    .execution_options(populate_existing=True)
)


def create_product(user: Caller, values: dict[str, Any]) -> Product:
    """Add a product to the company of `user`. A repeated `client_id` updates the product that it created."""
    company, team = lock_administered_company(user, get_administered_company_id(user))
    key = {"company_id": company.id, "client_id": values["client_id"]}
    if existing_id := run_statement(SELECT_CREATED_ID, key).scalar():
        return update_product(user, existing_id, values)

    product = Product(
        company=company, status="active", description="", sector=company.sectors[0], export_country_rows=[]
    )
    _apply_changes(user, product, values)
    _detect_source_language(product, user)
    db.session.add(product)
    _publish_change(product, NO_CONTRIBUTION, team)
    return product


def update_product(user: Caller, product_id: int, changes: dict[str, Any]) -> Product:
    product, team = _lock_own_product(user, product_id)
    previous_contribution, previous_texts = get_contribution(product), product.texts
    _apply_changes(user, product, changes)
    if product.texts != previous_texts:
        _detect_source_language(product, user)
        delete_translations("product", [product.id])
    _publish_change(product, previous_contribution, team)
    return product


def delete_product(user: Caller, product_id: int) -> None:
    _mark_removed(*_lock_own_product(user, product_id))


def remove_product(product_id: int) -> Product:
    """Take a product down for good. The caller has checked access."""
    company = get_record(Company, get_record(Product, product_id).company_id, lock=True)
    product = get_record(Product, product_id, lock=True)
    _mark_removed(product, list_team_roles(company.id))
    return product


def purge_products(batch_size: int) -> int:
    """Erase the text and photos of up to `batch_size` products of closed companies, and return how many."""
    statement = select(Product).filter_by(is_purge_due=True).limit(batch_size).with_for_update(skip_locked=True)
    products = db.session.scalars(statement).all()
    for product in products:
        product.title = product.description = ""
        product.hs_code = product.price_min = product.price_max = None
        product.export_country_rows = []
        product.is_purge_due = False
        # A closed company has no team to inform.
        _mark_removed(product, team=[])
    return len(products)


def _lock_own_product(user: Caller, product_id: int) -> tuple[Product, Sequence[Row]]:
    """Lock the product after its company, and return it with the company's team."""
    state = run_statement(SELECT_STATE, {"product_id": product_id}).first()
    if state is None:
        raise NotFoundError("Product", product_id)
    check_product_visible(user, state)
    company, team = lock_administered_company(user, state.company_id)
    # The lock's previous holder may have changed or removed the product.
    product = db.session.scalars(LOCK_PRODUCT, {"product_id": product_id}).unique().one()
    check_product_visible(user, product)
    # The session holds rows weakly, and would otherwise read the company again.
    product.company = company
    return product, team


def _apply_changes(user: Caller, product: Product, changes: dict[str, Any]) -> None:
    _check_price_range(product, changes)
    attributes = dict(changes)
    if (photo_ids := attributes.pop("photo_ids", None)) is not None:
        replace_media(user.id, product.photo_ids, photo_ids, "product_photo")
        _set_photos(product, photo_ids)
    assign_attributes(product, attributes)


def _detect_source_language(product: Product, author: Caller) -> None:
    product.source_lang = detect_language("\n".join(product.texts.values()), author.language)


def _check_price_range(product: Product, changes: dict[str, Any]) -> None:
    price_min, price_max = changes.get("price_min", product.price_min), changes.get("price_max", product.price_max)
    if price_min is not None and price_max is not None and price_min > price_max:
        raise InvalidFieldError("priceMax", "below_minimum_price")


def _set_photos(product: Product, photo_ids: list[str]) -> None:
    product.photo_rows = [ProductPhoto(position=index, media_id=media_id) for index, media_id in enumerate(photo_ids)]
    product.cover_photo_id = photo_ids[0] if photo_ids else None


def _mark_removed(product: Product, team: Sequence[Row]) -> None:
    """Keep the row, because messages and requests refer to it, but not its photos and translations."""
    previous_contribution = get_contribution(product)
    release_media(product.photo_ids)
    _set_photos(product, [])
    product.status = "removed"
    delete_translations("product", [product.id])
    _publish_change(product, previous_contribution, team)


def _publish_change(product: Product, previous_contribution: Contribution, team: Sequence[Row]) -> None:
    update_company_totals(product.company, previous_contribution, get_contribution(product))
    db.session.flush()
    product_changed.send(product)
    emit_records_changed([member.id for member in team], ("product", product.id), ("company", product.company_id))
