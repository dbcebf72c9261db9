"""Uploads past their limits, and the most demanding ones within them."""

from io import BytesIO
from zipfile import ZipFile

import pytest
from urllib3 import encode_multipart_formdata

from ortak.media.purposes import MEGABYTE
from system_tests.limits.usage import MAX_CHILD_PEAK_MB, assert_bounded_usage
from tests.support.files import build_image, build_pdf, build_video, build_voice_note

# One purpose of each kind of file.
LIMIT_MB_BY_PURPOSE = {"avatar": 10, "message_file": 10, "voice_note": 10, "post_video": 100}


@pytest.fixture
def send_form(worker, send_body):
    def send_parts(parts, *, max_child_peak_mb=MAX_CHILD_PEAK_MB, **options):
        content, content_type = encode_multipart_formdata(parts)
        with assert_bounded_usage(worker, max_child_peak_mb=max_child_peak_mb):
            return send_body("POST", "/media", content, content_type, **options).json()

    return send_parts


@pytest.fixture
def upload(send_form):
    return lambda purpose, content, **options: send_form({"purpose": purpose, "file": ("file", content)}, **options)


def get_refusal(error):
    return error["code"], error["details"].get("limit")


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(("purpose", "limit_mb"), LIMIT_MB_BY_PURPOSE.items())
def test_file_one_byte_past_its_limit_is_refused(upload, purpose, limit_mb, is_chunked):
    error = upload(purpose, bytes(limit_mb * MEGABYTE + 1), is_chunked=is_chunked)

    assert get_refusal(error) == ("file_too_large", limit_mb)


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize("purpose", LIMIT_MB_BY_PURPOSE)
def test_file_past_every_limit_is_refused_with_the_largest(upload, purpose, is_chunked):
    error = upload(purpose, bytes(200 * MEGABYTE), is_chunked=is_chunked)

    assert get_refusal(error) == ("file_too_large", 100)


@pytest.mark.parametrize(
    ("part", "part_count"),
    [
        pytest.param(("file", ("file", bytes(400_000))), 200, id="files"),
        pytest.param(("note", "a" * 400_000), 200, id="texts"),
        pytest.param(("note", ""), 100_000, id="empty texts"),
        pytest.param(("note", "a" * 50 * MEGABYTE), 1, id="one long text"),
    ],
)
def test_form_with_too_many_or_too_long_parts_is_refused(send_form, part, part_count):
    error = send_form([("purpose", "avatar"), *[part] * part_count])

    assert error["message"] == "The form has over 4 parts, or a text part over 500000 bytes."


@pytest.mark.parametrize("size", [(10_000, 5001), (20_000, 15_000)], ids=str)
def test_small_file_with_too_many_pixels_is_refused(upload, size):
    error = upload("avatar", build_image(size, "PNG", mode="1", color=0))

    assert get_refusal(error) == ("image_too_large", 50)


@pytest.mark.parametrize(
    ("image_format", "mode", "max_child_peak_mb"), [("JPEG", "RGB", 100), ("PNG", "RGB", 300), ("PNG", "RGBA", 500)]
)
def test_image_of_50_megapixels_is_stored(upload, image_format, mode, max_child_peak_mb):
    content = build_image((10_000, 5000), image_format, mode)

    assert upload("avatar", content, max_child_peak_mb=max_child_peak_mb)["width"] == 1600


def test_pdf_of_50000_pages_is_stored(upload):
    content = build_pdf(page_count=50_000)

    assert upload("certificate", content)["size"] == len(content)


def test_archive_of_100000_files_is_refused(upload):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for index in range(100_000):
            archive.writestr(str(index), "")

    assert upload("message_file", output.getvalue())["code"] == "unsupported_file_type"


@pytest.mark.parametrize("seconds", [61, 3600])
def test_long_video_is_refused(upload, seconds):
    assert get_refusal(upload("post_video", build_video(seconds))) == ("recording_too_long", 60)


@pytest.mark.parametrize("seconds", [301, 3600])
def test_long_voice_note_is_refused(upload, seconds):
    assert get_refusal(upload("voice_note", build_voice_note(seconds))) == ("recording_too_long", 300)
