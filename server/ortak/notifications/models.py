from datetime import datetime

from sqlalchemy import JSON, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from ortak.database import CreationTime, Model, PrimaryKey
from ortak.users.models import UserId


class Notification(Model):
    """Stored as a kind and parameters, so it is always read in the member's current language."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "id"), Index(None, "user_id", "read_at"))

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    # The member whom the notification is about; deleting that account deletes the row.
    actor_id: Mapped[UserId | None] = mapped_column(index=True)
    kind: Mapped[str] = mapped_column(String(64))
    parameters: Mapped[dict[str, str]] = mapped_column(JSON)
    link: Mapped[str] = mapped_column(String(200))
    read_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime] = mapped_column(index=True)
