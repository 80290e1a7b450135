"""The overtime balance that an employee carries forward."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from rappo.core.database import session
from rappo.core.dates import ONE_WEEK, get_current_week_start, get_local_date, get_week_start
from rappo.timekeeping.figures import get_week_figures
from rappo.timekeeping.models import TimeEntry, Week, WeekStatus
from rappo.timekeeping.queries import build_empty_week


@dataclass(frozen=True)
class Balance:
    minutes: int
    start_date: date | None


def calculate_balances(weeks: Sequence[Week]) -> list[Balance]:
    """Return the balance at the end of each of `weeks`."""
    employee_ids = {week.employee_id for week in weeks}
    first_entry_starts = session.execute(
        select(TimeEntry.employee_id, func.min(TimeEntry.start))
        .where(TimeEntry.employee_id.in_(employee_ids))
        .group_by(TimeEntry.employee_id)
    )
    start_dates = {employee_id: get_local_date(start) for employee_id, start in first_entry_starts}
    stored_weeks = {
        (week.employee_id, week.start_date): week
        for week in session.scalars(select(Week).where(Week.employee_id.in_(employee_ids)))
    }
    return [
        _calculate_balance(week, start_dates.get(week.employee_id), stored_weeks) for week in weeks
    ]


def _calculate_balance(
    last_week: Week, start_date: date | None, stored_weeks: dict[tuple[UUID, date], Week]
) -> Balance:
    if start_date is None:
        return Balance(0, None)
    employee = last_week.employee
    minutes = 0
    week_start = get_week_start(start_date)
    while week_start <= min(last_week.start_date, get_current_week_start()):
        week = stored_weeks.get((employee.id, week_start)) or build_empty_week(employee, week_start)
        minutes += _count_overtime(week, start_date)
        week_start += ONE_WEEK
    return Balance(minutes, start_date)


def _count_overtime(week: Week, balance_start_date: date) -> int:
    first_day_index = max(0, (balance_start_date - week.start_date).days)
    minutes = sum(get_week_figures(week).daily_overtime_minutes[first_day_index:])
    is_final = week.status in (WeekStatus.SUBMITTED, WeekStatus.APPROVED)
    is_in_progress = week.start_date == get_current_week_start() and not is_final
    return max(0, minutes) if is_in_progress else minutes
