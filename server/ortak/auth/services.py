"""Device sessions, from sign-in to revocation."""

from dataclasses import dataclass

from sqlalchemy import bindparam, delete, select

from ortak.auth import codes
from ortak.auth.models import DeviceSession
from ortak.auth.recipients import Recipient
from ortak.auth.sockets import close_session_sockets
from ortak.auth.tokens import REFRESH_TOKEN_LIFETIME, TokenPair, issue_tokens
from ortak.clock import get_utc_now
from ortak.database import commit, db, get_record, run_after_commit, run_statement
from ortak.errors import ForbiddenError, UnauthorizedError
from ortak.users.models import User

SELECT_SESSION_IDS = select(DeviceSession.id).filter_by(user_id=bindparam("user_id"))
DELETE_SESSION = delete(DeviceSession).filter_by(id=bindparam("session_id"))


@dataclass(frozen=True)
class SignIn(TokenPair):
    user: User


def sign_in(recipient: Recipient, code: str, language: str) -> SignIn:
    codes.consume_code(recipient, code)
    return start_session(recipient, language)


def start_session(recipient: Recipient, language: str) -> SignIn:
    """Sign in the owner of `recipient`, whose account is created with `language` if it is new."""
    identifier = {str(recipient.channel): recipient.address}
    user = db.session.scalar(select(User).filter_by(**identifier))
    if user is None:
        user = User(**identifier, language=language)
        db.session.add(user)
        db.session.flush()
    if user.suspended_at is not None:
        raise ForbiddenError("account_suspended", f"Member {user.id} is suspended.")
    session = DeviceSession(user_id=user.id)
    db.session.add(session)
    db.session.flush()
    tokens = issue_tokens(session)
    return SignIn(tokens.access_token, tokens.refresh_token, user)


def rotate_tokens(session_id: int, token_id: str, parent_token_id: str | None) -> TokenPair:
    """Exchange a refresh token. It stays valid until a successor is used; a later reuse revokes the session."""
    session = get_record(DeviceSession, session_id, lock=True)
    if session.used_token_id not in (token_id, parent_token_id):
        revoke_session(session_id)
        commit()
        raise UnauthorizedError("session_revoked", "The refresh token was reused after its successor.")
    session.used_token_id = token_id
    session.refreshed_at = get_utc_now()
    return issue_tokens(session)


def revoke_session(session_id: int) -> None:
    """Revoke one device's tokens and push token, and close its sockets."""
    run_statement(DELETE_SESSION, {"session_id": session_id})
    run_after_commit(close_session_sockets, session_id)


def revoke_user_sessions(user_id: int) -> None:
    for session_id in run_statement(SELECT_SESSION_IDS, {"user_id": user_id}).scalars().all():
        revoke_session(session_id)


def delete_expired_sessions() -> None:
    db.session.execute(delete(DeviceSession).where(DeviceSession.refreshed_at < get_utc_now() - REFRESH_TOKEN_LIFETIME))
