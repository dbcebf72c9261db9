"""A PDF is stored byte for byte, so that its signatures stay valid."""

from pathlib import Path
from typing import cast

from pypdf import PasswordType, PdfReader
from pypdf.generic import DictionaryObject

from ortak.errors import InvalidInputError
from ortak.media.processing.result import DamagedFileError, ProcessedFile
from ortak.media.purposes import PDF_TYPE


def process_pdf(path: Path) -> ProcessedFile:
    try:
        reader = PdfReader(path)
        needs_password = reader.is_encrypted and reader.decrypt("") == PasswordType.NOT_DECRYPTED
        # `reader.pages` would load every page.
        has_pages = needs_password or bool(cast(DictionaryObject, reader.root_object["/Pages"])["/Kids"])
    # pypdf raises built-in exceptions of many types for malformed input.
    except Exception as error:
        raise DamagedFileError(PDF_TYPE) from error
    if needs_password:
        raise InvalidInputError("password_protected_file", "The PDF cannot be opened without a password.")
    if not has_pages:
        raise DamagedFileError(PDF_TYPE)
    return ProcessedFile(path, PDF_TYPE)
