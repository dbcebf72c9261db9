from sqlalchemy import bindparam, case, select
from sqlalchemy.orm import aliased

from ortak.database import run_statement
from ortak.errors import NotFoundError
from ortak.pagination import Page, paginate
from ortak.rows import Row, pack_row
from ortak.trade.access import COUNTERPART_ID, IS_BUYER, IS_READABLE_OFFER, build_reader_parameters
from ortak.trade.models import Offer, Revision, TradeRequest
from ortak.trade.rows import REQUEST_HEADING, TERMS_COLUMNS, select_offers
from ortak.trade.views import OfferView, build_offer_view, describe_decision
from ortak.users.current import Caller
from ortak.users.models import IS_VISIBLE_USER, User, pack_member

DISPLAY_RANK_BY_STATUS = {"accepted": 0, "sent": 1, "countered": 2, "rejected": 3, "withdrawn": 3}

SELECT_OWN_OFFERS = (
    select_offers(request=REQUEST_HEADING)
    .join(TradeRequest.company)
    .where(Offer.supplier_company_id == bindparam("reader_company_id"), Offer.stage == bindparam("stage"))
)
SELECT_REQUEST_OFFERS = select_offers().where(Offer.request_id == bindparam("request_id"), IS_READABLE_OFFER)

OTHER_COMPANY_ID = case((IS_BUYER, Offer.supplier_company_id), else_=Offer.buyer_company_id)
# The counterpart, or the other company's longest-serving admin once the counterpart has left it.
CONTACT = (
    select(pack_member())
    .where(User.company_id == OTHER_COMPANY_ID, User.company_role == "admin", IS_VISIBLE_USER)
    .order_by(User.id != COUNTERPART_ID, User.company_joined_at)
    .limit(1)
    .scalar_subquery()
)
Decider = aliased(User, name="deciders")
SELECT_OFFER = (
    select_offers(Offer.decided_at, request=REQUEST_HEADING, decided_by=pack_member(Decider), contact=CONTACT)
    .join(TradeRequest.company)
    .outerjoin(Decider, Offer.decided_by)
    .where(Offer.id == bindparam("offer_id"), IS_READABLE_OFFER)
)
SELECT_REVISIONS = (
    select(pack_row(Revision.id, *TERMS_COLUMNS, Revision.note, Revision.has_own_payment_terms, author=pack_member()))
    .join_from(Revision, User)
    .where(Revision.offer_id == bindparam("offer_id"))
    .order_by(Revision.n)
)


def list_own_offers(user: Caller, *, stage: str, cursor: str | None, limit: int) -> Page[OfferView]:
    sort_columns = (Offer.updated_at, Offer.id)
    parameters = build_reader_parameters(user, stage=stage)
    page = paginate(SELECT_OWN_OFFERS, *sort_columns, cursor=cursor, limit=limit, **parameters)
    return Page([build_offer_view(user, offer, offer.request) for offer in page.items], page.next_cursor)


def list_request_offers(user: Caller, request: Row) -> list[OfferView]:
    """Return the request's offers that `user` may read, the accepted one first and the declined ones last."""
    if not request.offer_count:
        return []
    offers = run_statement(SELECT_REQUEST_OFFERS, build_reader_parameters(user, request_id=request.id)).scalars()
    ordered_offers = sorted(offers, key=lambda offer: (DISPLAY_RANK_BY_STATUS[offer.status], offer.position))
    return [build_offer_view(user, offer, request) for offer in ordered_offers]


def get_offer_thread(user: Caller, offer_id: int) -> OfferView:
    """Return the offer with every revision, its decision and the other side's contact, for OfferSchema."""
    offer = run_statement(SELECT_OFFER, build_reader_parameters(user, offer_id=offer_id)).scalar()
    if offer is None:
        raise NotFoundError("Offer", offer_id)
    revisions = run_statement(SELECT_REVISIONS, {"offer_id": offer_id}).scalars().all()
    return {
        **build_offer_view(user, offer, offer.request),
        "revisions": revisions,
        "decision": describe_decision(offer),
    }
