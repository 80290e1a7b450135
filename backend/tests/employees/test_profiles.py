import pytest

from tests.support.api import get_body, get_error, get_field_errors, get_items
from tests.support.database import count_queries, execute_sql
from tests.support.employees import IBAN, get_employee, get_employee_path, patch_profile
from tests.support.notifications import list_notification_kinds

PRIVATE_FIELDS = {
    *("address", "ahv_number", "birth_date", "child_count"),
    *("contracts", "email", "iban", "marital_status"),
}


def list_changes(company):
    return get_items(company.admin.get("/profile-changes"))


@pytest.mark.parametrize(
    ("field", "value", "expected_value"),
    [
        ("iban", " ch77 0999 9000 0000 1234 5", IBAN),
        ("iban", "DE89 3704 0044 0532 0130 00", "DE89370400440532013000"),
        ("ahv_number", "756 1234 5678 97", "756.1234.5678.97"),
        ("phone", "\u202a+41\u00a0(0)79 555 01 23\u202c", "+41 (0)79 555 01 23"),
        ("address", "Seestrasse 4\n8002 Zürich ", "Seestrasse 4\n8002 Zürich"),
    ],
)
def test_profile_normalizes_typed_value(company, field, value, expected_value):
    assert get_body(patch_profile(company.employee, **{field: value}))[field] == expected_value


def test_profile_names_each_invalid_field(company):
    response = patch_profile(
        company.employee,
        first_name=" ",
        iban="CH78 0999 9000 0000 1234 5",
        ahv_number="756.1234.5678.90",
        phone="079 55",
        birth_date="2027-03-12",
        child_count=-1,
    )

    assert get_field_errors(response) == {
        "first_name": "required",
        "iban": "invalid_iban",
        "ahv_number": "invalid_ahv_number",
        "phone": "invalid_phone",
        "birth_date": "birth_date_not_past",
        "child_count": "out_of_range",
    }


def test_profile_rejects_contract_terms(company):
    response = patch_profile(company.employee, workload_pct=10)

    assert get_field_errors(response) == {"workload_pct": "unknown_field"}


def test_profile_rejects_stale_version(company):
    version = get_employee(company.admin, company.employee)["version"]
    patch_profile(company.employee, child_count=1)

    response = company.admin.patch(get_employee_path(company.employee), version=version, iban=IBAN)

    assert get_error(response) == (409, "version_conflict")


def test_own_name_change_reaches_account(company):
    patch_profile(company.employee, last_name="Huber")

    assert get_body(company.employee.get("/me"))["last_name"] == "Huber"


def test_manager_sees_contact_details_only(company):
    patch_profile(company.employee, phone="079 555 01 23")

    employee = get_employee(company.manager, company.employee)

    assert employee["phone"] == "079 555 01 23"
    assert PRIVATE_FIELDS.isdisjoint(employee)


def test_employee_list_hides_iban_from_manager(company):
    patch_profile(company.employee, iban=IBAN)

    assert IBAN in company.admin.get("/employees").text
    assert IBAN not in company.manager.get("/employees").text


def test_trustee_reads_whole_record(company):
    assert PRIVATE_FIELDS.issubset(get_employee(company.trustee, company.employee))


def test_colleague_cannot_read_record(company):
    assert company.create_member().get(get_employee_path(company.employee)).status_code == 404


def test_payroll_changes_are_flagged_with_old_and_new_value(company):
    patch_profile(company.employee, marital_status="single")

    patch_profile(
        company.employee, address="Seeweg 1", child_count=2, iban=IBAN, marital_status="married"
    )

    changes = list_changes(company)
    assert [(item["field"], item["old_value"], item["new_value"]) for item in changes] == [
        ("marital_status", "", "single"),
        ("address", "", "Seeweg 1"),
        ("child_count", "0", "2"),
        ("iban", "", IBAN),
        ("marital_status", "single", "married"),
    ]


def test_other_changes_are_not_flagged(company):
    get_body(patch_profile(company.employee, phone="079 555 01 23", emergency_contact="Rui"))

    assert list_changes(company) == []


def test_acknowledging_leaves_later_change_flagged(company):
    patch_profile(company.employee, child_count=1)
    [seen_change] = list_changes(company)
    patch_profile(company.employee, child_count=2)

    company.admin.post(f"/profile-changes/{seen_change['id']}/acknowledge")

    assert [change["new_value"] for change in list_changes(company)] == ["2"]


def test_payroll_change_notifies_admin_once(company):
    patch_profile(company.employee, iban=IBAN, child_count=1)

    assert list_notification_kinds(company.admin) == ["profile_changed"]


def test_audit_event_names_fields_without_values(app, company):
    patch_profile(company.employee, iban=IBAN, ahv_number="756.1234.5678.97")

    statement = "SELECT payload FROM audit_event WHERE object_id = :id"
    [(payload,)] = execute_sql(app, statement, id=company.employee.employee_id)
    assert payload == {"name": "Marta Silva", "fields": ["ahv_number", "iban"]}


def test_query_count_does_not_grow_with_changes(app, company):
    initial_count = count_queries(app, lambda: list_changes(company))
    patch_profile(company.employee, iban=IBAN)
    patch_profile(company.manager, child_count=1)

    assert count_queries(app, lambda: list_changes(company)) == initial_count


def test_trustee_is_told_that_a_change_was_acknowledged(company, live_events):
    expected_ids = {company.admin.user_id, company.trustee.user_id}
    patch_profile(company.employee, iban=IBAN)
    path = f"/profile-changes/{list_changes(company)[0]['id']}/acknowledge"

    recipient_ids = live_events.get_recipient_ids("employees", lambda: company.admin.post(path))

    assert recipient_ids == expected_ids
