from datetime import timedelta

from ortak.clock import get_utc_now
from ortak.notifications.models import Notification
from ortak.notifications.removal import delete_notifications
from ortak.tasks import background_task, process_in_batches

RETENTION = timedelta(days=180)


@background_task(interval=timedelta(hours=1))
def delete_old_notifications() -> None:
    process_in_batches(_delete_old_batch, batch_size=1000)


def _delete_old_batch(batch_size: int) -> int:
    return len(delete_notifications(Notification.created_at < get_utc_now() - RETENTION, batch_size))
