"""Schema fields for bank details."""

from typing import Any

from stdnum import iban

from rappo.core.fields import Text, build_validation_error


class Iban(Text):
    """An IBAN in any case or spacing, loaded without spaces. It may be empty."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if text and not iban.is_valid(text):
            raise build_validation_error(
                "invalid_iban", "format or check digits of IBAN are invalid"
            )
        return iban.compact(text)
