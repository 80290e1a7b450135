"""Currency symbols, and the currency in which a document is written."""

import re
from collections import Counter

SYMBOLS_BY_CURRENCY = {
    "CHF": r"chf|s?frs?(?=\.?\s?\d+[.,]|\.(?!\s?\d))|franken",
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
)


def is_swiss(text: str) -> bool:
    """Return whether the normalized `text` has a Swiss UID, phone number, address or IBAN."""
    return SWISS_ORIGIN_PATTERN.search(text) is not None


def find_adjacent_currency(text: str, start: int, end: int) -> str | None:
    """Return the currency that is printed directly before or after `text[start:end]`."""
    for match in CURRENCY_PATTERN.finditer(text):
        is_before = match.end() <= start
        gap = text[match.end() : start] if is_before else text[end : match.start()]
        if re.fullmatch(r"\W*" if is_before else r"\s?", gap):
            return match.lastgroup
    return None


def find_main_currency(text: str) -> str | None:
    """Return the currency of the amounts that have no symbol of their own."""
    counts = Counter(match.lastgroup for match in CURRENCY_PATTERN.finditer(text))
    if is_swiss(text) and (counts["CHF"] or not _has_currency_heading(text)):
        return "CHF"
    return max(counts, key=lambda code: (counts[code], code == "CHF"), default=None)


def _has_currency_heading(text: str) -> bool:
    """A symbol on a line without figures applies to a column, unlike that of a converted total."""
    return any(
        CURRENCY_PATTERN.search(line) and not re.search(r"\d", line) for line in text.splitlines()
    )
