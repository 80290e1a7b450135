"""The status changes of a week: submit, approve, return and reopen."""

from collections.abc import Mapping
from dataclasses import asdict
from datetime import date
from typing import NamedTuple
from uuid import UUID

from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.dates import format_week, get_now
from rappo.core.errors import ConflictError, NotFoundError
from rappo.core.records import check_version
from rappo.employees.access import can_approve_for
from rappo.employees.live import publish_employee_change
from rappo.employees.queries import get_employee
from rappo.entities.actor import Actor
from rappo.timekeeping.checkpoints import invalidate_checkpoints
from rappo.timekeeping.errors import WeekLockedError
from rappo.timekeeping.figures import FigureCalculator
from rappo.timekeeping.models import Week, WeekStatus
from rappo.timekeeping.queries import find_running_entry, load_week
from rappo.timekeeping.week_access import is_transition_allowed
from rappo.timekeeping.week_notifications import (
    dismiss_approver_notifications,
    notify_approvers,
    notify_employee,
)


class WeekKey(NamedTuple):
    employee_id: UUID
    start_date: date


def submit_week(actor: Actor, key: WeekKey) -> Week:
    week = _lock_week(actor, key)
    _check_no_running_entry(week)
    _check_transition(week, WeekStatus.SUBMITTED)
    _change_status(actor, week, WeekStatus.SUBMITTED, "submitted")
    notify_approvers(actor, week)
    return week


def approve_week(actor: Actor, key: WeekKey, *, version: int | None = None) -> Week:
    """Approve the week and freeze its figures. `version` is the one that the approver saw."""
    week = _lock_week_for_decision(actor, key)
    if version is not None:
        check_version(week.version, version)
    _check_no_running_entry(week)
    calculator = FigureCalculator(actor.entity, [(week.employee, week.start_date)])
    week.approved_figures = asdict(calculator.get_figures(week))
    _record_decision(actor, week, WeekStatus.APPROVED, "approved")
    return week


def approve_weeks(actor: Actor, versions: Mapping[WeekKey, int | None]) -> None:
    # Locking employees in sorted order prevents a deadlock between concurrent requests.
    for key in sorted(versions):
        approve_week(actor, key, version=versions[key])


def return_week(actor: Actor, key: WeekKey, *, comment: str) -> Week:
    week = _lock_week_for_decision(actor, key)
    _record_decision(actor, week, WeekStatus.RETURNED, "returned", comment)
    notify_employee(actor, week, "week_returned")
    return week


def reopen_week(actor: Actor, key: WeekKey, *, comment: str) -> Week:
    week = _lock_week_for_decision(actor, key)
    week.approved_figures = None
    week.is_outdated = False
    _record_decision(actor, week, WeekStatus.OPEN, "reopened", comment)
    invalidate_checkpoints(week)
    notify_employee(actor, week, "week_reopened")
    return week


def _lock_week(actor: Actor, key: WeekKey) -> Week:
    return load_week(get_employee(actor, key.employee_id, lock=True), key.start_date)


def _lock_week_for_decision(actor: Actor, key: WeekKey) -> Week:
    week = _lock_week(actor, key)
    if not can_approve_for(actor, week.employee):
        raise NotFoundError(f"week {week.id} not found")
    return week


def _check_no_running_entry(week: Week) -> None:
    running_entry = find_running_entry(week.employee)
    if running_entry and running_entry.week_start_date == week.start_date:
        message = f"time entry {running_entry.id} of week {week.id} is running"
        raise ConflictError("week_has_running_entry", message, name=week.employee.name)


def _record_decision(
    actor: Actor, week: Week, new_status: WeekStatus, action: str, comment: str = ""
) -> None:
    _check_transition(week, new_status)
    week.decided_by = actor.user
    week.decided_at = get_now()
    _change_status(actor, week, new_status, action, comment)


def _check_transition(week: Week, new_status: WeekStatus) -> None:
    if is_transition_allowed(week, new_status):
        return
    if week.status is WeekStatus.APPROVED:
        raise WeekLockedError(week)
    message = f"week {week.id} cannot change from {week.status} to {new_status}"
    raise ConflictError("week_status_conflict", message, status=week.status)


def _change_status(
    actor: Actor, week: Week, new_status: WeekStatus, action: str, comment: str = ""
) -> None:
    was_submitted = week.status is WeekStatus.SUBMITTED
    week.status = new_status
    week.comment = comment
    session.add(week)
    if was_submitted:
        dismiss_approver_notifications(week)
    record_audit_event(
        actor,
        week,
        action,
        name=week.employee.name,
        week=format_week(week.start_date),
        worked_minutes=sum(week.daily_worked_minutes),
        comment=comment,
    )
    publish_employee_change(week.employee, "time")
