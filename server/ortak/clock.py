from datetime import UTC, datetime


def get_utc_now() -> datetime:
    """Return the current time as naive UTC, the form of every datetime in the server and in MySQL."""
    return datetime.now(UTC).replace(tzinfo=None)
