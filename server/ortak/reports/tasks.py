from datetime import timedelta

from ortak.reports import snapshots
from ortak.tasks import background_task, process_in_batches


@background_task(interval=timedelta(hours=6))
def delete_expired_snapshots() -> None:
    process_in_batches(snapshots.delete_expired_snapshots)
