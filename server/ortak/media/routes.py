from flask import Response, request
from limits import RateLimitItemPerMinute
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from ortak.api import FILE_RESPONSE, Blueprint, Query
from ortak.claims import get_claims
from ortak.database import commit
from ortak.errors import ApiError, InvalidFieldError, NotFoundError
from ortak.media.models import Media
from ortak.media.purposes import MEGABYTE, PURPOSES
from ortak.media.schemas import DownloadQuerySchema, MediaSchema, UploadSchema
from ortak.media.services import get_downloadable_media
from ortak.media.storage import get_storage
from ortak.media.uploads import FileTooLargeError, store_upload
from ortak.media.urls import SIGNATURE_PERIOD_SECONDS
from ortak.rate_limits import consume_rate_limit

UPLOAD_LIMIT = RateLimitItemPerMinute(60)
MAX_FILE_BYTES = max(purpose.max_bytes for purpose in PURPOSES.values())
MAX_FORM_BYTES = MAX_FILE_BYTES + MEGABYTE
# A form needs two parts, and Werkzeug keeps up to 500 KB of each in memory.
MAX_PART_COUNT = 4
UPLOAD_BODY = {"requestBody": {"required": True, "content": {"multipart/form-data": {"schema": UploadSchema}}}}

blueprint = Blueprint("media", __name__)


@blueprint.operation("POST", "/media", response=MediaSchema, status=201, openapi=UPLOAD_BODY)
def upload_media() -> Media:
    """Store a file. It is deleted after a day unless a record attaches it."""
    uploader_id = int(get_claims()["sub"])
    consume_rate_limit(UPLOAD_LIMIT, "upload_media", uploader_id)
    # A slow upload must not hold a database connection.
    commit()
    form = UploadSchema().load(_read_form())
    if "file" not in request.files:
        raise InvalidFieldError("file", "invalid")
    return store_upload(uploader_id, form["purpose"], request.files["file"])


@blueprint.operation(
    "GET", "/media/<media_id>", query=DownloadQuerySchema, status=200, token="none", openapi=FILE_RESPONSE
)
def download_media(media_id: str, query: Query) -> Response:
    """The file. Private media needs the signature that its record's URL carries."""
    media = get_downloadable_media(media_id, **query)
    is_document = media.mime_type.startswith("application/")
    return _send_media(media, media.stored_name, media.mime_type, media.file_name if is_document else None)


@blueprint.operation(
    "GET", "/media/<media_id>/thumbnail", query=DownloadQuerySchema, status=200, token="none", openapi=FILE_RESPONSE
)
def download_thumbnail(media_id: str, query: Query) -> Response:
    """An image's thumbnail or a video's poster frame."""
    media = get_downloadable_media(media_id, **query)
    if media.thumbnail_mime_type is None:
        raise NotFoundError("Thumbnail", media_id)
    return _send_media(media, media.thumbnail_stored_name, media.thumbnail_mime_type, None)


def _read_form() -> dict[str, str | FileStorage]:
    request.max_content_length = MAX_FORM_BYTES
    request.max_form_parts = MAX_PART_COUNT
    try:
        return {**request.form.to_dict(), **request.files.to_dict()}
    except RequestEntityTooLarge as error:
        if (request.content_length or request.stream.tell()) >= MAX_FORM_BYTES:
            raise FileTooLargeError(MAX_FILE_BYTES) from error
        raise ApiError(
            "bad_request",
            f"The form has over {MAX_PART_COUNT} parts, or a text part over {request.max_form_memory_size} bytes.",
        ) from error


def _send_media(media: Media, stored_name: str, mime_type: str, download_name: str | None) -> Response:
    commit()
    response = get_storage().send(stored_name, mime_type=mime_type, download_name=download_name)
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Cache-Control"] = (
        "public, max-age=86400" if media.is_public else f"private, max-age={SIGNATURE_PERIOD_SECONDS}"
    )
    return response
