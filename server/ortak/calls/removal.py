"""Calls that end, or are deleted, because of a block, a suspension or an account's deletion."""

from sqlalchemy import delete, select

from ortak.calls.models import Call, CallParticipant
from ortak.calls.queries import find_live_participant
from ortak.calls.transitions import hang_up_call, lock_call
from ortak.database import db


def end_live_call(user_id: int, *, peer_id: int | None = None) -> None:
    """Hang up the member's live call without a notification. With `peer_id`, only a call with that member."""
    participant = find_live_participant(user_id)
    if participant and peer_id in (None, participant.peer_id):
        lock_call(participant.call)
        hang_up_call(participant.call, user_id, notifies=False)


def purge_calls(user_id: int, batch_size: int) -> int:
    """Delete up to `batch_size` calls of `user_id` from both members' logs, and return how many."""
    end_live_call(user_id)
    call_ids = db.session.scalars(select(CallParticipant.call_id).filter_by(user_id=user_id).limit(batch_size)).all()
    db.session.execute(delete(Call).where(Call.id.in_(call_ids)))
    return len(call_ids)
