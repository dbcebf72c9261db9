import pytest

from tests.surface.driver import Driver


@pytest.fixture(scope="package")
def built_drivers():
    return []


@pytest.fixture
def driver(built_drivers, sign_in, clock):
    """The dataset is created for the first test, and restored from its snapshot for the others."""
    if not built_drivers:
        built_drivers.append(Driver(sign_in))
    built_drivers[0].snapshot.restore()
    return built_drivers[0]
