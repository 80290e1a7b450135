"""The ways in which a date is printed."""

import re
from dataclasses import dataclass
from datetime import date

MONTH_NAMES = [
    "januar january janvier gennaio januari janner jan janv gen",
    "februar february fevrier febbraio februari feb fev fevr",
    "marz maerz march mars marzo maart mar mrz",
    "april avril aprile apr avr",
    "mai may maggio mei mag",
    "juni june juin giugno jun giu",
    "juli july juillet luglio jul juil lug",
    "august aout agosto augustus aug ago",
    "september septembre settembre sep sept set",
    "oktober october octobre ottobre okt oct ott",
    "november novembre nov",
    "dezember december decembre dicembre dez dec dic",
]
MONTHS_BY_NAME = {
    name: number for number, names in enumerate(MONTH_NAMES, start=1) for name in names.split()
}

DAY = r"(?P<day>[0-3]?[0-9])"
MONTH = r"(?P<month>[0-3]?[0-9])"
MONTH_NAME = rf"(?P<month>{'|'.join(MONTHS_BY_NAME)})"
FULL_YEAR = r"(?P<year>20[0-9]{2})"
# Two digits are not a year if they start a time or an amount.
YEAR = r"(?P<year>20[0-9]{2}(?![0-9]{3}|[0-9]\b)|[0-9]{2}(?![0-9]|[:.,/-][0-9]))"
START = r"(?<![0-9])(?<![0-9][.,/:-])"
ORDINAL = r"(?:st|nd|rd|th|er|\.)?"
DATE_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"{START}{FULL_YEAR}(?P<separator>[./-]){MONTH}(?P=separator){DAY}(?![0-9])",
        rf"{START}{DAY} ?(?P<separator>[/-]) ?{MONTH} ?(?P=separator) ?{YEAR}",
        rf"{START}{DAY} ?[.,] ?{MONTH} ?[.,] ?{YEAR}",
        # OCR often drops one of the two points.
        rf"{START}(?P<day>[0-3][0-9])(?:\. ?| )(?P<month>[01][0-9])[. ]{FULL_YEAR}\b(?![.,][0-9])",
        rf"{START}{DAY}{ORDINAL}[ /-]?{MONTH_NAME}[.,]?[ /-]?{YEAR}",
        rf"\b{MONTH_NAME}\.? ?{DAY}{ORDINAL}(?: ?, ?| ){FULL_YEAR}\b",
    )
]


@dataclass(frozen=True)
class DateMatch:
    value: date
    start: int
    end: int


def build_date(year: int, month: int, day: int) -> date | None:
    """Return None for a day that does not exist. A `year` under 100 is in this century."""
    try:
        return date(year + 2000 if year < 100 else year, month, day)
    except ValueError:
        return None


def find_dates(text: str, *, is_month_first: bool = False) -> list[DateMatch]:
    """Return the dates in the normalized `text`. `is_month_first` decides `03/04/2027`."""
    dates: list[DateMatch] = []
    for pattern in DATE_PATTERNS:
        for match in pattern.finditer(text):
            overlaps = any(
                match.start() < other.end and other.start < match.end() for other in dates
            )
            if not overlaps and (value := _parse_match(match, is_month_first)):
                dates.append(DateMatch(value, *match.span()))
    return sorted(dates, key=lambda match: match.start)


def _parse_match(match: re.Match[str], is_month_first: bool) -> date | None:
    year, day = int(match["year"]), int(match["day"])
    if match["month"] in MONTHS_BY_NAME:
        return build_date(year, MONTHS_BY_NAME[match["month"]], day)
    month = int(match["month"])
    as_printed, swapped = build_date(year, month, day), build_date(year, day, month)
    if "/" not in match[0] or match.start("year") == match.start():
        return as_printed
    return (swapped or as_printed) if is_month_first else (as_printed or swapped)
