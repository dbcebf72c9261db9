"""Production entry point of Celery: `celery -A ortak.worker worker` and `celery -A ortak.worker beat`."""

from ortak.wsgi import app as flask_app

celery = flask_app.extensions["celery"]
