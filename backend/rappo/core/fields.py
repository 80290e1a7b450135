"""Schema fields for request input. Each is bounded, and fails with a translatable code."""

import re
import unicodedata
from datetime import UTC, date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any

from marshmallow import ValidationError, fields, validate

from rappo.core.dates import format_month, format_week
from rappo.core.errors import NotFoundError

MIN_YEAR = 1900
MAX_YEAR = 2100
MAX_AMOUNT = "999999999.99"
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff]")


def build_validation_error(code: str, message: str, **values: Any) -> ValidationError:
    return ValidationError([{"code": code, "message": message, **values}])


def _check_range(value: int | Decimal, minimum: int | Decimal, maximum: int | Decimal) -> None:
    if not minimum <= value <= maximum:
        message = f"value is {value}, expected {minimum} to {maximum}"
        raise build_validation_error("out_of_range", message, min=minimum, max=maximum)


def _check_year(year: int) -> None:
    if not MIN_YEAR <= year <= MAX_YEAR:
        message = f"year is {year}, expected {MIN_YEAR} to {MAX_YEAR}"
        raise build_validation_error("year_out_of_range", message, min=MIN_YEAR, max=MAX_YEAR)


class Text(fields.String):
    """Trimmed NFC text. A required one must not be blank; a single-line one loses line breaks."""

    def __init__(self, max_length: int = 200, *, multiline: bool = False, **options: Any) -> None:
        super().__init__(metadata={"maxLength": max_length}, **options)
        self.max_length = max_length
        self.multiline = multiline

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = unicodedata.normalize("NFC", super()._deserialize(value, *args, **kwargs))
        text = text.strip() if self.multiline else " ".join(text.split())
        if CONTROL_CHARACTERS.search(text):
            raise build_validation_error("invalid", "text contains a control character")
        if self.required and not text:
            raise build_validation_error("required", "text is blank")
        if len(text) > self.max_length:
            message = f"length is {len(text)}, expected <= {self.max_length}"
            raise build_validation_error("too_long", message, max=self.max_length)
        return text


class Email(Text):
    """A lower-case ASCII address."""

    def __init__(self, **options: Any) -> None:
        super().__init__(254, **options)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        address = super()._deserialize(value, *args, **kwargs).lower()
        error = build_validation_error("invalid_email", "value is not an e-mail address")
        if not address.isascii():
            raise error
        try:
            return validate.Email()(address)
        except ValidationError:
            raise error from None


class Integer(fields.Integer):
    """An integer within bounds. Pass `strict=False` in a query string, where it arrives as text."""

    def __init__(self, minimum: int, maximum: int, *, strict: bool = True, **options: Any) -> None:
        super().__init__(
            strict=strict, metadata={"minimum": minimum, "maximum": maximum}, **options
        )
        self.bounds = (minimum, maximum)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> int:
        number = super()._deserialize(value, *args, **kwargs)
        _check_range(number, *self.bounds)
        return number


class Version(Integer):
    def __init__(self, *, required: bool = True) -> None:
        super().__init__(0, 2**31 - 1, required=required)


class DecimalString(fields.Field[Decimal]):
    """A decimal as a string. Floats and excess decimal places are rejected, not rounded."""

    def __init__(self, minimum: str, maximum: str, *, places: int = 2, **options: Any) -> None:
        self.pattern = rf"^-?[0-9]{{1,12}}(\.[0-9]{{1,{places}}})?$"
        super().__init__(metadata={"type": "string", "pattern": self.pattern}, **options)
        self.bounds = (Decimal(minimum), Decimal(maximum))
        self.places = places

    def _serialize(self, value: Decimal | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else f"{value:.{self.places}f}"

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Decimal:
        if not isinstance(value, str | int) or not re.fullmatch(self.pattern, str(value)):
            message = f"expected a decimal string with at most {self.places} decimal places"
            raise build_validation_error("invalid_decimal", message, places=self.places)
        number = round(Decimal(value), self.places)
        _check_range(number, *self.bounds)
        return number


class Amount(DecimalString):
    """A CHF amount that fits a `Numeric(12, 2)` column."""

    def __init__(self, minimum: str = f"-{MAX_AMOUNT}", **options: Any) -> None:
        super().__init__(minimum, MAX_AMOUNT, **options)


class Date(fields.Date):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> date:
        day = super()._deserialize(value, *args, **kwargs)
        _check_year(day.year)
        return day


class Timestamp(fields.AwareDateTime):
    """An ISO 8601 timestamp with an offset, loaded in UTC."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> datetime:
        timestamp = super()._deserialize(value, *args, **kwargs)
        _check_year(timestamp.year)
        return timestamp.astimezone(UTC)


class IsoWeek(fields.Field[date]):
    """An ISO week such as `2027-W09`, loaded as its Monday."""

    PATTERN = r"^[0-9]{4}-W[0-9]{2}$"

    def __init__(self, **options: Any) -> None:
        super().__init__(metadata={"type": "string", "pattern": self.PATTERN}, **options)

    def _serialize(self, value: date | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else format_week(value)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> date:
        error = build_validation_error("invalid", "expected an ISO week such as 2027-W09")
        if not re.fullmatch(self.PATTERN, str(value)):
            raise error
        try:
            week_start = date.fromisoformat(value)
        except ValueError:
            raise error from None
        _check_year(week_start.year)
        return week_start


class Month(fields.Field[date]):
    """A month such as `2027-03`, loaded as its first day."""

    PATTERN = r"^[0-9]{4}-(0[1-9]|1[0-2])$"

    def __init__(self, **options: Any) -> None:
        super().__init__(metadata={"type": "string", "pattern": self.PATTERN}, **options)

    def _serialize(self, value: date | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else format_month(value)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> date:
        if not re.fullmatch(self.PATTERN, str(value)):
            raise build_validation_error("invalid", "expected a month such as 2027-03")
        _check_year(int(value[:4]))
        return date.fromisoformat(f"{value}-01")


def parse_path_month(month: str) -> date:
    try:
        return Month().deserialize(month)
    except ValidationError:
        raise NotFoundError("month not found, expected a value such as 2027-03") from None


class Choice(fields.Enum[StrEnum]):
    def __init__(self, enum: type[StrEnum], **options: Any) -> None:
        super().__init__(enum, by_value=fields.String, **options)


class List(fields.List[Any]):
    """A list whose length is checked before its items are parsed."""

    def __init__(
        self, item: fields.Field[Any], max_length: int, *, min_length: int = 0, **options: Any
    ) -> None:
        super().__init__(item, metadata={"minItems": min_length, "maxItems": max_length}, **options)
        self.min_length = min_length
        self.max_length = max_length

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list) and len(value) > self.max_length:
            message = f"item count is {len(value)}, expected <= {self.max_length}"
            raise build_validation_error("too_many", message, max=self.max_length)
        items = super()._deserialize(value, *args, **kwargs)
        if len(items) < self.min_length:
            message = f"item count is {len(items)}, expected >= {self.min_length}"
            raise build_validation_error("required", message)
        return items
