from datetime import UTC, datetime

import flask_migrate
import pytest
import time_machine
from sqlalchemy import text

from dev.config import load_dev_config
from dev.databases import create_database
from dev.fakes import create_fake_gateways
from dev.fakes.recorder import Recorder
from dev.mail_server import create_mail_server
from ortak.app import create_app
from ortak.auth.sockets import grants
from ortak.database import Model, db
from ortak.realtime import socketio
from tests.support.client import ApiClient
from tests.support.factories import create_user
from tests.support.processes import find_free_port
from tests.support.services import get_database_url, get_redis_url
from tests.trade.factories import create_buyer, create_supplier


@pytest.fixture(scope="session")
def recorder():
    """What the fake gateways sent (`list_entries`), and their failure switches (`set_failing`)."""
    return Recorder(get_redis_url())


@pytest.fixture(scope="session")
def app(recorder, tmp_path_factory):
    config = load_dev_config(
        DATABASE_URL=get_database_url(),
        REDIS_URL=get_redis_url(),
        PUBLIC_URL="http://localhost",
        MEDIA_DIRECTORY=str(tmp_path_factory.mktemp("media")),
        MAIL_PORT=str(find_free_port()),
        AUTH_REQUESTS_PER_ADDRESS_PER_HOUR="100",
    )
    create_database(config.database_url, reset=True)
    app = create_app(config, create_fake_gateways(recorder), use_message_queue=False)
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        flask_migrate.upgrade()
    mail_server = create_mail_server(recorder, config.mail_port)
    mail_server.start()
    yield app
    mail_server.stop()


@pytest.fixture(autouse=True)
def _run_in_empty_app(app, recorder):
    recorder.redis.flushdb()
    with app.app_context():
        yield
        db.session.rollback()
        delete_all_rows()
    socketio.server.manager.rooms.clear()
    grants.clear()


def delete_all_rows():
    db.session.execute(text("SET foreign_key_checks = 0"))
    for table in Model.metadata.sorted_tables:
        db.session.execute(table.delete())
    db.session.execute(text("SET foreign_key_checks = 1"))
    db.session.commit()


@pytest.fixture
def sign_in(app):
    """`sign_in(user)` returns an ApiClient on a new device session."""
    return lambda user: ApiClient(app, user)


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
def client(sign_in):
    return sign_in(create_user())


@pytest.fixture
def buyer():
    return create_buyer()


@pytest.fixture
def supplier():
    return create_supplier()


@pytest.fixture
def moderator():
    return create_user(name="Selin Aydın", is_moderator=True)


@pytest.fixture
def clock():
    """A stopped clock, with `shift(timedelta)` and `move_to(datetime)`. Redis expiry does not follow it."""
    with time_machine.travel(datetime(2027, 3, 1, 9, 0, tzinfo=UTC), tick=False) as traveller:
        yield traveller
