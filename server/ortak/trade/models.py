from datetime import date, datetime
from decimal import Context, Decimal
from typing import Annotated

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, SmallInteger, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from ortak.clock import get_utc_now
from ortak.companies.models import Company, CompanyId
from ortak.database import ClientId, Code, CreationTime, LongText, Model, Name, Price, PrimaryKey, Quantity
from ortak.media.models import Media, MediaId
from ortak.reference import MAX_PAYMENT_TERMS_LENGTH
from ortak.users.models import User, UserId

SIDES = ("buyer", "supplier")
OFFER_STATUSES = ("sent", "countered", "accepted", "rejected", "withdrawn")
UNDECIDED_OFFER_STATUSES = ("sent", "countered")

# A stage is a filter of the Trade tab. It is stored, so that each filter is one index range.
STAGE_BY_REQUEST_STATUS = {
    "draft": "draft",
    "open": "active",
    "negotiating": "active",
    "awarded": "awarded",
    "closed": "ended",
    "expired": "ended",
}
REQUEST_STATUSES = tuple(STAGE_BY_REQUEST_STATUS)

# A price times a quantity has up to 31 digits, and the default context rounds to 28.
TOTAL_CONTEXT = Context(prec=40)

RequestId = Annotated[int, mapped_column(BigInteger, ForeignKey("requests.id"))]
OfferId = Annotated[int, mapped_column(BigInteger, ForeignKey("offers.id"))]


class RequestAttachment(Model):
    __tablename__ = "request_attachments"

    request_id: Mapped[RequestId] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    media_id: Mapped[MediaId]

    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)


class TradeRequest(Model):
    """A request for offers. Every status change of it, its matches or its offers first locks this row."""

    __tablename__ = "requests"
    __table_args__ = (
        UniqueConstraint("company_id", "client_id"),
        CheckConstraint("status = 'draft' OR expires_at IS NOT NULL", name="published_deadline"),
        CheckConstraint("quantity > 0", name="quantity"),
        Index(None, "company_id", "stage", "updated_at"),
        Index(None, "stage", "expires_at"),
        Index(None, "stage", "sector", "match_count"),
        Index(None, "status", "reminded_at", "expires_at"),
    )

    id: Mapped[PrimaryKey]
    client_id: Mapped[ClientId]
    company_id: Mapped[CompanyId]
    owner_id: Mapped[UserId]
    status: Mapped[Code] = mapped_column(default="draft")
    stage: Mapped[Code] = mapped_column(default="draft")

    # A draft needs only its title.
    title: Mapped[Name]
    description: Mapped[LongText] = mapped_column(default="")
    source_lang: Mapped[Code]
    sector: Mapped[Code | None]
    quantity: Mapped[Quantity | None]
    unit: Mapped[Code | None]
    target_price: Mapped[Price | None]
    currency: Mapped[Code | None]
    delivery_country: Mapped[Code | None]
    deadline: Mapped[date | None]
    # The company whose product or showcase the request started from. It is matched first if it qualifies.
    preferred_company_id: Mapped[CompanyId | None]

    # Totals of the matches and offers, so that a list reads neither table.
    match_count: Mapped[int] = mapped_column(default=0)
    offer_count: Mapped[int] = mapped_column(default=0)
    undecided_offer_count: Mapped[int] = mapped_column(default=0)
    sent_offer_count: Mapped[int] = mapped_column(default=0)
    # Null unless the undecided or accepted offers share one currency.
    lowest_price: Mapped[Price | None]
    lowest_price_currency: Mapped[Code | None]

    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
    published_at: Mapped[datetime | None]
    # The end of the deadline's day in the buyer's country.
    expires_at: Mapped[datetime | None]
    reminded_at: Mapped[datetime | None]

    company: Mapped[Company] = relationship(foreign_keys="TradeRequest.company_id")
    attachment_rows: Mapped[list[RequestAttachment]] = relationship(
        cascade="all, delete-orphan", order_by=RequestAttachment.position
    )

    @property
    def current_status(self) -> str:
        """The status, which is `expired` from the deadline on, also before the expiry task has stored that."""
        is_overdue = self.stage == "active" and self.expires_at is not None and self.expires_at <= get_utc_now()
        return "expired" if is_overdue else self.status

    @property
    def is_active(self) -> bool:
        return STAGE_BY_REQUEST_STATUS[self.current_status] == "active"

    @property
    def attachments(self) -> list[Media]:
        return [row.media for row in self.attachment_rows]

    @property
    def attachment_ids(self) -> list[str]:
        return [row.media_id for row in self.attachment_rows]


