from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ortak.companies.models import Company, CompanyId
from ortak.database import Code, CreationTime, LongText, Model, PrimaryKey
from ortak.organisations.models import Organisation, OrganisationId
from ortak.users.models import User, UserId

CATEGORIES = ("verification", "certificate", "organisation", "report", "suspension")
OUTCOMES = ("approved", "rejected", "revoked", "upheld", "dismissed", "suspended", "lifted")


class Decision(Model):
    """An entry of the decision log. It refers to members by id, so only `reason` can hold a name."""

    __tablename__ = "moderation_decisions"
    __table_args__ = (Index(None, "category", "id"),)

    id: Mapped[PrimaryKey]
    moderator_id: Mapped[UserId | None] = mapped_column(index=True)
    category: Mapped[Code]
    outcome: Mapped[Code]
    reason: Mapped[LongText]
    created_at: Mapped[CreationTime]

    # Whom or what the decision is about.
    member_id: Mapped[UserId | None] = mapped_column(index=True)
    company_id: Mapped[CompanyId | None]
    organisation_id: Mapped[OrganisationId | None]
    report_case_id: Mapped[int | None] = mapped_column(BigInteger, ForeignKey("report_cases.id", ondelete="SET NULL"))
    target_type: Mapped[Code | None]

    moderator: Mapped[User | None] = relationship(foreign_keys="Decision.moderator_id")
    member: Mapped[User | None] = relationship(foreign_keys="Decision.member_id")
    company: Mapped[Company | None] = relationship()
    organisation: Mapped[Organisation | None] = relationship()
