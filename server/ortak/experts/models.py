from typing import Annotated

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from ortak.database import Code, Model
from ortak.media.models import Media, MediaId
from ortak.review import Reviewable
from ortak.rows import pack_list
from ortak.users.models import User, UserId

CERTIFICATION_STATUSES = ("pending", "certified", "rejected")

ExpertId = Annotated[int, mapped_column(BigInteger, ForeignKey("expert_profiles.user_id"), primary_key=True)]


class ExpertLanguage(Model):
    __tablename__ = "expert_languages"

    user_id: Mapped[ExpertId]
    language: Mapped[Code] = mapped_column(primary_key=True)
    position: Mapped[int]


class ExpertCountry(Model):
    """A country in which the expert works."""

    __tablename__ = "expert_countries"

    user_id: Mapped[ExpertId]
    country: Mapped[Code] = mapped_column(primary_key=True)
    position: Mapped[int]


class ExpertCertificate(Model):
    __tablename__ = "expert_certificates"

    user_id: Mapped[ExpertId]
    position: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    media_id: Mapped[MediaId]

    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)


class ExpertProfile(Reviewable, Model):
    __tablename__ = "expert_profiles"
    __table_args__ = (Index(None, "decided_at", "submitted_at"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    type: Mapped[Code]
    # Read-only copies, so that reading a profile loads no language or country rows.
    languages: Mapped[list[str]] = column_property(
        pack_list(ExpertLanguage.language, ExpertLanguage.user_id == user_id, order_by=ExpertLanguage.position)
    )
    countries: Mapped[list[str]] = column_property(
        pack_list(ExpertCountry.country, ExpertCountry.user_id == user_id, order_by=ExpertCountry.position)
    )

    member: Mapped[User] = relationship()
    language_rows: Mapped[list[ExpertLanguage]] = relationship(cascade="all, delete-orphan")
    country_rows: Mapped[list[ExpertCountry]] = relationship(cascade="all, delete-orphan")
    certificate_rows: Mapped[list[ExpertCertificate]] = relationship(
        cascade="all, delete-orphan", order_by=ExpertCertificate.position
    )

    @property
    def cert_status(self) -> str:
        if self.is_pending:
            return "pending"
        return "rejected" if self.is_rejected else "certified"

    @property
    def certificates(self) -> list[Media]:
        return [row.media for row in self.certificate_rows]

    @property
    def certificate_ids(self) -> list[str]:
        return [row.media_id for row in self.certificate_rows]
