"""The layout that all payroll sheets share."""

from collections.abc import Iterable, Mapping, Sequence

from rappo.employees.models import Employee
from rappo.exports.spreadsheets import Column, Row, Sheet

Texts = Mapping[str, str]
EmployeeRow = tuple[Employee, Row]

EMPLOYEE_COLUMNS = ("last_name", "first_name", "ahv_number")
DEFAULT_COLUMN_WIDTH = 16
COLUMN_WIDTHS = {
    "ahv_number": 18,
    "type": 24,
    "iban": 26,
    "address": 36,
    "old_value": 36,
    "new_value": 36,
}


def build_employee_sheet(
    texts: Texts, title_key: str, column_keys: Sequence[str], rows: Iterable[EmployeeRow]
) -> Sheet:
    """Return a sheet whose rows start with `EMPLOYEE_COLUMNS`. The keys are those of `texts`."""
    columns = [
        Column(texts[key], COLUMN_WIDTHS.get(key, DEFAULT_COLUMN_WIDTH))
        for key in (*EMPLOYEE_COLUMNS, *column_keys)
    ]
    full_rows = [(*_build_employee_cells(employee), *row) for employee, row in rows]
    return Sheet(texts[title_key], columns, full_rows)


def _build_employee_cells(employee: Employee) -> Row:
    last_name = employee.last_name if employee.first_name else employee.name
    return last_name, employee.first_name, employee.ahv_number
