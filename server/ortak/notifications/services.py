from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import bindparam, insert, select, update

from ortak.clock import get_utc_now
from ortak.database import db, run_after_commit, run_statement
from ortak.notifications.kinds import NotificationKind, kind_by_name
from ortak.notifications.models import Notification
from ortak.notifications.push import RECIPIENT, push_to_user
from ortak.pagination import Page, build_capped_count, paginate
from ortak.realtime import emit_records_changed
from ortak.rows import Row, pack_row
from ortak.users.current import Caller
from ortak.users.models import User

MAX_UNREAD_COUNT = 100

INSERT_NOTIFICATION = insert(Notification)
SELECT_RECIPIENTS = select(RECIPIENT).where(User.id.in_(bindparam("user_ids")))
IS_OWN = Notification.user_id == bindparam("reader_id")
SELECT_NOTIFICATIONS = select(
    pack_row(
        Notification.id,
        Notification.kind,
        Notification.parameters,
        Notification.link,
        Notification.read_at,
        Notification.created_at,
    )
).where(IS_OWN)
SELECT_UNREAD_COUNT = build_capped_count(
    select(Notification.id).where(IS_OWN, Notification.read_at.is_(None)), MAX_UNREAD_COUNT
)


@dataclass(frozen=True)
class RenderedNotification:
    id: int
    kind: str
    category: str
    title: str
    body: str
    link: str
    read_at: datetime | None
    created_at: datetime


def notify_users(
    user_ids: Iterable[int], kind: NotificationKind, *, path: str, actor_id: int | None, **parameters: str
) -> None:
    """Store a notification for each of `user_ids` and push it after the commit.

    `path` is the screen that it opens, such as `offers/12`. `actor_id` is the member whom it is about.
    """
    if recipient_ids := list(user_ids):
        recipients = run_statement(SELECT_RECIPIENTS, {"user_ids": recipient_ids}).scalars()
        notify_recipients(recipients, kind, path=path, actor_id=actor_id, **parameters)


def notify_recipients(
    recipients: Iterable[Row], kind: NotificationKind, *, path: str, actor_id: int | None, **parameters: str
) -> None:
    """Do as `notify_users`, for a caller that has selected the members' RECIPIENT_COLUMNS."""
    recipient_by_id = {recipient.id: recipient for recipient in recipients}
    if not recipient_by_id:
        return
    link = f"ortak://{path}"
    values = {"actor_id": actor_id, "kind": kind.name, "parameters": parameters, "link": link}
    run_statement(INSERT_NOTIFICATION, [{"user_id": user_id, **values} for user_id in sorted(recipient_by_id)])
    emit_records_changed(recipient_by_id, ("notification", None))
    for recipient in recipient_by_id.values():
        run_after_commit(push_to_user, recipient, kind, link, parameters)


def list_notifications(user: Caller, *, cursor: str | None, limit: int) -> Page[RenderedNotification]:
    page = paginate(SELECT_NOTIFICATIONS, Notification.id, cursor=cursor, limit=limit, reader_id=user.id)
    return Page([_render_notification(notification, user.language) for notification in page.items], page.next_cursor)


def count_unread_notifications(user: Caller) -> int:
    """Return the unread count, capped at MAX_UNREAD_COUNT so that its cost is bounded."""
    return int(run_statement(SELECT_UNREAD_COUNT, {"reader_id": user.id}).scalar_one())


def mark_notifications_read(user: Caller, *, notification_id: int | None = None, link: str | None = None) -> None:
    statement = update(Notification).where(Notification.user_id == user.id, Notification.read_at.is_(None))
    if notification_id is not None:
        statement = statement.where(Notification.id == notification_id)
    if link is not None:
        statement = statement.where(Notification.link == link)
    db.session.execute(statement.values(read_at=get_utc_now()))
    emit_records_changed([user.id], ("notification", None))


def _render_notification(notification: Row, language: str) -> RenderedNotification:
    kind = kind_by_name[notification.kind]
    title, body = kind.render(language, notification.parameters)
    return RenderedNotification(
        id=notification.id,
        kind=kind.name,
        category=kind.category,
        title=title,
        body=body,
        link=notification.link,
        read_at=notification.read_at,
        created_at=notification.created_at,
    )
