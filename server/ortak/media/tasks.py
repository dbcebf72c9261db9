from datetime import timedelta

from ortak.media import services
from ortak.tasks import background_task, process_in_batches


@background_task(interval=timedelta(minutes=10))
def delete_expired_media() -> None:
    process_in_batches(services.delete_expired_media)
