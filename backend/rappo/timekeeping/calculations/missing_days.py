"""Finds the workdays on which an entry was probably forgotten."""

from collections.abc import Sequence
from datetime import date

from rappo.timekeeping.calculations.week_figures import WeekFigures

# The work that is assumed for today and for each later workday: a fifth of 42 h.
FULL_DAY_MINUTES = 504


def find_missing_days(
    dates: Sequence[date], figures: WeekFigures, first_day: date, today: date
) -> list[date]:
    """Return the workdays from `first_day` to yesterday without work or a full-day absence.

    Part-time and seven-day contracts have days off among their workdays. A day is therefore
    missing only if its week will fall short by at least half of what that day still requires.
    """
    due_minutes = [float(minutes) for minutes in figures.daily_target_minutes]
    for credit in figures.credits:
        target_minutes = figures.daily_target_minutes[credit.day_index]
        due_minutes[credit.day_index] -= target_minutes * credit.day_pct / 100
    days = [
        (day, round(due), worked)
        for day, due, worked in zip(dates, due_minutes, figures.daily_worked_minutes, strict=True)
        if day >= first_day
    ]
    deficit_minutes = sum(
        due - (max(worked, due, FULL_DAY_MINUTES) if due and day >= today else worked)
        for day, due, worked in days
    )
    return [
        day
        for day, due, worked in days
        if day < today and due and not worked and 2 * deficit_minutes >= due
    ]
