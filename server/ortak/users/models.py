from datetime import datetime
from decimal import Decimal
from typing import Annotated

from sqlalchemy import JSON, BigInteger, CheckConstraint, ColumnElement, ForeignKey, Index, Numeric, String, and_
from sqlalchemy.ext.associationproxy import AssociationProxy, association_proxy
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ortak.database import BINARY_COLLATION, Code, CreationTime, Model, Name, PrimaryKey
from ortak.media.models import MediaId
from ortak.rows import Row, pack_row

UserId = Annotated[int, mapped_column(BigInteger, ForeignKey("users.id"))]


class UserSector(Model):
    __tablename__ = "user_sectors"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    sector: Mapped[Code] = mapped_column(primary_key=True)


class User(Model):
    """A member. The row outlives the account, without personal data, because offer revisions refer to it."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("(company_id IS NULL) = (company_role IS NULL)", name="company_role"),
        Index(None, "company_id", "company_role"),
    )

    id: Mapped[PrimaryKey]
    phone: Mapped[str | None] = mapped_column(String(16, collation=BINARY_COLLATION), unique=True)
    email: Mapped[str | None] = mapped_column(String(254, collation=BINARY_COLLATION), unique=True)
    # `name`, `country` and `city` are null until onboarding, and again once the account is deleted.
    name: Mapped[Name | None]
    title: Mapped[Name] = mapped_column(default="")
    photo_id: Mapped[MediaId | None]
    country: Mapped[Code | None]
    city: Mapped[Name | None]
    lat: Mapped[Decimal | None] = mapped_column(Numeric(4, 2))
    lng: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    language: Mapped[Code]
    base_currency: Mapped[Code] = mapped_column(default="USD")
    muted_categories: Mapped[list[str]] = mapped_column(JSON, default=list)
    is_moderator: Mapped[bool] = mapped_column(default=False)

    company_id: Mapped[int | None] = mapped_column(BigInteger, ForeignKey("companies.id"))
    company_role: Mapped[Code | None]
    company_joined_at: Mapped[datetime | None]
    # Copies that let every list show a member without a join. The companies domain writes the first two,
    # and the experts domain sets `expert_type` while the member's profile is certified.
    company_name: Mapped[Name | None]
    verified: Mapped[bool] = mapped_column(default=False)
    expert_type: Mapped[Code | None]

    created_at: Mapped[CreationTime]
    suspended_at: Mapped[datetime | None] = mapped_column(index=True)
    deletion_requested_at: Mapped[datetime | None]

    sector_rows: Mapped[list[UserSector]] = relationship(cascade="all, delete-orphan")
    sectors: AssociationProxy[list[str]] = association_proxy(
        "sector_rows", "sector", creator=lambda sector: UserSector(sector=sector)
    )

    @property
    def is_onboarded(self) -> bool:
        return self.name is not None

    @property
    def is_deleted(self) -> bool:
        return self.deletion_requested_at is not None

    @property
    def is_visible(self) -> bool:
        return self.is_onboarded and not self.is_deleted and self.suspended_at is None

    @property
    def is_company_admin(self) -> bool:
        return self.company_role == "admin"

    @property
    def roles(self) -> list[str]:
        has_role = {
            "member": True,
            "company_admin": self.is_company_admin,
            "expert": self.expert_type is not None,
            "moderator": self.is_moderator,
        }
        return [role for role, applies in has_role.items() if applies]


# The SQL form of `User.is_visible`.
IS_VISIBLE_USER = and_(User.name.is_not(None), User.deletion_requested_at.is_(None), User.suspended_at.is_(None))

# What MemberSummarySchema reads.
MEMBER_SUMMARY_COLUMNS = (
    User.name,
    User.title,
    User.photo_id,
    User.country,
    User.city,
    User.company_id,
    User.company_name,
    User.verified,
    User.expert_type,
    User.deletion_requested_at,
)


def pack_member(member: type[User] = User) -> ColumnElement[Row]:
    """Return what MemberSummarySchema reads, as one row. `member` may be an alias of User."""
    return pack_row(member.id, *(getattr(member, column.key) for column in MEMBER_SUMMARY_COLUMNS))


class Block(Model):
    __tablename__ = "blocks"
    __table_args__ = (
        CheckConstraint("blocker_id <> blocked_id", name="distinct_members"),
        Index(None, "blocked_id", "blocker_id"),
        Index(None, "blocker_id", "created_at"),
    )

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]
