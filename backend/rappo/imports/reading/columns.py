"""The columns that an import knows, and the search for their header row."""

import re
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import Any

from rappo.core.errors import UnprocessableError
from rappo.imports.reading.cells import Cell, Row, format_cell, normalize_name
from rappo.imports.reading.errors import MissingColumnsError

MAX_HEADER_POSITION = 30
MAX_COLUMN_COUNT = 500
MAX_TITLE_LENGTH = 200
UNIT_SUFFIX = re.compile(r"\([^()]*\)$|\[[^\[\]]*\]$|(\b(in|en) )?(\bCHF|%)$", re.IGNORECASE)


@dataclass(frozen=True)
class Column:
    key: str
    title: str
    parse_cell: Callable[[Cell], Any]
    aliases: Sequence[str] = ()
    is_required: bool = False
    # The drop-down list of the column in the template.
    options: Sequence[str] = ()


class HeaderMatcher:
    def __init__(self, columns: Sequence[Column]) -> None:
        self.columns = columns
        # A title takes precedence over an alias, and a later column over an earlier one.
        self.keys_by_name = {
            normalize_name(alias): column.key for column in columns for alias in column.aliases
        } | {normalize_name(column.title): column.key for column in columns}

    def find_header(self, rows: Iterable[Row]) -> Row:
        """Return the first row with the most known titles."""
        return max(islice(rows, MAX_HEADER_POSITION), key=self._count_titles, default=Row(0, []))

    def score_header(self, rows: Iterable[Row]) -> int:
        return self._count_titles(self.find_header(rows))

    def map_columns(self, header: Row) -> dict[str, int]:
        """Return the cell index of each column key that `header` names."""
        indexes: dict[str, int] = {}
        for index, title in enumerate(header.cells):
            key = self._find_key(title)
            if key in indexes:
                raise UnprocessableError(
                    "import_column_repeated",
                    f"header in row {header.number} names column {key} twice",
                    row=header.number,
                    first=header.cells[indexes[key]],
                    second=title,
                )
            if key:
                indexes[key] = index
        if missing_titles := ", ".join(
            column.title
            for column in self.columns
            if column.is_required and column.key not in indexes
        ):
            raise MissingColumnsError(missing_titles)
        return indexes

    def _count_titles(self, row: Row) -> int:
        return len({self._find_key(cell) for cell in row.cells[:MAX_COLUMN_COUNT]} - {None})

    def _find_key(self, cell: Cell) -> str | None:
        title = format_cell(cell)[:MAX_TITLE_LENGTH]
        return self.keys_by_name.get(normalize_name(title)) or self.keys_by_name.get(
            normalize_name(UNIT_SUFFIX.sub("", title))
        )
