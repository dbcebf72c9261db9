"""Who may read and delete a post. Every response that holds a post is loaded here."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select
from sqlalchemy.orm import contains_eager, joinedload, with_expression

from ortak.clock import get_utc_now
from ortak.database import db
from ortak.errors import NotFoundError
from ortak.feed.models import REPORT_THRESHOLD, Post, StoryView
from ortak.organisations.access import select_organisation_ids
from ortak.organisations.models import IS_LISTED_ORGANISATION, Membership, Organisation
from ortak.users.blocks import build_block_condition
from ortak.users.models import IS_VISIBLE_USER, MEMBER_SUMMARY_COLUMNS, User


def select_readable(reader: User, post_ids: Sequence[int], *columns: Any) -> Select[*tuple[Any, ...]]:
    """Return the query for `columns` of those of `post_ids` that `reader` may read, newest first."""
    is_in_audience = or_(
        Post.organisation_id.is_(None),
        and_(Post.is_public, IS_LISTED_ORGANISATION),
        Post.organisation_id.in_(select_organisation_ids(reader.id)),
    )
    is_shown_to_reader = and_(
        is_in_audience, Post.report_count < REPORT_THRESHOLD, ~build_block_condition(reader.id, Post.author_id)
    )
    return (
        select(*columns)
        .join(Post.author)
        .outerjoin(Post.organisation)
        .where(
            Post.id.in_(post_ids),
            IS_VISIBLE_USER,
            or_(Post.expires_at.is_(None), Post.expires_at > get_utc_now()),
            or_(Post.author_id == reader.id, is_shown_to_reader),
        )
        .order_by(Post.id.desc())
    )


def build_seen_condition(reader: User) -> ColumnElement[bool]:
    return exists().where(StoryView.viewer_id == reader.id, StoryView.post_id == Post.id)


def load_readable_posts(reader: User, post_ids: Sequence[int]) -> list[Post]:
    """Return those of `post_ids` that `reader` may read, newest first, with all that PostSchema reads."""
    if not post_ids:
        return []
    administered_ids = select_organisation_ids(reader.id).where(Membership.role == "admin")
    statement = select_readable(reader, post_ids, Post).options(
        contains_eager(Post.author).load_only(*MEMBER_SUMMARY_COLUMNS),
        contains_eager(Post.organisation).load_only(Organisation.name, Organisation.logo_id),
        joinedload(Post.attachments),
        with_expression(
            Post.can_delete,
            or_(Post.author_id == reader.id, administered_ids.filter_by(organisation_id=Post.organisation_id).exists()),
        ),
        with_expression(Post.is_seen, build_seen_condition(reader)),
    )
    return list(db.session.scalars(statement).unique())


def get_readable_post(reader: User, post_id: int) -> Post:
    posts = load_readable_posts(reader, [post_id])
    if not posts:
        raise NotFoundError("Post", post_id)
    return posts[0]
