"""Reading connections. Deleted and suspended members are left out of every list and count."""

from typing import Literal

from sqlalchemy import ColumnElement, and_, bindparam, exists, func, select

from ortak.connections.models import Connection, Contact
from ortak.database import run_statement
from ortak.pagination import Page, build_capped_count, paginate
from ortak.rows import Row
from ortak.search.index import MEMBER_INDEX
from ortak.users.blocks import UserIdExpression
from ortak.users.current import Caller
from ortak.users.models import IS_VISIBLE_USER, User, pack_member

MAX_REPORTED_COUNT = 500

Direction = Literal["received", "sent"]

VISIBLE_MEMBERS = select(pack_member()).select_from(User).where(IS_VISIBLE_USER)
INVITED_MEMBERS = VISIBLE_MEMBERS.where(Connection.status == "pending")
MEMBERS_BY_LIST = {
    "connected": VISIBLE_MEMBERS.join(Contact, Contact.contact_id == User.id).where(
        Contact.user_id == bindparam("user_id")
    ),
    "received": INVITED_MEMBERS.join(Connection, Connection.from_id == User.id).where(
        Connection.to_id == bindparam("user_id")
    ),
    "sent": INVITED_MEMBERS.join(Connection, Connection.to_id == User.id).where(
        Connection.from_id == bindparam("user_id")
    ),
}
SELECT_COUNTS = select(
    *(
        build_capped_count(statement.with_only_columns(User.id), MAX_REPORTED_COUNT).label(name)
        for name, statement in MEMBERS_BY_LIST.items()
    )
)


def build_connected_condition(first_id: UserIdExpression, second_id: UserIdExpression) -> ColumnElement[bool]:
    return exists().where(Contact.user_id == first_id, Contact.contact_id == second_id).correlate_except(Contact)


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


def list_connections(user: Caller, *, q: str, cursor: str | None, limit: int) -> Page[Row]:
    statement, parameters = MEMBER_INDEX.restrict_to_matches(MEMBERS_BY_LIST["connected"], Contact.contact_id, q)
    sort_columns = (Contact.connected_at, Contact.contact_id)
    return paginate(statement, *sort_columns, cursor=cursor, limit=limit, user_id=user.id, **parameters)


def list_invitations(user: Caller, *, direction: Direction, cursor: str | None, limit: int) -> Page[Row]:
    statement = MEMBERS_BY_LIST[direction]
    return paginate(statement, Connection.at, Connection.id, cursor=cursor, limit=limit, user_id=user.id)


def count_connections(user: Caller) -> dict[str, int]:
    """Return the length of each list, capped at MAX_REPORTED_COUNT."""
    return run_statement(SELECT_COUNTS, {"user_id": user.id}).one()._asdict()
