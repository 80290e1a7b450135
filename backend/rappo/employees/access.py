"""Rights on an employee's records. Each function takes an employee that `actor` sees."""

from rappo.employees.models import Employee
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission, Role


def is_own_record(actor: Actor, employee: Employee) -> bool:
    return employee.membership_id == actor.membership.id


def can_read_private_data(actor: Actor, employee: Employee) -> bool:
    return is_own_record(actor, employee) or actor.has_permission(Permission.READ_PAYROLL)


def can_edit_profile(actor: Actor, employee: Employee) -> bool:
    return is_own_record(actor, employee) or actor.has_permission(Permission.MANAGE_ENTITY)


def can_enter_for(actor: Actor, employee: Employee) -> bool:
    if is_own_record(actor, employee):
        return actor.has_permission(Permission.TRACK_TIME)
    return actor.has_permission(Permission.APPROVE_TIME)


def can_approve_for(actor: Actor, employee: Employee) -> bool:
    if is_own_record(actor, employee):
        return actor.role is Role.ADMIN
    return actor.has_permission(Permission.APPROVE_TIME)
