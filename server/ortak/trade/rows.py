"""The rows that the responses about requests and offers are built from."""

from typing import Any

from sqlalchemy import Select, SQLColumnExpression, case, select
from sqlalchemy.orm import QueryableAttribute, aliased

from ortak.companies.models import COMPANY_SUMMARY, COMPANY_SUMMARY_COLUMNS, Company
from ortak.rows import Row, pack_row
from ortak.trade.access import HAS_COUNTERPART_BLOCK
from ortak.trade.models import Offer, Revision, TradeRequest

# What RequestHeadingSchema and the rules read.
REQUEST_HEADING_COLUMNS = (
    TradeRequest.company_id,
    TradeRequest.title,
    TradeRequest.unit,
    TradeRequest.currency,
    TradeRequest.status,
    TradeRequest.stage,
    TradeRequest.deadline,
    TradeRequest.expires_at,
)
REQUEST_HEADING = pack_row(TradeRequest.id, *REQUEST_HEADING_COLUMNS, company=COMPANY_SUMMARY)

Supplier = aliased(Company, name="suppliers")
SUPPLIER_SUMMARY = pack_row(Supplier.id, *(getattr(Supplier, column.key) for column in COMPANY_SUMMARY_COLUMNS))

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

EarlierRevision = aliased(Revision, name="earlier_revisions")
# The revision that wrote the offer's current payment terms, which later ones may carry over.
PAYMENT_TERMS_SOURCE = case(
    (Revision.has_own_payment_terms, pack_row(Revision.id, Revision.source_lang)),
    else_=select(pack_row(EarlierRevision.id, EarlierRevision.source_lang))
    .where(EarlierRevision.offer_id == Offer.id, EarlierRevision.has_own_payment_terms)
    .order_by(EarlierRevision.n.desc())
    .limit(1)
    .scalar_subquery(),
)


def select_offers(*columns: QueryableAttribute[Any], **expressions: SQLColumnExpression[Any]) -> Select[Row]:
    """Return the query for what OfferSummarySchema and the rules read of an offer, and for further values."""
    offer = pack_row(
        Offer.id,
        Offer.request_id,
        Offer.position,
        Offer.status,
        Offer.revision_count,
        Offer.updated_at,
        *columns,
        supplier=SUPPLIER_SUMMARY,
        latest_revision=pack_row(Revision.id, *TERMS_COLUMNS),
        payment_terms_source=PAYMENT_TERMS_SOURCE,
        has_block=HAS_COUNTERPART_BLOCK,
        **expressions,
    )
    return select(offer).join_from(Offer, TradeRequest).join(Supplier, Offer.supplier).join(Offer.latest_revision)
