from datetime import timedelta

from ortak.auth import codes, services
from ortak.tasks import background_task


@background_task(interval=timedelta(hours=1))
def delete_expired_credentials() -> None:
    codes.delete_idle_states()
    services.delete_expired_sessions()
