"""An outside service takes connections and does not answer."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager, suppress

import pytest

from ortak.rates.tasks import POLL_KEY, refresh_rates
from system_tests.deployment import expect_task_run
from tests.support.processes import TIMEOUT_SECONDS

# More than a process has database connections.
CALL_COUNT = 25


@pytest.fixture
def hold_gateway_calls(deployment, gateway_socket):
    """Returns a context manager that waits for a number of calls to a gateway, and drops them after its block."""
    # Keep the scheduled poll of the rate feed away, and drop those that earlier tests left waiting.
    deployment.app.extensions["redis"].set(POLL_KEY, 1)
    gateway_socket.setblocking(False)
    with suppress(BlockingIOError):
        while True:
            gateway_socket.accept()[0].close()
    gateway_socket.settimeout(TIMEOUT_SECONDS)

    @contextmanager
    def hold_calls(call_count):
        with ExitStack() as stack:
            for _ in range(call_count):
                stack.enter_context(gateway_socket.accept()[0])
            yield

    return hold_calls


def use_other_features(partners):
    partners.buyer.send_message("Is the denim in stock?")
    offer_id = partners.submit_offer(partners.publish_request())
    partners.buyer.wait_for_push(f"ortak://offers/{offer_id}")


def build_sms_call(_partners, index):
    return "POST", "/auth/code", {"json": {"phone": f"+9054255500{index:02}"}}


def build_mail_call(_partners, index):
    return "POST", "/auth/code", {"json": {"email": f"member{index}@example.com"}}


def build_translation_call(partners, _index):
    message = partners.supplier.send_message("The denim is in stock and we can ship it next week.")
    return "GET", "/translations", {"params": {"sourceType": "message", "sourceId": message["id"], "language": "ru"}}


@pytest.mark.parametrize(
    ("build_call", "expected_code"),
    [
        (build_sms_call, "code_not_sent"),
        (build_mail_call, "code_not_sent"),
        (build_translation_call, "translation_unavailable"),
    ],
)
def test_slow_gateway_delays_only_its_own_requests(partners, hold_gateway_calls, build_call, expected_code):
    calls = [build_call(partners, index) for index in range(CALL_COUNT)]

    with ThreadPoolExecutor(CALL_COUNT) as executor:
        futures = [executor.submit(partners.buyer.send_request, *call, **options) for *call, options in calls]
        with hold_gateway_calls(CALL_COUNT):
            use_other_features(partners)
            assert not any(future.done() for future in futures)

    assert {future.result().json()["code"] for future in futures} == {expected_code}


def test_slow_rate_feed_delays_nothing_else(deployment, partners, hold_gateway_calls):
    deployment.app.extensions["redis"].delete(POLL_KEY)
    task_id = refresh_rates.delay().id

    with hold_gateway_calls(1), expect_task_run(deployment.realtime_worker, "expire_overdue_calls"):
        use_other_features(partners)

        assert f"[{task_id}] succeeded" not in deployment.default_worker.log_path.read_text()
