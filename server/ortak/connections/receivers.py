from ortak.connections.services import delete_connection
from ortak.users.models import User
from ortak.users.signals import member_blocked


@member_blocked.connect
def end_blocked_connection(blocker: User, *, blocked_id: int) -> None:
    delete_connection(blocker.id, blocked_id)
