"""XLSX output in which text stays text, and numbers and dates stay numbers and dates."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import IO, Any

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.utils import get_column_letter

from rappo.core.dates import SWISS_TIME_ZONE

CellValue = str | int | float | Decimal | date | datetime | None
Row = Sequence[CellValue]

NUMBER_FORMATS: dict[type, str] = {
    str: "@",
    Decimal: "#,##0.00",
    date: "DD.MM.YYYY",
    datetime: "DD.MM.YYYY HH:MM",
}
NON_XML_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
BOLD_FONT = Font(name="Calibri", size=11, bold=True)
HEADER_FILL = PatternFill("solid", start_color="EEF4FF")
HEADER_ALIGNMENT = Alignment(vertical="top", wrap_text=True)


@dataclass(frozen=True)
class Column:
    title: str
    # In characters.
    width: int = 14


@dataclass(frozen=True)
class Sheet:
    # At most 31 characters.
    title: str
    columns: Sequence[Column]
    # Consumed once, row by row.
    rows: Iterable[Row]
    total_rows: Sequence[Row] = ()


def write_workbook(file: IO[bytes], sheets: Iterable[Sheet]) -> None:
    workbook = Workbook(write_only=True)
    for sheet in sheets:
        worksheet = workbook.create_sheet(sheet.title)
        worksheet.freeze_panes = "A2"
        for column_number, column in enumerate(sheet.columns, start=1):
            worksheet.column_dimensions[get_column_letter(column_number)].width = column.width
        worksheet.append([_build_header_cell(worksheet, column.title) for column in sheet.columns])
        for row in sheet.rows:
            worksheet.append([_build_cell(worksheet, value) for value in row])
        for row in sheet.total_rows:
            worksheet.append([_build_bold_cell(worksheet, value) for value in row])
    workbook.save(file)


def _build_cell(worksheet: Any, value: CellValue) -> Cell:
    if isinstance(value, str):
        value = NON_XML_CHARACTERS.sub("", str(value)) or None
    elif isinstance(value, datetime):
        value = value.astimezone(SWISS_TIME_ZONE).replace(tzinfo=None)
    cell = WriteOnlyCell(worksheet)
    cell.value = value
    cell.number_format = NUMBER_FORMATS.get(type(value), "General")
    if isinstance(value, str):
        # openpyxl stores `=1+1` as a formula and `#N/A` as an error unless the type is set.
        cell.data_type = "s"
    return cell


def _build_bold_cell(worksheet: Any, value: CellValue) -> Cell:
    cell = _build_cell(worksheet, value)
    cell.font = BOLD_FONT
    return cell


def _build_header_cell(worksheet: Any, title: str) -> Cell:
    cell = _build_bold_cell(worksheet, title)
    cell.fill = HEADER_FILL
    cell.alignment = HEADER_ALIGNMENT
    return cell
