"""Corrections of typical OCR errors. Each keeps every character at its index."""

import operator
import re
from functools import lru_cache

from rappo.extraction.parsing.text import TextLine

DIGITS_BY_LOOKALIKE = str.maketrans("oq@§sli", "0005511")
LOOKALIKE_PATTERN = re.compile(
    r"(?<=[0-9])[oq@§sli](?=[0-9]|[.,/][0-9])"
    r"|(?<![a-z])[oq@§](?=[0-9]|[.,][0-9])"
    r"|(?<=[0-9][.,/])(?:[oq@§sli](?=[0-9])|oo\b)"
    r"|(?<=[.,][0-9])[oq@](?![a-z])"
)
KEYWORDS = (
    "total",
    "subtotal",
    "summe",
    "zwischensumme",
    "betrag",
    "gesamt",
    "gesamtbetrag",
    "rechnungsbetrag",
    "gegeben",
    "ruckgeld",
    "mastercard",
    "rounding",
)


def correct_digits(line: TextLine) -> str:
    """Return the normalized text, with digits for the letters that stand inside of a number."""
    if line.is_exact:
        return line.normalized
    return LOOKALIKE_PATTERN.sub(
        lambda match: match[0].translate(DIGITS_BY_LOOKALIKE), line.normalized
    )


def correct_keywords(text: str) -> str:
    """Replace each word that differs from a keyword in one letter, or in two if it is long."""
    return re.sub(r"[a-z][a-z01]{3,}[a-z1\]|!]", lambda match: _correct_word(match[0]), text)


def count_differences(first: str, second: str) -> int:
    """Return the Hamming distance. Texts of different lengths differ in every character."""
    if len(first) != len(second):
        return max(len(first), len(second))
    return sum(map(operator.ne, first, second))


@lru_cache(maxsize=4096)
def _correct_word(word: str) -> str:
    for keyword in KEYWORDS:
        if count_differences(keyword, word) <= (2 if len(keyword) >= 10 else 1):
            return keyword
    return word
