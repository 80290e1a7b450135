"""The working-time model with which an entity of each industry starts."""

from dataclasses import dataclass
from decimal import Decimal

from rappo.employees.models import HolidayRule
from rappo.entities.models import Industry


@dataclass(frozen=True)
class WorkingTimePreset:
    weekly_hours: Decimal
    max_weekly_hours: int
    workdays: list[int]
    vacation_weeks: Decimal
    holiday_rule: HolidayRule


SERVICES_PRESET = WorkingTimePreset(
    weekly_hours=Decimal(42),
    max_weekly_hours=45,
    workdays=[1, 2, 3, 4, 5],
    vacation_weeks=Decimal(4),
    holiday_rule=HolidayRule.CANTONAL,
)
PRESETS = {
    Industry.SERVICES: SERVICES_PRESET,
    Industry.OTHER: SERVICES_PRESET,
    Industry.HOSPITALITY: WorkingTimePreset(
        weekly_hours=Decimal(42),
        max_weekly_hours=50,
        workdays=[1, 2, 3, 4, 5, 6, 7],
        vacation_weeks=Decimal(5),
        holiday_rule=HolidayRule.LEAVE_DAYS,
    ),
    Industry.CONSTRUCTION: WorkingTimePreset(
        weekly_hours=Decimal("40.5"),
        max_weekly_hours=50,
        workdays=[1, 2, 3, 4, 5],
        vacation_weeks=Decimal(5),
        holiday_rule=HolidayRule.CANTONAL,
    ),
}
