from datetime import date

from rappo.core.dates import format_week, get_now
from rappo.core.errors import ConflictError, UnprocessableError
from rappo.employees.models import Employee
from rappo.timekeeping.models import TimeEntry, Week


class OverlapError(ConflictError):
    def __init__(self, other_entry: TimeEntry) -> None:
        super().__init__(
            "time_entry_overlap",
            f"interval overlaps time entry {other_entry.id}",
            entry_id=other_entry.id,
            start=other_entry.start,
            end=other_entry.end or get_now(),
        )


class WeekLockedError(ConflictError):
    def __init__(self, week: Week) -> None:
        super().__init__(
            "week_locked",
            f"week {week.id} is approved",
            week=format_week(week.start_date),
            decided_by=week.decided_by.name if week.decided_by else None,
            decided_at=week.decided_at,
        )


class OutsideEmploymentError(UnprocessableError):
    def __init__(self, employee: Employee, week_start: date) -> None:
        week = format_week(week_start)
        super().__init__(
            "outside_employment", f"employee {employee.id} has no contract in {week}", week=week
        )
