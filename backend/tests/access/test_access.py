"""Checks every operation of the OpenAPI document against the access table."""

import re
from uuid import uuid4

import pytest

from tests.access.all_rules import ANONYMOUS_OPERATIONS, ENTITY_OPERATIONS, USER_OPERATIONS
from tests.access.table import ALL_ROLES
from tests.support.api import ApiClient, get_error
from tests.support.fuzzing import load_api_schema
from tests.support.openapi import get_openapi_document

RECORD_ID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


@pytest.fixture(scope="module")
def operations(app):
    """The method and path template of each operation id."""
    return {
        operation["operationId"]: (method.upper(), path)
        for path, path_item in get_openapi_document(app)["paths"].items()
        for method, operation in path_item.items()
        if method != "parameters"
    }


@pytest.fixture(scope="module")
def other_admin(create_company):
    """The admin of an unrelated entity. Tests can share it, because its requests are rejected."""
    return create_company().admin


def send_request(client, method, request):
    body = {} if request.json is None else {"json": request.json}
    return client.request(method, request.path, **body, **request.options)


def test_access_table_covers_every_operation(operations):
    assert set(operations) == ANONYMOUS_OPERATIONS | USER_OPERATIONS | set(ENTITY_OPERATIONS)


def test_every_route_is_an_operation_with_a_unique_id(app, operations):
    assert len(list(app.url_map.iter_rules())) == len(operations)


@pytest.mark.parametrize("operation_id", sorted(USER_OPERATIONS))
def test_user_operation_rejects_anonymous_caller(anonymous_client, operations, operation_id):
    method, path_template = operations[operation_id]
    path = re.sub(r"\{\w+\}", str(uuid4()), path_template)

    assert get_error(anonymous_client.request(method, path)) == (401, "unauthorized")


@pytest.mark.parametrize("operation_id", sorted(ENTITY_OPERATIONS))
def test_entity_operation_rejects_other_callers(
    app, company, other_admin, operations, operation_id
):
    rule = ENTITY_OPERATIONS[operation_id]
    request = rule.build_request(company)
    non_member = ApiClient(app, other_admin.token)
    non_member.entity_id = company.entity_id
    callers = {"anonymous": ApiClient(app), "non_member": non_member}
    callers |= {role: getattr(company, role) for role in ALL_ROLES if role not in rule.roles}
    if RECORD_ID_PATTERN.search(f"{request.path} {request.json}"):
        callers["admin_in_other_entity"] = other_admin

    method, _ = operations[operation_id]
    status_codes = {
        name: send_request(client, method, request).status_code for name, client in callers.items()
    }

    assert status_codes == dict.fromkeys(callers, 404) | {"anonymous": 401}


@pytest.mark.parametrize(
    ("operation_id", "role"),
    [(name, role) for name, rule in sorted(ENTITY_OPERATIONS.items()) for role in rule.roles],
)
def test_entity_operation_accepts_allowed_role(company, operations, operation_id, role):
    client = getattr(company, role)
    request = ENTITY_OPERATIONS[operation_id].build_request(company)

    method, _ = operations[operation_id]
    response = send_request(client, method, request)

    assert response.status_code < 300, response.text
    load_api_schema(company.app).find_operation_by_id(operation_id).validate_response(response)
