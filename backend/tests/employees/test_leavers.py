from datetime import datetime

import pytest

from tests.support.accounts import PASSWORD
from tests.support.api import get_body, get_error, get_field_errors, get_items
from tests.support.employees import (
    IBAN,
    get_employee,
    get_employee_path,
    patch_profile,
    post_contract,
    post_removal,
)
from tests.support.timekeeping import create_entry


def has_access(client):
    return client.get("/home").status_code == 200


def cancel_removal(company):
    return company.admin.post(f"{get_employee_path(company.employee)}/cancel-removal")


@pytest.mark.parametrize("end_date", ["2027-02-28", "2027-03-11"])
def test_removal_up_to_today_ends_access_at_once(company, end_date):
    employee = get_body(post_removal(company.admin, company.employee, end_date))

    assert (employee["status"], employee["end_date"]) == ("removed", end_date)
    assert not has_access(company.employee)


@pytest.mark.parametrize(
    ("now", "expected_access"),
    [("2027-03-15T23:59+01:00", True), ("2027-03-16T00:00+01:00", False)],
)
def test_future_removal_ends_access_after_end_date(company, clock, now, expected_access):
    post_removal(company.admin, company.employee, "2027-03-15")

    clock.move_to(datetime.fromisoformat(now))

    assert has_access(company.employee) is expected_access


def test_removal_rejects_end_before_start(company):
    response = post_removal(company.admin, company.employee, "2027-01-03")

    assert get_field_errors(response) == {"end_date": "date_too_early"}


@pytest.mark.parametrize("end_date", ["2027-03-11", "2027-05-02"])
def test_removal_before_start_date_ends_access_at_once(company, end_date):
    employee = company.create_member(start_date="2027-05-03")

    get_body(post_removal(company.admin, employee, end_date))

    assert not has_access(employee)


def test_removal_before_start_date_deletes_employee_without_records(company):
    employee = company.create_member(start_date="2027-05-03")
    get_body(patch_profile(employee, iban=IBAN))

    get_body(post_removal(company.admin, employee))

    assert company.admin.get(get_employee_path(employee)).status_code == 404


def test_removal_before_start_date_keeps_records(company):
    employee = company.create_member(start_date="2027-03-12")
    entry = create_entry(employee, "2027-03-10")

    get_body(post_removal(company.admin, employee))

    assert [item["id"] for item in get_items(company.admin.get("/time-entries"))] == [entry["id"]]


def test_removal_before_return_restores_earlier_end_date(company):
    post_removal(company.admin, company.employee, "2027-01-31")
    company.create_member(email=company.employee.email, start_date="2027-05-03")

    employee = get_body(post_removal(company.admin, company.employee))

    assert (employee["start_date"], employee["end_date"]) == ("2027-01-04", "2027-01-31")


def test_removal_keeps_time_entries(company):
    entry = create_entry(company.employee, "2027-03-08")

    post_removal(company.admin, company.employee)

    assert [item["id"] for item in get_items(company.admin.get("/time-entries"))] == [entry["id"]]


def test_removal_drops_contracts_after_end_date(company):
    post_contract(company.admin, company.employee, "2027-06-01")

    employee = get_body(post_removal(company.admin, company.employee))

    assert [contract["valid_from"] for contract in employee["contracts"]] == ["2027-01-04"]


def test_removal_leaves_other_entities_unaffected(company):
    entity = get_body(company.employee.post("/entities", name="Zweit AG", canton="BE"))

    post_removal(company.admin, company.employee)

    memberships = get_items(company.employee.get("/memberships"))
    assert [membership["entity_id"] for membership in memberships] == [entity["id"]]


def test_later_end_date_does_not_restore_access(company):
    post_removal(company.admin, company.employee)

    post_removal(company.admin, company.employee, "2027-05-31")

    assert get_employee(company.admin, company.employee)["end_date"] == "2027-05-31"
    assert not has_access(company.employee)


def test_cancelled_removal_keeps_access(company, clock):
    post_removal(company.admin, company.employee, "2027-03-15")

    cancel_removal(company)

    clock.move_to("2027-03-16T08:00Z")
    assert get_employee(company.employee, company.employee)["end_date"] is None


def test_cancel_rejects_ended_access(company):
    post_removal(company.admin, company.employee)

    assert get_error(cancel_removal(company)) == (409, "employee_removed")


def test_removal_invalidates_pending_invite(company, anonymous_client, mailbox):
    token = mailbox.get_link_token(company.create_invite()["email"])
    employees = get_items(company.admin.get("/employees"))
    [employee_id] = [item["id"] for item in employees if item["status"] == "invited"]

    company.admin.post(f"/employees/{employee_id}/remove", end_date="2027-03-11")

    response = anonymous_client.post(
        "/auth/accept-invite", token=token, password=PASSWORD, first_name="Jo", last_name="Frei"
    )
    assert get_error(response) == (401, "link_invalid")


def test_inviting_again_adds_contract_to_same_employee(company):
    post_removal(company.admin, company.employee, "2027-01-31")

    returner = company.create_member(email=company.employee.email, start_date="2027-03-08")

    contracts = get_employee(returner, company.employee)["contracts"]
    assert [(contract["valid_from"], contract["valid_until"]) for contract in contracts] == [
        ("2027-01-04", "2027-01-31"),
        ("2027-03-08", None),
    ]


def test_leaver_who_returns_as_trustee_stays_leaver(company):
    post_removal(company.admin, company.employee)

    trustee = company.create_member("trustee", email=company.employee.email)

    assert trustee.employee_id is None
    assert get_employee(company.admin, company.employee)["status"] == "removed"


def test_leaver_is_told_that_memberships_changed(company, live_events):
    leaver = company.employee

    recipient_ids = live_events.get_recipient_ids(
        "memberships", lambda: post_removal(company.admin, leaver)
    )

    assert recipient_ids == {leaver.user_id}


def test_leaver_receives_no_further_live_events(company, live_events):
    post_removal(company.admin, company.employee)

    recipient_ids = live_events.get_recipient_ids(
        "locations", lambda: company.create_location("Harbour")
    )

    assert recipient_ids == {company.admin.user_id}
