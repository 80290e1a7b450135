from collections.abc import Callable
from typing import ParamSpec, TypeVar

import gevent  # type: ignore[import-untyped]
from gevent.util import wrap_errors  # type: ignore[import-untyped]

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")


def run_in_thread(
    function: Callable[ParametersT, ResultT], *args: ParametersT.args, **kwargs: ParametersT.kwargs
) -> ResultT:
    """Call a blocking `function` on a native thread, so that other greenlets keep running."""
    # gevent prints an exception that leaves the thread, with its message, to stderr.
    wrapped_function = wrap_errors(Exception, function)
    result: ResultT | Exception = gevent.get_hub().threadpool.apply(wrapped_function, args, kwargs)
    if isinstance(result, Exception):
        raise result
    return result
