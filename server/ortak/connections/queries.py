"""Reading connections. Deleted and suspended members are left out of every list and count."""

from typing import Literal

from sqlalchemy import ColumnElement, Select, and_, exists, func, select
from sqlalchemy.orm import load_only

from ortak.connections.models import Connection, Contact
from ortak.database import db
from ortak.pagination import Page, build_capped_count, paginate
from ortak.search.index import MEMBER_INDEX
from ortak.users.blocks import UserIdExpression
from ortak.users.models import IS_VISIBLE_USER, MEMBER_SUMMARY_COLUMNS, User

MAX_REPORTED_COUNT = 500

Direction = Literal["received", "sent"]


def build_connected_condition(first_id: UserIdExpression, second_id: UserIdExpression) -> ColumnElement[bool]:
    return exists().where(Contact.user_id == first_id, Contact.contact_id == second_id).correlate_except(Contact)


def are_connected(first_id: int, second_id: int) -> bool:
    """Return whether the two members have an accepted connection."""
    return bool(db.session.scalar(select(build_connected_condition(first_id, second_id))))


def build_pair_condition(first_id: UserIdExpression, second_id: UserIdExpression) -> ColumnElement[bool]:
    lower_id, higher_id = func.least(first_id, second_id), func.greatest(first_id, second_id)
    return and_(Connection.lower_id == lower_id, Connection.higher_id == higher_id)


def get_connection_state(viewer_id: int, connection: Connection | None) -> str:
    """Return `none`, `sent`, `received` or `connected`, from the side of `viewer_id`."""
    if connection is None or connection.status == "declined":
        return "none"
    if connection.status == "accepted":
        return "connected"
    return "sent" if connection.from_id == viewer_id else "received"


def list_connections(user: User, *, q: str, cursor: str | None, limit: int) -> Page[User]:
    statement = _select_connected_members(user).options(load_only(*MEMBER_SUMMARY_COLUMNS))
    if q:
        statement = statement.where(MEMBER_INDEX.build_match_condition(Contact.contact_id, q))
    return paginate(statement, Contact.connected_at, Contact.contact_id, cursor=cursor, limit=limit)


def list_invitations(user: User, *, direction: Direction, cursor: str | None, limit: int) -> Page[User]:
    statement = _select_invited_members(user, direction).options(load_only(*MEMBER_SUMMARY_COLUMNS))
    return paginate(statement, Connection.at, Connection.id, cursor=cursor, limit=limit)


def count_connections(user: User) -> dict[str, int]:
    """Return the length of each list, capped at MAX_REPORTED_COUNT."""
    statement_by_name = {
        "connected": _select_connected_members(user),
        "received": _select_invited_members(user, "received"),
        "sent": _select_invited_members(user, "sent"),
    }
    counts = [
        build_capped_count(statement.with_only_columns(User.id), MAX_REPORTED_COUNT).label(name)
        for name, statement in statement_by_name.items()
    ]
    return db.session.execute(select(*counts)).one()._asdict()


def _select_connected_members(user: User) -> Select[User]:
    return select(User).join(Contact, Contact.contact_id == User.id).where(Contact.user_id == user.id, IS_VISIBLE_USER)


def _select_invited_members(user: User, direction: Direction) -> Select[User]:
    own_column, other_column = (
        (Connection.to_id, Connection.from_id) if direction == "received" else (Connection.from_id, Connection.to_id)
    )
    return (
        select(User)
        .join(Connection, other_column == User.id)
        .where(own_column == user.id, Connection.status == "pending", IS_VISIBLE_USER)
    )
