from threading import Event

import pytest
from werkzeug import Response

from ortak.gateways.http import GatewayError
from ortak.gateways.rates import HttpRateProvider

RATES = {"TRY": 44, "AZN": 1.7, "KZT": 500, "UZS": 12400, "KGS": 87.5, "TMT": 3.5, "RUB": 80, "EUR": 0.8, "USD": 1}
FEED = {"base": "USD", "timestamp": 1_800_000_000, "rates": RATES}


@pytest.fixture
def fetch_quote(httpserver):
    def fetch_from(reply, status=200):
        httpserver.expect_request("/rates").respond_with_json(reply, status=status)
        return HttpRateProvider(httpserver.url_for("/rates")).fetch_quote()

    return fetch_from


def test_quote_keeps_only_the_nine_currencies(fetch_quote):
    quote = fetch_quote({**FEED, "licence": "x", "rates": {**RATES, "GBP": 0.7}})

    assert (quote.timestamp, quote.rates) == (1_800_000_000, RATES)


def test_eur_base_is_converted_to_usd(fetch_quote):
    rates_per_eur = {currency: rate / 0.8 for currency, rate in RATES.items() if currency != "EUR"}

    assert fetch_quote({**FEED, "base": "EUR", "rates": rates_per_eur}).rates == pytest.approx(RATES)


def test_missing_currency_is_named(fetch_quote):
    rates = {currency: rate for currency, rate in RATES.items() if currency != "TMT"}

    with pytest.raises(GatewayError, match="TMT"):
        fetch_quote({**FEED, "rates": rates})


@pytest.mark.parametrize("rate", [0, -1, None, "x", "NaN"])
def test_rate_that_is_not_positive_is_refused(fetch_quote, rate):
    with pytest.raises(GatewayError, match="KZT"):
        fetch_quote({**FEED, "rates": {**RATES, "KZT": rate}})


@pytest.mark.parametrize("reply", [[], {"success": False}])
def test_reply_of_another_shape_is_refused(fetch_quote, reply):
    with pytest.raises(GatewayError, match="invalid"):
        fetch_quote(reply)


def test_status_429_is_a_gateway_error(fetch_quote):
    with pytest.raises(GatewayError, match="status 429"):
        fetch_quote(FEED, status=429)


def test_timeout_is_a_gateway_error_that_hides_the_key(httpserver):
    call_ended = Event()
    httpserver.expect_request("/rates").respond_with_handler(lambda _request: Response(str(call_ended.wait(10))))

    with pytest.raises(GatewayError, match=r"^The request to RATES_URL failed with ReadTimeout\.$"):
        HttpRateProvider(httpserver.url_for("/rates?key=secret"), timeout_seconds=0.05).fetch_quote()
    call_ended.set()
