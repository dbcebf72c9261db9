from ortak.calls.removal import end_live_call
from ortak.users.current import Caller
from ortak.users.models import User
from ortak.users.signals import member_blocked, member_changed


@member_blocked.connect
def end_call_with_blocked_member(blocker: Caller, blocked_id: int) -> None:
    end_live_call(blocker.id, peer_id=blocked_id)


@member_changed.connect
def end_call_of_hidden_member(user: User) -> None:
    if not user.is_visible:
        end_live_call(user.id)
