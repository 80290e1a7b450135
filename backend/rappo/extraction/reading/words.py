"""Words with their position, from OCR or from a text layer."""

from dataclasses import dataclass
from itertools import pairwise

from rappo.extraction.parsing.text import TextLine


@dataclass
class Word:
    """`confidence` is None for a word of a text layer."""

    text: str
    left: float
    right: float
    middle: float
    height: float
    confidence: float | None = None


def build_line(words: list[Word], cell_gap: float) -> TextLine:
    """Join the words of one row. A gap of over `cell_gap` word heights starts a new cell."""
    cells = [[words[0]]]
    for previous, word in pairwise(words):
        if word.left - previous.right > cell_gap * max(previous.height, word.height):
            cells.append([])
        cells[-1].append(word)
    return TextLine(
        "\t".join(" ".join(word.text for word in cell) for cell in cells),
        cell_bounds=tuple((cell[0].left, cell[-1].right) for cell in cells),
        word_confidences=tuple(word.confidence for word in words if word.confidence is not None),
    )
