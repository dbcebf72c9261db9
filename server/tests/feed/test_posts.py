import pytest
from limits import RateLimitItemPerDay

from ortak.feed import services
from ortak.feed.removal import purge_posts, remove_post
from ortak.media.services import retain_media
from ortak.media.tasks import delete_expired_media
from tests.feed.factories import create_post, create_story, list_texts
from tests.support.client import run_concurrently, run_isolated
from tests.support.factories import create_client_id, create_media, create_user
from tests.support.files import build_image, build_video, upload_file


def build_body(**values):
    return {"clientId": create_client_id(), "text": "Hazır 📦", "sectors": ["textiles"], **values}


def publish_photo(client):
    photo = upload_file(client, "post_photo", build_image()).json
    return client.post("/posts", build_body(photoIds=[photo["id"]])).json


def test_new_post_is_in_the_feed_of_its_sector(sign_in):
    sign_in(create_user()).post("/posts", build_body())

    assert list_texts(sign_in(create_user())) == ["Hazır 📦"]


def test_photos_keep_their_order(sign_in):
    author = create_user()
    photo_ids = [create_media(author, "post_photo").id for _ in range(4)]

    post = sign_in(author).post("/posts", build_body(photoIds=photo_ids)).json

    assert [photo["id"] for photo in post["media"]] == photo_ids


def test_video_post_has_a_poster_frame_and_answers_range_requests(sign_in, anonymous):
    client = sign_in(create_user())
    video = upload_file(client, "post_video", build_video()).json

    post = client.post("/posts", build_body(text="", videoId=video["id"])).json

    assert post["kind"] == "video"
    assert anonymous.get(post["media"][0]["thumbnailUrl"]).mimetype.startswith("image/")
    assert anonymous.request("GET", post["media"][0]["url"], headers={"Range": "bytes=0-9"}).status_code == 206


def test_public_post_has_permanent_urls(sign_in):
    post = publish_photo(sign_in(create_user()))

    assert "signature" not in post["media"][0]["url"]


@pytest.mark.parametrize(
    ("values", "field_name"),
    [
        ({"text": " \n"}, "text"),
        ({"text": "a" * 5001}, "text"),
        ({"sectors": []}, "sectors"),
        ({"photoIds": [f"{index:032x}" for index in range(9)]}, "photoIds"),
        ({"photoIds": ["a" * 32], "videoId": "b" * 32}, "videoId"),
        ({"isStory": True, "organisationId": "1"}, "organisationId"),
    ],
)
def test_invalid_post_is_refused_with_its_field(sign_in, values, field_name):
    response = sign_in(create_user()).post("/posts", build_body(**values))

    assert list(response.json["fields"]) == [field_name]


def test_another_members_upload_cannot_be_attached(sign_in):
    photo = create_media(create_user(), "post_photo")

    response = sign_in(create_user()).post("/posts", build_body(photoIds=[photo.id]))

    assert response.json["code"] == "media_not_found"


def test_file_of_a_story_cannot_be_made_public_by_a_post(sign_in):
    author = create_user()
    photo = create_media(author, "post_photo")
    create_story(author, photo_ids=[photo.id])

    response = sign_in(author).post("/posts", build_body(photoIds=[photo.id]))

    assert response.json["code"] == "media_not_found"
    assert not photo.is_public


def test_simultaneous_retries_create_one_post(sign_in):
    client, body = sign_in(create_user()), build_body()

    first, second = run_concurrently(lambda: client.post("/posts", body), lambda: client.post("/posts", body))

    assert first.json["id"] == second.json["id"]
    assert len(list_texts(client)) == 1


def test_post_past_the_daily_limit_is_refused(sign_in, monkeypatch):
    monkeypatch.setattr(services, "POST_LIMIT", RateLimitItemPerDay(1))
    client = sign_in(create_user())
    client.post("/posts", build_body())

    assert client.post("/posts", build_body()).json["code"] == "rate_limited"


def test_post_is_translated_from_its_detected_language(sign_in):
    post = create_post(create_user(language="tr"), text="Новый узор. Как вам?")

    response = sign_in(create_user()).get("/translations", sourceType="post", sourceId=post.id, language="en")

    assert response.json["texts"] == {"text": "A new pattern. What do you think?"}


def test_deleting_a_post_deletes_its_files(sign_in, anonymous):
    client = sign_in(create_user())
    post = publish_photo(client)

    client.delete(f"/posts/{post['id']}")
    run_isolated(delete_expired_media)

    assert list_texts(client) == []
    assert anonymous.get(post["media"][0]["url"]).status_code == 404


def test_reader_cannot_delete_a_post(sign_in):
    post = create_post(create_user())

    assert sign_in(create_user()).delete(f"/posts/{post.id}").status_code == 403


def test_retained_file_of_a_removed_post_needs_a_signature(sign_in, anonymous):
    post = publish_photo(sign_in(create_user()))
    retain_media([post["media"][0]["id"]])

    remove_post(int(post["id"]))

    assert anonymous.get(post["media"][0]["url"]).status_code == 403


def test_purge_deletes_only_the_members_posts_in_batches(sign_in):
    author = create_user()
    for create in (create_post, create_post, create_story):
        create(author)
    create_post(create_user(), text="Kept")

    assert [purge_posts(author.id, 2) for _ in range(2)] == [2, 1]
    assert list_texts(sign_in(author)) == ["Kept"]
