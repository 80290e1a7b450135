"""Conversion of domain values to JSON values, outside of schemas."""

import json
from datetime import date
from typing import Any


def convert_to_json_value(value: Any) -> Any:
    """Return a deep copy of `value` with dates in ISO 8601, and UUIDs and decimals as strings."""
    return json.loads(json.dumps(value, default=_format_scalar))


def _format_scalar(value: object) -> str:
    return value.isoformat() if isinstance(value, date) else str(value)
