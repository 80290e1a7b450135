from datetime import date
from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st

from rappo.extraction.parsing.amounts import find_amounts
from rappo.extraction.parsing.dates import find_dates
from rappo.extraction.parsing.qr_bill import parse_qr_bill
from rappo.extraction.parsing.swico import parse_swico
from rappo.extraction.proposal import FIELD_NAMES
from tests.support.extraction import get_vat_lines, parse_ocr_passes, parse_text
from tests.support.scans import build_qr_payload, format_amount

AMOUNTS = st.decimals("0.00", "999999.99", places=2)
DOCUMENT_TOKENS = [
    *"\n\n\n\t .,-/%'",
    *("Total ", "MwSt ", "Bar ", "Rückgeld ", "CHF ", "EUR ", "Rechnung Nr. ", "Jan ", "8.1% "),
]


def build_text_strategy(tokens):
    """Mix arbitrary text with numbers and with the `tokens` that a parser reacts to."""
    parts = st.one_of(
        st.text(max_size=5),
        st.sampled_from(tokens),
        st.integers(0, 2100).map(str),
        AMOUNTS.map(str),
    )
    return st.lists(parts, min_size=10, max_size=60).map("".join)


@given(st.dictionaries(st.integers(0, 31), st.text()))
def test_qr_parser_accepts_any_text_in_any_line(replacements):
    lines = build_qr_payload(billing_information="//S1/32/8.1").splitlines()
    payload = "\n".join(replacements.get(index, line) for index, line in enumerate(lines))

    assert parse_qr_bill(payload).keys() <= set(FIELD_NAMES)


@given(build_text_strategy(["/10/", "/11/", "/32/", "/40/", ":", ";", "\\"]), st.none() | AMOUNTS)
def test_swico_parser_accepts_any_text(text, amount):
    assert parse_swico(f"//S1{text}", amount).keys() <= set(FIELD_NAMES)


@given(build_text_strategy(DOCUMENT_TOKENS))
def test_amounts_in_any_text_have_two_decimal_places(text):
    assert all(amount.value.as_tuple().exponent == -2 for amount in find_amounts(text))


@given(build_text_strategy(DOCUMENT_TOKENS))
def test_dates_in_any_text_are_in_this_century(text):
    assert all(2000 <= match.value.year < 2100 for match in find_dates(text))


@given(build_text_strategy(DOCUMENT_TOKENS), st.sampled_from([parse_text, parse_ocr_passes]))
def test_vat_lines_add_up_to_the_amount_in_any_text(text, parse):
    result = parse(f"Total\t87.20\nMwSt 8.1%\t6.53\n{text}")

    line_amounts = list(map(Decimal, get_vat_lines(result).values()))
    assert not line_amounts or sum(line_amounts) == Decimal(result["amount"])


@given(AMOUNTS)
def test_formatted_amount_is_read_back(amount):
    assert [match.value for match in find_amounts(format_amount(amount))] == [amount]


@given(
    st.dates(date(2000, 1, 1), date(2099, 12, 31)),
    st.sampled_from(["%d.%m.%Y", "%d.%m.%y", "%d/%m/%Y", "%Y-%m-%d"]),
)
def test_formatted_date_is_read_back(day, date_format):
    assert [match.value for match in find_dates(day.strftime(date_format))] == [day]
