from datetime import datetime
from typing import Annotated

from sqlalchemy import BigInteger, ForeignKey, Index, String, UniqueConstraint, func, select
from sqlalchemy.ext.associationproxy import AssociationProxy, association_proxy
from sqlalchemy.ext.orderinglist import ordering_list
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from ortak.database import BINARY_COLLATION, ClientId, Code, CreationTime, LongText, Model, Name, PrimaryKey
from ortak.media.models import MediaId
from ortak.rows import pack_row
from ortak.users.models import User, UserId

VERIFICATION_STATUSES = ("none", "pending", "verified", "rejected")

CompanyId = Annotated[int, mapped_column(BigInteger, ForeignKey("companies.id"))]


class CompanySector(Model):
    __tablename__ = "company_sectors"
    __table_args__ = (Index(None, "sector", "company_id"),)

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    sector: Mapped[Code] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(default=0)


class CompanyExportCountry(Model):
    """A country to which at least one of the company's active products is exported."""

    __tablename__ = "company_export_countries"

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    country: Mapped[Code] = mapped_column(primary_key=True)
    # Lets a product change adjust this row without reading the company's other products.
    product_count: Mapped[int] = mapped_column(default=1)


class CompanyDealCount(Model):
    """The number of a company's awarded deals, from the first one on.

    It has its own table because an award holds a shared lock on every matched company, through their foreign keys.
    Two awards that also updated their own companies' rows would deadlock.
    """

    __tablename__ = "company_deal_counts"

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    deal_count: Mapped[int]


class Company(Model):
    """A company. Its team is the members whose `User.company_id` names it."""

    __tablename__ = "companies"

    id: Mapped[PrimaryKey] = mapped_column()
    client_id: Mapped[ClientId | None]
    name: Mapped[Name]
    logo_id: Mapped[MediaId | None]
    cover_id: Mapped[MediaId | None]
    description: Mapped[LongText] = mapped_column(default="")
    source_lang: Mapped[Code] = mapped_column(default="en")
    country: Mapped[Code]
    city: Mapped[Name]
    tax_number: Mapped[str | None] = mapped_column(String(32, collation=BINARY_COLLATION), index=True)
    verification: Mapped[Code] = mapped_column(default="none")
    verified_at: Mapped[datetime | None]
    active_product_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    # Set when the last member leaves or a moderator removes the company. Its name stays on trade records.
    hidden_at: Mapped[datetime | None]
    awarded_deal_count: Mapped[int] = column_property(
        func.coalesce(
            select(CompanyDealCount.deal_count).where(CompanyDealCount.company_id == id).scalar_subquery(), 0
        ),
        deferred=True,
    )

    sector_rows: Mapped[list[CompanySector]] = relationship(
        cascade="all, delete-orphan", order_by=CompanySector.position, collection_class=ordering_list("position")
    )
    sectors: AssociationProxy[list[str]] = association_proxy(
        "sector_rows", "sector", creator=lambda sector: CompanySector(sector=sector)
    )
    export_country_rows: Mapped[list[CompanyExportCountry]] = relationship(
        cascade="all, delete-orphan", order_by=CompanyExportCountry.country
    )
    export_countries: AssociationProxy[list[str]] = association_proxy(
        "export_country_rows", "country", creator=lambda country: CompanyExportCountry(country=country)
    )

    @property
    def verified(self) -> bool:
        return self.verification == "verified"


# What CompanySummarySchema reads.
COMPANY_SUMMARY_COLUMNS = (Company.name, Company.logo_id, Company.country, Company.city, Company.verification)
COMPANY_SUMMARY = pack_row(Company.id, *COMPANY_SUMMARY_COLUMNS)
# What CompanyCardSchema reads.
COMPANY_CARD_COLUMNS = (*COMPANY_SUMMARY_COLUMNS, Company.active_product_count)
COMPANY_CARD = pack_row(Company.id, *COMPANY_CARD_COLUMNS)


class TeamInvitation(Model):
    """An invitation that awaits an answer. Accepting, declining or cancelling it deletes the row."""

    __tablename__ = "team_invitations"
    __table_args__ = (
        UniqueConstraint("company_id", "invitee_id"),
        Index(None, "company_id", "id"),
        Index(None, "invitee_id", "id"),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    invitee_id: Mapped[UserId]
    inviter_id: Mapped[UserId]
    role: Mapped[Code]
    created_at: Mapped[CreationTime]

    company: Mapped[Company] = relationship()
    invitee: Mapped[User] = relationship(foreign_keys="TeamInvitation.invitee_id")
    inviter: Mapped[User] = relationship(foreign_keys="TeamInvitation.inviter_id")
