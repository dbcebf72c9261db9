"""Create and migrate the development database, and seed it when it is empty."""

import argparse
from urllib.parse import urlsplit

import flask_migrate
from redis import Redis, RedisError
from sqlalchemy import make_url, select
from sqlalchemy.exc import ArgumentError, OperationalError

from dev.app import create_dev_app
from dev.config import load_dev_config
from dev.databases import create_database
from dev.seed import seed_demo_data
from ortak.database import db
from ortak.users.models import User


def check_redis(redis_url: str) -> None:
    try:
        Redis.from_url(redis_url, socket_connect_timeout=5).ping()
    except (RedisError, ValueError):
        address = urlsplit(redis_url).netloc.rpartition("@")[2]
        raise SystemExit(f"Cannot reach Redis at {address}: start it, or set REDIS_URL.") from None


def prepare_mysql(database_url: str, *, reset: bool) -> None:
    try:
        create_database(database_url, reset=reset)
    except (ArgumentError, ImportError):
        raise SystemExit("Set DATABASE_URL in the form mysql+pymysql://user:password@host:port/database.") from None
    except OperationalError as error:
        raise SystemExit(
            f"Cannot use MySQL at {make_url(database_url)} ({error.orig.args[-1]}): start it, or set DATABASE_URL."
        ) from None


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database and empty its Redis database first")
    parser.add_argument("--no-seed", action="store_true", help="add no demo data")
    arguments = parser.parse_args()

    config = load_dev_config()
    check_redis(config.redis_url)
    prepare_mysql(config.database_url, reset=arguments.reset)
    if arguments.reset:
        Redis.from_url(config.redis_url).flushdb()
    with create_dev_app().app_context():
        flask_migrate.upgrade()
        if not arguments.no_seed and db.session.scalar(select(User.id).limit(1)) is None:
            seed_demo_data()


if __name__ == "__main__":
    main()
