"""Changes of payroll data, which stay flagged until an admin acknowledges them."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import Select, false, select

from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.employees.models import Employee, PayrollField, ProfileChange
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import get_visible_record
from rappo.entities.audiences import Audience
from rappo.entities.live import publish_change
from rappo.entities.permissions import Permission, Role
from rappo.notifications.services import notify_members

ADMINS = Audience(roles=[Role.ADMIN])


def select_visible_profile_changes(actor: Actor) -> Select[ProfileChange]:
    statement = select(ProfileChange).where(ProfileChange.entity_id == actor.entity_id)
    return statement if actor.has_permission(Permission.READ_PAYROLL) else statement.where(false())


def select_unacknowledged_profile_changes(actor: Actor) -> Select[ProfileChange]:
    return select_visible_profile_changes(actor).where(ProfileChange.acknowledged_at.is_(None))


def flag_payroll_changes(
    actor: Actor, employee: Employee, changes: Mapping[str, Mapping[str, Any]]
) -> None:
    """Flag each payroll field in `changes`, which is a result of `apply_changes`."""
    changed_at = get_now()
    profile_changes = [
        ProfileChange(
            entity_id=employee.entity_id,
            employee_id=employee.id,
            field=field,
            old_value=_format_value(changes[field]["old"]),
            new_value=_format_value(changes[field]["new"]),
            changed_at=changed_at,
        )
        for field in PayrollField
        if field in changes
    ]
    if profile_changes:
        session.add_all(profile_changes)
        link = {"purpose": "employee", "id": employee.id}
        notify_members(actor, ADMINS, "profile_changed", link, name=employee.name)


def acknowledge_profile_change(actor: Actor, change_id: UUID) -> ProfileChange:
    change = get_visible_record(actor, select_visible_profile_changes, change_id, lock=True)
    if change.acknowledged_at is None:
        change.acknowledged_at = get_now()
        employee = change.employee
        record_audit_event(
            actor, employee, "change_acknowledged", name=employee.name, fields=[change.field]
        )
        publish_change(actor.entity_id, "employees", Audience(roles=[Role.ADMIN, Role.TRUSTEE]))
    return change


def _format_value(value: object) -> str:
    return "" if value is None else str(value)
