"""Weeks as the API presents them: with figures, balance, warnings and the actor's rights."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy.orm import joinedload, selectinload

from rappo.core.dates import get_current_week_start, list_week_dates
from rappo.core.pagination import Page, fetch_page
from rappo.employees.access import can_approve_for, can_enter_for, is_own_record
from rappo.employees.models import Employee, EmploymentContract
from rappo.employees.queries import EMPLOYEE_SORT_COLUMNS, get_employee, select_visible_employees
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission
from rappo.timekeeping import queries
from rappo.timekeeping.balances import Balance, calculate_balances
from rappo.timekeeping.calculations.legal_limits import WarningCode
from rappo.timekeeping.calculations.week_figures import WeekFigures
from rappo.timekeeping.figures import get_week_figures, list_employed_dates
from rappo.timekeeping.models import TimeEntry, Week, WeekStatus
from rappo.timekeeping.week_approval import is_transition_allowed


@dataclass(frozen=True)
class WeekSummary:
    actor: Actor
    week: Week
    figures: WeekFigures
    balance: Balance

    @property
    def dates(self) -> list[date]:
        return list_week_dates(self.week.start_date)

    @property
    def contract(self) -> EmploymentContract:
        return self.week.employee.get_nearest_contract(self.dates[-1])

    @property
    def entries(self) -> list[TimeEntry]:
        return queries.list_entries_between(self.week.employee, self.dates[0], self.dates[-1])

    @property
    def days(self) -> list[dict[str, Any]]:
        return [
            {
                "date": day,
                "target_minutes": self.figures.daily_target_minutes[index],
                "worked_minutes": self.figures.daily_worked_minutes[index],
                "credited_minutes": self.figures.daily_credited_minutes[index],
            }
            for index, day in enumerate(self.dates)
        ]

    @property
    def warnings(self) -> list[dict[str, Any]]:
        if not self.figures.statutory_overtime_minutes:
            return self.week.daily_warnings
        weekly_warning = {
            "code": WarningCode.WEEKLY_MAXIMUM_EXCEEDED,
            "date": None,
            "minutes": self.figures.statutory_overtime_minutes,
            "limit_minutes": self.figures.max_weekly_minutes,
        }
        return [weekly_warning, *self.week.daily_warnings]

    @property
    def can_edit(self) -> bool:
        return (
            can_enter_for(self.actor, self.week.employee)
            and self.week.status is not WeekStatus.APPROVED
            and self.week.start_date <= get_current_week_start()
            and _is_relevant(self.week)
        )

    @property
    def can_submit(self) -> bool:
        return (
            is_own_record(self.actor, self.week.employee)
            and self.can_edit
            and is_transition_allowed(self.week, WeekStatus.SUBMITTED)
        )

    @property
    def can_approve(self) -> bool:
        return self._can_decide(WeekStatus.APPROVED)

    @property
    def can_return(self) -> bool:
        return self._can_decide(WeekStatus.RETURNED)

    @property
    def can_reopen(self) -> bool:
        is_admin = self.actor.has_permission(Permission.MANAGE_ENTITY)
        return is_admin and self._can_decide(WeekStatus.OPEN)

    def _can_decide(self, new_status: WeekStatus) -> bool:
        is_approver = can_approve_for(self.actor, self.week.employee)
        return is_approver and is_transition_allowed(self.week, new_status)


def summarize_weeks(actor: Actor, weeks: Sequence[Week]) -> list[WeekSummary]:
    return [
        WeekSummary(actor, week, get_week_figures(week), balance)
        for week, balance in zip(weeks, calculate_balances(weeks), strict=True)
    ]


def summarize_week(actor: Actor, week: Week) -> WeekSummary:
    return summarize_weeks(actor, [week])[0]


def list_week_summaries(
    actor: Actor,
    *,
    cursor: str | None,
    limit: int,
    week: date | None = None,
    employee_id: UUID | None = None,
    status: WeekStatus | None = None,
) -> Page[WeekSummary]:
    """List stored weeks by `status`, newest first, or else every employee's `week`."""
    employee = get_employee(actor, employee_id) if employee_id else None
    if status:
        page = _fetch_stored_weeks(actor, status, week, employee, cursor, limit)
    elif employee:
        page = Page([queries.load_week(employee, week or get_current_week_start())])
    else:
        page = _fetch_team_weeks(actor, week or get_current_week_start(), cursor, limit)
    return Page(summarize_weeks(actor, page.items), page.next_cursor)


def _fetch_stored_weeks(
    actor: Actor,
    status: WeekStatus,
    week_start: date | None,
    employee: Employee | None,
    cursor: str | None,
    limit: int,
) -> Page[Week]:
    load_employee = selectinload(Week.employee).options(
        joinedload(Employee.membership), joinedload(Employee.contracts)
    )
    statement = queries.select_visible_weeks(actor).where(Week.status == status)
    if week_start:
        statement = statement.where(Week.start_date == week_start)
    if employee:
        statement = statement.where(Week.employee_id == employee.id)
    sort_columns = [Week.start_date, Week.employee_id]
    return fetch_page(
        statement.options(load_employee), sort_columns, cursor, limit, descending=True
    )


def _fetch_team_weeks(actor: Actor, week_start: date, cursor: str | None, limit: int) -> Page[Week]:
    employees = fetch_page(select_visible_employees(actor), EMPLOYEE_SORT_COLUMNS, cursor, limit)
    weeks = queries.load_team_weeks(employees.items, week_start)
    return Page([week for week in weeks if _is_relevant(week)], employees.next_cursor)


def _is_relevant(week: Week) -> bool:
    """Return whether the week is stored or lies in the employment."""
    return week.version > 0 or bool(list_employed_dates(week.employee, week.start_date))
