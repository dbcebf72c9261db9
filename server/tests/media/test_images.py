from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.support.files import build_image, upload_file


def store_image(client, content, url_name="url"):
    media = upload_file(client, "product_photo", content, "photo.jpg").json
    return Image.open(BytesIO(client.get(media[url_name]).data))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def test_rotated_photo_is_stored_upright_at_1600_px(client):
    content = build_image((4000, 3000), exif=build_exif(ExifTags.Base.Orientation, 6))

    assert store_image(client, content).size == (1200, 1600)


@pytest.mark.parametrize(("size", "expected"), [((5000, 1), (480, 1)), ((1, 5000), (1, 480))])
def test_narrow_image_keeps_a_side_of_one_pixel(client, size, expected):
    assert store_image(client, build_image(size), "thumbnailUrl").size == expected


def test_small_image_is_not_enlarged(client):
    assert store_image(client, build_image((40, 30))).size == (40, 30)


def test_thumbnail_is_480_px_long(client):
    assert store_image(client, build_image((1600, 800)), "thumbnailUrl").size == (480, 240)


def test_rotated_photo_has_its_left_edge_at_the_top(client):
    photo = Image.new("RGB", (4000, 3000), "blue")
    photo.paste("red", (0, 0, 1000, 3000))
    output = BytesIO()
    photo.save(output, "JPEG", exif=build_exif(ExifTags.Base.Orientation, 6))

    assert store_image(client, output.getvalue()).getpixel((1100, 100)) == pytest.approx((255, 0, 0), abs=8)


def test_geotag_is_removed(client):
    content = build_image(exif=build_exif(ExifTags.IFD.GPSInfo, {ExifTags.GPS.GPSLatitudeRef: "N"}))

    assert dict(store_image(client, content).getexif()) == {}


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_image(image_format="PNG"), id="png_named_jpg"),
        pytest.param(build_image(image_format="WEBP"), id="webp"),
        pytest.param(build_image(mode="CMYK", color=(0, 255, 255, 0)), id="cmyk"),
        pytest.param(build_image(image_format="PNG", mode="P"), id="palette"),
        pytest.param(
            build_image(icc_profile=ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()), id="icc"
        ),
        pytest.param(build_image(icc_profile=b"not a profile"), id="damaged_icc"),
    ],
)
def test_red_stays_red(client, content):
    assert store_image(client, content).getpixel((5, 5)) == pytest.approx((255, 0, 0), abs=8)


def test_sixteen_bit_grey_keeps_its_brightness(client):
    content = build_image(image_format="PNG", mode="I;16", color=32768)

    assert store_image(client, content).getpixel((5, 5)) == pytest.approx((128, 128, 128), abs=2)


def test_transparent_logo_stays_transparent(client):
    content = build_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    assert store_image(client, content).getpixel((5, 5))[3] == 0


def test_image_over_50_megapixels_is_refused(client):
    error = upload_file(client, "avatar", build_image((8000, 7000), "PNG", mode="1", color=0)).json

    assert (error["code"], error["details"]) == ("image_too_large", {"limit": 50})


def test_heic_is_refused_with_the_accepted_types(client):
    error = upload_file(client, "avatar", b"\0\0\0\x18ftypheic\0\0\0\0mif1heic" + bytes(100), "photo.heic").json

    assert (error["code"], error["details"]) == ("unsupported_file_type", {"acceptedTypes": "JPG, PNG, WEBP"})


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"<html><script>alert(1)</script></html>", "unsupported_file_type"),
        (b'<svg xmlns="http://www.w3.org/2000/svg"/>', "unsupported_file_type"),
        (b"", "empty_file"),
        pytest.param(build_image((400, 400))[:1000], "damaged_file", id="truncated"),
    ],
)
def test_file_that_is_no_whole_image_is_refused_with_the_reason(client, content, expected_code):
    assert upload_file(client, "avatar", content, "photo.jpg").json["code"] == expected_code
