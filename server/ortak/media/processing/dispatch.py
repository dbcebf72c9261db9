"""Checks an upload by its content and converts it to its stored form.

The work runs in a child process, so that neither its libraries nor a decoded file occupy the worker's memory.
"""

from pathlib import Path

import filetype

from ortak.errors import InvalidInputError
from ortak.media.processing.result import ProcessedFile
from ortak.media.purposes import (
    AUDIO_TYPES,
    DOCUMENT_TYPES,
    EXTENSIONS_BY_MIME_TYPE,
    IMAGE_TYPES,
    PDF_TYPE,
    VIDEO_TYPES,
    Purpose,
)
from ortak.processes import run_in_process


def process_upload(path: Path, purpose: Purpose) -> ProcessedFile:
    """Return the stored form of the file at `path`, written beside it, or raise InvalidInputError."""
    processed = _process_by_content(path, purpose)
    if processed is None:
        accepted_types = ", ".join(
            EXTENSIONS_BY_MIME_TYPE[mime_type][0][1:].upper() for mime_type in purpose.mime_types
        )
        raise InvalidInputError(
            "unsupported_file_type",
            f"The file's content is none of the accepted types: {accepted_types}.",
            details={"acceptedTypes": accepted_types},
        )
    return processed


def _process_by_content(path: Path, purpose: Purpose) -> ProcessedFile | None:
    # MP4, MOV and M4A are one container format with many brands, so the demuxer decides for them.
    if purpose.mime_types == VIDEO_TYPES:
        return _run_processor("recordings:process_video", path, purpose)
    if purpose.mime_types == AUDIO_TYPES:
        return _run_processor("recordings:process_audio", path, purpose)
    mime_type = filetype.guess_mime(path)
    if mime_type in IMAGE_TYPES:
        return _run_processor("images:process_image", path, mime_type)
    if mime_type == PDF_TYPE and mime_type in purpose.mime_types:
        return _run_processor("pdf:process_pdf", path)
    if purpose.mime_types == DOCUMENT_TYPES:
        return _run_processor("office:process_office_document", path)
    return None


def _run_processor(name: str, *args: object) -> ProcessedFile | None:
    processed: ProcessedFile | None = run_in_process(f"ortak.media.processing.{name}", *args)
    return processed
