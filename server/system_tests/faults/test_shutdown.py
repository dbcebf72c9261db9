"""An API process gets SIGTERM."""

import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from ortak.database import db, get_record
from ortak.trade.models import TradeRequest
from tests.support.processes import TIMEOUT_SECONDS, wait_until

GRACEFUL_TIMEOUT_SECONDS = 10
COUNT_LOCK_WAITS = text("SELECT COUNT(*) FROM performance_schema.data_lock_waits")


@pytest.fixture
def buyer_api(deployment):
    api = deployment.apis[0]
    yield api
    api.kill()
    api.start()


@pytest.mark.usefixtures("partners")
def test_open_socket_does_not_delay_the_exit(buyer_api):
    start_time = time.monotonic()

    buyer_api.process.terminate()

    assert buyer_api.process.wait(TIMEOUT_SECONDS) == 0
    assert time.monotonic() - start_time < GRACEFUL_TIMEOUT_SECONDS


def test_request_in_progress_is_finished_after_the_sockets_are_closed(deployment, partners, buyer_api):
    request_id = partners.publish_request()

    with ThreadPoolExecutor(1) as executor, deployment.app.app_context():
        get_record(TradeRequest, request_id, lock=True)
        future = executor.submit(partners.buyer.send_request, "POST", f"/requests/{request_id}/close")
        wait_until(lambda: db.session.scalar(COUNT_LOCK_WAITS), "the request to wait for the row lock")
        buyer_api.process.terminate()
        wait_until(lambda: not partners.buyer.is_connected, "the socket to close")

    assert future.result().json()["status"] == "closed"
