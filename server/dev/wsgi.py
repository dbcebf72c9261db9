"""Development entry point of gunicorn and the Flask CLI."""

import logging

from dev.app import create_dev_app

# Unlike production, development prints the messages of exceptions.
logging.basicConfig(level=logging.WARNING)
app = create_dev_app()
