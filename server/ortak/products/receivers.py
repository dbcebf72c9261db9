from sqlalchemy import update

from ortak.companies.models import Company
from ortak.companies.signals import company_hidden
from ortak.database import db
from ortak.products.models import Product
from ortak.products.queries import get_visible_product
from ortak.products.tasks import purge_closed_company_products
from ortak.tasks import enqueue_task
from ortak.translation.sources import Source, register_source
from ortak.users.current import Caller


@register_source("product")
def load_product_source(reader: Caller, product_id: int) -> Source:
    product = get_visible_product(reader, product_id)
    return Source(product.source_lang, product.texts)


@company_hidden.connect
def remove_company_products(company: Company) -> None:
    """Take all products down in one statement. The purge task sends `product_changed` for each."""
    db.session.execute(update(Product).filter_by(company_id=company.id).values(status="removed", is_purge_due=True))
    company.active_product_count = 0
    company.export_country_rows = []
    enqueue_task(purge_closed_company_products)
