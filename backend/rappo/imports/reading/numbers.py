"""Parsers of numbers as people type them."""

import re
from decimal import Decimal

from rappo.core.fields import Amount, Integer, build_validation_error
from rappo.core.money import round_amount
from rappo.imports.reading.cells import Cell, format_cell

MAX_TEXT_LENGTH = 40
MAX_MAGNITUDE = 10**12
CHARACTER_REPLACEMENTS = str.maketrans(
    dict.fromkeys("\u2018\u2019\u00b4\u02bc`", "'") | dict.fromkeys("\u2212\u2013\u2014", "-")
)
CURRENCY_UNIT = re.compile(r"CHF|S?Fr\.?", re.IGNORECASE)
HOUR_UNIT = re.compile(r"(h|std|stunden|heures|ore|hours)\.?$", re.IGNORECASE)
DAY_UNIT = re.compile(r"(tage?|jours?|giorn[oi]|days?)$", re.IGNORECASE)
WEEK_UNIT = re.compile(r"(wochen|semaines|settimane|weeks)$", re.IGNORECASE)
PERCENT_UNIT = re.compile(r"%$")
WHOLE_FRANCS_SUFFIX = re.compile(r"(?<=\d)([.,])-{0,2}$")
AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
# The first group is the integer part with its thousands separators, the second the decimals.
NUMBER_PATTERNS = [
    re.compile(r"(\d+|(?=[.,]))(?:[.,](\d+))?"),
    re.compile(r"(\d{1,3}(?:[' ]\d{3})+)(?:[.,](\d+))?"),
    re.compile(r"(\d{1,3}(?:,\d{3})+)(?:\.(\d+))?"),
    re.compile(r"(\d{1,3}(?:\.\d{3})+)(?:,(\d+))?"),
]
# A trailing minus needs decimals, because `12-` may be a Swiss `12.-`.
ACCOUNTING_NEGATIVE = re.compile(r"\((.+)\)|(.+[.,]\d+)-")
DURATION = re.compile(r"([-+]?) ?(\d{1,5})[:h]([0-5]\d)(?::00)?")
AMOUNT_FIELD = Amount()
WORKLOAD_FIELD = Integer(1, 100)


def parse_amount(cell: Cell) -> Decimal:
    text = _remove_unit(cell, CURRENCY_UNIT)
    if isinstance(cell, str) and AMBIGUOUS_NUMBER.fullmatch(text.strip("+-() ")):
        message = "separator may mark thousands or decimals"
        raise build_validation_error("ambiguous_amount", message, text=text)
    amount = _convert_to_decimal(WHOLE_FRANCS_SUFFIX.sub(r"\g<1>00", text))
    if amount is None:
        raise build_validation_error("invalid_amount", "expected an amount such as 1'234.50")
    return AMOUNT_FIELD.deserialize(str(round_amount(amount)))


def parse_hours(cell: Cell) -> Decimal:
    """Return the hours of `8.4`, `8,4` or `8:24`, to two decimal places."""
    text = _remove_unit(cell, HOUR_UNIT)
    if match := DURATION.fullmatch(text):
        duration = round(int(match[2]) + Decimal(match[3]) / 60, 2)
        return -duration if match[1] == "-" else duration
    hours = _convert_to_decimal(text)
    if hours is None:
        raise build_validation_error("invalid_hours", "expected hours such as 8.4 or 8:24")
    return round(hours, 2)


def parse_days(cell: Cell) -> Decimal:
    return _parse_decimal(_remove_unit(cell, DAY_UNIT))


def parse_weeks(cell: Cell) -> Decimal:
    return _parse_decimal(_remove_unit(cell, WEEK_UNIT))


def parse_integer(cell: Cell) -> int:
    number = _convert_to_decimal(format_cell(cell))
    if number is None or number != int(number):
        raise build_validation_error("invalid_integer", "expected an integer")
    return int(number)


def parse_workload(cell: Cell) -> int:
    """Return 80 for `80%`, `80` and `0.8`."""
    number = _parse_decimal(_remove_unit(cell, PERCENT_UNIT), places=4)
    if not format_cell(cell).endswith("%"):
        if number == 1:
            raise build_validation_error("ambiguous_workload", "1 may mean 1% or 100%")
        if number < 1:
            number *= 100
    return WORKLOAD_FIELD.deserialize(parse_integer(number))


def _parse_decimal(text: str, places: int = 2) -> Decimal:
    number = _convert_to_decimal(text)
    if number is None:
        raise build_validation_error("invalid_number", "expected a number")
    return round(number, places)


def _remove_unit(cell: Cell, unit: re.Pattern[str]) -> str:
    text = " ".join(format_cell(cell).translate(CHARACTER_REPLACEMENTS).split())
    return unit.sub("", text, count=1).strip()


def _convert_to_decimal(text: str) -> Decimal | None:
    if len(text) > MAX_TEXT_LENGTH:
        return None
    if negative := ACCOUNTING_NEGATIVE.fullmatch(text):
        text = f"-{negative[1] or negative[2]}"
    digits = text[1:].lstrip() if text.startswith(("-", "+")) else text
    for pattern in NUMBER_PATTERNS:
        if match := pattern.fullmatch(digits):
            integer_digits = re.sub(r"\D", "", match[1])
            number = Decimal(f"0{integer_digits}.{match[2] or 0}")
            if number < MAX_MAGNITUDE:
                return -number if text.startswith("-") else number
    return None
