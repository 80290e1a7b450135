import pytest

from tests.support.api import get_body
from tests.support.database import execute_sql
from tests.support.employees import (
    build_season,
    get_employee,
    post_contract,
    post_removal,
    put_default_model,
)

SCHEDULE_CHANGES = {
    "contract": lambda company: post_contract(company.admin, company.employee, "2027-03-01"),
    "removal": lambda company: post_removal(company.admin, company.employee),
    "holiday_rule": lambda company: put_default_model(company.admin, holiday_rule="leave_days"),
    "season": lambda company: put_default_model(company.admin, seasons=[build_season()]),
    "holiday": lambda company: company.admin.put("/holidays", date="2027-03-26", is_observed=False),
    "entity_canton": lambda company: company.admin.put(
        f"/entities/{company.entity_id}", name="Muster AG", canton="LU", version=1
    ),
    "location_canton": lambda company: company.admin.put(
        f"/locations/{company.location_id}", name="Lakeside", canton="LU", version=1
    ),
}


def is_schedule_changed(employee_client):
    statement = "SELECT schedule_change_date IS NOT NULL FROM employee WHERE id = :id"
    return execute_sql(employee_client.app, statement, id=employee_client.employee_id)[0][0]


@pytest.mark.parametrize("change_name", SCHEDULE_CHANGES)
def test_change_marks_schedule(company, change_name):
    employee = company.employee

    get_body(SCHEDULE_CHANGES[change_name](company))

    assert is_schedule_changed(employee)


def test_renaming_model_does_not_mark_schedule(company):
    employee = company.employee

    get_body(put_default_model(company.admin, name="Office"))

    assert not is_schedule_changed(employee)


def test_schedule_change_keeps_version_of_profile(company):
    initial_version = get_employee(company.admin, company.employee)["version"]

    get_body(SCHEDULE_CHANGES["holiday"](company))

    assert get_employee(company.admin, company.employee)["version"] == initial_version
