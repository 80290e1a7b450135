"""Query counts of the lists whose package has no such test of its own."""

from uuid import uuid4

import pytest

from tests.support.api import get_body, get_items
from tests.support.balances import create_adjustment
from tests.support.database import count_queries
from tests.support.timekeeping import create_entry


def post_named_record(path, **values):
    return lambda company, _index: get_body(company.admin.post(path, name=uuid4().hex, **values))


# Each function adds one row to the admin's list, and gets the index of that row.
ROW_CREATORS = {
    "/members": lambda company, _index: company.create_member(),
    "/invites": lambda company, _index: company.create_invite(),
    "/locations": post_named_record("/locations"),
    "/memberships": post_named_record("/entities", canton="ZH"),
    "/categories": post_named_record("/categories"),
    "/revenue/types": post_named_record("/revenue/types"),
    "/revenue/payment-types": post_named_record("/revenue/payment-types"),
    "/exports": lambda company, _index: company.admin.post("/exports/payroll", month="2027-02"),
    "/time-entries": lambda company, index: create_entry(
        company.employee, f"2027-02-{1 + 7 * index:02}", pause_min=15
    ),
    "/balance-adjustments?employee_id={company.employee.employee_id}": (
        lambda company, _index: create_adjustment(company, kind="correction")
    ),
}


@pytest.mark.parametrize("path_template", ROW_CREATORS)
def test_query_count_does_not_grow_with_rows(app, company, path_template):
    create_row = ROW_CREATORS[path_template]
    path = path_template.format(company=company)
    create_row(company, 0)
    row_count = len(get_items(company.admin.get(path)))
    query_count = count_queries(app, lambda: company.admin.get(path))

    create_row(company, 1)
    create_row(company, 2)

    assert len(get_items(company.admin.get(path))) == row_count + 2
    assert count_queries(app, lambda: company.admin.get(path)) == query_count
