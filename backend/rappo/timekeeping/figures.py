"""Figures of many weeks, from their stored totals and the employees' schedules."""

from collections.abc import Collection
from functools import cached_property
from uuid import UUID

from rappo.absences.kinds import AbsencePeriod
from rappo.absences.periods import load_absence_periods
from rappo.employees.work_calendar import WorkCalendar, load_work_calendar
from rappo.entities.models import Entity
from rappo.timekeeping.calculations.week_figures import (
    WeekFigures,
    calculate_week_figures,
    parse_week_figures,
)
from rappo.timekeeping.calculations.weeks import get_week_end
from rappo.timekeeping.models import Week
from rappo.timekeeping.queries import EmployeeDate, load_weeks
from rappo.timekeeping.schedules import ScheduleCache


class FigureCalculator:
    """Calculates figures of the weeks that start at `keys`, with at most three queries in all."""

    def __init__(self, entity: Entity, keys: Collection[EmployeeDate]) -> None:
        self._entity = entity
        self._keys = keys
        self._figures: dict[Week, WeekFigures] = {}

    @cached_property
    def weeks(self) -> dict[EmployeeDate, Week]:
        return load_weeks(self._keys)

    @cached_property
    def calendar(self) -> WorkCalendar:
        return load_work_calendar(self._entity)

    @cached_property
    def _schedules(self) -> ScheduleCache:
        return ScheduleCache(self.calendar)

    @cached_property
    def _absences(self) -> dict[UUID, list[AbsencePeriod]]:
        employee_ids = {employee.id for employee, _ in self._keys}
        week_starts = [week_start for _, week_start in self._keys]
        return load_absence_periods(employee_ids, min(week_starts), get_week_end(max(week_starts)))

    def get_figures(self, week: Week) -> WeekFigures:
        """Return the figures that count: the frozen ones if `week` is approved."""
        if week not in self._figures:
            frozen_values = week.approved_figures
            self._figures[week] = (
                parse_week_figures(frozen_values)
                if frozen_values
                else self._calculate_figures(week)
            )
        return self._figures[week]

    def find_changed_figures(self, week: Week) -> WeekFigures | None:
        """Return the figures that an approved week would have if reopened, where they differ."""
        if not week.approved_figures:
            return None
        figures = self._calculate_figures(week)
        return figures if figures.differs_from(self.get_figures(week)) else None

    def _calculate_figures(self, week: Week) -> WeekFigures:
        schedule = self._schedules.get_schedule(week.employee, week.start_date)
        absences = self._absences[week.employee_id]
        return calculate_week_figures(schedule, absences, week.daily_worked_minutes)
