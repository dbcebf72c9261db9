from typing import Annotated, Any

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ortak.database import ClientId, Code, CreationTime, Model, PrimaryKey
from ortak.media.models import Media, MediaId
from ortak.users.models import UserId

MEDIA_PURPOSE_BY_TYPE = {"image": "message_image", "file": "message_file", "audio": "voice_note"}
CARD_TYPES = ("product", "offer")
SENDABLE_TYPES = ("text", *MEDIA_PURPOSE_BY_TYPE, *CARD_TYPES)
MESSAGE_TYPES = (*SENDABLE_TYPES, "call")
CALL_KINDS = ("voice", "video")
CALL_OUTCOMES = ("ended", "missed", "declined")

ConversationId = Annotated[int, mapped_column(BigInteger, ForeignKey("conversations.id"))]


class Conversation(Model):
    """A pair of members. Every write to its messages or participants first locks this row."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("first_member_id", "second_member_id"),
        CheckConstraint("first_member_id < second_member_id", name="member_order"),
    )

    id: Mapped[PrimaryKey]
    first_member_id: Mapped[UserId]
    second_member_id: Mapped[UserId]
    last_sequence: Mapped[int] = mapped_column(default=0)
    has_product_enquiry: Mapped[bool] = mapped_column(default=False)

    @property
    def member_ids(self) -> list[int]:
        return [self.first_member_id, self.second_member_id]


class Message(Model):
    """One entry of a conversation. A removed one keeps its row, so that sequences never have a gap."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
        Index(None, "sender_id", "is_removed"),
    )

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[ConversationId]
    # Counts from 1 in each conversation.
    sequence: Mapped[int]
    sender_id: Mapped[UserId]
    # Null for a call entry, which the server writes.
    client_id: Mapped[ClientId | None]
    type: Mapped[Code]
    text: Mapped[str | None] = mapped_column(Text)
    source_lang: Mapped[Code | None]
    media_id: Mapped[MediaId | None]
    # The product or offer of a card. It has no foreign key: a card whose record is gone is shown as unavailable.
    ref_id: Mapped[int | None] = mapped_column(BigInteger)
    call_kind: Mapped[Code | None]
    call_outcome: Mapped[Code | None]
    call_duration_seconds: Mapped[int | None]
    counts_as_unread: Mapped[bool] = mapped_column(default=True)
    is_removed: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[CreationTime]

    attachment: Mapped[Media | None] = relationship(viewonly=True)

    @property
    def call(self) -> dict[str, Any] | None:
        if self.type != "call":
            return None
        return {"kind": self.call_kind, "outcome": self.call_outcome, "duration_seconds": self.call_duration_seconds}


# What MessagePreviewSchema reads, apart from the id, the text and the attachment.
MESSAGE_PREVIEW_COLUMNS = (
    Message.sequence,
    Message.sender_id,
    Message.type,
    Message.ref_id,
    Message.call_kind,
    Message.call_outcome,
    Message.call_duration_seconds,
    Message.is_removed,
    Message.sent_at,
)


class Participant(Model):
    """One member's side of a conversation, holding all that the member's list sorts and filters by."""

    __tablename__ = "conversation_participants"
    __table_args__ = (
        CheckConstraint("has_unread = (unread_count > 0)", name="has_unread"),
        Index(None, "user_id", "last_message_id"),
        Index(None, "user_id", "has_unread", "last_message_id"),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    peer_id: Mapped[UserId] = mapped_column(primary_key=True)
    conversation_id: Mapped[ConversationId]
    # Null until the first message. Messages are never deleted, so a foreign key would only add an index to write.
    last_message_id: Mapped[int | None] = mapped_column(BigInteger)
    unread_count: Mapped[int] = mapped_column(default=0)
    has_unread: Mapped[bool] = mapped_column(default=False)
    read_sequence: Mapped[int] = mapped_column(default=0)
    peer_read_sequence: Mapped[int] = mapped_column(default=0)
