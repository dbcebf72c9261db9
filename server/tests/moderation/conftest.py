import pytest

from tests.support.factories import create_user


@pytest.fixture
def moderator():
    return create_user(name="Selin Aydın", is_moderator=True)


@pytest.fixture
def client(sign_in, moderator):
    return sign_in(moderator)
