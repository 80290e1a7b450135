from uuid import UUID

from sqlalchemy import ColumnElement, update

from rappo.core.database import session
from rappo.employees.models import Employee
from rappo.entities.live import publish_change


def mark_schedule_changed(*criteria: ColumnElement[bool]) -> None:
    """Invalidate the cached targets and credits of the employees that match `criteria`.

    `Employee.version` stays as it is, so that an open profile form can still be saved.
    """
    session.execute(
        update(Employee).where(*criteria).values(schedule_version=Employee.schedule_version + 1),
        execution_options={"synchronize_session": "fetch"},
    )


def mark_calendar_changed(entity_id: UUID) -> None:
    """Invalidate every schedule of the entity after a change to its seasons or holidays."""
    mark_schedule_changed(Employee.entity_id == entity_id)
    publish_change(entity_id, "employees")
