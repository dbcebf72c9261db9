"""Removing a deleted member from reports."""

from sqlalchemy import delete, select, update

from ortak.database import db
from ortak.reports.models import Report, ReportCase
from ortak.reports.snapshots import delete_snapshots, list_snapshots


def anonymise_reports(user_id: int, batch_size: int) -> int:
    """Erase the reporter and the comment of up to `batch_size` of the member's reports, and return how many."""
    report_ids = db.session.scalars(select(Report.id).filter_by(reporter_id=user_id).limit(batch_size)).all()
    db.session.execute(update(Report).where(Report.id.in_(report_ids)).values(reporter_id=None, comment=""))
    return len(report_ids)


def purge_cases(user_id: int, batch_size: int) -> int:
    """Delete up to `batch_size` cases about the member's content, and return how many.

    A case about a company that continues, or about its product, stays and only loses its author.
    """
    statement = select(ReportCase).filter_by(author_id=user_id).limit(batch_size).with_for_update()
    cases = db.session.scalars(statement).all()
    for case in cases:
        if case.company and case.company.hidden_at is None:
            case.author_id = None
        else:
            _delete_case(case)
    db.session.flush()
    return len(cases)


def _delete_case(case: ReportCase) -> None:
    delete_snapshots(list_snapshots(case.id))
    db.session.execute(delete(Report).filter_by(case_id=case.id))
    db.session.delete(case)
