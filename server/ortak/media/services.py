"""References from records to media. A file is deleted once no record refers to it."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from typing import Any

from sqlalchemy import Update, bindparam, case, or_, select, update

from ortak.clock import get_utc_now
from ortak.database import db, get_record, run_statement
from ortak.errors import ForbiddenError, InvalidInputError, NotFoundError
from ortak.media.models import Media
from ortak.media.storage import get_storage
from ortak.media.urls import is_signature_valid

UPDATE_MEDIA = update(Media).where(Media.id.in_(bindparam("media_ids")))
RETAIN_MEDIA = UPDATE_MEDIA.values(reference_count=Media.reference_count + bindparam("count"), delete_after=None)
ATTACH_MEDIA = RETAIN_MEDIA.where(
    Media.uploader_id == bindparam("caller_id"),
    Media.purpose == bindparam("expected_purpose"),
    or_(Media.delete_after.is_(None), Media.delete_after > bindparam("now")),
)
ATTACH_UNUSED_MEDIA = ATTACH_MEDIA.where(Media.reference_count == 0).values(is_public=bindparam("new_is_public"))
# MySQL assigns from left to right, so the condition reads the former count.
RELEASE_MEDIA = UPDATE_MEDIA.ordered_values(
    (
        Media.delete_after,
        case((Media.reference_count == bindparam("count"), bindparam("now")), else_=Media.delete_after),
    ),
    (Media.reference_count, Media.reference_count - bindparam("count")),
)


def attach_media(uploader_id: int, media_ids: Sequence[str], purpose: str) -> None:
    """Count a new reference to each of `media_ids`, which `uploader_id` uploaded for `purpose`."""
    _attach_uploads(ATTACH_MEDIA, uploader_id, media_ids, purpose)


def attach_unused_media(uploader_id: int, media_ids: Sequence[str], purpose: str, *, is_public: bool) -> None:
    """Attach files that no other record refers to, and set whether their URLs are permanent or signed."""
    _attach_uploads(ATTACH_UNUSED_MEDIA, uploader_id, media_ids, purpose, new_is_public=is_public)


def retain_media(media_ids: Iterable[str | None]) -> None:
    """Count a reference from a copy of a record that already refers to `media_ids`."""
    _update_references(RETAIN_MEDIA, media_ids)


def release_media(media_ids: Iterable[str | None]) -> None:
    """Drop one reference per item of `media_ids`, which can name a file several times."""
    _update_references(RELEASE_MEDIA, media_ids)


def replace_media(uploader_id: int, old_ids: Sequence[str | None], new_ids: Sequence[str | None], purpose: str) -> None:
    """Update the references of an edited record. Media that it keeps may come from another uploader."""
    attach_media(uploader_id, [media_id for media_id in new_ids if media_id and media_id not in old_ids], purpose)
    release_media(media_id for media_id in old_ids if media_id not in new_ids)


def get_downloadable_media(media_id: str, *, expires: int, signature: str) -> Media:
    media = get_record(Media, media_id)
    if _is_expired(media):
        raise NotFoundError("Media", media_id)
    if not media.is_public and not is_signature_valid(media_id, expires, signature):
        raise ForbiddenError("link_expired", "The URL's signature is missing, wrong or expired.")
    return media


def delete_expired_media(batch_size: int) -> int:
    """Delete up to `batch_size` unreferenced files with their rows, and return how many."""
    statement = select(Media).where(Media.delete_after <= get_utc_now()).limit(batch_size)
    expired_media = db.session.scalars(statement.with_for_update(skip_locked=True)).all()
    for media in expired_media:
        db.session.delete(media)
    # A foreign key that still refers to a row fails here, before any file is lost.
    db.session.flush()
    for media in expired_media:
        get_storage().delete(media.stored_name)
        get_storage().delete(media.thumbnail_stored_name)
    return len(expired_media)


def purge_uploads(user_id: int, batch_size: int) -> int:
    """Erase the uploader of up to `batch_size` files, expire those that no record refers to, and return how many."""
    media_ids = db.session.scalars(select(Media.id).filter_by(uploader_id=user_id).limit(batch_size)).all()
    statement = select(Media).where(Media.id.in_(media_ids)).with_for_update()
    for media in db.session.scalars(statement.execution_options(populate_existing=True)):
        media.uploader_id = None
        if media.reference_count == 0:
            media.delete_after = get_utc_now()
    return len(media_ids)


def _attach_uploads(
    statement: Update, uploader_id: int, media_ids: Sequence[str], purpose: str, **parameters: Any
) -> None:
    row_count = _update_references(statement, media_ids, caller_id=uploader_id, expected_purpose=purpose, **parameters)
    if row_count != len(set(media_ids)):
        message = f"Not all of the media {', '.join(media_ids)} are the caller's available uploads for {purpose}."
        raise InvalidInputError("media_not_found", message)


def _update_references(statement: Update, media_ids: Iterable[str | None], **parameters: Any) -> int:
    """Run `statement` with the `count` of each file in `media_ids`, ignoring None. Return how many files it matched."""
    ids_by_count = defaultdict(list)
    for media_id, count in Counter(filter(None, media_ids)).items():
        ids_by_count[count].append(media_id)
    return sum(
        run_statement(statement, {"media_ids": ids, "count": count, "now": get_utc_now(), **parameters}).rowcount
        for count, ids in ids_by_count.items()
    )


def _is_expired(media: Media) -> bool:
    return media.delete_after is not None and media.delete_after <= get_utc_now()
