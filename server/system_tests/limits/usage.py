"""Measures what an API worker and its child processes use. It reads Linux's /proc."""

import re
import threading
from contextlib import contextmanager, suppress
from pathlib import Path

import psutil

MAX_WORKER_RISE_MB = 20
MAX_CHILD_PEAK_MB = 100
# CPU time stands for a quick reply, because it does not grow when the machine is busy.
MAX_CPU_SECONDS = 3
SAMPLE_INTERVAL_SECONDS = 0.005


@contextmanager
def assert_bounded_usage(worker, *, max_child_peak_mb=MAX_CHILD_PEAK_MB):
    # This resets the process's peak to its current size.
    Path(f"/proc/{worker.pid}/clear_refs").write_text("5")
    start_peak_mb, start_cpu_seconds = _read_peak_mb(worker), _read_cpu_seconds(worker)
    with _sample_child_peaks(worker) as child_peaks_mb:
        yield
    rise_mb = _read_peak_mb(worker) - start_peak_mb
    child_peak_mb = max(child_peaks_mb, default=0)
    cpu_seconds = _read_cpu_seconds(worker) - start_cpu_seconds
    usage = f"Worker +{rise_mb:.0f} MB, child process {child_peak_mb:.0f} MB, CPU {cpu_seconds:.2f} s"
    print(usage)
    assert rise_mb < MAX_WORKER_RISE_MB, usage
    assert child_peak_mb < max_child_peak_mb, usage
    assert cpu_seconds < MAX_CPU_SECONDS, usage


@contextmanager
def _sample_child_peaks(worker):
    peaks_mb = []
    stop_event = threading.Event()

    def sample_until_stopped():
        while not stop_event.wait(SAMPLE_INTERVAL_SECONDS):
            with suppress(psutil.NoSuchProcess, OSError):
                # Until a child has started its own program, it reports the worker's memory.
                children = [child for child in worker.children() if "ortak.processes" in child.cmdline()]
                peaks_mb.extend(map(_read_peak_mb, children))

    thread = threading.Thread(target=sample_until_stopped)
    thread.start()
    try:
        yield peaks_mb
    finally:
        stop_event.set()
        thread.join()


def _read_peak_mb(process):
    """Return the peak resident size, which is 0 for a process that has exited."""
    match = re.search(r"VmHWM:\s*(\d+) kB", Path(f"/proc/{process.pid}/status").read_text())
    return int(match[1]) / 1024 if match else 0


def _read_cpu_seconds(process):
    times = process.cpu_times()
    return times.user + times.system + times.children_user + times.children_system
