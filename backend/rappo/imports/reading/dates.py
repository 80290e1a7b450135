"""The parser of dates as people type them. The day precedes the month, except in ISO order."""

import re
from contextlib import suppress
from datetime import date

from rappo.core.dates import get_today
from rappo.core.fields import Date, build_validation_error
from rappo.extraction.parsing.dates import MONTHS_BY_NAME
from rappo.imports.reading.cells import Cell, format_cell, normalize_name

# A two-digit year is the latest one that lies at most this far ahead.
MAX_YEARS_AHEAD = 5
WEEKDAY_PREFIX = r"(?:[^\W\d]{2,10}\.?,? )?"
TIME_SUFFIX = r"(?:[ T]\d{1,2}:\d\d(?::\d\d(?:\.0+)?)?)?"
DATE_PATTERNS = [
    re.compile(WEEKDAY_PREFIX + pattern + TIME_SUFFIX)
    for pattern in (
        r"(?P<day>\d\d?)[./] ?(?P<month>\d\d?)[./] ?(?P<year>\d{4}|\d\d)",
        r"(?P<day>\d\d?)-(?P<month>\d\d?)-(?P<year>\d{4})",
        r"(?P<day>\d\d?)(?:\.|er)?[ -]?(?P<month>[^\W\d]{3,10})\.?[ -](?P<year>\d{4}|\d\d)",
        r"(?P<year>\d{4})[-./](?P<month>\d\d?)[-./](?P<day>\d\d?)",
    )
]
DATE_FIELD = Date()


def parse_date(cell: Cell) -> date:
    text = " ".join(format_cell(cell).split())
    for pattern in DATE_PATTERNS:
        match = pattern.fullmatch(text)
        if match and (month := _find_month(match["month"])):
            with suppress(ValueError):
                day = date(_expand_year(match["year"]), month, int(match["day"]))
                return DATE_FIELD.deserialize(day.isoformat())
            raise build_validation_error("nonexistent_date", "day or month is out of range")
    if text.isdecimal():
        # An Excel serial number has two possible epochs, 1900 and 1904.
        raise build_validation_error("numeric_date", "cell is a number, expected a date")
    raise build_validation_error("invalid_date", "expected a date such as 09.01.2027")


def _find_month(text: str) -> int | None:
    return int(text) if text.isdecimal() else MONTHS_BY_NAME.get(normalize_name(text))


def _expand_year(digits: str) -> int:
    if len(digits) > 2:
        return int(digits)
    latest_year = get_today().year + MAX_YEARS_AHEAD
    return latest_year - (latest_year - int(digits)) % 100
