from functools import partial

import pytest

from tests.support.client import run_concurrently
from tests.trade.factories import build_request_body, create_buyer, create_offer, create_request, create_supplier

DEAL_COUNT = 8


@pytest.fixture
def suppliers():
    return [create_supplier() for _ in range(DEAL_COUNT)]


@pytest.fixture
def accepts(sign_in, suppliers):
    """One call for each supplier, which accepts its offer on a request that all of them were matched to."""
    calls = []
    for supplier in suppliers:
        buyer = create_buyer()
        offer = create_offer(create_request(buyer), supplier)
        calls.append(partial(sign_in(buyer).post, f"/offers/{offer.id}/accept", {"revisionNumber": 1}))
    return calls


def test_simultaneous_accepts_in_one_sector_do_not_deadlock(accepts, caplog):
    responses = run_concurrently(*accepts)

    assert {response.status_code for response in responses} == {200}
    assert "deadlock" not in caplog.text


def test_accepts_do_not_deadlock_with_publishes_that_prefer_a_supplier(sign_in, suppliers, accepts, caplog):
    body = build_request_body(preferredCompanyId=str(suppliers[-1].company_id))
    publishes = [partial(sign_in(create_buyer()).post, "/requests", body) for _ in range(DEAL_COUNT)]

    responses = run_concurrently(*accepts[:-1], *publishes)

    assert {response.status_code for response in responses} == {200, 201}
    assert "deadlock" not in caplog.text
