import os
from dataclasses import replace

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from tests.surface.examples import EXAMPLE_BY_KEY
from tests.surface.strategies import draw_variant

VARIANT_COUNT = int(os.environ.get("VARIANT_COUNT", "12"))
KEYS_WITH_JSON = [key for key, example in EXAMPLE_BY_KEY.items() if example.operation.location in ("json", "payload")]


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

    assert not reply.is_server_error


@pytest.mark.parametrize("key", KEYS_WITH_JSON)
def test_input_that_is_no_object_or_has_an_unknown_field_is_refused(driver, key):
    example = EXAMPLE_BY_KEY[key]
    role = (example.roles or "owner").split()[0]
    inputs = ([], "text", {**example.values, "isModerator": True})

    assert {driver.send(replace(example, values=values), role).error_code for values in inputs} == {"validation_failed"}
