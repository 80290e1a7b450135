from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import date, time, timedelta
from decimal import Decimal
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook

from rappo.core.dates import ONE_MINUTE
from rappo.imports.reading.cells import Cell, HeaderScorer, Row, clean_text
from rappo.imports.reading.errors import ExcessContentError, UnreadableFileError

ZIP_SIGNATURE = b"PK\x03\x04"
# 10,000 rows of 24 filled columns take about 12 MB.
MAX_UNCOMPRESSED_BYTES = 25 * 1024 * 1024
# Includes the empty cells and rows that precede a filled or formatted one.
MAX_CELL_COUNT = 3_000_000


@contextmanager
def open_xlsx_rows(
    data: bytes, score_header: HeaderScorer
) -> Iterator[tuple[Iterator[Row], list[str]]]:
    """Yield the rows of the visible sheet with the best header, and the other sheets' names."""
    _check_uncompressed_size(data)
    with _convert_parser_errors():
        workbook = load_workbook(BytesIO(data), read_only=True, data_only=True, keep_links=False)
    with closing(workbook):
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        if not sheets:
            raise UnreadableFileError
        best_sheet = max(sheets, key=lambda sheet: score_header(_read_rows(sheet)))
        other_names = [
            sheet.title for sheet in sheets if sheet is not best_sheet and any(_read_rows(sheet))
        ]
        yield _read_rows(best_sheet), other_names


@contextmanager
def _convert_parser_errors() -> Iterator[None]:
    """openpyxl has no base exception: a damaged part raises whatever its parser runs into."""
    try:
        yield
    except ExcessContentError:
        raise
    except Exception as error:
        raise UnreadableFileError from error


def _check_uncompressed_size(data: bytes) -> None:
    """The declared sizes are binding, because `zipfile` stops reading a member at its size."""
    with _convert_parser_errors(), ZipFile(BytesIO(data)) as archive:
        byte_count = sum(member.file_size for member in archive.infolist())
    if byte_count > MAX_UNCOMPRESSED_BYTES:
        raise ExcessContentError(
            f"uncompressed size is {byte_count} bytes, expected <= {MAX_UNCOMPRESSED_BYTES}"
        )


def _read_rows(sheet: Any) -> Iterator[Row]:
    # Some programs declare a smaller range than the sheet holds.
    sheet.reset_dimensions()
    cell_count = 0
    with _convert_parser_errors():
        for row_number, sheet_cells in enumerate(sheet.iter_rows(), start=1):
            cell_count += max(1, len(sheet_cells))
            if cell_count > MAX_CELL_COUNT:
                raise ExcessContentError(f"cell count of a sheet exceeds {MAX_CELL_COUNT}")
            cells = [_convert_cell(cell) for cell in sheet_cells]
            if cells.count("") < len(cells):
                yield Row(row_number, cells)


def _convert_cell(cell: Any) -> Cell:
    value = cell.value
    match value:
        case None:
            return ""
        case int() | float() if not isinstance(value, bool):
            # Excel keeps 15 significant digits. Further ones are floating-point noise.
            number = Decimal(f"{value:.15g}")
            is_percentage = cell.number_format.endswith("%") and "\\%" not in cell.number_format
            return f"{number.scaleb(2):f}%" if is_percentage else number
        case date():
            return f"{value:%d.%m.%Y}"
        case time():
            return _format_duration(
                timedelta(hours=value.hour, minutes=value.minute, seconds=value.second)
            )
        case timedelta():
            return _format_duration(value)
        case _:
            return clean_text(str(value))


def _format_duration(duration: timedelta) -> str:
    hours, minutes = divmod(round(abs(duration) / ONE_MINUTE), 60)
    return f"{'-' if duration < timedelta() else ''}{hours}:{minutes:02}"
