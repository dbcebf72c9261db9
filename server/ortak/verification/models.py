from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ortak.companies.models import Company, CompanyId
from ortak.database import Model
from ortak.media.models import Media, MediaId
from ortak.review import Reviewable
from ortak.users.models import User, UserId


class VerificationDocument(Model):
    __tablename__ = "verification_documents"

    company_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("verification_cases.company_id"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    media_id: Mapped[MediaId]

    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)


class VerificationCase(Reviewable, Model):
    """A company's latest submission. Its status and tax number are columns of the company."""

    __tablename__ = "verification_cases"
    __table_args__ = (Index(None, "decided_at", "submitted_at"),)

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    submitter_id: Mapped[UserId]

    company: Mapped[Company] = relationship()
    submitter: Mapped[User] = relationship()
    document_rows: Mapped[list[VerificationDocument]] = relationship(
        cascade="all, delete-orphan", order_by=VerificationDocument.position
    )

    @property
    def status(self) -> str:
        return self.company.verification

    @property
    def tax_number(self) -> str | None:
        return self.company.tax_number

    @property
    def documents(self) -> list[Media]:
        return [row.media for row in self.document_rows]

    @property
    def document_ids(self) -> list[str]:
        return [row.media_id for row in self.document_rows]
