"""What happens to the requests and offers of a company that has lost its last member or was removed."""

from sqlalchemy import delete, select

from ortak.database import db, get_record
from ortak.trade.models import UNDECIDED_OFFER_STATUSES, Offer, RequestMatch, TradeRequest
from ortak.trade.offer_services import record_withdrawal
from ortak.trade.request_services import delete_request_row
from ortak.trade.transitions import end_request


def end_company_trade(company_id: int) -> None:
    """Close the company's active requests, and withdraw its undecided offers that could still be accepted."""
    active_requests = select(TradeRequest).filter_by(company_id=company_id, stage="active").with_for_update()
    for request in db.session.scalars(active_requests.execution_options(populate_existing=True)).all():
        end_request(request, "closed")

    # An expired request can be extended, which would revive its offers.
    undecided_offers = (
        select(Offer)
        .join(Offer.request)
        .where(Offer.supplier_company_id == company_id, Offer.status.in_(UNDECIDED_OFFER_STATUSES))
        .where(TradeRequest.status != "closed")
        .order_by(Offer.request_id)
    )
    for offer in db.session.scalars(undecided_offers).all():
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
