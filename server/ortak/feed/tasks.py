from datetime import timedelta

from ortak.feed.removal import purge_expired_posts
from ortak.tasks import background_task, process_in_batches


@background_task(interval=timedelta(minutes=10), time_limit_seconds=500)
def delete_expired_posts() -> None:
    process_in_batches(purge_expired_posts)
