from dev.fakes.rates import compute_quote, get_current_hour
from dev.seed.context import SeedContext
from ortak.rates.services import DAY_SECONDS, HISTORY_DAY_COUNT, YESTERDAY_TOLERANCE_SECONDS, store_quote


def store_rate_history() -> None:
    end = get_current_hour()
    for timestamp in range(end - HISTORY_DAY_COUNT * DAY_SECONDS, end + 1, 2 * YESTERDAY_TOLERANCE_SECONDS):
        store_quote(compute_quote(timestamp))


def seed_rates(_context: SeedContext) -> None:
    store_rate_history()
