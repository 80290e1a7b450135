from functools import partial

import pytest

from tests.support.api import get_body, run_concurrently
from tests.support.revenue import build_cash_sales, create_revenue_day


def get_type_totals(client, first_day="2027-02-01", last_day="2027-02-28"):
    report = get_body(client.get("/revenue/report", **{"from": first_day, "to": last_day}))
    return {total["type_name"]: total["amount"] for total in report["type_totals"]}


@pytest.mark.parametrize(
    ("first_day", "last_day", "expected_amount"),
    [
        ("2027-02-01", "2027-02-28", "1110.00"),
        ("2027-01-31", "2027-03-01", "11111.00"),
        ("2027-02-02", "2027-02-27", "100.00"),
        ("2027-02-01", "2027-02-27", "110.00"),
        ("2027-02-02", "2027-02-28", "1100.00"),
        ("2027-02-28", "2027-03-01", "11000.00"),
    ],
)
def test_total_counts_each_day_of_range_once(company, first_day, last_day, expected_amount):
    days = ["2027-01-31", "2027-02-01", "2027-02-14", "2027-02-28", "2027-03-01"]
    for index, day in enumerate(days):
        create_revenue_day(company, day, str(10**index))

    assert get_type_totals(company.admin, first_day, last_day)["Kitchen"] == expected_amount


def test_total_follows_edit(company):
    day = create_revenue_day(company, "2027-02-14")

    company.admin.put(f"/revenue/days/{day['id']}", version=1, lines=build_cash_sales("70.00"))

    assert get_type_totals(company.admin) == {"Kitchen": "70.00", "Cash": "70.00"}


def test_total_omits_deleted_day(company):
    day = create_revenue_day(company, "2027-02-14")

    company.admin.delete(f"/revenue/days/{day['id']}")

    assert get_type_totals(company.admin) == {}


def test_total_includes_days_saved_concurrently(company):
    create_revenue_day(company, "2027-02-01")

    run_concurrently([partial(create_revenue_day, company, f"2027-02-1{day}") for day in range(4)])

    assert get_type_totals(company.admin)["Kitchen"] == "500.00"
