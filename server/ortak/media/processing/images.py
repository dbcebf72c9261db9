"""Images are stored upright, in sRGB, without metadata and at most 1600 px long, with a thumbnail."""

from contextlib import suppress
from dataclasses import replace
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageCms, ImageOps

from ortak.errors import InvalidInputError
from ortak.media.processing.result import DamagedFileError, ProcessedFile

MAX_MEGAPIXELS = 50
MAX_SIDE = 1600
THUMBNAIL_SIDE = 480
JPEG_QUALITY = 85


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
    except (OSError, SyntaxError, ValueError) as error:
        raise DamagedFileError(mime_type) from error
    stored = save_image(image, path.with_name("image"), MAX_SIDE)
    return replace(stored, thumbnail=save_image(image, path.with_name("thumbnail"), THUMBNAIL_SIDE))


def save_image(image: Image.Image, path: Path, max_side: int) -> ProcessedFile:
    """Write `image` without metadata: as PNG if it has transparency, otherwise as JPEG."""
    resized = image.copy()
    resized.thumbnail((max_side, max_side))
    resized.info = {}
    image_format = "PNG" if resized.mode == "RGBA" else "JPEG"
    resized.save(path, image_format, quality=JPEG_QUALITY)
    return ProcessedFile(path, Image.MIME[image_format], resized.width, resized.height)


def _decode_image(source: Image.Image) -> Image.Image:
    scale = min(1, MAX_SIDE / max(source.size))
    # A JPEG is decoded at the smallest scale that still covers the stored size.
    source.draft(None, (max(1, int(source.width * scale)), max(1, int(source.height * scale))))
    image = ImageOps.exif_transpose(source)
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    if image.has_transparency_data and image.convert("RGBA").getchannel("A").getextrema() != (255, 255):
        return image.convert("RGBA")
    profile = source.info.get("icc_profile")
    if profile and image.mode in ("RGB", "CMYK"):
        # Viewers ignore a damaged profile, so it is no reason to refuse the image.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            return ImageCms.profileToProfile(image, BytesIO(profile), srgb_profile, outputMode="RGB") or image
    return image.convert("RGB")
