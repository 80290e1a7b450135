"""The start and the end of an employment."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from rappo.core.database import session
from rappo.core.dates import ONE_DAY, get_current_week_start, get_today
from rappo.core.errors import FieldError
from rappo.core.records import insert_record
from rappo.employees.models import Employee, EmploymentContract, PayType, WorkingTimeModel
from rappo.employees.queries import find_employee_by_membership, get_working_time_model
from rappo.employees.schedule_changes import mark_schedule_changed
from rappo.entities.models import Membership

DEFAULT_TERMS: dict[str, Any] = {"pay_type": PayType.MONTHLY, "workload_pct": 100}


def start_employment(
    membership: Membership,
    *,
    first_name: str = "",
    last_name: str = "",
    start_date: date | None = None,
    working_time_model_id: UUID | None = None,
    **terms: Any,
) -> Employee:
    """Create the employee of `membership`, or add a contract to a returning one.

    `terms` are columns of the contract, and take precedence over the model's.
    """
    start_date = start_date or get_current_week_start()
    employee = find_employee_by_membership(membership)
    if employee is None:
        employee = Employee(
            entity_id=membership.entity_id,
            membership=membership,
            first_name=first_name,
            last_name=last_name,
        )
    elif employee.end_date:
        check_date_not_before("start_date", start_date, employee.end_date + ONE_DAY)
        mark_schedule_changed(employee)
    model = get_working_time_model(membership.entity_id, working_time_model_id)
    terms = DEFAULT_TERMS | get_model_terms(model) | terms
    employee.contracts.append(
        EmploymentContract(entity_id=membership.entity_id, valid_from=start_date, **terms)
    )
    return insert_record(employee)


def end_employment(employee: Employee, end_date: date) -> None:
    """End the latest employment, on its first day at the earliest, and drop later contracts."""
    end_date = max(end_date, employee.start_date)
    employee.contracts = _list_contracts_through(employee, end_date)
    employee.contracts[-1].valid_until = end_date
    mark_schedule_changed(employee)


def cancel_employment(employee: Employee) -> None:
    """Undo `start_employment`. An employee to whom other records refer is kept as a leaver."""
    if earlier_contracts := _list_contracts_through(employee, employee.start_date - ONE_DAY):
        employee.contracts = earlier_contracts
        mark_schedule_changed(employee)
        return
    try:
        with session.begin_nested():
            session.delete(employee)
    except IntegrityError:
        end_employment(employee, get_today())


def get_model_terms(model: WorkingTimeModel) -> dict[str, Any]:
    return {
        "working_time_model_id": model.id,
        "weekly_hours": model.weekly_hours,
        "max_weekly_hours": model.max_weekly_hours,
        "workdays": model.workdays,
        "vacation_weeks": model.vacation_weeks,
    }


def check_date_not_before(field_name: str, day: date, earliest_day: date) -> None:
    if day < earliest_day:
        message = f"date is {day}, expected >= {earliest_day}"
        raise FieldError(field_name, "date_too_early", message, date=earliest_day)


def _list_contracts_through(employee: Employee, day: date) -> list[EmploymentContract]:
    return [contract for contract in employee.contracts if contract.valid_from <= day]
