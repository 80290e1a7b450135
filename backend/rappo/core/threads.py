from collections.abc import Callable, Mapping
from typing import Any, ParamSpec, TypeVar

import gevent  # type: ignore[import-untyped]
from gevent.monkey import is_module_patched  # type: ignore[import-untyped]
from gevent.util import wrap_errors  # type: ignore[import-untyped]

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")


class SilentThreadPool:
    """gevent's thread pool, except that an exception is only raised and not also printed."""

    def apply(
        self,
        function: Callable[..., ResultT],
        args: tuple[Any, ...] = (),
        kwargs: Mapping[str, Any] | None = None,
    ) -> ResultT:
        # The worker runs no greenlets, and a thread switch takes longer than a file operation.
        if not is_module_patched("socket"):
            return function(*args, **(kwargs or {}))
        result: ResultT | Exception = gevent.get_hub().threadpool.apply(
            wrap_errors(Exception, function), args, kwargs
        )
        if isinstance(result, Exception):
            raise result
        return result


def run_in_thread(
    function: Callable[ParametersT, ResultT], *args: ParametersT.args, **kwargs: ParametersT.kwargs
) -> ResultT:
    """Call a blocking `function` on a native thread, so that other greenlets keep running."""
    return SilentThreadPool().apply(function, args, kwargs)
