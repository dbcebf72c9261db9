"""What happens to the requests and offers of a company that has lost its last member or was removed."""

from sqlalchemy import bindparam, delete, select

from ortak.database import db, get_record
from ortak.trade.access import LOCK_REQUESTS
from ortak.trade.models import IS_UNDECIDED_OFFER, UNDECIDED_OFFER_STATUSES, Offer, RequestMatch, TradeRequest
from ortak.trade.offer_services import record_withdrawal
from ortak.trade.request_services import delete_request_row
from ortak.trade.transitions import end_request

LOCK_ACTIVE_REQUESTS = LOCK_REQUESTS.filter_by(company_id=bindparam("company_id"), stage="active")
# An expired request can be extended, which would revive its offers.
SELECT_UNDECIDED_OFFERS = (
    select(Offer)
    .join(Offer.request)
    .where(Offer.supplier_company_id == bindparam("company_id"), IS_UNDECIDED_OFFER, TradeRequest.status != "closed")
    .order_by(Offer.request_id)
)


def end_company_trade(company_id: int) -> None:
    """Close the company's active requests, and withdraw its undecided offers that could still be accepted."""
    for request in db.session.scalars(LOCK_ACTIVE_REQUESTS, {"company_id": company_id}).all():
        end_request(request, "closed")

    for offer in db.session.scalars(SELECT_UNDECIDED_OFFERS, {"company_id": company_id}).all():
        get_record(TradeRequest, offer.request_id, lock=True)
        db.session.refresh(offer)
        if offer.status in UNDECIDED_OFFER_STATUSES:
            record_withdrawal(offer, actor=None)


def delete_unanswered_requests(company_id: int, batch_size: int) -> int:
    """Delete up to `batch_size` of the company's drafts and requests without offers, and return how many."""
    statement = select(TradeRequest).filter_by(company_id=company_id, offer_count=0).limit(batch_size)
    requests = db.session.scalars(statement.with_for_update()).all()
    for request in requests:
        db.session.execute(delete(RequestMatch).filter_by(request_id=request.id))
        delete_request_row(request)
    return len(requests)
