from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, false
from sqlalchemy.orm import joinedload

from rappo.absences.models import LeaveAdjustment, LeaveRequest, LeaveStatus, Report, ReportStatus
from rappo.employees.models import Employee
from rappo.employees.queries import select_employee_records
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission, Role

AbsenceT = TypeVar("AbsenceT", Report, LeaveRequest)


def select_visible_reports(actor: Actor) -> Select[Report]:
    """Select the reports whose dates `actor` may read. `report_views` hides the other fields."""
    return select_employee_records(actor, Report)


def select_unread_reports(actor: Actor) -> Select[Report]:
    return select_visible_reports(actor).where(Report.is_unread)


def select_visible_leave_requests(actor: Actor) -> Select[LeaveRequest]:
    return select_employee_records(actor, LeaveRequest)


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
    return select_employee_records(actor, LeaveAdjustment)


def _filter_absences(
    actor: Actor,
    model: type[AbsenceT],
    *,
    employee_id: UUID | None = None,
    status: ReportStatus | LeaveStatus | None = None,
) -> Select[AbsenceT]:
    """Select visible reports or leave requests, with their employees."""
    statement = select_employee_records(actor, model).options(
        joinedload(model.employee, innerjoin=True).joinedload(Employee.membership, innerjoin=True)
    )
    if employee_id:
        statement = statement.where(model.employee_id == employee_id)
    if status:
        statement = statement.where(model.status == status)
    return statement


def filter_reports(actor: Actor, **filters: Any) -> Select[Report]:
    return _filter_absences(actor, Report, **filters)


def filter_leave_requests(actor: Actor, **filters: Any) -> Select[LeaveRequest]:
    return _filter_absences(actor, LeaveRequest, **filters)
