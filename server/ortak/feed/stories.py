"""The stories row, and which stories a member has seen."""

from dataclasses import dataclass

from sqlalchemy.dialects.mysql import insert

from ortak.database import db
from ortak.errors import NotFoundError
from ortak.feed.access import IS_SEEN, execute_for_reader, load_readable_posts, select_readable
from ortak.feed.models import Post, StoryView
from ortak.feed.services import POST_LIMIT
from ortak.feed.streams import AUTHOR_STREAM, SECTOR_STREAM, read_streams
from ortak.users.models import User

# The row is chosen from this many of the newest stories in the followed sectors.
MAX_CANDIDATE_COUNT = 150
MAX_AUTHOR_COUNT = 20

SELECT_CANDIDATES = select_readable(Post.id, Post.author_id, IS_SEEN)
# The shared lock keeps the story from being deleted before a view refers to it.
LOCK_STORY = select_readable(Post.id).where(Post.kind == "story").with_for_update(read=True)


@dataclass
class StoryGroup:
    author: User
    stories: list[Post]


def list_story_groups(reader: User) -> list[StoryGroup]:
    """Return the live stories by author, each author's oldest first."""
    story_ids_by_author = _choose_stories(reader)
    all_ids = [story_id for story_ids in story_ids_by_author.values() for story_id in story_ids]
    stories_by_author: dict[int, list[Post]] = {author_id: [] for author_id in story_ids_by_author}
    for story in reversed(load_readable_posts(reader, all_ids)):
        stories_by_author[story.author_id].append(story)
    return [StoryGroup(stories[0].author, stories) for stories in stories_by_author.values() if stories]


def mark_story_seen(reader: User, story_id: int) -> None:
    if execute_for_reader(LOCK_STORY, reader, [story_id]).scalar() is None:
        raise NotFoundError("Story", story_id)
    view = insert(StoryView).values(viewer_id=reader.id, post_id=story_id)
    db.session.execute(view.on_duplicate_key_update(post_id=story_id))


def _choose_stories(reader: User) -> dict[int, list[int]]:
    """Return story ids by author: the reader, then authors with an unseen story, then the others, newest first."""
    # Read apart from the sectors, so that a busy one never displaces the reader's own stories.
    candidate_ids = read_streams("stories", [AUTHOR_STREAM.format(author_id=reader.id)], limit=POST_LIMIT.amount).items
    if sector_streams := [SECTOR_STREAM.format(sector=sector) for sector in reader.sectors]:
        candidate_ids += read_streams("stories", sector_streams, limit=MAX_CANDIDATE_COUNT).items

    story_ids_by_author: dict[int, list[int]] = {}
    unseen_author_ids = set()
    for story_id, author_id, is_seen in execute_for_reader(SELECT_CANDIDATES, reader, candidate_ids):
        story_ids_by_author.setdefault(author_id, []).append(story_id)
        if not is_seen:
            unseen_author_ids.add(author_id)

    author_ids = sorted(
        story_ids_by_author, key=lambda author_id: (author_id != reader.id, author_id not in unseen_author_ids)
    )
    return {author_id: story_ids_by_author[author_id] for author_id in author_ids[:MAX_AUTHOR_COUNT]}
