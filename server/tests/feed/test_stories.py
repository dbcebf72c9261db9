from datetime import timedelta

import pytest

from ortak.database import db
from ortak.feed import stories
from ortak.feed.removal import purge_story_views
from ortak.feed.tasks import delete_expired_posts
from ortak.media.models import Media
from ortak.media.tasks import delete_expired_media
from tests.feed.factories import create_post, create_story
from tests.support.client import run_isolated
from tests.support.factories import create_block, create_media, create_user


def list_groups(client):
    return client.get("/stories").json["items"]


def list_author_names(client):
    return [group["author"]["name"] for group in list_groups(client)]


def test_row_has_own_stories_then_unseen_then_seen(sign_in):
    reader = create_user(name="Reader")
    for author in (reader, create_user(name="Older"), create_user(name="Newer")):
        create_story(author)
    seen_story = create_story(create_user(name="Seen"))
    client = sign_in(reader)

    client.put(f"/stories/{seen_story.id}/view")

    assert list_author_names(client) == ["Reader", "Newer", "Older", "Seen"]


def test_stories_of_one_author_are_oldest_first(sign_in):
    author = create_user()
    for text in ("First", "Second"):
        create_story(author, text=text)

    (group,) = list_groups(sign_in(create_user()))

    assert [story["text"] for story in group["stories"]] == ["First", "Second"]


def test_repeated_view_marks_a_story_seen_for_that_reader_only(sign_in):
    story, client = create_story(create_user()), sign_in(create_user())

    statuses = [client.put(f"/stories/{story.id}/view").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_groups(client)[0]["stories"][0]["isSeen"]
    assert not list_groups(sign_in(create_user()))[0]["stories"][0]["isSeen"]


def test_post_cannot_be_marked_seen(sign_in):
    post = create_post(create_user())

    assert sign_in(create_user()).put(f"/stories/{post.id}/view").status_code == 404


def test_row_omits_other_sectors_and_blocked_authors(sign_in):
    reader, blocked = create_user(), create_user()
    create_story(create_user(), sectors=["metals"])
    create_story(blocked)
    create_block(reader, blocked)

    assert list_groups(sign_in(reader)) == []


def test_member_without_sectors_sees_only_own_stories(sign_in):
    reader = create_user(name="Reader", sectors=[])
    for author in (reader, create_user()):
        create_story(author)

    assert list_author_names(sign_in(reader)) == ["Reader"]


def test_busy_sector_does_not_displace_own_stories(sign_in, monkeypatch):
    monkeypatch.setattr(stories, "MAX_CANDIDATE_COUNT", 1)
    reader = create_user(name="Reader")
    for author in (reader, create_user(name="Older"), create_user(name="Newer")):
        create_story(author)

    assert list_author_names(sign_in(reader)) == ["Reader", "Newer"]


@pytest.mark.parametrize(
    ("age", "expected_count", "expected_status"),
    [(timedelta(hours=23, minutes=59), 1, 200), (timedelta(hours=24), 0, 404)],
)
def test_story_is_gone_after_24_hours_without_the_job(sign_in, clock, age, expected_count, expected_status):
    story = create_story(create_user())

    clock.shift(age)

    client = sign_in(create_user())
    assert len(list_groups(client)) == expected_count
    assert client.get(f"/posts/{story.id}").status_code == expected_status


def test_jobs_delete_the_files_of_expired_stories_only(clock):
    author = create_user()
    story_photo_id, post_photo_id = (create_media(author, "post_photo").id for _ in range(2))
    create_story(author, photo_ids=[story_photo_id])
    create_post(author, photo_ids=[post_photo_id])
    clock.shift(timedelta(hours=24))

    run_isolated(delete_expired_posts)
    run_isolated(delete_expired_media)

    assert [media.id for media in db.session.query(Media)] == [post_photo_id]


def test_purge_deletes_the_members_views(sign_in):
    reader, story = create_user(), create_story(create_user())
    client = sign_in(reader)
    client.put(f"/stories/{story.id}/view")

    assert purge_story_views(reader.id, 10) == 1
    assert not list_groups(client)[0]["stories"][0]["isSeen"]


def test_story_row_query_count_is_constant(sign_in):
    for _ in range(3):
        author = create_user()
        create_story(author, photo_ids=[create_media(author, "post_photo").id])

    response = sign_in(create_user()).get("/stories")

    assert (len(response.json["items"]), response.query_count) == (3, 4)
