"""Currency symbols, and the currency in which a document is written."""

import re
from collections import Counter

from rappo.extraction.parsing.text import Transcript, join_normalized_lines

SYMBOLS_BY_CURRENCY = {
    # "Fr" is also Friday, before a date or in opening hours.
    "CHF": r"chf|franken|(?<!mo-)(?<!mo\.-)(?<!mo - )s?frs?"
    r"(?=\.?\s?[\d']+[.,](?!\d+\.)|\.(?!\s?\d))",
    "EUR": r"euros?|eur|€",
    "USD": r"usd|us\$|\$(?= ?\d)",
    "GBP": r"gbp|£(?= ?\d)",
    "MYR": r"myr|rm",
    "INR": r"inr|₹|rs(?=\.? ?\d)",
    **{code: code.lower() for code in ("AUD", "CAD", "CZK", "DKK", "HUF", "NOK", "PLN", "SGD")},
}
CURRENCY_PATTERN = re.compile(
    "(?<![a-z])(?:"
    + "|".join(f"(?P<{code}>{symbols})" for code, symbols in SYMBOLS_BY_CURRENCY.items())
    + ")(?![a-z])"
)
SWISS_ORIGIN_PATTERN = re.compile(
    r"\bche\W{0,2}\d{3}|\+41|\bch-\d{4}|[a-z] ?\.ch\b|\bch\d\d ?\d{4}"
    r"|\b(7[.,]7|8[.,]1|2[.,]6|3[.,][78])0? ?%"
)
# A Swiss receipt names the euro for a converted total, its exchange rate and a payment.
MAX_CONVERSION_SYMBOL_COUNT = 3


def is_swiss(text: str) -> bool:
    """Return whether the normalized `text` has a Swiss UID, phone, address, IBAN or VAT rate."""
    return SWISS_ORIGIN_PATTERN.search(text) is not None


def find_adjacent_currency(text: str, start: int, end: int) -> str | None:
    """Return the currency that is printed directly before or after `text[start:end]`."""
    for match in CURRENCY_PATTERN.finditer(text):
        is_before = match.end() <= start
        gap = text[match.end() : start] if is_before else text[end : match.start()]
        if re.fullmatch(r"\W*" if is_before else r"\s?", gap):
            return match.lastgroup
    return None


def find_main_currency(transcripts: list[Transcript]) -> str | None:
    """Return the currency of the amounts that have no symbol of their own."""
    counts: Counter[str | None] = Counter()
    for transcript in transcripts:
        counts |= _count_currencies(transcript)
    text = join_normalized_lines(transcripts)
    is_foreign = counts.total() > MAX_CONVERSION_SYMBOL_COUNT or _has_currency_heading(text)
    if is_swiss(text) and (counts["CHF"] or not is_foreign):
        return "CHF"
    return max(counts, key=lambda code: (counts[code], code == "CHF"), default=None)


def _count_currencies(transcript: Transcript) -> Counter[str | None]:
    matches = list(CURRENCY_PATTERN.finditer(join_normalized_lines([transcript])))
    symbol_counts = Counter(match[0] for match in matches)
    # OCR now and then reads a 5 or an S as $, and an E as £.
    return Counter(
        match.lastgroup
        for match in matches
        if transcript[0].is_exact or match[0] not in "$£" or symbol_counts[match[0]] >= 3
    )


def _has_currency_heading(text: str) -> bool:
    """A symbol on a line without figures applies to a column, unlike that of a converted total."""
    return any(
        CURRENCY_PATTERN.search(line) and not re.search(r"\d", line) for line in text.splitlines()
    )
