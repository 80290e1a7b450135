"""Manual creation, editing and deletion of time entries."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam
from sqlalchemy.orm.attributes import flag_modified

from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.dates import (
    get_current_week_start,
    get_local_date,
    list_week_dates,
)
from rappo.core.errors import FieldError, NotFoundError
from rappo.core.records import check_version, insert_record
from rappo.employees.access import can_enter_for
from rappo.employees.live import publish_employee_change
from rappo.employees.models import Employee
from rappo.employees.queries import get_employee
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import execute_for_actor, find_visible_record
from rappo.timekeeping.calculations.intervals import Shift, center_pause, truncate_interval
from rappo.timekeeping.entry_times import check_shift, set_entry_times
from rappo.timekeeping.models import TimeEntry, TimeEntrySource
from rappo.timekeeping.queries import find_entry, select_visible_time_entries
from rappo.timekeeping.week_totals import (
    check_employed_in_week,
    open_week_for_edit,
    refresh_week_totals,
)


def create_time_entry(
    actor: Actor,
    *,
    reason: str,
    id: UUID | None = None,
    employee_id: UUID | None = None,
    **times: Any,
) -> TimeEntry:
    """Create a manual entry. `times` are the arguments of `_build_shift`."""
    employee = _lock_editable_employee(actor, employee_id)
    if created_entry := find_visible_record(actor, select_visible_time_entries, id):
        return created_entry
    shift = _build_shift(**times)
    week = open_week_for_edit(employee, shift.day)
    _check_manual_shift(employee, shift, id)
    entry = TimeEntry(
        id=id, entity_id=actor.entity_id, week=week, source=TimeEntrySource.MANUAL, reason=reason
    )
    set_entry_times(entry, shift)
    insert_record(entry)
    refresh_week_totals(employee, shift.day)
    _record_change(actor, employee, entry, "created", reason=reason)
    return entry


def update_time_entry(
    actor: Actor, entry_id: UUID, *, version: int, reason: str, **times: Any
) -> TimeEntry:
    employee, entry = _lock_editable_entry(actor, entry_id)
    check_version(entry.version, version)
    shift = _build_shift(**times)
    week = open_week_for_edit(employee, shift.day)
    _check_manual_shift(employee, shift, entry.id)
    previous_times = _describe_times(entry)
    previous_day = get_local_date(entry.start)
    entry.week = week
    entry.source = TimeEntrySource.MANUAL
    entry.reason = reason
    # Increment the version even if only the pauses, which are rows of their own, change.
    flag_modified(entry, "reason")
    set_entry_times(entry, shift)
    for day in {previous_day, shift.day}:
        refresh_week_totals(employee, day)
    _record_change(actor, employee, entry, "updated", reason=reason, previous=previous_times)
    return entry


def delete_time_entry(actor: Actor, entry_id: UUID) -> None:
    employee, entry = _lock_editable_entry(actor, entry_id)
    _record_change(actor, employee, entry, "deleted")
    session.delete(entry)
    refresh_week_totals(employee, get_local_date(entry.start))


def _lock_editable_employee(actor: Actor, employee_id: UUID | None) -> Employee:
    employee = get_employee(actor, employee_id, lock=True)
    if not can_enter_for(actor, employee):
        raise NotFoundError(f"employee {employee_id} not found")
    return employee


def _lock_editable_entry(actor: Actor, entry_id: UUID) -> tuple[Employee, TimeEntry]:
    employee_id = execute_for_actor(actor, _select_entry_employee_id, entry_id=entry_id).scalar()
    employee = _lock_editable_employee(actor, employee_id) if employee_id else None
    # The entry may have changed while this request waited for the employee's lock.
    entry = find_entry(entry_id)
    if employee is None or entry is None:
        raise NotFoundError(f"time_entry {entry_id} not found")
    open_week_for_edit(employee, entry.week_start_date)
    return employee, entry


def _select_entry_employee_id(actor: Actor) -> Select[UUID]:
    statement = select_visible_time_entries(actor).where(TimeEntry.id == bindparam("entry_id"))
    return statement.with_only_columns(TimeEntry.employee_id)


def _build_shift(
    *,
    start: datetime,
    end: datetime,
    pause_min: int = 0,
    pauses: Sequence[dict[str, datetime]] = (),
) -> Shift:
    interval = truncate_interval(start, end)
    if interval.minutes <= 0:
        raise FieldError("end", "end_before_start", f"end is {end}, expected after start {start}")
    if pause_min >= interval.minutes:
        message = f"pause_min is {pause_min}, expected < duration of {interval.minutes} min"
        raise FieldError("pause_min", "pause_outside_entry", message)
    pause_intervals = sorted(truncate_interval(**pause) for pause in pauses)
    if pause_min and not pauses:
        pause_intervals = [center_pause(interval, pause_min)]
    return Shift(interval.start, interval.end, pause_intervals)


def _check_manual_shift(employee: Employee, shift: Shift, entry_id: UUID | None) -> None:
    last_day = list_week_dates(get_current_week_start())[-1]
    if shift.day > last_day:
        message = f"start is on {shift.day}, expected <= {last_day}"
        raise FieldError("start", "date_too_late", message, date=last_day)
    check_employed_in_week(employee, shift.day)
    check_shift(employee, shift, entry_id)


def _describe_times(entry: TimeEntry) -> dict[str, Any]:
    return {"start": entry.start, "end": entry.end, "pause_min": entry.pause_min}


def _record_change(
    actor: Actor, employee: Employee, entry: TimeEntry, action: str, **payload: Any
) -> None:
    record_audit_event(
        actor, entry, action, name=employee.name, **_describe_times(entry), **payload
    )
    publish_employee_change(employee, "time")
