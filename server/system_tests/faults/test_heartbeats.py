"""A process ends between an action's commit and its events."""

import signal
from contextlib import contextmanager

import pytest

from ortak.database import get_record, transaction
from ortak.heartbeat import HEARTBEATS_KEY
from ortak.trade.models import TradeRequest
from tests.support.processes import TIMEOUT_SECONDS

SERVICES = {
    "api": lambda deployment: deployment.apis[0],
    "worker": lambda deployment: deployment.default_worker,
}


@contextmanager
def refuse_events(redis_client):
    redis_client.execute_command("ACL SETUSER default -publish")
    try:
        yield
    finally:
        redis_client.execute_command("ACL SETUSER default +publish")


def test_accept_of_a_killed_api_process_reaches_the_suppliers_screen(deployment, partners, redis_client):
    request_id = partners.publish_request()
    offer_id = partners.submit_offer(request_id)
    partners.supplier.wait_for_push(f"ortak://requests/{request_id}")
    partners.buyer.wait_for_push(f"ortak://offers/{offer_id}")
    path = f"/offers/{offer_id}"
    partners.supplier.open_screen(path)

    with refuse_events(redis_client):
        partners.buyer.request("POST", f"{path}/accept", json={"revisionNumber": 1})
        deployment.apis[0].kill()

    assert partners.supplier.screen_by_path[path]["status"] == "sent"
    with deployment.apis[0].killed():
        partners.supplier.wait_for_screen(path, status="accepted")


def test_change_of_a_killed_worker_reaches_the_buyers_screen(deployment, partners):
    request_id = partners.publish_request()
    partners.supplier.wait_for_push(f"ortak://requests/{request_id}")
    partners.buyer.open_screen(f"/requests/{request_id}")

    # The commit of the expiry task, without its events.
    with deployment.app.app_context(), transaction():
        get_record(TradeRequest, request_id).status = "expired"

    with deployment.default_worker.killed():
        partners.buyer.wait_for_screen(f"/requests/{request_id}", status="expired")


@pytest.mark.parametrize("service_name", SERVICES)
@pytest.mark.parametrize(("stop_signal", "expected_removed_count"), [(signal.SIGTERM, 1), (signal.SIGQUIT, 0)])
def test_only_a_graceful_exit_removes_the_heartbeat(
    deployment, redis_client, service_name, stop_signal, expected_removed_count
):
    service = SERVICES[service_name](deployment)
    heartbeat_count = redis_client.zcard(HEARTBEATS_KEY)

    service.process.send_signal(stop_signal)
    service.process.wait(TIMEOUT_SECONDS)

    removed_count = heartbeat_count - redis_client.zcard(HEARTBEATS_KEY)
    service.start()
    assert removed_count == expected_removed_count
