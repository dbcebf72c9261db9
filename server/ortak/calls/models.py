from datetime import datetime

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ortak.database import ClientId, Code, CreationTime, Model, PrimaryKey
from ortak.messaging.models import CALL_OUTCOMES, ConversationId
from ortak.users.models import User, UserId

LIVE_STATES = ("ringing", "active")
CALL_STATES = (*LIVE_STATES, *CALL_OUTCOMES)


class Call(Model):
    """A call. Every write to it or to its participants first locks its conversation."""

    __tablename__ = "calls"
    __table_args__ = (
        UniqueConstraint("caller_id", "client_id"),
        CheckConstraint("(expires_at IS NULL) = (ended_at IS NOT NULL)", name="live_call_expires"),
    )

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[ConversationId]
    caller_id: Mapped[UserId]
    callee_id: Mapped[UserId]
    client_id: Mapped[ClientId]
    kind: Mapped[Code]
    state: Mapped[Code]
    # The callee was in another call, so this one was missed without ringing.
    was_busy: Mapped[bool] = mapped_column(default=False)
    started_at: Mapped[CreationTime]
    answered_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    # When the server finishes the call unless it is answered or both devices send a heartbeat.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)

    participants: Mapped[list["CallParticipant"]] = relationship(back_populates="call")

    @property
    def is_live(self) -> bool:
        return self.state in LIVE_STATES

    @property
    def member_ids(self) -> list[int]:
        return [self.caller_id, self.callee_id]

    @property
    def duration_seconds(self) -> int:
        if self.answered_at is None or self.ended_at is None:
            return 0
        return round((self.ended_at - self.answered_at).total_seconds())

    def get_participant(self, user_id: int) -> "CallParticipant":
        return next(participant for participant in self.participants if participant.user_id == user_id)


class CallParticipant(Model):
    """One member's side of a call. Its primary key orders the member's call log."""

    __tablename__ = "call_participants"
    __table_args__ = (UniqueConstraint("user_id", "is_live"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    call_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("calls.id", ondelete="CASCADE"), primary_key=True)
    peer_id: Mapped[UserId]
    # True or null, never false, so that the unique constraint allows one live call per member.
    is_live: Mapped[bool | None]
    # The device session that placed or answered the call. No foreign key: a sign-out deletes the session.
    session_id: Mapped[int | None] = mapped_column(BigInteger)
    last_heartbeat_at: Mapped[datetime | None]

    call: Mapped[Call] = relationship(back_populates="participants")
    peer: Mapped[User] = relationship(foreign_keys="CallParticipant.peer_id")

    @property
    def is_outgoing(self) -> bool:
        return self.user_id == self.call.caller_id
