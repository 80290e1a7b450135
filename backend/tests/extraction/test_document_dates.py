import pytest

from tests.support.extraction import is_highlighted, parse_ocr_passes, parse_text


@pytest.mark.parametrize(
    "printed",
    [
        "09.01.2027",
        "9.1.27",
        "09. 01. 2027",
        "09.01 2027",
        "09/01/2027",
        "2027-01-09",
        "9. Januar 2027",
        "9 janvier 2027",
        "9 gennaio 2027",
        "09-Jan-27",
        "January 9th, 2027",
    ],
)
def test_date_formats(printed):
    assert parse_text(printed)["date"] == "2027-01-09"


def test_month_comes_first_on_an_invoice_in_dollars():
    assert parse_text("Date: 01/09/2027\nTotal\t$4.11")["date"] == "2027-01-09"


@pytest.mark.parametrize("text", ["29.02.2027", "09.01.2029", "Tel. 044.12.11.10", "12:01:27"])
def test_date_is_null_if_impossible(text):
    assert parse_text(text)["date"] is None


@pytest.mark.parametrize(
    "text",
    [
        "Lieferdatum: 04.01.2027\nRechnungsdatum: 09.01.2027",
        "Zeitraum 01.12.2026 - 31.12.2026\nLuzern, 9. Januar 2027",
        "Umtausch bis 23.01.2027\n09.01.2027 10:42",
        "Bestelldatum\tDatum\n04.01.2027\t09.01.2027",
        "Rechnung zur Bestellung vom 04.01.2027\nRechnung 1001 vom 09.01.2027",
        "Die Prämie ist am 04.01.2027\nzu begleichen.\t09.01.2027",
    ],
)
def test_document_date_among_other_dates(text):
    assert parse_text(text)["date"] == "2027-01-09"


def test_majority_of_the_passes_decides():
    assert parse_ocr_passes("08.01.2027", "09.01.2027", "09.01.2027")["date"] == "2027-01-09"


def test_date_that_one_pass_disputes_is_highlighted():
    assert is_highlighted(parse_ocr_passes("08.01.2027", "09.01.2027", "09.01.2027"), "date")


def test_barely_legible_date_is_highlighted():
    assert is_highlighted(parse_ocr_passes("09.01.2027", confidence=0.5), "date")


@pytest.mark.parametrize(
    "terms",
    [
        "Zahlbar bis 08.02.2027",
        "Date d’échéance\t08/02/2027",
        "Scadenza\n08.02.2027",
        "Zahlbar mit 2% Skonto bis 19.01.2027\nFällig am 08.02.2027",
        "Zahlbar innert 10 Tagen mit 2% Skonto, 30 Tage netto",
    ],
)
def test_due_date(terms):
    assert parse_text(f"Datum: 09.01.2027\n{terms}")["due_date"] == "2027-02-08"
