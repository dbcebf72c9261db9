"""Who may read a request or an offer, and the facts from which `rules` decides what they may do."""

from collections.abc import Iterable

from sqlalchemy import bindparam, or_, select
from sqlalchemy.orm import joinedload, with_expression

from ortak.database import db, get_record
from ortak.errors import NotFoundError
from ortak.trade.models import Offer, RequestMatch, TradeRequest
from ortak.trade.rules import ActionContext, check_action
from ortak.users.blocks import build_block_condition, is_blocked
from ortak.users.models import User

# A member without a company binds NULL, which equals no company.
IS_READABLE_OFFER = or_(
    Offer.buyer_company_id == bindparam("reader_company_id"),
    Offer.supplier_company_id == bindparam("reader_company_id"),
)
SELECT_OFFER = select(Offer).where(Offer.id == bindparam("offer_id"), IS_READABLE_OFFER)
LOCK_OFFER_REQUEST = (
    select(TradeRequest)
    .where(TradeRequest.id == SELECT_OFFER.with_only_columns(Offer.request_id).scalar_subquery())
    .with_for_update()
    .execution_options(populate_existing=True)
)
RELOAD_OFFER = SELECT_OFFER.options(joinedload(Offer.latest_revision, innerjoin=True)).execution_options(
    populate_existing=True
)
SELECT_MATCH = (
    select(RequestMatch)
    .filter_by(request_id=bindparam("request_id"), company_id=bindparam("company_id"))
    .options(
        joinedload(RequestMatch.offer),
        with_expression(RequestMatch.has_block, build_block_condition(bindparam("user_id"), bindparam("owner_id"))),
    )
    .execution_options(populate_existing=True)
)
SELECT_BLOCKED_IDS = select(User.id).where(
    User.id.in_(bindparam("member_ids")), build_block_condition(bindparam("user_id"), User.id)
)


def get_readable_request(
    user: User, request_id: int, *, lock: bool = False
) -> tuple[TradeRequest, RequestMatch | None]:
    request = get_record(TradeRequest, request_id, lock=lock)
    return request, get_reader_match(user, request)


def get_reader_match(user: User, request: TradeRequest) -> RequestMatch | None:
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


def get_readable_offer(user: User, offer_id: int) -> Offer:
    """Return the offer to a member of one of its two companies. Anyone else gets NotFoundError."""
    offer = db.session.scalar(SELECT_OFFER, {"offer_id": offer_id, "reader_company_id": user.company_id})
    if offer is None:
        raise NotFoundError("Offer", offer_id)
    return offer


def lock_offer(user: User, offer_id: int) -> Offer:
    """Lock the offer's request, and return the offer as the previous holder of that lock left it."""
    parameters = {"offer_id": offer_id, "reader_company_id": user.company_id}
    request = db.session.scalar(LOCK_OFFER_REQUEST, parameters)
    if request is None:
        raise NotFoundError("Offer", offer_id)
    offer = db.session.scalars(RELOAD_OFFER, parameters).one()
    offer.request = request
    return offer


def get_side(user: User, request: TradeRequest) -> str:
    return "buyer" if user.company_id == request.company_id else "supplier"


def get_counterpart_id(user: User, offer: Offer) -> int:
    """Return the id of the member with whom `user` negotiates `offer`."""
    return offer.supplier_contact_id if get_side(user, offer.request) == "buyer" else offer.request.owner_id


def find_blocked_ids(user: User, member_ids: Iterable[int]) -> set[int]:
    """Return those of `member_ids` who have a block with `user`, in either direction."""
    distinct_ids = sorted(set(member_ids))
    if not distinct_ids:
        return set()
    return set(db.session.scalars(SELECT_BLOCKED_IDS, {"user_id": user.id, "member_ids": distinct_ids}))


def build_request_context(user: User, request: TradeRequest, match: RequestMatch | None) -> ActionContext:
    return ActionContext(
        status=request.current_status,
        side=get_side(user, request),
        is_admin=user.is_company_admin,
        is_request_active=request.is_active,
        is_blocked=match is not None and match.has_block,
        has_offer=match is not None and match.offer is not None,
        is_dismissed=match is not None and match.stage == "dismissed",
    )


def build_offer_context(user: User, offer: Offer, *, is_blocked: bool) -> ActionContext:
    return ActionContext(
        status=offer.status,
        side=get_side(user, offer.request),
        is_admin=user.is_company_admin,
        is_request_active=offer.request.is_active,
        is_blocked=is_blocked,
        are_terms_expired=offer.latest_revision.is_expired,
        revision_count=offer.revision_count,
    )


def check_request_action(user: User, request: TradeRequest, match: RequestMatch | None, action: str) -> None:
    check_action(build_request_context(user, request, match), action)


def check_offer_action(user: User, offer: Offer, action: str) -> None:
    has_block = is_blocked(user.id, get_counterpart_id(user, offer))
    check_action(build_offer_context(user, offer, is_blocked=has_block), action)
