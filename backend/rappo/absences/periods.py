"""Reports and leave as `AbsencePeriod` values."""

from collections.abc import Collection
from datetime import date
from fractions import Fraction
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Executable,
    String,
    bindparam,
    cast,
    false,
    null,
    or_,
    select,
    true,
    union_all,
)

from rappo.absences.kinds import REPORT_KINDS, AbsenceKind, AbsencePeriod
from rappo.absences.leave_range import LeaveRange
from rappo.absences.models import LeaveRequest, LeaveStatus, Report, ReportType
from rappo.absences.report_access import can_read_report_type
from rappo.core.array_parameters import build_id_filter
from rappo.core.database import session
from rappo.core.dates import ONE_DAY, ONE_WEEK, get_today
from rappo.employees.models import Employee
from rappo.entities.actor import Actor

KINDS_BY_REPORT_TYPE = {
    ReportType.ILLNESS: AbsenceKind.ILLNESS,
    ReportType.ACCIDENT: AbsenceKind.ACCIDENT,
    ReportType.OTHER: AbsenceKind.OTHER_REPORT,
}
# How far ahead a report with an open end counts as a tentative absence.
OPEN_REPORT_FORECAST = 2 * ONE_WEEK

ABSENCE_ROWS: Executable = union_all(
    select(
        Report.employee_id,
        true().label("is_report"),
        cast(Report.type, String).label("type"),
        Report.from_date,
        Report.to_date,
        Report.unfit_pct,
        false().label("is_first_day_half"),
        false().label("is_last_day_half"),
        false().label("is_pending"),
    ).where(
        build_id_filter(Report.employee_id, "employee_ids"),
        Report.from_date <= bindparam("last_day"),
        or_(Report.to_date >= bindparam("first_day"), Report.to_date.is_(None)),
    ),
    select(
        LeaveRequest.employee_id,
        false(),
        cast(LeaveRequest.type, String),
        LeaveRequest.from_date,
        LeaveRequest.to_date,
        null(),
        LeaveRequest.is_first_day_half,
        LeaveRequest.is_last_day_half,
        LeaveRequest.is_pending,
    ).where(
        build_id_filter(LeaveRequest.employee_id, "employee_ids"),
        LeaveRequest.from_date <= bindparam("last_day"),
        LeaveRequest.to_date >= bindparam("first_day"),
        LeaveRequest.status.in_([LeaveStatus.PENDING, LeaveStatus.APPROVED]),
    ),
).order_by("from_date")


def load_absence_periods(
    employee_ids: Collection[UUID],
    first_day: date,
    last_day: date,
    *,
    include_tentative: bool = False,
) -> dict[UUID, list[AbsencePeriod]]:
    """Return, for every id, the reports and approved leave that overlap the range, unclipped."""
    periods_by_employee: dict[UUID, list[AbsencePeriod]] = {id: [] for id in employee_ids}
    parameters = {"employee_ids": list(employee_ids), "first_day": first_day, "last_day": last_day}
    for row in session.execute(ABSENCE_ROWS, parameters):
        periods = _list_report_periods(row) if row.is_report else _list_leave_periods(row)
        periods_by_employee[row.employee_id] += [
            period
            for period in periods
            if max(period.first_day, first_day) <= min(period.last_day, last_day)
            and (include_tentative or not period.is_tentative)
        ]
    return periods_by_employee


def mask_absence_kind(actor: Actor, employee: Employee, kind: AbsenceKind) -> AbsenceKind:
    if kind in REPORT_KINDS and not can_read_report_type(actor, employee):
        return AbsenceKind.ABSENT
    return kind


def _list_report_periods(row: Any) -> list[AbsencePeriod]:
    kind = KINDS_BY_REPORT_TYPE[row.type]
    fraction = Fraction(row.unfit_pct, 100)
    if row.to_date:
        return [AbsencePeriod(kind, row.from_date, row.to_date, fraction)]
    today = get_today()
    forecast_start = max(row.from_date, today + ONE_DAY)
    forecast_end = forecast_start + OPEN_REPORT_FORECAST - ONE_DAY
    return [
        AbsencePeriod(kind, row.from_date, today, fraction),
        AbsencePeriod(kind, forecast_start, forecast_end, fraction, is_tentative=True),
    ]


def _list_leave_periods(row: Any) -> list[AbsencePeriod]:
    leave_range = LeaveRange(
        row.from_date, row.to_date, row.is_first_day_half, row.is_last_day_half
    )
    return leave_range.list_periods(AbsenceKind(row.type), is_tentative=row.is_pending)
