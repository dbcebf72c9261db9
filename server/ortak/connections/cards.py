"""The business card: a member, their company and how they relate to the viewer."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import joinedload, load_only

from ortak.companies.models import COMPANY_CARD_COLUMNS, Company
from ortak.connections.models import Connection
from ortak.connections.queries import build_pair_condition, get_connection_state
from ortak.database import db
from ortak.errors import NotFoundError
from ortak.users.current import Caller
from ortak.users.models import IS_VISIBLE_USER, MEMBER_SUMMARY_COLUMNS, Block, User

VIEWER_HAS_BLOCKED = exists().where(
    Block.blocker_id == bindparam("viewer_id"), Block.blocked_id == bindparam("member_id")
)
MEMBER_HAS_BLOCKED = exists().where(
    Block.blocker_id == bindparam("member_id"), Block.blocked_id == bindparam("viewer_id")
)
SELECT_CARD = (
    select(User, Company, Connection, VIEWER_HAS_BLOCKED)
    .outerjoin(Company, Company.id == User.company_id)
    .outerjoin_from(User, Connection, build_pair_condition(bindparam("viewer_id"), User.id))
    .where(User.id == bindparam("member_id"), IS_VISIBLE_USER, VIEWER_HAS_BLOCKED | ~MEMBER_HAS_BLOCKED)
    .options(
        load_only(*MEMBER_SUMMARY_COLUMNS, User.company_role, User.created_at),
        joinedload(User.sector_rows),
        load_only(*COMPANY_CARD_COLUMNS),
        load_only(Connection.from_id, Connection.status),
    )
)


@dataclass(frozen=True)
class BusinessCard:
    """Has the attributes of `member` too."""

    member: User
    company: Company | None
    connection_state: str
    is_blocked: bool

    def __getattr__(self, name: str) -> Any:
        return getattr(self.member, name)


def get_business_card(viewer: Caller, member_id: int) -> BusinessCard:
    """Return the card. A member who blocked `viewer` is not found, unless `viewer` has a block to lift too."""
    row = db.session.execute(SELECT_CARD, {"viewer_id": viewer.id, "member_id": member_id}).unique().one_or_none()
    if row is None:
        raise NotFoundError("User", member_id)
    member, company, connection, is_blocked = row
    return BusinessCard(member, company, get_connection_state(viewer.id, connection), bool(is_blocked))
