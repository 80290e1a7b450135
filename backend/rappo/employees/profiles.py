from typing import Any
from uuid import UUID

from rappo.audit.services import record_audit_event
from rappo.core.errors import NotFoundError
from rappo.core.records import apply_changes, check_version
from rappo.employees.access import can_edit_profile, is_own_record
from rappo.employees.live import publish_employee_change
from rappo.employees.models import Employee
from rappo.employees.profile_changes import flag_payroll_changes
from rappo.employees.queries import get_employee
from rappo.entities.actor import Actor


def update_profile(actor: Actor, employee_id: UUID, *, version: int, **values: Any) -> Employee:
    employee = get_employee(actor, employee_id, lock=True)
    if not can_edit_profile(actor, employee):
        raise NotFoundError(f"employee {employee_id} not found")
    check_version(employee.version, version)
    changes = apply_changes(employee, values)
    if not changes:
        return employee
    if is_own_record(actor, employee) and changes.keys() & {"first_name", "last_name"}:
        actor.user.first_name = employee.first_name
        actor.user.last_name = employee.last_name
    flag_payroll_changes(actor, employee, changes)
    record_audit_event(actor, employee, "updated", name=employee.name, fields=sorted(changes))
    publish_employee_change(employee, "employees")
    return employee
