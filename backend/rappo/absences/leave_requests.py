"""Requesting, deciding and cancelling leave."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from rappo.absences.changes import build_absence_audience, check_date_range, publish_absence_change
from rappo.absences.kinds import REPORT_KINDS, AbsenceKind, AbsencePeriod
from rappo.absences.leave_days import count_leave_days
from rappo.absences.leave_range import LeaveRange
from rappo.absences.models import LeaveRequest, LeaveStatus, LeaveType
from rappo.absences.periods import load_absence_periods
from rappo.absences.queries import (
    filter_leave_requests,
    select_visible_leave_requests,
)
from rappo.audit.services import record_audit_event
from rappo.core.dates import get_now, get_today, list_dates
from rappo.core.errors import ConflictError, FieldError, NotFoundError
from rappo.core.records import insert_record
from rappo.employees.access import can_approve_for, can_enter_for
from rappo.employees.models import Employee
from rappo.employees.queries import get_employee
from rappo.employees.schedule_changes import mark_schedule_changed
from rappo.employees.work_calendar import load_work_calendar
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import find_visible_record, get_visible_record
from rappo.entities.audiences import Audience
from rappo.notifications.services import notify_members

MAX_LEAVE_DAYS = 366


def create_leave_request(
    actor: Actor,
    *,
    type: LeaveType,
    note: str = "",
    id: UUID | None = None,
    employee_id: UUID | None = None,
    **days: Any,
) -> LeaveRequest:
    """Create a pending request. `days` are the fields of `LeaveRange`."""
    employee = get_employee(actor, employee_id, lock=True)
    if created_request := find_visible_record(actor, select_visible_leave_requests, id):
        return created_request
    leave_range = LeaveRange(**days)
    _check_leave_range(actor, employee, leave_range, AbsenceKind(type))
    request = LeaveRequest(
        id=id,
        entity_id=actor.entity_id,
        employee=employee,
        type=type,
        note=note,
        **vars(leave_range),
    )
    insert_record(request)
    _record_change(actor, request, "requested")
    return request


def decide_leave_request(
    actor: Actor, request_id: UUID, status: LeaveStatus, *, comment: str = ""
) -> LeaveRequest:
    request = get_visible_record(actor, filter_leave_requests, request_id, lock=True)
    if not can_approve_for(actor, request.employee):
        raise NotFoundError(f"leave_request {request_id} not found")
    _change_status(actor, request, status, comment, is_allowed=can_decide_leave(actor, request))
    return request


def cancel_leave_request(actor: Actor, request_id: UUID, *, comment: str = "") -> LeaveRequest:
    request = get_visible_record(actor, filter_leave_requests, request_id, lock=True)
    is_allowed = can_cancel_leave(actor, request)
    _change_status(actor, request, LeaveStatus.CANCELLED, comment, is_allowed=is_allowed)
    return request


def can_decide_leave(actor: Actor, request: LeaveRequest) -> bool:
    return request.status is LeaveStatus.PENDING and can_approve_for(actor, request.employee)


def can_cancel_leave(actor: Actor, request: LeaveRequest) -> bool:
    """Once approved leave has begun, only an approver can cancel it."""
    if request.status is LeaveStatus.APPROVED and request.from_date <= get_today():
        return can_approve_for(actor, request.employee)
    is_active = request.status in (LeaveStatus.PENDING, LeaveStatus.APPROVED)
    return is_active and can_enter_for(actor, request.employee)


def _check_leave_range(
    actor: Actor, employee: Employee, leave_range: LeaveRange, kind: AbsenceKind
) -> None:
    from_date, to_date = leave_range.from_date, leave_range.to_date
    check_date_range(from_date, to_date, MAX_LEAVE_DAYS)
    first_day = employee.contracts[0].valid_from
    if from_date < first_day:
        message = f"from is {from_date}, expected >= start of employment {first_day}"
        raise FieldError("from", "date_too_early", message, date=first_day)
    if employee.end_date and to_date > employee.end_date:
        message = f"to is {to_date}, expected <= end of employment {employee.end_date}"
        raise FieldError("to", "date_too_late", message, date=employee.end_date)
    periods = leave_range.list_periods(kind)
    if not count_leave_days(employee, load_work_calendar(actor.entity), periods, absences=[]):
        message = f"{from_date} to {to_date} contains no workday"
        raise FieldError("to", "leave_without_workdays", message)
    absences = load_absence_periods([employee.id], from_date, to_date, include_tentative=True)
    other_leave = [item for item in absences[employee.id] if item.kind not in REPORT_KINDS]
    if other_leave:
        _check_no_overlap(leave_range, [*periods, *other_leave])


def _check_no_overlap(leave_range: LeaveRange, periods: Sequence[AbsencePeriod]) -> None:
    """Two half days may share a date."""
    for day in list_dates(leave_range.from_date, leave_range.to_date):
        if sum(period.fraction for period in periods if period.contains_day(day)) > 1:
            raise ConflictError("leave_overlap", f"leave on {day} exceeds one day", date=day)


def _change_status(
    actor: Actor, request: LeaveRequest, status: LeaveStatus, comment: str, *, is_allowed: bool
) -> None:
    # A retry after a lost response finds the status already set.
    if request.status is status:
        return
    if not is_allowed:
        message = f"leave_request {request.id} cannot change from {request.status} to {status}"
        raise ConflictError("leave_status_conflict", message, status=request.status)
    if LeaveStatus.APPROVED in (request.status, status):
        mark_schedule_changed(request.employee, request.from_date)
    request.status = status
    request.comment = comment
    request.decided_by = actor.user
    request.decided_at = get_now()
    _record_change(actor, request, status)


def _record_change(actor: Actor, request: LeaveRequest, action: str) -> None:
    employee = request.employee
    values: dict[str, Any] = {
        "name": employee.name,
        "from_date": request.from_date,
        "to_date": request.to_date,
    }
    record_audit_event(actor, request, action, type=request.type, **values)
    if request.status in (LeaveStatus.APPROVED, LeaveStatus.REJECTED):
        audience = Audience(user_ids=[employee.membership.user_id])
    else:
        audience = build_absence_audience(employee)
    link = {"purpose": "leave", "id": request.id}
    notify_members(actor, audience, f"leave_{action}", link, **values)
    publish_absence_change(employee)
