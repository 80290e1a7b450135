"""The sheets with what payroll must change in its master data."""

from collections.abc import Iterator, Sequence
from datetime import date

from rappo.core.database import session
from rappo.core.dates import ONE_DAY, build_timestamp, get_local_date
from rappo.employees.models import (
    Employee,
    EmploymentContract,
    PayrollField,
    PayType,
    ProfileChange,
)
from rappo.employees.profile_changes import select_visible_profile_changes
from rappo.entities.actor import Actor
from rappo.exports.payroll.layout import Texts, build_employee_sheet
from rappo.exports.spreadsheets import Row, Sheet

EMPLOYMENT_COLUMNS = (
    "type",
    "date",
    "pay_type",
    "workload",
    "weekly_hours",
    "vacation_weeks",
    "birth_date",
    "address",
    "iban",
    "marital_status",
    "child_count",
)
PROFILE_COLUMNS = ("type", "date", "old_value", "new_value", "acknowledged_on")


def build_employment_sheet(
    texts: Texts, employees: Sequence[Employee], first_day: date, last_day: date
) -> Sheet:
    rows = [
        (employee, (texts[event_key], day, *_build_master_data(texts, employee, contract)))
        for employee in employees
        for event_key, day, contract in _list_contract_events(employee)
        if first_day <= day <= last_day
    ]
    return build_employee_sheet(texts, "employment_sheet", EMPLOYMENT_COLUMNS, rows)


def build_profile_sheet(texts: Texts, actor: Actor, first_day: date, last_day: date) -> Sheet:
    statement = select_visible_profile_changes(actor).where(
        ProfileChange.changed_at >= build_timestamp(first_day),
        ProfileChange.changed_at < build_timestamp(last_day + ONE_DAY),
    )
    changes = session.scalars(statement.order_by(ProfileChange.changed_at, ProfileChange.field))
    rows = [(change.employee, _build_profile_row(texts, change)) for change in changes]
    return build_employee_sheet(texts, "profile_sheet", PROFILE_COLUMNS, rows)


def _list_contract_events(employee: Employee) -> Iterator[tuple[str, date, EmploymentContract]]:
    is_employed = False
    for contract in employee.contracts:
        yield "contract_change" if is_employed else "joiner", contract.valid_from, contract
        is_employed = contract.valid_until is None
        if contract.valid_until:
            yield "leaver", contract.valid_until, contract


def _build_master_data(texts: Texts, employee: Employee, contract: EmploymentContract) -> Row:
    terms = (contract.workload_pct, contract.weekly_hours, contract.vacation_weeks)
    return (
        texts[contract.pay_type],
        *(term if contract.pay_type is PayType.MONTHLY else None for term in terms),
        employee.birth_date,
        employee.address,
        employee.iban,
        texts[employee.marital_status] if employee.marital_status else None,
        employee.child_count,
    )


def _build_profile_row(texts: Texts, change: ProfileChange) -> Row:
    values = [
        texts[value] if value and change.field is PayrollField.MARITAL_STATUS else value
        for value in (change.old_value, change.new_value)
    ]
    acknowledged_on = get_local_date(change.acknowledged_at) if change.acknowledged_at else None
    return texts[change.field], get_local_date(change.changed_at), *values, acknowledged_on
