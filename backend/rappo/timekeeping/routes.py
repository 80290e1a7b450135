from uuid import UUID

from rappo.core.api import Blueprint, Payload
from rappo.core.fields import parse_path_month
from rappo.core.pagination import Page, PageQuerySchema, build_page_schema, fetch_page
from rappo.employees.queries import get_employee
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.permissions import Permission
from rappo.timekeeping import (
    adjustments,
    balance_schemas,
    clock,
    leaver_entries,
    queries,
    schemas,
    time_entries,
    week_approval,
)
from rappo.timekeeping.models import BalanceAdjustment, TimeEntry, Week
from rappo.timekeeping.month_summaries import build_statement, summarize_month
from rappo.timekeeping.schemas import parse_week_id
from rappo.timekeeping.week_lists import list_week_summaries
from rappo.timekeeping.week_summaries import WeekSummary, summarize_weeks

blueprint = Blueprint("timekeeping", __name__)


@blueprint.get("/clock")
@require_permission(Permission.TRACK_TIME)
@blueprint.response(200, schemas.ClockSchema)
def get_clock() -> Payload:
    return {"running_entry": queries.find_own_running_entry(get_actor())}


@blueprint.post("/clock/events")
@require_permission(Permission.TRACK_TIME)
@blueprint.arguments(schemas.ClockEventSchema)
@blueprint.response(201, schemas.ClockSchema)
def create_clock_event(payload: Payload) -> Payload:
    return {"running_entry": clock.record_clock_event(get_actor(), **payload)}


@blueprint.get("/time-entries")
@blueprint.arguments(schemas.TimeEntryFilterSchema, location="query")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.TimeEntrySchema))
def list_time_entries(filters: Payload, query: Payload) -> Page[TimeEntry]:
    statement = queries.filter_time_entries(get_actor(), **filters)
    return fetch_page(statement, [TimeEntry.start, TimeEntry.id], descending=True, **query)


@blueprint.get("/running-leaver-entries")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.response(200, build_page_schema(schemas.LeaverEntrySchema))
def list_running_leaver_entries() -> Page[TimeEntry]:
    """List the running entries of employees whose access has ended, in one page."""
    return Page(leaver_entries.list_running_leaver_entries(get_actor()))


@blueprint.post("/time-entries")
@require_permission(Permission.TRACK_TIME)
@blueprint.arguments(schemas.TimeEntryCreateSchema)
@blueprint.response(201, schemas.TimeEntrySchema)
def create_time_entry(payload: Payload) -> TimeEntry:
    return time_entries.create_time_entry(get_actor(), **payload)


@blueprint.put("/time-entries/<uuid:entry_id>")
@require_permission(Permission.TRACK_TIME)
@blueprint.arguments(schemas.TimeEntryUpdateSchema)
@blueprint.response(200, schemas.TimeEntrySchema)
def update_time_entry(payload: Payload, entry_id: UUID) -> TimeEntry:
    return time_entries.update_time_entry(get_actor(), entry_id, **payload)


@blueprint.delete("/time-entries/<uuid:entry_id>")
@require_permission(Permission.TRACK_TIME)
@blueprint.response(204)
def delete_time_entry(entry_id: UUID) -> None:
    time_entries.delete_time_entry(get_actor(), entry_id)


@blueprint.get("/weeks")
@blueprint.arguments(schemas.WeekQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.WeekSchema))
def list_weeks(query: Payload) -> Page[WeekSummary]:
    """List stored weeks by `status` or `is_outdated`, or else every visible employee's `week`."""
    return list_week_summaries(get_actor(), **query)


@blueprint.get("/weeks/<week_id>")
@blueprint.response(200, schemas.WeekDetailSchema)
def get_week(week_id: str) -> WeekSummary:
    """Get a week with its days and entries. `week_id` is `<employee_id>_<ISO week>`."""
    employee_id, week_start = parse_week_id(week_id)
    employee = get_employee(get_actor(), employee_id)
    return summarize_weeks(get_actor(), [(employee, week_start)])[0]


