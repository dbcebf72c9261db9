"""The member on whose behalf the current route or socket event runs."""

from typing import Protocol, cast

from flask import g

from ortak.errors import ForbiddenError


class Caller(Protocol):
    """The member as authentication read them. A service that changes the member, or needs more, loads the User."""

    @property
    def id(self) -> int: ...
    @property
    def name(self) -> str | None: ...
    @property
    def language(self) -> str: ...
    @property
    def company_id(self) -> int | None: ...
    @property
    def company_role(self) -> str | None: ...
    @property
    def is_company_admin(self) -> bool: ...
    @property
    def is_moderator(self) -> bool: ...
    @property
    def is_onboarded(self) -> bool: ...


def set_current_user(user: Caller) -> None:
    g.current_user = user


def get_current_account() -> Caller:
    """Return the signed-in member, who may not have finished onboarding."""
    return cast(Caller, g.current_user)


def get_current_user() -> Caller:
    """Return the signed-in member, or refuse one who has not finished onboarding."""
    user = get_current_account()
    if not user.is_onboarded:
        raise ForbiddenError("onboarding_required", "Complete onboarding with PATCH /users/me first.")
    return user
