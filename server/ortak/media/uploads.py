import secrets
from datetime import timedelta
from pathlib import Path, PureWindowsPath
from tempfile import TemporaryDirectory
from urllib.parse import unquote

from werkzeug.datastructures import FileStorage

from ortak.clock import get_utc_now
from ortak.database import commit, db
from ortak.errors import InvalidInputError
from ortak.fields import clean_line
from ortak.media.models import MAX_FILE_NAME_LENGTH, Media
from ortak.media.processing.dispatch import process_upload
from ortak.media.purposes import EXTENSIONS_BY_MIME_TYPE, MEGABYTE, PURPOSES, Purpose
from ortak.media.storage import get_storage

UNATTACHED_LIFETIME = timedelta(days=1)
KNOWN_EXTENSIONS = {extension for extensions in EXTENSIONS_BY_MIME_TYPE.values() for extension in extensions}


class FileTooLargeError(InvalidInputError):
    status = 413

    def __init__(self, max_bytes: int) -> None:
        limit = max_bytes // MEGABYTE
        super().__init__("file_too_large", f"The file exceeds {limit} MB.", details={"limit": limit})


def store_upload(uploader_id: int, purpose_name: str, file: FileStorage) -> Media:
    purpose = PURPOSES[purpose_name]
    with TemporaryDirectory() as temporary_directory:
        path = Path(temporary_directory, "upload")
        file.save(path)
        _check_size(path.stat().st_size, purpose)
        processed = process_upload(path, purpose)
        media = Media(
            id=secrets.token_hex(16),
            uploader_id=uploader_id,
            purpose=purpose_name,
            is_public=purpose.is_public,
            file_name=_build_display_name(file.filename or "", processed.mime_type),
            mime_type=processed.mime_type,
            size=processed.path.stat().st_size,
            width=processed.width,
            height=processed.height,
            duration_seconds=processed.duration_seconds,
            thumbnail_mime_type=processed.thumbnail.mime_type if processed.thumbnail else None,
            delete_after=get_utc_now() + UNATTACHED_LIFETIME,
        )
        # The row is committed first, so the clean-up task also finds the files of an interrupted upload.
        db.session.add(media)
        commit()
        get_storage().save(media.stored_name, processed.path)
        if processed.thumbnail:
            get_storage().save(media.thumbnail_stored_name, processed.thumbnail.path)
    return media


def _check_size(size: int, purpose: Purpose) -> None:
    if size == 0:
        raise InvalidInputError("empty_file", "The file has 0 bytes.")
    if size > purpose.max_bytes:
        raise FileTooLargeError(purpose.max_bytes)


def _build_display_name(original_name: str, mime_type: str) -> str:
    """Return the member's own file name, ending in an extension that matches the stored content."""
    # React Native percent-encodes the name. A Windows path treats both kinds of slash as separators.
    path = PureWindowsPath(clean_line(unquote(original_name)))
    extensions = EXTENSIONS_BY_MIME_TYPE[mime_type]
    stem = path.stem if path.suffix.lower() in KNOWN_EXTENSIONS else path.name
    extension = path.suffix if path.suffix.lower() in extensions else extensions[0]
    return (stem or "file")[: MAX_FILE_NAME_LENGTH - len(extension)] + extension
