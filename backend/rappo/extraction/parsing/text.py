"""The text that the parsers work on."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property

PUNCTUATION_VARIANTS = str.maketrans("’‘`´‚–—−", "'''',---")


@dataclass(frozen=True)
class TextLine:
    """One printed row. One space separates its words, and one tab its columns.

    `word_confidences` holds the OCR engine's, from 0 to 1. It is empty for a PDF's text layer.
    """

    text: str
    word_confidences: tuple[float, ...] = ()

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


# The rows that one OCR pass or one text layer yields.
Transcript = list[TextLine]


def normalize_text(text: str) -> str:
    """Return `text` in lower case and without accents. Each character keeps its index."""
    return "".join(
        unicodedata.normalize("NFKD", character)[0].lower()[0]
        for character in text.translate(PUNCTUATION_VARIANTS)
    )


def join_normalized_lines(transcripts: list[Transcript]) -> str:
    return "\n".join(line.normalized for transcript in transcripts for line in transcript)


def get_adjacent_cell(line: TextLine, position: int, adjacent_line: TextLine) -> str:
    """Return the cell of `adjacent_line` in the column that holds `line.text[position]`.

    Columns are counted from the right, because an address often stands to the left of a table.
    """
    cells = adjacent_line.text.split("\t")
    column_from_right = line.text.count("\t", position) + 1
    return cells[-column_from_right] if column_from_right <= len(cells) else ""


def find_labelled_texts(
    transcript: Transcript, label: re.Pattern[str]
) -> Iterator[tuple[str, TextLine]]:
    """Yield the text to the right of each `label` and then the cell below it, with their lines."""
    for index, line in enumerate(transcript):
        for match in label.finditer(line.normalized):
            yield line.text[match.end() :], line
            for next_line in transcript[index + 1 : index + 2]:
                yield get_adjacent_cell(line, match.start(), next_line), next_line
