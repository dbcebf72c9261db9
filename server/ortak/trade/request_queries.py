from collections import defaultdict
from typing import Any

from sqlalchemy import bindparam, func, select, true
from sqlalchemy.orm import contains_eager, joinedload, load_only, with_expression

from ortak.companies.models import COMPANY_SUMMARY_COLUMNS, Company
from ortak.database import db
from ortak.errors import NotFoundError
from ortak.pagination import Page, paginate
from ortak.trade.access import get_reader_match
from ortak.trade.models import Offer, RequestMatch, TradeRequest
from ortak.trade.offer_queries import REQUEST_HEADING_COLUMNS, list_request_offers
from ortak.trade.views import RequestView, create_buyer_view, create_supplier_view
from ortak.users.blocks import build_block_condition
from ortak.users.models import User

SHOWN_SUPPLIER_COUNT = 3

# What TradeRequestSummarySchema reads for either side, and what only the buyer's `progress` reads.
REQUEST_SUMMARY_COLUMNS = (
    *REQUEST_HEADING_COLUMNS,
    TradeRequest.sector,
    TradeRequest.quantity,
    TradeRequest.target_price,
    TradeRequest.delivery_country,
    TradeRequest.source_lang,
)
PROGRESS_COLUMNS = (
    TradeRequest.match_count,
    TradeRequest.offer_count,
    TradeRequest.sent_offer_count,
    TradeRequest.lowest_price,
    TradeRequest.lowest_price_currency,
    TradeRequest.preferred_company_id,
)
LOAD_BUYER = joinedload(TradeRequest.company, innerjoin=True).load_only(*COMPANY_SUMMARY_COLUMNS)

SELECT_REQUEST = (
    select(TradeRequest)
    .filter_by(id=bindparam("request_id"))
    .options(LOAD_BUYER, joinedload(TradeRequest.attachment_rows))
)
SELECT_OWN_REQUESTS = (
    select(TradeRequest)
    .filter_by(company_id=bindparam("company_id"), stage=bindparam("stage"))
    .options(load_only(*REQUEST_SUMMARY_COLUMNS, *PROGRESS_COLUMNS), LOAD_BUYER)
)
SELECT_MATCHES = (
    select(RequestMatch)
    .join(RequestMatch.request)
    .where(RequestMatch.company_id == bindparam("company_id"))
    .options(
        with_expression(RequestMatch.has_block, build_block_condition(bindparam("user_id"), TradeRequest.owner_id)),
        load_only(RequestMatch.stage, RequestMatch.is_new),
        contains_eager(RequestMatch.request).options(load_only(*REQUEST_SUMMARY_COLUMNS), LOAD_BUYER),
        joinedload(RequestMatch.offer).load_only(Offer.status),
    )
)
SELECT_NEW_MATCHES = SELECT_MATCHES.where(RequestMatch.is_new == true())
SELECT_STAGE_MATCHES = SELECT_MATCHES.where(RequestMatch.stage == bindparam("stage"))
SELECT_FIRST_SUPPLIERS = (
    select(Offer.request_id, Company)
    .join(Offer.supplier)
    .where(Offer.request_id.in_(bindparam("request_ids")), Offer.position <= SHOWN_SUPPLIER_COUNT)
    .order_by(Offer.request_id, Offer.position)
    .options(load_only(*COMPANY_SUMMARY_COLUMNS))
)
PENDING_CONDITIONS = {
    "request_count": (
        TradeRequest.company_id == bindparam("company_id"),
        TradeRequest.stage == "active",
        TradeRequest.sent_offer_count > 0,
    ),
    "incoming_count": (RequestMatch.company_id == bindparam("company_id"), RequestMatch.is_new),
    "offer_count": (
        Offer.supplier_company_id == bindparam("company_id"),
        Offer.stage == "active",
        Offer.status == "countered",
    ),
}
SELECT_PENDING_COUNTS = select(
    *(
        select(func.count()).where(*conditions).scalar_subquery().label(name)
        for name, conditions in PENDING_CONDITIONS.items()
    )
)


def list_own_requests(user: User, *, stage: str, cursor: str | None, limit: int) -> Page[RequestView]:
    sort_columns = (TradeRequest.updated_at, TradeRequest.id)
    page = paginate(
        SELECT_OWN_REQUESTS, *sort_columns, cursor=cursor, limit=limit, company_id=user.company_id, stage=stage
    )
    suppliers = _load_first_suppliers([request.id for request in page.items if request.offer_count])
    return Page([create_buyer_view(user, request, suppliers[request.id]) for request in page.items], page.next_cursor)


def list_incoming_requests(user: User, *, stage: str, cursor: str | None, limit: int) -> Page[RequestView]:
    statement = SELECT_NEW_MATCHES if stage == "new" else SELECT_STAGE_MATCHES
    sort_columns = (RequestMatch.matched_at, RequestMatch.request_id)
    parameters: dict[str, Any] = {"user_id": user.id, "company_id": user.company_id, "stage": stage}
    page = paginate(statement, *sort_columns, cursor=cursor, limit=limit, **parameters)
    return Page([create_supplier_view(user, match) for match in page.items], page.next_cursor)


def get_request_view(user: User, request_id: int) -> RequestView:
    """Return the request with the offers that `user` may read: all for the buyer, and its own for a supplier."""
    request = db.session.scalars(SELECT_REQUEST, {"request_id": request_id}).unique().one_or_none()
    if request is None:
        raise NotFoundError("TradeRequest", request_id)
    match = get_reader_match(user, request)
    offers = list_request_offers(user, request)
    if match:
        view = create_supplier_view(user, match)
    else:
        first_suppliers = [offer.supplier for offer in offers if offer.position <= SHOWN_SUPPLIER_COUNT]
        view = create_buyer_view(user, request, first_suppliers)
    view.offers = offers
    return view


def count_pending_actions(user: User) -> dict[str, int]:
    """Count, for each segment of the Trade tab, the entries that wait for the member's company."""
    return dict(db.session.execute(SELECT_PENDING_COUNTS, {"company_id": user.company_id}).mappings().one())


def _load_first_suppliers(request_ids: list[int]) -> defaultdict[int, list[Company]]:
    suppliers: defaultdict[int, list[Company]] = defaultdict(list)
    if request_ids:
        for request_id, company in db.session.execute(SELECT_FIRST_SUPPLIERS, {"request_ids": request_ids}):
            suppliers[request_id].append(company)
    return suppliers
