from datetime import timedelta
from pathlib import Path

from ortak.config import get_config
from ortak.media.services import attach_media, release_media
from ortak.media.tasks import delete_expired_media
from tests.support.client import run_isolated
from tests.support.factories import create_media, create_user
from tests.support.files import build_image, build_pdf, upload_file


def list_stored_files(media_id):
    return list(Path(get_config().media_directory).rglob(f"{media_id}*"))


def upload_avatar(client):
    return upload_file(client, "avatar", build_image()).json


def test_private_file_needs_its_signature(client, anonymous):
    media = upload_file(client, "certificate", build_pdf()).json

    assert anonymous.get(f"/media/{media['id']}").status_code == 403


def test_signature_opens_no_other_file(client, anonymous):
    first_media, second_media = (upload_file(client, "certificate", build_pdf()).json for _ in range(2))

    assert anonymous.get(first_media["url"].replace(first_media["id"], second_media["id"])).status_code == 403


def test_signed_url_expires_within_an_hour(clock, client, anonymous):
    url = upload_file(client, "certificate", build_pdf()).json["url"]
    clock.shift(timedelta(hours=1))

    assert anonymous.get(url).json["code"] == "link_expired"


def test_attached_public_file_keeps_its_url(clock, client, anonymous):
    media = upload_avatar(client)
    client.patch("/users/me", {"photoId": media["id"]})
    clock.shift(timedelta(days=2))

    run_isolated(delete_expired_media)

    assert anonymous.get(media["url"]).status_code == 200


def test_unattached_file_is_deleted_after_a_day(clock, client):
    media = upload_avatar(client)
    stored_count = len(list_stored_files(media["id"]))
    clock.shift(timedelta(days=1))

    run_isolated(delete_expired_media)

    assert (stored_count, len(list_stored_files(media["id"]))) == (2, 0)


def test_detached_file_stops_being_served_at_once(client, anonymous):
    media = upload_avatar(client)
    client.patch("/users/me", {"photoId": media["id"]})

    client.patch("/users/me", {"photoId": None})

    assert anonymous.get(media["url"]).status_code == 404


def test_file_that_two_records_release_at_once_has_no_reference_left():
    uploader = create_user()
    media = create_media(uploader, "post_photo")
    attach_media(uploader.id, [media.id, media.id], "post_photo")

    release_media([media.id, media.id])

    assert media.reference_count == 0


def test_upload_without_a_file_is_a_field_error(client):
    assert client.post("/media", data={"purpose": "avatar"}).json["fields"]["file"]["code"] == "required"


def test_uploads_are_limited_to_60_a_minute(client):
    for _ in range(60):
        upload_file(client, "avatar", b"")

    assert upload_file(client, "avatar", b"").json["code"] == "rate_limited"
