"""Target, credit and overtime of a week."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from fractions import Fraction


@dataclass(frozen=True)
class DaySchedule:
    """What the contract asks of one day. `share` is its exact part of the weekly target."""

    share: Fraction = Fraction(0)
    is_hourly: bool = False
    is_before_employment: bool = False
    is_after_employment: bool = False


@dataclass(frozen=True)
class WeekSchedule:
    days: Sequence[DaySchedule]
    max_weekly_minutes: int


@dataclass(frozen=True)
class WeekFigures:
    """Each list holds the minutes of Monday to Sunday."""

    daily_target_minutes: list[int]
    daily_worked_minutes: list[int]
    daily_credited_minutes: list[int]
    daily_overtime_minutes: list[int]
    max_weekly_minutes: int

    @property
    def target_minutes(self) -> int:
        return sum(self.daily_target_minutes)

    @property
    def worked_minutes(self) -> int:
        return sum(self.daily_worked_minutes)

    @property
    def credited_minutes(self) -> int:
        return sum(self.daily_credited_minutes)

    @property
    def overtime_minutes(self) -> int:
        return sum(self.daily_overtime_minutes)

    @property
    def statutory_overtime_minutes(self) -> int:
        return max(0, self.worked_minutes - self.max_weekly_minutes)


def calculate_week_figures(schedule: WeekSchedule, daily_worked_minutes: list[int]) -> WeekFigures:
    targets = round_daily_minutes([day.share for day in schedule.days])
    credited = round_daily_minutes(_calculate_employment_credits(schedule, daily_worked_minutes))
    overtime = [
        0 if day.is_hourly else daily_worked_minutes[index] + credited[index] - targets[index]
        for index, day in enumerate(schedule.days)
    ]
    return WeekFigures(
        targets, daily_worked_minutes, credited, overtime, schedule.max_weekly_minutes
    )


def round_daily_minutes(exact_minutes: Sequence[Fraction]) -> list[int]:
    """Round the week's total once. The last non-zero day takes the remainder."""
    rounded_minutes = [math.floor(minutes) for minutes in exact_minutes]
    non_zero_indexes = [index for index, minutes in enumerate(exact_minutes) if minutes]
    if non_zero_indexes:
        total_minutes = math.floor(sum(exact_minutes) + Fraction(1, 2))
        rounded_minutes[non_zero_indexes[-1]] += total_minutes - sum(rounded_minutes)
    return rounded_minutes


def _calculate_employment_credits(
    schedule: WeekSchedule, daily_worked_minutes: list[int]
) -> list[Fraction]:
    has_early_work = any(
        day.is_before_employment and worked_minutes
        for day, worked_minutes in zip(schedule.days, daily_worked_minutes, strict=True)
    )
    return [
        day.share
        if day.is_after_employment or (day.is_before_employment and not has_early_work)
        else Fraction(0)
        for day in schedule.days
    ]
