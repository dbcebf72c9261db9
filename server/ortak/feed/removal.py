"""Deleting posts with their translations and their references to files. The callers have checked access."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, bindparam, delete, select, update

from ortak.clock import get_utc_now
from ortak.database import db, get_record, run_statement
from ortak.feed.models import Post, PostAttachment, StoryView
from ortak.media.models import Media
from ortak.media.services import release_media
from ortak.realtime import emit_records_changed
from ortak.translation.services import delete_translations

SELECT_MEDIA_IDS = select(PostAttachment.media_id).where(PostAttachment.post_id.in_(bindparam("post_ids")))
UNPUBLISH_MEDIA = update(Media).where(Media.id.in_(bindparam("media_ids"))).values(is_public=False)
DELETE_POSTS = delete(Post).where(Post.id.in_(bindparam("post_ids")))


def emit_post_changed(post: Post) -> None:
    """Make the author's apps refetch the post and the lists that hold it."""
    emit_records_changed([post.author_id], ("story" if post.kind == "story" else "post", post.id))


def remove_post(post_id: int) -> None:
    emit_post_changed(get_record(Post, post_id, lock=True))
    _delete_posts([post_id])


def purge_expired_posts(batch_size: int) -> int:
    """Delete up to `batch_size` posts that are past `expires_at`, and return how many."""
    return _purge_batch(Post.expires_at <= get_utc_now(), batch_size)


def purge_posts(user_id: int, batch_size: int) -> int:
    """Delete up to `batch_size` posts and stories of `user_id`, and return how many."""
    return _purge_batch(Post.author_id == user_id, batch_size)


def purge_story_views(user_id: int, batch_size: int) -> int:
    """Delete up to `batch_size` records of what `user_id` has seen, and return how many."""
    post_ids = db.session.scalars(select(StoryView.post_id).filter_by(viewer_id=user_id).limit(batch_size)).all()
    db.session.execute(delete(StoryView).where(StoryView.viewer_id == user_id, StoryView.post_id.in_(post_ids)))
    return len(post_ids)


def _purge_batch(condition: ColumnElement[bool], batch_size: int) -> int:
    post_ids = db.session.scalars(select(Post.id).where(condition).limit(batch_size).with_for_update()).all()
    if post_ids:
        _delete_posts(post_ids)
    return len(post_ids)


def _delete_posts(post_ids: Sequence[int]) -> None:
    if media_ids := run_statement(SELECT_MEDIA_IDS, {"post_ids": post_ids}).scalars().all():
        # A report can keep a file as evidence, which must not stay at its permanent URL.
        run_statement(UNPUBLISH_MEDIA, {"media_ids": media_ids})
        release_media(media_ids)
    delete_translations("post", post_ids)
    # Attachments, feed entries and views follow through ON DELETE CASCADE.
    run_statement(DELETE_POSTS, {"post_ids": post_ids})
