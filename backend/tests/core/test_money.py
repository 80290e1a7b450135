from decimal import Decimal

import pytest

from rappo.core.money import calculate_included_vat, round_cash_amount


@pytest.mark.parametrize(
    ("amount", "expected"), [("12.32", "12.30"), ("12.33", "12.35"), ("9.98", "10.00")]
)
def test_round_cash_amount(amount, expected):
    assert str(round_cash_amount(Decimal(amount))) == expected


@pytest.mark.parametrize(
    ("gross_amount", "vat_rate", "expected"),
    [("87.20", "8.1", "6.53"), ("51.30", "2.6", "1.30"), ("32.43", "8.1", "2.43")],
)
def test_calculate_included_vat(gross_amount, vat_rate, expected):
    assert str(calculate_included_vat(Decimal(gross_amount), Decimal(vat_rate))) == expected
