"""The moderator's side of certification. Callers check that `moderator` is one, and log the decision."""

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from ortak.database import get_record
from ortak.errors import ConflictError, ForbiddenError
from ortak.experts import notifications
from ortak.experts.models import ExpertProfile
from ortak.experts.services import publish_profile_change
from ortak.notifications.kinds import NotificationKind
from ortak.notifications.services import notify_users
from ortak.pagination import Page, count_rows, paginate
from ortak.users.models import MEMBER_SUMMARY_COLUMNS, User

PENDING_PROFILES = select(ExpertProfile).where(ExpertProfile.decided_at.is_(None))


def list_pending_cases(*, cursor: str | None, limit: int) -> Page[ExpertProfile]:
    """Return the queue, oldest first, with each profile's member."""
    statement = PENDING_PROFILES.options(joinedload(ExpertProfile.member).load_only(*MEMBER_SUMMARY_COLUMNS))
    sort_columns = (ExpertProfile.submitted_at, ExpertProfile.user_id)
    return paginate(statement, *sort_columns, cursor=cursor, limit=limit, descending=False)


def count_pending_cases(max_count: int) -> int:
    return count_rows(PENDING_PROFILES.with_only_columns(ExpertProfile.user_id), max_count)


def approve_case(moderator: User, user_id: int, *, version: int) -> ExpertProfile:
    profile = _lock_profile(moderator, user_id)
    profile.check_pending_version(version)
    return _decide_case(profile, notifications.CERTIFICATION_APPROVED, reject_reason=None)


def reject_case(moderator: User, user_id: int, *, version: int, reason: str) -> ExpertProfile:
    profile = _lock_profile(moderator, user_id)
    profile.check_pending_version(version)
    return _decide_case(profile, notifications.CERTIFICATION_REJECTED, reject_reason=reason)


def revoke_certification(moderator: User, user_id: int, *, reason: str) -> ExpertProfile:
    """Take the badge away. The expert sees `reason` and may apply again."""
    profile = _lock_profile(moderator, user_id)
    if not profile.is_approved:
        raise ConflictError("case_changed", f"Expert {user_id} is {profile.cert_status}, not certified.")
    return _decide_case(profile, notifications.CERTIFICATION_REVOKED, reject_reason=reason)


def _lock_profile(moderator: User, user_id: int) -> ExpertProfile:
    if moderator.id == user_id:
        raise ForbiddenError("own_case", f"Moderator {moderator.id} cannot review their own certificates.")
    member = get_record(User, user_id, lock=True)
    return get_record(ExpertProfile, member.id, lock=True)


def _decide_case(profile: ExpertProfile, kind: NotificationKind, *, reject_reason: str | None) -> ExpertProfile:
    profile.record_decision(reject_reason=reject_reason)
    publish_profile_change(profile)
    notify_users([profile.user_id], kind, path="expert-application", actor_id=None)
    return profile
