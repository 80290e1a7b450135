import pytest

from tests.support.extraction import is_highlighted, parse_text

IBAN = "CH77 0999 9000 0000 1234 5"
QR_IBAN = "CH22 3199 9000 0000 1234 5"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Rechnung Nr. 2027/1001 vom 09.01.2027", "2027/1001"),
        ("Kundennummer: 77\nRechnungsnummer: RE-1001", "RE-1001"),
        ("N° de facture : 1001", "1001"),
        ("Fattura n. 1001", "1001"),
        ("Invoice INV/2027/0008", "INV/2027/0008"),
        ("INVOICE\n# 1001", "1001"),
        ("Kunde\tBelegnummer\n77\t100’000", "100000"),
        ("Rechnung 09.01.2027", None),
        ("Total Rechnung 1'250.00", None),
    ],
)
def test_invoice_number(text, expected):
    assert parse_text(text)["invoice_no"] == expected


def test_iban_ends_before_the_next_word():
    assert parse_text(f"IBAN {IBAN} BIC POFICHBE")["iban"] == "CH7709999000000012345"


def test_iban_with_wrong_check_digits_is_rejected():
    assert parse_text("IBAN CH78 0999 9000 0000 1234 5")["iban"] is None


def test_one_of_several_ibans_is_highlighted():
    assert is_highlighted(parse_text(f"{IBAN}\nCH93 0076 2011 6238 5295 7"), "iban")


def test_qr_iban_is_preferred():
    assert parse_text(f"{IBAN}\n{QR_IBAN}")["iban"] == "CH2231999000000012345"


@pytest.mark.parametrize(
    ("account", "reference", "expected"),
    [
        (QR_IBAN, "00 00000 00000 00000 00000 10014", "000000000000000000000010014"),
        (QR_IBAN, "00 00000 00000 00000 00000 10015", None),
        (QR_IBAN, "RF18 5390 0754 7034", None),
        (IBAN, "RF18 5390 0754 7034", "RF18539007547034"),
        (IBAN, "00 00000 00000 00000 00000 10014", None),
    ],
)
def test_reference_must_be_valid_for_the_iban(account, reference, expected):
    assert parse_text(f"{account}\n{reference}")["qr_reference"] == expected


@pytest.mark.parametrize(
    ("item", "expected"),
    [
        ("Bleifrei 95", "fuel"),
        ("Timbres", "postage"),
        ("Detersivo", "cleaning"),
        ("Toner", "office"),
        ("Schrauben", "material"),
        ("Arbeitsschuhe", "staff"),
        ("Gemüse", "goods"),
        ("Parkhaus", "other"),
        ("Artikel", None),
    ],
)
def test_category(item, expected):
    assert parse_text(f"{item}\t20.50")["category"] == expected
