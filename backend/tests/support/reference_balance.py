"""A plain recomputation of overtime and balance, which shares no calculation with the server."""

import math
from dataclasses import dataclass, field
from datetime import date, timedelta
from fractions import Fraction

from rappo.core.dates import get_today, get_week_start, list_dates, list_week_dates

HOLIDAYS = {date(2026, 12, 25), date(2027, 1, 1), date(2027, 3, 26), date(2027, 3, 29)}


def round_week(exact_minutes):
    minutes = {day: math.floor(value) for day, value in exact_minutes.items() if value}
    if minutes:
        total = math.floor(sum(exact_minutes.values()) + Fraction(1, 2))
        minutes[max(minutes)] += total - sum(minutes.values())
    return minutes


@dataclass
class ReferenceBalance:
    """An employee in Zurich with 42 h from Monday to Friday."""

    workloads: dict = field(default_factory=lambda: {date.min: 100})
    # `(day, worked_minutes)` by entry id.
    entries: dict = field(default_factory=dict)
    unfit_pct_by_day: dict = field(default_factory=dict)
    # `(day, minutes)` pairs.
    adjustments: list = field(default_factory=list)
    opening_date: date | None = None
    submitted_weeks: set = field(default_factory=set)
    frozen_overtime: dict = field(default_factory=dict)

    def calculate_daily_overtime(self, monday):
        if monday in self.frozen_overtime:
            return self.frozen_overtime[monday]
        dates = list_week_dates(monday)
        targets = round_week({day: self._calculate_share(day) for day in dates})
        credited = round_week({day: self._calculate_credit(day) for day in dates})
        return {
            day: self._sum_work(day) + credited.get(day, 0) - targets.get(day, 0) for day in dates
        }

    def calculate_balance(self, last_day):
        minutes = sum(value for day, value in self.adjustments if day <= last_day)
        start_date = self.opening_date or min(self.entries.values(), default=[None])[0]
        if start_date is None:
            return minutes
        current_monday = get_week_start(get_today())
        for monday in list_dates(get_week_start(start_date), current_monday)[::7]:
            overtime = self.calculate_daily_overtime(monday)
            week_minutes = sum(overtime[day] for day in overtime if start_date <= day <= last_day)
            is_final = monday in self.submitted_weeks or monday in self.frozen_overtime
            is_past = min(last_day, monday + timedelta(days=6)) < get_today()
            if is_final or is_past or week_minutes > 0:
                minutes += week_minutes
        return minutes

    def _calculate_share(self, day):
        workload_pct = self.workloads[max(start for start in self.workloads if start <= day)]
        return Fraction(42 * 60 * workload_pct, 100 * 5) if day.weekday() < 5 else 0

    def _sum_work(self, day):
        return sum(minutes for entry_day, minutes in self.entries.values() if entry_day == day)

    def _calculate_credit(self, day):
        share = self._calculate_share(day)
        if day in HOLIDAYS:
            return share
        unfit_minutes = share * Fraction(self.unfit_pct_by_day.get(day, 0), 100)
        excess_minutes = max(0, self._sum_work(day) - (share - unfit_minutes))
        return max(0, unfit_minutes - excess_minutes)