@blueprint.post("/weeks/<week_id>/submit")
@require_permission(Permission.TRACK_TIME)
@blueprint.response(200, schemas.WeekStateSchema)
def submit_week(week_id: str) -> Week:
    return week_approval.submit_week(get_actor(), parse_week_id(week_id))


@blueprint.post("/weeks/<week_id>/approve")
@require_permission(Permission.APPROVE_TIME)
@blueprint.arguments(schemas.WeekApprovalSchema, required=False)
@blueprint.response(200, schemas.WeekStateSchema)
def approve_week(payload: Payload, week_id: str) -> Week:
    return week_approval.approve_week(get_actor(), parse_week_id(week_id), **payload)


@blueprint.post("/week-approvals")
@require_permission(Permission.APPROVE_TIME)
@blueprint.arguments(schemas.BulkWeekApprovalSchema)
@blueprint.response(204)
def approve_weeks(payload: Payload) -> None:
    """Approve all of the weeks, or none."""
    versions = {parse_week_id(week["id"]): week.get("version") for week in payload["weeks"]}
    week_approval.approve_weeks(get_actor(), versions)


@blueprint.post("/weeks/<week_id>/return")
@require_permission(Permission.APPROVE_TIME)
@blueprint.arguments(schemas.WeekCommentSchema)
@blueprint.response(200, schemas.WeekStateSchema)
def return_week(payload: Payload, week_id: str) -> Week:
    return week_approval.return_week(get_actor(), parse_week_id(week_id), **payload)


@blueprint.post("/weeks/<week_id>/reopen")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.WeekCommentSchema)
@blueprint.response(200, schemas.WeekStateSchema)
def reopen_week(payload: Payload, week_id: str) -> Week:
    return week_approval.reopen_week(get_actor(), parse_week_id(week_id), **payload)


@blueprint.get("/employees/<uuid:employee_id>/months/<month>")
@blueprint.response(200, balance_schemas.EmployeeMonthSchema)
def get_employee_month(employee_id: UUID, month: str) -> Payload:
    """Get the days, totals and balances of a month such as `2027-03`."""
    employee = get_employee(get_actor(), employee_id)
    return summarize_month(get_actor(), employee, parse_path_month(month))


@blueprint.get("/employees/<uuid:employee_id>/months/<month>/statement")
@blueprint.response(200, balance_schemas.MonthlyStatementSchema)
def get_monthly_statement(employee_id: UUID, month: str) -> Payload:
    employee = get_employee(get_actor(), employee_id)
    return build_statement(get_actor(), employee, parse_path_month(month))


@blueprint.get("/balance-adjustments")
@blueprint.arguments(balance_schemas.BalanceAdjustmentQuerySchema, location="query")
@blueprint.response(200, build_page_schema(balance_schemas.BalanceAdjustmentSchema))
def list_balance_adjustments(query: Payload) -> Page[BalanceAdjustment]:
    statement = adjustments.select_employee_adjustments(get_actor(), query.pop("employee_id"))
    sort_columns = [BalanceAdjustment.day, BalanceAdjustment.id]
    return fetch_page(statement, sort_columns, descending=True, **query)


@blueprint.post("/balance-adjustments")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(balance_schemas.BalanceAdjustmentCreateSchema)
@blueprint.response(201, balance_schemas.BalanceAdjustmentSchema)
def create_balance_adjustment(payload: Payload) -> BalanceAdjustment:
    return adjustments.create_adjustment(get_actor(), **payload)


@blueprint.put("/balance-adjustments/<uuid:adjustment_id>")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(balance_schemas.BalanceAdjustmentUpdateSchema)
@blueprint.response(200, balance_schemas.BalanceAdjustmentSchema)
def update_balance_adjustment(payload: Payload, adjustment_id: UUID) -> BalanceAdjustment:
    return adjustments.update_adjustment(get_actor(), adjustment_id, **payload)


@blueprint.delete("/balance-adjustments/<uuid:adjustment_id>")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.response(204)
def delete_balance_adjustment(adjustment_id: UUID) -> None:
    adjustments.delete_adjustment(get_actor(), adjustment_id)
