"""Celery set-up, and how a background task is declared."""

from collections.abc import Callable
from datetime import timedelta
from functools import wraps
from typing import Any, Literal

from celery import Celery, Task, shared_task
from celery.schedules import crontab
from flask import Flask
from kombu.entity import Queue

from ortak.database import commit, run_after_commit, run_in_transaction
from ortak.redis_client import TIMEOUT_SECONDS

beat_schedule: dict[str, dict[str, Any]] = {}
task_routes: dict[str, dict[str, str]] = {}


def background_task(
    *,
    interval: timedelta | crontab | None = None,
    queue: Literal["default", "realtime"] = "default",
    time_limit_seconds: int = 120,
    **celery_options: Any,
) -> Callable[[Callable[..., None]], Task]:
    """Declare an idempotent task that runs in one transaction, periodically if it has an `interval`."""

    def register_task(function: Callable[..., None]) -> Task:
        @wraps(function)
        def run_task(*args: Any, **kwargs: Any) -> None:
            run_in_transaction(lambda: function(*args, **kwargs))

        name = f"{function.__module__}.{function.__name__}"
        task_routes[name] = {"queue": queue}
        if interval:
            # Runs that queued up during an outage expire, since the next one does their work.
            options = {"expires": interval.total_seconds()} if isinstance(interval, timedelta) else {}
            beat_schedule[name] = {"task": name, "schedule": interval, "options": options}
        return shared_task(name=name, time_limit=time_limit_seconds, **celery_options)(run_task)

    return register_task


def enqueue_task(task: Task, *args: Any, **celery_options: Any) -> None:
    """Queue `task` once the current transaction has committed."""
    run_after_commit(task.apply_async, args, **celery_options)


def init_celery(app: Flask, broker_url: str) -> None:
    class FlaskTask(Task):  # type: ignore[misc]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=FlaskTask)
    celery.conf.update(
        broker_url=broker_url,
        beat_schedule=beat_schedule,
        task_queues=[Queue(name, routing_key=name) for name in ("default", "realtime")],
        task_routes=task_routes,
        task_default_queue="default",
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        # A request that queues a task makes one attempt, so that it does not wait for a broker that is down.
        task_publish_retry=False,
        broker_transport_options={
            "max_retries": 0,
            "socket_timeout": TIMEOUT_SECONDS,
            "socket_connect_timeout": TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
    )
    celery.set_default()
    app.extensions["celery"] = celery


def process_in_batches(process_batch: Callable[[int], int], batch_size: int = 200) -> None:
    """Call `process_batch(batch_size)`, committing after each call, until it returns a smaller row count."""
    while process_batch(batch_size) == batch_size:
        commit()
