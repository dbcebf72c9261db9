"""A company as one member sees it."""

from typing import Any

from sqlalchemy import bindparam, select

from ortak.companies.models import COMPANY_CARD_COLUMNS, Company, CompanyExportCountry, CompanySector
from ortak.database import run_statement
from ortak.errors import NotFoundError
from ortak.rows import pack_list, pack_row
from ortak.users.blocks import build_block_condition
from ortak.users.current import Caller
from ortak.users.models import IS_VISIBLE_USER, User, pack_member

# What ShowcaseSchema dumps.
Showcase = dict[str, Any]

# The company's longest-serving admin whom the viewer can message.
CONTACT = (
    select(pack_member())
    .where(User.company_id == Company.id, User.company_role == "admin", IS_VISIBLE_USER)
    .where(~build_block_condition(bindparam("viewer_id"), User.id))
    .order_by(User.company_joined_at, User.id)
    .limit(1)
    .scalar_subquery()
)
# It is read here, because the action before may have changed the caller's role.
VIEWER_ROLE = (
    select(User.company_role).where(User.id == bindparam("viewer_id"), User.company_id == Company.id).scalar_subquery()
)
SELECT_SHOWCASE = select(
    pack_row(
        Company.id,
        *COMPANY_CARD_COLUMNS,
        Company.cover_id,
        Company.description,
        Company.source_lang,
        Company.awarded_deal_count,
        Company.verified_at,
        Company.created_at,
        sectors=pack_list(
            CompanySector.sector, CompanySector.company_id == Company.id, order_by=CompanySector.position
        ),
        export_countries=pack_list(
            CompanyExportCountry.country,
            CompanyExportCountry.company_id == Company.id,
            order_by=CompanyExportCountry.country,
        ),
        contact=CONTACT,
        viewer_role=VIEWER_ROLE,
    )
).where(Company.id == bindparam("company_id"), Company.hidden_at.is_(None))


def get_showcase(viewer: Caller, company_id: int) -> Showcase:
    company = run_statement(SELECT_SHOWCASE, {"company_id": company_id, "viewer_id": viewer.id}).scalar()
    if company is None:
        raise NotFoundError("Company", company_id)
    # Only the team learns of a pending or rejected verification.
    verification = company.verification if company.viewer_role or company.verified else "none"
    return {**company._asdict(), "verified": company.verified, "verification": verification}
