"""Who is working or absent now."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Executable, select

from rappo.absences.kinds import AbsenceKind
from rappo.absences.periods import load_absence_periods, mask_absence_kind
from rappo.core.database import session
from rappo.core.dates import get_today
from rappo.employees.models import Employee
from rappo.employees.queries import select_visible_employee_ids
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import execute_for_actor
from rappo.entities.models import Membership
from rappo.entities.permissions import Role
from rappo.entities.queries import build_active_membership_filter
from rappo.timekeeping.models import Pause, TimeEntry


class PresenceStatus(StrEnum):
    WORKING = auto()
    PAUSED = auto()
    ABSENT = auto()


@dataclass(frozen=True)
class Presence:
    employee_id: UUID
    status: PresenceStatus
    clocked_in_at: datetime | None = None
    absence_kind: AbsenceKind | None = None


def list_presence(actor: Actor) -> list[Presence]:
    """List the visible employees who are clocked in, or else absent today."""
    rows = execute_for_actor(actor, _select_clock_states).all()
    presence_list = []
    clocked_out_ids = []
    for employee_id, clocked_in_at, is_paused in rows:
        if clocked_in_at:
            status = PresenceStatus.PAUSED if is_paused else PresenceStatus.WORKING
            presence_list.append(Presence(employee_id, status, clocked_in_at))
        else:
            clocked_out_ids.append(employee_id)
    return presence_list + _list_absences(actor, clocked_out_ids)


def _select_clock_states(actor: Actor) -> Executable:
    return (
        select_visible_employee_ids(actor)
        .outerjoin(TimeEntry, (TimeEntry.employee_id == Employee.id) & TimeEntry.end.is_(None))
        .add_columns(TimeEntry.start, TimeEntry.pauses.any(Pause.end.is_(None)))
        .where(build_active_membership_filter(), Membership.role != Role.TRUSTEE)
    )


def _list_absences(actor: Actor, employee_ids: list[UUID]) -> list[Presence]:
    today = get_today()
    kinds_by_employee_id = {
        employee_id: periods[-1].kind
        for employee_id, periods in load_absence_periods(employee_ids, today, today).items()
        if periods
    }
    if not kinds_by_employee_id:
        return []
    employees = session.scalars(select(Employee).where(Employee.id.in_(kinds_by_employee_id)))
    return [
        Presence(
            employee.id,
            PresenceStatus.ABSENT,
            absence_kind=mask_absence_kind(actor, employee, kinds_by_employee_id[employee.id]),
        )
        for employee in employees
    ]
