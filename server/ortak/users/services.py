from decimal import Decimal
from typing import Any

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from ortak.database import assign_attributes, db, get_record, run_statement
from ortak.errors import InvalidFieldError, NotFoundError
from ortak.media.services import replace_media
from ortak.realtime import emit_records_changed
from ortak.reference import CURRENCY_BY_COUNTRY
from ortak.users.current import Caller
from ortak.users.models import User
from ortak.users.signals import member_changed

ONBOARDING_FIELDS = ("name", "country", "city", "sectors")
CARD_FIELDS = {*ONBOARDING_FIELDS, "title", "photo_id"}

SELECT_ACCOUNT = select(User).filter_by(id=bindparam("user_id")).options(joinedload(User.sector_rows))
LOCK_ACCOUNT = SELECT_ACCOUNT.with_for_update().execution_options(populate_existing=True)
LOCK_MEMBER = select(User.id).filter_by(id=bindparam("user_id")).with_for_update()


def get_visible_user(user_id: int) -> User:
    """Return a member whom others may see: onboarded, and neither deleted nor suspended."""
    user = get_record(User, user_id)
    if not user.is_visible:
        raise NotFoundError("User", user_id)
    return user


def load_account(user_id: int) -> User:
    """Return the member with every column and the sectors, in one statement."""
    return db.session.scalars(SELECT_ACCOUNT, {"user_id": user_id}).unique().one()


def lock_account(user_id: int) -> User:
    """Reload the member as `load_account` does, for a change that sends `member_changed`, and hold the row's lock."""
    user = db.session.scalars(LOCK_ACCOUNT, {"user_id": user_id}).unique().one_or_none()
    if user is None:
        raise NotFoundError("User", user_id)
    return user


def lock_member(user_id: int) -> None:
    """Hold the lock of the member's row until the commit, without loading it."""
    run_statement(LOCK_MEMBER, {"user_id": user_id})


def update_account(user: Caller, changes: dict[str, Any]) -> User:
    """Apply `changes`. The first change to the card is onboarding, and must hold all ONBOARDING_FIELDS."""
    user = get_record(User, user.id, lock=True)
    changes_card = not CARD_FIELDS.isdisjoint(changes)
    if changes_card and not user.is_onboarded:
        _check_onboarding_fields(changes)
        changes = {"base_currency": CURRENCY_BY_COUNTRY[changes["country"]], **changes}
    if "photo_id" in changes:
        replace_media(user.id, [user.photo_id], [changes["photo_id"]], "avatar")
    assign_attributes(user, {**changes, **_get_position_changes(user, changes)})
    db.session.flush()
    if changes_card:
        member_changed.send(user)
    emit_account_changed(user.id)
    return user


def emit_account_changed(user_id: int) -> None:
    emit_records_changed([user_id], ("account", None), ("user", user_id))


def _check_onboarding_fields(changes: dict[str, Any]) -> None:
    for name in ONBOARDING_FIELDS:
        if name not in changes:
            raise InvalidFieldError(name, "required")


def _get_position_changes(user: User, changes: dict[str, Any]) -> dict[str, Decimal | None]:
    """Round a new position to city precision, and forget the old one when the city is typed anew."""
    if changes.get("lat") is not None and changes.get("lng") is not None:
        return {axis: round(Decimal(str(changes[axis])), 2) for axis in ("lat", "lng")}
    if "lat" in changes or "lng" in changes or changes.get("city", user.city) != user.city:
        return {"lat": None, "lng": None}
    return {}
