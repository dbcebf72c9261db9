"""The expert's side: applying, editing and withdrawing. The member's row lock orders all changes to a profile."""

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from ortak.database import db, get_record
from ortak.errors import NotFoundError
from ortak.experts.directory import CERTIFICATES_OPTION, EXPERT_INDEX, index_expert
from ortak.experts.models import ExpertCertificate, ExpertCountry, ExpertLanguage, ExpertProfile
from ortak.media.services import release_media, replace_media
from ortak.realtime import emit_records_changed
from ortak.users.current import Caller
from ortak.users.models import MEMBER_SUMMARY_COLUMNS, User
from ortak.users.services import emit_account_changed

SELECT_PROFILE = (
    select(ExpertProfile)
    .filter_by(user_id=bindparam("user_id"))
    .options(
        joinedload(ExpertProfile.member, innerjoin=True).load_only(*MEMBER_SUMMARY_COLUMNS, User.suspended_at),
        CERTIFICATES_OPTION,
    )
)


def find_profile(user_id: int) -> ExpertProfile | None:
    """Return the profile in any status, with all that its responses and its search document read."""
    return db.session.scalars(SELECT_PROFILE, {"user_id": user_id}).unique().one_or_none()


def get_profile(user_id: int) -> ExpertProfile:
    profile = find_profile(user_id)
    if profile is None:
        raise NotFoundError("ExpertProfile", user_id)
    return profile


def save_profile(
    user: Caller, *, expert_type: str, languages: list[str], countries: list[str], certificate_ids: list[str]
) -> ExpertProfile:
    """Create or change the profile. A new type or certificate, or a rejected profile, goes to review."""
    user = get_record(User, user.id, lock=True)
    profile = find_profile(user.id) or ExpertProfile(user_id=user.id, member=user, version=0)
    previous_ids = profile.certificate_ids
    replace_media(user.id, previous_ids, certificate_ids, "certificate")
    if profile.is_rejected or (expert_type, set(certificate_ids)) != (profile.type, set(previous_ids)):
        profile.open_review()
    profile.type = expert_type
    profile.language_rows = [ExpertLanguage(position=index, language=code) for index, code in enumerate(languages)]
    profile.country_rows = [ExpertCountry(position=index, country=code) for index, code in enumerate(countries)]
    profile.certificate_rows = [
        ExpertCertificate(position=index, media_id=media_id) for index, media_id in enumerate(certificate_ids)
    ]
    db.session.add(profile)
    db.session.flush()
    db.session.expire(profile)
    profile = get_profile(user.id)
    publish_profile_change(profile)
    return profile


def delete_profile(user: Caller) -> None:
    """Delete the member's profile and certificates, if any."""
    delete_locked_profile(get_record(User, user.id, lock=True))


def delete_locked_profile(user: User) -> None:
    """Do as `delete_profile`, for a caller that holds the lock of `user`."""
    profile = find_profile(user.id)
    if profile is None:
        return
    release_media(profile.certificate_ids)
    db.session.delete(profile)
    _publish_badge(user, None)
    EXPERT_INDEX.update({user.id: None})


def publish_profile_change(profile: ExpertProfile) -> None:
    """Carry a change of `profile` to the member's badge, the member's apps and the directory."""
    _publish_badge(profile.member, profile.type if profile.is_approved else None)
    index_expert(profile)


def _publish_badge(member: User, expert_type: str | None) -> None:
    if member.expert_type != expert_type:
        member.expert_type = expert_type
        emit_account_changed(member.id)
    emit_records_changed([member.id], ("expert", member.id))
