"""The copies of reported content, which outlive an edit or a deletion by its author."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.orm import joinedload

from ortak.clock import get_utc_now
from ortak.database import db, run_statement
from ortak.media.models import MEDIA_COLUMNS, Media
from ortak.media.services import release_media, retain_media
from ortak.reports.models import Snapshot, SnapshotFile
from ortak.reports.targets import Content
from ortak.translation.services import delete_translations

RETENTION_PERIOD = timedelta(days=90)

SELECT_SNAPSHOTS = (
    select(Snapshot)
    .filter_by(case_id=bindparam("case_id"))
    .options(joinedload(Snapshot.file_rows).joinedload(SnapshotFile.media, innerjoin=True).load_only(*MEDIA_COLUMNS))
)
SELECT_ALL_SNAPSHOTS = SELECT_SNAPSHOTS.order_by(Snapshot.id)
SELECT_FIRST_SNAPSHOTS = SELECT_ALL_SNAPSHOTS.limit(bindparam("row_limit"))
SELECT_LATEST_SNAPSHOT = SELECT_SNAPSHOTS.order_by(Snapshot.id.desc()).limit(1)
CASE_FILES = (
    select(SnapshotFile.media_id, func.count().label("reference_count"))
    .join(Snapshot)
    .where(Snapshot.case_id == bindparam("case_id"))
    .group_by(SnapshotFile.media_id)
    .subquery()
)
UNPUBLISH_FILES = (
    update(Media)
    .where(Media.id == CASE_FILES.c.media_id, Media.reference_count == CASE_FILES.c.reference_count)
    .values(is_public=False)
)
SCHEDULE_DELETION = (
    update(Snapshot).filter_by(case_id=bindparam("decided_case_id")).values(delete_after=bindparam("deletion_time"))
)


def is_latest_snapshot(case_id: int, content: Content) -> bool:
    """Return whether the latest snapshot of the case holds `content`."""
    latest = db.session.scalars(SELECT_LATEST_SNAPSHOT, {"case_id": case_id}).unique().one_or_none()
    return latest is not None and (latest.title, latest.text, latest.media_ids) == (
        content.title,
        content.text,
        content.media_ids,
    )


def save_snapshot(case_id: int, content: Content) -> None:
    retain_media(content.media_ids)
    file_rows = [SnapshotFile(position=index, media_id=media_id) for index, media_id in enumerate(content.media_ids)]
    texts = {"title": content.title, "text": content.text, "source_lang": content.source_lang}
    db.session.add(Snapshot(case_id=case_id, file_rows=file_rows, **texts))


def list_snapshots(case_id: int, *, limit: int | None = None) -> Sequence[Snapshot]:
    statement = SELECT_FIRST_SNAPSHOTS if limit else SELECT_ALL_SNAPSHOTS
    return db.session.scalars(statement, {"case_id": case_id, "row_limit": limit}).unique().all()


def unpublish_files(case_id: int) -> None:
    """Take the files that only this case still refers to off their permanent URLs."""
    run_statement(UNPUBLISH_FILES, {"case_id": case_id})


def schedule_snapshot_deletion(case_id: int) -> None:
    parameters = {"decided_case_id": case_id, "deletion_time": get_utc_now() + RETENTION_PERIOD}
    run_statement(SCHEDULE_DELETION, parameters)


def delete_expired_snapshots(batch_size: int) -> int:
    """Delete up to `batch_size` snapshots whose retention has ended, and return how many."""
    statement = select(Snapshot.id).where(Snapshot.delete_after <= get_utc_now()).limit(batch_size)
    snapshot_ids = db.session.scalars(statement.with_for_update(skip_locked=True)).all()
    delete_snapshots(db.session.scalars(select(Snapshot).where(Snapshot.id.in_(snapshot_ids))).unique().all())
    return len(snapshot_ids)


def delete_snapshots(snapshots: Sequence[Snapshot]) -> None:
    release_media(media_id for snapshot in snapshots for media_id in snapshot.media_ids)
    for snapshot in snapshots:
        db.session.delete(snapshot)
    delete_translations("snapshot", [snapshot.id for snapshot in snapshots])
    db.session.flush()
