"""Invented exchange rates that drift plausibly, as a function of time."""

import math
import time

from dev.fakes.recorder import Recorder
from ortak.gateways.rates import RateQuote
from ortak.rates.services import DAY_SECONDS, HOUR_SECONDS

FLOATING_RATES = {"TRY": 44.12, "KZT": 512.0, "UZS": 12390.0, "KGS": 87.45, "RUB": 82.0, "EUR": 0.86}
PEGGED_RATES = {"AZN": 1.7, "TMT": 3.5, "USD": 1.0}


def compute_quote(timestamp: int) -> RateQuote:
    day = timestamp / DAY_SECONDS
    rates = dict(PEGGED_RATES)
    for index, (currency, typical_rate) in enumerate(FLOATING_RATES.items()):
        drift = 0.012 * math.sin(day / (11 + index) + 2 * index) + 0.0016 * math.sin(day * (1.3 + index / 7))
        rates[currency] = round(typical_rate * (1 + drift), 5)
    return RateQuote(timestamp, rates)


def get_current_hour() -> int:
    return int(time.time()) // HOUR_SECONDS * HOUR_SECONDS


class FakeRateProvider:
    def __init__(self, recorder: Recorder) -> None:
        self.recorder = recorder

    def fetch_quote(self) -> RateQuote:
        self.recorder.check_not_failing("rates")
        return compute_quote(get_current_hour())
