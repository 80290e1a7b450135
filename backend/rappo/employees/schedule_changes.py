from sqlalchemy import ColumnElement, update

from rappo.core.database import session
from rappo.employees.models import Employee


def mark_schedule_changed(*criteria: ColumnElement[bool]) -> None:
    """Invalidate the cached targets and credits of the employees that match `criteria`.

    `Employee.version` stays as it is, so that an open profile form can still be saved.
    """
    session.execute(
        update(Employee).where(*criteria).values(schedule_version=Employee.schedule_version + 1),
        execution_options={"synchronize_session": "fetch"},
    )
