import pytest

from tests.support.api import get_body
from tests.support.database import execute_sql
from tests.support.employees import (
    build_season,
    get_employee,
    post_contract,
    post_removal,
    put_default_model,
    put_membership,
)

SCHEDULE_CHANGES = {
    "contract": lambda company: post_contract(company.admin, company.employee, "2027-03-01"),
    "removal": lambda company: post_removal(company.admin, company.employee),
    "locations": lambda company: put_membership(company.admin, company.employee, location_ids=[]),
    "season": lambda company: put_default_model(company.admin, seasons=[build_season()]),
    "holiday": lambda company: company.admin.put("/holidays", date="2027-03-26", is_observed=False),
    "entity_canton": lambda company: company.admin.put(
        f"/entities/{company.entity_id}", name="Muster AG", canton="LU", version=1
    ),
    "location_canton": lambda company: company.admin.put(
        f"/locations/{company.location_id}", name="Lakeside", canton="LU", version=1
    ),
}


def get_schedule_version(employee_client):
    statement = "SELECT schedule_version FROM employee WHERE id = :id"
    return execute_sql(employee_client.app, statement, id=employee_client.employee_id)[0][0]


@pytest.mark.parametrize("change_name", SCHEDULE_CHANGES)
def test_change_increments_schedule_version(company, change_name):
    initial_version = get_schedule_version(company.employee)

    get_body(SCHEDULE_CHANGES[change_name](company))

    assert get_schedule_version(company.employee) > initial_version


def test_schedule_change_keeps_version_of_profile(company):
    initial_version = get_employee(company.admin, company.employee)["version"]

    get_body(SCHEDULE_CHANGES["holiday"](company))

    assert get_employee(company.admin, company.employee)["version"] == initial_version
