"""Child processes of tests. They listen on loopback only, and end with the tests."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from pathlib import Path

import psutil
import requests

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
TIMEOUT_SECONDS = 120


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(condition, description):
    """Poll until `condition` returns a true value, which is returned. A failed connection counts as false."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(OSError):
            if result := condition():
                return result
        time.sleep(0.1)
    raise TimeoutError(f"Timed out after {TIMEOUT_SECONDS} s waiting for {description}.")


class Service:
    """A program that can be killed and started again. Its output goes to `log_path`."""

    def __init__(self, arguments, log_path, *, is_ready, environment=None):
        self.arguments = [str(argument) for argument in arguments]
        self.log_path = log_path
        self.is_ready = is_ready
        self.environment = {**os.environ, **(environment or {})}
        self.process = None

    def __enter__(self):
        try:
            self.start()
        except BaseException:
            self.kill()
            raise
        return self

    def __exit__(self, *_exception):
        self.kill()

    def start(self):
        with self.log_path.open("ab") as log_file:
            self.process = psutil.Popen(
                self.arguments, cwd=SERVER_DIRECTORY, env=self.environment, stdout=log_file, stderr=subprocess.STDOUT
            )
        wait_until(self.is_ready, f"the service that logs to {self.log_path}")

    def kill(self):
        if self.process is None or self.process.poll() is not None:
            return
        processes = [self.process, *self.process.children(recursive=True)]
        for process in processes:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self.process.wait()

    @contextmanager
    def killed(self):
        """Kill the program, and start it again after the block."""
        self.kill()
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def frozen(self):
        """Leave the program's connections open and unanswered, as a network partition does."""
        self.process.suspend()
        try:
            yield
        finally:
            self.process.resume()


def create_api_service(port, log_path, environment, entry_point="dev.wsgi:app"):
    return Service(
        [sys.executable, "-m", "gunicorn", "--no-control-socket", "--bind", f"127.0.0.1:{port}", entry_point],
        log_path,
        is_ready=lambda: requests.get(f"http://127.0.0.1:{port}/ready", timeout=TIMEOUT_SECONDS).ok,
        environment={"API_PORT": str(port), **environment},
    )


def prepare_database(environment):
    subprocess.run(
        [sys.executable, "-m", "dev.prepare_database", "--reset", "--no-seed"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        check=True,
    )
