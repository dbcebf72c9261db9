"""Pushes. They are best effort: the stored notification is the record.

The acting process sends them after its commit, because a Celery task would cost more than the push itself.
"""

import logging

from ortak.auth.models import DeviceSession
from ortak.database import commit, get_record
from ortak.errors import UnavailableError
from ortak.gateways import get_gateways
from ortak.gateways.http import GatewayError
from ortak.gateways.push import PushPayload
from ortak.notifications.kinds import NotificationKind
from ortak.rows import Row, pack_row
from ortak.users.models import User

logger = logging.getLogger(__name__)

# What `push_to_user` reads.
RECIPIENT_COLUMNS = (User.language, User.muted_categories)
RECIPIENT = pack_row(User.id, *RECIPIENT_COLUMNS)


def register_push_token(session_id: int, token: str) -> None:
    get_record(DeviceSession, session_id).push_token = token
    commit()
    try:
        get_gateways().push_gateway.register(token)
    except GatewayError as error:
        raise UnavailableError("service_unavailable", "The push gateway is unavailable.") from error


def push_to_user(recipient: Row, kind: NotificationKind, link: str, parameters: dict[str, str]) -> None:
    """Push in the recipient's language, unless the kind's category is muted. Call it after the commit."""
    if kind.category in recipient.muted_categories:
        return
    title, body = kind.render(recipient.language, parameters)
    # The link is the id, so a newer push about the same record replaces the older one on the phone.
    payload = PushPayload(id=link, category=kind.category, title=title, body=body, link=link)
    try:
        get_gateways().push_gateway.send(recipient.id, payload)
    except GatewayError as error:
        logger.warning("A push to member %s failed: %s", recipient.id, error)
