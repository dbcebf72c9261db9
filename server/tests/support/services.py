"""Addresses of the test run's MySQL and Redis databases. Each pytest-xdist worker has its own."""

import os
from urllib.parse import urlsplit

from sqlalchemy import make_url

WORKER_INDEX = int(os.environ.get("PYTEST_XDIST_WORKER", "gw0").removeprefix("gw"))


def get_database_url(suffix=""):
    url = make_url(os.environ.get("TEST_DATABASE_URL", "mysql+pymysql://root@127.0.0.1:3306/ortak_test"))
    return url.set(database=f"{url.database}_{WORKER_INDEX}{suffix}").render_as_string(hide_password=False)


def get_redis_url():
    url = urlsplit(os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/1"))
    return url._replace(path=f"/{int(url.path.strip('/') or 0) + WORKER_INDEX}").geturl()
