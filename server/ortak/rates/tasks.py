from datetime import timedelta

from ortak.rates import services
from ortak.redis_client import get_redis
from ortak.tasks import background_task

POLL_INTERVAL = timedelta(hours=1)
POLL_KEY = "rates:polled"


# The task runs more often than it polls, so that a new deployment has rates within a minute.
@background_task(interval=timedelta(minutes=1))
def refresh_rates() -> None:
    if get_redis().set(POLL_KEY, 1, nx=True, ex=POLL_INTERVAL):
        services.refresh_rates()
