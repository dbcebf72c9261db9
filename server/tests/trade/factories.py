"""Requests and offers, created through the services so that their matches and totals are real."""

from datetime import timedelta

from ortak.clock import get_utc_now
from ortak.database import commit
from ortak.trade import offer_services, request_services
from ortak.trade.schemas import CounterSchema, OfferCreateSchema, RequestCreateSchema
from tests.support.factories import create_client_id, create_company, create_product, create_user


def format_day(days_from_now):
    return (get_utc_now() + timedelta(days=days_from_now)).date().isoformat()


def build_request_body(**values):
    return {
        "clientId": create_client_id(),
        "title": "Denim fabric, 12 oz",
        "sector": "textiles",
        "quantity": "12000",
        "unit": "metre",
        "targetPrice": "3.2",
        "currency": "USD",
        "deliveryCountry": "KZ",
        "deadline": format_day(9),
        "publish": True,
        **values,
    }


def build_terms_body(**values):
    return {
        "clientId": create_client_id(),
        "unitPrice": "3.35",
        "currency": "USD",
        "quantity": "12000",
        "leadTimeDays": 28,
        "incoterm": "FCA",
        **values,
    }


def create_buyer(**user_values):
    """Return the admin of a new company in Kazakhstan."""
    company = create_company(name="Alatau Trade", country="KZ", city="Almaty")
    return create_user(company, **{"name": "Aigerim Saparova", "country": "KZ", **user_values})


def create_supplier(export_countries=(), **company_values):
    """Return the admin of a new textile company that has an active product."""
    company = create_company(**company_values)
    create_product(company, export_countries=list(export_countries))
    admin = create_user(company)
    commit()
    return admin


def create_request(buyer, **body_values):
    """Publish a request, or save a draft with `publish=False`. `body_values` are named as in the API."""
    request = request_services.create_request(buyer, **RequestCreateSchema().load(build_request_body(**body_values)))
    commit()
    return request


def create_offer(request, supplier, **body_values):
    offer = offer_services.submit_offer(
        supplier, request.id, **OfferCreateSchema().load(build_terms_body(**body_values))
    )
    commit()
    return offer


def create_revision(offer, author, **body_values):
    body = build_terms_body(revisionNumber=offer.revision_count, **body_values)
    offer_services.counter_offer(author, offer.id, **CounterSchema().load(body))
    commit()


def award_offer(offer, acceptor):
    offer_services.accept_offer(acceptor, offer.id, revision_number=offer.revision_count)
    commit()
