from datetime import date

import pytest

from tests.support.accounts import generate_email
from tests.support.api import get_body, get_error, get_field_errors, get_items
from tests.support.database import count_queries
from tests.support.employees import (
    build_season,
    get_default_model,
    get_employee,
    open_work_calendar,
    post_working_time_model,
    put_default_model,
)


def list_models(company):
    return get_items(company.admin.get("/working-time-models"))


def test_presets_list_hours_of_three_industries(company):
    presets = get_items(company.admin.get("/working-time-presets"))

    assert {preset["industry"]: preset["terms"]["weekly_hours"] for preset in presets} == {
        "services": "42.00",
        "hospitality": "42.00",
        "construction": "40.50",
    }


def test_model_update_leaves_existing_contracts(company):
    employee = company.employee

    get_body(put_default_model(company.admin, weekly_hours="38"))

    assert get_employee(company.admin, employee)["weekly_hours"] == "42.00"


def test_invite_takes_terms_of_chosen_model(company):
    model_id = get_body(post_working_time_model(company.admin))["id"]

    company.admin.post(
        "/invites", email=generate_email(), role="employee", working_time_model_id=model_id
    )

    employees = get_items(company.admin.get("/employees"))
    assert [item["weekly_hours"] for item in employees if item["status"] == "invited"] == ["40.00"]


def test_new_default_replaces_previous_one(company):
    post_working_time_model(company.admin, is_default=True)

    assert [model["name"] for model in list_models(company) if model["is_default"]] == ["Office"]


def test_default_model_cannot_be_unset(company):
    assert get_body(put_default_model(company.admin, is_default=False))["is_default"]


def test_model_rejects_taken_name(company):
    assert get_error(post_working_time_model(company.admin, name="standard")) == (409, "name_taken")


def test_season_replaces_contract_hours_on_its_days(company):
    put_default_model(company.admin, seasons=[build_season("2027-06-01", "2027-08-31", "45")])
    days = [date(2027, 5, 31), date(2027, 6, 1), date(2027, 8, 31), date(2027, 9, 1)]

    with open_work_calendar(company.employee) as (calendar, employee):
        hours = [calendar.get_weekly_hours(employee.current_contract, day) for day in days]

    assert hours == [42, 45, 45, 42]


@pytest.mark.parametrize(
    ("season", "expected_errors"),
    [
        (build_season("2027-10-02", "2027-10-01"), {"seasons.0.last_day": "date_too_early"}),
        (build_season("2027-08-31", "2027-10-01"), {"seasons.0.first_day": "season_overlap"}),
    ],
)
def test_model_rejects_invalid_season(company, season, expected_errors):
    response = put_default_model(company.admin, seasons=[season, build_season()])

    assert get_field_errors(response) == expected_errors


def test_season_change_makes_earlier_version_stale(company):
    put_default_model(company.admin, seasons=[build_season()])

    response = put_default_model(company.admin, seasons=[], version=1)

    assert get_error(response) == (409, "version_conflict")


def test_unused_model_can_be_deleted(company):
    model = get_body(post_working_time_model(company.admin, seasons=[build_season()]))

    company.admin.delete(f"/working-time-models/{model['id']}")

    assert [model["name"] for model in list_models(company)] == ["Standard"]


def test_delete_rejects_model_with_contracts(company):
    model_id = get_default_model(company.admin)["id"]
    post_working_time_model(company.admin, is_default=True)

    response = company.admin.delete(f"/working-time-models/{model_id}")

    assert get_error(response) == (409, "working_time_model_in_use")


def test_query_count_does_not_grow_with_models(app, company):
    initial_count = count_queries(app, lambda: list_models(company))
    post_working_time_model(company.admin, seasons=[build_season()])

    assert count_queries(app, lambda: list_models(company)) == initial_count
