from collections.abc import Collection, Iterable
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import Boolean, Date, Select, Uuid, and_, bindparam, false, or_, select
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from rappo.core.array_parameters import build_array_table, build_id_filter
from rappo.core.database import session
from rappo.core.dates import ONE_DAY, build_timestamp, get_now
from rappo.employees.models import Employee
from rappo.employees.queries import (
    get_employee,
    select_employee_records,
)
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission, Role
from rappo.timekeeping.models import TimeEntry, Week, WeekStatus

MAX_ENTRY_DURATION = timedelta(hours=24)

EmployeeDate = tuple[Employee, date]

# Building a statement takes longer than running it, so the most frequent ones are built once.
KEY_ROWS = build_array_table(employee_id=Uuid, day=Date)
WEEKS_STATEMENT = select(Week).join(
    KEY_ROWS, (Week.employee_id == KEY_ROWS.c.employee_id) & (Week.start_date == KEY_ROWS.c.day)
)
ENTRIES_STATEMENT = (
    select(TimeEntry)
    .where(
        build_id_filter(TimeEntry.employee_id, "employee_ids"),
        TimeEntry.start >= bindparam("start"),
        TimeEntry.start < bindparam("end"),
    )
    .options(joinedload(TimeEntry.pauses))
    .order_by(TimeEntry.start)
)
ENTRIES_WITH_WEEK = select(TimeEntry).options(
    joinedload(TimeEntry.pauses), joinedload(TimeEntry.week, innerjoin=True)
)
ENTRY_STATEMENT = ENTRIES_WITH_WEEK.where(TimeEntry.id == bindparam("entry_id"))
RUNNING_ENTRY_STATEMENT = ENTRIES_WITH_WEEK.where(
    TimeEntry.employee_id == bindparam("employee_id"), TimeEntry.end.is_(None)
)
OWN_EMPLOYEE_ID = select(Employee.id).where(Employee.membership_id == bindparam("membership_id"))
OWN_RUNNING_ENTRY_STATEMENT = ENTRIES_WITH_WEEK.where(
    TimeEntry.employee_id == OWN_EMPLOYEE_ID.scalar_subquery(), TimeEntry.end.is_(None)
)
OVERLAPPING_ENTRY_STATEMENT = (
    select(TimeEntry)
    .where(
        TimeEntry.employee_id == bindparam("employee_id"),
        TimeEntry.id.is_distinct_from(bindparam("ignored_id")),
        TimeEntry.start < bindparam("end"),
        or_(
            and_(
                TimeEntry.start > bindparam("earliest_start"),
                TimeEntry.end > bindparam("start"),
                TimeEntry.end > TimeEntry.start,
            ),
            TimeEntry.end.is_(None) & bindparam("has_started", type_=Boolean),
        ),
    )
    .order_by(TimeEntry.start)
    .limit(1)
)


def select_visible_time_entries(actor: Actor) -> Select[TimeEntry]:
    return select_employee_records(actor, TimeEntry)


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


def list_entries_between(
    employees: Iterable[Employee], first_day: date, last_day: date
) -> list[TimeEntry]:
    parameters = {
        "employee_ids": [employee.id for employee in employees],
        "start": build_timestamp(first_day),
        "end": build_timestamp(last_day + ONE_DAY),
    }
    return list(session.scalars(ENTRIES_STATEMENT, parameters).unique())


def has_entries_since(employee: Employee, day: date) -> bool:
    statement = select(TimeEntry).where(
        TimeEntry.employee_id == employee.id, TimeEntry.start >= build_timestamp(day)
    )
    return session.scalars(select(statement.exists())).one()


def find_entry(entry_id: UUID) -> TimeEntry | None:
    return session.scalars(ENTRY_STATEMENT, {"entry_id": entry_id}).unique().one_or_none()


def find_running_entry(employee: Employee) -> TimeEntry | None:
    entries = session.scalars(RUNNING_ENTRY_STATEMENT, {"employee_id": employee.id})
    return entries.unique().one_or_none()


def find_own_running_entry(actor: Actor) -> TimeEntry | None:
    entries = session.scalars(OWN_RUNNING_ENTRY_STATEMENT, {"membership_id": actor.membership.id})
    return entries.unique().one_or_none()


def find_overlapping_entry(
    employee: Employee, start: datetime, end: datetime, ignored_id: UUID | None = None
) -> TimeEntry | None:
    """Return the first entry that shares a minute with `start` to `end`. A running one ends now."""
    parameters = {
        "employee_id": employee.id,
        "ignored_id": ignored_id,
        "earliest_start": start - MAX_ENTRY_DURATION,
        "start": start,
        "end": end,
        "has_started": start <= get_now(),
    }
    return session.scalar(OVERLAPPING_ENTRY_STATEMENT, parameters)


def select_visible_weeks(actor: Actor) -> Select[Week]:
    return select_employee_records(actor, Week)


def select_weeks_to_approve(actor: Actor) -> Select[Week]:
    statement = select_visible_weeks(actor).where(Week.status == WeekStatus.SUBMITTED)
    if not actor.has_permission(Permission.APPROVE_TIME):
        return statement.where(false())
    if actor.role is Role.ADMIN:
        return statement
    return statement.join(Week.employee).where(Employee.membership_id != actor.membership.id)


def select_outdated_weeks(actor: Actor) -> Select[Week]:
    """Select, for an admin, the approved weeks whose figures would differ if reopened."""
    is_admin = actor.has_permission(Permission.MANAGE_ENTITY)
    return select_visible_weeks(actor).where(Week.is_outdated if is_admin else false())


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
    return _complete_week(session.get(Week, (employee.id, week_start)), employee, week_start)


def _complete_week(week: Week | None, employee: Employee, week_start: date) -> Week:
    """Return the stored `week` with its employee set, or else an empty week."""
    if week is None:
        return build_empty_week(employee, week_start)
    # The session holds `employee` only weakly, and would otherwise load it again.
    set_committed_value(week, "employee", employee)
    return week


def load_weeks(keys: Collection[EmployeeDate]) -> dict[EmployeeDate, Week]:
    """Return the stored or empty week of each employee and Monday in `keys`."""
    columns = {
        "employee_id": [employee.id for employee, _ in keys],
        "day": [day for _, day in keys],
    }
    stored_weeks = {
        (week.employee_id, week.start_date): week
        for week in session.scalars(WEEKS_STATEMENT, columns).all()
    }
    return {
        (employee, monday): _complete_week(
            stored_weeks.get((employee.id, monday)), employee, monday
        )
        for employee, monday in keys
    }
