from datetime import timedelta

import pytest

from tests.support.accounts import post_account_deletion
from tests.support.api import get_body, get_items
from tests.support.employees import post_removal
from tests.support.timekeeping import approve_week, build_entry, post_clock_event


@pytest.fixture(autouse=True)
def _clock_in(company):
    get_body(post_clock_event(company.employee, "start", "2027-03-11 08:00"))


def list_leaver_entries(company):
    return get_items(company.admin.get("/running-leaver-entries"))


def list_leaver_names(company):
    return [entry["employee"]["name"] for entry in list_leaver_entries(company)]


def test_entry_of_employee_with_access_is_not_listed(company):
    post_removal(company.admin, company.employee, "2027-03-12")

    assert list_leaver_names(company) == []


def test_entry_is_listed_after_removal(company):
    post_removal(company.admin, company.employee)

    assert list_leaver_names(company) == ["Marta Silva"]


def test_entry_is_listed_once_end_date_has_passed(company, clock):
    post_removal(company.admin, company.employee, "2027-03-12")

    clock.shift(timedelta(days=2))

    assert list_leaver_names(company) == ["Marta Silva"]


def test_entry_is_listed_after_account_deletion(company):
    post_account_deletion(company.employee)

    assert list_leaver_names(company) == ["Marta Silva"]


def test_week_can_be_approved_once_admin_enters_end(company, clock):
    post_removal(company.admin, company.employee)
    clock.shift(timedelta(weeks=1))
    [entry] = list_leaver_entries(company)

    times = build_entry("2027-03-11", "08:00", "12:00", version=entry["version"])
    get_body(company.admin.put(f"/time-entries/{entry['id']}", **times))

    assert list_leaver_names(company) == []
    assert approve_week(company.admin, company.employee, "2027-W10")["status"] == "approved"
