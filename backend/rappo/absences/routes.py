from uuid import UUID

from rappo.absences import (
    leave_adjustments,
    leave_requests,
    leave_views,
    report_views,
    reports,
    schemas,
    team_absences,
)
from rappo.absences.models import LeaveAdjustment, LeaveRequest, LeaveStatus
from rappo.absences.report_views import ReportView, build_report_view
from rappo.core.api import Blueprint, Payload
from rappo.core.pagination import Page, build_page_schema
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.permissions import Permission

blueprint = Blueprint("absences", __name__)


@blueprint.get("/reports")
@blueprint.arguments(schemas.ReportQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.ReportSchema))
def list_reports(query: Payload) -> Page[ReportView]:
    """List reports, the unacknowledged ones first."""
    return report_views.list_report_views(get_actor(), **query)


@blueprint.post("/reports")
@require_permission(Permission.TRACK_TIME)
@blueprint.arguments(schemas.ReportCreateSchema)
@blueprint.response(201, schemas.ReportSchema)
def create_report(payload: Payload) -> ReportView:
    return build_report_view(get_actor(), reports.create_report(get_actor(), **payload))


@blueprint.get("/reports/<uuid:report_id>")
@blueprint.response(200, schemas.ReportSchema)
def get_report(report_id: UUID) -> ReportView:
    return report_views.get_report_view(get_actor(), report_id)


@blueprint.patch("/reports/<uuid:report_id>")
@require_permission(Permission.TRACK_TIME)
@blueprint.arguments(schemas.ReportUpdateSchema)
@blueprint.response(200, schemas.ReportSchema)
def update_report(payload: Payload, report_id: UUID) -> ReportView:
    return build_report_view(get_actor(), reports.update_report(get_actor(), report_id, **payload))


@blueprint.delete("/reports/<uuid:report_id>")
@require_permission(Permission.TRACK_TIME)
@blueprint.response(204)
def delete_report(report_id: UUID) -> None:
    reports.delete_report(get_actor(), report_id)


@blueprint.post("/reports/<uuid:report_id>/acknowledge")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.ReportAcknowledgementSchema, required=False)
@blueprint.response(200, schemas.ReportSchema)
def acknowledge_report(payload: Payload, report_id: UUID) -> ReportView:
    report = reports.acknowledge_report(get_actor(), report_id, **payload)
    return build_report_view(get_actor(), report)


@blueprint.put("/reports/<uuid:report_id>/certificates/<uuid:document_id>")
@require_permission(Permission.TRACK_TIME)
@blueprint.response(204)
def add_report_certificate(report_id: UUID, document_id: UUID) -> None:
    reports.add_report_certificate(get_actor(), report_id, document_id)


@blueprint.patch("/reports/<uuid:report_id>/certificates/<uuid:document_id>")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.CertificateSharingSchema)
@blueprint.response(204)
def share_report_certificate(payload: Payload, report_id: UUID, document_id: UUID) -> None:
    """Share one certificate with the trustees, or stop sharing it."""
    reports.share_report_certificate(get_actor(), report_id, document_id, **payload)


@blueprint.delete("/reports/<uuid:report_id>/certificates/<uuid:document_id>")
@require_permission(Permission.TRACK_TIME)
@blueprint.response(204)
def delete_report_certificate(report_id: UUID, document_id: UUID) -> None:
    reports.delete_report_certificate(get_actor(), report_id, document_id)


@blueprint.get("/leave-requests")
@blueprint.arguments(schemas.LeaveRequestQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.LeaveRequestSchema))
def list_leave_requests(query: Payload) -> Page[leave_views.LeaveListItem]:
    """List leave requests, the pending ones first."""
    return leave_views.list_leave_requests(get_actor(), **query)


@blueprint.get("/leave-requests/preview")
@require_permission(Permission.TRACK_TIME)
@blueprint.arguments(schemas.LeavePreviewQuerySchema, location="query")
@blueprint.response(200, schemas.LeaveEffectSchema)
def preview_leave_request(query: Payload) -> leave_views.LeaveEffect:
    """Get the days that a request would use, and the balance after it."""
    return leave_views.preview_leave(get_actor(), **query)


@blueprint.post("/leave-requests")
@require_permission(Permission.TRACK_TIME)
@blueprint.arguments(schemas.LeaveRequestCreateSchema)
@blueprint.response(201, schemas.LeaveRequestStateSchema)
def create_leave_request(payload: Payload) -> LeaveRequest:
    return leave_requests.create_leave_request(get_actor(), **payload)


@blueprint.get("/leave-requests/<uuid:request_id>")
@blueprint.response(200, schemas.LeaveRequestDetailSchema)
def get_leave_request(request_id: UUID) -> leave_views.LeaveDetail:
    return leave_views.get_leave_detail(get_actor(), request_id)


@blueprint.post("/leave-requests/<uuid:request_id>/approve")
@require_permission(Permission.APPROVE_TIME)
@blueprint.arguments(schemas.LeaveCommentSchema, required=False)
@blueprint.response(200, schemas.LeaveRequestStateSchema)
def approve_leave_request(payload: Payload, request_id: UUID) -> LeaveRequest:
    return leave_requests.decide_leave_request(
        get_actor(), request_id, LeaveStatus.APPROVED, **payload
    )


@blueprint.post("/leave-requests/<uuid:request_id>/reject")
@require_permission(Permission.APPROVE_TIME)
@blueprint.arguments(schemas.LeaveRejectionSchema)
@blueprint.response(200, schemas.LeaveRequestStateSchema)
def reject_leave_request(payload: Payload, request_id: UUID) -> LeaveRequest:
    return leave_requests.decide_leave_request(
        get_actor(), request_id, LeaveStatus.REJECTED, **payload
    )


@blueprint.post("/leave-requests/<uuid:request_id>/cancel")
@require_permission(Permission.TRACK_TIME)
@blueprint.arguments(schemas.LeaveCommentSchema, required=False)
@blueprint.response(200, schemas.LeaveRequestStateSchema)
def cancel_leave_request(payload: Payload, request_id: UUID) -> LeaveRequest:
    return leave_requests.cancel_leave_request(get_actor(), request_id, **payload)


@blueprint.get("/absences")
@require_permission(Permission.READ_EMPLOYEES)
@blueprint.arguments(schemas.DateRangeSchema, location="query")
@blueprint.response(200, build_page_schema(schemas.EmployeeAbsencesSchema))
def list_team_absences(query: Payload) -> Page[team_absences.EmployeeAbsences]:
    """List the employees with a report, or with pending or approved leave, in a range."""
    return Page(team_absences.list_team_absences(get_actor(), **query))


@blueprint.get("/employees/<uuid:employee_id>/leave-balances")
@blueprint.arguments(schemas.LeaveYearQuerySchema, location="query")
@blueprint.response(200, schemas.LeaveYearSchema)
def get_leave_balances(query: Payload, employee_id: UUID) -> leave_views.LeaveYear:
    return leave_views.get_leave_year(get_actor(), employee_id, **query)


@blueprint.post("/employees/<uuid:employee_id>/leave-adjustments")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.LeaveAdjustmentCreateSchema)
@blueprint.response(201, schemas.LeaveAdjustmentSchema)
def create_leave_adjustment(payload: Payload, employee_id: UUID) -> LeaveAdjustment:
    return leave_adjustments.create_leave_adjustment(get_actor(), employee_id, **payload)


@blueprint.delete("/leave-adjustments/<uuid:adjustment_id>")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.response(204)
def delete_leave_adjustment(adjustment_id: UUID) -> None:
    leave_adjustments.delete_leave_adjustment(get_actor(), adjustment_id)
