import pytest

from tests.support.extraction import get_vat_lines, is_highlighted, parse_ocr_passes, parse_text

TWO_RATES = "Total\t83.73\nMwSt\tBrutto\tSteuer\n2.6%\t51.30\t1.30\n8.1%\t32.43\t2.43"


def test_vat_amount_confirms_the_rate():
    result = parse_text("Total\t87.20\nMwSt 8.10%\t6.53")

    assert (result["vat_rate"], result["vat_amount"]) == ("8.1", "6.53")
    assert not is_highlighted(result, "vat_rate")


def test_table_gives_one_line_per_rate():
    result = parse_text(TWO_RATES)

    assert get_vat_lines(result) == {"2.6": "51.30", "8.1": "32.43"}
    assert (result["vat_rate"], result["vat_amount"]) == (None, "3.73")


def test_two_vat_amounts_split_the_total():
    result = parse_text("Total\t83.73\nMwSt 2.6%\t1.30\nMwSt 8.1%\t2.43")

    assert get_vat_lines(result) == {"2.6": "51.30", "8.1": "32.43"}


def test_lines_add_up_to_a_rounded_total():
    result = parse_text(TWO_RATES.replace("83.73", "83.75"))

    assert get_vat_lines(result) == {"2.6": "51.32", "8.1": "32.43"}


def test_arithmetic_drops_a_rate_that_is_listed_but_unused():
    result = parse_text("Total\t87.20\nMwSt 2.6%\t0.00\nMwSt 8.1%\t6.53")

    assert get_vat_lines(result) == {"8.1": "87.20"}


@pytest.mark.parametrize("vat_line", ["HUST 8.18\t6.53", "MwSt ?\t80.67\t6.53", "MwSt\t6.53"])
def test_arithmetic_recovers_an_illegible_rate(vat_line):
    assert parse_ocr_passes(f"Total\t87.20\n{vat_line}")["vat_rate"] == "8.1"


@pytest.mark.parametrize(("day", "expected"), [("01.06.2023", "2.5"), ("01.06.2024", "2.6")])
def test_date_decides_between_rates_that_both_fit(day, expected):
    assert parse_text(f"{day}\nTotal\t5.95\nMwSt\t5.80\t0.15")["vat_rate"] == expected


def test_rate_without_a_vat_amount_is_highlighted():
    result = parse_text("Total\t87.20\ninkl. 8.1% MwSt")

    assert (result["vat_rate"], is_highlighted(result, "vat_rate")) == ("8.1", True)


def test_discount_percentage_is_not_a_rate():
    assert parse_text("CHE-999.123.455 MWST\nRabatt 10%\t2.00\nTotal\t18.00")["vat_lines"] == []


def test_credit_note_has_negative_lines():
    result = parse_text("Netto\t-80.67\nMwSt 8.1%\t-6.53\nTotal\t-87.20")

    assert (get_vat_lines(result), result["vat_amount"]) == ({"8.1": "-87.20"}, "-6.53")
