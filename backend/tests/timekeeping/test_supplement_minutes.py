import pytest

from rappo.timekeeping.calculations.intervals import Shift
from rappo.timekeeping.calculations.supplement_minutes import (
    count_night_minutes,
    count_sunday_minutes,
)
from tests.support.timekeeping import build_shift

TUESDAY, SATURDAY, SUNDAY, SATURDAY_BEFORE_SUMMER_TIME = 2, 6, 7, 27


@pytest.mark.parametrize(
    ("pause_times", "expected_minutes"), [(("21:00", "21:30"), 120), (("23:00", "23:30"), 90)]
)
def test_night_minutes_exclude_pauses(pause_times, expected_minutes):
    interval = build_shift(TUESDAY, "18:00", "01:00")
    shift = Shift(interval.start, interval.end, [build_shift(TUESDAY, *pause_times)])

    assert count_night_minutes(shift) == expected_minutes


@pytest.mark.parametrize(
    ("times", "expected_minutes"),
    [
        ((TUESDAY, "06:00", "23:00"), 0),
        ((TUESDAY, "05:00", "23:30"), 90),
        ((SATURDAY_BEFORE_SUMMER_TIME, "22:00", "07:00"), 360),
    ],
)
def test_night_lasts_from_23_to_6(times, expected_minutes):
    assert count_night_minutes(build_shift(*times)) == expected_minutes


@pytest.mark.parametrize(
    ("times", "expected_minutes"),
    [
        ((SATURDAY, "18:00", "23:00"), 0),
        ((SATURDAY, "18:00", "23:45"), 45),
        ((SUNDAY, "17:30", "01:30"), 330),
    ],
)
def test_sunday_lasts_from_saturday_23_to_sunday_23(times, expected_minutes):
    assert count_sunday_minutes(build_shift(*times)) == expected_minutes
