"""Gunicorn settings. WEB_CONCURRENCY sets the worker count.

`preload_app` must stay off: preloaded workers share one Socket.IO host id and drop one another's events.
"""

import gc
import threading
import time
from contextlib import suppress

from gunicorn.http import Request
from gunicorn.workers.base import Worker
from gunicorn.workers.ggevent import GeventWorker

DISCARD_CHUNK_BYTES = 1024 * 1024


class ApiWorker(GeventWorker):
    def run(self) -> None:
        """`run` returns only after a graceful shutdown. A quit or a timeout raises, and leaves the heartbeat."""
        heartbeat = self.wsgi.extensions["heartbeat"]
        heartbeat.start()
        super().run()
        heartbeat.stop()


worker_class = ApiWorker
worker_connections = 10_000
graceful_timeout = 10
keepalive = 75


def post_worker_init(worker: Worker) -> None:
    # Imported here, because the master process must not load the app's modules.
    from ortak.translation.detection import load_detector

    # Loading takes about 100 ms, during which a busy worker's requests would pile up and open more connections.
    load_detector()
    # Objects created at import live for ever, so the garbage collector need not traverse them.
    gc.freeze()
    threading.Thread(target=close_sockets_on_shutdown, args=[worker], daemon=True).start()


def close_sockets_on_shutdown(worker: Worker) -> None:
    """Gunicorn takes an open socket for a request in progress, and would keep it until `graceful_timeout`."""
    while True:
        time.sleep(0.5)
        if not worker.alive:
            worker.wsgi.extensions["socketio"].server.manager.close_all_connections()


def post_request(_worker: Worker, request: Request) -> None:
    """Discard the body of a refused request. Gunicorn would read it 1 KB at a time, for 4 s of CPU per 100 MB."""
    with suppress(OSError):
        while request.body.read(DISCARD_CHUNK_BYTES):
            pass
