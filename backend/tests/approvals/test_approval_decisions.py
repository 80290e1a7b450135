from functools import partial

import pytest

from tests.support.api import get_body, get_error, get_field_errors, run_concurrently
from tests.support.approvals import create_approval, post_decision, put_approval
from tests.support.audit import list_audit_actions
from tests.support.employees import put_membership
from tests.support.notifications import list_notification_kinds


@pytest.fixture
def approval(company):
    return create_approval(company.trustee, [company.admin, company.employee])


def test_approving_opens_next_step(company, approval):
    result = get_body(post_decision(company.admin, approval))

    assert (result["status"], result["open_approver_id"]) == ("pending", company.employee.user_id)


def test_approving_last_step_approves_request(company, approval):
    post_decision(company.admin, approval)

    assert get_body(post_decision(company.employee, approval))["status"] == "approved"


def test_rejection_ends_request_without_opening_next_step(company, approval):
    result = get_body(post_decision(company.admin, approval, "rejected", comment="Wrong year"))

    assert result["status"] == "rejected"
    assert [step["decision"] for step in result["steps"]] == ["rejected", "pending"]
    assert result["steps"][1]["opened_at"] is None


def test_rejection_requires_comment(company, approval):
    response = post_decision(company.admin, approval, "rejected", comment="  ")

    assert get_field_errors(response) == {"comment": "required"}


def test_pending_is_not_a_decision(company, approval):
    response = post_decision(company.admin, approval, "pending")

    assert get_field_errors(response) == {"decision": "invalid"}


def test_later_approver_cannot_decide_early(company, approval):
    assert get_error(post_decision(company.employee, approval)) == (409, "approval_step_not_open")


def test_later_approver_cannot_decide_after_rejection(company, approval):
    post_decision(company.admin, approval, "rejected", comment="Wrong year")

    assert get_error(post_decision(company.employee, approval)) == (409, "approval_step_not_open")


def test_withdrawn_request_cannot_be_decided(company, approval):
    company.trustee.post(f"/approvals/{approval['id']}/withdraw")

    assert get_error(post_decision(company.admin, approval)) == (409, "approval_step_not_open")


def test_concurrent_decisions_record_one(company, approval):
    decide = partial(post_decision, company.admin, approval, comment="Checked")

    responses = run_concurrently([partial(decide, "approved"), partial(decide, "rejected")] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert len(list_audit_actions(company.admin, approval)) == 2


def test_decision_on_outdated_version_is_rejected(company, approval):
    get_body(put_approval(company.trustee, approval, [company.admin]))

    response = post_decision(company.admin, approval, version=approval["version"])

    assert get_error(response) == (409, "version_conflict")


def test_approver_is_notified_once_step_opens(company, approval):
    assert list_notification_kinds(company.employee) == []

    post_decision(company.admin, approval)

    assert list_notification_kinds(company.employee) == ["approval_turn"]


def test_rejection_notifies_requester_but_not_later_approver(company, approval):
    post_decision(company.admin, approval, "rejected", comment="Wrong year")

    assert list_notification_kinds(company.trustee) == ["approval_rejected"]
    assert list_notification_kinds(company.employee) == []


def test_decision_is_published_to_readers_only(company, approval, live_events):
    company.create_member()

    recipient_ids = live_events.get_recipient_ids(
        "approvals", lambda: post_decision(company.admin, approval)
    )

    readers = (company.admin, company.trustee, company.employee)
    assert recipient_ids == {reader.user_id for reader in readers}


def test_demoted_requester_is_not_notified_of_the_decision(company):
    requester = company.create_member("admin")
    approval = create_approval(requester, [company.admin])
    get_body(put_membership(company.admin, requester, role="employee"))

    get_body(post_decision(company.admin, approval))

    assert list_notification_kinds(requester) == []
