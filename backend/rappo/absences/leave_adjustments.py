"""An admin's opening figures and corrections of leave balances."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete

from rappo.absences.changes import publish_absence_change
from rappo.absences.models import LeaveAccount, LeaveAdjustment, LeaveAdjustmentKind
from rappo.absences.queries import select_visible_leave_adjustments
from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.errors import FieldError
from rappo.core.records import insert_record
from rappo.employees.models import Employee
from rappo.employees.queries import get_employee
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import find_visible_record, get_visible_record


def create_leave_adjustment(
    actor: Actor,
    employee_id: UUID,
    *,
    account: LeaveAccount,
    kind: LeaveAdjustmentKind,
    year: int,
    days: Decimal,
    reason: str = "",
    id: UUID | None = None,
) -> LeaveAdjustment:
    """Create an adjustment. An opening replaces an earlier one of the same account and year."""
    employee = get_employee(actor, employee_id, lock=True)
    if created_adjustment := find_visible_record(actor, select_visible_leave_adjustments, id):
        return created_adjustment
    key = {"employee_id": employee.id, "account": account, "kind": kind, "year": year}
    if kind is LeaveAdjustmentKind.OPENING:
        session.execute(delete(LeaveAdjustment).filter_by(**key))
    elif not reason:
        raise FieldError("reason", "required", "reason of a correction is blank")
    adjustment = insert_record(
        LeaveAdjustment(id=id, entity_id=actor.entity_id, days=days, reason=reason, **key)
    )
    _record_change(actor, employee, adjustment, "created")
    return adjustment


def delete_leave_adjustment(actor: Actor, adjustment_id: UUID) -> None:
    adjustment = get_visible_record(
        actor, select_visible_leave_adjustments, adjustment_id, lock=True
    )
    _record_change(actor, get_employee(actor, adjustment.employee_id), adjustment, "deleted")
    session.delete(adjustment)


def _record_change(
    actor: Actor, employee: Employee, adjustment: LeaveAdjustment, action: str
) -> None:
    record_audit_event(
        actor,
        adjustment,
        action,
        name=employee.name,
        account=adjustment.account,
        kind=adjustment.kind,
        year=adjustment.year,
        days=adjustment.days,
        reason=adjustment.reason,
    )
    publish_absence_change(employee)
