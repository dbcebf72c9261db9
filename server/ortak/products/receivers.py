from sqlalchemy import update

from ortak.companies.models import Company
from ortak.companies.signals import company_hidden
from ortak.database import db
from ortak.products.models import Product


@company_hidden.connect
def remove_company_products(company: Company) -> None:
    """Take all products down in one statement. `product_changed` follows for each when the company is purged."""
    db.session.execute(update(Product).where(Product.company_id == company.id).values(status="removed"))
    company.active_product_count = 0
    company.export_country_rows = []
