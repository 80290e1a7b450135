"""Running entries whose employee has lost access, and so cannot clock out."""

from collections.abc import Sequence

from sqlalchemy.orm import contains_eager, selectinload

from rappo.core.database import session
from rappo.employees.models import Employee
from rappo.entities.actor import Actor
from rappo.entities.models import Membership
from rappo.entities.permissions import Role
from rappo.entities.queries import build_active_membership_filter
from rappo.timekeeping.models import TimeEntry, Week
from rappo.timekeeping.queries import select_visible_time_entries


def list_running_leaver_entries(actor: Actor) -> Sequence[TimeEntry]:
    is_leaver = ~build_active_membership_filter() | (Membership.role == Role.TRUSTEE)
    return session.scalars(
        select_visible_time_entries(actor)
        .join(TimeEntry.week)
        .join(Week.employee)
        .join(Employee.membership)
        .where(TimeEntry.end.is_(None), is_leaver)
        .options(
            contains_eager(TimeEntry.week, Week.employee, Employee.membership),
            selectinload(TimeEntry.pauses),
        )
        .order_by(TimeEntry.start)
    ).all()
