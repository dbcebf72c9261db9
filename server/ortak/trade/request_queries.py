from sqlalchemy import and_, bindparam, func, or_, select, true

from ortak.companies.models import COMPANY_SUMMARY
from ortak.database import run_statement
from ortak.errors import NotFoundError
from ortak.media.models import MEDIA_ROW, Media
from ortak.pagination import Page, paginate
from ortak.rows import pack_list, pack_row
from ortak.trade.access import HAS_OWNER_BLOCK, build_reader_parameters
from ortak.trade.models import Offer, RequestAttachment, RequestMatch, TradeRequest
from ortak.trade.offer_queries import list_request_offers
from ortak.trade.rows import REQUEST_HEADING_COLUMNS, SUPPLIER_SUMMARY, Supplier
from ortak.trade.views import RequestView, build_buyer_view, build_supplier_view
from ortak.users.current import Caller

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
MATCH = pack_row(
    RequestMatch.stage, RequestMatch.is_new, offer=pack_row(Offer.id, Offer.status), has_block=HAS_OWNER_BLOCK
)
FIRST_SUPPLIERS = pack_list(
    SUPPLIER_SUMMARY,
    Offer.request_id == TradeRequest.id,
    Offer.position <= SHOWN_SUPPLIER_COUNT,
    Supplier.id == Offer.supplier_company_id,
    order_by=Offer.position,
)
ATTACHMENTS = pack_list(
    MEDIA_ROW,
    RequestAttachment.request_id == TradeRequest.id,
    Media.id == RequestAttachment.media_id,
    order_by=RequestAttachment.position,
)
IS_OWN_REQUEST = TradeRequest.company_id == bindparam("reader_company_id")
IS_OWN_MATCH = RequestMatch.company_id == bindparam("reader_company_id")

SELECT_REQUEST = (
    select(
        pack_row(
            TradeRequest.id,
            *REQUEST_SUMMARY_COLUMNS,
            *PROGRESS_COLUMNS,
            TradeRequest.description,
            TradeRequest.published_at,
            company=COMPANY_SUMMARY,
            attachments=ATTACHMENTS,
            match=MATCH,
        )
    )
    .select_from(TradeRequest)
    .join(TradeRequest.company)
    .outerjoin(RequestMatch, and_(RequestMatch.request_id == TradeRequest.id, IS_OWN_MATCH))
    .outerjoin(RequestMatch.offer)
    .where(TradeRequest.id == bindparam("request_id"), or_(IS_OWN_REQUEST, IS_OWN_MATCH))
)
SELECT_OWN_REQUESTS = (
    select(
        pack_row(
            TradeRequest.id,
            *REQUEST_SUMMARY_COLUMNS,
            *PROGRESS_COLUMNS,
            company=COMPANY_SUMMARY,
            first_suppliers=FIRST_SUPPLIERS,
        )
    )
    .select_from(TradeRequest)
    .join(TradeRequest.company)
    .where(IS_OWN_REQUEST, TradeRequest.stage == bindparam("stage"))
)
SELECT_INCOMING = (
    select(pack_row(TradeRequest.id, *REQUEST_SUMMARY_COLUMNS, company=COMPANY_SUMMARY, match=MATCH))
    .join_from(RequestMatch, TradeRequest)
    .join(TradeRequest.company)
    .outerjoin(RequestMatch.offer)
    .where(IS_OWN_MATCH)
)
SELECT_NEW_INCOMING = SELECT_INCOMING.where(RequestMatch.is_new == true())
SELECT_STAGE_INCOMING = SELECT_INCOMING.where(RequestMatch.stage == bindparam("stage"))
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


def list_own_requests(user: Caller, *, stage: str, cursor: str | None, limit: int) -> Page[RequestView]:
    sort_columns = (TradeRequest.updated_at, TradeRequest.id)
    parameters = build_reader_parameters(user, stage=stage)
    page = paginate(SELECT_OWN_REQUESTS, *sort_columns, cursor=cursor, limit=limit, **parameters)
    return Page([build_buyer_view(user, request, request.first_suppliers) for request in page.items], page.next_cursor)


def list_incoming_requests(user: Caller, *, stage: str, cursor: str | None, limit: int) -> Page[RequestView]:
    statement = SELECT_NEW_INCOMING if stage == "new" else SELECT_STAGE_INCOMING
    sort_columns = (RequestMatch.matched_at, RequestMatch.request_id)
    page = paginate(statement, *sort_columns, cursor=cursor, limit=limit, **build_reader_parameters(user, stage=stage))
    return Page([build_supplier_view(user, request) for request in page.items], page.next_cursor)


def get_request_view(user: Caller, request_id: int) -> RequestView:
    """Return the request with the offers that `user` may read: all for the buyer, and its own for a supplier."""
    request = run_statement(SELECT_REQUEST, build_reader_parameters(user, request_id=request_id)).scalar()
    if request is None:
        raise NotFoundError("TradeRequest", request_id)
    offers = list_request_offers(user, request)
    if request.match:
        return {**build_supplier_view(user, request), "offers": offers}
    first_suppliers = [offer["supplier"] for offer in offers if offer["position"] <= SHOWN_SUPPLIER_COUNT]
    return {**build_buyer_view(user, request, first_suppliers), "offers": offers}


def count_pending_actions(user: Caller) -> dict[str, int]:
    """Count, for each segment of the Trade tab, the entries that wait for the member's company."""
    return run_statement(SELECT_PENDING_COUNTS, {"company_id": user.company_id}).one()._asdict()
