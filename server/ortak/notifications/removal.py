"""Deleting notifications in batches."""

from sqlalchemy import ColumnElement, delete, select

from ortak.database import db
from ortak.notifications.models import Notification
from ortak.realtime import emit_records_changed


def purge_notifications_for(user_id: int, batch_size: int) -> int:
    return len(delete_notifications(Notification.user_id == user_id, batch_size))


def purge_notifications_about(user_id: int, batch_size: int) -> int:
    recipient_ids = delete_notifications(Notification.actor_id == user_id, batch_size)
    emit_records_changed(set(recipient_ids), ("notification", None))
    return len(recipient_ids)


def delete_notifications(condition: ColumnElement[bool], batch_size: int) -> list[int]:
    """Delete up to `batch_size` notifications that meet `condition`, and return the recipient id of each."""
    rows = db.session.execute(select(Notification.id, Notification.user_id).where(condition).limit(batch_size)).all()
    if rows:
        db.session.execute(delete(Notification).where(Notification.id.in_([row.id for row in rows])))
    return [row.user_id for row in rows]
