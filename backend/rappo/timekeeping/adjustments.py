"""Opening balances, payouts and corrections of the overtime balance."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.dates import get_today, get_week_start
from rappo.core.errors import FieldError
from rappo.core.records import (
    apply_changes,
    check_version,
    insert_record,
)
from rappo.employees.live import publish_employee_change
from rappo.employees.models import Employee
from rappo.employees.queries import (
    get_employee,
    select_employee_records,
)
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import find_visible_record, get_visible_record
from rappo.timekeeping.models import AdjustmentKind, BalanceAdjustment


def select_visible_adjustments(actor: Actor) -> Select[BalanceAdjustment]:
    return select_employee_records(actor, BalanceAdjustment)


def select_employee_adjustments(actor: Actor, employee_id: UUID) -> Select[BalanceAdjustment]:
    employee = get_employee(actor, employee_id)
    return select_visible_adjustments(actor).where(BalanceAdjustment.employee_id == employee.id)


def create_adjustment(
    actor: Actor, *, employee_id: UUID, id: UUID | None = None, **values: Any
) -> BalanceAdjustment:
    employee = get_employee(actor, employee_id, lock=True)
    if created_adjustment := find_visible_record(actor, select_visible_adjustments, id):
        return created_adjustment
    adjustment = insert_record(
        BalanceAdjustment(id=id, entity_id=actor.entity_id, employee_id=employee.id, **values)
    )
    _check_adjustment(employee, adjustment)
    _record_change(actor, employee, adjustment, "created")
    return adjustment


def update_adjustment(
    actor: Actor, adjustment_id: UUID, *, version: int, **values: Any
) -> BalanceAdjustment:
    employee, adjustment = _lock_adjustment(actor, adjustment_id)
    check_version(adjustment.version, version)
    if changes := apply_changes(adjustment, values):
        _check_adjustment(employee, adjustment)
        _record_change(actor, employee, adjustment, "updated", changes=changes)
    return adjustment


def delete_adjustment(actor: Actor, adjustment_id: UUID) -> None:
    employee, adjustment = _lock_adjustment(actor, adjustment_id)
    _record_change(actor, employee, adjustment, "deleted")
    session.delete(adjustment)


def _lock_adjustment(actor: Actor, adjustment_id: UUID) -> tuple[Employee, BalanceAdjustment]:
    adjustment = get_visible_record(actor, select_visible_adjustments, adjustment_id, lock=True)
    return get_employee(actor, adjustment.employee_id, lock=True), adjustment


def _check_adjustment(employee: Employee, adjustment: BalanceAdjustment) -> None:
    if adjustment.minutes == 0 and adjustment.kind is not AdjustmentKind.OPENING:
        raise FieldError("minutes", "zero_hours", f"minutes of a {adjustment.kind} must not be 0")
    if adjustment.minutes > 0 and adjustment.kind is AdjustmentKind.PAYOUT:
        message = f"minutes is {adjustment.minutes}, expected < 0 for a payout"
        raise FieldError("minutes", "invalid", message)
    first_day, last_day = _get_date_bounds(employee, adjustment.kind)
    if adjustment.day < first_day:
        message = f"date is {adjustment.day}, expected >= {first_day}"
        raise FieldError("date", "date_too_early", message, date=first_day)
    if adjustment.day > last_day:
        message = f"date is {adjustment.day}, expected <= {last_day}"
        raise FieldError("date", "date_too_late", message, date=last_day)


def _get_date_bounds(employee: Employee, kind: AdjustmentKind) -> tuple[date, date]:
    """The opening balance precedes all other adjustments. Only a future start date lies ahead."""
    rows = session.execute(
        select(BalanceAdjustment.kind, func.min(BalanceAdjustment.day))
        .where(BalanceAdjustment.employee_id == employee.id, BalanceAdjustment.kind != kind)
        .group_by(BalanceAdjustment.kind)
    )
    first_days_by_kind = dict(rows.all())
    first_day = get_week_start(employee.contracts[0].valid_from)
    last_day = max(get_today(), employee.start_date)
    if kind is AdjustmentKind.OPENING:
        return first_day, min([last_day, *first_days_by_kind.values()])
    return first_days_by_kind.get(AdjustmentKind.OPENING, first_day), last_day


def _record_change(
    actor: Actor, employee: Employee, adjustment: BalanceAdjustment, action: str, **payload: Any
) -> None:
    record_audit_event(
        actor,
        adjustment,
        action,
        name=employee.name,
        kind=adjustment.kind,
        date=adjustment.day,
        minutes=adjustment.minutes,
        **payload,
    )
    publish_employee_change(employee, "time")
