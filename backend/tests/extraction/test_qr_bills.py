import pytest

from rappo.extraction.parsing.document import parse_document
from rappo.extraction.parsing.qr_bill import parse_qr_bill
from rappo.extraction.proposal import serialize_proposal
from tests.support.extraction import TODAY, build_transcript, get_vat_lines, is_highlighted
from tests.support.scans import build_qr_payload

SWICO_EXAMPLE = r"//S1/10/2027\/1001/11/270109/32/8.1:200;2.6:500/40/2:10;0:30"


def parse_bill(printed_text="", **payload_values):
    qr_bill = parse_qr_bill(build_qr_payload(**payload_values))
    return serialize_proposal(parse_document([build_transcript(printed_text)], qr_bill, TODAY))


@pytest.mark.parametrize(
    ("field_name", "expected"),
    [
        ("invoice_no", "2027/1001"),
        ("date", "2027-01-09"),
        ("due_date", "2027-02-08"),
        ("vat_amount", "29.20"),
    ],
)
def test_swico_fields(field_name, expected):
    assert parse_bill(billing_information=SWICO_EXAMPLE)[field_name] == expected


def test_swico_net_amounts_become_gross_lines():
    result = parse_bill(billing_information=SWICO_EXAMPLE)

    assert get_vat_lines(result) == {"8.1": "216.20", "2.6": "513.00"}


def test_swico_lines_add_up_to_a_rounded_amount():
    result = parse_bill(billing_information="//S1/32/8.1:200.10;2.6:500", amount="729.30")

    assert get_vat_lines(result) == {"8.1": "216.31", "2.6": "512.99"}


def test_swico_lines_that_miss_the_amount_are_highlighted():
    result = parse_bill(billing_information=SWICO_EXAMPLE, amount="500.00")

    assert is_highlighted(result, "vat_lines")


def test_swico_lines_with_the_same_rate_are_merged():
    result = parse_bill(billing_information="//S1/32/8.1:150;8.1:50", amount="216.20")

    assert result["vat_lines"] == [{"rate": "8.1", "amount": "216.20"}]


def test_zero_amount_of_a_notification_is_highlighted():
    assert is_highlighted(parse_bill(amount="0.00"), "amount")


def test_malformed_swico_tag_leaves_the_others_intact():
    result = parse_bill(billing_information="//S1/10/1001/11/271399/32/x")

    assert (result["invoice_no"], result["date"], result["vat_lines"]) == ("1001", None, [])


def test_code_overrides_the_printed_amount():
    assert parse_bill("Total\t100.00", amount="729.20")["amount"] == "729.20"


def test_printed_text_fills_what_the_code_lacks():
    result = parse_bill("Rechnung Nr. 1001\nTotal\t100.00", amount="")

    assert (result["invoice_no"], result["amount"]) == ("1001", "100.00")


def test_combined_address_is_split():
    creditor = ("K", "Alpina AG", "Industriestrasse 8", "6005 Luzern", "", "", "CH")

    assert parse_bill(creditor=creditor)["supplier_address"] == parse_bill()["supplier_address"]


def test_reference_with_a_wrong_check_digit_is_highlighted():
    assert is_highlighted(parse_bill(reference="000000000000000000000010015"), "qr_reference")


def test_iban_with_wrong_check_digits_is_highlighted():
    assert is_highlighted(parse_bill(account="CH7809999000000012345", reference=""), "iban")


def test_line_feeds_separate_lines_too():
    payload = build_qr_payload()

    assert parse_qr_bill(payload.replace("\r\n", "\n")) == parse_qr_bill(payload) != {}


@pytest.mark.parametrize(
    "payload",
    ["https://example.com", build_qr_payload()[:60], build_qr_payload().replace("0200", "0100")],
)
def test_other_payloads_are_ignored(payload):
    assert parse_qr_bill(payload) == {}
