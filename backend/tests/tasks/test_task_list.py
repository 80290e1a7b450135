from functools import partial

import pytest

from tests.support.api import get_body, get_items
from tests.support.database import count_queries
from tests.support.tasks import create_task, list_task_titles, patch_task, post_task_comment


@pytest.mark.parametrize(
    ("role", "task_filter", "expected_titles"),
    [
        ("trustee", "all", {"Assigned", "Created", "Other"}),
        ("employee", "all", {"Assigned", "Created"}),
        ("employee", "mine", {"Assigned"}),
        ("employee", "created", {"Created"}),
        ("manager", "all", set()),
    ],
)
def test_list_depends_on_role_and_filter(company, role, task_filter, expected_titles):
    create_task(company.admin, company.employee, title="Assigned")
    create_task(company.employee, company.admin, title="Created")
    create_task(company.admin, title="Other")

    assert set(list_task_titles(getattr(company, role), filter=task_filter)) == expected_titles


def test_overdue_filter_matches_unfinished_tasks_due_before_today(company):
    create_task(company.admin, title="Yesterday", due="2027-03-10")
    create_task(company.admin, title="Today", due="2027-03-11")
    create_task(company.admin, title="Done", due="2027-03-10", status="done")
    create_task(company.admin, title="No due date")

    assert list_task_titles(company.admin, filter="overdue") == ["Yesterday"]


@pytest.mark.parametrize("search", ["marz", "ZÜRICH lohn", "100%"])
def test_search_matches_title_and_description(company, search):
    create_task(company.admin, title="Lohn März", description="Zürich, 100%")
    create_task(company.admin, title="Order 100 napkins")

    assert list_task_titles(company.admin, search=search) == ["Lohn März"]


def test_pages_of_unfinished_tasks_are_sorted_by_due_date(company):
    for title, due in [("C", None), ("B", "2027-04-01"), ("D", None), ("A", "2027-03-12")]:
        create_task(company.admin, title=title, due=due)

    page = get_body(company.admin.get("/tasks", status="open", limit=3))

    assert [task["title"] for task in page["items"]] == ["A", "B", "C"]
    assert list_task_titles(company.admin, status="open", cursor=page["next_cursor"]) == ["D"]


def test_done_tasks_are_sorted_by_last_change(company):
    first_task = create_task(company.admin, title="First")
    create_task(company.admin, title="Second", status="done")
    create_task(company.admin, title="Open")

    patch_task(company.admin, first_task, status="done")

    assert list_task_titles(company.admin, status="done") == ["First", "Second"]


def test_list_counts_comments_of_each_task(company):
    post_task_comment(company.admin, create_task(company.admin))
    create_task(company.admin)

    assert [task["comment_count"] for task in get_items(company.admin.get("/tasks"))] == [0, 1]


def test_list_query_count_is_independent_of_row_count(app, company):
    list_tasks = partial(company.admin.get, "/tasks")
    create_task(company.admin)
    expected_count = count_queries(app, list_tasks)

    post_task_comment(company.employee, create_task(company.trustee, company.employee))

    assert count_queries(app, list_tasks) == expected_count
