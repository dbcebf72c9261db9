"""The part of a deletion that takes effect at once. Its cost does not grow with the account's history."""

from typing import Any

from ortak.auth.services import revoke_user_sessions
from ortak.clock import get_utc_now
from ortak.companies import team
from ortak.database import assign_attributes
from ortak.experts.services import delete_locked_profile
from ortak.media.services import release_media
from ortak.organisations import members
from ortak.users.current import Caller
from ortak.users.services import lock_account
from ortak.users.signals import member_changed

ERASED_VALUES: dict[str, Any] = {
    **dict.fromkeys(("phone", "email", "name", "photo_id", "country", "city", "lat", "lng", "suspended_at")),
    "title": "",
    "language": "en",
    "base_currency": "USD",
    "muted_categories": [],
    "is_moderator": False,
}


def erase_account(user: Caller) -> None:
    """End the member's roles and sessions, and erase their profile. A second call changes nothing."""
    # Organisations and companies are locked before their members.
    members.remove_deleted_member(user)
    team.remove_deleted_member(user)

    user = lock_account(user.id)
    delete_locked_profile(user)
    release_media([user.photo_id])
    user.deletion_requested_at = user.deletion_requested_at or get_utc_now()
    assign_attributes(user, ERASED_VALUES)
    user.sector_rows.clear()
    member_changed.send(user)
    revoke_user_sessions(user.id)
