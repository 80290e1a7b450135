from datetime import UTC, date, datetime
from decimal import Decimal
from io import BytesIO

import pytest
from openpyxl import load_workbook

from rappo.exports.archives import sanitize_file_name
from rappo.exports.spreadsheets import Column, Sheet, write_workbook
from tests.support.creditors import QR_REFERENCE


def write_and_read_cell(value):
    file = BytesIO()
    write_workbook(file, [Sheet("Values", [Column("Value")], [[value]])])
    return load_workbook(file)["Values"]["A2"]


@pytest.mark.parametrize("text", ["=1+1", "#N/A", "-12.50", QR_REFERENCE])
def test_text_stays_text(text):
    cell = write_and_read_cell(text)

    assert (cell.value, cell.data_type, cell.number_format) == (text, "s", "@")


def test_negative_amount_stays_a_number():
    cell = write_and_read_cell(Decimal("-12.50"))

    assert (cell.value, cell.data_type) == (-12.5, "n")


def test_date_stays_a_date():
    assert write_and_read_cell(date(2027, 3, 1)).value.date() == date(2027, 3, 1)


def test_timestamp_is_written_in_swiss_time():
    cell = write_and_read_cell(datetime(2027, 7, 1, 6, 30, tzinfo=UTC))

    assert cell.value.isoformat() == "2027-07-01T08:30:00"


def test_characters_that_xml_forbids_are_dropped():
    assert write_and_read_cell("a\x01b\uffff").value == "ab"


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("../../Muster: AG", "Muster AG"),
        ("Café S.A.", "Café S.A"),
        ("..", "_"),
        ("é" * 99, "é" * 60),
    ],
)
def test_file_name_is_one_short_path_segment(name, expected_name):
    assert sanitize_file_name(name) == expected_name
