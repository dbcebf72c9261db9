"""Images are stored upright, in sRGB, without metadata and at most 1600 px long, with a thumbnail."""

from contextlib import suppress
from dataclasses import replace
from io import BytesIO
from pathlib import Path

from PIL import ExifTags, Image, ImageCms

from ortak.errors import InvalidInputError
from ortak.media.processing.result import DamagedFileError, ProcessedFile

MAX_MEGAPIXELS = 50
MAX_SIDE = 1600
THUMBNAIL_SIDE = 480
JPEG_QUALITY = 85
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def process_image(path: Path, mime_type: str) -> ProcessedFile:
    try:
        with Image.open(path, formats=("JPEG", "PNG", "WEBP")) as source:
            if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
                raise Image.DecompressionBombError
            image = _decode_image(source)
    except Image.DecompressionBombError as error:
        raise InvalidInputError(
            "image_too_large", f"The image exceeds {MAX_MEGAPIXELS} megapixels.", details={"limit": MAX_MEGAPIXELS}
        ) from error
    # Pillow raises built-in exceptions of many types for malformed input.
    except Exception as error:
        raise DamagedFileError(mime_type) from error
    stored = save_image(image, path.with_name("image"), MAX_SIDE)
    return replace(stored, thumbnail=save_image(image, path.with_name("thumbnail"), THUMBNAIL_SIDE))


def save_image(image: Image.Image, path: Path, max_side: int) -> ProcessedFile:
    """Write `image` without metadata: as PNG if it has transparency, otherwise as JPEG."""
    resized = image.resize(_fit_size(image, max_side), reducing_gap=2.0)
    resized.info = {}
    image_format = "PNG" if resized.mode == "RGBA" else "JPEG"
    resized.save(path, image_format, quality=JPEG_QUALITY)
    return ProcessedFile(path, Image.MIME[image_format], resized.width, resized.height)


def _decode_image(source: Image.Image) -> Image.Image:
    """Return `source` upright and within MAX_SIDE. It is reduced first, because each later step copies it."""
    size = _fit_size(source, MAX_SIDE)
    # A JPEG is decoded at the smallest scale that still covers the stored size.
    source.draft(None, size)
    image = _convert_for_resizing(source).resize(size, reducing_gap=2.0)
    # `ImageOps.exif_transpose` also rewrites the EXIF block, and fails on any tag whose type is wrong.
    transposition = TRANSPOSITION_BY_ORIENTATION.get(source.getexif().get(ExifTags.Base.Orientation, 1))
    upright_image = image if transposition is None else image.transpose(transposition)
    return _convert_to_srgb(upright_image, source.info.get("icc_profile"))


def _convert_for_resizing(image: Image.Image) -> Image.Image:
    """Return `image` in a mode whose pixels can be averaged, with any transparency as an alpha channel."""
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    if image.has_transparency_data:
        return image if image.mode == "RGBA" else image.convert("RGBA")
    return image if image.mode in ("L", "RGB", "CMYK") else image.convert("RGB")


def _convert_to_srgb(image: Image.Image, profile: bytes | None) -> Image.Image:
    if image.mode == "RGBA" and image.getchannel("A").getextrema() != (255, 255):
        return image
    if profile and image.mode in ("RGB", "CMYK"):
        # Viewers ignore a damaged profile, so it is no reason to refuse the image.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            return ImageCms.profileToProfile(image, BytesIO(profile), srgb_profile, outputMode="RGB") or image
    return image.convert("RGB")


def _fit_size(image: Image.Image, max_side: int) -> tuple[int, int]:
    """Return the size within `max_side`. `Image.thumbnail` rounds the short side of a narrow image to 0."""
    scale = min(1, max_side / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))
