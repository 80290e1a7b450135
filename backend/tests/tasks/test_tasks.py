from functools import partial
from uuid import uuid4

import pytest

from tests.support.api import get_body, get_error, get_field_errors, run_concurrently
from tests.support.database import execute_sql
from tests.support.tasks import create_task, list_task_titles, patch_task


def test_create_task_needs_only_a_title(company):
    task = get_body(company.admin.post("/tasks", title="  Order   gas "))

    expected = {"title": "Order gas", "description": "", "status": "open", "assignee": None}
    assert task.items() >= expected.items()


def test_create_task_with_repeated_id_creates_one_task(company):
    send_request = partial(create_task, company.admin, id=str(uuid4()), title="Order gas")

    run_concurrently([send_request, send_request])

    assert list_task_titles(company.admin) == ["Order gas"]


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("title", " ", "required"),
        ("title", "x" * 201, "too_long"),
        ("due", "2027-02-29", "invalid"),
        ("status", "archived", "invalid"),
        ("document_ids", [str(uuid4())] * 21, "too_many"),
    ],
    ids=["blank title", "long title", "due", "status", "document count"],
)
def test_update_task_rejects_invalid_field(company, field_name, value, expected_code):
    response = patch_task(company.admin, create_task(company.admin), **{field_name: value})

    assert get_field_errors(response) == {field_name: expected_code}


def test_update_task_keeps_omitted_fields(company):
    task = create_task(company.admin, company.admin, description="Red first", due="2027-03-31")

    updated_task = get_body(patch_task(company.admin, task, status="waiting"))

    changed_fields = {name for name in task if task[name] != updated_task[name]}
    assert changed_fields == {"status", "version", "updated_at"}


def test_update_task_clears_assignee_and_due_date(company):
    task = create_task(company.admin, company.admin, due="2027-03-31")

    updated_task = get_body(patch_task(company.admin, task, assignee_id=None, due=None))

    assert (updated_task["assignee"], updated_task["due"]) == (None, None)


def test_update_task_without_change_keeps_version(company):
    task = create_task(company.admin)

    assert get_body(patch_task(company.admin, task, title=task["title"], document_ids=[])) == task


def test_concurrent_updates_accept_one(company):
    task = create_task(company.admin)

    responses = run_concurrently(
        [partial(patch_task, company.admin, task, title=title) for title in ("First", "Second")]
    )

    assert {get_error(response) for response in responses} == {
        (200, None),
        (409, "version_conflict"),
    }


def test_update_task_rejects_assignee_of_other_entity(company, create_company):
    task = create_task(company.admin)

    response = patch_task(company.admin, task, assignee_id=create_company().admin.user_id)

    assert get_error(response) == (404, "not_found")


def test_assignee_cannot_reassign_task(company):
    task = create_task(company.admin, company.employee)

    response = patch_task(company.employee, task, assignee_id=company.admin.user_id)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("role", ["manager", "employee"])
def test_task_of_others_is_not_found(company, role):
    client = getattr(company, role)
    path = f"/tasks/{create_task(company.admin)['id']}"

    responses = [
        client.get(path),
        client.patch(path, version=1, status="done"),
        client.get(f"{path}/documents"),
        client.get(f"{path}/comments"),
        client.post(f"{path}/comments", body="Hello"),
    ]

    assert {response.status_code for response in responses} == {404}


def test_task_changes_are_audited(app, company):
    task = create_task(company.admin)
    task = get_body(patch_task(company.admin, task, title="Order gas"))
    patch_task(company.admin, task, status="done")
    company.admin.delete(f"/tasks/{task['id']}")

    statement = "SELECT action FROM audit_event WHERE object_id = :id ORDER BY sequence"
    actions = [action for (action,) in execute_sql(app, statement, id=task["id"])]

    assert actions == ["created", "updated", "moved_to_done", "deleted"]


def test_live_event_reaches_only_members_who_see_the_task(company, live_events):
    company.create_member()
    expected_ids = {client.user_id for client in (company.admin, company.trustee, company.employee)}

    recipient_ids = live_events.get_recipient_ids(
        "tasks", partial(create_task, company.admin, company.employee)
    )

    assert recipient_ids == expected_ids


def test_live_event_reaches_previous_assignee(company, live_events):
    task = create_task(company.admin, company.employee)

    recipient_ids = live_events.get_recipient_ids(
        "tasks", partial(patch_task, company.admin, task, assignee_id=None)
    )

    assert company.employee.user_id in recipient_ids
