"""Who is away in a range of days, as far as the reader may know."""

from dataclasses import dataclass, replace
from datetime import date

from rappo.absences.changes import check_date_range
from rappo.absences.kinds import AbsencePeriod
from rappo.absences.periods import load_absence_periods, mask_absence_kind
from rappo.core.database import session
from rappo.employees.models import Employee
from rappo.employees.queries import (
    load_employees,
    select_visible_employee_ids,
)
from rappo.entities.actor import Actor

# The longest leave request, widened to whole weeks.
MAX_RANGE_DAYS = 54 * 7


@dataclass(frozen=True)
class EmployeeAbsences:
    employee: Employee
    periods: list[AbsencePeriod]


def list_team_absences(actor: Actor, *, from_date: date, to_date: date) -> list[EmployeeAbsences]:
    check_date_range(from_date, to_date, MAX_RANGE_DAYS)
    employee_ids = session.scalars(select_visible_employee_ids(actor)).all()
    periods_by_employee = load_absence_periods(
        employee_ids, from_date, to_date, include_tentative=True
    )
    absent_ids = [employee_id for employee_id, periods in periods_by_employee.items() if periods]
    return [
        EmployeeAbsences(
            employee,
            [
                replace(item, kind=mask_absence_kind(actor, employee, item.kind))
                for item in periods_by_employee[employee.id]
            ],
        )
        for employee in load_employees(actor, absent_ids).values()
        if employee.end_date is None or employee.end_date >= from_date
    ]
