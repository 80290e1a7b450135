"""Builds the schedule of a week from an employee's contracts and the entity's calendar."""

from collections.abc import Hashable
from datetime import date

from rappo.core.dates import list_week_dates
from rappo.employees.models import Employee, PayType
from rappo.employees.work_calendar import WorkCalendar
from rappo.timekeeping.calculations.schedule import (
    NO_SHARE,
    DaySchedule,
    WeekSchedule,
    calculate_share,
)
from rappo.timekeeping.calculations.weeks import get_week_end


class ScheduleCache:
    """Builds one schedule for all employees who work a whole week on the same terms."""

    def __init__(self, calendar: WorkCalendar) -> None:
        self._calendar = calendar
        self._schedules: dict[Hashable, WeekSchedule] = {}

    def get_schedule(self, employee: Employee, week_start: date) -> WeekSchedule:
        contract = employee.find_contract(get_week_end(week_start))
        if contract is None or contract.valid_from > week_start:
            return build_week_schedule(self._calendar, employee, week_start)
        key = (
            week_start,
            self._calendar.get_canton(employee, week_start),
            contract.working_time_model_id,
            contract.pay_type,
            contract.workload_pct,
            contract.weekly_hours,
            contract.max_weekly_hours,
            *contract.workdays,
        )
        if key not in self._schedules:
            self._schedules[key] = build_week_schedule(self._calendar, employee, week_start)
        return self._schedules[key]


def is_employed_in_week(employee: Employee, week_start: date) -> bool:
    return any(employee.find_contract(day) for day in list_week_dates(week_start))


def build_week_schedule(
    calendar: WorkCalendar, employee: Employee, week_start: date
) -> WeekSchedule:
    dates = list_week_dates(week_start)
    last_contract = employee.get_nearest_contract(dates[-1])
    if first_employed_day := next(filter(employee.find_contract, dates), None):
        days = [_build_day_schedule(calendar, employee, day, first_employed_day) for day in dates]
    else:
        days = [DaySchedule(day, last_contract.pay_type is PayType.HOURLY) for day in dates]
    return WeekSchedule(days, last_contract.max_weekly_hours * 60)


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
