"""Empty XLSX files with the header of an import."""

from collections.abc import Sequence
from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation

from rappo.core.translations import Language, translate_section
from rappo.imports.reading.cells import normalize_name
from rappo.imports.reading.columns import Column
from rappo.imports.reading.tables import MAX_ROW_COUNT

# Excel would drop the leading zero of these values, or show them with an exponent.
TEXT_COLUMN_KEYS = ("phone", "ahv_number", "iban")
MIN_COLUMN_WIDTH = 16
# Excel's limit for the literal list of a data validation.
MAX_OPTIONS_LENGTH = 255


def build_template(sheet_name: str, columns: Sequence[Column], language: Language) -> bytes:
    hints = translate_section("rappo.imports", "hints", language)
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = sheet_name
    sheet.freeze_panes = "A2"
    unique_columns = {normalize_name(column.title): column for column in columns}
    for column_number, column in enumerate(unique_columns.values(), start=1):
        letter = get_column_letter(column_number)
        cell = sheet.cell(1, column_number, column.title)
        # openpyxl would store a title that starts with "=" as a formula.
        cell.data_type = "s"
        cell.font = Font(name="Calibri", size=11, bold=True, color="FFFFFF")
        cell.fill = PatternFill("solid", fgColor="0B5ED7" if column.is_required else "5B6B82")
        sheet.column_dimensions[letter].width = max(MIN_COLUMN_WIDTH, len(column.title) + 4)
        if column.key in TEXT_COLUMN_KEYS:
            sheet.column_dimensions[letter].number_format = "@"
        validation = _build_validation(column.options, hints.get(column.key))
        validation.add(f"{letter}2:{letter}{MAX_ROW_COUNT + 1}")
        sheet.add_data_validation(validation)
    stream = BytesIO()
    workbook.save(stream)
    return stream.getvalue()


def _build_validation(options: Sequence[str], hint: str | None) -> DataValidation:
    """Show `hint` on the selected cell and offer `options`, without rejecting other input."""
    validation = DataValidation(prompt=hint, showInputMessage=True, allow_blank=True)
    option_list = ",".join(option for option in options if not {",", '"'} & set(option))
    if 0 < len(option_list) <= MAX_OPTIONS_LENGTH:
        validation.type = "list"
        validation.formula1 = f'"{option_list}"'
    return validation
