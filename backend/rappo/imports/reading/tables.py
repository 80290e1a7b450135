"""Conversion of a CSV or XLSX file to rows of parsed values and their errors."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import date
from itertools import chain, islice
from typing import Any, cast

from marshmallow import ValidationError
from openpyxl.utils import get_column_letter

from rappo.core.errors import UnprocessableError
from rappo.core.fields import build_validation_error
from rappo.core.serialization import convert_to_json_value
from rappo.imports.reading.cells import Row, format_cell
from rappo.imports.reading.columns import (
    MAX_COLUMN_COUNT,
    MAX_HEADER_POSITION,
    Column,
    HeaderMatcher,
)
from rappo.imports.reading.csv_files import read_csv_rows
from rappo.imports.reading.errors import ExcessContentError
from rappo.imports.reading.xlsx_files import ZIP_SIGNATURE, open_xlsx_rows

MAX_ROW_COUNT = 10_000
MAX_EXCERPT_LENGTH = 80
TOTAL_LABEL = re.compile(r"(total[es]?|totaux|summe|\b(sum|somme|gesamt))\b", re.IGNORECASE)


@dataclass(frozen=True)
class CellError:
    row_number: int
    column_letter: str
    column_title: str
    text: str
    # A field error: `code`, `message` and the values of its translation.
    cause: dict[str, Any]


@dataclass
class ParsedRow:
    source: Row
    # The values of the filled, valid cells by column key.
    values: dict[str, Any] = field(default_factory=dict)
    errors: list[CellError] = field(default_factory=list)


@dataclass
class Table:
    header: Row
    indexes_by_key: dict[str, int]
    ignored_sheets: list[str]
    rows: list[ParsedRow] = field(default_factory=list)

    def get_title(self, key: str) -> str:
        return _get_excerpt(self.header, self.indexes_by_key[key])

    def add_error(self, row: ParsedRow, key: str, error: ValidationError) -> None:
        self.add_error_at(row, self.indexes_by_key[key], error)

    def add_error_at(self, row: ParsedRow, index: int, error: ValidationError) -> None:
        row.errors.append(
            CellError(
                row_number=row.source.number,
                column_letter=get_column_letter(index + 1),
                column_title=_get_excerpt(self.header, index),
                text=_get_excerpt(row.source, index),
                cause=convert_to_json_value(cast(list[Any], error.messages)[0]),
            )
        )

    def check_date_range(self, row: ParsedRow, key: str, first_day: date, last_day: date) -> None:
        day = row.values[key]
        if day < first_day:
            message = f"date is {day}, expected >= {first_day}"
            self.add_error(
                row, key, build_validation_error("date_too_early", message, date=first_day)
            )
        elif day > last_day:
            message = f"date is {day}, expected <= {last_day}"
            self.add_error(
                row, key, build_validation_error("date_too_late", message, date=last_day)
            )

    def reject_duplicates(self, *keys: str) -> None:
        """Add an error to each row whose values of `keys` equal those of an earlier row."""
        first_numbers: dict[tuple[Any, ...], int] = {}
        for row in self.rows:
            identity = tuple(row.values.get(key) for key in keys)
            first_number = first_numbers.setdefault(identity, row.source.number)
            if None not in identity and first_number != row.source.number:
                message = f"row {first_number} has the same {' and '.join(keys)}"
                error = build_validation_error("duplicate_row", message, row=first_number)
                self.add_error(row, keys[0], error)

    def list_ignored_columns(self) -> list[str]:
        """Return the title, or else the letter, of each unknown column that holds a value."""
        filled_indexes = {
            index for row in self.rows for index, cell in enumerate(row.source.cells) if cell != ""
        }
        return [
            _get_excerpt(self.header, index) or get_column_letter(index + 1)
            for index in sorted(filled_indexes - set(self.indexes_by_key.values()))
        ]


def read_table(data: bytes, columns: Sequence[Column], identifier_key: str) -> Table:
    """`identifier_key` names a required column, by which a record differs from a totals row."""
    matcher = HeaderMatcher(columns)
    if not data.startswith(ZIP_SIGNATURE):
        return _build_table(read_csv_rows(data, matcher.score_header), matcher, identifier_key, [])
    with open_xlsx_rows(data, matcher.score_header) as (rows, other_sheets):
        return _build_table(rows, matcher, identifier_key, other_sheets)


def _build_table(
    rows: Iterator[Row], matcher: HeaderMatcher, identifier_key: str, ignored_sheets: list[str]
) -> Table:
    rows = map(_check_column_count, rows)
    leading_rows = list(islice(rows, MAX_HEADER_POSITION))
    header = matcher.find_header(leading_rows)
    table = Table(header, matcher.map_columns(header), ignored_sheets)
    for row in chain(leading_rows, rows):
        is_heading = row.number < header.number or row.cells == header.cells
        if is_heading or _is_totals_row(row, table.indexes_by_key[identifier_key]):
            continue
        if len(table.rows) == MAX_ROW_COUNT:
            message = f"row count exceeds {MAX_ROW_COUNT}"
            raise UnprocessableError("import_too_many_rows", message, max=MAX_ROW_COUNT)
        table.rows.append(_parse_row(table, row, matcher.columns))
    return table


def _check_column_count(row: Row) -> Row:
    if any(row.cells[MAX_COLUMN_COUNT:]):
        raise ExcessContentError(f"column count of row {row.number} exceeds {MAX_COLUMN_COUNT}")
    return Row(row.number, row.cells[:MAX_COLUMN_COUNT])


def _is_totals_row(row: Row, identifier_index: int) -> bool:
    label = next(cell for cell in row.cells if cell != "")
    text = format_cell(label)
    has_identifier = row.get_cell(identifier_index) not in ("", label) or "@" in text
    return not has_identifier and TOTAL_LABEL.search(text) is not None


def _parse_row(table: Table, source: Row, columns: Sequence[Column]) -> ParsedRow:
    row = ParsedRow(source)
    for column in columns:
        if column.key not in table.indexes_by_key:
            continue
        cell = source.get_cell(table.indexes_by_key[column.key])
        try:
            if cell != "":
                row.values[column.key] = column.parse_cell(cell)
            elif column.is_required:
                raise build_validation_error("required", "cell is empty")
        except ValidationError as error:
            table.add_error(row, column.key, error)
    # An unquoted delimiter, as in the amount 12,50, shifts the last value beyond the header.
    for index in range(len(table.header.cells), len(source.cells)):
        if source.cells[index] != "":
            cause = build_validation_error("untitled_column", "cell lies beyond the header")
            table.add_error_at(row, index, cause)
            break
    return row


def _get_excerpt(row: Row, index: int) -> str:
    return format_cell(row.get_cell(index))[:MAX_EXCERPT_LENGTH]
