"""Leave with the figures that the app shows beside it."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy.orm import defaultload

from rappo.absences.changes import check_date_range
from rappo.absences.kinds import AbsenceKind, AbsencePeriod
from rappo.absences.leave_days import count_leave_days
from rappo.absences.leave_range import LeaveRange
from rappo.absences.leave_requests import MAX_LEAVE_DAYS, can_cancel_leave, can_decide_leave
from rappo.absences.models import (
    LeaveAccount,
    LeaveAdjustment,
    LeaveRequest,
    LeaveStatus,
    LeaveType,
)
from rappo.absences.periods import load_absence_periods
from rappo.absences.queries import filter_leave_requests
from rappo.absences.vacation import LeaveBalance, LeaveBalances, load_leave_histories
from rappo.core.dates import get_today
from rappo.core.pagination import Page, fetch_page
from rappo.employees.models import Employee
from rappo.employees.queries import get_employee
from rappo.employees.work_calendar import load_work_calendar
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import get_visible_record

ACCOUNTS_BY_LEAVE_TYPE = {LeaveType(account): account for account in LeaveAccount}
SORT_COLUMNS = (LeaveRequest.is_pending, LeaveRequest.from_date, LeaveRequest.id)


@dataclass(frozen=True)
class LeaveEffect:
    day_count: Decimal
    # The balance, including this leave, of the year in which it ends.
    balance: LeaveBalance | None


@dataclass(frozen=True)
class LeaveListItem:
    request: LeaveRequest
    day_count: Decimal


@dataclass(frozen=True)
class LeaveDetail(LeaveEffect):
    request: LeaveRequest
    can_decide: bool
    can_cancel: bool


@dataclass(frozen=True)
class LeaveYear:
    year: int
    balances: LeaveBalances
    adjustments: Sequence[LeaveAdjustment]


def list_leave_requests(
    actor: Actor, *, cursor: str | None, limit: int, **filters: Any
) -> Page[LeaveListItem]:
    statement = filter_leave_requests(actor, **filters).options(
        defaultload(LeaveRequest.employee).selectinload(Employee.contracts)
    )
    page = fetch_page(statement, SORT_COLUMNS, cursor, limit, descending=True)
    if not page.items:
        return Page([])
    calendar = load_work_calendar(actor.entity)
    absences = load_absence_periods(
        {request.employee_id for request in page.items},
        min(request.from_date for request in page.items),
        max(request.to_date for request in page.items),
    )
    items = [
        LeaveListItem(
            request,
            count_leave_days(
                request.employee, calendar, _list_periods(request), absences[request.employee_id]
            ),
        )
        for request in page.items
    ]
    return Page(items, page.next_cursor)


def get_leave_detail(actor: Actor, request_id: UUID) -> LeaveDetail:
    request = get_visible_record(actor, filter_leave_requests, request_id)
    effect = _calculate_effect(
        actor,
        request.employee,
        request.type,
        _list_periods(request),
        assume_approval=request.status is LeaveStatus.PENDING,
    )
    return LeaveDetail(
        effect.day_count,
        effect.balance,
        request,
        can_decide=can_decide_leave(actor, request),
        can_cancel=can_cancel_leave(actor, request),
    )


def preview_leave(
    actor: Actor, *, type: LeaveType, employee_id: UUID | None = None, **days: Any
) -> LeaveEffect:
    """Return the effect that a new request would have. `days` are the fields of `LeaveRange`."""
    leave_range = LeaveRange(**days)
    check_date_range(leave_range.from_date, leave_range.to_date, MAX_LEAVE_DAYS)
    periods = leave_range.list_periods(AbsenceKind(type))
    employee = get_employee(actor, employee_id)
    return _calculate_effect(actor, employee, type, periods, assume_approval=True)


def get_leave_year(actor: Actor, employee_id: UUID, *, year: int | None = None) -> LeaveYear:
    today = get_today()
    year = year or today.year
    employee = get_employee(actor, employee_id)
    [history] = load_leave_histories([employee], load_work_calendar(actor.entity), year)
    adjustments = [adjustment for adjustment in history.adjustments if adjustment.year == year]
    return LeaveYear(year, history.calculate_balances(year, today), adjustments)


def _list_periods(request: LeaveRequest) -> list[AbsencePeriod]:
    leave_range = LeaveRange(
        request.from_date, request.to_date, request.is_first_day_half, request.is_last_day_half
    )
    return leave_range.list_periods(AbsenceKind(request.type))


def _calculate_effect(
    actor: Actor,
    employee: Employee,
    leave_type: LeaveType,
    periods: list[AbsencePeriod],
    *,
    assume_approval: bool,
) -> LeaveEffect:
    year = periods[-1].last_day.year
    [history] = load_leave_histories([employee], load_work_calendar(actor.entity), year)
    if assume_approval:
        history = replace(history, absences=[*history.absences, *periods])
    account = ACCOUNTS_BY_LEAVE_TYPE.get(leave_type)
    return LeaveEffect(
        day_count=count_leave_days(employee, history.calendar, periods, history.absences),
        balance=history.calculate_balance(account, year, get_today()) if account else None,
    )
