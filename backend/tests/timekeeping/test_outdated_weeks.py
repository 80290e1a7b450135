import pytest

from tests.support.absences import create_report
from tests.support.api import get_body, get_items
from tests.support.balances import change_contract, refresh_checkpoints
from tests.support.timekeeping import approve_week, get_week, get_week_path, reopen_week

WEEK = "2027-W09"


@pytest.fixture(autouse=True)
def approved_week(company):
    return approve_week(company.admin, company.employee, WEEK)


def create_late_report(company):
    report = create_report(company.employee, "2027-03-01", "2027-03-01")
    refresh_checkpoints(company.employee)
    return report


def get_figures_if_reopened(client, company):
    return get_body(client.get(get_week_path(company.employee, WEEK)))["figures_if_reopened"]


def list_outdated_weeks(client):
    return [week["week"] for week in get_items(client.get("/weeks", is_outdated=True))]


def test_late_report_leaves_approved_figures_unchanged(company):
    create_late_report(company)

    assert get_week(company.employee, WEEK)["credited_minutes"] == 0


def test_admin_sees_effect_of_late_report(company):
    create_late_report(company)

    assert get_figures_if_reopened(company.admin, company)["credited_minutes"] == 504
    assert list_outdated_weeks(company.admin) == [WEEK]


def test_admin_sees_effect_of_backdated_contract(company):
    change_contract(company.admin, company.employee, "2027-03-01", workload_pct=80)

    assert get_figures_if_reopened(company.admin, company)["target_minutes"] == 2016


def test_change_after_week_does_not_outdate_it(company):
    change_contract(company.admin, company.employee, "2027-03-08", workload_pct=80)

    assert get_figures_if_reopened(company.admin, company) is None


def test_manager_does_not_see_outdated_week(company):
    create_late_report(company)

    assert get_figures_if_reopened(company.manager, company) is None
    assert list_outdated_weeks(company.manager) == []


def test_reopening_applies_late_report(company):
    create_late_report(company)

    reopen_week(company.admin, company.employee, WEEK)

    assert get_week(company.employee, WEEK)["credited_minutes"] == 504
    assert list_outdated_weeks(company.admin) == []


def test_deleting_late_report_removes_week_from_list(company):
    get_body(company.admin.delete(f"/reports/{create_late_report(company)['id']}"))

    refresh_checkpoints(company.employee)

    assert list_outdated_weeks(company.admin) == []
