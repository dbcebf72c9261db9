from collections.abc import Callable
from typing import ParamSpec, TypeVar

import gevent.util

from ortak.errors import ApiError

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run CPU-heavy `function` in a native thread, so that the worker's other requests keep running.

    The thread has no application context and no database session.
    """
    # The pool prints the traceback of any exception that escapes, so a refusal is returned as a value.
    result: Result | ApiError = gevent.get_hub().threadpool.apply(
        gevent.util.wrap_errors(ApiError, function), args, kwargs
    )
    if isinstance(result, ApiError):
        raise result
    return result
