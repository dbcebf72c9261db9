"""Removing a deleted member from reports and from the decision log."""

from sqlalchemy import update

from ortak.database import db
from ortak.moderation.models import Decision
from ortak.reports.removal import anonymise_reports, purge_cases


def purge_moderation_records(user_id: int, batch_size: int) -> int:
    """Purge one batch, and return `batch_size` if there may be more. The log's entries stay, without the member."""
    for column in (Decision.moderator_id, Decision.member_id):
        db.session.execute(update(Decision).where(column == user_id).values({column: None}))
    return max(anonymise_reports(user_id, batch_size), purge_cases(user_id, batch_size))
