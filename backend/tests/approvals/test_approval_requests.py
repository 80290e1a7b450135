from uuid import uuid4

from tests.support.api import get_body, get_error, get_field_errors, get_items
from tests.support.approvals import build_approval, create_approval, post_decision, put_approval
from tests.support.audit import list_audit_actions
from tests.support.database import count_queries
from tests.support.documents import upload_document
from tests.support.notifications import list_notification_kinds


def list_titles(client, **filters):
    return [approval["title"] for approval in get_items(client.get("/approvals", **filters))]


def test_repeated_create_returns_first_request(company):
    request_id = str(uuid4())

    for title in ("First", "Retry"):
        create_approval(company.admin, [company.admin], id=request_id, title=title)

    assert list_titles(company.admin) == ["First"]


def test_create_requires_an_approver(company):
    response = company.admin.post("/approvals", **build_approval([]))

    assert get_field_errors(response) == {"approver_ids": "required"}


def test_create_rejects_repeated_approver(company):
    response = company.admin.post("/approvals", **build_approval([company.admin, company.admin]))

    assert get_field_errors(response) == {"approver_ids": "repeated_approver"}


def test_employee_lists_only_requests_with_own_step(company):
    create_approval(company.admin, [company.admin], title="Salaries")
    create_approval(company.admin, [company.admin, company.employee], title="Staff rules")

    assert list_titles(company.employee) == ["Staff rules"]


def test_to_decide_filter_lists_own_open_steps(company):
    create_approval(company.admin, [company.admin], title="Open")
    create_approval(company.admin, [company.trustee, company.admin], title="Later")

    assert list_titles(company.admin, to_decide=True) == ["Open"]


def test_edit_reorders_approvers(company):
    approval = create_approval(company.admin, [company.admin, company.trustee])

    result = get_body(put_approval(company.admin, approval, [company.trustee, company.admin]))

    assert [step["approver"]["name"] for step in result["steps"]] == ["Reto Meier", "Anna Keller"]
    assert result["open_approver_id"] == company.trustee.user_id


def test_edit_is_rejected_after_first_decision(company):
    approval = create_approval(company.admin, [company.admin, company.trustee])
    approval = get_body(post_decision(company.admin, approval))

    response = put_approval(company.admin, approval, [company.admin])

    assert get_error(response) == (409, "approval_has_decision")


def test_edit_of_outdated_version_is_rejected(company):
    approval = create_approval(company.admin, [company.admin])
    put_approval(company.admin, approval, [company.admin], title="First")

    response = put_approval(company.admin, approval, [company.admin], title="Second")

    assert get_error(response) == (409, "version_conflict")


def test_trustee_cannot_edit_request_of_admin(company):
    approval = create_approval(company.admin, [company.admin])

    assert put_approval(company.trustee, approval, [company.trustee]).status_code == 404


def test_approved_request_cannot_be_withdrawn(company):
    approval = create_approval(company.admin, [company.admin])
    post_decision(company.admin, approval)

    response = company.admin.post(f"/approvals/{approval['id']}/withdraw")

    assert get_error(response) == (409, "approval_closed")


def test_every_change_writes_an_audit_event(company):
    approval = create_approval(company.admin, [company.admin])

    put_approval(company.admin, approval, [company.admin, company.trustee])
    post_decision(company.admin, approval)
    company.admin.post(f"/approvals/{approval['id']}/withdraw")

    expected_actions = ["created", "updated", "approved", "withdrawn"]
    assert list_audit_actions(company.admin, approval) == expected_actions


def test_comment_notifies_requester(company):
    approval = create_approval(company.trustee, [company.admin])

    company.admin.post(f"/approvals/{approval['id']}/comments", body="Which year?")

    assert list_notification_kinds(company.trustee) == ["approval_commented"]


def test_list_query_count_does_not_grow_with_rows(app, company):
    create_approval(company.admin, [company.admin], [upload_document(company.admin)])
    expected_count = count_queries(app, lambda: list_titles(company.admin))

    for approver in (company.trustee, company.employee):
        create_approval(company.trustee, [approver], [upload_document(company.trustee)])

    assert count_queries(app, lambda: list_titles(company.admin)) == expected_count
