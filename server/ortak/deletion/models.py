from sqlalchemy.orm import Mapped, mapped_column

from ortak.companies.models import CompanyId
from ortak.database import CreationTime, Model
from ortak.users.models import UserId


class PendingPurge(Model):
    """A deleted account whose remaining records are not purged yet. The purge deletes this row last."""

    __tablename__ = "pending_purges"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # The member's company at the time of the deletion.
    company_id: Mapped[CompanyId | None]
    created_at: Mapped[CreationTime]
