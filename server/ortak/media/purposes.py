"""What may be uploaded for each purpose, and who may download it."""

from dataclasses import dataclass
from typing import Any

MEGABYTE = 1024 * 1024

PDF_TYPE = "application/pdf"
DOCX_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
IMAGE_TYPES = ("image/jpeg", "image/png", "image/webp")
VIDEO_TYPES = ("video/mp4", "video/quicktime")
AUDIO_TYPES = ("audio/mp4",)
SCAN_TYPES = (PDF_TYPE, *IMAGE_TYPES)
DOCUMENT_TYPES = (*SCAN_TYPES, DOCX_TYPE, XLSX_TYPE)

EXTENSIONS_BY_MIME_TYPE = {
    "image/jpeg": (".jpg", ".jpeg"),
    "image/png": (".png",),
    "image/webp": (".webp",),
    "video/mp4": (".mp4",),
    "video/quicktime": (".mov",),
    "audio/mp4": (".m4a",),
    PDF_TYPE: (".pdf",),
    DOCX_TYPE: (".docx",),
    XLSX_TYPE: (".xlsx",),
}


@dataclass(frozen=True)
class Purpose:
    mime_types: tuple[str, ...]
    is_public: bool = False
    max_bytes: int = 10 * MEGABYTE
    max_duration_seconds: int | None = None


PURPOSES = {
    "avatar": Purpose(IMAGE_TYPES, is_public=True),
    "logo": Purpose(IMAGE_TYPES, is_public=True),
    "cover": Purpose(IMAGE_TYPES, is_public=True),
    "product_photo": Purpose(IMAGE_TYPES, is_public=True),
    "request_attachment": Purpose(DOCUMENT_TYPES),
    "verification_document": Purpose(SCAN_TYPES),
    "certificate": Purpose(SCAN_TYPES),
    "message_image": Purpose(IMAGE_TYPES),
    "message_file": Purpose(DOCUMENT_TYPES),
    "voice_note": Purpose(AUDIO_TYPES, max_duration_seconds=300),
    "post_photo": Purpose(IMAGE_TYPES),
    "post_video": Purpose(VIDEO_TYPES, max_bytes=100 * MEGABYTE, max_duration_seconds=60),
}


def describe_purposes() -> dict[str, Any]:
    """Return the limits that the app checks before it uploads."""
    return {
        name: {
            "mimeTypes": purpose.mime_types,
            "maxBytes": purpose.max_bytes,
            "maxDurationSeconds": purpose.max_duration_seconds,
        }
        for name, purpose in PURPOSES.items()
    }
