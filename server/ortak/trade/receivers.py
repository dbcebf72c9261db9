from ortak.companies.models import Company
from ortak.companies.signals import company_changed, company_hidden
from ortak.database import db, get_record
from ortak.tasks import enqueue_task
from ortak.trade.access import get_readable_offer, get_readable_request
from ortak.trade.listings import update_listings
from ortak.trade.models import NewSupplier, Revision
from ortak.trade.removal import end_company_trade
from ortak.trade.tasks import match_new_supplier
from ortak.translation.sources import Source, register_source
from ortak.users.current import Caller


@company_changed.connect
def update_supplier(company: Company) -> None:
    if update_listings(company):
        db.session.add(NewSupplier(company_id=company.id))
        enqueue_task(match_new_supplier, company.id)


@company_hidden.connect
def end_hidden_company_trade(company: Company) -> None:
    end_company_trade(company.id)


@register_source("request")
def load_request_source(reader: Caller, request_id: int) -> Source:
    request, _ = get_readable_request(reader, request_id)
    return Source(request.source_lang, {"title": request.title, "description": request.description})


@register_source("revision")
def load_revision_source(reader: Caller, revision_id: int) -> Source:
    revision = get_record(Revision, revision_id)
    get_readable_offer(reader, revision.offer_id)
    return Source(revision.source_lang, revision.texts)
