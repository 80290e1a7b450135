"""Logs as one JSON object per line.

gunicorn imports this module before gevent patches `ssl`, so it uses only the standard library.
"""

import json
import logging
import re
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any

QUERY_STRING_PATTERN = re.compile(r"\?\S+=\S*")
# Other libraries log from WARNING: at INFO, the rate limiter names e-mail addresses.
VERBOSE_LOGGER_NAMES = ("rappo", "gunicorn.error", "celery.app.trace")
MAX_EXCEPTION_CHAIN_LENGTH = 5

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


def configure_logging(level: int | str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    for logger_name in VERBOSE_LOGGER_NAMES:
        logger = logging.getLogger(logger_name)
        logger.setLevel(level)
        logger.handlers.clear()
        logger.propagate = True


class JsonFormatter(logging.Formatter):
    """Adds the values of `extra={"fields": ...}`. Omits query strings and exception messages."""

    def format(self, record: logging.LogRecord) -> str:
        error = record.exc_info[1] if record.exc_info else None
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": QUERY_STRING_PATTERN.sub("", _get_message(record)),
            "request_id": request_id.get(),
            **getattr(record, "fields", {}),
            "exceptions": _describe_exceptions(error) or None,
        }
        return json.dumps({key: value for key, value in entry.items() if value is not None})


def _get_message(record: logging.LogRecord) -> str:
    # Libraries such as Celery repeat the exception's message in the record's arguments.
    is_library_exception = record.exc_info and not record.name.startswith("rappo")
    return str(record.msg) if is_library_exception else record.getMessage()


def _describe_exceptions(error: BaseException | None) -> list[dict[str, Any]]:
    """Describe `error` and its causes. Their messages can hold row values and user input."""
    descriptions: list[dict[str, Any]] = []
    while error and len(descriptions) < MAX_EXCEPTION_CHAIN_LENGTH:
        descriptions.append(
            {
                "type": f"{type(error).__module__}.{type(error).__qualname__}",
                "code": getattr(error, "pgcode", None) or getattr(error, "errno", None),
                "stack": [
                    f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
                    for frame, line_number in traceback.walk_tb(error.__traceback__)
                ],
            }
        )
        error = error.__cause__ or error.__context__
    return descriptions
