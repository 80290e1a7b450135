from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, false, select
from sqlalchemy.orm import joinedload

from rappo.absences.models import LeaveAdjustment, LeaveRequest, LeaveStatus, Report, ReportStatus
from rappo.core.records import get_record
from rappo.employees.models import Employee
from rappo.employees.queries import select_visible_employee_ids
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission, Role

AbsenceT = TypeVar("AbsenceT", Report, LeaveRequest)
EmployeeRecordT = TypeVar("EmployeeRecordT", Report, LeaveRequest, LeaveAdjustment)


def _select_visible(actor: Actor, model: type[EmployeeRecordT]) -> Select[EmployeeRecordT]:
    return select(model).where(
        model.entity_id == actor.entity_id,
        model.employee_id.in_(select_visible_employee_ids(actor)),
    )


def select_visible_reports(actor: Actor) -> Select[Report]:
    """Select the reports whose dates `actor` may read. `report_views` hides the other fields."""
    return _select_visible(actor, Report)


def select_unread_reports(actor: Actor) -> Select[Report]:
    return select_visible_reports(actor).where(Report.is_unread)


def select_visible_leave_requests(actor: Actor) -> Select[LeaveRequest]:
    return _select_visible(actor, LeaveRequest)


def select_leave_requests_to_decide(actor: Actor) -> Select[LeaveRequest]:
    statement = select_visible_leave_requests(actor).where(LeaveRequest.is_pending)
    if not actor.has_permission(Permission.APPROVE_TIME):
        return statement.where(false())
    if actor.role is Role.ADMIN:
        return statement
    return statement.join(LeaveRequest.employee).where(
        Employee.membership_id != actor.membership.id
    )


def select_visible_leave_adjustments(actor: Actor) -> Select[LeaveAdjustment]:
    return _select_visible(actor, LeaveAdjustment)


def filter_absences(
    actor: Actor,
    model: type[AbsenceT],
    *,
    employee_id: UUID | None = None,
    status: ReportStatus | LeaveStatus | None = None,
) -> Select[AbsenceT]:
    """Select visible reports or leave requests, with their employees."""
    statement = _select_visible(actor, model).options(
        joinedload(model.employee, innerjoin=True).joinedload(Employee.membership, innerjoin=True)
    )
    if employee_id:
        statement = statement.where(model.employee_id == employee_id)
    if status:
        statement = statement.where(model.status == status)
    return statement


def lock_absence(actor: Actor, model: type[AbsenceT], record_id: UUID) -> AbsenceT:
    return get_record(filter_absences(actor, model), record_id, lock=True)
