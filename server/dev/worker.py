"""Development entry point of Celery."""

from dev.wsgi import app as flask_app

celery = flask_app.extensions["celery"]
