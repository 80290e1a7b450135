from tests.access.table import ALL_ROLES, ExampleRequest, allow_roles
from tests.support import tasks


def create_task_path(company):
    """Return the path of a task that the manager has assigned to the employee."""
    return f"/tasks/{tasks.create_task(company.manager, company.employee)['id']}"


@allow_roles(*ALL_ROLES)
def list_tasks(company):
    return ExampleRequest("/tasks")


@allow_roles(*ALL_ROLES)
def create_task(company):
    return ExampleRequest("/tasks", {"title": "Order gas", "assignee_id": company.admin.user_id})


@allow_roles(*ALL_ROLES)
def get_task(company):
    return ExampleRequest(create_task_path(company))


@allow_roles(*ALL_ROLES)
def update_task(company):
    return ExampleRequest(create_task_path(company), {"status": "done", "version": 1})


@allow_roles("admin", "manager")
def delete_task(company):
    return ExampleRequest(create_task_path(company))


@allow_roles(*ALL_ROLES)
def list_task_documents(company):
    return ExampleRequest(f"{create_task_path(company)}/documents")


@allow_roles(*ALL_ROLES)
def list_task_comments(company):
    return ExampleRequest(f"{create_task_path(company)}/comments")


@allow_roles(*ALL_ROLES)
def create_task_comment(company):
    return ExampleRequest(f"{create_task_path(company)}/comments", {"body": "Done by Friday"})
