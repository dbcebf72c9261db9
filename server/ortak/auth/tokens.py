"""Access and refresh tokens. Both name their device session, which every request checks."""

from dataclasses import dataclass
from datetime import timedelta
from typing import cast

from flask import Flask
from flask_jwt_extended import JWTManager, create_access_token, create_refresh_token
from jwt import Key
from sqlalchemy import bindparam, select

from ortak.auth.models import DeviceSession
from ortak.claims import TOKEN_ALGORITHM
from ortak.database import run_statement
from ortak.errors import UnauthorizedError
from ortak.rows import pack_row
from ortak.users.current import Caller, set_current_user
from ortak.users.models import User

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=30)

CALLER = pack_row(
    User.id,
    User.name,
    User.language,
    User.is_moderator,
    User.company_id,
    User.company_role,
    User.suspended_at,
    User.deletion_requested_at,
)
SELECT_CALLER = select(CALLER).join_from(DeviceSession, User).where(DeviceSession.id == bindparam("session_id"))


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def init_tokens(app: Flask, secret_key: str) -> None:
    app.config.update(JWT_ACCESS_TOKEN_EXPIRES=ACCESS_TOKEN_LIFETIME, JWT_REFRESH_TOKEN_EXPIRES=REFRESH_TOKEN_LIFETIME)
    manager = JWTManager(app)
    key = Key.load(secret_key, TOKEN_ALGORITHM)
    manager.encode_key_loader(lambda _identity: key)
    app.extensions.update(token_key=key, authenticate_session=authenticate_session)


def issue_tokens(session: DeviceSession) -> TokenPair:
    identity = str(session.user_id)
    return TokenPair(
        create_access_token(identity, additional_claims={"session_id": session.id}),
        create_refresh_token(identity, additional_claims={"session_id": session.id, "parent": session.used_token_id}),
    )


def authenticate_session(session_id: int) -> Caller:
    """Make the session's member the current user, or raise if the session was revoked."""
    user = run_statement(SELECT_CALLER, {"session_id": session_id}).scalar()
    if user is None or user.suspended_at is not None or user.is_deleted:
        raise UnauthorizedError("session_revoked", f"Device session {session_id} was revoked.")
    set_current_user(user)
    return cast(Caller, user)
