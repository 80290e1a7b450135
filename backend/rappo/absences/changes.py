"""What reports and leave requests share when they are written."""

from datetime import date

from rappo.core.errors import FieldError
from rappo.employees.live import publish_employee_change
from rappo.employees.models import Employee
from rappo.entities.audiences import Audience
from rappo.entities.permissions import Role


def check_date_range(from_date: date, to_date: date, max_day_count: int) -> None:
    if to_date < from_date:
        message = f"to is {to_date}, expected >= from {from_date}"
        raise FieldError("to", "date_too_early", message, date=from_date)
    day_count = (to_date - from_date).days + 1
    if day_count > max_day_count:
        message = f"range has {day_count} days, expected <= {max_day_count}"
        raise FieldError("to", "absence_too_long", message, max=max_day_count)


def build_absence_audience(employee: Employee) -> Audience:
    """Match the employee and those who plan with them: the admins and the location's managers."""
    return Audience(
        roles=[Role.ADMIN],
        user_ids=[employee.membership.user_id],
        manager_location_ids=employee.membership.location_ids,
    )


def publish_absence_change(employee: Employee) -> None:
    publish_employee_change(employee, "absences")
