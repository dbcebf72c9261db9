"""Translations of product titles, which exist only to be indexed."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import and_, bindparam, delete, insert, select

from ortak.catalogue.models import IndexedTitle
from ortak.clock import get_utc_now
from ortak.database import db, get_record, run_statement
from ortak.products.models import Product
from ortak.reference import LANGUAGES
from ortak.translation.models import Translation
from ortak.translation.services import delete_translations, translate_source
from ortak.translation.sources import Source

# Apart from the `product` source, so that indexing does not send whole descriptions to the translator.
SOURCE_TYPE = "product_title"
RETRY_DELAY = timedelta(minutes=1)

SELECT_TITLES = (
    select(IndexedTitle.product_id, IndexedTitle.title, IndexedTitle.source_lang, Translation.texts)
    .outerjoin(
        Translation, and_(Translation.source_type == SOURCE_TYPE, Translation.source_id == IndexedTitle.product_id)
    )
    .where(IndexedTitle.product_id.in_(bindparam("product_ids")))
)
INSERT_TITLE = insert(IndexedTitle)
DELETE_TITLES = delete(IndexedTitle).where(IndexedTitle.product_id.in_(bindparam("product_ids")))


def synchronise_titles(products: Sequence[Product]) -> dict[int, list[str]]:
    """Return the translations of each current title by product id, and schedule the translation of new titles.

    The translations of a former title, or of a removed product's, are deleted.
    """
    stored = _load_titles([product.id for product in products])
    current = {(product.id, product.title, product.source_lang) for product in products if product.status != "removed"}
    if outdated_ids := [product_id for product_id, _, _ in stored.keys() - current]:
        run_statement(DELETE_TITLES, {"product_ids": outdated_ids})
        delete_translations(SOURCE_TYPE, outdated_ids)
    new_titles = [
        {"product_id": product_id, "title": title, "source_lang": source_lang, "translate_at": get_utc_now()}
        for product_id, title, source_lang in current - stored.keys()
    ]
    if new_titles:
        run_statement(INSERT_TITLE, new_titles)
    return {key[0]: stored[key] for key in current & stored.keys()}


def _load_titles(product_ids: list[int]) -> dict[tuple[int, str, str], list[str]]:
    """Return the stored translations by product id, title and source language."""
    translations_by_title: dict[tuple[int, str, str], list[str]] = defaultdict(list)
    for product_id, title, source_lang, texts in run_statement(SELECT_TITLES, {"product_ids": product_ids}):
        translations_by_title[product_id, title, source_lang] += [texts["title"]] if texts else []
    return translations_by_title


def claim_due_title() -> int | None:
    """Return the id of the product that has waited longest, and postpone it in case this attempt fails."""
    now = get_utc_now()
    statement = select(IndexedTitle).where(IndexedTitle.translate_at <= now).order_by(IndexedTitle.translate_at)
    indexed_title = db.session.scalar(statement.limit(1).with_for_update(skip_locked=True))
    if indexed_title is None:
        return None
    indexed_title.translate_at = now + RETRY_DELAY
    return indexed_title.product_id


def translate_title(product_id: int) -> None:
    """Store the title in the other three languages, or raise TranslationUnavailableError. It commits."""

    def load_source() -> Source:
        indexed_title = get_record(IndexedTitle, product_id)
        return Source(indexed_title.source_lang, {"title": indexed_title.title})

    source_language = load_source().language
    for language in LANGUAGES:
        if language != source_language:
            translate_source(SOURCE_TYPE, product_id, language, load_source)


def finish_title(product_id: int) -> None:
    """End the retries, unless an edit has dropped some of the translations in the meantime."""
    if any(len(translations) >= len(LANGUAGES) - 1 for translations in _load_titles([product_id]).values()):
        get_record(IndexedTitle, product_id, lock=True).translate_at = None
