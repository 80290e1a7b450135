from datetime import date
from enum import StrEnum, auto

from rappo.core.dates import format_month, get_month_end

# The first and last day.
Period = tuple[date, date]


class PeriodLength(StrEnum):
    MONTH = auto()
    QUARTER = auto()


def get_period(month: date, length: PeriodLength = PeriodLength.MONTH) -> Period:
    """Return the first and last day of `month` or of its quarter."""
    if length is PeriodLength.MONTH:
        return month, get_month_end(month)
    last_month = month.replace(month=3 * _get_quarter_number(month))
    return month.replace(month=last_month.month - 2), get_month_end(last_month)


def format_period(first_day: date, last_day: date) -> str:
    if first_day.month == last_day.month:
        return format_month(first_day)
    return f"{first_day.year}-Q{_get_quarter_number(first_day)}"


def _get_quarter_number(day: date) -> int:
    return (day.month + 2) // 3
