from datetime import UTC, date, datetime, time, timedelta

from ortak.clock import get_utc_now
from ortak.errors import InvalidFieldError
from ortak.reference import MAX_DEADLINE_DAYS, TIME_ZONE_BY_COUNTRY


def calculate_expiry(last_day: date, country: str, field_name: str) -> datetime:
    """Return the end of `last_day` in `country` as naive UTC. Refuse `field_name` if the day is past or too far."""
    time_zone = TIME_ZONE_BY_COUNTRY[country]
    today = get_utc_now().replace(tzinfo=UTC).astimezone(time_zone).date()
    if last_day < today:
        raise InvalidFieldError(field_name, "date_in_past")
    if (last_day - today).days > MAX_DEADLINE_DAYS:
        raise InvalidFieldError(field_name, "date_too_far", MAX_DEADLINE_DAYS)
    next_midnight = datetime.combine(last_day + timedelta(days=1), time.min, time_zone)
    return next_midnight.astimezone(UTC).replace(tzinfo=None)
