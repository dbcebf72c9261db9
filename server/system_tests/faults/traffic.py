"""A buyer and a supplier who chat and make deals, and the record of what the server acknowledged to them."""

import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass, field

from system_tests.faults.phone import Phone
from tests.support.processes import wait_until
from tests.trade.factories import build_request_body, build_terms_body

# The pauses and the counts keep each member within the rate limits.
MESSAGE_PAUSE_SECONDS = 0.6
MAX_MESSAGE_COUNT = 500
DEAL_PAUSE_SECONDS = 0.6
MAX_DEAL_COUNT = 45


@dataclass
class Partners:
    buyer: Phone
    supplier: Phone
    acknowledged_messages: list[dict] = field(default_factory=list)
    accepted_offer_ids: list[str] = field(default_factory=list)

    def publish_request(self):
        body = build_request_body(preferredCompanyId=self.supplier.member.company_id)
        return self.buyer.request("POST", "/requests", json=body)["id"]

    def submit_offer(self, request_id):
        return self.supplier.request("POST", f"/requests/{request_id}/offers", json=build_terms_body())["id"]

    def counter_offer(self, offer_id):
        body = build_terms_body(revisionNumber=1, unitPrice="3.1")
        self.buyer.request("POST", f"/offers/{offer_id}/revisions", json=body)

    def accept_offer(self, offer_id):
        # The retry of an accept whose reply was lost gets 409, after which the app shows the stored state.
        self.supplier.request("POST", f"/offers/{offer_id}/accept", json={"revisionNumber": 2}, accepted_statuses=[409])

    def run_chat(self, sender, stop_event):
        for index in range(MAX_MESSAGE_COUNT):
            self.acknowledged_messages.append(sender.send_message(f"Message {index}"))
            if stop_event.wait(MESSAGE_PAUSE_SECONDS):
                return

    def run_deals(self, stop_event):
        for _ in range(MAX_DEAL_COUNT):
            offer_id = self.submit_offer(self.publish_request())
            self.counter_offer(offer_id)
            self.accept_offer(offer_id)
            self.accepted_offer_ids.append(offer_id)
            if stop_event.wait(DEAL_PAUSE_SECONDS):
                return


@contextmanager
def run_traffic(all_partners):
    """Chat and make deals from before the block until all partners have made progress after it."""
    stop_event = threading.Event()
    with ThreadPoolExecutor(3 * len(all_partners)) as executor:
        futures = []
        for partners in all_partners:
            futures.append(executor.submit(partners.run_chat, partners.buyer, stop_event))
            futures.append(executor.submit(partners.run_chat, partners.supplier, stop_event))
            futures.append(executor.submit(partners.run_deals, stop_event))
        try:
            _wait_for_progress(all_partners, futures)
            yield
            _wait_for_progress(all_partners, futures)
        finally:
            stop_event.set()
    for future in futures:
        future.result()


def _wait_for_progress(all_partners, futures):
    start_counts = [len(partners.accepted_offer_ids) for partners in all_partners]

    def has_progress():
        counts = (len(partners.accepted_offer_ids) for partners in all_partners)
        return all(count >= start_count + 2 for count, start_count in zip(counts, start_counts, strict=True))

    wait_until(lambda: has_progress() or any(future.done() for future in futures), "two more deals of all partners")
