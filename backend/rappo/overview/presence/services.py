"""Who is working or absent now."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from rappo.absences.kinds import AbsenceKind
from rappo.absences.periods import load_absence_periods, mask_absence_kind
from rappo.core.database import session
from rappo.core.dates import get_today
from rappo.employees.models import Employee
from rappo.employees.queries import select_visible_employees
from rappo.entities.actor import Actor
from rappo.entities.models import Membership, MembershipStatus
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
    today = get_today()
    rows = session.execute(
        select_visible_employees(actor)
        .outerjoin(TimeEntry, (TimeEntry.employee_id == Employee.id) & TimeEntry.end.is_(None))
        .add_columns(TimeEntry.start, TimeEntry.pauses.any(Pause.end.is_(None)))
        .where(Membership.status != MembershipStatus.REMOVED)
    ).all()
    periods_by_employee_id = load_absence_periods([row[0].id for row in rows], today, today)
    presence_list = []
    for employee, clocked_in_at, is_paused in rows:
        if employee.status is MembershipStatus.REMOVED:
            continue
        if clocked_in_at:
            status = PresenceStatus.PAUSED if is_paused else PresenceStatus.WORKING
            presence_list.append(Presence(employee.id, status, clocked_in_at))
        elif periods := periods_by_employee_id[employee.id]:
            kind = mask_absence_kind(actor, employee, periods[-1].kind)
            presence_list.append(Presence(employee.id, PresenceStatus.ABSENT, absence_kind=kind))
    return presence_list
