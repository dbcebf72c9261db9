"""A company as one member sees it."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased, load_only

from ortak.bundles import select_codes, split_codes
from ortak.companies.models import Company, CompanyExportCountry, CompanySector
from ortak.database import db
from ortak.errors import NotFoundError
from ortak.users.blocks import build_block_condition
from ortak.users.models import IS_VISIBLE_USER, MEMBER_SUMMARY_COLUMNS, User, build_member_bundle

SELECT_CONTACT = (
    select(User)
    .where(User.company_id == bindparam("company_id"), User.company_role == "admin", IS_VISIBLE_USER)
    .where(~build_block_condition(bindparam("viewer_id"), User.id))
    .order_by(User.company_joined_at, User.id)
    .options(load_only(*MEMBER_SUMMARY_COLUMNS))
    .limit(1)
)
Contact = aliased(User)
SELECT_SHOWCASE = (
    select(
        Company,
        select_codes(CompanySector.sector, CompanySector.company_id == Company.id, order_by=CompanySector.position),
        select_codes(
            CompanyExportCountry.country,
            CompanyExportCountry.company_id == Company.id,
            order_by=CompanyExportCountry.country,
        ),
        build_member_bundle("contact", Contact),
    )
    .outerjoin_from(Company, Contact, Contact.id == SELECT_CONTACT.with_only_columns(User.id).scalar_subquery())
    .where(Company.id == bindparam("company_id"), Company.hidden_at.is_(None))
)


@dataclass(frozen=True)
class Showcase:
    """Has the other attributes of `company` too."""

    company: Company
    sectors: list[str]
    export_countries: list[str]
    contact: Any
    viewer_role: str | None

    def __getattr__(self, name: str) -> Any:
        return getattr(self.company, name)

    @property
    def verification(self) -> str:
        """Only the team learns of a pending or rejected verification."""
        return self.company.verification if self.viewer_role or self.company.verified else "none"


def get_showcase(viewer: User, company_id: int) -> Showcase:
    row = db.session.execute(SELECT_SHOWCASE, {"company_id": company_id, "viewer_id": viewer.id}).one_or_none()
    if row is None:
        raise NotFoundError("Company", company_id)
    company, sector_codes, country_codes, contact = row
    viewer_role = get_viewer_role(viewer, company_id)
    return Showcase(company, split_codes(sector_codes), split_codes(country_codes), contact, viewer_role)


def get_viewer_role(viewer: User, company_id: int) -> str | None:
    return viewer.company_role if viewer.company_id == company_id else None


def find_contact(viewer: User, company_id: int) -> User | None:
    """Return the longest-serving admin whom `viewer` can message."""
    return db.session.scalar(SELECT_CONTACT, {"company_id": company_id, "viewer_id": viewer.id})
