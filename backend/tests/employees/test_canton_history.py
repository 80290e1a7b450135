import pytest

from tests.support.api import get_body
from tests.support.employees import is_holiday, post_removal, put_membership

# A holiday in LU, but not in the entity's canton ZH.
LAST_CORPUS_CHRISTI = "2026-06-04"
NEXT_CORPUS_CHRISTI = "2027-05-27"


@pytest.fixture
def lucerne_id(company):
    return get_body(company.admin.post("/locations", name="Luzern", canton="LU"))["id"]


def test_move_changes_later_holidays(company, lucerne_id):
    get_body(put_membership(company.admin, company.employee, location_ids=[lucerne_id]))

    assert is_holiday(company.employee, NEXT_CORPUS_CHRISTI)


def test_move_keeps_earlier_holidays(company, lucerne_id):
    employee = company.create_member(location_ids=[lucerne_id])

    get_body(put_membership(company.admin, employee, location_ids=[]))

    assert is_holiday(employee, LAST_CORPUS_CHRISTI)


def test_rehire_keeps_holidays_of_earlier_employment(company, lucerne_id):
    employee = company.create_member(location_ids=[lucerne_id])
    get_body(post_removal(company.admin, employee))

    company.create_invite(email=employee.email, start_date="2027-04-01")

    assert is_holiday(employee, LAST_CORPUS_CHRISTI)
