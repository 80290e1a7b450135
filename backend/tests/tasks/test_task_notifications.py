from uuid import uuid4

from tests.support.notifications import list_notification_kinds, list_notifications
from tests.support.tasks import create_task, patch_task, post_task_comment


def test_assignment_notifies_assignee_with_link(company):
    task = create_task(company.admin, company.employee, title="Order gas")

    [notification] = list_notifications(company.employee)

    expected = {
        "kind": "task_assigned",
        "entity_id": company.entity_id,
        "actor": {"id": company.admin.user_id, "name": company.admin.user["name"]},
        "values": {"title": "Order gas"},
        "link": {"purpose": "task", "id": task["id"]},
    }
    assert {name: notification[name] for name in expected} == expected


def test_self_assignment_notifies_nobody(company):
    create_task(company.admin, company.admin)

    assert list_notification_kinds(company.admin) == []


def test_reassignment_notifies_new_assignee(company):
    patch_task(company.admin, create_task(company.admin), assignee_id=company.employee.user_id)

    assert list_notification_kinds(company.employee) == ["task_assigned"]


def test_completion_notifies_creator(company):
    patch_task(company.employee, create_task(company.admin, company.employee), status="done")

    assert list_notification_kinds(company.admin) == ["task_done"]


def test_reopening_notifies_assignee(company):
    task = create_task(company.employee, company.employee, status="done")

    patch_task(company.admin, task, status="open")

    assert list_notification_kinds(company.employee) == ["task_reopened"]


def test_comment_notifies_earlier_author(company):
    task = create_task(company.admin)
    post_task_comment(company.trustee, task)

    post_task_comment(company.admin, task)

    assert list_notification_kinds(company.trustee) == ["task_commented"]


def test_comment_skips_earlier_author_without_access(company):
    task = create_task(company.admin, company.employee)
    post_task_comment(company.employee, task)
    patch_task(company.admin, task, assignee_id=None)

    post_task_comment(company.admin, task)

    assert list_notification_kinds(company.employee) == ["task_assigned"]


def test_repeated_comment_notifies_creator_once(company):
    task = create_task(company.admin, company.employee)
    comment_id = str(uuid4())

    for _ in range(2):
        post_task_comment(company.employee, task, id=comment_id)

    assert list_notification_kinds(company.admin) == ["task_commented"]
