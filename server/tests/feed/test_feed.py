import pytest

from ortak.clock import get_utc_now
from tests.feed.factories import create_post, create_story, list_texts
from tests.organisations.factories import create_organisation
from tests.support.factories import create_block, create_media, create_user


def test_feed_merges_the_followed_sectors_newest_first(sign_in):
    author = create_user()
    for sector in ("food", "metals", "textiles", "food"):
        create_post(author, text=sector, sectors=[sector])

    assert list_texts(sign_in(create_user(sectors=["textiles", "food"]))) == ["food", "textiles", "food"]


def test_post_in_two_followed_sectors_appears_once(sign_in):
    create_post(create_user(), text="Both", sectors=["textiles", "food"])

    assert list_texts(sign_in(create_user(sectors=["textiles", "food"]))) == ["Both"]


def test_author_sees_own_post_in_a_sector_that_they_do_not_follow(sign_in):
    author = create_user(sectors=["food"])
    create_post(author, text="Own", sectors=["metals"])

    assert list_texts(sign_in(author)) == ["Own"]


def test_sector_filter_lists_a_sector_that_is_not_followed(sign_in):
    for sector in ("textiles", "metals"):
        create_post(create_user(), text=sector, sectors=[sector])

    assert list_texts(sign_in(create_user()), sector="metals") == ["metals"]


def test_stories_are_not_in_the_feed(sign_in):
    create_story(create_user())

    assert list_texts(sign_in(create_user())) == []


def test_video_feed_lists_the_videos_before_the_given_post(sign_in):
    author = create_user()
    create_post(author, text="Older", video_id=create_media(author, "post_video").id)
    create_post(author, text="No video")
    opened = create_post(author, text="Opened", video_id=create_media(author, "post_video").id)

    assert list_texts(sign_in(create_user()), onlyVideos=True, beforeId=opened.id) == ["Older"]


def test_paging_while_posts_are_added_repeats_and_skips_nothing(sign_in):
    author, client = create_user(), sign_in(create_user(sectors=["textiles", "food"]))
    sector_choices = (["textiles"], ["food"], ["textiles", "food"])
    post_ids = [str(create_post(author, sectors=sector_choices[index % 3]).id) for index in range(8)]

    page = client.get("/posts", limit=3).json
    listed_ids = [post["id"] for post in page["items"]]
    while page["nextCursor"]:
        create_post(author)
        page = client.get("/posts", limit=3, cursor=page["nextCursor"]).json
        listed_ids += [post["id"] for post in page["items"]]

    assert listed_ids == post_ids[::-1]


def test_page_of_hidden_posts_leads_to_the_next_page(sign_in):
    reader, blocked = create_user(), create_user()
    create_post(create_user(), text="Visible")
    create_post(blocked)
    create_block(reader, blocked)
    client = sign_in(reader)

    cursor = client.get("/posts", limit=1).json["nextCursor"]

    assert list_texts(client, limit=1, cursor=cursor) == ["Visible"]


@pytest.mark.parametrize("is_reader_the_blocker", [True, False])
def test_block_hides_posts_in_both_directions(sign_in, is_reader_the_blocker):
    reader, author = create_user(), create_user()
    post = create_post(author)
    create_block(*((reader, author) if is_reader_the_blocker else (author, reader)))

    assert list_texts(sign_in(reader)) == []
    assert sign_in(reader).get(f"/posts/{post.id}").status_code == 404


@pytest.mark.parametrize("attribute", ["suspended_at", "deletion_requested_at"])
def test_posts_of_a_hidden_author_are_not_listed(sign_in, attribute):
    author = create_user()
    create_post(author)
    setattr(author, attribute, get_utc_now())

    assert list_texts(sign_in(create_user())) == []


@pytest.mark.parametrize(("report_count", "expected_count"), [(2, 1), (3, 0)])
def test_third_report_hides_a_post(sign_in, report_count, expected_count):
    create_post(create_user()).report_count = report_count

    assert len(list_texts(sign_in(create_user()))) == expected_count


def test_author_sees_that_a_reported_post_is_under_review(sign_in):
    author = create_user()
    create_post(author).report_count = 3

    assert sign_in(author).get("/posts").json["items"][0]["isUnderReview"]


def test_feed_query_count_is_constant(sign_in):
    for _ in range(3):
        author = create_user()
        photo_ids = [create_media(author, "post_photo").id for _ in range(2)]
        create_post(author, photo_ids=photo_ids, organisation_id=create_organisation(author).id, is_public=True)

    response = sign_in(create_user()).get("/posts")

    assert (len(response.json["items"]), response.query_count) == (3, 4)
