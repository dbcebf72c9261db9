"""The part of a deletion that grows with the account's history. Every step is batched and can be repeated."""

from functools import partial

from sqlalchemy import delete, exists, or_, select

from ortak.calls.removal import purge_calls
from ortak.companies.models import Company
from ortak.connections.services import purge_connections
from ortak.database import commit, db, get_record
from ortak.deletion.erasure import erase_account
from ortak.deletion.models import PendingPurge
from ortak.feed.removal import purge_posts, purge_story_views
from ortak.media.services import purge_uploads
from ortak.messaging.removal import purge_messages
from ortak.moderation.removal import erase_reasons, purge_moderation_records
from ortak.notifications.removal import purge_notifications_about, purge_notifications_for
from ortak.tasks import process_in_batches
from ortak.trade.models import Offer, TradeRequest
from ortak.trade.removal import delete_unanswered_requests
from ortak.users.blocks import purge_blocks
from ortak.users.models import User

# Each takes a member's id and a batch size, and returns how many rows it handled.
PURGE_STEPS = (
    purge_connections,
    purge_blocks,
    purge_posts,
    purge_story_views,
    purge_calls,
    purge_messages,
    purge_moderation_records,
    purge_notifications_about,
    purge_notifications_for,
    # Last, so that it finds the files that the other steps have released.
    purge_uploads,
)


def purge_account(user_id: int) -> None:
    pending_purge = db.session.get(PendingPurge, user_id)
    if pending_purge is None:
        return
    # A request that was authenticated just before the deletion may have written to the account after it.
    erase_account(get_record(User, user_id))
    commit()
    for company_id in _list_closed_company_ids(pending_purge):
        _purge_closed_company(company_id)
        commit()
    for purge_batch in PURGE_STEPS:
        process_in_batches(partial(purge_batch, user_id))
        commit()
    db.session.execute(delete(PendingPurge).filter_by(user_id=user_id))


def _list_closed_company_ids(pending_purge: PendingPurge) -> list[int]:
    """Return the closed ones of the member's last company and of those for which they wrote a request."""
    buyer_ids = db.session.scalars(select(TradeRequest.company_id).filter_by(owner_id=pending_purge.user_id).distinct())
    company_ids = {pending_purge.company_id, *buyer_ids} - {None}
    return list(
        db.session.scalars(select(Company.id).where(Company.id.in_(company_ids), Company.hidden_at.is_not(None)))
    )


def _purge_closed_company(company_id: int) -> None:
    """Closing erased the showcase, products and documents. The rest stays only for a negotiation record."""
    process_in_batches(partial(delete_unanswered_requests, company_id))
    erase_reasons(company_id=company_id)
    is_on_record = or_(
        exists().where(Offer.buyer_company_id == company_id), exists().where(Offer.supplier_company_id == company_id)
    )
    if not db.session.scalar(select(is_on_record)):
        get_record(Company, company_id, lock=True).name = ""
