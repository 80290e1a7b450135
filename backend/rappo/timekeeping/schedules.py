"""Builds the schedule of a week from an employee's contracts and the entity's calendar."""

from collections.abc import Sequence
from datetime import date

from rappo.absences.kinds import AbsencePeriod
from rappo.core.dates import list_week_dates
from rappo.employees.models import Employee, PayType
from rappo.employees.work_calendar import WorkCalendar
from rappo.timekeeping.calculations.schedule import (
    NO_SHARE,
    DaySchedule,
    WeekSchedule,
    calculate_share,
)


def is_employed_in_week(employee: Employee, week_start: date) -> bool:
    return any(employee.find_contract(day) for day in list_week_dates(week_start))


def build_week_schedule(
    calendar: WorkCalendar, employee: Employee, week_start: date, absences: Sequence[AbsencePeriod]
) -> WeekSchedule:
    dates = list_week_dates(week_start)
    last_contract = employee.get_nearest_contract(dates[-1])
    if first_employed_day := next(filter(employee.find_contract, dates), None):
        days = [_build_day_schedule(calendar, employee, day, first_employed_day) for day in dates]
    else:
        days = [DaySchedule(day, last_contract.pay_type is PayType.HOURLY) for day in dates]
    week_absences = [
        period
        for period in absences
        if period.first_day <= dates[-1] and period.last_day >= dates[0]
    ]
    return WeekSchedule(days, week_absences, last_contract.max_weekly_hours * 60)


def _build_day_schedule(
    calendar: WorkCalendar, employee: Employee, day: date, first_employed_day: date
) -> DaySchedule:
    contract = employee.get_nearest_contract(max(day, first_employed_day))
    is_hourly = contract.pay_type is PayType.HOURLY
    is_workday = day.isoweekday() in contract.workdays
    share = NO_SHARE
    if is_workday and not is_hourly:
        weekly_hours = calendar.get_weekly_hours(contract, day)
        share = calculate_share(weekly_hours, contract.workload_pct, len(contract.workdays))
    return DaySchedule(
        day,
        is_hourly,
        is_workday,
        share,
        is_holiday=is_workday and calendar.is_holiday(employee, day),
        is_before_employment=day < first_employed_day,
        is_after_employment=day > (contract.valid_until or day),
    )
