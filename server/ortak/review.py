"""The state of a record that a moderator approves or rejects."""

from datetime import datetime

from sqlalchemy.orm import Mapped

from ortak.clock import get_utc_now
from ortak.database import LongText
from ortak.errors import ConflictError


class Reviewable:
    """A model mixin. The queue is the rows whose `decided_at` is null, ordered by `submitted_at`."""

    # Rises with each submission, so that a decision applies only to what the moderator saw.
    version: Mapped[int]
    submitted_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]
    reject_reason: Mapped[LongText | None]

    @property
    def is_pending(self) -> bool:
        return self.decided_at is None

    @property
    def is_rejected(self) -> bool:
        return self.reject_reason is not None

    @property
    def is_approved(self) -> bool:
        return not self.is_pending and not self.is_rejected

    def open_review(self) -> None:
        """Start the next version, at the end of the queue."""
        self.version += 1
        self.submitted_at = get_utc_now()
        self.decided_at = self.reject_reason = None

    def record_decision(self, *, reject_reason: str | None) -> None:
        self.decided_at, self.reject_reason = get_utc_now(), reject_reason

    def check_pending_version(self, version: int) -> None:
        if not self.is_pending or self.version != version:
            state = "pending" if self.is_pending else "decided"
            message = f"Expected pending version {version}, but the case is {state} at version {self.version}."
            raise ConflictError("case_changed", message)
