from collections.abc import Sequence

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload, lazyload, load_only, undefer

from ortak.companies.models import COMPANY_SUMMARY_COLUMNS
from ortak.database import db
from ortak.errors import NotFoundError
from ortak.pagination import Page, paginate
from ortak.trade.access import IS_READABLE_OFFER, find_blocked_ids, get_counterpart_id
from ortak.trade.models import Offer, Revision, TradeRequest
from ortak.trade.views import OfferView
from ortak.users.models import IS_VISIBLE_USER, MEMBER_SUMMARY_COLUMNS, User

DISPLAY_RANK_BY_STATUS = {"accepted": 0, "sent": 1, "countered": 2, "rejected": 3, "withdrawn": 3}

# What RequestHeadingSchema and the rules read.
REQUEST_HEADING_COLUMNS = (
    TradeRequest.company_id,
    TradeRequest.owner_id,
    TradeRequest.title,
    TradeRequest.unit,
    TradeRequest.currency,
    TradeRequest.status,
    TradeRequest.stage,
    TradeRequest.deadline,
    TradeRequest.expires_at,
)

# What OfferSummarySchema and the rules read.
OFFER_SUMMARY_COLUMNS = (
    Offer.request_id,
    Offer.position,
    Offer.supplier_contact_id,
    Offer.status,
    Offer.revision_count,
    Offer.updated_at,
    Offer.payment_terms_revision_id,
    Offer.payment_terms_lang,
)
# What TermsSchema reads.
TERMS_COLUMNS = (
    Revision.n,
    Revision.side,
    Revision.unit_price,
    Revision.currency,
    Revision.quantity,
    Revision.lead_time_days,
    Revision.incoterm,
    Revision.incoterm_location,
    Revision.payment_terms,
    Revision.valid_until,
    Revision.expires_at,
    Revision.source_lang,
    Revision.created_at,
)

LOAD_SUPPLIER = joinedload(Offer.supplier, innerjoin=True).load_only(*COMPANY_SUMMARY_COLUMNS)
LOAD_LATEST_TERMS = joinedload(Offer.latest_revision, innerjoin=True).load_only(*TERMS_COLUMNS)
LOAD_REQUEST_HEADING = (
    joinedload(Offer.request, innerjoin=True)
    .load_only(*REQUEST_HEADING_COLUMNS)
    .joinedload(TradeRequest.company, innerjoin=True)
    .load_only(*COMPANY_SUMMARY_COLUMNS)
)
SELECT_OFFER_ENTRIES = select(Offer).options(LOAD_SUPPLIER, LOAD_LATEST_TERMS, LOAD_REQUEST_HEADING)
SELECT_OWN_OFFERS = SELECT_OFFER_ENTRIES.filter_by(
    supplier_company_id=bindparam("company_id"), stage=bindparam("stage")
).options(load_only(*OFFER_SUMMARY_COLUMNS))
SELECT_REQUEST_OFFERS = (
    select(Offer)
    .where(Offer.request_id == bindparam("request_id"), IS_READABLE_OFFER)
    .options(load_only(*OFFER_SUMMARY_COLUMNS), LOAD_SUPPLIER, LOAD_LATEST_TERMS)
)
SELECT_OFFER_THREAD = SELECT_OFFER_ENTRIES.where(Offer.id == bindparam("offer_id"), IS_READABLE_OFFER).options(
    undefer("*"),
    lazyload(Offer.revisions).joinedload(Revision.author, innerjoin=True).load_only(*MEMBER_SUMMARY_COLUMNS),
)
SELECT_CONTACT = (
    select(User)
    .where(User.company_id == bindparam("company_id"), User.company_role == "admin", IS_VISIBLE_USER)
    .order_by(User.id != bindparam("counterpart_id"), User.company_joined_at)
    .options(load_only(*MEMBER_SUMMARY_COLUMNS))
    .limit(1)
)


def list_own_offers(user: User, *, stage: str, cursor: str | None, limit: int) -> Page[OfferView]:
    sort_columns = (Offer.updated_at, Offer.id)
    page = paginate(
        SELECT_OWN_OFFERS, *sort_columns, cursor=cursor, limit=limit, company_id=user.company_id, stage=stage
    )
    return Page(_create_views(user, page.items), page.next_cursor)


def list_request_offers(user: User, request: TradeRequest) -> list[OfferView]:
    """Return the request's offers that `user` may read, the accepted one first and the declined ones last."""
    if not request.offer_count:
        return []
    offers = db.session.scalars(SELECT_REQUEST_OFFERS, {"request_id": request.id, "reader_company_id": user.company_id})
    return _create_views(user, sorted(offers, key=lambda offer: (DISPLAY_RANK_BY_STATUS[offer.status], offer.position)))


def get_offer_thread(user: User, offer_id: int) -> OfferView:
    """Return the offer with every revision, its decision and the other side's contact, for OfferSchema."""
    offer = db.session.scalar(SELECT_OFFER_THREAD, {"offer_id": offer_id, "reader_company_id": user.company_id})
    if offer is None:
        raise NotFoundError("Offer", offer_id)
    (view,) = _create_views(user, [offer])
    view.contact = _find_contact(user, offer)
    return view


def _create_views(user: User, offers: Sequence[Offer]) -> list[OfferView]:
    blocked_ids = find_blocked_ids(user, (get_counterpart_id(user, offer) for offer in offers))
    return [OfferView(user, offer, blocked_ids) for offer in offers]


def _find_contact(user: User, offer: Offer) -> User | None:
    """Return the counterpart, or the other company's longest-serving admin once the counterpart has left it."""
    (company_id,) = set(offer.company_ids) - {user.company_id}
    return db.session.scalar(
        SELECT_CONTACT, {"company_id": company_id, "counterpart_id": get_counterpart_id(user, offer)}
    )
