from collections.abc import Sequence
from datetime import timedelta
from functools import partial

from sqlalchemy import ColumnElement, delete, select

from ortak.clock import get_utc_now
from ortak.database import commit, db
from ortak.tasks import background_task, process_in_batches
from ortak.trade import delivery, notifications
from ortak.trade.matching import match_open_requests
from ortak.trade.models import NewSupplier, TradeRequest
from ortak.trade.transitions import end_request

BATCH_SIZE = 20
REMINDER_LEAD_TIME = timedelta(days=1)
# Longer than any transaction that may have read the listings just before the supplier's were committed.
SECOND_MATCH_DELAY = timedelta(minutes=1)


@background_task(interval=timedelta(minutes=1))
def expire_requests() -> None:
    process_in_batches(_expire_batch, BATCH_SIZE)


@background_task(interval=timedelta(minutes=10))
def remind_buyers() -> None:
    process_in_batches(_remind_batch, BATCH_SIZE)


@background_task()
def match_new_supplier(company_id: int) -> None:
    process_in_batches(partial(match_open_requests, company_id), BATCH_SIZE)


@background_task(interval=timedelta(minutes=1))
def recheck_new_suppliers() -> None:
    """Match each new supplier again, in case its task was lost or a request was being written at that moment."""
    statement = select(NewSupplier).where(NewSupplier.created_at <= get_utc_now() - SECOND_MATCH_DELAY)
    for new_supplier in db.session.scalars(statement.order_by(NewSupplier.id).limit(1000)).all():
        process_in_batches(partial(match_open_requests, new_supplier.company_id), BATCH_SIZE)
        db.session.execute(delete(NewSupplier).filter_by(id=new_supplier.id))
        commit()


def _expire_batch(batch_size: int) -> int:
    requests = _lock_requests(batch_size, TradeRequest.stage == "active", TradeRequest.expires_at <= get_utc_now())
    for request in requests:
        end_request(request, "expired")
    return len(requests)


def _remind_batch(batch_size: int) -> int:
    now = get_utc_now()
    requests = _lock_requests(
        batch_size,
        TradeRequest.status == "negotiating",
        TradeRequest.reminded_at.is_(None),
        TradeRequest.expires_at.between(now, now + REMINDER_LEAD_TIME),
        TradeRequest.undecided_offer_count > 0,
    )
    for request in requests:
        request.reminded_at = now
        delivery.notify_of_request(request, notifications.DEADLINE_NEAR, [request.company_id])
    return len(requests)


def _lock_requests(batch_size: int, *conditions: ColumnElement[bool]) -> Sequence[TradeRequest]:
    statement = select(TradeRequest).where(*conditions).limit(batch_size)
    return db.session.scalars(statement.with_for_update(skip_locked=True)).all()
