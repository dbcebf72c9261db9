import time
from datetime import timedelta

import pytest

from dev.fakes.rates import compute_quote
from ortak.gateways import get_gateways
from ortak.rates.services import DAY_SECONDS, HOUR_SECONDS, store_quote
from ortak.rates.tasks import POLL_KEY, refresh_rates
from tests.support.client import run_isolated

pytestmark = pytest.mark.usefixtures("clock")


def store_snapshot(hours_ago):
    quote = compute_quote(int(time.time()) - hours_ago * HOUR_SECONDS)
    store_quote(quote)
    return quote


def test_rates_are_unavailable_before_the_first_snapshot(client):
    assert client.get("/rates").json["code"] == "rates_unavailable"


def test_task_stores_the_quote_of_the_provider(client):
    run_isolated(refresh_rates)

    assert client.get("/rates").json["rates"] == compute_quote(int(time.time())).rates


def test_provider_is_polled_once_an_hour(client, clock, recorder):
    run_isolated(refresh_rates)
    first_timestamp = client.get("/rates").json["timestamp"]
    # The fake's quote advances with this clock, while the poll marker in Redis does not expire.
    clock.shift(timedelta(hours=1))

    run_isolated(refresh_rates)

    assert client.get("/rates").json["timestamp"] == first_timestamp
    assert recorder.redis.ttl(POLL_KEY) == pytest.approx(HOUR_SECONDS, abs=60)


def test_failure_keeps_the_last_good_snapshot(client, recorder):
    quote = store_snapshot(hours_ago=2)
    recorder.set_failing("rates", True)

    run_isolated(refresh_rates)

    assert client.get("/rates").json["timestamp"] == quote.timestamp


def test_quote_from_the_future_is_not_stored(client, monkeypatch):
    quote = store_snapshot(hours_ago=2)
    monkeypatch.setattr(get_gateways().rate_provider, "fetch_quote", lambda: compute_quote(int(time.time() * 1000)))

    run_isolated(refresh_rates)

    assert client.get("/rates").json["timestamp"] == quote.timestamp


def test_yesterday_is_the_snapshot_nearest_to_24_hours_earlier(client):
    quotes = {hours_ago: store_snapshot(hours_ago) for hours_ago in (27, 25, 20, 0)}

    assert client.get("/rates").json["yesterdayRates"] == quotes[25].rates


def test_yesterday_is_null_after_a_gap(client):
    store_snapshot(hours_ago=48)
    store_snapshot(hours_ago=0)

    assert client.get("/rates").json["yesterdayRates"] is None


def test_history_has_the_last_snapshot_of_each_of_30_days(client):
    for days_ago in range(35, -1, -1):
        store_snapshot(hours_ago=24 * days_ago + 1)
        store_snapshot(hours_ago=24 * days_ago)

    timestamps = [snapshot["timestamp"] for snapshot in client.get("/rates/history").json["snapshots"]]

    assert timestamps == [int(time.time()) - days_ago * DAY_SECONDS for days_ago in range(29, -1, -1)]
