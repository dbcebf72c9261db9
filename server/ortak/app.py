"""The application factory."""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from pathlib import Path
from types import ModuleType
from typing import Any

from flask import Flask
from flask_migrate import Migrate
from werkzeug.exceptions import HTTPException
from werkzeug.middleware.proxy_fix import ProxyFix

from ortak.api import MAX_JSON_BODY_BYTES
from ortak.auth.tokens import init_tokens
from ortak.config import Config
from ortak.database import db
from ortak.error_conversion import convert_exception
from ortak.gateways import Gateways
from ortak.gateways.mail import init_mail
from ortak.json_provider import OrjsonProvider
from ortak.logs import init_request_logging
from ortak.media.storage import init_storage
from ortak.openapi import create_api
from ortak.rate_limits import init_rate_limits
from ortak.realtime import init_realtime
from ortak.redis_client import init_redis
from ortak.tasks import init_celery

PACKAGE_DIRECTORY = Path(__file__).parent


def create_app(config: Config, gateways: Gateways, *, use_message_queue: bool = True) -> Flask:
    """Build the app. Flask-SocketIO's test client needs `use_message_queue=False`."""
    app = Flask("ortak", static_folder=None)
    app.json = OrjsonProvider(app)
    # Without SECRET_KEY, Flask does not open a cookie session on each request.
    app.config.update(
        SQLALCHEMY_DATABASE_URI=config.database_url,
        # Werkzeug silently cuts a body without Content-Length here. The extra byte shows that it is too long.
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES + 1,
    )
    app.extensions.update(config=config, gateways=gateways)

    for module_name in ("models", "events", "receivers", "tasks"):
        import_domain_modules(module_name)

    db.init_app(app)
    Migrate(app, db, directory=str(PACKAGE_DIRECTORY.parent / "migrations"))
    redis = init_redis(app, config.redis_url)
    init_rate_limits(app, redis)
    init_celery(app, config.redis_url)
    init_mail(app, config)
    init_storage(app, config)
    init_tokens(app, config.secret_key)
    init_request_logging(app)

    api = create_api(app)
    for module in import_domain_modules("routes"):
        api.register_blueprint(module.blueprint)
    for module in import_domain_modules("commands"):
        app.cli.add_command(module.commands)
    app.register_error_handler(HTTPException, _handle_exception)
    app.register_error_handler(Exception, _handle_exception)

    init_realtime(app, redis if use_message_queue else None)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=config.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    return app


def import_domain_modules(module_name: str) -> list[ModuleType]:
    """Import `ortak.<domain>.<module_name>` from each domain package that has such a module."""
    domains = [package.name for package in pkgutil.iter_modules([str(PACKAGE_DIRECTORY)]) if package.ispkg]
    names = [f"ortak.{domain}.{module_name}" for domain in domains]
    return [import_module(name) for name in names if find_spec(name)]


def _handle_exception(exception: Exception) -> tuple[dict[str, Any], int]:
    error = convert_exception(exception)
    return error.to_dict(), error.status
