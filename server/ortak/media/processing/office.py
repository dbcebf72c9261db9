"""A DOCX or XLSX file is recognised by its main part, and stored byte for byte."""

import zipfile
from pathlib import Path

from ortak.media.processing.result import ProcessedFile
from ortak.media.purposes import DOCX_TYPE, XLSX_TYPE

MIME_TYPE_BY_MAIN_PART = {"word/document.xml": DOCX_TYPE, "xl/workbook.xml": XLSX_TYPE}


def process_office_document(path: Path) -> ProcessedFile | None:
    try:
        with zipfile.ZipFile(path) as archive:
            part_names = archive.namelist()
    except (zipfile.BadZipFile, NotImplementedError, ValueError):
        return None
    for main_part, mime_type in MIME_TYPE_BY_MAIN_PART.items():
        if main_part in part_names:
            return ProcessedFile(path, mime_type)
    return None
