"""The expert's side: applying, editing and withdrawing. The member's row lock orders all changes to a profile."""

from ortak.database import db, get_record
from ortak.experts.directory import EXPERT_INDEX, index_expert
from ortak.experts.models import ExpertCertificate, ExpertProfile
from ortak.media.services import release_media, replace_media
from ortak.realtime import emit_records_changed
from ortak.users.models import User
from ortak.users.services import emit_account_changed
from ortak.users.signals import member_changed


def find_profile(user_id: int) -> ExpertProfile | None:
    return db.session.get(ExpertProfile, user_id)


def save_profile(
    user: User, *, expert_type: str, languages: list[str], countries: list[str], certificate_ids: list[str]
) -> ExpertProfile:
    """Create or change the profile. A new type or certificate, or a rejected profile, goes to review."""
    user = get_record(User, user.id, lock=True)
    profile = find_profile(user.id) or ExpertProfile(user_id=user.id, member=user, version=0)
    previous_ids = profile.certificate_ids
    replace_media(user.id, previous_ids, certificate_ids, "certificate")
    if profile.is_rejected or (expert_type, set(certificate_ids)) != (profile.type, set(previous_ids)):
        profile.open_review()
    profile.type, profile.languages, profile.countries = expert_type, languages, countries
    profile.language_rows.reorder()  # type: ignore[attr-defined]
    profile.country_rows.reorder()  # type: ignore[attr-defined]
    profile.certificate_rows = [
        ExpertCertificate(position=index, media_id=media_id) for index, media_id in enumerate(certificate_ids)
    ]
    db.session.add(profile)
    db.session.flush()
    publish_profile_change(profile)
    return profile


def delete_profile(user: User) -> None:
    """Delete the member's profile and certificates, if any. Account deletion calls it too."""
    user = get_record(User, user.id, lock=True)
    profile = find_profile(user.id)
    if profile is None:
        return
    release_media(profile.certificate_ids)
    db.session.delete(profile)
    EXPERT_INDEX.update({user.id: None})
    _publish_badge(user, None)


def publish_profile_change(profile: ExpertProfile) -> None:
    """Carry a change of `profile` to the directory, the member's badge and the member's apps."""
    index_expert(profile)
    _publish_badge(profile.member, profile.type if profile.is_approved else None)


def _publish_badge(member: User, expert_type: str | None) -> None:
    if member.expert_type != expert_type:
        member.expert_type = expert_type
        member_changed.send(member)
        emit_account_changed(member.id)
    emit_records_changed([member.id], ("expert", member.id))
