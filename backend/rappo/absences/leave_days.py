"""The days that leave uses, and the days to which an employee is entitled."""

from calendar import isleap
from collections.abc import Iterator, Sequence
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from fractions import Fraction

from rappo.absences.kinds import INCAPACITY_KINDS, AbsencePeriod
from rappo.absences.models import LeaveAccount
from rappo.core.dates import ONE_DAY, list_dates
from rappo.employees.models import Employee, EmploymentContract, HolidayRule, PayType
from rappo.employees.work_calendar import WorkCalendar

YEARLY_HOLIDAY_LEAVE_DAYS = 6


def round_days(days: Fraction | int) -> Decimal:
    return (Decimal(days.numerator) / days.denominator).quantize(Decimal("0.01"), ROUND_HALF_UP)


def collect_incapacity_days(absences: Sequence[AbsencePeriod]) -> set[date]:
    """Return the days on which an illness or accident makes the employee fully unfit."""
    return {
        day
        for absence in absences
        if absence.kind in INCAPACITY_KINDS and absence.fraction == 1 and not absence.is_tentative
        for day in list_dates(absence.first_day, absence.last_day)
    }


def find_leave_days(
    employee: Employee, calendar: WorkCalendar, leave: AbsencePeriod, incapacity_days: set[date]
) -> dict[date, EmploymentContract]:
    """Return the contract of each workday of `leave`, except holidays and `incapacity_days`."""
    holidays = calendar.find_holiday_dates(employee, leave.first_day, leave.last_day)
    return {
        day: contract
        for contract, *day_range in _split_by_contract(employee, leave.first_day, leave.last_day)
        for day in list_dates(*day_range)
        if day.isoweekday() in contract.workdays
        and day not in incapacity_days
        and day not in holidays
    }


def count_leave_days(
    employee: Employee,
    calendar: WorkCalendar,
    leave_periods: Sequence[AbsencePeriod],
    absences: Sequence[AbsencePeriod],
) -> Decimal:
    incapacity_days = collect_incapacity_days(absences)
    return round_days(
        sum(
            leave.fraction * len(find_leave_days(employee, calendar, leave, incapacity_days))
            for leave in leave_periods
        )
    )


def calculate_entitlement(
    employee: Employee, calendar: WorkCalendar, account: LeaveAccount, year: int
) -> Fraction:
    """Return the days that the contracts of `year` earn, pro rata by calendar day."""
    periods = _split_by_contract(employee, date(year, 1, 1), date(year, 12, 31))
    weighted_days = sum(
        _get_yearly_entitlement(contract, calendar, account) * ((last_day - first_day).days + 1)
        for contract, first_day, last_day in periods
    )
    return Fraction(weighted_days, 366 if isleap(year) else 365)


def _get_yearly_entitlement(
    contract: EmploymentContract, calendar: WorkCalendar, account: LeaveAccount
) -> Fraction:
    if contract.pay_type is PayType.HOURLY:
        return Fraction(0)
    if account is LeaveAccount.VACATION:
        return Fraction(contract.vacation_weeks) * len(contract.workdays)
    has_holiday_leave = calendar.get_holiday_rule(contract) is HolidayRule.LEAVE_DAYS
    return Fraction(YEARLY_HOLIDAY_LEAVE_DAYS if has_holiday_leave else 0)


def _split_by_contract(
    employee: Employee, first_day: date, last_day: date
) -> Iterator[tuple[EmploymentContract, date, date]]:
    """Yield each contract in force within the range, with its first and last day there."""
    for contract in reversed(employee.contracts):
        contract_start = max(contract.valid_from, first_day)
        contract_end = min(contract.valid_until or last_day, last_day)
        if contract_start <= contract_end:
            yield contract, contract_start, contract_end
        last_day = min(last_day, contract.valid_from - ONE_DAY)