class Revision(Model):
    """One set of terms. No code updates or deletes a revision."""

    __tablename__ = "revisions"
    __table_args__ = (
        UniqueConstraint("offer_id", "n"),
        UniqueConstraint("offer_id", "client_id"),
        CheckConstraint("unit_price > 0 AND quantity > 0 AND lead_time_days >= 0", name="amounts"),
    )

    id: Mapped[PrimaryKey]
    offer_id: Mapped[OfferId]
    n: Mapped[int]
    client_id: Mapped[ClientId]
    author_id: Mapped[UserId]
    side: Mapped[Code]
    unit_price: Mapped[Price]
    currency: Mapped[Code]
    quantity: Mapped[Quantity]
    lead_time_days: Mapped[int]
    incoterm: Mapped[Code]
    incoterm_location: Mapped[Name] = mapped_column(default="")
    payment_terms: Mapped[str] = mapped_column(String(MAX_PAYMENT_TERMS_LENGTH), default="")
    # False when they are copied from the previous revision, whose author may write another language.
    has_own_payment_terms: Mapped[bool] = mapped_column(default=True)
    valid_until: Mapped[date | None]
    # The end of the day `valid_until` in the buyer's country.
    expires_at: Mapped[datetime | None]
    note: Mapped[LongText] = mapped_column(default="")
    source_lang: Mapped[Code]
    created_at: Mapped[CreationTime]

    author: Mapped[User] = relationship()

    @property
    def texts(self) -> dict[str, str]:
        """What the author wrote, which is in `source_lang`."""
        return {"paymentTerms": self.payment_terms if self.has_own_payment_terms else "", "note": self.note}

    @property
    def total(self) -> Decimal:
        return TOTAL_CONTEXT.multiply(self.unit_price, self.quantity)

    @property
    def is_expired(self) -> bool:
        return self.expires_at is not None and self.expires_at <= get_utc_now()


class Offer(Model):
    __tablename__ = "offers"
    __table_args__ = (
        UniqueConstraint("request_id", "supplier_company_id"),
        UniqueConstraint("request_id", "position"),
        Index(None, "supplier_company_id", "stage", "updated_at"),
        Index(None, "buyer_company_id", "supplier_company_id"),
    )

    id: Mapped[PrimaryKey]
    request_id: Mapped[RequestId]
    # 1 for the request's first offer.
    position: Mapped[int]
    buyer_company_id: Mapped[CompanyId]
    supplier_company_id: Mapped[CompanyId]
    # The author of the supplier's latest revision.
    supplier_contact_id: Mapped[UserId]
    status: Mapped[Code] = mapped_column(default="sent")
    stage: Mapped[Code] = mapped_column(default="active")
    revision_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
    decided_at: Mapped[datetime | None]
    # Null when the decision followed from the award of another offer, or from the end of the supplier's company.
    decided_by_id: Mapped[UserId | None]

    request: Mapped[TradeRequest] = relationship()
    supplier: Mapped[Company] = relationship(foreign_keys="Offer.supplier_company_id")
    decided_by: Mapped[User | None] = relationship(foreign_keys="Offer.decided_by_id")
    revisions: Mapped[list[Revision]] = relationship(order_by=Revision.n, viewonly=True)
    latest_revision: Mapped[Revision] = relationship(
        primaryjoin="and_(foreign(Offer.id) == Revision.offer_id, foreign(Offer.revision_count) == Revision.n)",
        viewonly=True,
    )

    @property
    def company_ids(self) -> tuple[int, int]:
        return self.buyer_company_id, self.supplier_company_id


IS_UNDECIDED_OFFER = Offer.status.in_(UNDECIDED_OFFER_STATUSES)


class RequestMatch(Model):
    """A supplier's Incoming entry, which is also its permission to read the request."""

    __tablename__ = "request_matches"
    __table_args__ = (
        Index(None, "company_id", "stage", "matched_at"),
        Index(None, "company_id", "is_new", "matched_at"),
    )

    request_id: Mapped[RequestId] = mapped_column(primary_key=True)
    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    # `active`, `ended` or `dismissed`.
    stage: Mapped[Code] = mapped_column(default="active")
    # True until an admin opens the request, or it ends.
    is_new: Mapped[bool] = mapped_column(default=True)
    matched_at: Mapped[CreationTime]

    offer: Mapped[Offer | None] = relationship(
        primaryjoin="and_(foreign(RequestMatch.request_id) == Offer.request_id,"
        " foreign(RequestMatch.company_id) == Offer.supplier_company_id)",
        viewonly=True,
    )
    # Whether the reader has a block with the request's owner. Each statement that reads a match loads it.
    has_block: Mapped[bool] = query_expression()


class SupplierListing(Model):
    """A company that qualifies for a sector's requests to one country. The index holds the order of matching."""

    __tablename__ = "supplier_listings"
    __table_args__ = (Index("ix_supplier_listings_order", "sector", "country", "priority", "last_matched_at"),)

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    sector: Mapped[Code] = mapped_column(primary_key=True)
    country: Mapped[Code] = mapped_column(primary_key=True)
    # Lower values are matched first.
    priority: Mapped[int] = mapped_column(SmallInteger)
    last_matched_at: Mapped[datetime] = mapped_column(default=datetime(1970, 1, 1))


class NewSupplier(Model):
    """A company that has begun to qualify for a sector, and has yet to be matched with its open requests."""

    __tablename__ = "new_suppliers"

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    created_at: Mapped[CreationTime]
