"""Changes to the terms of an employment. Each adds a contract, so earlier weeks keep theirs."""

from datetime import date
from operator import attrgetter
from typing import Any
from uuid import UUID

from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.dates import ONE_DAY
from rappo.core.errors import ConflictError, FieldError, NotFoundError
from rappo.employees.employment import check_date_not_before, get_model_terms
from rappo.employees.live import publish_employee_change
from rappo.employees.memberships import lock_member, set_end_date
from rappo.employees.models import Employee, EmploymentContract
from rappo.employees.queries import get_employee, get_working_time_model
from rappo.employees.schedule_changes import mark_schedule_changed
from rappo.entities.actor import Actor

TERM_NAMES = (
    "working_time_model_id",
    "pay_type",
    "workload_pct",
    "weekly_hours",
    "max_weekly_hours",
    "workdays",
    "vacation_weeks",
)


def create_contract(
    actor: Actor,
    employee_id: UUID,
    *,
    valid_from: date,
    valid_until: date | None = None,
    replaced_contract_id: UUID | None = None,
    id: UUID | None = None,
    **terms: Any,
) -> EmploymentContract:
    """Add a contract. `valid_until` ends the employment, as `remove_employee` does.

    A term that is left out comes from a newly chosen model, or else from the previous contract.
    `replaced_contract_id` names a contract that this one corrects, and that is deleted.
    """
    employee = lock_member(actor, employee_id)
    if created_contract := _find_contract(employee, id):
        return created_contract
    previous_contract = _get_previous_contract(employee, valid_from)
    default_terms = _get_terms(previous_contract)
    model_id = terms.get("working_time_model_id")
    if model_id and model_id != previous_contract.working_time_model_id:
        default_terms |= get_model_terms(get_working_time_model(actor.entity_id, model_id))
    contract = EmploymentContract(
        id=id, entity_id=actor.entity_id, valid_from=valid_from, **(default_terms | terms)
    )
    _insert_contract(employee, contract, previous_contract)
    if replaced_contract := _find_contract(employee, replaced_contract_id):
        _remove_contract(actor, employee, replaced_contract)
    if valid_until:
        check_date_not_before("valid_until", valid_until, employee.contracts[-1].valid_from)
        set_end_date(actor, employee, valid_until)
    _record_change(actor, employee, contract, "created")
    return contract


def delete_contract(actor: Actor, employee_id: UUID, contract_id: UUID) -> None:
    employee = get_employee(actor, employee_id, lock=True)
    contract = _find_contract(employee, contract_id)
    if contract is None:
        raise NotFoundError(f"employment_contract {contract_id} not found")
    _remove_contract(actor, employee, contract)


def _remove_contract(actor: Actor, employee: Employee, contract: EmploymentContract) -> None:
    if contract.valid_until or contract is employee.contracts[-1]:
        previous_contract = employee.find_contract(contract.valid_from - ONE_DAY)
        if previous_contract is None or previous_contract.valid_until:
            message = f"contract {contract.id} is the only one of its employment"
            raise ConflictError("only_contract", message)
        previous_contract.valid_until = contract.valid_until
    employee.contracts.remove(contract)
    _record_change(actor, employee, contract, "deleted")


def _find_contract(employee: Employee, contract_id: UUID | None) -> EmploymentContract | None:
    return next((contract for contract in employee.contracts if contract.id == contract_id), None)


def _get_previous_contract(employee: Employee, valid_from: date) -> EmploymentContract:
    """Return the contract in force on `valid_from`, or the first one for an earlier start."""
    contract = employee.get_nearest_contract(valid_from)
    if contract.valid_until and valid_from > contract.valid_until:
        message = f"valid_from is {valid_from}, expected <= end date {contract.valid_until}"
        raise FieldError("valid_from", "after_end_date", message, date=contract.valid_until)
    return contract


def _insert_contract(
    employee: Employee, contract: EmploymentContract, previous_contract: EmploymentContract
) -> None:
    if previous_contract.valid_from <= contract.valid_from:
        # The end date belongs to the last contract of an employment.
        contract.valid_until = previous_contract.valid_until
        previous_contract.valid_until = None
    if previous_contract.valid_from == contract.valid_from:
        employee.contracts.remove(previous_contract)
        session.flush()
    employee.contracts = sorted([*employee.contracts, contract], key=attrgetter("valid_from"))
    session.flush()


def _get_terms(contract: EmploymentContract) -> dict[str, Any]:
    return {name: getattr(contract, name) for name in TERM_NAMES}


def _record_change(
    actor: Actor, employee: Employee, contract: EmploymentContract, action: str
) -> None:
    payload = {"name": employee.name, "valid_from": contract.valid_from, **_get_terms(contract)}
    record_audit_event(actor, contract, action, **payload)
    mark_schedule_changed(employee)
    publish_employee_change(employee, "employees")
