"""The start and the end of an employment."""

from datetime import date
from decimal import Decimal

from sqlalchemy.exc import IntegrityError

from rappo.core.database import session
from rappo.core.dates import ONE_DAY, get_current_week_start, get_today
from rappo.core.errors import FieldError
from rappo.core.records import insert_record
from rappo.employees.models import Employee, EmploymentContract, PayType
from rappo.employees.queries import find_employee_by_membership, get_default_working_time_model
from rappo.entities.models import Membership


def start_employment(
    membership: Membership,
    *,
    first_name: str = "",
    last_name: str = "",
    start_date: date | None = None,
    pay_type: PayType = PayType.MONTHLY,
    weekly_hours: Decimal | None = None,
    workload_pct: int = 100,
) -> Employee:
    """Create the employee of `membership`, or add a contract to a returning one."""
    start_date = start_date or get_current_week_start()
    employee = find_employee_by_membership(membership)
    if employee is None:
        employee = Employee(
            entity_id=membership.entity_id,
            membership=membership,
            first_name=first_name,
            last_name=last_name,
        )
    elif employee.end_date and start_date <= employee.end_date:
        message = f"start_date is {start_date}, expected after end_date {employee.end_date}"
        raise FieldError("start_date", "date_too_early", message, date=employee.end_date + ONE_DAY)
    model = get_default_working_time_model(membership.entity_id)
    employee.contracts.append(
        EmploymentContract(
            entity_id=membership.entity_id,
            working_time_model_id=model.id,
            valid_from=start_date,
            pay_type=pay_type,
            workload_pct=workload_pct,
            weekly_hours=weekly_hours or model.weekly_hours,
            max_weekly_hours=model.max_weekly_hours,
            workdays=model.workdays,
            vacation_weeks=model.vacation_weeks,
        )
    )
    return insert_record(employee)


def end_employment(employee: Employee, end_date: date) -> None:
    employee.contracts = _list_contracts_through(employee, end_date)
    employee.contracts[-1].valid_until = end_date


def end_employment_today(employee: Employee) -> None:
    end_employment(employee, max(get_today(), employee.start_date))


def cancel_employment(employee: Employee) -> None:
    """Undo `start_employment`. An employee to whom other records refer is kept as a leaver."""
    if earlier_contracts := _list_contracts_through(employee, employee.start_date - ONE_DAY):
        employee.contracts = earlier_contracts
        return
    try:
        with session.begin_nested():
            session.delete(employee)
    except IntegrityError:
        end_employment_today(employee)


def _list_contracts_through(employee: Employee, day: date) -> list[EmploymentContract]:
    return [contract for contract in employee.contracts if contract.valid_from <= day]
