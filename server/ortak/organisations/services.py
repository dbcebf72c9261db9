"""Creating, editing and closing an organisation."""

from typing import Any

from limits import RateLimitItemPerDay
from sqlalchemy import bindparam, delete, select

from ortak.clock import get_utc_now
from ortak.database import assign_attributes, db
from ortak.media.services import release_media, replace_media
from ortak.organisations.access import get_administered_organisation
from ortak.organisations.directory import index_organisation
from ortak.organisations.membership import add_member, check_organisation_limit, emit_organisation_changed
from ortak.organisations.models import JoinRequest, Organisation
from ortak.organisations.signals import organisation_hidden
from ortak.rate_limits import consume_rate_limit
from ortak.translation.detection import detect_language
from ortak.translation.services import delete_translations
from ortak.users.current import Caller

CREATION_LIMIT = RateLimitItemPerDay(5)
# What a moderator vouches for. A change to one of these needs a new approval.
IDENTITY_FIELDS = {"name", "kind", "country"}

SELECT_ID_BY_CLIENT_ID = select(Organisation.id).filter_by(client_id=bindparam("client_id"))


def create_organisation(user: Caller, *, client_id: str, **values: Any) -> Organisation:
    """Create an organisation with `user` as its admin. A repeated `client_id` updates the one that it created."""
    if existing_id := db.session.scalar(SELECT_ID_BY_CLIENT_ID, {"client_id": client_id}):
        return update_organisation(user, existing_id, values)
    check_organisation_limit(user.id)
    organisation = Organisation(client_id=client_id, version=0)
    _apply_changes(user, organisation, values)
    _submit_organisation(organisation)
    consume_rate_limit(CREATION_LIMIT, "organisation", user.id)
    db.session.add(organisation)
    db.session.flush()
    add_member(organisation, user.id, "admin")
    index_organisation(organisation)
    return organisation


def update_organisation(user: Caller, organisation_id: int, values: dict[str, Any]) -> Organisation:
    """Apply `values`. A rejected organisation is submitted again, as is any change that a moderator must see."""
    organisation = get_administered_organisation(user, organisation_id, lock=True)
    changes = {name: value for name, value in values.items() if value != getattr(organisation, name)}
    _apply_changes(user, organisation, changes)
    if "description" in changes:
        delete_translations("organisation", [organisation.id])
    if organisation.is_rejected or changes.keys() & IDENTITY_FIELDS or (organisation.is_pending and changes):
        _submit_organisation(organisation)
    publish_organisation_change(organisation)
    return organisation


def publish_organisation_change(organisation: Organisation) -> None:
    index_organisation(organisation)
    emit_organisation_changed(organisation)


def hide_organisation(organisation: Organisation) -> None:
    """Close a locked organisation that has no members left, and erase what they wrote about it."""
    organisation.hidden_at = get_utc_now()
    # Takes a pending organisation out of the moderators' queue.
    organisation.record_decision(reject_reason=None)
    release_media([organisation.logo_id])
    delete_translations("organisation", [organisation.id])
    assign_attributes(organisation, {"name": "", "city": "", "description": "", "logo_id": None})
    db.session.execute(delete(JoinRequest).filter_by(organisation_id=organisation.id))
    index_organisation(organisation)
    organisation_hidden.send(organisation)


def _apply_changes(user: Caller, organisation: Organisation, changes: dict[str, Any]) -> None:
    if "logo_id" in changes:
        replace_media(user.id, [organisation.logo_id], [changes["logo_id"]], "logo")
    if "description" in changes:
        organisation.source_lang = detect_language(changes["description"], user.language)
    assign_attributes(organisation, changes)


def _submit_organisation(organisation: Organisation) -> None:
    organisation.open_review()
    if organisation.kind == "community":
        organisation.record_decision(reject_reason=None)
