from ortak.catalogue import indexing, saved_products
from ortak.catalogue.models import ReindexJob
from ortak.catalogue.tasks import reindex_company_products
from ortak.companies.models import Company
from ortak.companies.signals import company_changed
from ortak.database import db
from ortak.products.models import Product
from ortak.products.signals import product_changed
from ortak.search.terms import UNIVERSAL_TERM
from ortak.tasks import enqueue_task
from ortak.users.models import User
from ortak.users.signals import member_changed

# The company's terms that its products have too. The universal term changes with its visibility.
INHERITED_TERM_PREFIXES = ("country:", "verified:", UNIVERSAL_TERM)


@member_changed.connect
def handle_member_changed(user: User) -> None:
    indexing.index_members([user])
    if user.is_deleted:
        saved_products.delete_saved_products(user.id)


@company_changed.connect
def handle_company_changed(company: Company) -> None:
    changed_terms = indexing.index_companies([company])
    if company.active_product_count and any(term.startswith(INHERITED_TERM_PREFIXES) for term in changed_terms):
        db.session.add(ReindexJob(company_id=company.id))
        enqueue_task(reindex_company_products)


@product_changed.connect
def handle_product_changed(product: Product) -> None:
    indexing.index_products([product])
