"""Hold many sockets under a steady rate of messages and publishes. It needs gevent's monkey patches."""

import argparse
import gc
import logging
import os
import resource
import shutil
import statistics

from dev.config import PROJECT_DIRECTORY
from ortak.database import transaction
from system_tests.deployment import run_deployment
from system_tests.load.workload import SUPPLIER_COUNT, Workload, create_members

OUTPUT_DIRECTORY = PROJECT_DIRECTORY / ".local" / "load"
# Access tokens last 15 minutes and are not renewed.
MAX_SECONDS = 600


def parse_arguments():
    parser = argparse.ArgumentParser(prog="npm run test:load --", description=__doc__)
    parser.add_argument("--sockets", type=int, default=5000, help="members, each with one socket (default 5000)")
    parser.add_argument("--rate", type=int, default=100, help="messages a second (default 100)")
    parser.add_argument("--seconds", type=int, default=300, help="duration (default 300)")
    parser.add_argument("--processes", type=int, default=2, help="API processes (default 2)")
    arguments = parser.parse_args()
    if arguments.sockets <= max(SUPPLIER_COUNT, arguments.rate):
        parser.error(f"--sockets must be above {SUPPLIER_COUNT}, the supplier count, and above --rate.")
    if not 2 <= arguments.seconds <= MAX_SECONDS or min(arguments.rate, arguments.processes) < 1:
        parser.error(f"--seconds must be from 2 to {MAX_SECONDS}, and --rate and --processes at least 1.")
    return arguments


def raise_open_file_limit():
    """The deployment's processes inherit the limit."""
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (hard_limit, hard_limit))


def read_memory_bytes(processes):
    return [process.memory_info().rss for process in processes]


def sum_cpu_seconds(processes):
    return sum(times.user + times.system for times in (process.cpu_times() for process in processes))


def format_latencies(seconds):
    if len(seconds) < 2:
        return "too few samples"
    percentiles = statistics.quantiles(seconds, n=100, method="inclusive")
    figures = {"p50": percentiles[49], "p99": percentiles[98], "max": max(seconds)}
    return ", ".join(f"{name} {value * 1000:.0f} ms" for name, value in figures.items())


def run_load(deployment, arguments):
    """Print the figures, and return the count of each kind of failure."""
    api_workers = [worker for api in deployment.apis for worker in api.process.children()]
    with deployment.app.app_context(), transaction():
        workload = Workload(deployment.api_urls, create_members(arguments.sockets))

    idle_bytes = sum(read_memory_bytes(api_workers))
    workload.connect_sockets()
    socket_bytes = (sum(read_memory_bytes(api_workers)) - idle_bytes) / arguments.sockets
    print(f"{arguments.sockets} sockets on {arguments.processes} API processes, {socket_bytes / 1024:.0f} KB each")

    # A collection in this process would be measured as the server's latency.
    gc.disable()
    start_cpu_seconds = sum_cpu_seconds(api_workers)
    workload.run(arguments.rate, arguments.seconds)
    core_count = (sum_cpu_seconds(api_workers) - start_cpu_seconds) / arguments.seconds

    message_latencies, publish_latencies = workload.list_message_latencies(), workload.list_publish_latencies()
    print(f"{len(message_latencies)} messages, send to receipt: {format_latencies(message_latencies)}")
    print(f"{len(publish_latencies)} publishes, until {SUPPLIER_COUNT} pushes: {format_latencies(publish_latencies)}")
    print(f"API: {core_count:.2f} cores, at most {max(read_memory_bytes(api_workers)) / 2**20:.0f} MB a process")
    print(f"Machine: {os.cpu_count()} cores, load average {os.getloadavg()[1]:.1f} over 5 minutes")
    return workload.count_failures()


def main():
    arguments = parse_arguments()
    # Each dropped socket would log a line. They are counted instead.
    logging.getLogger("engineio.client").disabled = True
    raise_open_file_limit()
    shutil.rmtree(OUTPUT_DIRECTORY, ignore_errors=True)
    OUTPUT_DIRECTORY.mkdir(parents=True)
    with run_deployment(OUTPUT_DIRECTORY, api_count=arguments.processes) as deployment:
        failure_counts = run_load(deployment, arguments)
    print(", ".join(f"{count} {name}" for name, count in failure_counts.items()))
    if any(failure_counts.values()):
        raise SystemExit(f"The load was not held. The logs are in {OUTPUT_DIRECTORY}.")


if __name__ == "__main__":
    main()
