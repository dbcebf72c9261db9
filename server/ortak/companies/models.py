from datetime import datetime
from typing import Annotated

from sqlalchemy import BigInteger, ForeignKey, Index, String
from sqlalchemy.ext.associationproxy import AssociationProxy, association_proxy
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ortak.database import BINARY_COLLATION, Code, CreationTime, LongText, Model, Name, PrimaryKey
from ortak.media.models import MediaId

VERIFICATION_STATUSES = ("none", "pending", "verified", "rejected")

CompanyId = Annotated[int, mapped_column(BigInteger, ForeignKey("companies.id"))]


class CompanySector(Model):
    __tablename__ = "company_sectors"
    __table_args__ = (Index(None, "sector", "company_id"),)

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    sector: Mapped[Code] = mapped_column(primary_key=True)


class CompanyExportCountry(Model):
    """A country to which at least one of the company's active products is exported."""

    __tablename__ = "company_export_countries"

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    country: Mapped[Code] = mapped_column(primary_key=True)


class Company(Model):
    """A company. Its team is the members whose `User.company_id` names it."""

    __tablename__ = "companies"

    id: Mapped[PrimaryKey]
    name: Mapped[Name]
    logo_id: Mapped[MediaId | None]
    cover_id: Mapped[MediaId | None]
    description: Mapped[LongText] = mapped_column(default="")
    country: Mapped[Code]
    city: Mapped[Name]
    tax_number: Mapped[str | None] = mapped_column(String(32, collation=BINARY_COLLATION), index=True)
    verification: Mapped[Code] = mapped_column(default="none")
    verified_at: Mapped[datetime | None]
    active_product_count: Mapped[int] = mapped_column(default=0)
    awarded_deal_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    # Set when the last member leaves or a moderator removes the company. Its name stays on trade records.
    hidden_at: Mapped[datetime | None]

    sector_rows: Mapped[list[CompanySector]] = relationship(cascade="all, delete-orphan")
    sectors: AssociationProxy[list[str]] = association_proxy(
        "sector_rows", "sector", creator=lambda sector: CompanySector(sector=sector)
    )
    export_country_rows: Mapped[list[CompanyExportCountry]] = relationship(cascade="all, delete-orphan")
    export_countries: AssociationProxy[list[str]] = association_proxy(
        "export_country_rows", "country", creator=lambda country: CompanyExportCountry(country=country)
    )

    @property
    def verified(self) -> bool:
        return self.verification == "verified"


# What CompanySummarySchema reads: `joinedload(Product.company).load_only(*COMPANY_SUMMARY_COLUMNS)`.
COMPANY_SUMMARY_COLUMNS = (Company.name, Company.logo_id, Company.country, Company.city, Company.verification)
