import pytest

from tests.support.factories import create_company, create_user


@pytest.fixture
def sender():
    return create_user(name="Айгерим Сапарова", language="ru")


@pytest.fixture
def company():
    return create_company(name="Bursa Tekstil")


@pytest.fixture
def recipient(company):
    return create_user(company, name="Elif Yılmaz", language="tr")


@pytest.fixture
def socket(sign_in, sender):
    """The sender's socket."""
    return sign_in(sender).connect_socket()
