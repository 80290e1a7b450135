"""Conversion of exceptions to error responses."""

import json
import logging
from collections.abc import Iterator
from typing import Any

from flask import Flask, Response
from sqlalchemy import Constraint, Index
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from werkzeug.exceptions import HTTPException, UnprocessableEntity

from rappo.core.database import Base
from rappo.core.errors import ApiError
from rappo.core.serialization import convert_to_json_value

HTTP_ERROR_CODES = {
    400: "bad_request",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    429: "rate_limited",
    500: "internal_error",
}
MARSHMALLOW_ERROR_CODES = {
    "Missing data for required field.": "required",
    "Field may not be null.": "required",
    "Unknown field.": "unknown_field",
}

logger = logging.getLogger(__name__)


def init_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(UnprocessableEntity, _handle_validation_error)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(IntegrityError, _handle_integrity_error)
    app.register_error_handler(StaleDataError, _handle_stale_data_error)
    app.register_error_handler(OperationalError, _handle_operational_error)
    app.register_error_handler(PoolTimeoutError, _handle_operational_error)


def _build_response(
    status_code: int, code: str, message: str, details: dict[str, Any] | None = None
) -> Response:
    body = {"code": code, "message": message, "details": convert_to_json_value(details or {})}
    # An error can quote input that orjson rejects, such as a lone surrogate in a field name.
    return Response(json.dumps(body), status_code, mimetype="application/json")


def _handle_api_error(error: ApiError) -> Response:
    return _build_response(error.status_code, error.code, error.message, error.details)


def _handle_http_error(error: HTTPException) -> Response:
    status_code = error.code or 500
    code = HTTP_ERROR_CODES.get(status_code, "bad_request")
    response = _build_response(status_code, code, error.description or error.name)
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def _handle_validation_error(error: Any) -> Response:
    """Handle the exception of webargs, whose `data` holds messages by request location."""
    details: dict[str, Any] = {}
    for messages in error.data["messages"].values():
        details.update(_flatten_field_errors(messages, path=()))
    message = "; ".join(f"{name}: {detail['message']}" for name, detail in details.items())
    return _build_response(422, "validation_failed", message, details)


def _flatten_field_errors(
    messages: dict[Any, Any] | list[Any], path: tuple[str, ...]
) -> Iterator[tuple[str, dict[str, Any]]]:
    """Yield the first error of each field, keyed by its dotted path."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from _flatten_field_errors(nested_messages, (*path, str(key)))
    elif isinstance(messages[0], str):
        code = MARSHMALLOW_ERROR_CODES.get(messages[0], "invalid")
        yield ".".join(path), {"code": code, "message": messages[0]}
    else:
        yield ".".join(path), messages[0]


def _handle_integrity_error(error: Any) -> Response:
    """Return 409 with the `reason_code` in the `info` of the violated constraint."""
    constraint_name = error.orig.diag.constraint_name
    table = Base.metadata.tables[error.orig.diag.table_name]
    constraints: list[Constraint | Index] = [*table.constraints, *table.indexes]
    reason_codes = {
        constraint.name: constraint.info.get("reason_code") for constraint in constraints
    }
    reason_codes[table.primary_key.name] = "id_conflict"
    if reason_code := reason_codes.get(constraint_name):
        return _build_response(409, reason_code, f"constraint {constraint_name} violated")
    raise error


def _handle_stale_data_error(_error: StaleDataError) -> Response:
    return _build_response(409, "version_conflict", "row was changed by a concurrent request")


def _handle_operational_error(error: OperationalError | PoolTimeoutError) -> Response:
    logger.error("database operation failed", exc_info=error)
    return _build_response(503, "service_unavailable", "database is unavailable")
