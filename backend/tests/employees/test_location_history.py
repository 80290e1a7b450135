import pytest

from tests.support.api import get_body
from tests.support.employees import is_holiday, post_removal, put_membership

# A holiday in LU, but not in the entity's canton ZH.
LAST_CORPUS_CHRISTI = "2026-06-04"
NEXT_CORPUS_CHRISTI = "2027-05-27"


@pytest.fixture
def lucerne_id(company):
    return get_body(company.admin.post("/locations", name="Luzern", canton="LU"))["id"]


@pytest.fixture
def lucerne_employee(company, lucerne_id):
    return company.create_member(location_ids=[lucerne_id])


@pytest.fixture
def moved_employee(company, lucerne_employee):
    get_body(put_membership(company.admin, lucerne_employee, location_ids=[company.location_id]))
    return lucerne_employee


@pytest.fixture
def leaver(company, lucerne_employee):
    get_body(post_removal(company.admin, lucerne_employee))
    return lucerne_employee


def test_move_changes_later_holidays(moved_employee):
    assert not is_holiday(moved_employee, NEXT_CORPUS_CHRISTI)


def test_move_keeps_earlier_holidays(moved_employee):
    assert is_holiday(moved_employee, LAST_CORPUS_CHRISTI)


def test_corrected_canton_applies_to_weeks_before_move(company, lucerne_id, moved_employee):
    get_body(company.admin.put(f"/locations/{lucerne_id}", name="Luzern", canton="ZH", version=1))

    assert not is_holiday(moved_employee, LAST_CORPUS_CHRISTI)


@pytest.mark.parametrize("role", ["employee", "trustee"])
def test_invite_of_leaver_keeps_earlier_holidays(company, leaver, role):
    company.create_invite(role, email=leaver.email, start_date="2027-04-01")

    assert is_holiday(leaver, LAST_CORPUS_CHRISTI)


def test_revoked_invite_does_not_delay_move(company, leaver):
    invite = company.create_invite(email=leaver.email, start_date="2027-07-01")
    get_body(company.admin.delete(f"/invites/{invite['id']}"))

    company.create_invite(email=leaver.email, start_date="2027-04-01")

    assert not is_holiday(leaver, NEXT_CORPUS_CHRISTI)
