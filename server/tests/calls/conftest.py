import pytest

from tests.calls.factories import Device, create_contact
from tests.support.factories import create_user


@pytest.fixture
def connect_device(sign_in, clock):
    return lambda user: Device(sign_in(user), user)


@pytest.fixture
def caller(connect_device):
    return connect_device(create_user(name="Elif Yılmaz"))


@pytest.fixture
def callee(connect_device, caller):
    return connect_device(create_contact(caller.user, name="Айгерим Сапарова"))


@pytest.fixture
def third_member(connect_device, callee):
    """A contact of the callee."""
    return connect_device(create_contact(callee.user, name="Kerem Demir"))


@pytest.fixture
def ringing_call(caller, callee):
    return caller.place_call(callee)


@pytest.fixture
def active_call(callee, ringing_call):
    return callee.send("accept", ringing_call)["data"]["call"]
