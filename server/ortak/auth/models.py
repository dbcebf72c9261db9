from datetime import datetime

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from ortak.database import BINARY_COLLATION, CreationTime, Model, PrimaryKey
from ortak.users.models import UserId

MAX_PUSH_TOKEN_LENGTH = 512


class AuthCode(Model):
    """The sign-in state of one phone number or e-mail address. It is in MySQL so that a lock survives Redis."""

    __tablename__ = "auth_codes"

    recipient_hash: Mapped[str] = mapped_column(String(64, collation=BINARY_COLLATION), primary_key=True)
    code_hash: Mapped[str | None] = mapped_column(String(64, collation=BINARY_COLLATION))
    sent_at: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
    last_used_at: Mapped[CreationTime] = mapped_column(index=True)


class DeviceSession(Model):
    """One sign-in on one phone. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "device_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    # The `jti` of the refresh token that was used last.
    used_token_id: Mapped[str | None] = mapped_column(String(36, collation=BINARY_COLLATION))
    push_token: Mapped[str | None] = mapped_column(String(MAX_PUSH_TOKEN_LENGTH, collation=BINARY_COLLATION))
    refreshed_at: Mapped[CreationTime] = mapped_column(index=True)
