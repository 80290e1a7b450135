from tests.access.table import ALL_ROLES, ExampleRequest, allow_roles
from tests.support import approvals
from tests.support.approvals import build_approval

READER_ROLES = ("admin", "trustee", "employee")


def create_approval_path(company):
    """Create a request of the trustee whose only approver is the employee."""
    return f"/approvals/{approvals.create_approval(company.trustee, [company.employee])['id']}"


@allow_roles(*ALL_ROLES)
def list_approvals(company):
    return ExampleRequest("/approvals")


@allow_roles("admin", "trustee")
def create_approval(company):
    return ExampleRequest("/approvals", build_approval([company.admin]))


@allow_roles(*READER_ROLES)
def get_approval(company):
    return ExampleRequest(create_approval_path(company))


@allow_roles("admin", "trustee")
def update_approval(company):
    return ExampleRequest(create_approval_path(company), build_approval([company.admin], version=1))


@allow_roles("admin", "trustee")
def withdraw_approval(company):
    return ExampleRequest(f"{create_approval_path(company)}/withdraw")


@allow_roles("employee")
def decide_approval(company):
    return ExampleRequest(f"{create_approval_path(company)}/decisions", {"decision": "approved"})


@allow_roles(*READER_ROLES)
def get_approval_history(company):
    return ExampleRequest(f"{create_approval_path(company)}/history")


@allow_roles(*READER_ROLES)
def list_approval_comments(company):
    return ExampleRequest(f"{create_approval_path(company)}/comments")


@allow_roles(*READER_ROLES)
def create_approval_comment(company):
    return ExampleRequest(f"{create_approval_path(company)}/comments", {"body": "Page 3?"})
