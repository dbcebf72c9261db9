import re

import pytest

from tests.support.contract import OPENAPI
from tests.support.factories import create_user

MODERATION_ROUTES = [
    (method.upper(), path)
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
    if method != "parameters" and (path.startswith("/moderation") or "moderation" in operation["tags"])
]


def test_openapi_lists_moderation_routes():
    assert ("GET", "/moderation/queues") in MODERATION_ROUTES


@pytest.mark.parametrize(("method", "path"), MODERATION_ROUTES)
def test_moderation_route_refuses_a_member(sign_in, method, path):
    response = sign_in(create_user()).request(method, re.sub(r"{\w+}", "1", path))

    assert (response.status_code, response.json["code"]) == (403, "moderator_required")
