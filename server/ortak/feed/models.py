from datetime import datetime
from typing import Annotated

from sqlalchemy import JSON, BigInteger, CheckConstraint, ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ortak.database import BINARY_COLLATION, ClientId, Code, CreationTime, LongText, Model, PrimaryKey
from ortak.media.models import MediaId
from ortak.organisations.models import Organisation, OrganisationId
from ortak.users.models import User, UserId

POST_KINDS = ("post", "story", "video")
# With this many open reports, only its author sees a post.
REPORT_THRESHOLD = 3

PostId = Annotated[int, mapped_column(BigInteger, ForeignKey("posts.id", ondelete="CASCADE"))]


class PostAttachment(Model):
    __tablename__ = "post_attachments"

    post_id: Mapped[PostId] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    media_id: Mapped[MediaId]


class Post(Model):
    """A post, a short video or a story. It is never edited, and removing it deletes the row."""

    __tablename__ = "posts"
    __table_args__ = (
        UniqueConstraint("author_id", "client_id"),
        CheckConstraint("is_public OR organisation_id IS NOT NULL", name="audience"),
    )

    id: Mapped[PrimaryKey]
    author_id: Mapped[UserId]
    client_id: Mapped[ClientId]
    organisation_id: Mapped[OrganisationId | None]
    # False for a post that only the members of its organisation may read.
    is_public: Mapped[bool] = mapped_column(default=True)
    kind: Mapped[Code]
    text: Mapped[LongText]
    source_lang: Mapped[Code]
    # For display only. Feeds select by sector through FeedEntry.
    sectors: Mapped[list[str]] = mapped_column(JSON)
    # Open reports from distinct members, maintained by the reports domain.
    report_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    # Set on a story, and on the posts of an organisation that closed.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)

    author: Mapped[User] = relationship()
    organisation: Mapped[Organisation | None] = relationship()
    attachments: Mapped[list[PostAttachment]] = relationship(
        cascade="all, delete-orphan", order_by=PostAttachment.position
    )

    @property
    def is_under_review(self) -> bool:
        return self.report_count >= REPORT_THRESHOLD


class FeedEntry(Model):
    """Lists a post in one stream of one feed, so that the newest posts of a stream are a primary key range."""

    __tablename__ = "feed_entries"

    feed: Mapped[Code] = mapped_column(primary_key=True)
    stream: Mapped[str] = mapped_column(String(64, collation=BINARY_COLLATION), primary_key=True)
    post_id: Mapped[PostId] = mapped_column(primary_key=True)


class StoryView(Model):
    __tablename__ = "story_views"

    viewer_id: Mapped[UserId] = mapped_column(primary_key=True)
    post_id: Mapped[PostId] = mapped_column(primary_key=True)
