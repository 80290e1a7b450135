import pytest

from tests.support.extraction import is_highlighted, parse_ocr_passes, parse_text


@pytest.mark.parametrize(
    ("printed", "expected"),
    [
        ("1'234.50", "1234.50"),
        ("1’234.50", "1234.50"),
        ("1 234,50", "1234.50"),
        ("1.234,50", "1234.50"),
        ("1,234.50", "1234.50"),
        ("Fr. 12.–", "12.00"),
        ("CHF 120", "120.00"),
        ("*20.50", "20.50"),
        ("-8,79", "-8.79"),
    ],
)
def test_amount_formats(printed, expected):
    assert parse_text(f"Total\t{printed}")["amount"] == expected


@pytest.mark.parametrize(
    "label", ["Summe", "Total TTC", "Totale", "Amount due", "Bar", "TWINT", "T O T A L"]
)
def test_total_labels(label):
    assert parse_text(f"Wein\t50.00\n{label}\t20.50")["amount"] == "20.50"


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("Total\t20.50\nBar\t50.00\nRückgeld\t29.50", id="cash given"),
        pytest.param("Menu\t20.50\nBar\t50.00\nRückgeld\t29.50", id="cash minus change"),
        pytest.param("Total CHF\t20.50\nTotal EUR\t21.90", id="converted total"),
        pytest.param("Total\tCHF 20.50\tEUR 21.90", id="converted total on the same line"),
        pytest.param("CHE-999.123.455\nTotal\t20.50\nTotal EUR\t21.90", id="implied CHF"),
        pytest.param("Total\t20.50\nTrinkgeld\t2.50\nTotal inkl. Trinkgeld\t23.00", id="tip"),
        pytest.param("Zwischensumme\t25.50\nRabatt\t-5.00\nTotal\t20.50", id="discount"),
        pytest.param("Total\t20.52\nRundung\t-0.02\nVisa\t20.50", id="cash rounding"),
        pytest.param("Total\t18.96\nMwSt 8.1%\t1.54\nPrämie\t20.50", id="net total"),
        pytest.param("Währung\tEndbetrag\nCHF\t20.50", id="column heading"),
        pytest.param("Brot\t8.00\nKäse\t12.50\n20.50", id="sum of the items"),
    ],
)
def test_total_among_other_amounts(text):
    assert parse_text(text)["amount"] == "20.50"


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("Totai\t20.50", id="letter in the label"),
        pytest.param("Total\t2O.5O", id="letter for a digit"),
        pytest.param("Total\t20 50", id="lost point"),
        pytest.param("Total\t28.50\nBar\t50.00\nRückgeld\t29.50", id="wrong digit"),
    ],
)
def test_ocr_errors_are_corrected(text):
    assert parse_ocr_passes(text)["amount"] == "20.50"


@pytest.mark.parametrize(
    "text", ["Total 09.01.2027", "Total 8.10%", "Total 14.46 Uhr", "Brot 3.20"]
)
def test_amount_is_null_without_a_total(text):
    assert parse_text(text)["amount"] is None


def test_unconfirmed_ocr_total_is_highlighted():
    assert is_highlighted(parse_ocr_passes("Total\t20.50"), "amount")


def test_payment_confirms_the_total():
    assert not is_highlighted(parse_ocr_passes("Total\t20.50\nVisa\t20.50"), "amount")


def test_total_on_which_the_passes_disagree_is_highlighted():
    result = parse_ocr_passes("Total\t20.50\nVisa\t20.50", "Total\t28.50\nVisa\t28.50")

    assert is_highlighted(result, "amount")


@pytest.mark.parametrize(("total", "expected"), [("120.00", True), ("-120.00", False)])
def test_total_of_a_credit_note_is_highlighted_without_a_sign(total, expected):
    assert is_highlighted(parse_text(f"Gutschrift Nr. 17\nTotal\t{total}"), "amount") is expected


def test_total_with_a_prepayment_is_highlighted():
    result = parse_text("Netto\t100.00\nTVA 20%\t20.00\nTotal TTC\t120.00\nSolde à payer\t70.00")

    assert (result["amount"], is_highlighted(result, "amount")) == ("120.00", True)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Total\tFr. 20.50", "CHF"),
        ("Tel. +41 44 000 00 00\nTotal\t20.50", "CHF"),
        ("Summe\t20,50 €", "EUR"),
        ("Mo-Fr 8.00-20.00 Uhr\nSumme\t20,50 €", "EUR"),
        ("Fr 08.01.2027\nSumme\t20,50 €", "EUR"),
        ("CHE-999.123.455\nTotal EUR\t20.50", "EUR"),
        ("CHE-999.123.455\nPreise in EUR\nTotal\t20.50", "EUR"),
        ("Total\t$20.50", "USD"),
        ("Total\t20.50", None),
    ],
)
def test_currency(text, expected):
    assert parse_text(text)["currency"] == expected
