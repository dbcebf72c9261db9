"""A block is between two members and acts in both directions."""

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, delete, exists, or_, select
from sqlalchemy.dialects.mysql import insert

from ortak.database import db, get_record, run_statement
from ortak.errors import ForbiddenError, InvalidInputError, NotFoundError
from ortak.pagination import Page, paginate
from ortak.realtime import emit_records_changed
from ortak.rows import Row
from ortak.users.current import Caller
from ortak.users.models import Block, User, pack_member
from ortak.users.signals import member_blocked

UserIdExpression = int | SQLColumnExpression[int]


def build_block_condition(first_id: UserIdExpression, second_id: UserIdExpression) -> ColumnElement[bool]:
    """Return the SQL condition that either member has blocked the other. Every feature decides by it."""
    return or_(
        exists().where(Block.blocker_id == first_id, Block.blocked_id == second_id).correlate_except(Block),
        exists().where(Block.blocker_id == second_id, Block.blocked_id == first_id).correlate_except(Block),
    )


SELECT_IS_BLOCKED = select(build_block_condition(bindparam("first_id"), bindparam("second_id")))
SELECT_BLOCKED_MEMBERS = (
    select(pack_member())
    .join_from(Block, User, User.id == Block.blocked_id)
    .where(Block.blocker_id == bindparam("user_id"), User.deletion_requested_at.is_(None))
)
INSERT_BLOCK = insert(Block).on_duplicate_key_update(blocked_id=Block.blocked_id)
DELETE_BLOCK = delete(Block).filter_by(blocker_id=bindparam("blocker_id"), blocked_id=bindparam("blocked_id"))


def is_blocked(first_id: int, second_id: int) -> bool:
    return bool(run_statement(SELECT_IS_BLOCKED, {"first_id": first_id, "second_id": second_id}).scalar())


def check_not_blocked(first_id: int, second_id: int) -> None:
    if is_blocked(first_id, second_id):
        raise ForbiddenError("blocked", f"There is a block between members {first_id} and {second_id}.")


def has_blocked(blocker_id: int, blocked_id: int) -> bool:
    """Return whether `blocker_id` is the one who can lift the block."""
    return db.session.get(Block, (blocker_id, blocked_id)) is not None


def block_member(user: Caller, blocked_id: int) -> None:
    if blocked_id == user.id:
        raise InvalidInputError("cannot_block_self", "A member cannot block their own account.")
    if get_record(User, blocked_id).is_deleted:
        raise NotFoundError("User", blocked_id)
    run_statement(INSERT_BLOCK, {"blocker_id": user.id, "blocked_id": blocked_id})
    member_blocked.send(user, blocked_id=blocked_id)
    _emit_block_changed(user.id, blocked_id)


def unblock_member(user: Caller, blocked_id: int) -> None:
    run_statement(DELETE_BLOCK, {"blocker_id": user.id, "blocked_id": blocked_id})
    _emit_block_changed(user.id, blocked_id)


def list_blocked_members(user: Caller, *, cursor: str | None, limit: int) -> Page[Row]:
    sort_columns = (Block.created_at, Block.blocked_id)
    return paginate(SELECT_BLOCKED_MEMBERS, *sort_columns, cursor=cursor, limit=limit, user_id=user.id)


def purge_blocks(user_id: int, batch_size: int) -> int:
    """Delete up to `batch_size` blocks by or of a deleted account, and return how many."""
    involves_user = or_(Block.blocker_id == user_id, Block.blocked_id == user_id)
    blocks = db.session.scalars(select(Block).where(involves_user).limit(batch_size)).all()
    for block in blocks:
        db.session.delete(block)
    return len(blocks)


def _emit_block_changed(blocker_id: int, blocked_id: int) -> None:
    emit_records_changed([blocker_id], ("block", blocked_id), ("user", blocked_id))
