import logging
import time
from datetime import timedelta

from ortak.catalogue import indexing, titles
from ortak.database import commit, db
from ortak.errors import NotFoundError
from ortak.products.models import Product
from ortak.tasks import background_task
from ortak.translation.services import TranslationUnavailableError

logger = logging.getLogger(__name__)

TRANSLATION_INTERVAL = timedelta(seconds=10)
REINDEX_BATCH_SIZE = 200


@background_task(interval=timedelta(minutes=1))
def reindex_company_products() -> None:
    while indexing.advance_reindex_job(REINDEX_BATCH_SIZE):
        commit()


@background_task(interval=TRANSLATION_INTERVAL)
def translate_product_titles() -> None:
    """Index due titles in every language until the next run starts, or until one fails and is left for a retry."""
    deadline = time.monotonic() + TRANSLATION_INTERVAL.total_seconds()
    while time.monotonic() < deadline and (product_id := titles.claim_due_title()):
        try:
            titles.translate_title(product_id)
        except (TranslationUnavailableError, NotFoundError) as error:
            logger.info("The title of product %s was not translated: %s", product_id, error)
            db.session.rollback()
            return
        indexing.reindex_records(Product, Product.id == product_id, limit=1)
        titles.finish_title(product_id)
        commit()
