from ortak.connections.services import delete_connection
from ortak.users.current import Caller
from ortak.users.signals import member_blocked


@member_blocked.connect
def end_blocked_connection(blocker: Caller, *, blocked_id: int) -> None:
    delete_connection(blocker.id, blocked_id)
