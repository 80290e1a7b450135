"""The holidays of one canton and year, as pure functions."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from operator import attrgetter

import holidays

from rappo.core.translations import Language

PUBLIC_CATEGORIES = (holidays.PUBLIC,)
# An optional holiday is customary in the canton, and counts only once an admin has added it.
KNOWN_CATEGORIES = (holidays.PUBLIC, holidays.OPTIONAL)


@dataclass(frozen=True)
class Holiday:
    day: date
    name: str
    is_observed: bool
    is_custom: bool


@dataclass(frozen=True)
class Override:
    canton: str
    day: date
    name: str
    is_observed: bool
    is_yearly: bool


def list_holidays(
    canton: str, year: int, overrides: Iterable[Override], language: Language
) -> list[Holiday]:
    """List the known holidays, observed or not, and the custom ones.

    The override with the latest day wins, and on the same day the one for that year alone.
    """
    public_days = _get_holiday_names(canton, year, PUBLIC_CATEGORIES, Language.EN)
    known_names = _get_holiday_names(canton, year, KNOWN_CATEGORIES, language)
    holidays_by_day = {
        day: Holiday(day, name, is_observed=day in public_days, is_custom=False)
        for day, name in known_names.items()
    }
    for override in sorted(overrides, key=lambda item: (item.day, not item.is_yearly)):
        day = _find_occurrence(override, year) if override.canton == canton else None
        if day is None:
            continue
        if day in known_names:
            holiday = Holiday(day, known_names[day], override.is_observed, is_custom=False)
            holidays_by_day[day] = holiday
        elif override.is_observed:
            holidays_by_day[day] = Holiday(day, override.name, is_observed=True, is_custom=True)
        else:
            holidays_by_day.pop(day, None)
    return sorted(holidays_by_day.values(), key=attrgetter("day"))


def find_known_holiday_name(canton: str, day: date) -> str | None:
    return _get_holiday_names(canton, day.year, KNOWN_CATEGORIES, Language.EN).get(day)


def _find_occurrence(override: Override, year: int) -> date | None:
    """Return the day of `year` to which `override` applies. A movable holiday is found by name."""
    if override.day.year == year:
        return override.day
    if not override.is_yearly or override.day.year > year:
        return None
    known_names = _get_holiday_names(override.canton, year, KNOWN_CATEGORIES, Language.EN)
    if holiday_name := find_known_holiday_name(override.canton, override.day):
        return next((day for day, name in known_names.items() if name == holiday_name), None)
    try:
        day = override.day.replace(year=year)
    except ValueError:  # 29 February
        return None
    return None if day in known_names and not override.is_observed else day


@lru_cache(maxsize=2048)
def _get_holiday_names(
    canton: str, year: int, categories: tuple[str, ...], language: Language
) -> Mapping[date, str]:
    locale = "en_US" if language is Language.EN else language.value
    return dict(
        holidays.country_holidays(
            "CH", subdiv=canton, years=year, categories=categories, language=locale
        )
    )
