import pytest

from tests.support.absences import create_approved_leave, create_leave_request, create_report
from tests.support.api import get_body
from tests.support.balances import get_credited_minutes_by_kind, get_month_path
from tests.support.timekeeping import (
    approve_week,
    create_entry,
    get_week,
    get_week_path,
    parse_local_time,
)

WEEK = "2027-W09"
MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, _, SUNDAY = (f"2027-03-0{day}" for day in range(1, 8))


def get_credits(client, week=WEEK):
    return get_credited_minutes_by_kind(get_week(client, week))


def test_week_of_illness_credits_exact_target(company):
    client = company.create_member(workload_pct=80)
    create_report(client, MONDAY, SUNDAY)

    week = get_week(client, WEEK)

    assert (week["credited_minutes"], week["overtime_minutes"]) == (2016, 0)


def test_work_beyond_fit_part_reduces_credit(company):
    client = company.create_member(workload_pct=80)
    create_report(client, MONDAY, MONDAY, unfit_pct=50)
    create_entry(client, MONDAY, "08:00", "13:00")

    assert get_credits(client) == {"illness": 103}


def test_fit_part_is_summed_over_days_of_report(create_company):
    client = create_company(industry="hospitality").employee
    create_report(client, MONDAY, SUNDAY, unfit_pct=50)
    for day in (MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY):
        create_entry(client, day, "08:00", "12:12")

    assert get_week(client, WEEK)["overtime_minutes"] == 0


def test_work_before_falling_ill_is_deducted_on_its_own_day(company):
    create_entry(company.employee, MONDAY, "08:00", "11:00")
    create_report(company.employee, MONDAY, TUESDAY)

    days = get_week(company.employee, WEEK)["days"]

    assert [day["credited_minutes"] for day in days[:2]] == [504 - 180, 504]


def test_credit_of_report_is_never_negative(company):
    create_report(company.employee, MONDAY, MONDAY, unfit_pct=50)
    create_entry(company.employee, MONDAY, "08:00", "18:00")

    assert get_week(company.employee, WEEK)["credited_minutes"] == 0


def test_open_report_credits_up_to_today(company):
    create_report(company.employee, "2027-03-08")

    assert get_credits(company.employee, "2027-W10") == {"illness": 4 * 504}


def test_report_of_other_type_credits_nothing(company):
    create_report(company.employee, MONDAY, MONDAY, type="other")

    assert get_credits(company.employee) == {"other_report": 0}


def test_overlapping_reports_credit_day_at_most_once(company):
    create_report(company.employee, "2027-02-26", MONDAY, unfit_pct=75)
    create_report(company.employee, MONDAY, MONDAY, type="accident", unfit_pct=50)

    assert get_credits(company.employee) == {"illness": 378, "accident": 126}


def test_good_friday_week_with_vacation_has_no_overtime(company, clock):
    client = company.employee
    create_approved_leave(company.admin, client, "2027-03-24", "2027-03-26")
    clock.move_to(parse_local_time("2027-03-24 12:00"))
    for day in ("2027-03-22", "2027-03-23"):
        create_entry(client, day, "08:00", "16:24")

    week = get_week(client, "2027-W12")

    assert get_credited_minutes_by_kind(week) == {"vacation": 1008, "public_holiday": 504}
    assert week["overtime_minutes"] == 0


def test_full_incapacity_replaces_vacation(company):
    create_approved_leave(company.admin, company.employee, MONDAY, FRIDAY)
    create_report(company.employee, THURSDAY, FRIDAY)

    assert get_credits(company.employee) == {"vacation": 3 * 504, "illness": 2 * 504}


def test_half_day_of_leave_credits_half_share(company):
    create_approved_leave(company.admin, company.employee, MONDAY, is_first_day_half=True)

    assert get_credits(company.employee) == {"vacation": 252}


def test_compensation_credits_nothing(company):
    create_approved_leave(company.admin, company.employee, MONDAY, type="compensation")

    assert get_credits(company.employee) == {"compensation": 0}


def test_pending_leave_credits_nothing(company):
    create_leave_request(company.employee, MONDAY)

    assert get_credits(company.employee) == {}


def test_days_after_end_date_are_credited(company):
    path = f"/employees/{company.employee.employee_id}/remove"
    get_body(company.admin.post(path, end_date="2027-03-18"))

    assert get_credits(company.employee, "2027-W11") == {"outside_employment": 504}


def test_hourly_employee_has_absences_in_days(company):
    client = company.create_member(pay_type="hourly")
    create_report(client, WEDNESDAY, SUNDAY, unfit_pct=50)

    assert get_week(client, WEEK)["credits"] == [{"kind": "illness", "days": "1.50", "minutes": 0}]


@pytest.mark.parametrize("is_approved", [False, True])
def test_manager_sees_illness_and_accident_only_as_absent(company, is_approved):
    create_report(company.employee, MONDAY, MONDAY)
    if is_approved:
        approve_week(company.admin, company.employee, WEEK)
    create_report(company.employee, TUESDAY, TUESDAY, type="accident")
    month_path = get_month_path(company.employee, "2027-03")
    week_paths = [get_week_path(company.employee, WEEK), f"/weeks?week={WEEK}"]

    for path in [*week_paths, month_path, f"{month_path}/statement"]:
        text = company.manager.get(path).text
        assert [kind for kind in ("absent", "illness", "accident") if kind in text] == ["absent"]


def test_trustee_sees_kind_in_week_that_manager_approved(company):
    create_report(company.employee, MONDAY, MONDAY)
    approve_week(company.manager, company.employee, WEEK)

    week = get_body(company.trustee.get(get_week_path(company.employee, WEEK)))

    assert get_credited_minutes_by_kind(week) == {"illness": 504}
