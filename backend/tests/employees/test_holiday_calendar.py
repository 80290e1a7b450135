from datetime import date

from rappo.core.translations import Language
from rappo.employees.holiday_calendar import Override, list_holidays


def build_override(day, *, is_observed, is_yearly=True, canton="ZH"):
    return Override(canton, date.fromisoformat(day), "Custom", is_observed, is_yearly)


def is_observed(day, *overrides, canton="ZH"):
    day = date.fromisoformat(day)
    holidays = list_holidays(canton, day.year, overrides, Language.EN)
    return any(holiday.day == day and holiday.is_observed for holiday in holidays)


def test_yearly_strike_follows_movable_holiday():
    assert not is_observed("2028-04-14", build_override("2027-03-26", is_observed=False))


def test_yearly_strike_leaves_earlier_years():
    assert is_observed("2026-04-03", build_override("2027-03-26", is_observed=False))


def test_strike_for_one_year_leaves_later_years():
    override = build_override("2027-03-26", is_observed=False, is_yearly=False)

    assert is_observed("2028-04-14", override)


def test_optional_holiday_counts_once_added():
    easter_monday = build_override("2027-03-29", is_observed=True, canton="ZG")

    assert not is_observed("2028-04-17", canton="ZG")
    assert is_observed("2028-04-17", easter_monday, canton="ZG")


def test_later_override_ends_yearly_holiday():
    overrides = [
        build_override("2029-12-24", is_observed=False),
        build_override("2027-12-24", is_observed=True),
    ]

    assert is_observed("2028-12-24", *overrides)
    assert not is_observed("2030-12-24", *overrides)


def test_override_applies_to_its_canton_only():
    assert is_observed("2027-03-26", build_override("2027-03-26", is_observed=False, canton="BE"))


def test_yearly_leap_day_skips_common_years():
    override = build_override("2028-02-29", is_observed=True)

    assert not is_observed("2029-02-28", override)
    assert is_observed("2032-02-29", override)
