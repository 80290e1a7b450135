"""An employee's role and locations, and the end of their access."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from rappo.audit.services import record_audit_event
from rappo.core.dates import get_today
from rappo.core.errors import ConflictError, FieldError
from rappo.core.records import apply_changes, check_version
from rappo.employees.employment import cancel_employment, check_date_not_before, end_employment
from rappo.employees.location_history import record_location_change
from rappo.employees.models import Employee
from rappo.employees.queries import select_visible_employees
from rappo.employees.schedule_changes import mark_schedule_changed
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import get_visible_record
from rappo.entities.memberships import (
    check_other_admin_remains,
    end_access,
    lock_memberships,
    publish_membership_change,
)
from rappo.entities.models import MembershipStatus
from rappo.entities.permissions import Role
from rappo.entities.queries import check_locations_visible


def lock_member(actor: Actor, employee_id: UUID) -> Employee:
    """Return the employee, locked against other changes to its records and its membership."""
    lock_memberships(actor.entity_id)
    return get_visible_record(actor, select_visible_employees, employee_id, lock=True)


def update_membership(
    actor: Actor, employee_id: UUID, *, version: int, role: Role, location_ids: Sequence[UUID]
) -> Employee:
    if role is Role.TRUSTEE:
        raise FieldError("role", "invalid", "role is trustee, expected a role of staff")
    employee = lock_member(actor, employee_id)
    membership = employee.membership
    check_version(employee.version, version)
    _check_not_removed(employee)
    check_locations_visible(actor, location_ids)
    if role is not Role.ADMIN:
        check_other_admin_remains(membership)
    record_location_change(employee, location_ids)
    values = {"role": role, "location_ids": list(dict.fromkeys(location_ids))}
    if changes := apply_changes(membership, values):
        employee.version += 1
        record_audit_event(
            actor, employee, "membership_updated", name=employee.name, changes=changes
        )
        publish_membership_change(membership)
    return employee


def remove_employee(actor: Actor, employee_id: UUID, *, end_date: date) -> Employee:
    employee = lock_member(actor, employee_id)
    set_end_date(actor, employee, end_date)
    return employee


def set_end_date(actor: Actor, employee: Employee, end_date: date) -> None:
    """End the employment and access after `lock_member`. Ended access stays ended."""
    # Only an employment that has not started can be cancelled, by an `end_date` before its start.
    check_date_not_before("end_date", end_date, min(employee.start_date, get_today()))
    is_cancelled = end_date < employee.start_date
    if employee.status is not MembershipStatus.REMOVED:
        end_access(employee.membership, get_today() if is_cancelled else end_date)
    if is_cancelled:
        cancel_employment(employee)
    else:
        end_employment(employee, end_date)
    record_audit_event(actor, employee, "removed", name=employee.name, end_date=end_date)
    publish_membership_change(employee.membership)


def cancel_employee_removal(actor: Actor, employee_id: UUID) -> Employee:
    employee = lock_member(actor, employee_id)
    _check_not_removed(employee)
    if employee.end_date:
        employee.membership.access_end_date = None
        employee.contracts[-1].valid_until = None
        record_audit_event(actor, employee, "removal_cancelled", name=employee.name)
        mark_schedule_changed(employee)
        publish_membership_change(employee.membership)
    return employee


def _check_not_removed(employee: Employee) -> None:
    if employee.status is MembershipStatus.REMOVED:
        raise ConflictError("employee_removed", f"access of employee {employee.id} has ended")
