from datetime import date

import pytest

from rappo.accounting.vat import format_vat_rate, get_vat_rates


@pytest.mark.parametrize(
    ("day", "expected"),
    [
        (date(2024, 1, 1), ["8.1", "2.6", "3.8", "0"]),
        (date(2023, 12, 31), ["7.7", "2.5", "3.7", "0"]),
        (date(2018, 1, 1), ["7.7", "2.5", "3.7", "0"]),
    ],
)
def test_vat_rates_depend_on_the_date(day, expected):
    assert [format_vat_rate(rate) for rate in get_vat_rates(day)] == expected
