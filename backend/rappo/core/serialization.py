"""Conversion of domain values to JSON values, outside of schemas."""

import json
from datetime import date
from typing import Any


def encode_json(value: Any) -> str:
    """Encode `value` with dates in ISO 8601, and UUIDs and decimals as strings."""
    return json.dumps(value, default=_format_scalar)


def convert_to_json_value(value: Any) -> Any:
    return json.loads(encode_json(value))


def _format_scalar(value: object) -> str:
    return value.isoformat() if isinstance(value, date) else str(value)
