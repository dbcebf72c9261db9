import pytest

from tests.support.factories import create_company, create_user


@pytest.fixture
def buyer():
    return create_user(name="Marat Ospanov", country="KG", city="Ош", sectors=["tourism"])


@pytest.fixture
def client(sign_in, buyer):
    return sign_in(buyer)


@pytest.fixture
def company():
    return create_company()
