import os
import pkgutil
from pathlib import Path
from tempfile import TemporaryDirectory
from unittest.mock import patch

import pytest
from hypothesis import Phase, given, settings
from hypothesis import strategies as st
from PIL import Image

from ortak.errors import InvalidInputError
from ortak.media.processing.dispatch import process_upload
from ortak.media.purposes import PURPOSES
from tests.support.files import build_image, build_pdf, build_video, build_voice_note, damage_file


def build_rotated_photo():
    exif = Image.Exif()
    exif.update({0x0112: 6, 0x010F: "Camera", 0x011A: 72.0})
    return build_image(exif=exif)


FILES = {
    "jpeg": ("avatar", build_rotated_photo()),
    "png": ("avatar", build_image(image_format="PNG", mode="P", transparency=0)),
    "webp": ("avatar", build_image(image_format="WEBP")),
    "pdf": ("certificate", build_pdf()),
    "video": ("post_video", build_video()),
    "audio": ("voice_note", build_voice_note()),
}
REFUSAL_CODES = {"damaged_file", "unsupported_file_type", "image_too_large", "recording_too_long"}


def call_function(function_name, *args):
    return pkgutil.resolve_name(function_name)(*args)


def process_content(content, purpose):
    """Return the stored type, or the code of the refusal. A child process per variant would be slow."""
    with TemporaryDirectory() as directory, patch("ortak.media.processing.dispatch.run_in_process", call_function):
        path = Path(directory, "upload")
        path.write_bytes(content)
        try:
            return process_upload(path, purpose).mime_type
        except InvalidInputError as error:
            return error.code


@pytest.mark.parametrize("name", FILES)
@settings(
    max_examples=5 * int(os.environ.get("VARIANT_COUNT", "12")),
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
)
@given(data=st.data())
def test_file_with_changed_bytes_is_stored_or_refused_with_a_reason(name, data):
    purpose_name, content = FILES[name]
    purpose = PURPOSES[purpose_name]

    assert process_content(data.draw(damage_file(content)), purpose) in {*purpose.mime_types, *REFUSAL_CODES}


def test_rotated_photo_with_a_tag_of_the_wrong_type_is_stored():
    # The text tag Make (0x010F) becomes the integer tag ImageWidth (0x0100).
    content = build_rotated_photo().replace(b"\x01\x0f\x00\x02", b"\x01\x00\x00\x02")

    assert process_content(content, PURPOSES["avatar"]) == "image/jpeg"
