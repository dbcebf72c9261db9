"""Checks an upload by its content and converts it to its stored form."""

from pathlib import Path

import filetype

from ortak.errors import InvalidInputError
from ortak.media.processing.documents import detect_office_type, process_pdf
from ortak.media.processing.images import process_image
from ortak.media.processing.result import ProcessedFile
from ortak.media.purposes import AUDIO_TYPES, EXTENSIONS_BY_MIME_TYPE, IMAGE_TYPES, PDF_TYPE, VIDEO_TYPES, Purpose
from ortak.processes import run_in_process
from ortak.threads import run_in_thread

# MP4, MOV and M4A are one container format with many brands, so the demuxer decides for them.
RECORDING_FUNCTION_BY_MIME_TYPES: dict[tuple[str, ...], str] = {
    VIDEO_TYPES: "ortak.media.processing.recordings:process_video",
    AUDIO_TYPES: "ortak.media.processing.recordings:process_audio",
}


def process_upload(path: Path, purpose: Purpose) -> ProcessedFile:
    """Return the stored form of the file at `path`, written beside it, or raise InvalidInputError."""
    processed: ProcessedFile | None
    if function_name := RECORDING_FUNCTION_BY_MIME_TYPES.get(purpose.mime_types):
        processed = run_in_process(function_name, path, purpose)
    else:
        processed = run_in_thread(_process_by_content, path, purpose)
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
    mime_type = detect_office_type(path) or filetype.guess_mime(path)
    if mime_type not in purpose.mime_types:
        return None
    if mime_type in IMAGE_TYPES:
        return process_image(path, mime_type)
    if mime_type == PDF_TYPE:
        return process_pdf(path)
    return ProcessedFile(path, mime_type)
