import socket

import pytest

from ortak.database import transaction
from ortak.heartbeat import HEARTBEATS_KEY
from system_tests.deployment import run_deployment
from system_tests.faults.phone import Phone
from system_tests.faults.traffic import Partners
from system_tests.members import sign_in
from tests.support.processes import wait_until
from tests.trade.factories import create_buyer, create_supplier

# Two API processes and two workers.
PUBLISHER_COUNT = 4


@pytest.fixture(scope="session")
def gateway_socket():
    """The address of every outside service. It takes connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        yield server


@pytest.fixture(scope="session")
def deployment(gateway_socket, tmp_path_factory):
    port = gateway_socket.getsockname()[1]
    urls = dict.fromkeys(("SMS_GATEWAY_URL", "TRANSLATOR_URL", "RATES_URL"), f"http://127.0.0.1:{port}")
    directory = tmp_path_factory.mktemp("deployment")
    with run_deployment(directory, MAIL_SERVER="127.0.0.1", MAIL_PORT=str(port), **urls) as deployment:
        yield deployment


@pytest.fixture
def redis_client(deployment):
    return deployment.app.extensions["redis"]


@pytest.fixture(autouse=True)
def _reset_heartbeats(redis_client):
    """A process that an earlier test killed would close this test's sockets, and so hide a lost event."""
    redis_client.delete(HEARTBEATS_KEY)
    wait_until(lambda: redis_client.zcard(HEARTBEATS_KEY) == PUBLISHER_COUNT, "a heartbeat of each process")


@pytest.fixture
def create_partners(deployment):
    """Returns a new buyer on the API process with the given index, and a new supplier on the other one."""
    phones = []

    def create_connected_partners(buyer_api_index=0):
        with deployment.app.app_context(), transaction():
            buyer_member, supplier_member = sign_in(create_buyer()), sign_in(create_supplier())
        buyer = Phone(deployment.api_urls[buyer_api_index], buyer_member)
        supplier = Phone(deployment.api_urls[1 - buyer_api_index], supplier_member)
        phones.extend([buyer, supplier])
        for phone, peer in ((buyer, supplier), (supplier, buyer)):
            phone.wait_for_connection()
            phone.open_chat(peer)
        return Partners(buyer, supplier)

    yield create_connected_partners
    for phone in phones:
        phone.close()


@pytest.fixture
def partners(create_partners):
    return create_partners()
