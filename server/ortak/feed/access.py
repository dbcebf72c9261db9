"""Who may read and delete a post. Every response that holds a post is loaded here.

Building these statements costs more than running them, so each is built once, with bound parameters.
"""

from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import Result, Select, and_, bindparam, exists, or_, select
from sqlalchemy.orm import contains_eager, defer, joinedload, with_expression

from ortak.clock import get_utc_now
from ortak.database import db
from ortak.errors import NotFoundError
from ortak.feed.models import REPORT_THRESHOLD, Post, PostAttachment, StoryView
from ortak.media.models import MEDIA_COLUMNS
from ortak.organisations.models import IS_LISTED_ORGANISATION, Membership, Organisation
from ortak.users.blocks import build_block_condition
from ortak.users.models import IS_VISIBLE_USER, MEMBER_SUMMARY_COLUMNS, User

READER_ID = bindparam("reader_id", type_=User.id.type)

IS_AUTHOR = Post.author_id == READER_ID
IS_MEMBER = exists().where(Membership.organisation_id == Post.organisation_id, Membership.user_id == READER_ID)
IS_SEEN = exists().where(StoryView.viewer_id == READER_ID, StoryView.post_id == Post.id)


def select_readable(*columns: Any) -> Select[*tuple[Any, ...]]:
    """Return the query for `columns` of readable posts, newest first. Run it with `execute_for_reader`."""
    is_in_audience = or_(Post.organisation_id.is_(None), and_(Post.is_public, IS_LISTED_ORGANISATION), IS_MEMBER)
    is_shown_to_others = and_(
        is_in_audience, Post.report_count < REPORT_THRESHOLD, ~build_block_condition(READER_ID, Post.author_id)
    )
    return (
        select(*columns)
        .join(Post.author)
        .outerjoin(Post.organisation)
        .where(
            Post.id.in_(bindparam("post_ids", expanding=True)),
            IS_VISIBLE_USER,
            or_(Post.expires_at.is_(None), Post.expires_at > bindparam("now")),
            or_(IS_AUTHOR, is_shown_to_others),
        )
        .order_by(Post.id.desc())
    )


def execute_for_reader(
    statement: Select[*tuple[Any, ...]], reader: User, post_ids: Sequence[int]
) -> Result[*tuple[Any, ...]]:
    return db.session.execute(statement, {"reader_id": reader.id, "post_ids": post_ids, "now": get_utc_now()})


def load_readable_posts(reader: User, post_ids: Sequence[int]) -> list[Post]:
    """Return those of `post_ids` that `reader` may read, newest first, with all that PostSchema reads."""
    if not post_ids:
        return []
    return list(execute_for_reader(_select_posts(), reader, post_ids).unique().scalars())


def get_readable_post(reader: User, post_id: int) -> Post:
    posts = load_readable_posts(reader, [post_id])
    if not posts:
        raise NotFoundError("Post", post_id)
    return posts[0]


@cache
def _select_posts() -> Select[*tuple[Any, ...]]:
    return select_readable(Post).options(
        contains_eager(Post.author).load_only(*MEMBER_SUMMARY_COLUMNS),
        contains_eager(Post.organisation).load_only(Organisation.name, Organisation.logo_id),
        defer(Post.client_id),
        joinedload(Post.attachments).joinedload(PostAttachment.media, innerjoin=True).load_only(*MEDIA_COLUMNS),
        with_expression(Post.can_delete, or_(IS_AUTHOR, IS_MEMBER.where(Membership.role == "admin"))),
        with_expression(Post.is_seen, IS_SEEN),
    )
