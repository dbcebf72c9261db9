from dataclasses import dataclass
from pathlib import Path

from ortak.errors import InvalidInputError


@dataclass(frozen=True)
class ProcessedFile:
    """An upload in the form in which it is stored."""

    path: Path
    mime_type: str
    width: int | None = None
    height: int | None = None
    duration_seconds: float | None = None
    thumbnail: "ProcessedFile | None" = None


class DamagedFileError(InvalidInputError):
    def __init__(self, mime_type: str) -> None:
        super().__init__("damaged_file", f"The file is not a complete, readable {mime_type} file.")
