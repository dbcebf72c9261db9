import logging
import time
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import delete, func, select

from ortak.database import db
from ortak.errors import UnavailableError
from ortak.gateways import get_gateways
from ortak.gateways.http import GatewayError
from ortak.gateways.rates import RateQuote
from ortak.rates.models import RateSnapshot

logger = logging.getLogger(__name__)

HOUR_SECONDS = 60 * 60
DAY_SECONDS = 24 * HOUR_SECONDS
HISTORY_DAY_COUNT = 30
# A daily feed does not publish at exactly the same time each day.
YESTERDAY_TOLERANCE_SECONDS = 6 * HOUR_SECONDS


@dataclass(frozen=True)
class CurrentRates:
    base: str
    timestamp: int
    rates: dict[str, float]
    yesterday_rates: dict[str, float] | None


def find_latest_snapshot() -> RateSnapshot | None:
    return db.session.scalar(select(RateSnapshot).order_by(RateSnapshot.timestamp.desc()).limit(1))


def get_current_rates() -> CurrentRates:
    latest = find_latest_snapshot()
    if latest is None:
        raise UnavailableError("rates_unavailable", "No rate snapshot has been stored yet.")
    yesterday = latest.timestamp - DAY_SECONDS
    yesterday_rates = db.session.scalar(
        select(RateSnapshot.rates)
        .where(
            RateSnapshot.timestamp.between(
                yesterday - YESTERDAY_TOLERANCE_SECONDS, yesterday + YESTERDAY_TOLERANCE_SECONDS
            )
        )
        .order_by(func.abs(RateSnapshot.timestamp - yesterday))
        .limit(1)
    )
    return CurrentRates(latest.base, latest.timestamp, latest.rates, yesterday_rates)


def list_daily_snapshots() -> Sequence[RateSnapshot]:
    """Return the last snapshot of each of the latest HISTORY_DAY_COUNT UTC days that have one, oldest first."""
    last_of_day = func.max(RateSnapshot.timestamp).label("timestamp")
    days = select(last_of_day).group_by(RateSnapshot.timestamp.op("DIV")(DAY_SECONDS)).subquery()
    statement = select(RateSnapshot).join(days, days.c.timestamp == RateSnapshot.timestamp)
    return db.session.scalars(statement.order_by(RateSnapshot.timestamp.desc()).limit(HISTORY_DAY_COUNT)).all()[::-1]


def refresh_rates() -> None:
    """Store the provider's current quote. After any failure the last good snapshot stays."""
    try:
        quote = get_gateways().rate_provider.fetch_quote()
    except GatewayError as error:
        logger.warning("The rates were not refreshed: %s", error)
        return
    # A timestamp in milliseconds, for example, would hide every later snapshot.
    if quote.timestamp > time.time() + HOUR_SECONDS:
        logger.warning("The rates were not refreshed: timestamp %s is in the future.", quote.timestamp)
        return
    store_quote(quote)


def store_quote(quote: RateQuote) -> None:
    db.session.merge(RateSnapshot(timestamp=quote.timestamp, rates=quote.rates))
    db.session.execute(
        delete(RateSnapshot).where(RateSnapshot.timestamp < quote.timestamp - HISTORY_DAY_COUNT * DAY_SECONDS)
    )
