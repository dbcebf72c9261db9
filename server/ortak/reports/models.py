from datetime import datetime
from typing import Annotated

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ortak.companies.models import Company, CompanyId
from ortak.database import Code, CreationTime, LongText, Model, PrimaryKey
from ortak.media.models import Media, MediaId
from ortak.users.models import User, UserId

TARGET_TYPES = ("post", "story", "product", "company", "member", "message")
REPORT_STATUSES = ("open", "resolved")
CASE_STATUSES = ("open", "upheld", "dismissed")

ReportCaseId = Annotated[int, mapped_column(BigInteger, ForeignKey("report_cases.id"))]
SnapshotId = Annotated[int, mapped_column(BigInteger, ForeignKey("report_snapshots.id"))]


class ReportCase(Model):
    """The reports on one target that one decision resolves. A later report opens a new case."""

    __tablename__ = "report_cases"
    __table_args__ = (UniqueConstraint("target_type", "open_target_id"), Index(None, "status", "id"))

    id: Mapped[PrimaryKey]
    target_type: Mapped[Code]
    target_id: Mapped[int] = mapped_column(BigInteger)
    # `target_id` while the case is open and null afterwards, which allows one open case per target.
    open_target_id: Mapped[int | None] = mapped_column(BigInteger)
    status: Mapped[Code] = mapped_column(default="open")
    # For a product or a company, the author is its longest-serving admin.
    author_id: Mapped[UserId | None] = mapped_column(index=True)
    company_id: Mapped[CompanyId | None]
    first_reason: Mapped[Code]
    report_count: Mapped[int] = mapped_column(default=0)
    submitted_at: Mapped[CreationTime]

    author: Mapped[User | None] = relationship()
    company: Mapped[Company | None] = relationship()

    @property
    def version(self) -> int:
        """Rises with each report, so that a decision resolves only the reports that the moderator saw."""
        return self.report_count


class SnapshotFile(Model):
    __tablename__ = "report_snapshot_files"

    snapshot_id: Mapped[SnapshotId] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    media_id: Mapped[MediaId]

    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)


class Snapshot(Model):
    """The target's content when it was reported. A case gains one whenever a report finds the content changed."""

    __tablename__ = "report_snapshots"

    id: Mapped[PrimaryKey]
    case_id: Mapped[ReportCaseId] = mapped_column(index=True)
    title: Mapped[LongText]
    text: Mapped[LongText]
    source_lang: Mapped[Code]
    created_at: Mapped[CreationTime]
    # Set by the decision.
    delete_after: Mapped[datetime | None] = mapped_column(index=True)

    file_rows: Mapped[list[SnapshotFile]] = relationship(
        cascade="all, delete-orphan", order_by=SnapshotFile.position, lazy="joined"
    )

    @property
    def media(self) -> list[Media]:
        return [row.media for row in self.file_rows]

    @property
    def media_ids(self) -> list[str]:
        return [row.media_id for row in self.file_rows]


class Report(Model):
    """One member's report. The unique key makes a member count once per target, also after a dismissal."""

    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("reporter_id", "target_type", "target_id"),)

    id: Mapped[PrimaryKey]
    case_id: Mapped[ReportCaseId] = mapped_column(index=True)
    target_type: Mapped[Code]
    target_id: Mapped[int] = mapped_column(BigInteger)
    # Null once the reporter's account is purged.
    reporter_id: Mapped[UserId | None]
    reason: Mapped[Code]
    comment: Mapped[LongText]
    created_at: Mapped[CreationTime]

    case: Mapped[ReportCase] = relationship()

    @property
    def status(self) -> str:
        return "open" if self.case.status == "open" else "resolved"
