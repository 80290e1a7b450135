"""Keeps `Week` rows consistent with their entries. Callers must hold the employee's lock."""

from dataclasses import asdict
from datetime import date, timedelta

from rappo.core.database import session
from rappo.core.dates import ONE_DAY, ONE_WEEK, get_week_start, list_week_dates
from rappo.core.serialization import convert_to_json_value
from rappo.employees.live import publish_employee_change
from rappo.employees.models import Employee
from rappo.timekeeping.calculations.intervals import Interval, Shift
from rappo.timekeeping.calculations.legal_limits import find_daily_warnings
from rappo.timekeeping.checkpoints import invalidate_checkpoints
from rappo.timekeeping.errors import OutsideEmploymentError, WeekLockedError
from rappo.timekeeping.models import TimeEntry, TimeEntrySource, Week, WeekStatus
from rappo.timekeeping.queries import list_entries_between, load_week
from rappo.timekeeping.schedules import is_employed_in_week
from rappo.timekeeping.week_notifications import dismiss_approver_notifications

# An entry of up to 24 h can affect the rest before a working day that starts two days later.
WARNING_RANGE = timedelta(days=2)


def open_week_for_edit(employee: Employee, day: date) -> Week:
    """Return the stored week of `day`, withdrawing its submission. Raise if it is approved."""
    week = load_week(employee, get_week_start(day))
    if week.status is WeekStatus.APPROVED:
        raise WeekLockedError(week)
    if week.status is WeekStatus.SUBMITTED:
        week.status = WeekStatus.OPEN
        dismiss_approver_notifications(week)
        publish_employee_change(employee, "time")
    session.add(week)
    return week


def check_employed_in_week(employee: Employee, day: date) -> None:
    if not is_employed_in_week(employee, get_week_start(day)):
        raise OutsideEmploymentError(employee, get_week_start(day))


def refresh_week_totals(employee: Employee, changed_day: date) -> None:
    """Recalculate the week of `changed_day`, and an adjacent week whose warnings depend on it."""
    first_week_start = get_week_start(changed_day - ONE_DAY)
    last_week_start = get_week_start(changed_day + WARNING_RANGE)
    entries = list_entries_between(
        [employee], first_week_start - WARNING_RANGE, last_week_start + ONE_WEEK
    )
    # An adjacent week without entries has no warnings.
    week_starts = {get_week_start(changed_day), *(entry.week_start_date for entry in entries)}
    for week_start in week_starts & {first_week_start, last_week_start}:
        _store_totals(session.get_one(Week, (employee.id, week_start)), entries)


def build_shifts(entries: list[TimeEntry]) -> list[Shift]:
    """Return the times of the finished ones among `entries`."""
    return [
        Shift(
            entry.start,
            entry.end,
            [Interval(pause.start, pause.end) for pause in entry.pauses if pause.end],
        )
        for entry in entries
        if entry.end
    ]


def _store_totals(week: Week, surrounding_entries: list[TimeEntry]) -> None:
    dates = list_week_dates(week.start_date)
    shifts = build_shifts(surrounding_entries)
    daily_worked_minutes = [0] * len(dates)
    for shift in shifts:
        if shift.day in dates:
            daily_worked_minutes[shift.day.weekday()] += shift.worked_minutes
    has_changed_minutes = daily_worked_minutes != week.daily_worked_minutes
    week.daily_worked_minutes = daily_worked_minutes
    week.daily_warnings = convert_to_json_value(
        [asdict(warning) for warning in find_daily_warnings(shifts) if warning.date in dates]
    )
    entries = [entry for entry in surrounding_entries if entry.week_start_date == week.start_date]
    week.manual_entry_count = sum(entry.source is TimeEntrySource.MANUAL for entry in entries)
    week.late_entry_count = sum(entry.is_late for entry in entries)
    if has_changed_minutes:
        invalidate_checkpoints(week)
