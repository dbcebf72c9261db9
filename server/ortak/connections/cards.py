"""The business card: a member, their company and how they relate to the viewer."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import exists, select
from sqlalchemy.orm import joinedload, load_only

from ortak.companies.models import COMPANY_CARD_COLUMNS, Company
from ortak.connections.models import Connection
from ortak.connections.queries import build_pair_condition, get_connection_state
from ortak.database import db
from ortak.errors import NotFoundError
from ortak.users.models import IS_VISIBLE_USER, Block, User


@dataclass(frozen=True)
class BusinessCard:
    """Has the attributes of `member` too."""

    member: User
    company: Company | None
    connection_state: str
    is_blocked: bool

    def __getattr__(self, name: str) -> Any:
        return getattr(self.member, name)


def get_business_card(viewer: User, member_id: int) -> BusinessCard:
    """Return the card. A member who blocked `viewer` is not found, unless `viewer` has a block to lift too."""
    viewer_has_blocked = exists().where(Block.blocker_id == viewer.id, Block.blocked_id == member_id)
    member_has_blocked = exists().where(Block.blocker_id == member_id, Block.blocked_id == viewer.id)
    statement = (
        select(User, Company, Connection, viewer_has_blocked)
        .outerjoin(Company, Company.id == User.company_id)
        .outerjoin_from(User, Connection, build_pair_condition(viewer.id, User.id))
        .where(User.id == member_id, IS_VISIBLE_USER, viewer_has_blocked | ~member_has_blocked)
        .options(joinedload(User.sector_rows), load_only(*COMPANY_CARD_COLUMNS))
    )
    row = db.session.execute(statement).unique().one_or_none()
    if row is None:
        raise NotFoundError("User", member_id)
    member, company, connection, is_blocked = row
    return BusinessCard(member, company, get_connection_state(viewer.id, connection), bool(is_blocked))
