from datetime import datetime
from typing import Annotated

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column
from werkzeug.utils import secure_filename

from ortak.database import BINARY_COLLATION, Code, CreationTime, Model
from ortak.media.urls import build_public_url, build_signed_url
from ortak.rows import pack_row

MAX_FILE_NAME_LENGTH = 255

MediaId = Annotated[str, mapped_column(String(32, collation=BINARY_COLLATION), ForeignKey("media.id"))]


class Media(Model):
    """An uploaded file. Its id is 128 random bits, so a public URL is built from the id without a join."""

    __tablename__ = "media"
    __table_args__ = (CheckConstraint("reference_count >= 0", name="reference_count"),)

    id: Mapped[Code] = mapped_column(primary_key=True)
    # No foreign key: users refer to media, and a company's files outlive the member who uploaded them.
    uploader_id: Mapped[int | None] = mapped_column(BigInteger, index=True)
    purpose: Mapped[Code]
    is_public: Mapped[bool]
    file_name: Mapped[str] = mapped_column(String(MAX_FILE_NAME_LENGTH))
    mime_type: Mapped[str] = mapped_column(String(100))
    size: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_seconds: Mapped[float | None]
    thumbnail_mime_type: Mapped[Code | None]
    reference_count: Mapped[int] = mapped_column(default=0)
    # Set only while no record refers to the file.
    delete_after: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[CreationTime]

    @property
    def stored_name(self) -> str:
        return secure_filename(self.id)

    @property
    def thumbnail_stored_name(self) -> str:
        return f"{self.stored_name}.thumbnail"

    @property
    def url(self) -> str:
        return _build_url(self, thumbnail=False)

    @property
    def thumbnail_url(self) -> str | None:
        return _build_url(self, thumbnail=True) if self.thumbnail_mime_type else None


def _build_url(media: Media, *, thumbnail: bool) -> str:
    build_url = build_public_url if media.is_public else build_signed_url
    return build_url(media.id, thumbnail=thumbnail)


# What MediaSchema reads.
MEDIA_COLUMNS = (
    Media.is_public,
    Media.file_name,
    Media.mime_type,
    Media.size,
    Media.width,
    Media.height,
    Media.duration_seconds,
    Media.thumbnail_mime_type,
)
MEDIA_ROW = pack_row(Media.id, *MEDIA_COLUMNS)
