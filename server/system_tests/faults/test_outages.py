"""Each part of the deployment fails in turn during a run of messages, offers and accepts."""

import time
from collections import Counter

import pytest
from sqlalchemy import select

from ortak.companies.models import Company
from ortak.database import db
from ortak.messaging.models import Message
from ortak.notifications.models import Notification
from ortak.trade import notifications
from ortak.trade.models import Offer, TradeRequest
from system_tests.deployment import expect_task_run
from system_tests.faults.traffic import run_traffic
from tests.support.processes import wait_until

OUTAGE_SECONDS = 5
OUTAGES = {
    "api killed": lambda deployment: deployment.apis[0].killed(),
    "worker killed": lambda deployment: deployment.realtime_worker.killed(),
    "redis killed": lambda deployment: deployment.redis.killed(),
    "redis frozen": lambda deployment: deployment.redis.frozen(),
    "mysql killed": lambda deployment: deployment.mysql.killed(),
}


@pytest.fixture(params=OUTAGES)
def all_partners(request, deployment, create_partners):
    """Partners whose traffic has run through one outage."""
    all_partners = [create_partners(index % 2) for index in range(4)]
    with run_traffic(all_partners), OUTAGES[request.param](deployment):
        time.sleep(OUTAGE_SECONDS)
    return all_partners


def test_outage_loses_and_repeats_nothing(deployment, all_partners):
    for partners in all_partners:
        with deployment.app.app_context():
            assert_messages_are_stored_once(partners)
            assert_deals_are_stored_once(partners)
            assert_notifications_are_stored_once(partners)
        assert_phone_has_each_message_once(partners.buyer, partners)
        assert_phone_has_each_message_once(partners.supplier, partners)
    assert_events_are_relayed(all_partners[0])
    assert_background_tasks_run(deployment, all_partners[0].supplier)


def list_acknowledged_client_ids(partners):
    return [message["clientId"] for message in sorted(partners.acknowledged_messages, key=lambda m: m["sequence"])]


def assert_messages_are_stored_once(partners):
    sender_ids = [partners.buyer.member.id, partners.supplier.member.id]
    statement = select(Message.sequence, Message.client_id).where(Message.sender_id.in_(sender_ids))
    stored_rows = db.session.execute(statement.order_by(Message.sequence)).all()
    assert stored_rows == list(enumerate(list_acknowledged_client_ids(partners), start=1))


def assert_deals_are_stored_once(partners):
    company_id = partners.buyer.member.company_id
    deal_count = len(partners.accepted_offer_ids)
    offers = db.session.scalars(select(Offer).filter_by(buyer_company_id=company_id).order_by(Offer.id))
    request_statuses = db.session.scalars(select(TradeRequest.status).filter_by(company_id=company_id)).all()

    assert [(str(offer.id), offer.status, len(offer.revisions)) for offer in offers] == [
        (offer_id, "accepted", 2) for offer_id in partners.accepted_offer_ids
    ]
    assert request_statuses == ["awarded"] * deal_count
    assert db.session.get(Company, company_id).awarded_deal_count == deal_count


def assert_notifications_are_stored_once(partners):
    kinds = db.session.scalars(select(Notification.kind).filter_by(user_id=partners.buyer.member.id))
    counts = Counter(kinds)
    deal_count = len(partners.accepted_offer_ids)
    assert counts[notifications.OFFER_RECEIVED.name] == counts[notifications.OFFER_ACCEPTED.name] == deal_count


def assert_phone_has_each_message_once(phone, partners):
    expected_client_ids = list_acknowledged_client_ids(partners)
    wait_until(lambda: phone.list_chat_client_ids() == expected_client_ids, "the phone to have the whole chat")
    assert len(phone.delivered_message_ids) == len(set(phone.delivered_message_ids))


def assert_events_are_relayed(partners):
    offer_id = partners.submit_offer(partners.publish_request())
    partners.buyer.wait_for_push(f"ortak://offers/{offer_id}")


def assert_background_tasks_run(deployment, supplier):
    """The scheduler queues the first task, and the supplier's API process the second."""
    with (
        expect_task_run(deployment.realtime_worker, "expire_overdue_calls"),
        expect_task_run(deployment.default_worker, "match_new_supplier"),
    ):
        supplier.request("PATCH", f"/companies/{supplier.member.company_id}", json={"sectors": ["textiles", "food"]})
