from datetime import date, time, timedelta
from decimal import Decimal
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from rappo.core.errors import ApiError
from rappo.core.translations import Language, translate_section
from rappo.imports.reading.cells import format_cell, normalize_name
from rappo.imports.reading.csv_files import decode_text
from rappo.imports.reading.dates import parse_date
from rappo.imports.reading.numbers import parse_amount, parse_hours, parse_workload
from rappo.imports.reading.tables import MAX_ROW_COUNT, read_table
from rappo.imports.reading.xlsx_files import MAX_UNCOMPRESSED_BYTES
from rappo.imports.vocabulary import build_column, list_synonyms
from tests.support.imports import build_csv, build_workbook, save_workbook

COLUMNS = [
    build_column(Language.EN, "date", parse_date, is_required=True),
    build_column(Language.EN, "total", parse_amount),
    build_column(Language.EN, "workload_pct", parse_workload),
    build_column(Language.EN, "weekly_hours", parse_hours),
    build_column(Language.EN, "address", format_cell),
]
DAY = date(2027, 1, 9)
EXPECTED_VALUES = [{"date": DAY, "total": Decimal("12.50")}]


def read_values(data):
    return [row.values for row in read_table(data, COLUMNS, "date").rows]


def get_file_error(data):
    with pytest.raises(ApiError) as raised:
        read_values(data)
    return raised.value.code, raised.value.details


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize(
    "text", ["ü", "é", "ç", "\u2019", "Müller", "René;François", "D\u2019Amico", "Fr. 12.\u2013"]
)
def test_decode_text_reads_short_texts(text, encoding):
    assert decode_text(text.encode(encoding)) == text


def test_decode_text_prefers_utf8_for_text_with_symbols():
    text = (
        "Date,Location,Küche,Getränke\n2026-01-09,Zürich,1234.5,\u22125\n2026-01-15,Genève,2200,0"
    )

    assert decode_text(text.encode()) == text


@pytest.mark.parametrize(
    "lines",
    [
        ["Date,Total sales", "2027-01-09,12.50"],
        ["DATUM;umsatz in CHF", "9.1.27;12,5"],
        ["Chiffre d'affaires (CHF)\tDate", "12.50\t09/01/2027"],
        ['"Data";"Cifra d\u2019affari"', '" 9.1.27 ";"12.50"'],
        ["sep=;", "Umsatz, Januar", "Datum;1.2.27", "", "Datum;Umsatz", ";", "9.1.27;12.50", ";;"],
        ["Datum;Umsatz", "9.1.27;12.50", "Total Januar;12.50", "Datum;Umsatz"],
        ["Datum;Umsatz", "9.1.27;12.50", "Wochentotal;12.50", "Januar Total;12.50", "Sous-total;1"],
    ],
)
def test_read_table_gives_same_values_for_csv_layouts(lines):
    assert read_values(build_csv(*lines)) == EXPECTED_VALUES


@pytest.mark.parametrize("section", ["columns", "roles", "languages", "marital_statuses"])
def test_each_synonym_names_one_key(section):
    names = [
        name
        for key in translate_section("rappo.imports", section, Language.EN)
        for name in set(map(normalize_name, list_synonyms(section, key)))
    ]

    assert len(names) == len(set(names))


def test_read_table_locates_error_as_spreadsheet_shows_it():
    data = build_csv("Umsatz 2027", "", "Notiz;Datum;Umsatz", '"a\nb";9.1.27;1', ";29.2.27;1")

    (error,) = read_table(data, COLUMNS, "date").rows[1].errors

    assert (error.row_number, error.column_letter, error.column_title) == (5, "B", "Datum")


def test_read_table_rejects_value_beyond_header():
    (row,) = read_table(build_csv("Date,Total", "9.1.27,12,50"), COLUMNS, "date").rows

    assert [error.cause["code"] for error in row.errors] == ["untitled_column"]


def test_read_table_lists_unknown_columns_with_values():
    table = read_table(build_csv("Date;Weather;Notes;;Total", "9.1.27;sun;;x;1"), COLUMNS, "date")

    assert table.list_ignored_columns() == ["Weather", "D"]


@pytest.mark.parametrize(
    ("title", "value", "number_format", "expected"),
    [
        ("workload_pct", 1, "0%", 100),
        ("weekly_hours", time(8, 24), "h:mm", Decimal("8.4")),
        ("weekly_hours", timedelta(hours=42.5), "[h]:mm", Decimal("42.5")),
        ("total", 0.1 + 0.2, "General", Decimal("0.30")),
        ("total", 0, "General", Decimal("0.00")),
        ("address", 7561234567897, "General", "7561234567897"),
    ],
)
def test_read_table_converts_typed_xlsx_cells(title, value, number_format, expected):
    workbook = build_workbook(["Date", title], [DAY, value])
    workbook.active["B2"].number_format = number_format

    assert read_values(save_workbook(workbook)) == [{"date": DAY, title: expected}]


def test_read_table_skips_cover_sheet():
    workbook = build_workbook(["Date", "Total"], [DAY, 12.5])
    workbook.create_sheet("Cover", 0).append(["Revenue 2027"])

    table = read_table(save_workbook(workbook), COLUMNS, "date")

    assert ([row.values for row in table.rows], table.ignored_sheets) == (
        EXPECTED_VALUES,
        ["Cover"],
    )


@pytest.mark.parametrize(
    ("data", "expected"),
    [
        (b"", ("import_columns_missing", {"columns": "Date"})),
        (b"Day;Total\n9.1.27;1", ("import_columns_missing", {"columns": "Date"})),
        (b"Date;Datum", ("import_column_repeated", {"row": 1, "first": "Date", "second": "Datum"})),
        (b'Date;Note\n9.1.27;"open\n10.1.27;', ("import_csv_malformed", {"row": 2})),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\0\0", ("import_file_unreadable", {})),
        (b"PK\x03\x04 truncated", ("import_file_unreadable", {})),
    ],
)
def test_read_table_names_cause_of_file_error(data, expected):
    assert get_file_error(data) == expected


def test_read_table_accepts_max_row_count():
    assert len(read_values(build_csv("Date", *["9.1.27"] * MAX_ROW_COUNT))) == MAX_ROW_COUNT


def test_read_table_rejects_excess_rows():
    data = build_csv("Date", *["9.1.27"] * (MAX_ROW_COUNT + 1))

    assert get_file_error(data) == ("import_too_many_rows", {"max": MAX_ROW_COUNT})


def test_read_table_rejects_xlsx_with_excess_uncompressed_size():
    stream = BytesIO()
    with ZipFile(stream, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", b" " * (MAX_UNCOMPRESSED_BYTES + 1))

    assert get_file_error(stream.getvalue()) == ("import_content_too_large", {})


def test_read_table_rejects_xlsx_with_excess_columns():
    workbook = build_workbook(["Date"], [DAY])
    workbook.active["XFD2"] = 1

    assert get_file_error(save_workbook(workbook)) == ("import_content_too_large", {})
