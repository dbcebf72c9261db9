import pytest

from ortak.media.purposes import MEGABYTE
from tests.support.files import build_image, build_video, build_voice_note, upload_file


def test_video_of_60_seconds_is_accepted(client):
    assert upload_file(client, "post_video", build_video(60)).json["durationSeconds"] == 60


def test_mov_video_is_stored_as_mp4(client):
    media = upload_file(client, "post_video", build_video(container_format="mov"), "loom.MOV").json

    assert (media["mimeType"], media["fileName"]) == ("video/mp4", "loom.mp4")


def test_video_of_61_seconds_is_refused(client):
    error = upload_file(client, "post_video", build_video(61)).json

    assert (error["code"], error["details"]) == ("recording_too_long", {"limit": 60})


def test_video_over_100_mb_is_refused_before_it_is_read(client):
    response = client.post(
        "/media",
        content_type="multipart/form-data; boundary=x",
        environ_overrides={"CONTENT_LENGTH": str(102 * MEGABYTE)},
    )

    assert (response.json["code"], response.json["details"]) == ("file_too_large", {"limit": 100})


def test_video_keeps_no_location(client):
    content = build_video(metadata={"location": "+41.0082+028.9784/"})

    stored_content = client.get(upload_file(client, "post_video", content).json["url"]).data

    assert b"loci" in content
    assert b"loci" not in stored_content


def test_video_has_a_poster_frame(client):
    assert client.get(upload_file(client, "post_video", build_video()).json["thumbnailUrl"]).mimetype == "image/jpeg"


def test_rotated_video_stays_upright_after_storage(client):
    stored_content = client.get(upload_file(client, "post_video", build_video(rotation=90)).json["url"]).data

    media = upload_file(client, "post_video", stored_content).json

    assert (media["width"], media["height"]) == (48, 64)


def test_range_request_gets_that_part_of_the_video(client):
    url = upload_file(client, "post_video", build_video()).json["url"]

    response = client.request("GET", url, headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.data) == (206, b"ftyp")


def test_truncated_video_is_refused(client):
    assert upload_file(client, "post_video", build_video()[:200]).json["code"] == "damaged_file"


@pytest.mark.parametrize(
    ("purpose", "content"),
    [
        pytest.param("post_video", build_image(), id="image_as_video"),
        pytest.param("post_video", build_voice_note(), id="voice_note_as_video"),
        pytest.param("voice_note", build_video(), id="video_as_voice_note"),
    ],
)
def test_recording_of_another_kind_is_refused(client, purpose, content):
    assert upload_file(client, purpose, content).json["code"] == "unsupported_file_type"


def test_duration_of_a_voice_note_is_read_from_the_file(client):
    assert upload_file(client, "voice_note", build_voice_note(3)).json["durationSeconds"] == pytest.approx(3, abs=0.2)


def test_voice_note_over_five_minutes_is_refused(client):
    assert upload_file(client, "voice_note", build_voice_note(302)).json["code"] == "recording_too_long"
