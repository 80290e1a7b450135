from uuid import uuid4

import pytest

from tests.support.api import get_error, get_field_errors, get_items
from tests.support.balances import (
    build_adjustment,
    change_contract,
    create_adjustment,
    get_balance,
    post_adjustment,
)
from tests.support.database import execute_sql
from tests.support.timekeeping import create_entry, get_week


def put_adjustment(company, adjustment, **overrides):
    body = build_adjustment(version=adjustment["version"], **overrides)
    return company.admin.put(f"/balance-adjustments/{adjustment['id']}", **body)


def test_balance_starts_on_date_of_opening_balance(company):
    create_entry(company.employee, "2027-02-01")
    create_adjustment(company, date="2027-03-05", minutes=600)

    week = get_week(company.employee, "2027-W10")

    assert (week["balance_minutes"], week["balance_start_date"]) == (600 - 504, "2027-03-05")


def test_payout_counts_from_its_week(company):
    create_adjustment(company, date="2027-03-06", minutes=600)
    create_adjustment(company, kind="payout", date="2027-03-08", minutes=-120)

    assert [get_balance(company.employee, week) for week in ("2027-W09", "2027-W10")] == [600, 480]


def test_employee_who_becomes_hourly_keeps_balance(company):
    create_entry(company.employee, "2027-02-26", "08:00", "17:24")
    change_contract(company.admin, company.employee, "2027-03-01", pay_type="hourly")
    create_entry(company.employee, "2027-03-01")

    assert get_balance(company.employee) == 60


def test_update_changes_balance(company):
    put_adjustment(company, create_adjustment(company), minutes=-90)

    assert get_balance(company.employee) == -90


def test_update_rejects_stale_version(company):
    adjustment = create_adjustment(company)
    put_adjustment(company, adjustment, minutes=60)

    assert get_error(put_adjustment(company, adjustment)) == (409, "version_conflict")


def test_repeated_create_counts_once(company):
    adjustment_id = str(uuid4())
    for _ in range(2):
        create_adjustment(company, id=adjustment_id, kind="correction", minutes=60)

    assert get_balance(company.employee) == 60


def test_second_opening_balance_is_rejected(company):
    create_adjustment(company)

    assert get_error(post_adjustment(company)) == (409, "opening_adjustment_exists")


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"minutes": 0}, {"minutes": "zero_hours"}),
        ({"minutes": 60}, {"minutes": "invalid"}),
        ({"minutes": -600_001}, {"minutes": "out_of_range"}),
        ({"date": "2027-03-07"}, {"date": "date_too_early"}),
        ({"date": "2027-03-12"}, {"date": "date_too_late"}),
    ],
)
def test_invalid_payout_is_rejected(company, overrides, expected_errors):
    create_adjustment(company, date="2027-03-08")

    response = post_adjustment(company, **{"kind": "payout", "minutes": -60} | overrides)

    assert get_field_errors(response) == expected_errors


def test_opening_balance_cannot_follow_payout(company):
    create_adjustment(company, kind="payout", date="2027-03-01", minutes=-60)

    assert get_field_errors(post_adjustment(company)) == {"date": "date_too_late"}


def test_employee_lists_only_own_adjustments(company):
    create_adjustment(company)
    query = {"employee_id": company.employee.employee_id}

    assert len(get_items(company.employee.get("/balance-adjustments", **query))) == 1
    assert company.create_member().get("/balance-adjustments", **query).status_code == 404


def test_changes_are_audited(app, company):
    adjustment = create_adjustment(company)
    put_adjustment(company, adjustment, minutes=60)
    company.admin.delete(f"/balance-adjustments/{adjustment['id']}")

    statement = "SELECT action FROM audit_event WHERE object_id = :id ORDER BY sequence"
    rows = execute_sql(app, statement, id=adjustment["id"])

    assert [row.action for row in rows] == ["created", "updated", "deleted"]
