from datetime import datetime
from typing import Annotated

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ortak.database import ClientId, Code, CreationTime, LongText, Model, Name, PrimaryKey
from ortak.media.models import MediaId
from ortak.review import Reviewable
from ortak.rows import pack_row
from ortak.users.models import User, UserId

ORGANISATION_STATUSES = ("pending", "listed", "rejected")
ORGANISATION_ROLES = ("admin", "member")

OrganisationId = Annotated[int, mapped_column(BigInteger, ForeignKey("organisations.id"))]


class Organisation(Reviewable, Model):
    """A chamber, association or community. A community needs no moderator, so it is approved when saved."""

    __tablename__ = "organisations"
    __table_args__ = (UniqueConstraint("client_id"), Index(None, "decided_at", "submitted_at"))

    id: Mapped[PrimaryKey]
    client_id: Mapped[ClientId]
    name: Mapped[Name]
    kind: Mapped[Code]
    country: Mapped[Code]
    city: Mapped[Name] = mapped_column(default="")
    logo_id: Mapped[MediaId | None]
    description: Mapped[LongText]
    source_lang: Mapped[Code]
    member_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    # Set when the last member leaves.
    hidden_at: Mapped[datetime | None]

    @property
    def is_listed(self) -> bool:
        return self.is_approved and self.hidden_at is None

    @property
    def status(self) -> str:
        if self.is_pending:
            return "pending"
        return "rejected" if self.is_rejected else "listed"


# The SQL form of `Organisation.is_listed`.
IS_LISTED_ORGANISATION = and_(
    Organisation.decided_at.is_not(None), Organisation.reject_reason.is_(None), Organisation.hidden_at.is_(None)
)

# What OrganisationSummarySchema reads.
ORGANISATION_SUMMARY_COLUMNS = (
    Organisation.name,
    Organisation.kind,
    Organisation.country,
    Organisation.city,
    Organisation.logo_id,
    Organisation.member_count,
    Organisation.decided_at,
    Organisation.reject_reason,
)
ORGANISATION_SUMMARY = pack_row(Organisation.id, *ORGANISATION_SUMMARY_COLUMNS)


class Membership(Model):
    __tablename__ = "organisation_memberships"
    __table_args__ = (
        Index(None, "organisation_id", "joined_at"),
        Index(None, "organisation_id", "role", "joined_at"),
        Index(None, "user_id", "joined_at"),
    )

    organisation_id: Mapped[OrganisationId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    role: Mapped[Code]
    joined_at: Mapped[CreationTime]

    member: Mapped[User] = relationship()


class JoinRequest(Model):
    """A request that awaits an admin's answer. Approving, declining or cancelling it deletes the row."""

    __tablename__ = "organisation_join_requests"
    __table_args__ = (Index(None, "organisation_id", "created_at"),)

    organisation_id: Mapped[OrganisationId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]
