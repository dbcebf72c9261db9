"""Runs heavy work in a short-lived child process, whose libraries and memory the worker never holds."""

import pickle
import pkgutil
import subprocess
import sys
from pathlib import Path
from threading import BoundedSemaphore
from typing import Any

from ortak.errors import InvalidInputError

MAX_PROCESS_COUNT = 2
TIMEOUT_SECONDS = 60
IMPORT_DIRECTORY = Path(__file__).parents[1]

process_slots = BoundedSemaphore(MAX_PROCESS_COUNT)


def run_in_process(function_name: str, *args: Any) -> Any:
    """Return the result of the function named `module:function`, or raise its InvalidInputError.

    The child has no application context. `args` and the result must be picklable.
    """
    with process_slots:
        completed_process = subprocess.run(
            [sys.executable, "-m", __name__, function_name],
            input=pickle.dumps(args),
            stdout=subprocess.PIPE,
            cwd=IMPORT_DIRECTORY,
            timeout=TIMEOUT_SECONDS,
            check=True,
        )
    result, error = pickle.loads(completed_process.stdout)
    if error:
        raise InvalidInputError(error["code"], error["message"], details=error["details"])
    return result


def _call_function(function_name: str) -> tuple[Any, dict[str, Any] | None]:
    function = pkgutil.resolve_name(function_name)
    try:
        return function(*pickle.load(sys.stdin.buffer)), None
    except InvalidInputError as error:
        return None, error.to_dict()


if __name__ == "__main__":
    pickle.dump(_call_function(sys.argv[1]), sys.stdout.buffer)
