"""The table of qualifying suppliers, kept in the order in which requests are matched to them."""

from collections.abc import Collection
from itertools import islice

from sqlalchemy import and_, bindparam, select, update

from ortak.clock import get_utc_now
from ortak.companies.models import Company
from ortak.database import db, run_statement
from ortak.reference import COUNTRIES
from ortak.trade.models import SupplierListing

MAX_MATCH_COUNT = 50
# A listing's priority is the sum of the penalties that apply, so verification outweighs the export country.
UNVERIFIED_PENALTY = 2
NO_EXPORT_PENALTY = 1

SELECT_LISTINGS = select(SupplierListing).filter_by(company_id=bindparam("company_id"))
IS_IN_MARKET = and_(
    SupplierListing.sector == bindparam("request_sector"), SupplierListing.country == bindparam("delivery_country")
)
SELECT_CANDIDATES = select(SupplierListing.company_id, SupplierListing.priority).where(
    IS_IN_MARKET, SupplierListing.company_id.not_in(bindparam("excluded_ids"))
)
SELECT_PREFERRED_CANDIDATE = SELECT_CANDIDATES.where(SupplierListing.company_id == bindparam("company_id"))
SELECT_NEXT_CANDIDATES = SELECT_CANDIDATES.order_by(
    SupplierListing.priority, SupplierListing.last_matched_at, SupplierListing.company_id
).limit(bindparam("row_limit"))
ROTATE_SUPPLIERS = (
    update(SupplierListing)
    .where(IS_IN_MARKET, SupplierListing.company_id.in_(bindparam("company_ids")))
    .values(last_matched_at=bindparam("now"))
)


def calculate_priority(*, is_verified: bool, is_exporting: bool) -> int:
    return (0 if is_verified else UNVERIFIED_PENALTY) + (0 if is_exporting else NO_EXPORT_PENALTY)


def update_listings(company: Company) -> bool:
    """Make the company's listings agree with its profile. Return whether it now qualifies for a further sector."""
    qualifies = company.active_product_count > 0 and company.hidden_at is None
    sectors = set(company.sectors) if qualifies else set()
    listings = list(db.session.scalars(SELECT_LISTINGS, {"company_id": company.id}))
    new_sectors = sectors - {listing.sector for listing in listings}
    listings += [
        SupplierListing(company_id=company.id, sector=sector, country=country)
        for sector in new_sectors
        for country in COUNTRIES
    ]
    export_countries = set(company.export_countries) if sectors else set()
    for listing in listings:
        if listing.sector in sectors:
            listing.priority = calculate_priority(
                is_verified=company.verified, is_exporting=listing.country in export_countries
            )
            db.session.add(listing)
        else:
            db.session.delete(listing)
    return bool(new_sectors)


def select_suppliers(
    sector: str, country: str, *, excluded_ids: Collection[int], preferred_company_id: int | None, limit: int
) -> dict[int, int]:
    """Return the priority, by company id, of the next `limit` suppliers, beginning with the preferred one."""
    parameters = {"request_sector": sector, "delivery_country": country, "excluded_ids": list(excluded_ids)}
    rows = list(run_statement(SELECT_NEXT_CANDIDATES, {**parameters, "row_limit": limit}))
    if preferred_company_id is not None:
        rows = [*run_statement(SELECT_PREFERRED_CANDIDATE, {**parameters, "company_id": preferred_company_id}), *rows]
    priority_by_company_id = {row.company_id: row.priority for row in rows}
    return dict(islice(priority_by_company_id.items(), limit))


def rotate_suppliers(sector: str, country: str, company_ids: Collection[int]) -> None:
    """Move the companies behind the others of equal priority."""
    parameters = {"request_sector": sector, "delivery_country": country, "company_ids": list(company_ids)}
    run_statement(ROTATE_SUPPLIERS, {**parameters, "now": get_utc_now()})


def estimate_reach(
    buyer_company_id: int | None, *, sector: str, preferred_company_id: int | None
) -> dict[str, int | bool]:
    # The delivery country orders suppliers only within their verification status, so any country gives these counts.
    priority_by_company_id = select_suppliers(
        sector,
        COUNTRIES[0],
        excluded_ids=[buyer_company_id] if buyer_company_id else [],
        preferred_company_id=preferred_company_id,
        limit=MAX_MATCH_COUNT,
    )
    return {
        "supplier_count": len(priority_by_company_id),
        "verified_count": sum(priority < UNVERIFIED_PENALTY for priority in priority_by_company_id.values()),
        "includes_preferred_company": preferred_company_id in priority_by_company_id,
    }
