"""Words with their position, from OCR or from a text layer."""

from dataclasses import dataclass
from itertools import pairwise

# In word heights.
MIN_COLUMN_GAP = 1.5


@dataclass
class Word:
    text: str
    left: float
    right: float
    middle: float
    height: float
    confidence: float = 1.0


def join_words(words: list[Word]) -> str:
    """Join the words of one row with spaces, and with a tab where a new column starts."""
    column_gap = MIN_COLUMN_GAP * max(word.height for word in words)
    return words[0].text + "".join(
        ("\t" if word.left - previous.right > column_gap else " ") + word.text
        for previous, word in pairwise(words)
    )
