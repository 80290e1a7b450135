import pytest

from tests.support.api import get_items
from tests.support.balances import change_contract
from tests.support.timekeeping import create_entry, get_week, parse_local_time, submit_week

WEEK_9_WORKDAYS = [f"2027-03-0{day}" for day in range(1, 6)]


def list_warning_codes(client, week):
    return [warning["code"] for warning in get_week(client, week)["warnings"]]


def test_week_without_entries_has_target(company):
    client = company.create_member(workload_pct=80)

    [week] = get_items(client.get("/weeks", week="2027-W10"))

    assert week["target_minutes"] == 2016


def test_last_workday_takes_rounding_remainder(company):
    days = get_week(company.create_member(workload_pct=80), "2027-W10")["days"]

    assert [day["target_minutes"] for day in days] == [403, 403, 403, 403, 404, 0, 0]


def test_hospitality_shares_target_among_seven_days(create_company):
    days = get_week(create_company(industry="hospitality").employee, "2027-W10")["days"]

    assert [day["target_minutes"] for day in days] == [360] * 7


def test_overtime_is_worked_minus_target(company):
    client = company.create_member(workload_pct=80)
    for day in WEEK_9_WORKDAYS:
        create_entry(client, day, "08:00", "16:06", pause_min=30)

    assert get_week(client, "2027-W09")["overtime_minutes"] == 264


def test_days_before_start_date_are_credited(company):
    client = company.create_member(start_date="2027-03-03")
    for day in WEEK_9_WORKDAYS[2:]:
        create_entry(client, day, "08:00", "16:24")

    week = get_week(client, "2027-W09")

    assert week["target_minutes"] == 2520
    assert (week["credited_minutes"], week["overtime_minutes"]) == (1008, 0)


def test_entry_before_start_date_cancels_credit(company):
    client = company.create_member(start_date="2027-03-03")
    create_entry(client, "2027-03-01")

    assert get_week(client, "2027-W09")["credited_minutes"] == 0


def test_balance_starts_on_day_of_first_entry(company):
    client = company.create_member(start_date="2019-05-01")
    for day in WEEK_9_WORKDAYS[2:]:
        create_entry(client, day, "08:00", "16:24")

    week = get_week(client, "2027-W09")

    assert (week["balance_minutes"], week["balance_start_date"]) == (0, "2027-03-03")


def test_balance_counts_week_without_entries(company):
    create_entry(company.employee, "2027-02-26", "08:00", "17:24")

    assert get_week(company.employee, "2027-W10")["balance_minutes"] == 60 - 2520


def test_balance_ignores_deficit_of_open_current_week(company):
    create_entry(company.employee, "2027-03-08")

    assert get_week(company.employee, "2027-W10")["balance_minutes"] == 0


def test_balance_counts_submitted_current_week(company):
    create_entry(company.employee, "2027-03-08")
    submit_week(company.employee, "2027-W10")

    assert get_week(company.employee, "2027-W10")["balance_minutes"] == 240 - 2520


def test_hourly_employee_has_no_overtime(company):
    client = company.create_member(pay_type="hourly")
    create_entry(client, "2027-03-01")

    week = get_week(client, "2027-W09")

    assert (week["target_minutes"], week["overtime_minutes"]) == (0, 0)


@pytest.mark.parametrize(
    ("times", "week", "expected_hours"),
    [
        (("2026-10-24", "22:00", "04:00"), "2026-W43", 7),
        (("2027-03-27", "22:00", "04:00"), "2027-W12", 5),
        (("2027-01-31", "17:30", "01:30"), "2027-W04", 8),
        (("2027-01-31", "17:30", "01:30"), "2027-W05", 0),
        (("2027-01-01", "08:00", "12:00"), "2026-W53", 4),
        (("2025-12-29", "08:00", "12:00"), "2026-W01", 4),
    ],
)
def test_entry_counts_elapsed_time_in_week_of_its_start(
    company, clock, times, week, expected_hours
):
    clock.move_to(parse_local_time("2027-04-01 12:00"))
    client = company.create_member(start_date="2025-01-01")

    create_entry(client, *times)

    assert get_week(client, week)["worked_minutes"] == expected_hours * 60


@pytest.mark.parametrize(
    ("last_end", "expected_codes"), [("18:00", []), ("18:01", ["weekly_maximum_exceeded"])]
)
def test_weekly_maximum_warning(company, last_end, expected_codes):
    for day, end in zip(WEEK_9_WORKDAYS, ["18:00"] * 4 + [last_end], strict=True):
        create_entry(company.employee, day, "08:00", end, pause_min=60)

    assert list_warning_codes(company.employee, "2027-W09") == expected_codes


def test_sunday_entry_adds_rest_warning_to_next_week(company):
    create_entry(company.employee, "2027-03-08", "07:00", "11:00")
    create_entry(company.employee, "2027-03-07", "19:00", "23:00")

    assert list_warning_codes(company.employee, "2027-W10") == ["rest_below_minimum"]


def test_workload_change_leaves_earlier_week_unchanged(company):
    client = company.create_member(workload_pct=60)

    change_contract(company.admin, client, "2027-03-01", workload_pct=80)

    targets = [get_week(client, week)["target_minutes"] for week in ("2027-W08", "2027-W09")]
    assert targets == [1512, 2016]


@pytest.mark.parametrize("week", ["2026-W43", "2027-W12"])
def test_daylight_saving_change_leaves_target_unchanged(company, week):
    assert get_week(company.create_member(start_date="2025-01-01"), week)["target_minutes"] == 2520


def test_week_reports_night_and_sunday_minutes(company):
    create_entry(company.employee, "2027-03-07", "20:00", "00:30")

    week = get_week(company.employee, "2027-W09")

    assert (week["night_minutes"], week["sunday_minutes"]) == (90, 180)
