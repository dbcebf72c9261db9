"""Who may read and delete a post. Every response that holds a post is loaded here."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Result, SQLColumnExpression, and_, bindparam, exists, or_, select

from ortak.clock import get_utc_now
from ortak.database import run_statement
from ortak.errors import NotFoundError
from ortak.feed.models import REPORT_THRESHOLD, Post, PostAttachment
from ortak.media.models import MEDIA_ROW, Media
from ortak.organisations.models import IS_LISTED_ORGANISATION, Membership, Organisation
from ortak.pagination import AnySelect
from ortak.rows import Row, pack_list, pack_row
from ortak.users.blocks import build_block_condition
from ortak.users.current import Caller
from ortak.users.models import IS_VISIBLE_USER, User, pack_member

READER_ID = bindparam("reader_id", type_=User.id.type)

IS_AUTHOR = Post.author_id == READER_ID
IS_MEMBER = exists().where(Membership.organisation_id == Post.organisation_id, Membership.user_id == READER_ID)
IS_IN_AUDIENCE = or_(Post.organisation_id.is_(None), and_(Post.is_public, IS_LISTED_ORGANISATION), IS_MEMBER)
IS_UNDER_REVIEW = Post.report_count >= REPORT_THRESHOLD
IS_READABLE = and_(
    IS_VISIBLE_USER,
    or_(Post.expires_at.is_(None), Post.expires_at > bindparam("now")),
    or_(IS_AUTHOR, and_(IS_IN_AUDIENCE, ~IS_UNDER_REVIEW, ~build_block_condition(READER_ID, Post.author_id))),
)
CAN_DELETE = or_(IS_AUTHOR, IS_MEMBER.where(Membership.role == "admin"))


def select_readable(*columns: Any) -> AnySelect:
    """Return the query for `columns` of readable posts. Run it with `execute_for_reader`."""
    return select(*columns).select_from(Post).join(Post.author).outerjoin(Post.organisation).where(IS_READABLE)


def select_posts(**expressions: SQLColumnExpression[Any]) -> AnySelect:
    """Return the query for what PostSchema reads of the readable posts among `post_ids`, and for `expressions`."""
    post = pack_row(
        Post.id,
        Post.kind,
        Post.is_public,
        Post.text,
        Post.source_lang,
        Post.sectors,
        Post.report_count,
        Post.created_at,
        Post.expires_at,
        can_delete=CAN_DELETE,
        author=pack_member(),
        organisation=pack_row(Organisation.id, Organisation.name, Organisation.logo_id),
        media=pack_list(
            MEDIA_ROW,
            PostAttachment.post_id == Post.id,
            Media.id == PostAttachment.media_id,
            order_by=PostAttachment.position,
        ),
        **expressions,
    )
    return select_readable(post).where(Post.id.in_(bindparam("post_ids")))


SELECT_POSTS = select_posts()


def execute_for_reader(statement: AnySelect, reader: Caller, **parameters: Any) -> Result[*tuple[Any, ...]]:
    return run_statement(statement, {"reader_id": reader.id, "now": get_utc_now(), **parameters})


def load_readable_posts(reader: Caller, post_ids: Sequence[int], statement: AnySelect = SELECT_POSTS) -> list[Row]:
    """Return those of `post_ids` that `reader` may read, newest first. `statement` comes from `select_posts`."""
    if not post_ids:
        return []
    posts = execute_for_reader(statement, reader, post_ids=post_ids).scalars()
    return sorted(posts, key=lambda post: post.id, reverse=True)


def get_readable_post(reader: Caller, post_id: int) -> Row:
    posts = load_readable_posts(reader, [post_id])
    if not posts:
        raise NotFoundError("Post", post_id)
    return posts[0]
