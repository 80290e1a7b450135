"""The VAT columns of an invoice."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any

from rappo.accounting.vat import ALL_VAT_RATES
from rappo.accounting.vat_lines import build_vat_lines, sum_included_vat
from rappo.core.errors import FieldError
from rappo.core.money import ZERO_AMOUNT, calculate_included_vat

# Suppliers may round the printed VAT to 0.05.
ROUNDING_TOLERANCE = Decimal("0.05")


def build_vat_values(
    amount: Decimal, vat_lines: Sequence[dict[str, Decimal]], vat_amount: Decimal | None
) -> dict[str, Any]:
    """`vat_lines` takes precedence. A bare `vat_amount` gets a line if one rate explains it."""
    if vat_lines:
        stored_lines = build_vat_lines(vat_lines, amount)
        return {"vat_lines": stored_lines, "vat_amount": sum_included_vat(stored_lines)}
    vat_amount = vat_amount or ZERO_AMOUNT
    minimum, maximum = sorted([ZERO_AMOUNT, amount])
    if not minimum <= vat_amount <= maximum:
        message = f"value is {vat_amount}, expected {minimum} to {maximum}"
        raise FieldError("vat_amount", "out_of_range", message, min=minimum, max=maximum)
    line = {"rate": _infer_rate(amount, vat_amount), "amount": amount}
    return {"vat_lines": build_vat_lines([line], amount), "vat_amount": vat_amount}


def _infer_rate(amount: Decimal, vat_amount: Decimal) -> Decimal:
    difference, rate = min(
        (abs(calculate_included_vat(amount, rate) - vat_amount), rate) for rate in ALL_VAT_RATES
    )
    return rate if difference <= ROUNDING_TOLERANCE else Decimal(0)
