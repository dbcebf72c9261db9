from datetime import timedelta

from sqlalchemy import select

from ortak.calls.models import Call
from ortak.calls.transitions import lock_call
from ortak.clock import get_utc_now
from ortak.database import commit, db
from ortak.tasks import background_task, process_in_batches


@background_task(queue="realtime")
def expire_call(call_id: int) -> None:
    """Mark a call missed at its deadline. It does nothing to a call that was answered or has finished."""
    if call := db.session.get(Call, call_id):
        lock_call(call)


@background_task(interval=timedelta(seconds=5), queue="realtime")
def expire_overdue_calls() -> None:
    """Finish the calls whose participant has vanished, and those whose `expire_call` task was lost."""
    process_in_batches(_expire_batch)


def _expire_batch(batch_size: int) -> int:
    calls = db.session.scalars(select(Call).where(Call.expires_at <= get_utc_now()).limit(batch_size)).all()
    for call in calls:
        lock_call(call)
        commit()
    return len(calls)
