"""The cells and rows to which both file formats are converted."""

import re
import unicodedata
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from decimal import Decimal

# A `Decimal` is a numeric XLSX cell, whose separators are never ambiguous. An empty cell is "".
Cell = str | Decimal

INVISIBLE_CHARACTERS = re.compile(r"[\x1a\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
EMPTY_PLACEHOLDERS = ("-", "\N{EN DASH}", "\N{EM DASH}")


@dataclass(frozen=True)
class Row:
    """A non-empty row. `number` is the one that a spreadsheet program shows."""

    number: int
    cells: list[Cell]

    def get_cell(self, index: int) -> Cell:
        return self.cells[index] if index < len(self.cells) else ""


# Counts the known column titles in the header of the rows.
HeaderScorer = Callable[[Iterable[Row]], int]


def clean_text(text: str) -> str:
    text = INVISIBLE_CHARACTERS.sub("", text).strip()
    return "" if text in EMPTY_PLACEHOLDERS else text


def format_cell(cell: Cell) -> str:
    return cell if isinstance(cell, str) else f"{cell:f}"


def normalize_name(name: Cell) -> str:
    """Return a lookup key without case, accents, spaces and punctuation. `ue` equals `ü`."""
    text = unicodedata.normalize("NFKD", format_cell(name).casefold())
    return re.sub(r"(?<=[aou])e", "", re.sub(r"[\W_]", "", text)) or text
