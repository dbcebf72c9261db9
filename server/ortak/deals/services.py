from limits import RateLimitItemPerMinute

from ortak.database import commit
from ortak.deals.content import build_record_content
from ortak.processes import run_in_process
from ortak.rate_limits import consume_rate_limit
from ortak.trade.offer_queries import get_offer_thread
from ortak.users.current import Caller

RECORD_LIMIT = RateLimitItemPerMinute(20)


def create_record_pdf(reader: Caller, offer_id: int) -> bytes:
    content = build_record_content(reader, get_offer_thread(reader, offer_id))
    consume_rate_limit(RECORD_LIMIT, "create_record_pdf", reader.id)
    commit()
    pdf: bytes = run_in_process("ortak.deals.pdf:render_record", content)
    return pdf
