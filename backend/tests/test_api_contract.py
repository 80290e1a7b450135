"""The calls that other clients rely on, made with only their required inputs."""

from tests.support.accounts import PASSWORD
from tests.support.api import get_body, get_error, get_items
from tests.support.approvals import create_approval, post_decision
from tests.support.audit import list_audit_events
from tests.support.cash import create_cash_entry, send_cash_entry
from tests.support.creditors import INVOICE_PDF, create_invoice, post_invoice
from tests.support.documents import build_pdf, upload_document
from tests.support.employees import post_removal
from tests.support.revenue import build_lines, create_revenue_day, post_revenue_day
from tests.support.timekeeping import create_entry, post_clock_event, post_entry

FIELD_NAMES = {
    "entity": "id name uid_number canton currency industry created_at",
    "location": "id entity_id name active",
    "membership": "id user_id entity_id role location_ids status employee_id",
    "employee": """id membership_id first_name last_name address phone iban emergency_contact
        start_date end_date weekly_hours workload_pct max_weekly_hours""",
    "time_entry": "id employee_id start end pause_min source reason week_status",
    "week": """id status target_minutes worked_minutes credited_minutes overtime_minutes
        balance_minutes warnings""",
    "report": "id employee_id type from to unfit_pct note attachment_id status",
    "task": "id entity_id title description assignee_id creator_id due status updated_at",
    "comment": "id parent_type parent_id author_id body created_at",
    "approval": "id entity_id type title document_ids status",
    "approval_step": "id request_id order approver_id decision decided_at comment",
    "audit_event": "id entity_id actor_id object_type object_id action payload at",
    "document": """id entity_id folder name mime size_bytes storage_key visible_roles
        visible_user_ids uploaded_by uploaded_at""",
    "extraction": """ai_status date amount vat_rate description category confidence currency
        vat_lines supplier invoice_no due_date vat_amount iban qr_reference""",
    "cash_entry": """id entity_id date direction amount vat_rate category description document_id
        ai_status month_locked""",
    "invoice": """id entity_id supplier invoice_no invoice_date due_date amount vat_amount iban
        qr_reference document_id status""",
    "revenue_day": "id location_id date lines entered_by",
    "revenue_line": "kind type_name amount",
}


def assert_fields(body, record_type):
    assert set(FIELD_NAMES[record_type].split()) - body.keys() == set()


def get_listed_week(client):
    return get_items(client.get("/weeks", week="2027-W09", employee_id=client.employee_id))[0]


def create_named_line_types(client):
    get_body(client.post("/revenue/types", name="Kitchen"))
    get_body(client.post("/revenue/payment-types", name="Cash"))


def test_login_returns_token(company, anonymous_client):
    response = anonymous_client.post("/auth/login", email=company.admin.email, password=PASSWORD)

    assert get_body(response)["token"]


def test_magic_link_returns_token(company, anonymous_client, mailbox):
    assert anonymous_client.post("/auth/magic-links", email=company.admin.email).status_code == 202
    token = mailbox.get_link_token(company.admin.email)

    assert get_body(anonymous_client.post("/auth/magic", token=token))["token"]


def test_entity_records_keep_their_fields(company):
    assert_fields(get_body(company.admin.post("/entities", name="Bau AG", canton="BE")), "entity")
    assert_fields(get_body(company.admin.post("/locations", name="Yard")), "location")
    assert_fields(get_items(company.admin.get("/memberships"))[0], "membership")
    assert_fields(get_items(company.admin.get("/employees"))[0], "employee")
    assert_fields(get_body(post_removal(company.admin, company.employee)), "employee")


def test_week_reports_overtime_against_part_time_target(company):
    employee = company.create_member(workload_pct=80)
    for day in range(1, 6):
        create_entry(employee, f"2027-03-0{day}", "08:00", "16:06", pause_min=30)

    week = get_listed_week(employee)

    assert_fields(week, "week")
    assert (week["target_minutes"], week["overtime_minutes"]) == (2016, 264)


def test_week_transitions_accept_the_listed_id(company):
    path = f"/weeks/{get_listed_week(company.employee)['id']}"

    responses = [
        company.employee.post(f"{path}/submit"),
        company.admin.post(f"{path}/return", comment="Monday is missing"),
        company.admin.post(f"{path}/approve"),
        company.admin.post(f"{path}/reopen", comment="Late change"),
    ]

    statuses = [get_body(response)["status"] for response in responses]
    assert statuses == ["submitted", "returned", "approved", "open"]


