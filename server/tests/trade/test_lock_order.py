from functools import partial

from tests.support.client import run_concurrently
from tests.trade.factories import create_buyer, create_offer, create_request, create_supplier

DEAL_COUNT = 8


def test_simultaneous_accepts_in_one_sector_do_not_deadlock(sign_in, caplog):
    suppliers = [create_supplier() for _ in range(DEAL_COUNT)]
    accepts = []
    for supplier in suppliers:
        buyer = create_buyer()
        offer = create_offer(create_request(buyer), supplier)
        accepts.append(partial(sign_in(buyer).post, f"/offers/{offer.id}/accept", {"revisionNumber": 1}))

    responses = run_concurrently(*accepts)

    assert [response.status_code for response in responses] == [200] * DEAL_COUNT
    assert "deadlock" not in caplog.text
