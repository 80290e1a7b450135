"""Rounding of CHF amounts."""

from decimal import ROUND_HALF_UP, Decimal

ZERO_AMOUNT = Decimal("0.00")


def round_amount(amount: Decimal) -> Decimal:
    return amount.quantize(Decimal("0.01"), ROUND_HALF_UP)


def round_cash_amount(amount: Decimal) -> Decimal:
    """Round to 0.05, the smallest coin."""
    return round_amount((amount * 20).quantize(Decimal(1), ROUND_HALF_UP) / 20)


def calculate_included_vat(gross_amount: Decimal, vat_rate: Decimal) -> Decimal:
    return round_amount(gross_amount * vat_rate / (100 + vat_rate))
