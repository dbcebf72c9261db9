"""The index of the feeds.

A stream is the posts of one sector, organisation or author. A page merges the newest entries of a few streams,
so its cost depends on the page size and the stream count, and not on the number of posts.
"""

from collections.abc import Sequence
from typing import Literal

from sqlalchemy import insert, select, union

from ortak.database import db
from ortak.feed.models import FeedEntry, Post
from ortak.pagination import Page, paginate, restrict_to_page

Feed = Literal["posts", "videos", "stories"]

FEEDS_BY_KIND: dict[str, tuple[Feed, ...]] = {"post": ("posts",), "video": ("posts", "videos"), "story": ("stories",)}

AUTHOR_STREAM = "author/{author_id}"
SECTOR_STREAM = "sector/{sector}"
ORGANISATION_STREAM = "organisation/{organisation_id}"
ORGANISATION_PUBLIC_STREAM = "organisation/{organisation_id}/public"
ORGANISATION_SECTOR_STREAM = "organisation/{organisation_id}/{sector}"


def build_feed_entries(post: Post) -> list[dict[str, str | int]]:
    streams = [AUTHOR_STREAM.format(author_id=post.author_id)]
    if post.is_public:
        streams += [SECTOR_STREAM.format(sector=sector) for sector in post.sectors]
    if organisation_id := post.organisation_id:
        streams.append(ORGANISATION_STREAM.format(organisation_id=organisation_id))
        streams += [
            ORGANISATION_SECTOR_STREAM.format(organisation_id=organisation_id, sector=sector) for sector in post.sectors
        ]
        if post.is_public:
            streams.append(ORGANISATION_PUBLIC_STREAM.format(organisation_id=organisation_id))
    return [
        {"feed": feed, "stream": stream, "post_id": post.id} for feed in FEEDS_BY_KIND[post.kind] for stream in streams
    ]


def index_post(post: Post) -> None:
    db.session.execute(insert(FeedEntry), build_feed_entries(post))


def read_streams(
    feed: Feed, streams: Sequence[str], *, limit: int, cursor: str | None = None, before_id: int | None = None
) -> Page[int]:
    """Return the ids of the newest posts in any of `streams`, whoever may read them."""
    entries = select(FeedEntry.post_id).where(FeedEntry.feed == feed)
    if before_id is not None:
        entries = entries.where(FeedEntry.post_id < before_id)
    newest_entries = restrict_to_page(entries, FeedEntry.post_id, cursor=cursor, limit=limit)
    merged = union(*(newest_entries.where(FeedEntry.stream == stream) for stream in streams)).subquery()
    return paginate(select(merged.c.post_id), merged.c.post_id, cursor=None, limit=limit)
