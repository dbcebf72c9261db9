from ortak.moderation.applications import REVIEW_BY_CATEGORY
from ortak.moderation.report_queue import count_open_cases
from ortak.users.models import User

MAX_QUEUE_COUNT = 100


def count_cases(moderator: User) -> dict[str, int]:
    """Return the length of each queue, capped at MAX_QUEUE_COUNT so that its cost is bounded."""
    counts = {category: review.count_pending_cases(MAX_QUEUE_COUNT) for category, review in REVIEW_BY_CATEGORY.items()}
    return {**counts, "report": count_open_cases(moderator, MAX_QUEUE_COUNT)}
