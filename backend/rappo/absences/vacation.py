"""The yearly balances of vacation and holiday leave."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from fractions import Fraction
from uuid import UUID

from sqlalchemy import select

from rappo.absences.kinds import AbsenceKind, AbsencePeriod
from rappo.absences.leave_days import (
    calculate_entitlement,
    collect_incapacity_days,
    find_leave_days,
    round_days,
)
from rappo.absences.models import LeaveAccount, LeaveAdjustment, LeaveAdjustmentKind
from rappo.absences.periods import load_absence_periods
from rappo.core.array_parameters import build_id_filter
from rappo.core.database import session
from rappo.core.dates import get_local_date
from rappo.employees.models import Employee, PayType
from rappo.employees.work_calendar import WorkCalendar

ADJUSTMENTS_STATEMENT = (
    select(LeaveAdjustment)
    .where(build_id_filter(LeaveAdjustment.employee_id, "employee_ids"))
    .order_by(LeaveAdjustment.created_at)
)


@dataclass(frozen=True)
class LeaveBalance:
    year: int
    carried_days: Decimal
    entitled_days: Decimal
    adjusted_days: Decimal
    taken_days: Decimal
    planned_days: Decimal
    # Pending requests, which `remaining_days` does not deduct.
    requested_days: Decimal

    @property
    def total_days(self) -> Decimal:
        return self.carried_days + self.entitled_days + self.adjusted_days

    @property
    def remaining_days(self) -> Decimal:
        return self.total_days - self.taken_days - self.planned_days


@dataclass(frozen=True)
class LeaveBalances:
    """A balance is None where all of its figures are 0, as for hourly staff."""

    vacation: LeaveBalance | None
    holiday_leave: LeaveBalance | None


class DayState(StrEnum):
    EARLIER_YEAR = auto()
    TAKEN = auto()
    PLANNED = auto()
    REQUESTED = auto()


@dataclass(frozen=True)
class LeaveHistory:
    """Everything from which an employee's balances are calculated."""

    employee: Employee
    calendar: WorkCalendar
    adjustments: Sequence[LeaveAdjustment]
    absences: Sequence[AbsencePeriod]

    def calculate_balances(self, year: int, as_of: date) -> LeaveBalances:
        return LeaveBalances(
            vacation=self.calculate_balance(LeaveAccount.VACATION, year, as_of),
            holiday_leave=self.calculate_balance(LeaveAccount.HOLIDAY_LEAVE, year, as_of),
        )

    def calculate_balance(
        self, account: LeaveAccount, year: int, as_of: date
    ) -> LeaveBalance | None:
        """Return the figures of `year`. Leave through `as_of` is taken, later leave is planned."""
        first_year, opening_days = _get_opening(self.employee, self.adjustments, account, year)
        usage = self._sum_usage(account, range(first_year, year + 1), as_of)
        earlier_days = sum(
            calculate_entitlement(self.employee, self.calendar, account, earlier_year)
            + self._sum_corrections(account, earlier_year)
            for earlier_year in range(first_year, year)
        )
        figures = {
            "carried_days": opening_days + earlier_days - usage[DayState.EARLIER_YEAR],
            "entitled_days": calculate_entitlement(self.employee, self.calendar, account, year),
            "adjusted_days": self._sum_corrections(account, year),
            "taken_days": usage[DayState.TAKEN],
            "planned_days": usage[DayState.PLANNED],
            "requested_days": usage[DayState.REQUESTED],
        }
        if not any(figures.values()):
            return None
        return LeaveBalance(year, **{name: round_days(days) for name, days in figures.items()})

    def _sum_corrections(self, account: LeaveAccount, year: int) -> Fraction:
        key = (LeaveAdjustmentKind.CORRECTION, account, year)
        return Fraction(
            sum(
                item.days
                for item in self.adjustments
                if (item.kind, item.account, item.year) == key
            )
        )

    def _sum_usage(
        self, account: LeaveAccount, years: range, as_of: date
    ) -> dict[DayState, Fraction]:
        half_day_counts = dict.fromkeys(DayState, 0)
        kind = AbsenceKind(account)
        incapacity_days = collect_incapacity_days(self.absences)
        for leave in (absence for absence in self.absences if absence.kind is kind):
            contracts_by_day = find_leave_days(self.employee, self.calendar, leave, incapacity_days)
            half_day_count = 2 if leave.fraction == 1 else 1
            for day, contract in contracts_by_day.items():
                state = _get_day_state(leave, day, years, as_of)
                if state and contract.pay_type is PayType.MONTHLY:
                    half_day_counts[state] += half_day_count
        return {state: Fraction(count, 2) for state, count in half_day_counts.items()}


def calculate_leave_balances(
    employees: Sequence[Employee], calendar: WorkCalendar, day: date
) -> dict[UUID, LeaveBalances]:
    """Return the balances of the year of `day` by employee id, in two queries."""
    return {
        history.employee.id: history.calculate_balances(day.year, day)
        for history in load_leave_histories(employees, calendar, day.year)
    }


def load_leave_histories(
    employees: Sequence[Employee], calendar: WorkCalendar, year: int
) -> list[LeaveHistory]:
    """Load what the balances of `year` need, and at least the absences of the year before."""
    adjustments: dict[UUID, list[LeaveAdjustment]] = {employee.id: [] for employee in employees}
    for adjustment in session.scalars(ADJUSTMENTS_STATEMENT, {"employee_ids": list(adjustments)}):
        adjustments[adjustment.employee_id].append(adjustment)
    opening_years = [
        _get_opening(employee, adjustments[employee.id], account, year)[0]
        for employee in employees
        for account in LeaveAccount
    ]
    first_day = date(min([year - 1, *opening_years]), 1, 1)
    absences = load_absence_periods(
        adjustments.keys(), first_day, date(year, 12, 31), include_tentative=True
    )
    return [
        LeaveHistory(employee, calendar, adjustments[employee.id], absences[employee.id])
        for employee in employees
    ]


def _get_day_state(leave: AbsencePeriod, day: date, years: range, as_of: date) -> DayState | None:
    """Return None for a day that does not affect the balance of the last of `years`."""
    if day.year != years[-1]:
        return DayState.EARLIER_YEAR if day.year in years and not leave.is_tentative else None
    if leave.is_tentative:
        return DayState.REQUESTED
    return DayState.TAKEN if day <= as_of else DayState.PLANNED


def _get_opening(
    employee: Employee, adjustments: Sequence[LeaveAdjustment], account: LeaveAccount, year: int
) -> tuple[int, Fraction]:
    """Return the year from which the balance of `year` is counted, and the days it starts with."""
    openings = [
        (item.year, Fraction(item.days))
        for item in adjustments
        if item.kind is LeaveAdjustmentKind.OPENING
        and item.account is account
        and item.year <= year
    ]
    # Leave from before the entity existed is not on record, so those years carry nothing over.
    entity_year = get_local_date(employee.membership.entity.created_at).year
    return max(openings, default=(min(entity_year, year), Fraction(0)))
