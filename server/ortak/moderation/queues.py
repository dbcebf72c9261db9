from sqlalchemy import select

from ortak.database import run_statement
from ortak.moderation.applications import REVIEW_BY_CATEGORY
from ortak.moderation.report_queue import SELECT_OPEN_IDS, build_moderator_parameters
from ortak.pagination import build_capped_count
from ortak.users.current import Caller

MAX_QUEUE_COUNT = 100

SELECT_COUNTS = select(
    *(
        build_capped_count(review.SELECT_PENDING_IDS, MAX_QUEUE_COUNT).label(category)
        for category, review in REVIEW_BY_CATEGORY.items()
    ),
    build_capped_count(SELECT_OPEN_IDS, MAX_QUEUE_COUNT).label("report"),
)


def count_cases(moderator: Caller) -> dict[str, int]:
    """Return the length of each queue, capped at MAX_QUEUE_COUNT so that its cost is bounded."""
    return run_statement(SELECT_COUNTS, build_moderator_parameters(moderator)).one()._asdict()
