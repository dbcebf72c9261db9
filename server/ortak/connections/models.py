from datetime import datetime

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ortak.database import Code, Model, PrimaryKey
from ortak.users.models import UserId

CONNECTION_STATUSES = ("pending", "accepted", "declined")


class Connection(Model):
    """The one record between two members. Cancelling or removing it deletes the row."""

    __tablename__ = "connections"
    __table_args__ = (
        CheckConstraint("lower_id = LEAST(from_id, to_id) AND higher_id = GREATEST(from_id, to_id)", name="pair"),
        CheckConstraint("from_id <> to_id", name="distinct_members"),
        UniqueConstraint("lower_id", "higher_id"),
        Index(None, "from_id", "status", "at"),
        Index(None, "to_id", "status", "at"),
    )

    id: Mapped[PrimaryKey]
    from_id: Mapped[UserId]
    to_id: Mapped[UserId]
    # The two members in a fixed order, which makes the pair unique whoever invited.
    lower_id: Mapped[int] = mapped_column(BigInteger)
    higher_id: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[Code]
    # When `status` was set.
    at: Mapped[datetime]


class Contact(Model):
    """One direction of an accepted connection, so that a member's connections are one index range."""

    __tablename__ = "contacts"
    __table_args__ = (Index(None, "user_id", "connected_at"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    contact_id: Mapped[UserId] = mapped_column(primary_key=True)
    connection_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("connections.id", ondelete="CASCADE"))
    connected_at: Mapped[datetime]
