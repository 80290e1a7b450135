from hashlib import sha256

import pytest

from rappo.core.storage import delete_file, open_file
from tests.support.approvals import create_approval, get_history, post_decision
from tests.support.audit import execute_without_trigger
from tests.support.database import execute_sql
from tests.support.documents import build_pdf, upload_document

PDF_DATA = build_pdf(["Profit 84200"])


@pytest.fixture
def document(company):
    return upload_document(company.admin, "Accounts.pdf", PDF_DATA)


@pytest.fixture
def approval(company, document):
    approval = create_approval(company.admin, [company.admin], [document])
    post_decision(company.admin, approval, "rejected", comment="Wrong year")
    return approval


def test_decision_records_hash_of_each_document(company, document, approval):
    decision_event = get_history(company.admin, approval)["events"][-1]

    assert decision_event["payload"]["documents"] == [
        {"id": document["id"], "name": "Accounts.pdf", "sha256": sha256(PDF_DATA).hexdigest()}
    ]


def test_unchanged_request_is_intact(company, approval):
    assert get_history(company.admin, approval)["is_intact"]


def test_history_finds_changed_file(app, company, document, approval):
    with app.app_context(), open_file(document["storage_key"], "wb") as file:
        file.write(build_pdf(["Profit 1"]))

    history = get_history(company.admin, approval)

    assert (history["is_intact"], history["documents"][0]["is_intact"]) == (False, False)


def test_history_finds_decision_removed_from_request_and_log(app, company, approval):
    execute_without_trigger(company, "DELETE FROM audit_event WHERE action = 'rejected'")
    statements = """
        UPDATE approval_request SET status = 'pending', open_approver_id = requester_id
        WHERE id = :id;
        UPDATE approval_step SET decision = 'pending' WHERE request_id = :id
    """
    execute_sql(app, statements, id=approval["id"])

    assert not get_history(company.admin, approval)["is_log_intact"]


def test_history_of_closed_request_ignores_later_events(company, approval):
    company.create_location("Harbour")

    execute_without_trigger(company, "DELETE FROM audit_event WHERE object_type = 'location'")

    assert get_history(company.admin, approval)["is_log_intact"]


def test_history_finds_missing_file(app, company, document, approval):
    with app.app_context():
        delete_file(document["storage_key"])

    assert not get_history(company.admin, approval)["is_intact"]


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE audit_event SET at = at - interval '1 day' WHERE action = 'rejected'",
        "UPDATE audit_event SET payload = '{}' WHERE action = 'rejected'",
        "DELETE FROM audit_event WHERE object_type = 'approval_request' AND action = 'created'",
        "DELETE FROM audit_event WHERE object_type = 'approval_request'",
    ],
)
def test_history_finds_changed_audit_event(company, approval, statement):
    execute_without_trigger(company, statement)

    assert not get_history(company.admin, approval)["is_log_intact"]


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE approval_step SET decision = 'approved' WHERE request_id = :id",
        "UPDATE approval_request SET status = 'approved' WHERE id = :id",
        "UPDATE approval_request SET title = 'Other' WHERE id = :id",
        "DELETE FROM approval_document WHERE request_id = :id",
    ],
)
def test_history_finds_request_that_differs_from_its_events(app, company, approval, statement):
    execute_sql(app, statement, id=approval["id"])

    assert not get_history(company.admin, approval)["is_log_intact"]
