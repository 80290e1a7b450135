from io import BytesIO

import pytest
from openpyxl import load_workbook

from rappo.imports.routes import MAX_BODY_BYTES
from tests.support.accounts import generate_email
from tests.support.api import get_body, get_error, get_items, run_concurrently
from tests.support.audit import list_audit_events
from tests.support.imports import (
    build_csv,
    list_cell_errors,
    post_import,
    post_preview,
    save_workbook,
)

HEADER = "Vorname;Name;E-Mail"


def build_employee_file(**cells_by_title):
    cells = {"Vorname": "Zoé", "Name": "Müller", "Mail": generate_email(), **cells_by_title}
    return f"{';'.join(cells)}\r\n{';'.join(cells.values())}".encode("cp1252")


def import_employee(company, **cells_by_title):
    get_body(post_import(company.admin, "employees", build_employee_file(**cells_by_title)))
    employees = get_items(company.admin.get("/employees"))
    (employee_id,) = [item["id"] for item in employees if item["name"] == "Zoé Müller"]
    return get_body(company.admin.get(f"/employees/{employee_id}"))


def test_import_creates_contract(company):
    employee = import_employee(company, Eintritt="1.4.19", Pensum="80%", Wochenstunden="41:30")

    (contract,) = employee["contracts"]
    assert (
        contract.items()
        >= {"valid_from": "2019-04-01", "workload_pct": 80, "weekly_hours": "41.50"}.items()
    )


def test_import_assigns_role_and_locations(company):
    location_ids = [company.location_id, company.create_location("Zürich")]

    employee = import_employee(company, Ruolo="Standortleitung", Site="lakeside, Zuerich")

    assert (employee["role"], employee["location_ids"]) == ("manager", location_ids)


def test_import_fills_profile(company):
    employee = import_employee(company, AHV="7561234567897", IBAN="ch77 0999 9000 0000 1234 5")

    assert (employee["ahv_number"], employee["iban"]) == (
        "756.1234.5678.97",
        "CH7709999000000012345",
    )


def test_import_opens_time_balance_today(company):
    employee = import_employee(company, Eintritt="1.4.19", Stundensaldo="-8:24")

    (adjustment,) = get_items(company.admin.get("/balance-adjustments", employee_id=employee["id"]))
    assert adjustment.items() >= {"kind": "opening", "date": "2027-03-11", "minutes": -504}.items()


def test_import_sets_carried_and_remaining_vacation(company):
    employee = import_employee(company, Eintritt="1.4.19", Ferienuebertrag="3", Feriensaldo="17,5")

    vacation = get_body(company.admin.get(f"/employees/{employee['id']}/leave-balances"))[
        "vacation"
    ]
    assert (vacation["carried_days"], vacation["remaining_days"]) == ("3.00", "17.50")


def test_import_records_audit_event(company):
    import_employee(company)

    event = list_audit_events(company.admin)[0]
    assert (event["action"], event["payload"]) == ("employees_imported", {"row_count": 1})


def test_preview_saves_nothing(company):
    preview = get_body(post_preview(company.admin, "employees", build_employee_file()))

    assert [row["last_name"] for row in preview["new_rows"]] == ["Müller"]
    assert get_items(company.admin.get("/invites")) == []


def test_import_saves_nothing_if_one_row_is_invalid(company):
    data = build_csv(HEADER, f"Nina;Roth;{generate_email()}", "Urs;Frei;urs")

    assert get_error(post_import(company.admin, "employees", data)) == (422, "import_has_errors")
    assert get_items(company.admin.get("/invites")) == []


def test_concurrent_imports_of_one_file_send_one_invite(company, mailbox):
    email = generate_email()
    data = build_employee_file(Mail=email.upper())

    responses = run_concurrently([lambda: post_import(company.admin, "employees", data)] * 2)

    assert sorted(get_body(response)["new_count"] for response in responses) == [0, 1]
    assert len(mailbox.list_messages(email)) == 1


def test_preview_skips_leaver(company):
    leaver = company.employee
    get_body(company.admin.post(f"/employees/{leaver.employee_id}/remove", end_date="2027-02-28"))

    response = post_preview(company.admin, "employees", build_employee_file(Mail=leaver.email))

    assert [row["skip_reason"] for row in get_body(response)["skipped_rows"]] == ["former_employee"]


def test_preview_skips_row_with_past_end_date(company):
    response = post_preview(company.admin, "employees", build_employee_file(Austritt="31.12.26"))

    assert [row["skip_reason"] for row in get_body(response)["skipped_rows"]] == ["former_employee"]


def test_import_sets_future_end_date(company):
    employee = import_employee(company, Austritt="31.10.27")

    assert (employee["status"], employee["end_date"]) == ("invited", "2027-10-31")


@pytest.mark.parametrize(
    ("title", "expected_errors"),
    [("Wochenstunden", [("E2", "ambiguous_weekly_hours")]), ("Wochenstunden bei 100%", [])],
)
def test_part_time_weekly_hours_need_an_unambiguous_title(company, title, expected_errors):
    data = build_employee_file(Pensum="80%", **{title: "33.6"})

    assert list_cell_errors(company.admin, "employees", data) == expected_errors


def test_preview_rejects_repeated_email(company):
    data = build_csv(HEADER, "Nina;Roth;roth@example.com", "Urs;Roth;ROTH@example.com")

    assert list_cell_errors(company.admin, "employees", data) == [("C3", "duplicate_row")]


def test_preview_lists_every_invalid_cell_of_row(company):
    data = build_employee_file(Name="", Rolle="Treuhand", AHV="756.1234.5678.90", Standort="Bern")

    assert sorted(list_cell_errors(company.admin, "employees", data)) == [
        ("B2", "required"),
        ("D2", "unknown_choice"),
        ("E2", "invalid_ahv_number"),
        ("F2", "no_choices"),
    ]


def test_preview_rejects_balance_date_before_employment(company):
    data = build_employee_file(Eintritt="1.3.27", Stichtag="1.1.27")

    assert list_cell_errors(company.admin, "employees", data) == [("E2", "date_too_early")]


def test_preview_rejects_oversized_body(company):
    response = company.admin.request(
        "POST", "/imports/employees/preview", data=bytes(MAX_BODY_BYTES + 1)
    )

    assert get_error(response) == (413, "import_file_too_large")


@pytest.mark.parametrize(
    ("language", "expected_title"),
    [("de", "Vorname"), ("fr", "Prénom"), ("it", "Nome"), ("en", "First name")],
)
def test_filled_template_imports(company, language, expected_title):
    response = company.admin.get("/imports/employees/template", language=language)
    workbook = load_workbook(BytesIO(response.data))
    workbook.active.append(["Nina", "Roth", generate_email()])

    result = get_body(post_import(company.admin, "employees", save_workbook(workbook)))

    assert (workbook.active["A1"].value, result["new_count"]) == (expected_title, 1)


def test_preview_rejects_more_than_500_new_employees(company):
    data = build_csv(HEADER, *(f"Zoé;Müller;{generate_email()}" for _ in range(501)))

    response = post_preview(company.admin, "employees", data)

    assert get_error(response) == (422, "import_too_many_invites")
