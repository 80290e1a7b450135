import pytest

from rappo.timekeeping.calculations.legal_limits import find_daily_warnings
from tests.support.timekeeping import build_shift


@pytest.mark.parametrize(
    ("shifts", "expected_codes"),
    [
        ([(1, "08:00", "13:30")], []),
        ([(1, "08:00", "13:31")], ["pause_below_minimum"]),
        ([(1, "08:00", "15:15", 15)], []),
        ([(1, "08:00", "15:16", 15)], ["pause_below_minimum"]),
        ([(1, "08:00", "17:30", 30)], []),
        ([(1, "08:00", "17:31", 30)], ["pause_below_minimum"]),
        ([(1, "10:00", "14:00"), (1, "17:00", "22:30")], []),
        ([(1, "19:00", "23:00"), (2, "10:00", "12:00")], []),
        ([(1, "19:00", "23:00"), (2, "09:59", "12:00")], ["rest_below_minimum"]),
        ([(1, "18:00", "23:45"), (2, "00:15", "02:00")], []),
        (
            [(1, "18:00", "23:45"), (2, "00:15", "02:00"), (2, "09:00", "12:00")],
            ["rest_below_minimum"],
        ),
        ([(1, "07:00", "11:00"), (1, "18:00", "21:00")], []),
        ([(1, "07:00", "11:00"), (1, "18:00", "22:00")], ["daily_span_exceeded"]),
        ([(1, "23:00", "23:00"), (2, "07:00", "11:00")], []),
    ],
)
def test_find_daily_warnings(shifts, expected_codes):
    warnings = find_daily_warnings([build_shift(*shift) for shift in shifts])

    assert [warning.code for warning in warnings] == expected_codes
