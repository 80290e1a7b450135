from datetime import timedelta

from tests.support.api import get_body
from tests.support.documents import upload_document
from tests.support.timekeeping import get_week_path


def get_home(client):
    return get_body(client.get("/home"))


def list_up_next(client):
    return [(item["kind"], item["title"]) for item in get_home(client)["up_next"]]


def create_task(company, assignee, title, due=None):
    get_body(company.admin.post("/tasks", title=title, assignee_id=assignee.user_id, due=due))


def create_overdue_invoice(client):
    invoice = {"supplier": "Comestibles AG", "invoice_date": "2027-02-01", "due_date": "2027-03-01"}
    get_body(
        client.post("/creditors", document_id=upload_document(client)["id"], amount="50", **invoice)
    )


def test_new_entity_has_no_open_items(company):
    home = get_home(company.admin)

    assert (set(home["counts"].values()), home["up_next"]) == ({0}, [])


def test_up_next_is_sorted_by_urgency(company):
    create_task(company, company.admin, "Undated")
    create_task(company, company.admin, "Next week", "2027-03-18")
    approval = {"title": "Tax return", "type": "tax_return", "document_ids": []}
    get_body(company.trustee.post("/approvals", approver_ids=[company.admin.user_id], **approval))
    create_overdue_invoice(company.admin)

    assert list_up_next(company.admin) == [
        ("invoice", "Comestibles AG"),
        ("approval", "Tax return"),
        ("task", "Next week"),
        ("task", "Undated"),
    ]


def test_up_next_of_employee_holds_only_own_records(company):
    create_task(company, company.employee, "Own task")
    create_task(company, company.manager, "Other task")
    create_overdue_invoice(company.admin)

    assert list_up_next(company.employee) == [("task", "Own task")]


def test_up_next_holds_returned_week(company):
    company.admin.post(f"{get_week_path(company.employee, '2027-W09')}/return", comment="Friday?")

    [item] = get_home(company.employee)["up_next"]

    assert (item["kind"], item["id"]) == ("week", "2027-W09")


def test_only_admin_has_unread_reports(company):
    get_body(
        company.employee.post("/reports", type="illness", unfit_pct=100, **{"from": "2027-03-11"})
    )

    counts = [
        get_home(client)["counts"]["unread_reports"] for client in (company.admin, company.manager)
    ]

    assert counts == [1, 0]


def test_first_steps_mark_what_is_done(company):
    company.create_invite()

    steps = get_home(company.admin)["first_steps"]

    assert {name for name, is_done in steps.items() if is_done} == {"has_location", "has_staff"}


def test_first_steps_end_after_setup_period(company, clock):
    clock.shift(timedelta(days=31))

    assert get_home(company.admin)["first_steps"] is None
