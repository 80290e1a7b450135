from tests.support.absences import (
    build_leave_adjustment,
    create_approved_leave,
    create_leave_adjustment,
    get_leave_balances,
)
from tests.support.api import get_field_errors


def test_second_opening_of_year_replaces_first(company):
    create_leave_adjustment(company, days="3")
    create_leave_adjustment(company, days="-1.5")

    balances = get_leave_balances(company.employee)

    assert balances["vacation"]["carried_days"] == "-1.50"
    assert len(balances["adjustments"]) == 1


def test_correction_needs_reason(company):
    path = f"/employees/{company.employee.employee_id}/leave-adjustments"

    response = company.admin.post(path, **build_leave_adjustment(kind="correction", reason=" "))

    assert get_field_errors(response) == {"reason": "required"}


def test_deleted_correction_no_longer_counts(company):
    create_leave_adjustment(company, kind="correction", days="2", reason="Anniversary")
    mistake = create_leave_adjustment(company, kind="correction", days="20", reason="Anniversary")

    company.admin.delete(f"/leave-adjustments/{mistake['id']}")

    assert get_leave_balances(company.employee)["vacation"]["adjusted_days"] == "2.00"


def test_later_year_carries_everything_since_opening(company):
    create_leave_adjustment(company, year=2028, days="3")
    create_approved_leave(company.admin, company.employee, "2028-02-07", "2028-02-11")

    assert get_leave_balances(company.employee, year=2031)["vacation"]["carried_days"] == "58.00"
