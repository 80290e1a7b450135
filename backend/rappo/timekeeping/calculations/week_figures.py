"""Target, credits and overtime of a week."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate, pairwise
from typing import Any

from rappo.absences.kinds import AbsencePeriod
from rappo.timekeeping.calculations.credits import CREDIT_KINDS, Credit, calculate_credits
from rappo.timekeeping.calculations.schedule import WeekSchedule


@dataclass(frozen=True)
class WeekFigures:
    """Each `daily_` list holds the minutes of Monday to Sunday."""

    daily_target_minutes: list[int]
    daily_worked_minutes: list[int]
    daily_credited_minutes: list[int]
    daily_overtime_minutes: list[int]
    credits: list[Credit]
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

    @property
    def daily_statutory_overtime_minutes(self) -> list[int]:
        """The minutes of each day that were worked after the weekly maximum had been reached."""
        running_totals = accumulate(self.daily_worked_minutes, initial=0)
        excess_minutes = [max(0, total - self.max_weekly_minutes) for total in running_totals]
        return [current - previous for previous, current in pairwise(excess_minutes)]

    def differs_from(self, other: "WeekFigures") -> bool:
        """Compare the results. A changed maximum matters only if it changes statutory overtime."""
        return (
            self.daily_target_minutes != other.daily_target_minutes
            or self.daily_overtime_minutes != other.daily_overtime_minutes
            or self.credits != other.credits
            or self.statutory_overtime_minutes != other.statutory_overtime_minutes
        )


def calculate_week_figures(
    schedule: WeekSchedule, absences: Sequence[AbsencePeriod], daily_worked_minutes: list[int]
) -> WeekFigures:
    """Calculate the week of `schedule`. `absences` may include those of other weeks."""
    targets = schedule.daily_target_minutes
    week_credits = calculate_credits(schedule, absences, daily_worked_minutes)
    credited = [0] * len(schedule.days)
    for credit in week_credits:
        credited[credit.day_index] += credit.minutes
    overtime = [
        0 if day.is_hourly else daily_worked_minutes[index] + credited[index] - targets[index]
        for index, day in enumerate(schedule.days)
    ]
    return WeekFigures(
        targets, daily_worked_minutes, credited, overtime, week_credits, schedule.max_weekly_minutes
    )


def parse_week_figures(values: dict[str, Any]) -> WeekFigures:
    """Restore figures from the JSON form of their `dataclasses.asdict`."""
    week_credits = [
        Credit(day_index, CREDIT_KINDS[kind], day_pct, minutes)
        for day_index, kind, day_pct, minutes in values["credits"]
    ]
    arguments: dict[str, Any] = {**values, "credits": week_credits}
    return WeekFigures(**arguments)
