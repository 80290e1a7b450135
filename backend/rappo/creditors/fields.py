"""Schema fields and validators of an invoice."""

import re
from decimal import Decimal
from typing import Any

from rappo.core.fields import Text, build_validation_error


class CompactText(Text):
    """Text that is loaded in upper case and without spaces, dots or hyphens."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return re.sub(r"[ .-]", "", super()._deserialize(value, *args, **kwargs)).upper()


def validate_country_code(code: str) -> None:
    if not re.fullmatch(r"([A-Z]{2})?", code):
        raise build_validation_error("invalid_country_code", "expected two letters such as CH")


def validate_nonzero_amount(amount: Decimal) -> None:
    if not amount:
        raise build_validation_error("zero_amount", "amount is 0, expected any other value")
