"""The ways in which an amount is printed."""

import re
from dataclasses import dataclass
from decimal import Decimal

from rappo.extraction.parsing.currencies import find_adjacent_currency
from rappo.extraction.parsing.dates import find_dates

START = r"(?<![0-9])(?<![0-9][.,:'])(?P<sign>(?<![\w-])-)?"
UNITS = r"(?P<units>[1-9][0-9]{0,2}(?:[',. ][0-9]{3}){1,2}|[0-9]{1,7})"
AMOUNT_PATTERN = re.compile(
    rf"{START}{UNITS} ?[.,] ?(?:(?P<cents>[0-9]{{2}})|--?)(?![0-9]|[.,][0-9]| ?(?:%|uhr|kg\b))"
)
# At the end of a total's line: an amount whose point OCR has lost, or one without cents.
LOOSE_AMOUNT_PATTERN = re.compile(
    rf"{START}{UNITS}(?:[ :](?P<cents>[0-9]{{2}}))?(?=[^0-9]{{0,4}}$)"
)


@dataclass(frozen=True)
class AmountMatch:
    """`value` is never negative."""

    value: Decimal
    is_negative: bool
    currency: str | None
    start: int
    end: int


def find_amounts(text: str) -> list[AmountMatch]:
    """Return the amounts in the normalized `text`. Dates, times and percentages are not amounts."""
    text = _blank_dates(text)
    return [_build_amount(match) for match in AMOUNT_PATTERN.finditer(text)]


def find_loose_amount(text: str) -> AmountMatch | None:
    """Return a final `81 50` or `CHF 120`, which is an amount only where one is expected."""
    match = LOOSE_AMOUNT_PATTERN.search(_blank_dates(text))
    if match is None:
        return None
    amount = _build_amount(match)
    return amount if match["cents"] or amount.currency else None


def parse_rate(text: str) -> Decimal:
    """Parse a percentage, and drop its trailing zeros."""
    return Decimal(f"{Decimal(text.replace(',', '.').replace(' ', '')).normalize():f}")


def _blank_dates(text: str) -> str:
    for match in find_dates(text):
        text = text[: match.start] + "_" * (match.end - match.start) + text[match.end :]
    return text


def _build_amount(match: re.Match[str]) -> AmountMatch:
    units = re.sub(r"[^0-9]", "", match["units"])
    return AmountMatch(
        Decimal(f"{units}.{match['cents'] or '00'}"),
        is_negative=bool(match["sign"]),
        currency=find_adjacent_currency(match.string, *match.span()),
        start=match.start(),
        end=match.end(),
    )
