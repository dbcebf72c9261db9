"""Removing a deleted member from reports and from the decision log."""

from sqlalchemy import update

from ortak.database import db
from ortak.moderation.models import Decision
from ortak.reports.removal import anonymise_reports, purge_cases


def purge_moderation_records(user_id: int, batch_size: int) -> int:
    """Purge one batch, and return `batch_size` if there may be more.

    The log's entries stay, without the member, and without the reason of those about them, which could name them.
    """
    db.session.execute(update(Decision).filter_by(moderator_id=user_id).values(moderator_id=None))
    db.session.execute(update(Decision).filter_by(member_id=user_id).values(member_id=None, reason=""))
    return max(anonymise_reports(user_id, batch_size), purge_cases(user_id, batch_size))


def erase_reasons(**subject: int) -> None:
    """Erase the reasons of the decisions about a closed `company_id` or `organisation_id`. They can name members."""
    db.session.execute(update(Decision).filter_by(**subject).values(reason=""))
