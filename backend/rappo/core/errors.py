"""Errors that become `{code, message, details}` responses."""

from typing import Any


class ApiError(Exception):
    status_code: int

    def __init__(self, code: str, message: str, /, **details: Any) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


class UnauthorizedError(ApiError):
    status_code = 401


class NotFoundError(ApiError):
    """The resource is missing, or the caller is not allowed to use it."""

    status_code = 404

    def __init__(self, message: str = "resource not found") -> None:
        super().__init__("not_found", message)


class ConflictError(ApiError):
    """The current state of a resource rejects the request."""

    status_code = 409


class UnprocessableError(ApiError):
    """The input is well-formed but violates a domain rule."""

    status_code = 422


class FieldError(UnprocessableError):
    """One invalid input field, in the same format as a schema validation error."""

    def __init__(self, field_name: str, code: str, message: str, /, **values: Any) -> None:
        field_error = {"code": code, "message": message, **values}
        super().__init__(
            "validation_failed", f"{field_name}: {message}", **{field_name: field_error}
        )
