from datetime import timedelta

from sqlalchemy import delete, select

from ortak.clock import get_utc_now
from ortak.database import db
from ortak.notifications.models import Notification
from ortak.notifications.push import push_to_users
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
    old_ids = db.session.scalars(
        select(Notification.id).where(Notification.created_at < get_utc_now() - RETENTION).limit(batch_size)
    ).all()
    db.session.execute(delete(Notification).where(Notification.id.in_(old_ids)))
    return len(old_ids)