def test_overlapping_entry_is_rejected(company):
    create_entry(company.admin, "2027-03-08", "08:00", "12:00")

    response = post_entry(company.admin, "2027-03-08", "11:00", "13:00")

    assert get_error(response) == (409, "time_entry_overlap")


def test_late_clock_events_create_one_entry(company):
    get_body(post_clock_event(company.admin, "start", "2027-03-11 08:00"))
    get_body(post_clock_event(company.admin, "stop", "2027-03-11 12:00"))

    [entry] = get_items(company.admin.get("/time-entries"))

    assert_fields(entry, "time_entry")


def test_report_keeps_its_fields(company):
    get_body(company.admin.post("/reports", type="illness", unfit_pct=50, **{"from": "2027-03-08"}))

    assert_fields(get_items(company.admin.get("/reports"))[0], "report")


def test_task_and_comment_keep_their_fields(company):
    task = get_body(company.admin.post("/tasks", title="Send receipts"))
    comment = get_body(company.admin.post(f"/tasks/{task['id']}/comments", body="Sent"))

    assert_fields(task, "task")
    assert_fields(comment, "comment")


def test_rejection_ends_the_approval_and_is_audited(company):
    approval = create_approval(company.admin, [company.admin, company.trustee])

    approval = get_body(post_decision(company.admin, approval, "rejected", comment="Wrong year"))

    event = list_audit_events(company.admin, object_id=approval["id"])[0]
    assert [step["decision"] for step in approval["steps"]] == ["rejected", "pending"]
    assert approval["status"] == event["action"] == "rejected"
    assert_fields(approval, "approval")
    assert_fields(approval["steps"][0], "approval_step")
    assert_fields(event, "audit_event")


def test_restricted_document_is_available_to_admins_only(company):
    document = upload_document(company.admin, folder="Payroll", visible_roles="admin")
    path = f"/documents/{document['id']}"

    assert_fields(document, "document")
    assert get_error(company.employee.get(f"{path}/file")) == (404, "not_found")
    assert company.admin.get(f"{path}/file").status_code == 200
    assert company.admin.delete(path).status_code == 204


def test_extraction_books_nothing(company):
    document = upload_document(company.admin, data=INVOICE_PDF)

    extraction = get_body(company.admin.post("/extract", document_id=document["id"]))

    assert_fields(extraction, "extraction")
    assert extraction["amount"] == "216.20"
    assert get_items(company.admin.get("/cash/entries")) == []


def test_failed_extraction_marks_the_invoice(company):
    document = upload_document(company.admin, data=build_pdf([])[:40])

    extraction = get_body(company.admin.post("/extract", document_id=document["id"]))

    assert_fields(extraction, "extraction")
    assert create_invoice(company.admin, document)["ai_status"] == "failed"


def test_duplicate_invoice_is_rejected(company):
    assert_fields(create_invoice(company.admin, invoice_no="1001"), "invoice")

    assert get_error(post_invoice(company.admin, invoice_no="1001")) == (409, "duplicate_invoice")


def test_cash_entry_keeps_its_fields(company):
    assert_fields(create_cash_entry(company.admin), "cash_entry")
    assert_fields(get_items(company.admin.get("/cash/entries"))[0], "cash_entry")


def test_cash_entry_in_closed_month_is_rejected(company):
    get_body(company.admin.post("/cash/months/2027-03/close"))

    assert get_error(send_cash_entry(company.admin)) == (409, "month_closed")


def test_revenue_day_keeps_its_fields(company):
    create_named_line_types(company.admin)

    day = create_revenue_day(company)

    assert_fields(day, "revenue_day")
    assert_fields(day["lines"][0], "revenue_line")


def test_revenue_total_mismatch_names_the_difference(company):
    create_named_line_types(company.admin)
    lines = build_lines({"Kitchen": "1200.00"}, {"Cash": "1150.00"})

    response = post_revenue_day(company, lines=lines)

    assert get_error(response) == (422, "revenue_total_mismatch")
    assert response.json["details"]["difference"] == "50.00"
