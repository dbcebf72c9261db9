"""Who may read a request or an offer, and the facts from which `rules` decides what they may do."""

from typing import Any

from sqlalchemy import bindparam, case, or_, select
from sqlalchemy.orm import joinedload, load_only, with_expression

from ortak.database import db, get_record
from ortak.errors import NotFoundError
from ortak.rows import Row
from ortak.trade.models import Offer, RequestMatch, Revision, TradeRequest
from ortak.trade.rules import ActionContext, check_action
from ortak.users.blocks import build_block_condition
from ortak.users.current import Caller

# A member without a company binds NULL, which equals no company.
IS_BUYER = Offer.buyer_company_id == bindparam("reader_company_id")
IS_READABLE_OFFER = or_(IS_BUYER, Offer.supplier_company_id == bindparam("reader_company_id"))
# The member with whom the reader negotiates an offer.
COUNTERPART_ID = case((IS_BUYER, Offer.supplier_contact_id), else_=TradeRequest.owner_id)
HAS_COUNTERPART_BLOCK = build_block_condition(bindparam("reader_id"), COUNTERPART_ID)
HAS_OWNER_BLOCK = build_block_condition(bindparam("reader_id"), TradeRequest.owner_id)

SELECT_OFFER = select(Offer).where(Offer.id == bindparam("offer_id"), IS_READABLE_OFFER)
# What the rules, the transitions and their notifications read.
REQUEST_STATE_COLUMNS = (
    TradeRequest.company_id,
    TradeRequest.owner_id,
    TradeRequest.title,
    TradeRequest.status,
    TradeRequest.stage,
    TradeRequest.expires_at,
    TradeRequest.match_count,
    TradeRequest.offer_count,
)
LOCK_REQUESTS = (
    select(TradeRequest)
    .options(load_only(*REQUEST_STATE_COLUMNS))
    .with_for_update()
    .execution_options(populate_existing=True)
)
LOCK_REQUEST = LOCK_REQUESTS.filter_by(id=bindparam("request_id"))
LOCK_OFFER_REQUEST = LOCK_REQUESTS.filter_by(id=SELECT_OFFER.with_only_columns(Offer.request_id).scalar_subquery())
RELOAD_OFFER = (
    SELECT_OFFER.add_columns(HAS_COUNTERPART_BLOCK)
    .join(Offer.request)
    .options(joinedload(Offer.latest_revision, innerjoin=True).load_only(Revision.expires_at, Revision.payment_terms))
    .execution_options(populate_existing=True)
)
SELECT_MATCH = (
    select(RequestMatch)
    .filter_by(request_id=bindparam("request_id"), company_id=bindparam("company_id"))
    .options(
        joinedload(RequestMatch.offer).load_only(Offer.status),
        with_expression(RequestMatch.has_block, build_block_condition(bindparam("user_id"), bindparam("owner_id"))),
    )
    .execution_options(populate_existing=True)
)


def build_reader_parameters(user: Caller, **parameters: Any) -> dict[str, Any]:
    """Add to `parameters` those that the conditions of this module take."""
    return {"reader_id": user.id, "reader_company_id": user.company_id, **parameters}


def get_readable_request(
    user: Caller, request_id: int, *, lock: bool = False
) -> tuple[TradeRequest, RequestMatch | None]:
    request = get_record(TradeRequest, request_id, lock=lock)
    return request, get_reader_match(user, request)


def lock_request_state(user: Caller, request_id: int) -> tuple[TradeRequest, RequestMatch | None]:
    """Lock as `get_readable_request` does, but load only REQUEST_STATE_COLUMNS."""
    request = db.session.scalar(LOCK_REQUEST, {"request_id": request_id})
    if request is None:
        raise NotFoundError("TradeRequest", request_id)
    return request, get_reader_match(user, request)


def get_reader_match(user: Caller, request: TradeRequest) -> RequestMatch | None:
    """Return a supplier's match, or None for the buyer. Anyone else gets NotFoundError."""
    if request.company_id == user.company_id:
        return None
    match = db.session.scalar(
        SELECT_MATCH,
        {"request_id": request.id, "company_id": user.company_id, "user_id": user.id, "owner_id": request.owner_id},
    )
    if match is None:
        raise NotFoundError("TradeRequest", request.id)
    return match


def get_readable_offer(user: Caller, offer_id: int) -> Offer:
    """Return the offer to a member of one of its two companies. Anyone else gets NotFoundError."""
    offer = db.session.scalar(SELECT_OFFER, {"offer_id": offer_id, "reader_company_id": user.company_id})
    if offer is None:
        raise NotFoundError("Offer", offer_id)
    return offer


def lock_offer(user: Caller, offer_id: int) -> tuple[Offer, ActionContext]:
    """Lock the offer's request, and return the offer as the previous holder of that lock left it."""
    parameters = build_reader_parameters(user, offer_id=offer_id)
    request = db.session.scalar(LOCK_OFFER_REQUEST, parameters)
    if request is None:
        raise NotFoundError("Offer", offer_id)
    offer, has_block = db.session.execute(RELOAD_OFFER, parameters).one()
    offer.request = request
    return offer, build_offer_context(user, offer, request, is_blocked=has_block)


def get_side(user: Caller, request: TradeRequest | Row) -> str:
    return "buyer" if user.company_id == request.company_id else "supplier"


def build_request_context(user: Caller, request: TradeRequest | Row, match: RequestMatch | Row | None) -> ActionContext:
    return ActionContext(
        status=request.current_status,
        side=get_side(user, request),
        is_admin=user.is_company_admin,
        is_request_active=request.is_active,
        is_blocked=match is not None and match.has_block,
        has_offer=match is not None and match.offer is not None,
        is_dismissed=match is not None and match.stage == "dismissed",
    )


def build_offer_context(
    user: Caller, offer: Offer | Row, request: TradeRequest | Row, *, is_blocked: bool
) -> ActionContext:
    return ActionContext(
        status=offer.status,
        side=get_side(user, request),
        is_admin=user.is_company_admin,
        is_request_active=request.is_active,
        is_blocked=is_blocked,
        are_terms_expired=offer.latest_revision.is_expired,
        revision_count=offer.revision_count,
    )


def check_request_action(user: Caller, request: TradeRequest, match: RequestMatch | None, action: str) -> None:
    check_action(build_request_context(user, request, match), action)
