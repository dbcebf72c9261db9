from ortak.api import Blueprint, Body, Query
from ortak.claims import get_claims
from ortak.notifications import push, services
from ortak.notifications.schemas import NotificationReadSchema, NotificationSchema, PushTokenSchema
from ortak.pagination import Page, PageQuerySchema, create_page_schema
from ortak.schemas import CountSchema
from ortak.users.current import get_current_account

blueprint = Blueprint("notifications", __name__)


@blueprint.operation("GET", "/notifications", query=PageQuerySchema, response=create_page_schema(NotificationSchema))
def list_notifications(query: Query) -> Page[services.RenderedNotification]:
    """The caller's notifications in the caller's language, newest first."""
    return services.list_notifications(get_current_account(), **query)


@blueprint.operation("GET", "/notifications/unread-count", response=CountSchema)
def count_unread_notifications() -> dict[str, int]:
    """The number of unread notifications, at most 100."""
    return {"count": services.count_unread_notifications(get_current_account())}


@blueprint.operation("POST", "/notifications/read", body=NotificationReadSchema)
def mark_notifications_read(body: Body) -> None:
    """Mark one, some or all of the caller's notifications as read."""
    services.mark_notifications_read(get_current_account(), **body)


@blueprint.operation("PUT", "/notifications/push-token", body=PushTokenSchema)
def register_push_token(body: Body) -> None:
    """Register this device's push token. Sign-out removes it."""
    push.register_push_token(get_claims()["session_id"], body["token"])
