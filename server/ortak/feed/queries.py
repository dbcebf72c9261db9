"""The pages of Discover and of an organisation."""

from sqlalchemy import CompoundSelect, bindparam, null, select, union_all

from ortak.database import run_statement
from ortak.feed.access import load_readable_posts
from ortak.feed.streams import (
    AUTHOR_STREAM,
    ORGANISATION_PUBLIC_STREAM,
    ORGANISATION_SECTOR_STREAM,
    ORGANISATION_STREAM,
    SECTOR_STREAM,
    read_streams,
)
from ortak.organisations.access import get_role, get_visible_organisation, list_organisation_ids
from ortak.organisations.models import Membership
from ortak.pagination import Page
from ortak.rows import Row
from ortak.users.current import Caller
from ortak.users.models import UserSector

# A row holds either a sector that the member follows or an organisation that they belong to.
SELECT_FOLLOWED: CompoundSelect[str | None, int | None] = union_all(
    select(UserSector.sector, null()).where(UserSector.user_id == bindparam("user_id")),
    select(null(), Membership.organisation_id).where(Membership.user_id == bindparam("user_id")),
)


def list_posts(
    reader: Caller,
    *,
    sector: str | None,
    organisation_id: int | None,
    only_videos: bool,
    before_id: int | None,
    cursor: str | None,
    limit: int,
) -> Page[Row]:
    """Return a page of posts. Those that `reader` may not read are dropped, so it can be short and have a cursor."""
    if organisation_id is not None:
        streams = [_get_organisation_stream(reader, organisation_id)]
    elif sector is not None:
        streams = _list_sector_streams(reader, sector)
    else:
        streams = _list_followed_streams(reader)
    page = read_streams("videos" if only_videos else "posts", streams, limit=limit, cursor=cursor, before_id=before_id)
    return Page(load_readable_posts(reader, page.items), page.next_cursor)


def _list_followed_streams(reader: Caller) -> list[str]:
    return [AUTHOR_STREAM.format(author_id=reader.id)] + [
        SECTOR_STREAM.format(sector=sector) if sector else ORGANISATION_STREAM.format(organisation_id=organisation_id)
        for sector, organisation_id in run_statement(SELECT_FOLLOWED, {"user_id": reader.id})
    ]


def _list_sector_streams(reader: Caller, sector: str) -> list[str]:
    return [SECTOR_STREAM.format(sector=sector)] + [
        ORGANISATION_SECTOR_STREAM.format(organisation_id=organisation_id, sector=sector)
        for organisation_id in list_organisation_ids(reader.id)
    ]


def _get_organisation_stream(reader: Caller, organisation_id: int) -> str:
    if get_role(organisation_id, reader.id):
        return ORGANISATION_STREAM.format(organisation_id=organisation_id)
    get_visible_organisation(reader, organisation_id)
    return ORGANISATION_PUBLIC_STREAM.format(organisation_id=organisation_id)
