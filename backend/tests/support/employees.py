from contextlib import contextmanager
from datetime import date

from rappo.core.database import session
from rappo.employees.models import Employee
from rappo.employees.work_calendar import load_work_calendar


@contextmanager
def open_work_calendar(employee_client):
    """Yield the calendar of the client's entity, and the client's `Employee` row."""
    with employee_client.app.app_context():
        employee = session.get_one(Employee, employee_client.employee_id)
        yield load_work_calendar(employee.membership.entity), employee


def is_holiday(employee_client, day):
    with open_work_calendar(employee_client) as (calendar, employee):
        return calendar.is_holiday(employee, date.fromisoformat(day))
