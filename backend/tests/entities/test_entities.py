import pytest

from tests.support.api import get_body, get_error, get_field_errors, get_items
from tests.support.timekeeping import get_week


def post_entity(client, **overrides):
    return client.post("/entities", **{"name": "Zweit AG", "canton": "BE", **overrides})


def test_founder_is_admin(company):
    assert [item["role"] for item in get_items(company.admin.get("/memberships"))] == ["admin"]


def test_founder_has_no_target(company):
    assert get_week(company.admin, "2027-W10")["target_minutes"] == 0


def test_employee_is_admin_of_own_entity(company):
    post_entity(company.employee)

    memberships = get_items(company.employee.get("/memberships"))

    assert [item["role"] for item in memberships] == ["employee", "admin"]


@pytest.mark.parametrize("uid", ["CHE-999.123.455", "che999123455", "CHE-999.123.455 MWST"])
def test_uid_is_normalized(company, uid):
    assert get_body(post_entity(company.admin, uid_number=uid))["uid_number"] == "CHE-999.123.455"


def test_uid_with_wrong_check_digit_is_rejected(company):
    response = post_entity(company.admin, uid_number="CHE-999.123.456")

    assert get_field_errors(response) == {"uid_number": "invalid_uid"}


def test_unknown_canton_is_rejected(company):
    assert get_field_errors(post_entity(company.admin, canton="XX")) == {"canton": "invalid"}


def test_update_entity_rejects_stale_version(company):
    path = f"/entities/{company.entity_id}"
    company.admin.put(path, name="First", canton="ZH", version=1)

    response = company.admin.put(path, name="Second", canton="ZH", version=1)

    assert get_error(response) == (409, "version_conflict")


def test_duplicate_location_name_is_rejected(company):
    company.create_location("Harbour")

    assert get_error(company.admin.post("/locations", name="harbour")) == (409, "name_taken")


def test_manager_sees_only_own_locations(company):
    company.create_location("Harbour")

    assert [item["name"] for item in get_items(company.manager.get("/locations"))] == ["Lakeside"]


def test_members_show_only_name_and_role(company):
    members = get_items(company.employee.get("/members"))

    assert members[0] == {"user_id": company.admin.user_id, "name": "Anna Keller", "role": "admin"}
