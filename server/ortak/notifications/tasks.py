from datetime import timedelta

from ortak.clock import get_utc_now
from ortak.notifications.models import Notification
from ortak.notifications.push import push_to_users
from ortak.notifications.removal import delete_notifications
from ortak.tasks import background_task, process_in_batches

RETENTION = timedelta(days=180)
# Redis hands out the tasks of a killed worker again after an hour, when a push is stale or already sent.
PUSH_LIFETIME_SECONDS = 600


@background_task(queue="realtime", expires=PUSH_LIFETIME_SECONDS)
def send_pushes(user_ids: list[int], kind_name: str, link: str, parameters: dict[str, str]) -> None:
    push_to_users(user_ids, kind_name, link, parameters)


@background_task(interval=timedelta(hours=1))
def delete_old_notifications() -> None:
    process_in_batches(_delete_old_batch, batch_size=1000)


def _delete_old_batch(batch_size: int) -> int:
    return len(delete_notifications(Notification.created_at < get_utc_now() - RETENTION, batch_size))
