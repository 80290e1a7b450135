"""Reports and leave in every state, dated from the current week."""

from datetime import date, timedelta
from decimal import Decimal
from io import BytesIO
from uuid import UUID

from rappo.absences.leave_adjustments import create_leave_adjustment
from rappo.absences.leave_requests import create_leave_request, decide_leave_request
from rappo.absences.models import (
    LeaveAccount,
    LeaveAdjustmentKind,
    LeaveStatus,
    LeaveType,
    ReportType,
)
from rappo.absences.reports import acknowledge_report, create_report
from rappo.core.dates import ONE_DAY, ONE_WEEK, get_week_start
from rappo.documents.models import DocumentPurpose
from rappo.documents.uploads import create_document
from rappo.employees.queries import get_employee
from rappo.entities.actor import Actor
from rappo.notifications.services import mark_notifications_read
from rappo_dev.demo.clock import FIRST_DAY, TODAY, travel_to
from rappo_dev.demo.companies import Demo, DemoCompany
from rappo_dev.demo.files import build_pdf

OPENING_DAYS = {"Luca": "6.5", "Marta": "8", "Jonas": "2", "Arben": "4", "Tiago": "9", "Simon": "3"}


def load_absences(demo: Demo) -> None:
    for company in (demo.restaurant, demo.builder):
        _set_opening_figures(company)
    _load_reports(demo)
    _load_leave(demo)


def _get_day(week_offset: int, iso_weekday: int) -> date:
    return get_week_start(TODAY) + timedelta(weeks=week_offset, days=iso_weekday - 1)


def _set_opening_figures(company: DemoCompany) -> None:
    for first_name in sorted(company.members.keys() & OPENING_DAYS.keys()):
        with travel_to(max(FIRST_DAY, date(TODAY.year, 1, 2))):
            create_leave_adjustment(
                company.admin,
                get_employee(company.members[first_name], None).id,
                account=LeaveAccount.VACATION,
                kind=LeaveAdjustmentKind.OPENING,
                year=TODAY.year,
                days=Decimal(OPENING_DAYS[first_name]),
            )


def _load_reports(demo: Demo) -> None:
    _file_report(
        demo.restaurant,
        "Marta",
        _get_day(-4, 1),
        _get_day(-4, 7),
        note="Flu. The certificate is attached.",
    )
    _file_report(demo.restaurant, "Luca", _get_day(-5, 3), _get_day(-5, 3), has_certificate=False)
    _file_report(
        demo.restaurant,
        "Arben",
        TODAY - ONE_DAY,
        None,
        type=ReportType.ACCIDENT,
        note="Cut my hand in the kitchen. The doctor checks it again in a week.",
    )
    _file_report(demo.builder, "Simon", _get_day(-3, 3), _get_day(-3, 5), type=ReportType.ACCIDENT)


def _file_report(
    company: DemoCompany,
    first_name: str,
    from_date: date,
    to_date: date | None,
    *,
    type: ReportType = ReportType.ILLNESS,
    note: str = "",
    has_certificate: bool = True,
) -> None:
    """File a report, which the admin acknowledges unless its end is open."""
    actor = company.members[first_name]
    with travel_to(from_date, "10:05"):
        report = create_report(
            actor,
            type=type,
            from_date=from_date,
            to_date=to_date,
            unfit_pct=100,
            note=note,
            attachment_id=_upload_certificate(actor, from_date) if has_certificate else None,
        )
    if to_date:
        with travel_to(from_date, "11:30"):
            acknowledge_report(company.admin, report.id)
            _mark_notifications_read(company, report.id)


def _upload_certificate(actor: Actor, from_date: date) -> UUID:
    lines = [
        "# Praxis am See, Dr. med. Eva Muster",
        "",
        f"Patient\t{actor.user.name}",
        "Unfit for work\t100%",
        f"From\t{from_date:%d.%m.%Y}",
    ]
    stream = BytesIO(build_pdf("Medical certificate", lines))
    purpose = DocumentPurpose.CERTIFICATE
    return create_document(actor, name="Certificate.pdf", stream=stream, purpose=purpose).id


def _load_leave(demo: Demo) -> None:
    restaurant = demo.restaurant
    _request_leave(restaurant, "Jonas", _get_day(-3, 1), _get_day(-3, 7))
    _request_leave(restaurant, "Jonas", _get_day(1, 4), _get_day(1, 7))
    _request_leave(restaurant, "Marta", _get_day(1, 1), _get_day(1, 3))
    _request_leave(restaurant, "Luca", _get_day(3, 5), _get_day(4, 3))
    _request_leave(
        restaurant, "Jonas", _get_day(3, 3), _get_day(3, 3), type=LeaveType.HOLIDAY_LEAVE
    )
    _request_leave(
        restaurant,
        "Marta",
        _get_day(-2, 5),
        _get_day(-2, 7),
        status=LeaveStatus.REJECTED,
        comment="We have two banquets that weekend.",
    )
    _request_leave(
        restaurant,
        "Marta",
        _get_day(3, 1),
        _get_day(3, 6),
        status=LeaveStatus.PENDING,
        note="Visiting my family in Porto.",
    )
    _request_leave(
        restaurant,
        "Camille",
        _get_day(3, 2),
        _get_day(3, 4),
        status=LeaveStatus.PENDING,
        type=LeaveType.UNPAID_LEAVE,
        note="University exams.",
    )
    _request_leave(demo.builder, "Tiago", _get_day(2, 1), _get_day(3, 5))
    _request_leave(
        demo.builder,
        "Simon",
        _get_day(3, 1),
        _get_day(5, 5),
        status=LeaveStatus.PENDING,
        type=LeaveType.MILITARY,
        note="Refresher course in Andermatt.",
    )


def _request_leave(
    company: DemoCompany,
    first_name: str,
    from_date: date,
    to_date: date,
    *,
    type: LeaveType = LeaveType.VACATION,
    status: LeaveStatus = LeaveStatus.APPROVED,
    note: str = "",
    comment: str = "",
) -> None:
    is_pending = status is LeaveStatus.PENDING
    request_day = TODAY - ONE_DAY if is_pending else min(from_date, TODAY) - 2 * ONE_WEEK
    with travel_to(request_day, "14:10"):
        request = create_leave_request(
            company.members[first_name], type=type, from_date=from_date, to_date=to_date, note=note
        )
    if not is_pending:
        with travel_to(request_day, "16:45"):
            decide_leave_request(company.admin, request.id, status, comment=comment)
            _mark_notifications_read(company, request.id)


def _mark_notifications_read(company: DemoCompany, record_id: UUID) -> None:
    for actor in company.members.values():
        mark_notifications_read(actor.user, record_id=str(record_id))
