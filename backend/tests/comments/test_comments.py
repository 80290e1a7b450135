from functools import partial
from uuid import uuid4

import pytest

from tests.support.api import get_body, get_error, get_field_errors, get_items, run_concurrently
from tests.support.database import count_queries, execute_sql
from tests.support.tasks import create_task, post_task_comment


@pytest.fixture
def task(company):
    return create_task(company.admin)


def list_comment_bodies(client, task):
    return [comment["body"] for comment in get_items(client.get(f"/tasks/{task['id']}/comments"))]


def test_thread_is_sorted_oldest_first(company, task):
    for body in ("First", "Second\nline"):
        post_task_comment(company.admin, task, body)

    assert list_comment_bodies(company.admin, task) == ["First", "Second\nline"]


def test_repeated_id_creates_one_comment(company, task):
    send_request = partial(post_task_comment, company.admin, task, "Hello", id=str(uuid4()))

    run_concurrently([send_request, send_request])

    assert list_comment_bodies(company.admin, task) == ["Hello"]


def test_id_from_other_thread_does_not_return_that_comment(company, task):
    comment = get_body(post_task_comment(company.admin, task))

    response = post_task_comment(company.employee, create_task(company.employee), id=comment["id"])

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [(" \n", "required"), ("x" * 4001, "too_long")],
    ids=["blank", "long"],
)
def test_create_comment_rejects_invalid_body(company, task, body, expected_code):
    assert get_field_errors(post_task_comment(company.admin, task, body)) == {"body": expected_code}


def test_comment_keeps_version_of_parent(company, task):
    post_task_comment(company.admin, task)

    assert get_body(company.admin.get(f"/tasks/{task['id']}"))["version"] == task["version"]


def test_deleting_parent_deletes_comments(app, company, task):
    post_task_comment(company.admin, task)

    company.admin.delete(f"/tasks/{task['id']}")

    assert execute_sql(app, "SELECT id FROM comment WHERE parent_id = :id", id=task["id"]) == []


def test_thread_query_count_is_independent_of_row_count(app, company, task):
    list_comments = partial(list_comment_bodies, company.admin, task)
    expected_count = count_queries(app, list_comments)

    post_task_comment(company.trustee, task)

    assert count_queries(app, list_comments) == expected_count
