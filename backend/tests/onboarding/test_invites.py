from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.accounts import PASSWORD, generate_email, sign_up
from tests.support.api import get_body, get_error, get_field_errors, get_items
from tests.support.employees import post_removal
from tests.support.timekeeping import create_entry

NEW_ACCOUNT = {"password": PASSWORD, "first_name": "Jonas", "last_name": "Frei"}


@pytest.fixture
def invite(company):
    return company.create_invite()


@pytest.fixture
def token(invite, mailbox):
    return mailbox.get_link_token(invite["email"])


def find_employee(company, invite):
    employees = get_items(company.admin.get("/employees"))
    return next((item for item in employees if item["membership_id"] == invite["id"]), None)


def test_invite_defaults_to_model_and_current_monday(create_company):
    company = create_company(industry="construction")

    invite = get_body(company.admin.post("/invites", email=generate_email(), role="employee"))

    employee = find_employee(company, invite)
    assert (employee["weekly_hours"], employee["start_date"]) == ("40.50", "2027-03-08")


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"workload_pct": 0}, {"workload_pct": "out_of_range"}),
        ({"workload_pct": 101}, {"workload_pct": "out_of_range"}),
        ({"weekly_hours": 42.5}, {"weekly_hours": "invalid_decimal"}),
        ({"start_date": "9999-01-01"}, {"start_date": "year_out_of_range"}),
    ],
)
def test_invite_rejects_invalid_field(company, overrides, expected_errors):
    response = company.admin.post("/invites", **company.build_invite(**overrides))

    assert get_field_errors(response) == expected_errors


def test_invite_rejects_existing_member(company):
    response = company.admin.post("/invites", **company.build_invite(email=company.employee.email))

    assert get_error(response) == (409, "already_member")


@pytest.mark.parametrize("role", ["employee", "trustee"])
def test_retried_invite_of_former_member_returns_first_result(company, role):
    get_body(post_removal(company.admin, company.employee))
    values = {"id": str(uuid4()), "email": company.employee.email, "start_date": "2027-04-01"}

    assert company.create_invite(role, **values) == company.create_invite(role, **values)


def test_invite_that_is_retried_after_acceptance_returns_the_membership(company):
    values = {"id": str(uuid4()), "email": generate_email()}
    member = company.create_member(**values)

    assert company.create_invite(**values)["id"] == member.membership_id


def test_trustee_has_no_employee_record(company):
    assert company.trustee.employee_id is None


def test_preview_describes_invite(anonymous_client, token):
    preview = get_body(anonymous_client.post("/auth/invite-preview", token=token))

    assert (preview["entity_name"], preview["needs_password"]) == ("Muster AG", True)


def test_accept_requires_password_for_new_account(anonymous_client, token):
    response = anonymous_client.post(
        "/auth/accept-invite", token=token, first_name="Jonas", last_name="Frei"
    )

    assert get_field_errors(response) == {"password": "required"}


def test_failed_accept_keeps_token_valid(anonymous_client, token):
    anonymous_client.post("/auth/accept-invite", token=token)

    response = anonymous_client.post("/auth/accept-invite", token=token, **NEW_ACCOUNT)

    assert response.status_code == 200


def test_pending_invite_grants_no_access(app, company):
    client = sign_up(app)
    company.create_invite(email=client.email)
    client.entity_id = company.entity_id

    assert client.get("/home").status_code == 404


def test_existing_account_gains_membership(anonymous_client, company, create_company, mailbox):
    email = company.trustee.email
    create_company(name="Zweit AG").create_invite("trustee", email=email)

    anonymous_client.post("/auth/accept-invite", token=mailbox.get_link_token(email))

    memberships = get_items(company.trustee.get("/memberships"))
    assert [item["entity"]["name"] for item in memberships] == ["Muster AG", "Zweit AG"]


def test_unverified_registrant_does_not_inherit_invite(app, anonymous_client, invite, token):
    registrant = sign_up(app, email=invite["email"], password="registrant password")

    anonymous_client.post("/auth/accept-invite", token=token, **NEW_ACCOUNT)

    login = registrant.post("/auth/login", email=invite["email"], password="registrant password")
    assert login.status_code == 401
    assert registrant.get("/memberships").status_code == 401


def test_invite_expires(anonymous_client, token, clock):
    clock.shift(timedelta(days=15))

    response = anonymous_client.post("/auth/accept-invite", token=token, **NEW_ACCOUNT)

    assert get_error(response) == (401, "link_invalid")


def test_resend_replaces_link(anonymous_client, company, invite, token, mailbox):
    company.admin.post(f"/invites/{invite['id']}/resend")

    new_token = mailbox.get_link_token(invite["email"])
    assert anonymous_client.post("/auth/invite-preview", token=token).status_code == 401
    assert anonymous_client.post("/auth/invite-preview", token=new_token).status_code == 200


def test_revoke_invalidates_link(anonymous_client, company, invite, token):
    company.admin.delete(f"/invites/{invite['id']}")

    response = anonymous_client.post("/auth/accept-invite", token=token, **NEW_ACCOUNT)

    assert get_error(response) == (401, "link_invalid")


def test_revoke_deletes_employee_without_records(company, invite):
    company.admin.delete(f"/invites/{invite['id']}")

    assert find_employee(company, invite) is None


def test_revoke_keeps_employee_with_time_entries_as_leaver(company, invite):
    create_entry(company.admin, "2027-03-08", employee_id=find_employee(company, invite)["id"])

    company.admin.delete(f"/invites/{invite['id']}")

    assert find_employee(company, invite)["end_date"] == "2027-03-11"


def test_revoke_keeps_employee_with_approved_week_as_leaver(company, invite):
    company.admin.post(f"/weeks/{find_employee(company, invite)['id']}_2027-W09/approve")

    company.admin.delete(f"/invites/{invite['id']}")

    assert find_employee(company, invite)["end_date"] == "2027-03-11"


def test_revoked_address_can_be_invited_again(company, invite):
    company.admin.delete(f"/invites/{invite['id']}")

    client = company.create_member(email=invite["email"], workload_pct=60)

    assert get_items(client.get("/employees"))[0]["workload_pct"] == 60
