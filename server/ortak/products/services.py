"""Creating, editing and removing a product."""

from typing import Any

from sqlalchemy import bindparam, select

from ortak.companies.access import get_administered_company_id, list_team_ids, lock_administered_company
from ortak.companies.models import Company
from ortak.database import assign_attributes, db, get_record
from ortak.errors import InvalidFieldError
from ortak.media.services import release_media, replace_media
from ortak.products.models import Product, ProductPhoto
from ortak.products.queries import check_product_visible
from ortak.products.signals import product_changed
from ortak.products.totals import NO_CONTRIBUTION, Contribution, get_contribution, update_company_totals
from ortak.realtime import emit_records_changed
from ortak.translation.detection import detect_language
from ortak.translation.services import delete_translations
from ortak.users.models import User

SELECT_CREATED_PRODUCT = select(Product).filter_by(company_id=bindparam("company_id"), client_id=bindparam("client_id"))


def create_product(user: User, values: dict[str, Any]) -> Product:
    """Add a product to the company of `user`. A repeated `client_id` updates the product that it created."""
    company = lock_administered_company(user, get_administered_company_id(user))
    existing_product = db.session.scalar(
        SELECT_CREATED_PRODUCT, {"company_id": company.id, "client_id": values["client_id"]}
    )
    if existing_product:
        return update_product(user, existing_product.id, values)

    product = Product(company=company, description="", sector=company.sectors[0], export_country_rows=[])
    _apply_changes(user, product, values)
    _detect_source_language(product, user)
    db.session.add(product)
    _publish_change(product, NO_CONTRIBUTION)
    return product


def update_product(user: User, product_id: int, changes: dict[str, Any]) -> Product:
    product = _lock_own_product(user, product_id)
    previous_contribution, previous_texts = get_contribution(product), product.texts
    _apply_changes(user, product, changes)
    if product.texts != previous_texts:
        _detect_source_language(product, user)
        delete_translations("product", [product.id])
    _publish_change(product, previous_contribution)
    return product


def delete_product(user: User, product_id: int) -> None:
    _mark_removed(_lock_own_product(user, product_id))


def remove_product(product_id: int) -> Product:
    """Take a product down for good. The caller has checked access."""
    get_record(Company, get_record(Product, product_id).company_id, lock=True)
    product = get_record(Product, product_id, lock=True)
    _mark_removed(product)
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
        _mark_removed(product)
    return len(products)


def _lock_own_product(user: User, product_id: int) -> Product:
    product = get_record(Product, product_id)
    check_product_visible(user, product)
    company = lock_administered_company(user, product.company_id)
    # The lock's previous holder may have changed or removed the product.
    product = get_record(Product, product_id, lock=True)
    check_product_visible(user, product)
    # The session holds rows weakly, and would otherwise read the company again.
    product.company = company
    return product


def _apply_changes(user: User, product: Product, changes: dict[str, Any]) -> None:
    _check_price_range(product, changes)
    attributes = dict(changes)
    if (photo_ids := attributes.pop("photo_ids", None)) is not None:
        replace_media(user.id, [row.media_id for row in product.photo_rows], photo_ids, "product_photo")
        _set_photos(product, photo_ids)
    assign_attributes(product, attributes)


def _detect_source_language(product: Product, author: User) -> None:
    product.source_lang = detect_language("\n".join(product.texts.values()), author.language)


def _check_price_range(product: Product, changes: dict[str, Any]) -> None:
    price_min, price_max = changes.get("price_min", product.price_min), changes.get("price_max", product.price_max)
    if price_min is not None and price_max is not None and price_min > price_max:
        raise InvalidFieldError("priceMax", "below_minimum_price")


def _set_photos(product: Product, photo_ids: list[str]) -> None:
    product.photo_rows = [ProductPhoto(position=index, media_id=media_id) for index, media_id in enumerate(photo_ids)]
    product.cover_photo_id = photo_ids[0] if photo_ids else None


def _mark_removed(product: Product) -> None:
    """Keep the row, because messages and requests refer to it, but not its photos and translations."""
    previous_contribution = get_contribution(product)
    release_media([row.media_id for row in product.photo_rows])
    _set_photos(product, [])
    product.status = "removed"
    delete_translations("product", [product.id])
    _publish_change(product, previous_contribution)


def _publish_change(product: Product, previous_contribution: Contribution) -> None:
    db.session.flush()
    # New photo rows would load their media one by one. Reloaded, they take one statement.
    db.session.expire(product, ["photo_rows"])
    update_company_totals(product.company, previous_contribution, get_contribution(product))
    product_changed.send(product)
    emit_records_changed(list_team_ids(product.company_id), ("product", product.id), ("company", product.company_id))
