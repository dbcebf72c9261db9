import secrets

import pytest
import requests

from system_tests.members import sign_in_by_email
from tests.support.processes import create_api_service, find_free_port, prepare_database
from tests.support.services import get_database_url, get_redis_url


@pytest.fixture(scope="session")
def port():
    return find_free_port()


@pytest.fixture(scope="session")
def url(port):
    return f"http://127.0.0.1:{port}"


@pytest.fixture(scope="session")
def worker(port, tmp_path_factory):
    """The process of the API's only gunicorn worker."""
    directory = tmp_path_factory.mktemp("api")
    environment = {
        "DATABASE_URL": get_database_url("_limits"),
        "REDIS_URL": get_redis_url(),
        "MEDIA_DIRECTORY": str(directory / "media"),
        "WEB_CONCURRENCY": "1",
    }
    prepare_database(environment)
    with create_api_service(port, directory / "api.log", environment) as api:
        (worker,) = api.process.children()
        yield worker


@pytest.fixture
def member(worker, url):
    return sign_in_by_email(url, f"{secrets.token_hex(6)}@example.com")


@pytest.fixture
def send_body(url, member):
    """Returns a function that sends `content` with its Content-Length or, if `is_chunked`, without one."""

    def send_content(method, path, content, content_type, *, is_chunked=False):
        headers = {**member.headers, "Content-Type": content_type}
        chunks = (content[start : start + 65_536] for start in range(0, len(content), 65_536))
        return requests.request(method, url + path, data=chunks if is_chunked else content, headers=headers)

    return send_content
