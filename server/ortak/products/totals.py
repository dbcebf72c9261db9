"""A company's active product count and export countries. A change costs the same for any number of products."""

from typing import NamedTuple

from ortak.companies.models import Company, CompanyExportCountry
from ortak.companies.signals import company_changed
from ortak.products.models import Product


class Contribution(NamedTuple):
    """What one product adds to its company's totals."""

    product_count: int
    countries: frozenset[str]


NO_CONTRIBUTION = Contribution(0, frozenset())


def get_contribution(product: Product) -> Contribution:
    return Contribution(1, frozenset(product.export_countries)) if product.status == "active" else NO_CONTRIBUTION


def update_company_totals(company: Company, previous: Contribution, current: Contribution) -> None:
    """Replace one product's `previous` contribution to the locked `company` with its `current` one."""
    if previous == current:
        return
    previous_reach = _get_reach(company)
    company.active_product_count += current.product_count - previous.product_count
    for country in current.countries - previous.countries:
        _adjust_country_count(company, country, 1)
    for country in previous.countries - current.countries:
        _adjust_country_count(company, country, -1)
    if _get_reach(company) != previous_reach:
        company_changed.send(company)


def _get_reach(company: Company) -> tuple[bool, set[str]]:
    """Return what search and matching read of the totals: whether the company has products, and where they go."""
    return company.active_product_count > 0, set(company.export_countries)


def _adjust_country_count(company: Company, country: str, difference: int) -> None:
    row = next((row for row in company.export_country_rows if row.country == country), None)
    if row is None:
        company.export_country_rows.append(CompanyExportCountry(country=country, product_count=difference))
    elif row.product_count + difference == 0:
        company.export_country_rows.remove(row)
    else:
        row.product_count += difference
