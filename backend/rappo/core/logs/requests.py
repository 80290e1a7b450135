"""The id and the log line of each request."""

import logging
import re
import time
from uuid import uuid4

from flask import Flask, Response, g, request

from rappo.core.logs.formatting import request_id

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")

logger = logging.getLogger(__name__)


def init_request_logs(app: Flask) -> None:
    """Call this before registering any `before_request` function that can reject a request."""
    app.before_request(_start_request)
    app.after_request(_log_response)
    app.teardown_request(_clear_request_id)


def _start_request() -> None:
    g.request_start_time = time.perf_counter()
    received_id = request.headers.get(REQUEST_ID_HEADER, "")
    request_id.set(received_id if REQUEST_ID_PATTERN.fullmatch(received_id) else uuid4().hex)


def _log_response(response: Response) -> Response:
    response.headers.set(REQUEST_ID_HEADER, request_id.get())
    fields = {
        "method": request.method,
        # The route's template, because a URL can hold a token or a search term.
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
        "client_address": request.remote_addr,
    }
    logger.info("request", extra={"fields": fields})
    return response


def _clear_request_id(_error: BaseException | None) -> None:
    request_id.set(None)
