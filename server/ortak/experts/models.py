from typing import Annotated

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.ext.associationproxy import AssociationProxy, association_proxy
from sqlalchemy.ext.orderinglist import ordering_list
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from ortak.database import Code, Model
from ortak.media.models import Media, MediaId
from ortak.review import Reviewable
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

    member: Mapped[User] = relationship()
    language_rows: Mapped[list[ExpertLanguage]] = relationship(
        cascade="all, delete-orphan", order_by=ExpertLanguage.position, collection_class=ordering_list("position")
    )
    languages: AssociationProxy[list[str]] = association_proxy(
        "language_rows", "language", creator=lambda language: ExpertLanguage(language=language)
    )
    country_rows: Mapped[list[ExpertCountry]] = relationship(
        cascade="all, delete-orphan", order_by=ExpertCountry.position, collection_class=ordering_list("position")
    )
    countries: AssociationProxy[list[str]] = association_proxy(
        "country_rows", "country", creator=lambda country: ExpertCountry(country=country)
    )
    certificate_rows: Mapped[list[ExpertCertificate]] = relationship(
        cascade="all, delete-orphan", order_by=ExpertCertificate.position
    )
    # Comma-separated codes that the directory's query fills, so that a page loads no language or country rows.
    language_codes: Mapped[str] = query_expression()
    country_codes: Mapped[str] = query_expression()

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
