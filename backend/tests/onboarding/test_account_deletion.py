import pytest

from tests.support.accounts import PASSWORD, create_client, post_account_deletion, sign_up
from tests.support.api import get_body, get_error, get_field_errors, get_items, run_concurrently
from tests.support.audit import list_audit_events
from tests.support.database import execute_sql
from tests.support.employees import get_employee, post_removal
from tests.support.notifications import list_notification_kinds
from tests.support.timekeeping import create_entry


def delete_account(client):
    get_body(post_account_deletion(client))


def test_deletion_rejects_incorrect_password(app):
    client = sign_up(app)

    response = post_account_deletion(client, password="not my password")

    assert get_field_errors(response) == {"password": "incorrect_password"}
    assert client.get("/me").status_code == 200


def test_account_without_password_needs_none(app):
    client = sign_up(app)
    execute_sql(
        app, "UPDATE user_account SET password_hash = NULL WHERE id = :id", id=client.user_id
    )

    assert client.post("/me/deletion").status_code == 204


def test_deletion_ends_all_sessions(app, anonymous_client):
    client = sign_up(app)
    login = anonymous_client.post("/auth/login", email=client.email, password=PASSWORD)
    second_client = create_client(app, login)

    delete_account(client)

    assert [each.get("/me").status_code for each in (client, second_client)] == [401, 401]


@pytest.mark.parametrize(("purpose", "values"), [("magic", {}), ("reset", {"password": PASSWORD})])
def test_deletion_revokes_mailed_links(app, mailbox, anonymous_client, purpose, values):
    client = sign_up(app)
    anonymous_client.post(f"/auth/{purpose}-links", email=client.email)

    delete_account(client)

    token = mailbox.get_link_token(client.email)
    response = anonymous_client.post(f"/auth/{purpose}", token=token, **values)
    assert get_error(response) == (401, "link_invalid")


def test_account_without_membership_keeps_no_personal_data(app):
    client = sign_up(app)

    delete_account(client)

    statement = (
        "SELECT email, first_name, last_name, password_hash FROM user_account WHERE id = :id"
    )
    assert execute_sql(app, statement, id=client.user_id) == [("", "", "", None)]


def test_new_account_with_same_address_has_no_membership(app, company):
    delete_account(company.employee)

    client = sign_up(app, email=company.employee.email)

    assert get_items(client.get("/memberships")) == []


@pytest.mark.parametrize("is_leaver", [False, True])
def test_invite_to_same_address_inherits_no_records(company, is_leaver):
    create_entry(company.employee, "2027-03-08")
    if is_leaver:
        get_body(post_removal(company.admin, company.employee))
    delete_account(company.employee)

    member = company.create_member(email=company.employee.email)

    assert member.employee_id != company.employee.employee_id
    assert get_items(member.get("/time-entries")) == []


def test_deletion_ends_pending_invite_to_former_employment(company, mailbox, anonymous_client):
    get_body(post_removal(company.admin, company.employee))
    company.create_invite(email=company.employee.email, start_date="2027-04-01")

    delete_account(company.employee)

    token = mailbox.get_link_token(company.employee.email)
    response = anonymous_client.post("/auth/invite-preview", token=token)
    assert get_error(response) == (401, "link_invalid")


def test_employer_keeps_employee_and_contract(company):
    delete_account(company.employee)

    employee = get_employee(company.admin, company.employee)

    assert (employee["name"], employee["status"]) == ("Marta Silva", "removed")
    assert (employee["email"], employee["end_date"]) == ("", None)


def test_employer_keeps_time_entries(company):
    entry = create_entry(company.employee, "2027-03-08")

    delete_account(company.employee)

    assert [item["id"] for item in get_items(company.admin.get("/time-entries"))] == [entry["id"]]


def test_deletions_extend_audit_chain(company):
    for client in (company.employee, company.trustee):
        delete_account(client)

    actions = [event["action"] for event in list_audit_events(company.admin)]

    assert actions[:2] == ["account_deleted", "account_deleted"]
    assert get_body(company.admin.get("/audit-verification"))["is_intact"]


def test_admin_is_notified_of_deleted_employee_account(company):
    delete_account(company.employee)

    assert list_notification_kinds(company.admin) == ["employee_account_deleted"]


def test_last_admin_with_other_members_cannot_delete(company):
    company.create_member()

    response = post_account_deletion(company.admin)

    assert get_error(response) == (409, "account_is_last_admin")
    assert response.json["details"] == {"entity_name": "Muster AG"}


def test_one_of_two_concurrently_deleted_admins_remains(company):
    company.create_member()
    admins = [company.admin, company.create_member("admin")]

    responses = run_concurrently([lambda each=each: post_account_deletion(each) for each in admins])

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_deletion_of_only_member_ends_pending_invites(company, mailbox, anonymous_client):
    token = mailbox.get_link_token(company.create_invite()["email"])

    delete_account(company.admin)

    response = anonymous_client.post("/auth/invite-preview", token=token)
    assert get_error(response) == (401, "link_invalid")
