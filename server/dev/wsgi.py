"""Development entry point of gunicorn and the Flask CLI."""

import logging

from dev.app import create_dev_app
from ortak.logs import configure_logging

configure_logging(logging.WARNING)
app = create_dev_app()
