"""Filing, editing, acknowledging and deleting reports.

Audit events and notifications name the employee and nothing else of a report.
"""

from datetime import date
from typing import Any
from uuid import UUID

from rappo.absences import certificates
from rappo.absences.changes import build_absence_audience, check_date_range, publish_absence_change
from rappo.absences.models import Report, ReportStatus
from rappo.absences.queries import filter_reports, select_visible_reports
from rappo.absences.report_access import has_full_report_access
from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.dates import ONE_DAY, get_now, get_today
from rappo.core.errors import ConflictError, NotFoundError
from rappo.core.records import (
    apply_changes,
    check_version,
    insert_record,
)
from rappo.employees.models import Employee
from rappo.employees.queries import get_employee
from rappo.employees.schedule_changes import mark_schedule_changed
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import find_visible_record, get_visible_record
from rappo.entities.audiences import Audience
from rappo.entities.permissions import Permission, Role
from rappo.notifications.services import notify_members

# Daily sickness allowance is paid for at most two years.
MAX_REPORT_DAYS = 731
# The fields that a manager may read, and is therefore told about.
SCHEDULE_FIELDS = {"from_date", "to_date", "unfit_pct"}


def create_report(
    actor: Actor,
    *,
    id: UUID | None = None,
    employee_id: UUID | None = None,
    attachment_id: UUID | None = None,
    **values: Any,
) -> Report:
    employee = get_employee(actor, employee_id, lock=True)
    if not has_full_report_access(actor, employee):
        raise NotFoundError(f"employee {employee_id} not found")
    if created_report := find_visible_record(actor, select_visible_reports, id):
        return created_report
    _check_dates(values["from_date"], values.get("to_date"))
    report = insert_record(Report(id=id, entity_id=actor.entity_id, employee=employee, **values))
    if attachment_id:
        certificates.attach_certificate(actor, report, attachment_id)
    mark_schedule_changed(employee, report.from_date)
    _record_change(actor, report, "submitted")
    _notify_audience(actor, report, "submitted", build_absence_audience(employee))
    return report


def update_report(actor: Actor, report_id: UUID, *, version: int, **values: Any) -> Report:
    report = _lock_editable_report(actor, report_id)
    check_version(report.version, version)
    changes = {name: value for name, value in values.items() if getattr(report, name) != value}
    if not changes:
        return report
    from_date = values.get("from_date", report.from_date)
    _check_dates(from_date, values.get("to_date", report.to_date))
    mark_schedule_changed(report.employee, min(from_date, report.from_date))
    _reset_acknowledgement(actor, report)
    apply_changes(report, changes)
    _record_change(actor, report, "updated")
    if SCHEDULE_FIELDS & changes.keys():
        _notify_audience(actor, report, "updated", build_absence_audience(report.employee))
    else:
        _notify_audience(actor, report, "updated", _build_full_access_audience(report))
    return report


def end_previous_open_reports(actor: Actor, employee: Employee) -> None:
    """End the open reports of the previous employment with it, unless the new one adjoins it."""
    previous_day = employee.start_date - ONE_DAY
    end_date = employee.get_nearest_contract(previous_day).valid_until
    if end_date is None or end_date >= previous_day:
        return
    statement = select_visible_reports(actor).where(
        Report.employee_id == employee.id, Report.to_date.is_(None), Report.from_date <= end_date
    )
    for report in session.scalars(statement).all():
        report.to_date = end_date
        mark_schedule_changed(employee, report.from_date)
        _record_change(actor, report, "updated")


def acknowledge_report(actor: Actor, report_id: UUID, *, version: int | None = None) -> Report:
    """Acknowledge the report. `version` is the one that the admin saw."""
    report = get_visible_record(actor, filter_reports, report_id, lock=True)
    if report.status is ReportStatus.ACKNOWLEDGED:
        return report
    if version is not None:
        check_version(report.version, version)
    report.status = ReportStatus.ACKNOWLEDGED
    report.acknowledged_by = actor.user
    report.acknowledged_at = get_now()
    _record_change(actor, report, "acknowledged")
    audience = Audience(user_ids=[report.employee.membership.user_id])
    _notify_audience(actor, report, "acknowledged", audience)
    return report


def delete_report(actor: Actor, report_id: UUID) -> None:
    report = _lock_deletable_report(actor, report_id)
    for document in certificates.load_certificates(actor, [report.id])[report.id]:
        certificates.delete_certificate(document)
    mark_schedule_changed(report.employee, report.from_date)
    _record_change(actor, report, "deleted")
    session.delete(report)


def add_report_certificate(actor: Actor, report_id: UUID, document_id: UUID) -> None:
    report = _lock_editable_report(actor, report_id)
    if certificates.find_certificate(actor, report, document_id):
        return
    certificates.attach_certificate(actor, report, document_id)
    _reset_acknowledgement(actor, report)
    _record_change(actor, report, "updated")
    _notify_audience(actor, report, "updated", _build_full_access_audience(report))


def share_report_certificate(
    actor: Actor, report_id: UUID, document_id: UUID, *, is_shared: bool
) -> None:
    report = get_visible_record(actor, filter_reports, report_id, lock=True)
    document = certificates.get_certificate(actor, report, document_id)
    certificates.set_certificate_readers(actor, report, document.id, is_shared=is_shared)
    action = "certificate_shared" if is_shared else "certificate_unshared"
    _record_change(actor, report, action)


def delete_report_certificate(actor: Actor, report_id: UUID, document_id: UUID) -> None:
    report = _lock_deletable_report(actor, report_id)
    certificates.delete_certificate(certificates.get_certificate(actor, report, document_id))
    _record_change(actor, report, "updated")


def can_delete_report(actor: Actor, report: Report) -> bool:
    """After the first acknowledgement, only an admin can delete a report or its certificates."""
    if report.acknowledged_at:
        return actor.has_permission(Permission.MANAGE_ENTITY)
    return has_full_report_access(actor, report.employee)


def _lock_editable_report(actor: Actor, report_id: UUID) -> Report:
    report = get_visible_record(actor, filter_reports, report_id, lock=True)
    if not has_full_report_access(actor, report.employee):
        raise NotFoundError(f"report {report_id} not found")
    return report


def _lock_deletable_report(actor: Actor, report_id: UUID) -> Report:
    report = _lock_editable_report(actor, report_id)
    if not can_delete_report(actor, report):
        raise ConflictError("report_acknowledged", f"report {report_id} has been acknowledged")
    return report


def _reset_acknowledgement(actor: Actor, report: Report) -> None:
    """Make the report unread again, unless an admin changed it."""
    if not actor.has_permission(Permission.MANAGE_ENTITY):
        report.status = ReportStatus.SUBMITTED


def _build_full_access_audience(report: Report) -> Audience:
    return Audience(roles=[Role.ADMIN], user_ids=[report.employee.membership.user_id])


def _check_dates(from_date: date, to_date: date | None) -> None:
    check_date_range(from_date, to_date or max(from_date, get_today()), MAX_REPORT_DAYS)


def _record_change(actor: Actor, report: Report, action: str) -> None:
    record_audit_event(actor, report, action, name=report.employee.name)
    publish_absence_change(report.employee)


def _notify_audience(actor: Actor, report: Report, action: str, audience: Audience) -> None:
    link = {"purpose": "report", "id": report.id}
    notify_members(actor, audience, f"report_{action}", link, name=report.employee.name)
