"""What the contract and the calendar say about a week."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from fractions import Fraction
from functools import cached_property, lru_cache
from typing import NamedTuple

from rappo.timekeeping.calculations.rounding import round_weekly_minutes

NO_SHARE = Fraction(0)


class DaySchedule(NamedTuple):
    day: date
    is_hourly: bool = False
    is_workday: bool = False
    # The day's exact part of the weekly target, in minutes.
    share: Fraction = NO_SHARE
    is_holiday: bool = False
    is_before_employment: bool = False
    is_after_employment: bool = False


@dataclass(frozen=True)
class WeekSchedule:
    days: Sequence[DaySchedule]
    max_weekly_minutes: int

    @cached_property
    def daily_target_minutes(self) -> list[int]:
        return round_weekly_minutes([day.share for day in self.days])


@lru_cache(maxsize=1024)
def calculate_share(weekly_hours: Decimal, workload_pct: int, workday_count: int) -> Fraction:
    return Fraction(weekly_hours) * 60 * workload_pct / 100 / workday_count
