"""Production entry point of Celery: `celery -A ortak.worker worker` and `celery -A ortak.worker beat`."""

from celery.signals import worker_process_init, worker_process_shutdown

from ortak.wsgi import app as flask_app

celery = flask_app.extensions["celery"]


def start_heartbeat(**_details: object) -> None:
    flask_app.extensions["heartbeat"].start()


def stop_heartbeat(exitcode: int, **_details: object) -> None:
    """A pool process that is terminated during a task, as at the task's time limit, has a non-zero `exitcode`."""
    if exitcode == 0:
        flask_app.extensions["heartbeat"].stop()


worker_process_init.connect(start_heartbeat)
worker_process_shutdown.connect(stop_heartbeat)
