"""Suspension: the member is signed out, cannot sign in, and is hidden from others until it is lifted."""

from sqlalchemy import select

from ortak.auth.services import revoke_user_sessions
from ortak.clock import get_utc_now
from ortak.errors import ConflictError, ForbiddenError, NotFoundError
from ortak.moderation import notifications
from ortak.moderation.log import log_decision
from ortak.notifications.services import notify_users
from ortak.pagination import Page, paginate
from ortak.rows import Row, pack_row
from ortak.users.current import Caller
from ortak.users.models import MEMBER_SUMMARY_COLUMNS, User
from ortak.users.services import lock_account
from ortak.users.signals import member_changed

SELECT_SUSPENDED = select(pack_row(User.id, *MEMBER_SUMMARY_COLUMNS, User.suspended_at)).where(
    User.suspended_at.is_not(None), User.deletion_requested_at.is_(None)
)


def suspend_member(moderator: Caller, user_id: int, *, reason: str) -> None:
    member = _lock_member(moderator, user_id)
    if member.suspended_at is not None:
        raise ConflictError("case_changed", f"Member {user_id} is suspended already.")
    member.suspended_at = get_utc_now()
    revoke_user_sessions(member.id)
    _publish_change(moderator, member, "suspended", reason)


def lift_suspension(moderator: Caller, user_id: int, *, reason: str) -> None:
    member = _lock_member(moderator, user_id)
    if member.suspended_at is None:
        raise ConflictError("case_changed", f"Member {user_id} is not suspended.")
    member.suspended_at = None
    _publish_change(moderator, member, "lifted", reason)


def list_suspended_members(*, cursor: str | None, limit: int) -> Page[Row]:
    """Return the members, the last suspended first."""
    return paginate(SELECT_SUSPENDED, User.suspended_at, User.id, cursor=cursor, limit=limit)


def _lock_member(moderator: Caller, user_id: int) -> User:
    if moderator.id == user_id:
        raise ForbiddenError("own_case", f"Moderator {moderator.id} cannot decide on their own suspension.")
    member = lock_account(user_id)
    if member.is_deleted:
        raise NotFoundError("User", user_id)
    return member


def _publish_change(moderator: Caller, member: User, outcome: str, reason: str) -> None:
    member_changed.send(member)
    log_decision(moderator, "suspension", outcome, reason, member_id=member.id)
    kind = notifications.SUSPENSION_KIND_BY_OUTCOME[outcome]
    notify_users([member.id], kind, path=notifications.LIST_PATH, actor_id=None, reason=reason)
