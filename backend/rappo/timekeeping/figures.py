"""Figures of a week, from the employee's contracts and the week's stored totals."""

from datetime import date
from fractions import Fraction

from rappo.core.dates import list_week_dates
from rappo.employees.models import Employee, EmploymentContract, PayType
from rappo.timekeeping.calculations.week_figures import (
    DaySchedule,
    WeekFigures,
    WeekSchedule,
    calculate_week_figures,
)
from rappo.timekeeping.models import Week


def get_week_figures(week: Week) -> WeekFigures:
    if week.approved_figures:
        return WeekFigures(**week.approved_figures)
    schedule = _build_week_schedule(week.employee, week.start_date)
    return calculate_week_figures(schedule, week.daily_worked_minutes)


def list_employed_dates(employee: Employee, week_start: date) -> list[date]:
    return [day for day in list_week_dates(week_start) if employee.find_contract(day)]


def _build_week_schedule(employee: Employee, week_start: date) -> WeekSchedule:
    dates = list_week_dates(week_start)
    employed_dates = list_employed_dates(employee, week_start)
    return WeekSchedule(
        days=[_build_day_schedule(employee, day, employed_dates) for day in dates],
        max_weekly_minutes=employee.get_nearest_contract(dates[-1]).max_weekly_hours * 60,
    )


def _build_day_schedule(employee: Employee, day: date, employed_dates: list[date]) -> DaySchedule:
    if not employed_dates:
        return DaySchedule()
    contract = employee.get_nearest_contract(max(day, employed_dates[0]))
    return DaySchedule(
        share=_calculate_share(contract, day),
        is_hourly=contract.pay_type is PayType.HOURLY,
        is_before_employment=day < employed_dates[0],
        is_after_employment=day > employed_dates[0] and day not in employed_dates,
    )


def _calculate_share(contract: EmploymentContract, day: date) -> Fraction:
    if contract.pay_type is PayType.HOURLY or day.isoweekday() not in contract.workdays:
        return Fraction(0)
    weekly_minutes = Fraction(contract.weekly_hours) * 60 * contract.workload_pct / 100
    return weekly_minutes / len(contract.workdays)
