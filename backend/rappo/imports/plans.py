"""What an import would add, skip and reject. The preview and the import build the same plan."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Generic, TypeVar

from rappo.core.errors import UnprocessableError
from rappo.imports.reading.tables import Table


class SkipReason(StrEnum):
    MEMBER_EXISTS = auto()
    FORMER_EMPLOYEE = auto()
    DAY_EXISTS = auto()
    NO_AMOUNTS = auto()


@dataclass(frozen=True)
class PlannedRow:
    row_number: int
    skip_reason: SkipReason | None


RowT = TypeVar("RowT", bound=PlannedRow)


class ImportPlan(Generic[RowT]):
    def __init__(self, table: Table, valid_rows: list[RowT]) -> None:
        self.new_rows = [row for row in valid_rows if not row.skip_reason]
        self.skipped_rows = [row for row in valid_rows if row.skip_reason]
        self.errors = [error for row in table.rows for error in row.errors]
        self.new_count = len(self.new_rows)
        self.skipped_count = len(self.skipped_rows)
        self.error_count = len(self.errors)
        self.ignored_columns = table.list_ignored_columns()
        self.ignored_sheets = table.ignored_sheets

    def check_valid(self) -> None:
        if self.errors:
            message = f"error_count is {self.error_count}, first in row {self.errors[0].row_number}"
            raise UnprocessableError("import_has_errors", message, error_count=self.error_count)
