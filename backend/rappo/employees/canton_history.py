"""Keeps the holidays of earlier weeks when an employee moves to a location in another canton."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from rappo.core.dates import ONE_DAY, get_week_start
from rappo.employees.models import Employee
from rappo.employees.schedule_changes import mark_schedule_changed
from rappo.employees.work_calendar import load_work_calendar


def record_location_change(
    employee: Employee, previous_location_ids: Sequence[UUID], day: date
) -> None:
    """Apply the canton of the employee's locations only from the Monday of `day`."""
    calendar = load_work_calendar(employee.membership.entity)
    previous_canton = calendar.get_location_canton(previous_location_ids)
    if calendar.get_location_canton(employee.membership.location_ids) != previous_canton:
        last_day = get_week_start(day) - ONE_DAY
        period = {"canton": previous_canton, "last_day": last_day.isoformat()}
        employee.earlier_cantons = [*employee.earlier_cantons, period]
        mark_schedule_changed(employee, day)
