from functools import partial

import pytest

from tests.support.api import get_error, get_field_errors, get_items, run_concurrently
from tests.support.database import execute_sql
from tests.support.employees import get_employee, get_employee_path, post_removal, put_membership


def build_demotion(admin_client, employee_client):
    version = get_employee(admin_client, employee_client)["version"]
    path = f"{get_employee_path(employee_client)}/membership"
    return partial(admin_client.put, path, version=version, role="employee", location_ids=[])


def build_removal(admin_client, employee_client):
    return partial(post_removal, admin_client, employee_client)


def test_role_change_applies_at_once(company):
    put_membership(company.admin, company.employee, role="admin")

    assert company.employee.get("/invites").status_code == 200


def test_manager_loses_sight_of_moved_employee(company):
    put_membership(company.admin, company.employee, location_ids=[company.create_location("Pier")])

    assert company.manager.get(get_employee_path(company.employee)).status_code == 404


def test_role_change_rejects_trustee(company):
    response = put_membership(company.admin, company.employee, role="trustee")

    assert get_field_errors(response) == {"role": "invalid"}


def test_role_change_rejects_location_of_other_entity(company, create_company):
    location_ids = [create_company().location_id]

    response = put_membership(company.admin, company.employee, location_ids=location_ids)

    assert response.status_code == 404


def test_role_change_rejects_stale_version(company):
    demote_employee = build_demotion(company.admin, company.employee)
    put_membership(company.admin, company.employee, role="manager")

    assert get_error(demote_employee()) == (409, "version_conflict")


@pytest.mark.parametrize("build_request", [build_demotion, build_removal])
def test_last_admin_stays_admin(company, build_request):
    send_request = build_request(company.admin, company.admin)

    assert get_error(send_request()) == (409, "last_admin")


@pytest.mark.parametrize("build_request", [build_demotion, build_removal])
def test_admin_can_step_down_for_another(company, build_request):
    company.create_member("admin")
    send_request = build_request(company.admin, company.admin)

    assert send_request().status_code == 200
    assert company.admin.get("/invites").status_code == 404


def test_invited_admin_does_not_replace_last_admin(company):
    company.create_invite("admin")

    assert get_error(post_removal(company.admin, company.admin)) == (409, "last_admin")


def test_leaving_admin_does_not_replace_last_admin(company):
    post_removal(company.admin, company.create_member("admin"), "2027-12-31")

    assert get_error(post_removal(company.admin, company.admin)) == (409, "last_admin")


@pytest.mark.parametrize("build_request", [build_demotion, build_removal])
def test_one_admin_remains_when_all_step_down_concurrently(app, company, build_request):
    admins = [company.admin, *(company.create_member("admin") for _ in range(3))]

    responses = run_concurrently([build_request(admin, admin) for admin in admins])

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 409]
    statement = "SELECT role, status FROM membership WHERE entity_id = :id"
    assert execute_sql(app, statement, id=company.entity_id).count(("admin", "active")) == 1


def test_removed_trustee_loses_access(company):
    company.admin.delete(f"/trustees/{company.trustee.user_id}")

    assert get_items(company.trustee.get("/memberships")) == []


def test_trustee_route_does_not_remove_staff(company):
    assert company.admin.delete(f"/trustees/{company.employee.user_id}").status_code == 404
