from datetime import timedelta
from functools import partial

from celery.schedules import crontab
from sqlalchemy import select

from ortak.clock import get_utc_now
from ortak.database import db
from ortak.deletion import purge
from ortak.deletion.models import PendingPurge
from ortak.notifications.removal import purge_notifications_about
from ortak.tasks import background_task, enqueue_task, process_in_batches

# Longer than any request or upload that can have been under way at the deletion.
PURGE_DELAY = timedelta(hours=1)


# A time of day, because an interval of a day would start anew whenever the scheduler loses its state file.
@background_task(interval=crontab(hour=1, minute=0))
def purge_deleted_accounts() -> None:
    """Queue one task per account, so that a failure or a timeout delays no other account."""
    statement = select(PendingPurge.user_id).where(PendingPurge.created_at <= get_utc_now() - PURGE_DELAY)
    for user_id in db.session.scalars(statement):
        enqueue_task(purge_account, user_id)


@background_task(time_limit_seconds=1800)
def purge_account(user_id: int) -> None:
    purge.purge_account(user_id)


@background_task(time_limit_seconds=600)
def delete_notifications_about_member(user_id: int) -> None:
    """Delete the notifications beyond the batch that the deletion itself removed."""
    process_in_batches(partial(purge_notifications_about, user_id))
