"""The member on whose behalf the current route or socket event runs."""

from typing import cast

from flask import g

from ortak.errors import ForbiddenError
from ortak.users.models import User


def set_current_user(user: User) -> None:
    g.current_user = user


def get_current_account() -> User:
    """Return the signed-in member, who may not have finished onboarding."""
    return cast(User, g.current_user)


def get_current_user() -> User:
    """Return the signed-in member, or refuse one who has not finished onboarding."""
    user = get_current_account()
    if not user.is_onboarded:
        raise ForbiddenError("onboarding_required", "Complete onboarding with PATCH /users/me first.")
    return user
