"""Who may read a request or an offer, and the facts from which `rules` decides what they may do."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, false, or_, select
from sqlalchemy.orm import joinedload

from ortak.database import db, get_record
from ortak.errors import NotFoundError
from ortak.trade.models import Offer, RequestMatch, TradeRequest
from ortak.trade.rules import ActionContext, check_action
from ortak.users.blocks import build_block_condition, is_blocked
from ortak.users.models import User


def get_readable_request(
    user: User, request_id: int, *, lock: bool = False
) -> tuple[TradeRequest, RequestMatch | None]:
    """Return the request and, for a supplier, its match. Anyone but the buyer and the matches gets NotFoundError."""
    request = get_record(TradeRequest, request_id, lock=lock)
    if request.company_id == user.company_id:
        return request, None
    statement = select(RequestMatch).filter_by(request_id=request_id, company_id=user.company_id)
    match = db.session.scalar(statement.options(joinedload(RequestMatch.offer)))
    if match is None:
        raise NotFoundError("TradeRequest", request_id)
    return request, match


def build_offer_reader_condition(user: User) -> ColumnElement[bool]:
    if user.company_id is None:
        return false()
    return or_(Offer.buyer_company_id == user.company_id, Offer.supplier_company_id == user.company_id)


def get_readable_offer(user: User, offer_id: int) -> Offer:
    """Return the offer to a member of one of its two companies. Anyone else gets NotFoundError."""
    offer = db.session.scalar(select(Offer).where(Offer.id == offer_id, build_offer_reader_condition(user)))
    if offer is None:
        raise NotFoundError("Offer", offer_id)
    return offer


def lock_offer(user: User, offer_id: int) -> Offer:
    """Lock the offer's request, and return the offer as the previous holder of that lock left it."""
    readable_offer = select(Offer).where(Offer.id == offer_id, build_offer_reader_condition(user))
    request_id = readable_offer.with_only_columns(Offer.request_id).scalar_subquery()
    locked_request = select(TradeRequest).where(TradeRequest.id == request_id).with_for_update()
    request = db.session.scalar(locked_request.execution_options(populate_existing=True))
    if request is None:
        raise NotFoundError("Offer", offer_id)
    statement = readable_offer.options(joinedload(Offer.latest_revision, innerjoin=True))
    offer = db.session.scalars(statement.execution_options(populate_existing=True)).one()
    offer.request = request
    return offer


def get_side(user: User, request: TradeRequest) -> str:
    return "buyer" if user.company_id == request.company_id else "supplier"


def get_counterpart_id(user: User, offer: Offer) -> int:
    """Return the id of the member with whom `user` negotiates `offer`."""
    return offer.supplier_contact_id if get_side(user, offer.request) == "buyer" else offer.request.owner_id


def find_blocked_ids(user: User, member_ids: Iterable[int]) -> set[int]:
    """Return those of `member_ids` who have a block with `user`, in either direction."""
    distinct_ids = set(member_ids)
    if not distinct_ids:
        return set()
    statement = select(User.id).where(User.id.in_(distinct_ids), build_block_condition(user.id, User.id))
    return set(db.session.scalars(statement))


def build_request_context(
    user: User, request: TradeRequest, match: RequestMatch | None, *, is_blocked: bool = False
) -> ActionContext:
    return ActionContext(
        status=request.current_status,
        side=get_side(user, request),
        is_admin=user.is_company_admin,
        is_request_active=request.is_active,
        is_blocked=is_blocked,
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
    has_block = match is not None and is_blocked(user.id, request.owner_id)
    check_action(build_request_context(user, request, match, is_blocked=has_block), action)


def check_offer_action(user: User, offer: Offer, action: str) -> None:
    has_block = is_blocked(user.id, get_counterpart_id(user, offer))
    check_action(build_offer_context(user, offer, is_blocked=has_block), action)
