import re

import pytest

from tests.support.contract import OPENAPI

PUBLIC_OPERATIONS = {
    "requestCode",
    "verifyCode",
    "getAbout",
    "checkHealth",
    "checkReadiness",
    "downloadMedia",
    "downloadThumbnail",
}
PROTECTED_ROUTES = [
    (method.upper(), path)
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
    if method != "parameters" and operation["operationId"] not in PUBLIC_OPERATIONS
]


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_refuses_an_anonymous_caller(anonymous, method, path):
    assert anonymous.request(method, re.sub(r"{\w+}", "1", path)).status_code == 401
