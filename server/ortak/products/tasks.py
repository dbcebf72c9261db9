from datetime import timedelta

from ortak.products.services import purge_products
from ortak.tasks import background_task, process_in_batches


@background_task(interval=timedelta(hours=1), time_limit_seconds=600)
def purge_closed_company_products() -> None:
    process_in_batches(purge_products)
