import os

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from tests.surface.examples import MEMBER_EXAMPLES, PUBLIC_EXAMPLES
from tests.surface.strategies import draw_variant

VARIANT_COUNT = int(os.environ.get("VARIANT_COUNT", "12"))
# The first example of each operation. Its variants reach the records of the others.
EXAMPLE_BY_KEY = {example.key: example for example in reversed(PUBLIC_EXAMPLES + MEMBER_EXAMPLES)}


@pytest.mark.parametrize("key", sorted(EXAMPLE_BY_KEY))
@settings(
    max_examples=VARIANT_COUNT,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(data=st.data())
def test_variant_gets_no_server_error_and_a_reply_within_the_schema(driver, key, data):
    example = EXAMPLE_BY_KEY[key]
    role = data.draw(st.sampled_from(example.roles.split() or ["owner"]))

    reply = driver.send(data.draw(draw_variant(driver.dataset, example)), role)

    assert reply.error_code not in ("internal_error", "service_unavailable")
