"""Schema fields for personal data and contract terms."""

import re
from datetime import date
from typing import Any

from marshmallow import fields, validate
from stdnum.ch import ssn

from rappo.core.dates import get_today
from rappo.core.fields import Date, DecimalString, Integer, List, Text, build_validation_error

# A number copied from a phone's contacts is wrapped in bidirectional formatting characters.
BIDI_CONTROLS = re.compile(r"[\u200e\u200f\u202a-\u202e]")
PHONE_SEPARATORS = re.compile(r"[ ()./\-\u2010-\u2013]")
COMPACT_PHONE_NUMBER = re.compile(r"\+?[0-9]{7,17}")


class WeeklyHours(DecimalString):
    def __init__(self, **options: Any) -> None:
        super().__init__("1", "50", **options)


class MaxWeeklyHours(fields.Integer):
    def __init__(self, **options: Any) -> None:
        super().__init__(strict=True, validate=validate.OneOf([45, 50]), **options)


class VacationWeeks(DecimalString):
    def __init__(self, **options: Any) -> None:
        super().__init__("4", "13", **options)


class Workdays(List):
    """ISO weekdays, loaded in order and without duplicates."""

    def __init__(self, **options: Any) -> None:
        super().__init__(Integer(1, 7), 7, min_length=1, **options)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        return sorted(set(super()._deserialize(value, *args, **kwargs)))


class AhvNumber(Text):
    """An AHV number with or without separators, loaded as `756.1234.5678.97`. It may be empty."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if not text:
            return ""
        if not ssn.is_valid(text):
            message = "format or check digit of AHV number is invalid"
            raise build_validation_error("invalid_ahv_number", message)
        return ssn.format(text)


class PhoneNumber(Text):
    """A phone number, kept with the separators that were typed. It may be empty."""

    def __init__(self, **options: Any) -> None:
        super().__init__(40, **options)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = BIDI_CONTROLS.sub("", super()._deserialize(value, *args, **kwargs))
        if text and not COMPACT_PHONE_NUMBER.fullmatch(PHONE_SEPARATORS.sub("", text)):
            raise build_validation_error("invalid_phone", "expected 7 to 17 digits")
        return text


class BirthDate(Date):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> date:
        day = super()._deserialize(value, *args, **kwargs)
        if day >= get_today():
            message = f"date is {day}, expected before today"
            raise build_validation_error("birth_date_not_past", message)
        return day
