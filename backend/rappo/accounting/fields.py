import re
from decimal import Decimal
from typing import Any

from rappo.accounting.vat import ALL_VAT_RATES, format_vat_rate
from rappo.core.fields import DecimalString, Text, build_validation_error


class VatRate(DecimalString):
    """A current or earlier Swiss VAT rate in percent, dumped without trailing zeros."""

    def __init__(self, **options: Any) -> None:
        super().__init__("0", "100", **options)

    def _serialize(self, value: Decimal | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else format_vat_rate(value)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Decimal:
        rate = super()._deserialize(value, *args, **kwargs)
        if rate not in ALL_VAT_RATES:
            message = f"rate is {rate}, expected a Swiss VAT rate such as 8.1"
            raise build_validation_error("invalid_vat_rate", message)
        return rate


class AccountNumber(Text):
    """A number in the chart of accounts, or an empty string."""

    def __init__(self, **options: Any) -> None:
        super().__init__(20, **options)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        account_number = super()._deserialize(value, *args, **kwargs).replace(" ", "")
        if account_number and not re.fullmatch(r"[0-9]{3,10}", account_number):
            raise build_validation_error("invalid_account_number", "expected 3 to 10 digits")
        return account_number
