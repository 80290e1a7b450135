"""Invalidation of cached targets and credits.

`Employee.version` stays as it is, so that an open profile form can still be saved.
"""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func, update

from rappo.core.database import session
from rappo.employees.models import Employee
from rappo.entities.live import publish_change

MARK_STATEMENT = (
    update(Employee)
    .values(schedule_change_date=func.least(Employee.schedule_change_date, bindparam("first_day")))
    .execution_options(dml_strategy="core_only")
)
MARK_EMPLOYEE_STATEMENT = MARK_STATEMENT.where(Employee.id == bindparam("employee_id"))


def mark_schedule_changed(employee: Employee, first_day: date = date.min) -> None:
    session.execute(MARK_EMPLOYEE_STATEMENT, {"employee_id": employee.id, "first_day": first_day})
    session.expire(employee, ["schedule_change_date"])


def mark_calendar_changed(entity_id: UUID, first_day: date = date.min) -> None:
    """Mark every schedule of the entity after a change to its seasons or holidays."""
    session.execute(MARK_STATEMENT.where(Employee.entity_id == entity_id), {"first_day": first_day})
    publish_change(entity_id, "employees")


def clear_schedule_change(employee: Employee) -> None:
    session.execute(update(Employee).filter_by(id=employee.id).values(schedule_change_date=None))
