"""A month's days, totals and balances, for the calendar, the statement and payroll."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import product
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

from rappo.core.array_parameters import build_id_filter
from rappo.core.database import session
from rappo.core.dates import ONE_DAY, get_local_date, get_month_end, get_today, list_week_dates
from rappo.employees.models import Employee, EmploymentContract
from rappo.employees.work_calendar import WorkCalendar
from rappo.entities.models import Entity
from rappo.timekeeping.balances import Balance, calculate_balance, load_balance_bases
from rappo.timekeeping.calculations.credits import Credit
from rappo.timekeeping.calculations.missing_days import find_missing_days
from rappo.timekeeping.calculations.supplement_minutes import (
    count_night_minutes,
    count_sunday_minutes,
)
from rappo.timekeeping.calculations.week_figures import WeekFigures
from rappo.timekeeping.calculations.weeks import list_week_starts
from rappo.timekeeping.figures import FigureCalculator
from rappo.timekeeping.jobs import enqueue_checkpoint_refresh
from rappo.timekeeping.models import BalanceAdjustment, TimeEntry, Week
from rappo.timekeeping.queries import list_entries_between
from rappo.timekeeping.week_totals import build_shifts

EntriesByDay = Mapping[tuple[UUID, date], list[TimeEntry]]

ADJUSTMENTS_STATEMENT = (
    select(BalanceAdjustment)
    .where(
        build_id_filter(BalanceAdjustment.employee_id, "employee_ids"),
        BalanceAdjustment.day.between(bindparam("first_day"), bindparam("last_day")),
    )
    .order_by(BalanceAdjustment.day, BalanceAdjustment.id)
)


class Totals(NamedTuple):
    target_minutes: int
    worked_minutes: int
    credited_minutes: int
    overtime_minutes: int
    statutory_overtime_minutes: int
    night_minutes: int
    sunday_minutes: int


@dataclass(frozen=True)
class DayFigures:
    day: date
    week: Week
    totals: Totals
    # Not masked. `sum_credits` prepares them for a reader.
    credits: list[Credit]
    entries: list[TimeEntry]
    is_missing: bool


@dataclass(frozen=True)
class MonthFigures:
    employee: Employee
    month: date
    calendar: WorkCalendar
    days: list[DayFigures]
    adjustments: list[BalanceAdjustment]
    previous_balance: Balance
    balance: Balance

    @property
    def contract(self) -> EmploymentContract:
        return self.employee.get_nearest_contract(self.days[-1].day)

    @property
    def totals(self) -> Totals:
        return Totals(*map(sum, zip(*(day.totals for day in self.days), strict=True)))

    @property
    def credits(self) -> list[Credit]:
        return [credit for day in self.days for credit in day.credits]

    @property
    def counted_overtime_minutes(self) -> int:
        """The part of the month's overtime that the balance includes."""
        adjustment_minutes = sum(adjustment.minutes for adjustment in self.adjustments)
        return self.balance.minutes - self.previous_balance.minutes - adjustment_minutes


def calculate_month_figures(
    entity: Entity, employees: Sequence[Employee], month: date
) -> list[MonthFigures]:
    """Return the figures of each employee for the month that starts on `month`, in six queries."""
    last_day = get_month_end(month)
    week_starts = list_week_starts(month, last_day)
    bases = load_balance_bases(list(product(employees, (month - ONE_DAY, last_day))))
    enqueue_checkpoint_refresh(bases)
    keys = set(product(employees, week_starts)).union(*(basis.remaining_weeks for basis in bases))
    calculator = FigureCalculator(entity, keys)
    balances = {
        (basis.employee, basis.day): calculate_balance(basis, calculator) for basis in bases
    }
    entries_by_day = _load_entries_by_day(employees, month, last_day)
    adjustments = _load_adjustments(employees, month, last_day)

    def build_month(employee: Employee) -> MonthFigures:
        balance = balances[employee, last_day]
        first_tracked_day = balance.start_date or get_local_date(entity.created_at)
        days: list[DayFigures] = []
        for week_start in week_starts:
            week = calculator.weeks[employee, week_start]
            days += _list_days(
                week, calculator.get_figures(week), entries_by_day, first_tracked_day
            )
        return MonthFigures(
            employee=employee,
            month=month,
            calendar=calculator.calendar,
            days=[figures for figures in days if month <= figures.day <= last_day],
            adjustments=adjustments[employee.id],
            previous_balance=balances[employee, month - ONE_DAY],
            balance=balance,
        )

    return [build_month(employee) for employee in employees]


def _load_entries_by_day(
    employees: Sequence[Employee], first_day: date, last_day: date
) -> EntriesByDay:
    entries_by_day = defaultdict(list)
    for entry in list_entries_between(employees, first_day, last_day):
        entries_by_day[entry.employee_id, get_local_date(entry.start)].append(entry)
    return entries_by_day


def _load_adjustments(
    employees: Sequence[Employee], first_day: date, last_day: date
) -> dict[UUID, list[BalanceAdjustment]]:
    adjustments: dict[UUID, list[BalanceAdjustment]] = {employee.id: [] for employee in employees}
    parameters = {"employee_ids": list(adjustments), "first_day": first_day, "last_day": last_day}
    for adjustment in session.scalars(ADJUSTMENTS_STATEMENT, parameters):
        adjustments[adjustment.employee_id].append(adjustment)
    return adjustments


def _list_days(
    week: Week, figures: WeekFigures, entries_by_day: EntriesByDay, first_tracked_day: date
) -> Iterator[DayFigures]:
    dates = list_week_dates(week.start_date)
    missing_days = find_missing_days(dates, figures, first_tracked_day, get_today())
    statutory_overtime_minutes = figures.daily_statutory_overtime_minutes
    for index, day in enumerate(dates):
        entries = entries_by_day.get((week.employee_id, day), [])
        shifts = build_shifts(entries)
        totals = Totals(
            target_minutes=figures.daily_target_minutes[index],
            worked_minutes=figures.daily_worked_minutes[index],
            credited_minutes=figures.daily_credited_minutes[index],
            overtime_minutes=figures.daily_overtime_minutes[index],
            statutory_overtime_minutes=statutory_overtime_minutes[index],
            night_minutes=sum(map(count_night_minutes, shifts)),
            sunday_minutes=sum(map(count_sunday_minutes, shifts)),
        )
        day_credits = [credit for credit in figures.credits if credit.day_index == index]
        is_missing = day in missing_days and not entries and not week.approved_figures
        yield DayFigures(day, week, totals, day_credits, entries, is_missing)
