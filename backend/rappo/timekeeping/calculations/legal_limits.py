"""Warnings for the limits of the Swiss Labour Act (ArG art. 9, 10, 15 and 15a)."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto
from itertools import pairwise

from rappo.core.dates import count_minutes
from rappo.timekeeping.calculations.intervals import Shift

MIN_REST_MINUTES = 11 * 60
MAX_DAILY_SPAN_MINUTES = 14 * 60
MAX_PAUSE_GAP_MINUTES = 3 * 60
# Net work above the key, in minutes, requires a pause of at least the value.
MIN_PAUSE_MINUTES_BY_WORK = {330: 15, 420: 30, 540: 60}


class WarningCode(StrEnum):
    WEEKLY_MAXIMUM_EXCEEDED = auto()
    PAUSE_BELOW_MINIMUM = auto()
    REST_BELOW_MINIMUM = auto()
    DAILY_SPAN_EXCEEDED = auto()


@dataclass(frozen=True)
class DailyWarning:
    code: WarningCode
    date: date
    minutes: int
    limit_minutes: int


def find_daily_warnings(shifts: Sequence[Shift]) -> list[DailyWarning]:
    """Return the warnings for `shifts`, which must be sorted by start."""
    working_days = _group_working_days([shift for shift in shifts if shift.worked_minutes > 0])
    warnings = [warning for day in working_days for warning in _check_working_day(day)]
    for previous_day, next_day in pairwise(working_days):
        rest_minutes = count_minutes(previous_day[-1].end, next_day[0].start)
        if rest_minutes < MIN_REST_MINUTES:
            code = WarningCode.REST_BELOW_MINIMUM
            warnings.append(DailyWarning(code, next_day[0].day, rest_minutes, MIN_REST_MINUTES))
    return sorted(warnings, key=lambda warning: warning.date)


def _group_working_days(shifts: Sequence[Shift]) -> list[list[Shift]]:
    working_days: list[list[Shift]] = []
    for shift in shifts:
        if working_days and _continues_working_day(working_days[-1], shift):
            working_days[-1].append(shift)
        else:
            working_days.append([shift])
    return working_days


def _continues_working_day(working_day: list[Shift], shift: Shift) -> bool:
    gap_minutes = count_minutes(working_day[-1].end, shift.start)
    return gap_minutes < MAX_PAUSE_GAP_MINUTES or shift.day == working_day[0].day


def _check_working_day(shifts: list[Shift]) -> Iterator[DailyWarning]:
    day = shifts[0].day
    span_minutes = count_minutes(shifts[0].start, shifts[-1].end)
    worked_minutes = sum(shift.worked_minutes for shift in shifts)
    pause_minutes = span_minutes - worked_minutes
    min_pause_minutes = max(
        (pause for work, pause in MIN_PAUSE_MINUTES_BY_WORK.items() if worked_minutes > work),
        default=0,
    )
    if pause_minutes < min_pause_minutes:
        yield DailyWarning(WarningCode.PAUSE_BELOW_MINIMUM, day, pause_minutes, min_pause_minutes)
    if span_minutes > MAX_DAILY_SPAN_MINUTES:
        yield DailyWarning(
            WarningCode.DAILY_SPAN_EXCEEDED, day, span_minutes, MAX_DAILY_SPAN_MINUTES
        )
