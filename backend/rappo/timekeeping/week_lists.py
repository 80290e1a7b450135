"""The pages of weeks that the timesheets show."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import Bundle

from rappo.core.dates import get_current_week_start
from rappo.core.pagination import Page, fetch_page
from rappo.employees.queries import (
    EMPLOYEE_SORT_COLUMNS,
    get_employee,
    load_employees,
    select_visible_employees,
)
from rappo.entities.actor import Actor
from rappo.timekeeping.models import UNAPPROVED_STATUSES, Week, WeekStatus
from rappo.timekeeping.queries import select_outdated_weeks, select_visible_weeks
from rappo.timekeeping.week_access import is_week_relevant
from rappo.timekeeping.week_summaries import WeekSummary, summarize_weeks


def list_week_summaries(
    actor: Actor,
    *,
    week: date | None = None,
    employee_id: UUID | None = None,
    status: WeekStatus | None = None,
    is_outdated: bool = False,
    is_overdue: bool = False,
    **page_query: Any,
) -> Page[WeekSummary]:
    """List the stored weeks that match a filter, newest first, or else everyone's `week`.

    `is_overdue` matches the finished weeks that are not approved.
    """
    employee = get_employee(actor, employee_id) if employee_id else None
    if status or is_outdated or is_overdue:
        statement = select_outdated_weeks(actor) if is_outdated else select_visible_weeks(actor)
        if status:
            statement = statement.where(Week.status == status)
        if is_overdue:
            statement = statement.where(
                Week.status.in_(UNAPPROVED_STATUSES), Week.start_date < get_current_week_start()
            )
        if week:
            statement = statement.where(Week.start_date == week)
        if employee:
            statement = statement.where(Week.employee_id == employee.id)
        return _list_stored_weeks(actor, statement, **page_query)
    week_start = week or get_current_week_start()
    if employee:
        return Page(summarize_weeks(actor, [(employee, week_start)]))
    return _list_team_weeks(actor, week_start, **page_query)


def _list_stored_weeks(
    actor: Actor, statement: Select[Week], *, cursor: str | None, limit: int
) -> Page[WeekSummary]:
    key_columns = [Week.start_date, Week.employee_id]
    key_statement: Select[Any] = statement.with_only_columns(Bundle("key", *key_columns))
    rows = fetch_page(key_statement, key_columns, cursor, limit, descending=True)
    employees = load_employees(actor, {row.employee_id for row in rows.items})
    keys = [
        (employees[row.employee_id], row.start_date)
        for row in rows.items
        if row.employee_id in employees
    ]
    return Page(summarize_weeks(actor, keys), rows.next_cursor)


def _list_team_weeks(
    actor: Actor, week_start: date, *, cursor: str | None, limit: int
) -> Page[WeekSummary]:
    employees = fetch_page(select_visible_employees(actor), EMPLOYEE_SORT_COLUMNS, cursor, limit)
    summaries = summarize_weeks(actor, [(employee, week_start) for employee in employees.items])
    relevant_summaries = [summary for summary in summaries if is_week_relevant(summary.week)]
    return Page(relevant_summaries, employees.next_cursor)
