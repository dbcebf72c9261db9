from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from io import BytesIO

import time_machine
from werkzeug.datastructures import FileStorage

from dev.config import PROJECT_DIRECTORY
from ortak.companies.models import Company
from ortak.database import commit
from ortak.feed.models import Post
from ortak.media.uploads import store_upload
from ortak.organisations.models import Organisation
from ortak.products.models import Product
from ortak.trade.models import Offer
from ortak.users.models import User

DEMO_MEDIA_DIRECTORY = PROJECT_DIRECTORY / "dev" / "demo_media"


@dataclass
class SeedContext:
    """The records that earlier seeders created, by key."""

    members: dict[str, User] = field(default_factory=dict)
    companies: dict[str, Company] = field(default_factory=dict)
    products: dict[str, Product] = field(default_factory=dict)
    organisations: dict[str, Organisation] = field(default_factory=dict)
    posts: dict[str, Post] = field(default_factory=dict)
    # By "<request key>/<supplier key>", such as "denim/elif".
    offers: dict[str, Offer] = field(default_factory=dict)


def upload_demo_file(uploader: User, purpose: str, file_name: str, content: bytes | None = None) -> str:
    """Upload `content`, or the file of that name in dev/demo_media, and return its media id."""
    stream = BytesIO(content or (DEMO_MEDIA_DIRECTORY / file_name).read_bytes())
    return store_upload(uploader.id, purpose, FileStorage(stream, file_name)).id


@contextmanager
def backdate(*, days: float = 0, hours: float = 0, minutes: float = 0) -> Iterator[None]:
    """Run and commit the block with the clock set back, so that the demo has a history."""
    with time_machine.travel(datetime.now(UTC) - timedelta(days=days, hours=hours, minutes=minutes)):
        yield
        commit()
