from contextlib import suppress
from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given, strategies
from marshmallow import ValidationError

from rappo.imports.reading.dates import parse_date
from rappo.imports.reading.numbers import parse_amount, parse_days, parse_hours, parse_workload


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1'234.50", "1234.50"),
        ("1\u2019234.50", "1234.50"),
        ("1 234,50", "1234.50"),
        ("1\u202f234,50", "1234.50"),
        ("1,234.50", "1234.50"),
        ("1.234,50", "1234.50"),
        ("12,5", "12.50"),
        ("12.-", "12.00"),
        ("Fr. 12.\u2013", "12.00"),
        ("CHF 12", "12.00"),
        ("(12.50)", "-12.50"),
        ("12.50-", "-12.50"),
        ("\u221212.50", "-12.50"),
    ],
)
def test_parse_amount_accepts_typed_forms(text, expected):
    assert parse_amount(text) == Decimal(expected)


def test_parse_amount_rounds_numeric_cell():
    assert parse_amount(Decimal("1.235")) == Decimal("1.24")


@pytest.mark.parametrize(
    ("text", "expected"), [("8.4", "8.4"), ("8,4", "8.4"), ("8:24", "8.4"), ("-0:30 h", "-0.5")]
)
def test_parse_hours_accepts_typed_forms(text, expected):
    assert parse_hours(text) == Decimal(expected)


def test_parse_hours_preserves_every_minute():
    assert [round(parse_hours(f"0:{minute:02}") * 60) for minute in range(60)] == list(range(60))


@pytest.mark.parametrize("cell", ["80%", "80 %", "80", "0,8", "80.00%", Decimal("0.8")])
def test_parse_workload_accepts_percentage_and_fraction(cell):
    assert parse_workload(cell) == 80


@pytest.mark.parametrize(
    "text",
    ["9.1.27", "09.01.2027", "09/01/2027", "2027-01-09", "Samstag, 9. Januar 2027", "9-janv.-27"],
)
def test_parse_date_accepts_typed_forms(text):
    assert parse_date(text) == date(2027, 1, 9)


def test_parse_date_reads_high_two_digit_year_as_last_century():
    assert parse_date("3.4.85") == date(1985, 4, 3)


@pytest.mark.parametrize(
    ("parse_cell", "text", "expected_code"),
    [
        (parse_amount, "1,234", "ambiguous_amount"),
        (parse_amount, "CHF 1.234", "ambiguous_amount"),
        (parse_amount, "1e3", "invalid_amount"),
        (parse_amount, "12-", "invalid_amount"),
        (parse_amount, "EUR 12", "invalid_amount"),
        (parse_amount, "1000000000", "out_of_range"),
        (parse_hours, "8:75", "invalid_hours"),
        (parse_workload, "1", "ambiguous_workload"),
        (parse_workload, "62.5%", "invalid_integer"),
        (parse_workload, "120%", "out_of_range"),
        (parse_date, "29.2.27", "nonexistent_date"),
        (parse_date, "01/13/2027", "nonexistent_date"),
        (parse_date, "46396", "numeric_date"),
        (parse_date, "9.1.", "invalid_date"),
    ],
)
def test_parser_names_cause_of_error(parse_cell, text, expected_code):
    with pytest.raises(ValidationError) as raised:
        parse_cell(text)

    assert raised.value.messages[0]["code"] == expected_code


@given(
    strategies.text("0123456789.,'-+:%/ eh")
    | strategies.text()
    | strategies.floats(allow_nan=False).map(Decimal)
)
def test_parsers_raise_only_validation_errors(cell):
    for parse_cell in (parse_amount, parse_hours, parse_days, parse_workload, parse_date):
        with suppress(ValidationError):
            assert parse_cell(cell) is not None
