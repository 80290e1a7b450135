"""Clock events: start, pause, resume and stop."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from rappo.core.database import session
from rappo.core.dates import ONE_MINUTE, get_local_date, get_now, truncate_to_minute
from rappo.core.errors import ConflictError, UnprocessableError
from rappo.employees.live import publish_employee_change
from rappo.employees.models import Employee
from rappo.entities.actor import Actor
from rappo.timekeeping.calculations.intervals import Shift, truncate_interval
from rappo.timekeeping.entry_times import check_shift, set_entry_times
from rappo.timekeeping.errors import OverlapError
from rappo.timekeeping.models import (
    ClockAction,
    ClockEvent,
    Pause,
    TimeEntry,
    TimeEntrySource,
)
from rappo.timekeeping.queries import find_overlapping_entry, find_running_entry
from rappo.timekeeping.week_totals import (
    check_employed_in_week,
    open_week_for_edit,
    refresh_week_totals,
)

# An event may be this far ahead of the server's clock, and counts as late beyond this delay.
CLOCK_TOLERANCE = timedelta(minutes=5)

# Takes the same lock as `get_employee`, without the contracts, which only a start event needs.
LOCK_EMPLOYEE_STATEMENT = (
    select(Employee)
    .where(Employee.membership_id == bindparam("membership_id"))
    .with_for_update(key_share=True)
)
EVENT_EMPLOYEE_STATEMENT = select(ClockEvent.employee_id).where(
    ClockEvent.id == bindparam("event_id")
)


def record_clock_event(
    actor: Actor,
    *,
    id: UUID,
    action: ClockAction,
    occurred_at: datetime,
    time_entry_id: UUID | None = None,
) -> TimeEntry | None:
    """Apply the event unless `id` was recorded before, and return the running entry.

    A start event creates an entry with the event's `id`. Other events apply to the running entry,
    which must be `time_entry_id` if that is given.
    """
    employee = session.scalars(
        LOCK_EMPLOYEE_STATEMENT, {"membership_id": actor.membership.id}
    ).one()
    running_entry = find_running_entry(employee)
    if recorded_employee_id := session.scalar(EVENT_EMPLOYEE_STATEMENT, {"event_id": id}):
        if recorded_employee_id != employee.id:
            raise ConflictError("id_conflict", f"clock event id {id} is in use")
        return running_entry
    if occurred_at > get_now() + CLOCK_TOLERANCE:
        message = f"occurred_at is {occurred_at}, expected <= {get_now()}"
        raise UnprocessableError("clock_time_in_future", message)

    if action is ClockAction.START:
        entry = _start_entry(employee, running_entry, id, occurred_at)
    elif running_entry and time_entry_id in (None, running_entry.id):
        entry = running_entry
    else:
        raise ConflictError("clock_not_running", f"no running time entry to {action}")
    entry.is_late = entry.is_late or get_now() - occurred_at > CLOCK_TOLERANCE
    if action is ClockAction.PAUSE:
        _pause_entry(entry, occurred_at)
    elif action is ClockAction.RESUME:
        _resume_entry(entry, occurred_at)
    elif action is ClockAction.STOP:
        _stop_entry(employee, entry, occurred_at)

    session.add(
        ClockEvent(
            id=id,
            entity_id=actor.entity_id,
            employee_id=employee.id,
            time_entry_id=entry.id,
            action=action,
            occurred_at=occurred_at,
        )
    )
    # A running entry counts in no total, so only the few queries of "clock" need a refetch.
    publish_employee_change(employee, "time" if entry.end else "clock")
    return None if entry.end else entry


def _start_entry(
    employee: Employee, running_entry: TimeEntry | None, entry_id: UUID, occurred_at: datetime
) -> TimeEntry:
    start = truncate_to_minute(occurred_at)
    check_employed_in_week(employee, get_local_date(start))
    week = open_week_for_edit(employee, get_local_date(start))
    if running_entry:
        message = f"time entry {running_entry.id} is running"
        raise ConflictError("clock_already_running", message, start=running_entry.start)
    if other_entry := find_overlapping_entry(employee, start, start + ONE_MINUTE):
        raise OverlapError(other_entry)
    entry = TimeEntry(
        id=entry_id,
        entity_id=employee.entity_id,
        week=week,
        start=start,
        clocked_in_at=occurred_at,
        source=TimeEntrySource.CLOCK,
        pauses=[],
    )
    session.add(entry)
    return entry


def _pause_entry(entry: TimeEntry, occurred_at: datetime) -> None:
    if entry.open_pause:
        raise ConflictError("clock_already_paused", f"time entry {entry.id} is paused")
    resume_times = [pause.end for pause in entry.pauses if pause.end]
    _check_event_order(occurred_at, max(resume_times, default=entry.start))
    entry.pauses.append(Pause(start=occurred_at))


def _resume_entry(entry: TimeEntry, occurred_at: datetime) -> None:
    pause = entry.open_pause
    if pause is None:
        raise ConflictError("clock_not_paused", f"time entry {entry.id} is not paused")
    _check_event_order(occurred_at, pause.start)
    pause.end = occurred_at


def _stop_entry(employee: Employee, entry: TimeEntry, occurred_at: datetime) -> None:
    """End the entry and an open pause. A corrected end may also cut off later pauses."""
    _check_event_order(occurred_at, entry.start)
    pauses = [
        truncate_interval(pause.start, min(pause.end or occurred_at, occurred_at))
        for pause in entry.pauses
        if pause.start < occurred_at
    ]
    shift = Shift(entry.start, truncate_to_minute(occurred_at), pauses)
    check_shift(employee, shift, entry.id)
    set_entry_times(entry, shift)
    refresh_week_totals(employee, shift.day)


def _check_event_order(occurred_at: datetime, previous_event_at: datetime) -> None:
    if occurred_at < previous_event_at:
        message = f"occurred_at is {occurred_at}, expected >= {previous_event_at}"
        raise UnprocessableError("clock_time_out_of_order", message, previous=previous_event_at)
