from tests.support.api import get_body, get_items


def create_task(client, assignee=None, **values):
    """Create a task as `client`. `assignee` is another client."""
    values = {
        "title": "Count the wine cellar",
        "assignee_id": assignee and assignee.user_id,
        **values,
    }
    return get_body(client.post("/tasks", **values))


def patch_task(client, task, **values):
    return client.patch(f"/tasks/{task['id']}", version=task["version"], **values)


def post_task_comment(client, task, body="Is Friday early enough?", **values):
    return client.post(f"/tasks/{task['id']}/comments", body=body, **values)


def list_task_titles(client, **query):
    return [task["title"] for task in get_items(client.get("/tasks", **query))]
