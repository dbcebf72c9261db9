"""Who may read and delete a post. Every response that holds a post is loaded here."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Result, and_, bindparam, exists, or_, select
from sqlalchemy.orm import load_only

from ortak.bundles import RecordBundle
from ortak.clock import get_utc_now
from ortak.database import db
from ortak.errors import NotFoundError
from ortak.feed.models import REPORT_THRESHOLD, Post, PostAttachment
from ortak.media.models import MEDIA_COLUMNS, Media
from ortak.organisations.models import IS_LISTED_ORGANISATION, Membership, Organisation
from ortak.pagination import AnySelect
from ortak.users.blocks import build_block_condition
from ortak.users.models import IS_VISIBLE_USER, User, build_member_bundle

# What PostSchema dumps.
PostView = dict[str, Any]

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


SELECT_POSTS = (
    select_readable(
        Post.id,
        Post.kind,
        Post.is_public,
        Post.text,
        Post.source_lang,
        Post.sectors,
        Post.created_at,
        Post.expires_at,
        IS_UNDER_REVIEW.label("is_under_review"),
        CAN_DELETE.label("can_delete"),
        build_member_bundle("author"),
        RecordBundle("organisation", Organisation.id, Organisation.name, Organisation.logo_id),
    )
    .where(Post.id.in_(bindparam("post_ids")))
    .order_by(Post.id.desc())
)
SELECT_MEDIA = (
    select(PostAttachment.post_id, Media)
    .join(PostAttachment.media)
    .where(PostAttachment.post_id.in_(bindparam("post_ids")))
    .order_by(PostAttachment.post_id, PostAttachment.position)
    .options(load_only(*MEDIA_COLUMNS))
)


def execute_for_reader(statement: AnySelect, reader: User, **parameters: Any) -> Result[*tuple[Any, ...]]:
    return db.session.execute(statement, {"reader_id": reader.id, "now": get_utc_now(), **parameters})


def load_readable_posts(reader: User, post_ids: Sequence[int], statement: AnySelect = SELECT_POSTS) -> list[PostView]:
    """Return those of `post_ids` that `reader` may read, newest first. `statement` may add columns to the default."""
    if not post_ids:
        return []
    rows = execute_for_reader(statement, reader, post_ids=post_ids)
    post_by_id = {row.id: {**row._asdict(), "media": []} for row in rows}
    for post_id, media in db.session.execute(SELECT_MEDIA, {"post_ids": list(post_by_id)}):
        post_by_id[post_id]["media"].append(media)
    return list(post_by_id.values())


def get_readable_post(reader: User, post_id: int) -> PostView:
    posts = load_readable_posts(reader, [post_id])
    if not posts:
        raise NotFoundError("Post", post_id)
    return posts[0]
