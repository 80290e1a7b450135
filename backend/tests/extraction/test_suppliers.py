import pytest

from rappo.extraction.parsing.suppliers import propose_supplier
from rappo.extraction.parsing.text import TextLine
from tests.support.extraction import parse_ocr_passes, parse_text


@pytest.mark.parametrize(
    "text",
    [
        "Herzlich willkommen\nKeller AG\nSeestrasse 12\n8002 Zürich",
        "Keller AG - Seestrasse 12 - 8002 Zürich",
        "Käufer:\nKunden GmbH\nWeg 1\n3000 Bern\nVerkäufer:\nKeller AG",
    ],
)
def test_supplier(text):
    assert parse_text(text)["supplier"] == "Keller AG"


@pytest.mark.parametrize("printed_name", ["Muster AG", "Restaurant Muster AG", "MUSTER"])
def test_own_company_is_not_the_supplier(printed_name):
    text = f"{printed_name}\nDorfweg 1\n3000 Bern\nKeller AG"

    assert parse_text(text, recipient_name="Muster AG")["supplier"] == "Keller AG"


def test_supplier_address():
    assert parse_text("Moulin SA\n12 rue du Lac\nCH-1003 Lausanne")["supplier_address"] == {
        "street": "rue du Lac",
        "building_number": "12",
        "postal_code": "1003",
        "town": "Lausanne",
        "country": "CH",
    }


@pytest.mark.parametrize(
    ("first_line", "expected"),
    [
        ("Bäckerei Sonne", "Bäckerei Sonne"),
        ("Bäckerei und Café", "Keller AG"),
        ("Willkommen im Café", "Keller AG"),
    ],
)
def test_shop_name_precedes_its_operating_company(first_line, expected):
    assert parse_text(f"{first_line}\nKeller AG\n8002 Zürich")["supplier"] == expected


def test_website_replaces_an_unreadable_logo():
    assert parse_ocr_passes("Srvran\nwww.pizzeria-sonne.ch")["supplier"] == "Pizzeria Sonne"


def test_noise_before_the_name_is_dropped():
    line = TextLine("iy : mA Keller AG", ((0, 1),), word_confidences=(0.1, 0.6, 0.2, 0.9, 0.9))

    assert propose_supplier([[line]], recipient_name="")["supplier"].value == "Keller AG"
