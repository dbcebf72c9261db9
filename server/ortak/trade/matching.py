from sqlalchemy import bindparam, exists, insert, select

from ortak.clock import get_utc_now
from ortak.database import db, run_statement
from ortak.trade import delivery, notifications
from ortak.trade.listings import MAX_MATCH_COUNT, rotate_suppliers, select_suppliers
from ortak.trade.models import RequestMatch, SupplierListing, TradeRequest

SELECT_MATCHED_IDS = select(RequestMatch.company_id).filter_by(request_id=bindparam("request_id"))
INSERT_MATCH = insert(RequestMatch)


def match_suppliers(request: TradeRequest) -> None:
    """Fill the free slots of a locked, active request with qualifying suppliers, and notify them."""
    assert request.sector is not None
    assert request.delivery_country is not None
    matched_ids = run_statement(SELECT_MATCHED_IDS, {"request_id": request.id}).scalars().all()
    company_ids = sorted(
        select_suppliers(
            request.sector,
            request.delivery_country,
            excluded_ids=[request.company_id, *matched_ids],
            preferred_company_id=request.preferred_company_id,
            limit=MAX_MATCH_COUNT - len(matched_ids),
        )
    )
    if company_ids:
        match_values = {"request_id": request.id, "matched_at": get_utc_now()}
        run_statement(INSERT_MATCH, [{"company_id": id_, **match_values} for id_ in company_ids])
        rotate_suppliers(request.sector, request.delivery_country, company_ids)
        request.match_count = len(matched_ids) + len(company_ids)
        delivery.notify_of_request(request, notifications.REQUEST_MATCHED, company_ids)
    delivery.emit_request_changed(request, [request.company_id, *matched_ids, *company_ids])


def match_open_requests(company_id: int, batch_size: int) -> int:
    """Match up to `batch_size` active requests that have a free slot and lack this supplier. Return how many."""
    sectors = db.session.scalars(select(SupplierListing.sector).filter_by(company_id=company_id).distinct()).all()
    statement = select(TradeRequest).where(
        TradeRequest.stage == "active",
        TradeRequest.sector.in_(sectors),
        TradeRequest.match_count < MAX_MATCH_COUNT,
        TradeRequest.expires_at > get_utc_now(),
        TradeRequest.company_id != company_id,
        ~exists().where(RequestMatch.request_id == TradeRequest.id, RequestMatch.company_id == company_id),
    )
    requests = db.session.scalars(statement.limit(batch_size).with_for_update(skip_locked=True)).all()
    for request in requests:
        match_suppliers(request)
    return len(requests)
