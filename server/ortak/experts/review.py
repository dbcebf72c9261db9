"""The moderator's side of certification. Callers check that `moderator` is one, and log the decision."""

from sqlalchemy import select

from ortak.database import get_record
from ortak.errors import ConflictError, ForbiddenError
from ortak.experts import notifications
from ortak.experts.models import ExpertProfile
from ortak.experts.services import get_profile, publish_profile_change
from ortak.notifications.kinds import NotificationKind
from ortak.notifications.services import notify_users
from ortak.pagination import Page, paginate
from ortak.rows import Row, pack_row
from ortak.users.current import Caller
from ortak.users.models import User, pack_member

IS_PENDING_CASE = ExpertProfile.decided_at.is_(None)
SELECT_PENDING_IDS = select(ExpertProfile.user_id).where(IS_PENDING_CASE)
SELECT_QUEUE = (
    select(pack_row(ExpertProfile.user_id, ExpertProfile.type, ExpertProfile.submitted_at, member=pack_member()))
    .join_from(ExpertProfile, User)
    .where(IS_PENDING_CASE)
)


def list_pending_cases(*, cursor: str | None, limit: int) -> Page[Row]:
    """Return the queue, oldest first."""
    sort_columns = (ExpertProfile.submitted_at, ExpertProfile.user_id)
    return paginate(SELECT_QUEUE, *sort_columns, cursor=cursor, limit=limit, descending=False)


def approve_case(moderator: Caller, user_id: int, *, version: int) -> ExpertProfile:
    profile = _lock_profile(moderator, user_id)
    profile.check_pending_version(version)
    return _decide_case(profile, notifications.CERTIFICATION_APPROVED, reject_reason=None)


def reject_case(moderator: Caller, user_id: int, *, version: int, reason: str) -> ExpertProfile:
    profile = _lock_profile(moderator, user_id)
    profile.check_pending_version(version)
    return _decide_case(profile, notifications.CERTIFICATION_REJECTED, reject_reason=reason)


def revoke_certification(moderator: Caller, user_id: int, *, reason: str) -> ExpertProfile:
    """Take the badge away. The expert sees `reason` and may apply again."""
    profile = _lock_profile(moderator, user_id)
    if not profile.is_approved:
        raise ConflictError("case_changed", f"Expert {user_id} is {profile.cert_status}, not certified.")
    return _decide_case(profile, notifications.CERTIFICATION_REVOKED, reject_reason=reason)


def _lock_profile(moderator: Caller, user_id: int) -> ExpertProfile:
    if moderator.id == user_id:
        raise ForbiddenError("own_case", f"Moderator {moderator.id} cannot review their own certificates.")
    member = get_record(User, user_id, lock=True)
    return get_profile(member.id)


def _decide_case(profile: ExpertProfile, kind: NotificationKind, *, reject_reason: str | None) -> ExpertProfile:
    profile.record_decision(reject_reason=reject_reason)
    publish_profile_change(profile)
    notify_users([profile.user_id], kind, path="expert-application", actor_id=None)
    return profile
