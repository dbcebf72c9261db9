"""Redis fails while the sockets stay connected."""

import time

import pytest
import requests

from dev.fakes.recorder import Recorder
from ortak.auth import codes
from ortak.auth.recipients import parse_recipient
from ortak.database import transaction
from tests.support.processes import wait_until

# An accept emits events and pushes. Each failed attempt to reach a frozen Redis takes 2 s.
MAX_ACCEPT_SECONDS = {"killed": 2, "frozen": 6}


def post_anonymously(deployment, path, body):
    return requests.post(deployment.api_urls[0] + path, json=body).json()


def test_offer_made_while_redis_is_down_reaches_the_buyers_screen(deployment, partners):
    request_id = partners.publish_request()
    partners.buyer.open_screen(f"/requests/{request_id}")

    with deployment.redis.killed():
        partners.submit_offer(request_id)

    partners.buyer.wait_for_screen(f"/requests/{request_id}", status="negotiating")


def test_message_published_while_the_recipients_process_is_not_subscribed_arrives(partners, redis_client):
    redis_client.client_kill_filter(_type="pubsub")

    message = partners.buyer.send_message("Is the denim in stock?")

    wait_until(lambda: partners.supplier.list_chat_client_ids() == [message["clientId"]], "the message to arrive")


def test_offer_that_only_its_own_process_failed_to_publish_reaches_the_buyers_screen(partners, redis_client):
    request_id = partners.publish_request()
    partners.buyer.open_screen(f"/requests/{request_id}")

    # This blocks PUBLISH and leaves the subscriptions alive.
    redis_client.client_pause(20_000, all=False)
    partners.submit_offer(request_id)
    redis_client.client_unpause()

    partners.buyer.wait_for_screen(f"/requests/{request_id}", status="negotiating")


@pytest.mark.parametrize("outage", MAX_ACCEPT_SECONDS)
def test_accept_does_not_stall_while_redis_is_down(deployment, partners, outage):
    offer_id = partners.submit_offer(partners.publish_request())
    partners.counter_offer(offer_id)

    with getattr(deployment.redis, outage)():
        response = partners.supplier.send_request("POST", f"/offers/{offer_id}/accept", json={"revisionNumber": 2})

    assert response.json()["status"] == "accepted"
    assert response.elapsed.total_seconds() < MAX_ACCEPT_SECONDS[outage]


def test_sign_out_while_redis_is_down_closes_the_socket(deployment, partners):
    with deployment.redis.killed():
        partners.buyer.request("POST", "/auth/sign-out")

    wait_until(lambda: not partners.buyer.is_connected, "the socket to close")
    time.sleep(2)
    assert not partners.buyer.is_connected


@pytest.mark.parametrize(("path", "fields"), [("/auth/code", {}), ("/auth/verify", {"code": "000000"})])
def test_sign_in_is_refused_while_its_limits_cannot_be_counted(deployment, path, fields):
    with deployment.redis.killed():
        error = post_anonymously(deployment, path, {"email": "aigerim@example.com", **fields})

    assert error["code"] == "service_unavailable"


def test_wrong_codes_still_count_after_a_redis_restart(deployment):
    phone_number = "+905421234567"
    with deployment.app.app_context(), transaction():
        codes.send_code(parse_recipient(phone=phone_number, country=None, email=None), "en")
    (entry,) = Recorder(deployment.app.extensions["config"].redis_url).list_entries("auth_codes")
    body = {"phone": phone_number, "code": "111111" if entry["code"] == "000000" else "000000"}
    for _ in range(codes.MAX_FAILURE_COUNT - 1):
        post_anonymously(deployment, "/auth/verify", body)

    deployment.redis.kill()
    deployment.redis.start()

    assert post_anonymously(deployment, "/auth/verify", body)["code"] == "sign_in_locked"
