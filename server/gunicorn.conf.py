"""Gunicorn settings. WEB_CONCURRENCY sets the worker count.

`preload_app` must stay off: preloaded workers share one Socket.IO host id and drop one another's events.
"""

import gc

worker_class = "gevent"
worker_connections = 10_000
graceful_timeout = 10
keepalive = 75


def post_worker_init(_worker: object) -> None:
    # Objects created at import live for ever, so the garbage collector need not traverse them.
    gc.freeze()
