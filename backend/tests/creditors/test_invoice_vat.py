from decimal import Decimal

import pytest

from rappo.core.errors import FieldError
from rappo.creditors.vat import build_vat_values

SPLIT_LINES = [
    {"rate": Decimal("8.1"), "amount": Decimal("216.20")},
    {"rate": Decimal("2.6"), "amount": Decimal("513.00")},
]


def test_vat_amount_is_sum_over_lines():
    assert build_vat_values(Decimal("729.20"), SPLIT_LINES, None)["vat_amount"] == Decimal("29.20")


def test_lines_must_add_up_to_amount():
    with pytest.raises(FieldError, match="vat_lines"):
        build_vat_values(Decimal("729.25"), SPLIT_LINES, None)


@pytest.mark.parametrize(
    ("amount", "vat_amount", "expected_rates"),
    [
        ("87.20", "6.55", ["8.1"]),
        ("-513.00", "-13.00", ["2.6"]),
        ("729.20", "29.20", []),
        ("1.00", "0", []),
    ],
)
def test_bare_vat_amount_gets_line_if_one_rate_explains_it(amount, vat_amount, expected_rates):
    values = build_vat_values(Decimal(amount), [], Decimal(vat_amount))

    assert [line["rate"] for line in values["vat_lines"]] == expected_rates


def test_vat_amount_must_have_sign_of_amount():
    with pytest.raises(FieldError, match="vat_amount"):
        build_vat_values(Decimal("-100.00"), [], Decimal("7.49"))
