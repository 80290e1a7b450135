"""A report as one reader may see it. Every response that holds a report is built here."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import joinedload

from rappo.absences.certificates import load_certificates
from rappo.absences.models import Report, ReportType
from rappo.absences.queries import filter_reports
from rappo.absences.report_access import can_read_report_type, has_full_report_access
from rappo.absences.reports import can_delete_report
from rappo.core.pagination import Page, fetch_page
from rappo.documents.models import Document
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import get_visible_record

SORT_COLUMNS = (Report.is_unread, Report.from_date, Report.id)


@dataclass(frozen=True)
class ReportView:
    """A field that the reader may not see is None or empty."""

    report: Report
    type: ReportType | None
    note: str | None
    certificates: Sequence[Document]
    can_edit: bool
    can_delete: bool

    @property
    def attachment_id(self) -> UUID | None:
        return self.certificates[-1].id if self.certificates else None


def list_report_views(
    actor: Actor, *, cursor: str | None, limit: int, **filters: Any
) -> Page[ReportView]:
    page = fetch_page(
        _select_reports(actor, **filters), SORT_COLUMNS, cursor, limit, descending=True
    )
    return Page(_build_views(actor, page.items), page.next_cursor)


def get_report_view(actor: Actor, report_id: UUID) -> ReportView:
    return build_report_view(actor, get_visible_record(actor, _select_reports, report_id))


def build_report_view(actor: Actor, report: Report) -> ReportView:
    return _build_views(actor, [report])[0]


def _select_reports(actor: Actor, **filters: Any) -> Select[Report]:
    return filter_reports(actor, **filters).options(joinedload(Report.acknowledged_by))


def _build_views(actor: Actor, reports: Sequence[Report]) -> list[ReportView]:
    certificates = load_certificates(actor, [report.id for report in reports])
    return [
        ReportView(
            report,
            type=report.type if can_read_report_type(actor, report.employee) else None,
            note=report.note if has_full_report_access(actor, report.employee) else None,
            certificates=certificates[report.id],
            can_edit=has_full_report_access(actor, report.employee),
            can_delete=can_delete_report(actor, report),
        )
        for report in reports
    ]
