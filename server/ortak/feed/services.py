"""Publishing and deleting a post."""

from datetime import timedelta

from limits import RateLimitItemPerDay
from sqlalchemy import bindparam, select

from ortak.clock import get_utc_now
from ortak.database import db, run_statement
from ortak.errors import ForbiddenError, NotFoundError
from ortak.feed.access import CAN_DELETE, execute_for_reader, select_readable
from ortak.feed.models import Post, PostAttachment
from ortak.feed.removal import emit_post_changed, remove_post
from ortak.feed.streams import index_post
from ortak.media.services import attach_unused_media
from ortak.organisations.access import get_administered_organisation
from ortak.rate_limits import consume_rate_limit
from ortak.translation.detection import detect_language
from ortak.users.current import Caller
from ortak.users.services import lock_member

POST_LIMIT = RateLimitItemPerDay(50)
STORY_LIFETIME = timedelta(hours=24)

SELECT_ID_BY_CLIENT_ID = select(Post.id).filter_by(author_id=bindparam("author_id"), client_id=bindparam("client_id"))
SELECT_CAN_DELETE = select_readable(CAN_DELETE).where(Post.id == bindparam("post_id"))


def create_post(
    author: Caller,
    *,
    client_id: str,
    sectors: list[str],
    text: str = "",
    photo_ids: list[str] | None = None,
    video_id: str | None = None,
    is_story: bool = False,
    organisation_id: int | None = None,
    is_public: bool = False,
) -> int:
    """Publish a post and return its id. A retry with the same `client_id` returns the first result.

    `is_public` applies to an organisation's post; a member's own post is always public.
    """
    if organisation_id is not None:
        get_administered_organisation(author, organisation_id, lock=True)
    # Orders simultaneous retries, of which the later one must find the first one's post.
    lock_member(author.id)
    if existing_id := run_statement(SELECT_ID_BY_CLIENT_ID, {"author_id": author.id, "client_id": client_id}).scalar():
        return int(existing_id)

    post = Post(
        author_id=author.id,
        client_id=client_id,
        organisation_id=organisation_id,
        is_public=is_public or organisation_id is None,
        kind=_get_kind(is_story=is_story, has_video=video_id is not None),
        text=text,
        source_lang=detect_language(text, author.language),
        sectors=sectors,
        expires_at=get_utc_now() + STORY_LIFETIME if is_story else None,
    )
    if video_id:
        _attach_files(post, [video_id], "post_video")
    else:
        _attach_files(post, photo_ids or [], "post_photo")
    consume_rate_limit(POST_LIMIT, "post", author.id)
    db.session.add(post)
    db.session.flush()
    index_post(post)
    emit_post_changed(post)
    return post.id


def delete_post(user: Caller, post_id: int) -> None:
    can_delete = execute_for_reader(SELECT_CAN_DELETE, user, post_id=post_id).scalar()
    if can_delete is None:
        raise NotFoundError("Post", post_id)
    if not can_delete:
        message = f"Member {user.id} is neither the author of post {post_id} nor an admin of its organisation."
        raise ForbiddenError("post_author_required", message)
    remove_post(post_id)


def _get_kind(*, is_story: bool, has_video: bool) -> str:
    if is_story:
        return "story"
    return "video" if has_video else "post"


def _attach_files(post: Post, media_ids: list[str], purpose: str) -> None:
    # A file has one kind of URL, so posts with different audiences cannot share it.
    attach_unused_media(post.author_id, media_ids, purpose, is_public=post.is_public and post.kind != "story")
    post.attachments = [PostAttachment(position=index, media_id=media_id) for index, media_id in enumerate(media_ids)]
