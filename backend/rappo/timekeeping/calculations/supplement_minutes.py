"""Work at night (ArG art. 10 and 16) and on Sundays (ArG art. 18), which payroll supplements."""

from calendar import SUNDAY
from collections.abc import Iterable
from datetime import date, time
from functools import lru_cache

from rappo.core.dates import ONE_DAY, build_timestamp, count_minutes, get_local_date, list_dates
from rappo.timekeeping.calculations.intervals import Interval, Shift

NIGHT_START = time(23)
NIGHT_END = time(6)


def count_night_minutes(shift: Shift) -> int:
    """Count the work between 23:00 and 06:00."""
    nights = [_build_window(day, NIGHT_END) for day in _list_window_dates(shift)]
    return _count_worked_minutes(shift, nights)


def count_sunday_minutes(shift: Shift) -> int:
    """Count the work between Saturday 23:00 and Sunday 23:00."""
    sundays = [day for day in _list_window_dates(shift) if day.weekday() == SUNDAY]
    return _count_worked_minutes(shift, [_build_window(day, NIGHT_START) for day in sundays])


def _list_window_dates(shift: Shift) -> list[date]:
    """Return the dates on which a window that overlaps `shift` can end."""
    return list_dates(shift.day, get_local_date(shift.end) + ONE_DAY)


@lru_cache(maxsize=1024)
def _build_window(day: date, end: time) -> Interval:
    return Interval(build_timestamp(day - ONE_DAY, NIGHT_START), build_timestamp(day, end))


def _count_worked_minutes(shift: Shift, windows: Iterable[Interval]) -> int:
    return sum(
        _count_overlap(shift, window) - sum(_count_overlap(pause, window) for pause in shift.pauses)
        for window in windows
        if window.start < shift.end and shift.start < window.end
    )


def _count_overlap(first: Interval, second: Interval) -> int:
    start, end = max(first.start, second.start), min(first.end, second.end)
    return count_minutes(start, end) if start < end else 0
