"""What members, companies and products are found by. A record that others may not see has no document."""

from collections.abc import Sequence

from ortak.companies.models import Company
from ortak.products.models import Product
from ortak.search.terms import Document, DocumentFilters
from ortak.users.models import User


def build_member_document(user: User) -> Document | None:
    if not user.is_visible:
        return None
    filters: DocumentFilters = {"sector": user.sectors, "country": user.country, "verified": user.verified}
    return Document([user.name], [user.title, user.company_name, user.city], filters)


def build_company_document(company: Company) -> Document | None:
    if company.hidden_at:
        return None
    filters: DocumentFilters = {
        "sector": company.sectors,
        "country": company.country,
        "export_country": company.export_countries,
        "verified": company.verified,
    }
    return Document([company.name], [company.city, company.description], filters)


def build_product_document(product: Product, translated_titles: Sequence[str]) -> Document | None:
    if product.status != "active" or product.company.hidden_at:
        return None
    filters: DocumentFilters = {
        "sector": product.sector,
        "country": product.company.country,
        "export_country": product.export_countries,
        "verified": product.company.verified,
    }
    return Document([product.title, *translated_titles], [product.description], filters, product.hs_code)
