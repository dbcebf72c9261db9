from datetime import timedelta

from ortak.companies.services import hide_company
from ortak.database import commit, db
from ortak.trade.models import TradeRequest
from ortak.trade.removal import delete_unanswered_requests, end_company_trade
from ortak.trade.tasks import expire_requests
from tests.support.client import run_isolated
from tests.support.factories import create_media
from tests.trade.factories import award_offer, create_request
from tests.trade.helpers import list_notification_kinds


def test_hiding_a_buyer_closes_its_active_requests(buyer, supplier, offer):
    hide_company(buyer.company_id)

    assert (offer.request.status, list_notification_kinds(supplier)[-1]) == ("closed", "request_closed")


def test_ending_a_supplier_withdraws_its_undecided_offers(buyer, supplier, offer):
    end_company_trade(supplier.company_id)

    assert (offer.status, list_notification_kinds(buyer)[-1]) == ("withdrawn", "offer_withdrawn")


def test_ending_a_supplier_withdraws_an_offer_that_an_extension_would_revive(clock, supplier, offer):
    clock.shift(timedelta(days=10))
    run_isolated(expire_requests)

    end_company_trade(supplier.company_id)

    assert offer.status == "withdrawn"


def test_ending_a_company_keeps_its_awards(buyer, supplier, offer):
    award_offer(offer, buyer)

    end_company_trade(buyer.company_id)
    end_company_trade(supplier.company_id)

    assert (offer.request.status, offer.status) == ("awarded", "accepted")


def test_purge_keeps_only_the_requests_that_have_offers(buyer, offer):
    media = create_media(buyer, "request_attachment")
    create_request(buyer, attachmentIds=[media.id])
    create_request(buyer, publish=False)

    delete_unanswered_requests(buyer.company_id, batch_size=10)
    commit()

    assert (db.session.query(TradeRequest).all(), media.reference_count) == ([offer.request], 0)
