import pytest

from tests.trade.factories import create_offer, create_request, create_supplier


@pytest.fixture
def other_supplier():
    return create_supplier(name="Margilon Ipak", country="UZ")


@pytest.fixture
def trade_request(clock, buyer, supplier):
    """An open request, published on 2027-03-01 with the deadline 2027-03-10, that is matched to `supplier`."""
    return create_request(buyer)


@pytest.fixture
def offer(trade_request, supplier):
    return create_offer(trade_request, supplier)
