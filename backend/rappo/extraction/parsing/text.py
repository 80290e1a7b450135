"""The text that the parsers work on."""

import re
import unicodedata
from dataclasses import dataclass
from functools import cached_property

PUNCTUATION_VARIANTS = str.maketrans("’‘`´‚–—−", "'''',---")

# The left and the right edge.
Bounds = tuple[float, float]


@dataclass(frozen=True)
class TextLine:
    """One printed row. One space separates its words, and one tab its cells.

    `word_confidences` holds the OCR engine's, from 0 to 1. It is empty for a PDF's text layer.
    """

    text: str
    cell_bounds: tuple[Bounds, ...]
    word_confidences: tuple[float, ...]

    @cached_property
    def normalized(self) -> str:
        return normalize_text(self.text)

    @property
    def is_exact(self) -> bool:
        return not self.word_confidences

    def get_confidence(self, start: int, end: int) -> float:
        """Return the lowest confidence among the words in `text[start:end]`."""
        first_index, last_index = (len(re.findall(r"\s", self.text[:i])) for i in (start, end))
        return min(self.word_confidences[first_index : last_index + 1], default=1.0)

    def get_bounds(self, index: int) -> Bounds:
        """Return the bounds of the cell that holds `text[index]`."""
        return self.cell_bounds[self.text.count("\t", 0, index)]

    def find_cell(self, column: Bounds) -> str:
        cells = zip(self.text.split("\t"), self.cell_bounds, strict=True)
        return next((cell for cell, bounds in cells if is_same_column(bounds, column)), "")


# The rows that one OCR pass or one text layer yields.
Transcript = list[TextLine]


def is_same_column(first: Bounds, second: Bounds) -> bool:
    return first[0] < second[1] and second[0] < first[1]


def normalize_text(text: str) -> str:
    """Return `text` in lower case and without accents. Each character keeps its index."""
    return "".join(
        unicodedata.normalize("NFKD", character)[0].lower()[0]
        for character in text.translate(PUNCTUATION_VARIANTS)
    )


def join_normalized_lines(transcripts: list[Transcript]) -> str:
    return "\n".join(line.normalized for transcript in transcripts for line in transcript)
