"""Production entry point of gunicorn and the Flask CLI: `gunicorn ortak.wsgi:app`."""

import os

from ortak.app import create_app
from ortak.config import load_config
from ortak.gateways import create_gateways
from ortak.logs import configure_logging

configure_logging()
config = load_config(os.environ)
app = create_app(config, create_gateways(config))
