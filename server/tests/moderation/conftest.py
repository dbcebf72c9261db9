import pytest


@pytest.fixture
def client(sign_in, moderator):
    return sign_in(moderator)
