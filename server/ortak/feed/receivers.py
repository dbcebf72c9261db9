from sqlalchemy import update

from ortak.clock import get_utc_now
from ortak.database import db
from ortak.feed.access import get_readable_post
from ortak.feed.models import Post
from ortak.organisations.models import Organisation
from ortak.organisations.signals import organisation_hidden
from ortak.translation.sources import Source, register_source
from ortak.users.current import Caller


@register_source("post")
def load_post_source(reader: Caller, post_id: int) -> Source:
    post = get_readable_post(reader, post_id)
    return Source(post.source_lang, {"text": post.text})


@organisation_hidden.connect
def expire_organisation_posts(organisation: Organisation) -> None:
    """Hide all posts in one statement. The task that deletes expired stories deletes them too."""
    db.session.execute(update(Post).filter_by(organisation_id=organisation.id).values(expires_at=get_utc_now()))
