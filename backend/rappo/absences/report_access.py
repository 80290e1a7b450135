"""Rights on the parts of a report. Each function takes an employee that `actor` sees."""

from rappo.employees.access import is_own_record
from rappo.employees.models import Employee
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission


def can_read_report_type(actor: Actor, employee: Employee) -> bool:
    return is_own_record(actor, employee) or actor.has_permission(Permission.READ_PAYROLL)


def has_full_report_access(actor: Actor, employee: Employee) -> bool:
    """Return whether `actor` may file and edit reports, and read their note and certificate."""
    return is_own_record(actor, employee) or actor.has_permission(Permission.MANAGE_ENTITY)
