"""The index of the feeds.

A stream is the posts of one sector, organisation or author. A page merges the newest entries of a few streams,
so its cost depends on the page size and the stream count, and not on the number of posts.
"""

from collections.abc import Sequence
from functools import lru_cache
from typing import Any, Literal

from sqlalchemy import Select, bindparam, insert, select, union

from ortak.database import run_statement
from ortak.feed.models import FeedEntry, Post
from ortak.pagination import STATEMENT_CACHE_SIZE, Page, paginate, restrict_to_page

Feed = Literal["posts", "videos", "stories"]

FEEDS_BY_KIND: dict[str, tuple[Feed, ...]] = {"post": ("posts",), "video": ("posts", "videos"), "story": ("stories",)}

MAX_POST_ID = 2**63 - 1

AUTHOR_STREAM = "author/{author_id}"
SECTOR_STREAM = "sector/{sector}"
ORGANISATION_STREAM = "organisation/{organisation_id}"
ORGANISATION_PUBLIC_STREAM = "organisation/{organisation_id}/public"
ORGANISATION_SECTOR_STREAM = "organisation/{organisation_id}/{sector}"

INSERT_ENTRY = insert(FeedEntry)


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
    run_statement(INSERT_ENTRY, build_feed_entries(post))


def read_streams(
    feed: Feed, streams: Sequence[str], *, limit: int, cursor: str | None = None, before_id: int | None = None
) -> Page[int]:
    """Return the ids of the newest posts in any of `streams`, whoever may read them."""
    statement = select_merged_entries(len(streams), has_cursor=bool(cursor))
    parameters = build_stream_parameters(feed, streams, before_id=before_id)
    return paginate(statement, statement.selected_columns.post_id, cursor=cursor, limit=limit, **parameters)


def build_stream_parameters(feed: Feed, streams: Sequence[str], *, before_id: int | None = None) -> dict[str, Any]:
    stream_by_name = {f"stream_{index}": stream for index, stream in enumerate(streams)}
    return {"feed": feed, "before_id": MAX_POST_ID if before_id is None else before_id, **stream_by_name}


@lru_cache(STATEMENT_CACHE_SIZE)
def select_merged_entries(stream_count: int, *, has_cursor: bool) -> Select[int]:
    """Return the query for the newest `row_limit` post ids of each stream. It takes `build_stream_parameters`."""
    entries = select(FeedEntry.post_id).where(
        FeedEntry.feed == bindparam("feed"), FeedEntry.post_id < bindparam("before_id")
    )
    newest_entries = restrict_to_page(entries, FeedEntry.post_id, has_cursor=has_cursor)
    selects = (newest_entries.where(FeedEntry.stream == bindparam(f"stream_{index}")) for index in range(stream_count))
    return select(union(*selects).subquery().c.post_id)
