"""References from records to media. A file is deleted once no record refers to it."""

from collections import Counter
from collections.abc import Iterable, Sequence

from sqlalchemy import bindparam, select

from ortak.clock import get_utc_now
from ortak.database import db, get_record
from ortak.errors import ForbiddenError, InvalidInputError, NotFoundError
from ortak.media.models import Media
from ortak.media.storage import get_storage
from ortak.media.urls import is_signature_valid

LOCK_MEDIA = (
    select(Media)
    .where(Media.id.in_(bindparam("media_ids")))
    .with_for_update()
    .execution_options(populate_existing=True)
)


def attach_media(uploader_id: int, media_ids: Sequence[str], *purposes: str) -> list[Media]:
    """Count a new reference to each of `media_ids`, which `uploader_id` uploaded for one of `purposes`.

    Returns the media in the order of `media_ids`.
    """
    media_by_id = {media.id: media for media in _lock_media(media_ids)}
    for media_id in media_ids:
        media = media_by_id.get(media_id)
        if media is None or media.uploader_id != uploader_id or media.purpose not in purposes or _is_expired(media):
            raise InvalidInputError(
                "media_not_found", f"Media {media_id} is not the caller's upload for {' or '.join(purposes)}."
            )
        _add_reference(media)
    return [media_by_id[media_id] for media_id in media_ids]


def retain_media(media_ids: Iterable[str | None]) -> None:
    """Count a reference from a copy of a record that already refers to `media_ids`."""
    for media in _lock_media(media_ids):
        _add_reference(media)


def release_media(media_ids: Iterable[str | None]) -> None:
    """Drop one reference per item of `media_ids`, which can name a file several times; None is ignored."""
    count_by_id = Counter(media_ids)
    for media in _lock_media(count_by_id):
        media.reference_count -= count_by_id[media.id]
        if media.reference_count == 0:
            media.delete_after = get_utc_now()


def replace_media(
    uploader_id: int, old_ids: Sequence[str | None], new_ids: Sequence[str | None], *purposes: str
) -> None:
    """Update the references of an edited record. Media that it keeps may come from another uploader."""
    attach_media(uploader_id, [media_id for media_id in new_ids if media_id and media_id not in old_ids], *purposes)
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
    for media in _lock_media(media_ids):
        media.uploader_id = None
        if media.reference_count == 0:
            media.delete_after = get_utc_now()
    return len(media_ids)


def _lock_media(media_ids: Iterable[str | None]) -> Sequence[Media]:
    present_ids = [media_id for media_id in media_ids if media_id]
    if not present_ids:
        return []
    return db.session.scalars(LOCK_MEDIA, {"media_ids": present_ids}).all()


def _add_reference(media: Media) -> None:
    media.reference_count += 1
    media.delete_after = None


def _is_expired(media: Media) -> bool:
    return media.delete_after is not None and media.delete_after <= get_utc_now()
