from uuid import uuid4

import pytest

from tests.support.api import get_body, get_error, get_field_errors
from tests.support.employees import (
    get_default_model,
    get_employee,
    get_employee_path,
    post_contract,
    post_removal,
    post_working_time_model,
)
from tests.support.timekeeping import get_week


def list_contracts(company):
    return get_employee(company.admin, company.employee)["contracts"]


def list_periods(company):
    return [(item["valid_from"], item["valid_until"]) for item in list_contracts(company)]


def delete_contract(company, index):
    contract_id = list_contracts(company)[index]["id"]
    return company.admin.delete(f"{get_employee_path(company.employee)}/contracts/{contract_id}")


def test_workload_change_keeps_target_of_earlier_weeks(company):
    employee = company.create_member(workload_pct=60)

    post_contract(company.admin, employee, "2027-03-01", workload_pct=80)

    assert get_week(employee, "2027-W08")["target_minutes"] == 1512  # 25.2 h
    assert get_week(employee, "2027-W09")["target_minutes"] == 2016  # 33.6 h


@pytest.mark.parametrize(
    ("terms", "expected_errors"),
    [
        ({"workload_pct": 0}, {"workload_pct": "out_of_range"}),
        ({"workload_pct": 101}, {"workload_pct": "out_of_range"}),
        ({"valid_until": "2027-02-28"}, {"valid_until": "date_too_early"}),
        ({"max_weekly_hours": 48}, {"max_weekly_hours": "invalid"}),
        ({"workdays": []}, {"workdays": "required"}),
        ({"vacation_weeks": "3"}, {"vacation_weeks": "out_of_range"}),
    ],
)
def test_contract_rejects_invalid_field(company, terms, expected_errors):
    response = post_contract(company.admin, company.employee, "2027-03-01", **terms)

    assert get_field_errors(response) == expected_errors


def test_future_contract_is_not_current(company):
    post_contract(company.admin, company.employee, "2027-04-01", workload_pct=50)

    assert get_employee(company.admin, company.employee)["workload_pct"] == 100


def test_contract_replaces_one_with_same_start(company):
    post_contract(company.admin, company.employee, "2027-01-04", workload_pct=70)

    assert [contract["workload_pct"] for contract in list_contracts(company)] == [70]


def test_correction_replaces_contract_with_other_start(company):
    [contract] = list_contracts(company)

    post_contract(
        company.admin, company.employee, "2027-02-01", replaced_contract_id=contract["id"]
    )

    assert list_periods(company) == [("2027-02-01", None)]


def test_repeated_request_returns_first_contract(company):
    contract_id = str(uuid4())
    post_contract(company.admin, company.employee, "2027-03-01", id=contract_id)

    response = post_contract(company.admin, company.employee, "2027-04-01", id=contract_id)

    assert get_body(response)["valid_from"] == "2027-03-01"


def test_earlier_contract_moves_start_date(company):
    post_contract(company.admin, company.employee, "2019-05-01")

    assert get_employee(company.admin, company.employee)["start_date"] == "2019-05-01"


def test_new_model_supplies_omitted_terms(company):
    model_id = get_body(post_working_time_model(company.admin))["id"]

    response = post_contract(
        company.admin, company.employee, "2027-03-01", working_time_model_id=model_id
    )

    assert get_body(response)["workdays"] == [1, 2, 3, 4]


def test_contract_rejects_model_of_other_entity(company, create_company):
    model_id = get_default_model(create_company().admin)["id"]

    response = post_contract(
        company.admin, company.employee, "2027-03-01", working_time_model_id=model_id
    )

    assert response.status_code == 404


def test_fixed_term_contract_ends_access(company, clock):
    post_contract(company.admin, company.employee, "2027-03-01", valid_until="2027-03-15")

    clock.move_to("2027-03-16T08:00Z")

    assert company.employee.get("/home").status_code == 404


def test_contract_of_leaver_keeps_end_date(company):
    post_removal(company.admin, company.employee, "2027-05-31")

    post_contract(company.admin, company.employee, "2027-04-01")

    assert list_periods(company) == [("2027-01-04", None), ("2027-04-01", "2027-05-31")]


def test_contract_rejects_start_after_end_date(company):
    post_removal(company.admin, company.employee, "2027-05-31")

    response = post_contract(company.admin, company.employee, "2027-06-01")

    assert get_field_errors(response) == {"valid_from": "after_end_date"}


def test_delete_contract_keeps_end_date(company):
    post_contract(company.admin, company.employee, "2027-04-01", valid_until="2027-05-31")

    delete_contract(company, 1)

    assert list_periods(company) == [("2027-01-04", "2027-05-31")]


def test_delete_rejects_only_contract(company):
    assert get_error(delete_contract(company, 0)) == (409, "only_contract")


@pytest.mark.parametrize("index", [0, 1])
def test_delete_rejects_only_contract_of_either_employment(company, index):
    post_removal(company.admin, company.employee)
    company.create_invite(email=company.employee.email, start_date="2027-03-12")

    assert get_error(delete_contract(company, index)) == (409, "only_contract")
