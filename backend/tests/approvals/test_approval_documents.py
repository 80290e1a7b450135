import pytest

from tests.support.api import get_body, get_error
from tests.support.approvals import build_approval, create_approval, post_decision, put_approval
from tests.support.documents import upload_document


@pytest.fixture
def restricted_document(company):
    return upload_document(company.admin, "Salaries.pdf")


def can_read_file(client, document):
    return client.get(f"/documents/{document['id']}/file").status_code == 200


def test_approver_can_read_documents(company, restricted_document):
    create_approval(company.admin, [company.admin, company.employee], [restricted_document])

    assert can_read_file(company.employee, restricted_document)


def test_create_rejects_document_that_requester_cannot_see(company, restricted_document):
    body = build_approval([company.trustee], [restricted_document])

    assert company.trustee.post("/approvals", **body).status_code == 404
    assert not can_read_file(company.trustee, restricted_document)


def test_edit_rejects_document_that_requester_cannot_see(company, restricted_document):
    approval = create_approval(company.trustee, [company.trustee])

    response = put_approval(company.trustee, approval, [company.trustee], [restricted_document])

    assert response.status_code == 404


def test_create_rejects_certificate(company):
    certificate = upload_document(company.admin, purpose="certificate")

    response = company.admin.post("/approvals", **build_approval([company.admin], [certificate]))

    assert response.status_code == 404


@pytest.mark.parametrize(
    "path_template", ["/approvals", "/approvals/{id}", "/approvals/{id}/history", "/audit-events"]
)
def test_response_omits_restricted_document(company, restricted_document, path_template):
    approval = create_approval(company.admin, [company.admin], [restricted_document])
    post_decision(company.admin, approval)
    path = path_template.format(id=approval["id"])

    response_text = company.trustee.get(path).text

    assert approval["title"] in response_text
    assert "Salaries.pdf" not in response_text
    assert restricted_document["id"] not in response_text
    assert "Salaries.pdf" in company.admin.get(path).text


def test_edit_revokes_access_of_removed_approver_only(company, restricted_document):
    approvers = [company.employee, company.trustee]
    approval = create_approval(company.admin, approvers, [restricted_document])

    get_body(put_approval(company.admin, approval, [company.trustee], [restricted_document]))

    assert not can_read_file(company.employee, restricted_document)
    assert can_read_file(company.trustee, restricted_document)


def test_edit_keeps_access_that_another_request_needs(company, restricted_document):
    approval = create_approval(company.admin, [company.employee], [restricted_document])
    create_approval(company.admin, [company.employee], [restricted_document])

    get_body(put_approval(company.admin, approval, [company.admin]))

    assert can_read_file(company.employee, restricted_document)


def test_linked_document_cannot_be_deleted(company, restricted_document):
    create_approval(company.admin, [company.admin], [restricted_document])

    response = company.admin.delete(f"/documents/{restricted_document['id']}")

    assert get_error(response) == (409, "document_in_use")
