"""The parts of a week's target that need not be worked."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto
from fractions import Fraction
from typing import NamedTuple

from rappo.absences.kinds import INCAPACITY_KINDS, AbsenceKind, AbsencePeriod
from rappo.timekeeping.calculations.rounding import round_weekly_minutes
from rappo.timekeeping.calculations.schedule import DaySchedule, WeekSchedule


class CalendarKind(StrEnum):
    OUTSIDE_EMPLOYMENT = auto()
    PUBLIC_HOLIDAY = auto()


CreditKind = CalendarKind | AbsenceKind
CREDIT_KINDS: dict[str, CreditKind] = {kind.value: kind for kind in CalendarKind} | {
    kind.value: kind for kind in AbsenceKind
}
UNCREDITED_KINDS = frozenset({AbsenceKind.COMPENSATION, AbsenceKind.OTHER_REPORT})


class Credit(NamedTuple):
    """`day_pct` of a workday. `minutes` is 0 for `UNCREDITED_KINDS` and for hourly staff."""

    day_index: int
    kind: CreditKind
    day_pct: int
    minutes: int


@dataclass
class _ExactCredit:
    day_index: int
    kind: CreditKind
    day_pct: int
    minutes: Fraction


def calculate_credits(
    schedule: WeekSchedule, absences: Sequence[AbsencePeriod], daily_worked_minutes: Sequence[int]
) -> list[Credit]:
    """Return the credits in the order of their days. Those of one day cover at most 100%."""
    exact_credits = _list_calendar_credits(schedule.days, daily_worked_minutes)
    week_absences = [
        period
        for period in absences
        if period.first_day <= schedule.days[-1].day and period.last_day >= schedule.days[0].day
    ]
    for period in sorted(week_absences, key=_get_precedence):
        indexes = [index for index, day in enumerate(schedule.days) if period.contains_day(day.day)]
        period_credits = _list_absence_credits(period, indexes, schedule.days, exact_credits)
        exact_credits += period_credits
        if period.kind in INCAPACITY_KINDS:
            surplus_by_index = {
                index: daily_worked_minutes[index]
                + sum(credit.minutes for credit in exact_credits if credit.day_index == index)
                - schedule.days[index].share
                for index in indexes
            }
            _deduct_surplus(period_credits, surplus_by_index)
    exact_credits.sort(key=lambda credit: credit.day_index)
    rounded_minutes = round_weekly_minutes([credit.minutes for credit in exact_credits])
    return [
        Credit(credit.day_index, credit.kind, credit.day_pct, minutes)
        for credit, minutes in zip(exact_credits, rounded_minutes, strict=True)
    ]


def _list_calendar_credits(
    days: Sequence[DaySchedule], daily_worked_minutes: Sequence[int]
) -> list[_ExactCredit]:
    has_early_work = days[0].is_before_employment and any(
        day.is_before_employment and worked_minutes
        for day, worked_minutes in zip(days, daily_worked_minutes, strict=True)
    )
    exact_credits = []
    for index, day in enumerate(days):
        is_outside = day.is_after_employment or (day.is_before_employment and not has_early_work)
        if day.is_workday and (is_outside or day.is_holiday):
            kind = CalendarKind.OUTSIDE_EMPLOYMENT if is_outside else CalendarKind.PUBLIC_HOLIDAY
            exact_credits.append(_ExactCredit(index, kind, 100, day.share))
    return exact_credits


def _get_precedence(period: AbsencePeriod) -> tuple[int, date, date, Fraction, str]:
    """Order overlapping absences: full incapacity, leave, partial incapacity, uncredited ones."""
    if period.kind in INCAPACITY_KINDS:
        rank = 0 if period.fraction == 1 else 2
    else:
        rank = 3 if period.kind in UNCREDITED_KINDS else 1
    return rank, period.first_day, period.last_day, period.fraction, period.kind


def _list_absence_credits(
    period: AbsencePeriod,
    day_indexes: Sequence[int],
    days: Sequence[DaySchedule],
    earlier_credits: Sequence[_ExactCredit],
) -> list[_ExactCredit]:
    exact_credits = []
    for index in day_indexes:
        used_pct = sum(credit.day_pct for credit in earlier_credits if credit.day_index == index)
        day_pct = min(int(period.fraction * 100), 100 - used_pct)
        if days[index].is_workday and day_pct:
            credited_pct = 0 if period.kind in UNCREDITED_KINDS else day_pct
            minutes = days[index].share * credited_pct / 100
            exact_credits.append(_ExactCredit(index, period.kind, day_pct, minutes))
    return exact_credits


def _deduct_surplus(
    report_credits: Sequence[_ExactCredit], surplus_by_index: dict[int, Fraction]
) -> None:
    """Deduct the work beyond the fit part, first from the days on which it was done."""
    remaining_minutes = sum(surplus_by_index.values(), Fraction(0))
    same_day_limits = [(credit, surplus_by_index[credit.day_index]) for credit in report_credits]
    full_limits = [(credit, credit.minutes) for credit in report_credits]
    for credit, limit_minutes in same_day_limits + full_limits:
        deducted_minutes = max(Fraction(0), min(remaining_minutes, limit_minutes, credit.minutes))
        credit.minutes -= deducted_minutes
        remaining_minutes -= deducted_minutes
