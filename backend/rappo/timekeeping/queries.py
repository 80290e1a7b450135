from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, false, select
from sqlalchemy.orm import joinedload

from rappo.core.database import session
from rappo.core.dates import ONE_DAY, build_timestamp
from rappo.employees.models import Employee
from rappo.employees.queries import get_employee, select_visible_employee_ids
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission, Role
from rappo.timekeeping.models import TimeEntry, Week, WeekStatus

MAX_ENTRY_DURATION = timedelta(hours=24)


def select_visible_time_entries(actor: Actor) -> Select[TimeEntry]:
    return select(TimeEntry).where(
        TimeEntry.entity_id == actor.entity_id,
        TimeEntry.employee_id.in_(select_visible_employee_ids(actor)),
    )


def filter_time_entries(
    actor: Actor,
    *,
    employee_id: UUID | None = None,
    from_date: date | None = None,
    to_date: date | None = None,
) -> Select[TimeEntry]:
    statement = select_visible_time_entries(actor).options(joinedload(TimeEntry.week))
    if employee_id:
        statement = statement.where(TimeEntry.employee_id == get_employee(actor, employee_id).id)
    if from_date:
        statement = statement.where(TimeEntry.start >= build_timestamp(from_date))
    if to_date:
        statement = statement.where(TimeEntry.start < build_timestamp(to_date + ONE_DAY))
    return statement


def list_entries_between(employee: Employee, first_day: date, last_day: date) -> list[TimeEntry]:
    statement = select(TimeEntry).where(
        TimeEntry.employee_id == employee.id,
        TimeEntry.start >= build_timestamp(first_day),
        TimeEntry.start < build_timestamp(last_day + ONE_DAY),
    )
    statement = statement.options(joinedload(TimeEntry.pauses)).order_by(TimeEntry.start)
    return list(session.scalars(statement).unique())


def has_entries_since(employee: Employee, day: date) -> bool:
    statement = select(TimeEntry).where(
        TimeEntry.employee_id == employee.id, TimeEntry.start >= build_timestamp(day)
    )
    return session.scalars(select(statement.exists())).one()


def find_running_entry(employee: Employee) -> TimeEntry | None:
    statement = select(TimeEntry).where(
        TimeEntry.employee_id == employee.id, TimeEntry.end.is_(None)
    )
    return session.scalars(statement.options(joinedload(TimeEntry.pauses))).unique().one_or_none()


def find_overlapping_entry(
    employee: Employee, start: datetime, end: datetime, ignored_id: UUID | None = None
) -> TimeEntry | None:
    """Return the first finished entry that shares at least a minute with `start` to `end`."""
    return session.scalar(
        select(TimeEntry)
        .where(
            TimeEntry.employee_id == employee.id,
            TimeEntry.id != ignored_id,
            TimeEntry.start > start - MAX_ENTRY_DURATION,
            TimeEntry.start < end,
            TimeEntry.end > start,
            TimeEntry.end > TimeEntry.start,
        )
        .order_by(TimeEntry.start)
        .limit(1)
    )


def select_visible_weeks(actor: Actor) -> Select[Week]:
    return select(Week).where(
        Week.entity_id == actor.entity_id, Week.employee_id.in_(select_visible_employee_ids(actor))
    )


def select_weeks_to_approve(actor: Actor) -> Select[Week]:
    statement = select_visible_weeks(actor).where(Week.status == WeekStatus.SUBMITTED)
    if not actor.has_permission(Permission.APPROVE_TIME):
        return statement.where(false())
    if actor.role is Role.ADMIN:
        return statement
    return statement.join(Week.employee).where(Employee.membership_id != actor.membership.id)


def build_empty_week(employee: Employee, week_start: date) -> Week:
    """Return a week that is not in the session yet."""
    return Week(
        employee=employee,
        employee_id=employee.id,
        entity_id=employee.entity_id,
        start_date=week_start,
        status=WeekStatus.OPEN,
        daily_worked_minutes=[0] * 7,
        daily_warnings=[],
        manual_entry_count=0,
        late_entry_count=0,
        comment="",
        version=0,
    )


def load_week(employee: Employee, week_start: date) -> Week:
    return session.get(Week, (employee.id, week_start)) or build_empty_week(employee, week_start)


def load_team_weeks(employees: Sequence[Employee], week_start: date) -> list[Week]:
    statement = select(Week).where(
        Week.start_date == week_start, Week.employee_id.in_([employee.id for employee in employees])
    )
    stored_weeks = {week.employee_id: week for week in session.scalars(statement)}
    return [
        stored_weeks.get(employee.id) or build_empty_week(employee, week_start)
        for employee in employees
    ]
