"""The stories row, and which stories a member has seen."""

from dataclasses import dataclass
from functools import cache

from sqlalchemy import JSON, bindparam, exists, func, select, union
from sqlalchemy.dialects.mysql import insert

from ortak.database import run_statement
from ortak.errors import NotFoundError
from ortak.feed.access import (
    IS_AUTHOR,
    READER_ID,
    execute_for_reader,
    load_readable_posts,
    select_posts,
    select_readable,
)
from ortak.feed.models import FeedEntry, Post, StoryView
from ortak.feed.services import POST_LIMIT
from ortak.feed.streams import AUTHOR_STREAM, SECTOR_STREAM, build_stream_parameters, select_merged_entries
from ortak.pagination import AnySelect, restrict_to_page
from ortak.rows import Row
from ortak.users.current import Caller
from ortak.users.models import UserSector

# The row is chosen from this many of the newest stories in the followed sectors.
MAX_CANDIDATE_COUNT = 150
MAX_AUTHOR_COUNT = 20

IS_SEEN = exists().where(StoryView.viewer_id == READER_ID, StoryView.post_id == Post.id)
SELECT_SECTORS = select(UserSector.sector).filter_by(user_id=bindparam("user_id"))
# Read apart from the sectors, so that a busy one never displaces the reader's own stories.
SELECT_OWN_IDS = (
    select(FeedEntry.post_id)
    .filter_by(feed="stories", stream=bindparam("own_stream"))
    .order_by(FeedEntry.post_id.desc())
    .limit(POST_LIMIT.amount)
)
SELECT_STORIES = select_posts(is_seen=IS_SEEN)
# The shared lock keeps the story from being deleted before a view refers to it.
LOCK_STORY = (
    select_readable(Post.id).where(Post.id == bindparam("story_id"), Post.kind == "story").with_for_update(read=True)
)
INSERT_VIEW = insert(StoryView).on_duplicate_key_update(post_id=StoryView.post_id)


@dataclass
class StoryGroup:
    author: Row
    stories: list[Row]


def list_story_groups(reader: Caller) -> list[StoryGroup]:
    """Return the live stories by author, each author's oldest first."""
    story_ids_by_author = _choose_stories(reader)
    all_ids = [story_id for story_ids in story_ids_by_author.values() for story_id in story_ids]
    stories_by_author: dict[int, list[Row]] = {author_id: [] for author_id in story_ids_by_author}
    for story in reversed(load_readable_posts(reader, all_ids, SELECT_STORIES)):
        stories_by_author[story.author.id].append(story)
    return [StoryGroup(stories[0].author, stories) for stories in stories_by_author.values() if stories]


def mark_story_seen(reader: Caller, story_id: int) -> None:
    if execute_for_reader(LOCK_STORY, reader, story_id=story_id).scalar() is None:
        raise NotFoundError("Story", story_id)
    run_statement(INSERT_VIEW, {"viewer_id": reader.id, "post_id": story_id})


def _choose_stories(reader: Caller) -> dict[int, list[int]]:
    """Return story ids by author: the reader, then authors with an unseen story, then the others, newest first."""
    sectors = run_statement(SELECT_SECTORS, {"user_id": reader.id}).scalars().all()
    rows = execute_for_reader(
        _select_story_ids_by_author(len(sectors)),
        reader,
        own_stream=AUTHOR_STREAM.format(author_id=reader.id),
        row_limit=MAX_CANDIDATE_COUNT,
        **build_stream_parameters("stories", [SECTOR_STREAM.format(sector=sector) for sector in sectors]),
    )
    return {row.author_id: row.story_ids for row in rows}


@cache
def _select_story_ids_by_author(sector_count: int) -> AnySelect:
    sources: list[AnySelect] = [SELECT_OWN_IDS]
    if sector_count:
        entries = select_merged_entries(sector_count, has_cursor=False)
        sources.append(restrict_to_page(entries, entries.selected_columns.post_id, has_cursor=False))
    candidates = union(*sources).subquery()
    return (
        select_readable(Post.author_id, func.json_arrayagg(Post.id, type_=JSON).label("story_ids"))
        .join(candidates, candidates.c.post_id == Post.id)
        .group_by(Post.author_id)
        .order_by(IS_AUTHOR.desc(), func.min(IS_SEEN), func.max(Post.id).desc())
        .limit(MAX_AUTHOR_COUNT)
    )
