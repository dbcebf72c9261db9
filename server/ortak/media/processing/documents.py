"""PDF and Office documents, which are stored byte for byte so that their signatures stay valid."""

import zipfile
from pathlib import Path

from pypdf import PasswordType, PdfReader

from ortak.errors import InvalidInputError
from ortak.media.processing.result import DamagedFileError, ProcessedFile
from ortak.media.purposes import DOCX_TYPE, PDF_TYPE, XLSX_TYPE

OFFICE_TYPE_BY_MAIN_PART = {"word/document.xml": DOCX_TYPE, "xl/workbook.xml": XLSX_TYPE}


def detect_office_type(path: Path) -> str | None:
    try:
        with zipfile.ZipFile(path) as archive:
            part_names = set(archive.namelist())
    except (zipfile.BadZipFile, NotImplementedError, ValueError):
        return None
    return next((mime_type for part, mime_type in OFFICE_TYPE_BY_MAIN_PART.items() if part in part_names), None)


def process_pdf(path: Path) -> ProcessedFile:
    try:
        reader = PdfReader(path)
        needs_password = reader.is_encrypted and reader.decrypt("") == PasswordType.NOT_DECRYPTED
        has_pages = needs_password or len(reader.pages) > 0
    # pypdf raises built-in exceptions of many types for malformed input.
    except Exception as error:
        raise DamagedFileError(PDF_TYPE) from error
    if needs_password:
        raise InvalidInputError("password_protected_file", "The PDF cannot be opened without a password.")
    if not has_pages:
        raise DamagedFileError(PDF_TYPE)
    return ProcessedFile(path, PDF_TYPE)
