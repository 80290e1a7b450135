"""An entity's holidays and seasons, loaded once for any number of employees and days."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, Text, bindparam, cast, func, select

from rappo.core.database import session
from rappo.core.dates import get_week_start, list_dates
from rappo.core.records import EntityRecord
from rappo.core.translations import Language
from rappo.employees.holiday_calendar import Override, list_holidays
from rappo.employees.models import (
    Employee,
    EmploymentContract,
    HolidayOverride,
    HolidayRule,
    Season,
    WorkingTimeModel,
)
from rappo.entities.models import Entity, Location


@dataclass(frozen=True)
class SeasonHours:
    first_day: date
    last_day: date
    weekly_hours: Decimal


@dataclass(frozen=True)
class WorkCalendar:
    entity_canton: str
    cantons_by_location_id: dict[UUID, str]
    holiday_rules_by_model_id: dict[UUID, HolidayRule]
    seasons_by_model_id: dict[UUID, list[SeasonHours]]
    holiday_overrides: list[Override]
    _holiday_names: dict[tuple[str, int, Language], dict[date, str]] = field(default_factory=dict)

    def get_holiday_rule(self, contract: EmploymentContract) -> HolidayRule:
        return self.holiday_rules_by_model_id[contract.working_time_model_id]

    def get_weekly_hours(self, contract: EmploymentContract, day: date) -> Decimal:
        """Return the full-time weekly hours on `day`: the season's, or else the contract's."""
        for season in self.seasons_by_model_id.get(contract.working_time_model_id, ()):
            if season.first_day <= day <= season.last_day:
                return season.weekly_hours
        return contract.weekly_hours

    def is_holiday(self, employee: Employee, day: date) -> bool:
        return self.get_holiday_name(employee, day, Language.EN) is not None

    def find_holiday_dates(self, employee: Employee, first_day: date, last_day: date) -> set[date]:
        mondays = list_dates(get_week_start(first_day), last_day)[::7]
        return {
            day
            for canton in {self.get_canton(employee, monday) for monday in mondays}
            for year in range(first_day.year, last_day.year + 1)
            for day in self._get_holiday_names(canton, year, Language.EN)
            if first_day <= day <= last_day and self.is_holiday(employee, day)
        }

    def get_holiday_name(self, employee: Employee, day: date, language: Language) -> str | None:
        """Return None on an ordinary day, and on every day under `HolidayRule.LEAVE_DAYS`."""
        name = self._get_holiday_names(self.get_canton(employee, day), day.year, language).get(day)
        if name is None:
            return None
        holiday_rule = self.get_holiday_rule(employee.get_nearest_contract(day))
        return name if holiday_rule is HolidayRule.CANTONAL else None

    def get_canton(self, employee: Employee, day: date) -> str:
        for period in employee.earlier_locations:
            if day < date.fromisoformat(period["move_date"]):
                return self._get_location_canton(list(map(UUID, period["location_ids"])))
        return self._get_location_canton(employee.membership.location_ids)

    def _get_location_canton(self, location_ids: Sequence[UUID]) -> str:
        """Return the canton of the first location, or else the entity's."""
        if location_ids:
            return self.cantons_by_location_id.get(location_ids[0], self.entity_canton)
        return self.entity_canton

    def _get_holiday_names(self, canton: str, year: int, language: Language) -> dict[date, str]:
        key = (canton, year, language)
        if key not in self._holiday_names:
            self._holiday_names[key] = {
                holiday.day: holiday.name
                for holiday in list_holidays(canton, year, self.holiday_overrides, language)
                if holiday.is_observed
            }
        return self._holiday_names[key]


def _select_json_rows(model: type[EntityRecord], *columns: Any) -> ScalarSelect[Any]:
    rows = func.coalesce(func.json_agg(func.json_build_array(*columns)), func.json_build_array())
    return select(rows).where(model.entity_id == bindparam("entity_id")).scalar_subquery()


# Every calculation of a target needs these four small tables, so they share one round trip.
CALENDAR_STATEMENT = select(
    _select_json_rows(Location, Location.id, Location.canton),
    _select_json_rows(WorkingTimeModel, WorkingTimeModel.id, WorkingTimeModel.holiday_rule),
    _select_json_rows(
        Season,
        Season.working_time_model_id,
        Season.first_day,
        Season.last_day,
        cast(Season.weekly_hours, Text),
    ),
    _select_json_rows(
        HolidayOverride,
        HolidayOverride.canton,
        HolidayOverride.day,
        HolidayOverride.name,
        HolidayOverride.is_observed,
        HolidayOverride.is_yearly,
    ),
)


def load_work_calendar(entity: Entity) -> WorkCalendar:
    locations, models, seasons, overrides = session.execute(
        CALENDAR_STATEMENT, {"entity_id": entity.id}
    ).one()
    seasons_by_model_id = defaultdict(list)
    for model_id, first_day, last_day, hours in seasons:
        seasons_by_model_id[UUID(model_id)].append(
            SeasonHours(date.fromisoformat(first_day), date.fromisoformat(last_day), Decimal(hours))
        )
    return WorkCalendar(
        entity_canton=entity.canton,
        cantons_by_location_id={UUID(id): canton for id, canton in locations if canton},
        holiday_rules_by_model_id={UUID(id): HolidayRule(rule) for id, rule in models},
        seasons_by_model_id=seasons_by_model_id,
        holiday_overrides=[
            Override(canton, date.fromisoformat(day), name, is_observed, is_yearly)
            for canton, day, name, is_observed, is_yearly in overrides
        ],
    )
