"""Pushes. They are best effort: the stored notification is the record."""

import logging

from sqlalchemy import select

from ortak.auth.models import DeviceSession
from ortak.database import commit, db, get_record
from ortak.errors import UnavailableError
from ortak.gateways import get_gateways
from ortak.gateways.http import GatewayError
from ortak.gateways.push import PushPayload
from ortak.notifications.kinds import kind_by_name
from ortak.users.models import User

logger = logging.getLogger(__name__)


def register_push_token(session_id: int, token: str) -> None:
    get_record(DeviceSession, session_id).push_token = token
    commit()
    try:
        get_gateways().push_gateway.register(token)
    except GatewayError as error:
        raise UnavailableError("service_unavailable", "The push gateway is unavailable.") from error


def push_to_users(user_ids: list[int], kind_name: str, link: str, parameters: dict[str, str]) -> None:
    """Push to each member who has not muted the kind's category, in that member's language."""
    kind = kind_by_name[kind_name]
    recipients = db.session.execute(
        select(User.id, User.language, User.muted_categories).where(User.id.in_(user_ids))
    ).all()
    commit()
    for user_id, language, muted_categories in recipients:
        if kind.category in muted_categories:
            continue
        title, body = kind.render(language, parameters)
        # The link is the id, so a newer push about the same record replaces the older one on the phone.
        payload = PushPayload(id=link, category=kind.category, title=title, body=body, link=link)
        try:
            get_gateways().push_gateway.send(user_id, payload)
        except GatewayError as error:
            logger.warning("A push to member %s failed: %s", user_id, error)
