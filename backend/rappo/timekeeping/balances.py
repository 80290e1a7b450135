"""The overtime balance that an employee carries forward."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any

from sqlalchemy import Date, Uuid, func, select, true

from rappo.core.array_parameters import build_array_table
from rappo.core.database import session
from rappo.core.dates import ONE_WEEK, get_local_date, get_today
from rappo.employees.models import Employee
from rappo.timekeeping.calculations.weeks import get_week_end, list_week_starts
from rappo.timekeeping.figures import FigureCalculator
from rappo.timekeeping.models import (
    AdjustmentKind,
    BalanceAdjustment,
    BalanceCheckpoint,
    TimeEntry,
    WeekStatus,
)
from rappo.timekeeping.queries import EmployeeDate

FINAL_STATUSES = (WeekStatus.SUBMITTED, WeekStatus.APPROVED)

KEY_ROWS = build_array_table(employee_id=Uuid, day=Date, last_checkpoint_date=Date)
LATEST_CHECKPOINT = (
    select(BalanceCheckpoint)
    .where(
        BalanceCheckpoint.employee_id == KEY_ROWS.c.employee_id,
        BalanceCheckpoint.week_start <= KEY_ROWS.c.last_checkpoint_date,
    )
    .order_by(BalanceCheckpoint.week_start.desc())
    .limit(1)
    .lateral()
)
ADJUSTMENTS = (
    select(
        func.min(BalanceAdjustment.day)
        .filter(BalanceAdjustment.kind == AdjustmentKind.OPENING)
        .label("opening_date"),
        func.sum(BalanceAdjustment.minutes)
        .filter(BalanceAdjustment.day <= KEY_ROWS.c.day)
        .label("adjustment_minutes"),
    )
    .where(BalanceAdjustment.employee_id == KEY_ROWS.c.employee_id)
    .lateral()
)
BASIS_STATEMENT = (
    select(
        *LATEST_CHECKPOINT.c["week_start", "overtime_minutes", "start_date"],
        *ADJUSTMENTS.c,
        select(func.min(TimeEntry.start))
        .where(TimeEntry.employee_id == KEY_ROWS.c.employee_id)
        .label("first_entry_start"),
    )
    .select_from(KEY_ROWS.outerjoin(LATEST_CHECKPOINT, true()).join(ADJUSTMENTS, true()))
    .order_by(KEY_ROWS.c.position)
)


@dataclass(frozen=True)
class Balance:
    minutes: int
    start_date: date | None
    has_opening_balance: bool


@dataclass(frozen=True)
class BalanceBasis:
    """The stored part of the balance at the end of `day`, and the weeks that are left to add."""

    employee: Employee
    day: date
    start_date: date | None
    has_opening_balance: bool
    adjustment_minutes: int
    # None and 0 without a valid checkpoint.
    checkpoint_date: date | None
    checkpoint_minutes: int
    remaining_weeks: list[EmployeeDate]


def load_balance_bases(keys: Sequence[EmployeeDate]) -> list[BalanceBasis]:
    columns = {
        "employee_id": [employee.id for employee, _ in keys],
        "day": [day for _, day in keys],
        "last_checkpoint_date": [
            min(day, employee.schedule_change_date or day) for employee, day in keys
        ],
    }
    rows = session.execute(BASIS_STATEMENT, columns).all()
    today = get_today()
    return [_build_basis(*key, row, today) for key, row in zip(keys, rows, strict=True)]


def calculate_balance(basis: BalanceBasis, calculator: FigureCalculator) -> Balance:
    overtime_minutes = basis.checkpoint_minutes + sum(list_remaining_overtime(basis, calculator))
    return Balance(
        basis.adjustment_minutes + overtime_minutes, basis.start_date, basis.has_opening_balance
    )


def list_remaining_overtime(basis: BalanceBasis, calculator: FigureCalculator) -> list[int]:
    """Return the minutes that each of `basis.remaining_weeks` adds to the balance."""
    if basis.start_date is None:
        return []
    today = get_today()
    weekly_minutes = []
    for key in basis.remaining_weeks:
        week = calculator.weeks[key]
        first_index = max(0, (basis.start_date - week.start_date).days)
        last_index = (basis.day - week.start_date).days
        daily_minutes = calculator.get_figures(week).daily_overtime_minutes
        minutes = sum(daily_minutes[first_index : last_index + 1])
        # A balance on a past day is final, also at a month end that lies in the current week.
        is_in_progress = basis.day >= today and today < week.start_date + ONE_WEEK
        if is_in_progress and week.status not in FINAL_STATUSES:
            minutes = max(0, minutes)
        weekly_minutes.append(minutes)
    return weekly_minutes


def _build_basis(employee: Employee, day: date, row: Any, today: date) -> BalanceBasis:
    start_date = row.opening_date or (
        row.first_entry_start and get_local_date(row.first_entry_start)
    )
    is_valid = row.week_start is not None and row.start_date == start_date
    week_starts = []
    if start_date:
        first_day = max(start_date, row.week_start) if is_valid else start_date
        week_starts = list_week_starts(first_day, min(day, get_week_end(today)))
    return BalanceBasis(
        employee=employee,
        day=day,
        start_date=start_date,
        has_opening_balance=row.opening_date is not None,
        adjustment_minutes=row.adjustment_minutes or 0,
        checkpoint_date=row.week_start if is_valid else None,
        checkpoint_minutes=row.overtime_minutes if is_valid else 0,
        remaining_weeks=[(employee, week_start) for week_start in week_starts],
    )
