from typing import Any

from marshmallow import fields, validate

from ortak.fields import Choice
from ortak.media.purposes import PURPOSES
from ortak.media.urls import build_public_url
from ortak.schemas import RequestSchema, ResponseSchema


class MediaIdField(fields.String):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Regexp(r"^[0-9a-f]{32}$"), **kwargs)


class PublicUrl(fields.Field[str]):
    """The URL of the public media whose id is in the attribute `attribute`."""

    def __init__(self, attribute: str, *, thumbnail: bool = False) -> None:
        super().__init__(attribute=attribute, allow_none=True, metadata={"type": "string"})
        self.thumbnail = thumbnail

    def _serialize(self, value: str | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else build_public_url(value, thumbnail=self.thumbnail)


class MediaSchema(ResponseSchema):
    """Issues a signed URL for private media, so it is dumped only for a reader of the owning record."""

    id = fields.String()
    url = fields.String()
    thumbnail_url = fields.String(allow_none=True)
    file_name = fields.String()
    mime_type = fields.String()
    size = fields.Integer()
    width = fields.Integer(allow_none=True)
    height = fields.Integer(allow_none=True)
    duration_seconds = fields.Float(allow_none=True)


class UploadSchema(RequestSchema):
    purpose = Choice(list(PURPOSES), required=True)
    file = fields.Raw(required=True, metadata={"type": "string", "format": "binary"})


class DownloadQuerySchema(RequestSchema):
    expires = fields.Integer(load_default=0)
    signature = fields.String(load_default="")
