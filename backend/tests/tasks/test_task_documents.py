from uuid import uuid4

import pytest

from tests.support.api import get_body, get_error
from tests.support.documents import upload_document
from tests.support.tasks import create_task, list_task_titles, patch_task


@pytest.fixture
def restricted_id(company):
    return upload_document(company.admin, "Salaries.pdf")["id"]


@pytest.fixture
def task(company, restricted_id):
    """A task of the employee, linked to a document that only admins can open."""
    return create_task(company.admin, company.employee, document_ids=[restricted_id])


def get_links(client, task):
    return get_body(client.get(f"/tasks/{task['id']}/documents"))


def list_document_names(client, task):
    return [document["name"] for document in get_links(client, task)["items"]]


def test_create_task_rejects_restricted_document(company, restricted_id):
    response = company.employee.post("/tasks", title="Read", document_ids=[restricted_id])

    assert get_error(response) == (404, "not_found")
    assert list_task_titles(company.employee) == []


def test_update_task_rejects_restricted_like_unknown_document(company, task, restricted_id):
    responses = [
        patch_task(company.employee, task, document_ids=[document_id])
        for document_id in (restricted_id, str(uuid4()))
    ]

    assert {get_error(response) for response in responses} == {(404, "not_found")}


def test_create_task_rejects_document_of_other_entity(create_company, restricted_id):
    response = create_company().admin.post("/tasks", title="Read", document_ids=[restricted_id])

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("role", ["employee", "trustee"])
def test_task_omits_restricted_document(company, task, role):
    assert get_links(getattr(company, role), task) == {"items": [], "missing_access": []}


@pytest.mark.usefixtures("task")
def test_link_grants_no_access_to_file(company, restricted_id):
    assert get_error(company.employee.get(f"/documents/{restricted_id}/file")) == (404, "not_found")


def test_links_name_assignee_without_access(company, task, restricted_id):
    user = {"id": company.employee.user_id, "name": "Marta Silva"}

    missing_access = get_links(company.admin, task)["missing_access"]

    assert missing_access == [{"user": user, "document_ids": [restricted_id]}]


def test_assignee_sees_shared_document(company):
    document = upload_document(company.admin, "Menu.pdf", visible_roles="employee")

    task = create_task(company.admin, company.employee, document_ids=[document["id"]] * 2)

    assert list_document_names(company.employee, task) == ["Menu.pdf"]


def test_update_task_keeps_links_hidden_from_editor(company, task):
    document = upload_document(company.employee, "Permit.pdf")

    get_body(patch_task(company.employee, task, document_ids=[document["id"]]))

    assert list_document_names(company.admin, task) == ["Permit.pdf", "Salaries.pdf"]


def test_update_task_removes_link(company, task):
    get_body(patch_task(company.admin, task, document_ids=[]))

    assert list_document_names(company.admin, task) == []


def test_link_change_increments_version(company, task):
    assert get_body(patch_task(company.admin, task, document_ids=[]))["version"] == 2


def test_deleting_document_removes_link(company, task, restricted_id):
    get_body(company.admin.delete(f"/documents/{restricted_id}"))

    assert list_document_names(company.admin, task) == []
