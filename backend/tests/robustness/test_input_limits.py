"""Sends values beyond the limits to every field of the OpenAPI document."""

import re
from uuid import uuid4

import pytest

from tests.support.api import get_error
from tests.support.openapi import get_openapi_document

# These are hashed, decoded or verified, and never stored or used in a query as they are.
OPAQUE_FIELDS = {"password", "current_password", "new_password", "token", "cursor"}


@pytest.fixture(scope="module")
def inputs(app):
    """The method, path, test client option and field schemas of every query and JSON body."""
    document = get_openapi_document(app)
    return [
        (method, re.sub(r"\{\w+\}", str(uuid4()), path), option_name, field_schemas)
        for path, path_item in document["paths"].items()
        for method, operation in path_item.items()
        if method != "parameters"
        for option_name, field_schemas in get_field_schemas(document, operation).items()
    ]


def get_field_schemas(document, operation):
    parameters = operation.get("parameters", [])
    schemas = {"query_string": {item["name"]: item["schema"] for item in parameters}}
    if body := operation.get("requestBody", {}).get("content", {}).get("application/json"):
        schema_name = body["schema"]["$ref"].rpartition("/")[2]
        schemas["json"] = document["components"]["schemas"][schema_name]["properties"]
    return schemas


@pytest.mark.parametrize(
    ("keyword", "keyword_value", "value"),
    [
        pytest.param("type", "string", "a\0b", id="nul_byte"),
        pytest.param("type", "string", "x" * 20_001, id="long_text"),
        pytest.param("type", "integer", 2**63, id="large_integer"),
        pytest.param("type", "array", [str(uuid4())] * 5001, id="long_list"),
        pytest.param("format", "date", "9999-12-31", id="date_in_9999"),
        pytest.param("format", "date-time", "9999-12-31T23:59:59-12:00", id="timestamp_in_9999"),
    ],
)
def test_every_field_rejects_value_beyond_limit(company, inputs, keyword, keyword_value, value):
    accepted_fields = {}
    for method, path, option_name, field_schemas in inputs:
        values = {
            name: value
            for name, schema in field_schemas.items()
            if schema.get(keyword) in (keyword_value, [keyword_value, "null"])
        }
        if values:
            response = company.admin.request(method, path, **{option_name: values})
            assert 400 <= response.status_code < 500, (method, path)
            accepted_fields[method, path] = values.keys() - response.json["details"] - OPAQUE_FIELDS

    assert accepted_fields
    assert {operation: names for operation, names in accepted_fields.items() if names} == {}


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("[" * 100_000, id="deep_nesting"),
        pytest.param('{"name": ' + "9" * 5000 + "}", id="long_number"),
        pytest.param(b'{"name": "\xff"}', id="invalid_utf8"),
    ],
)
def test_unparsable_json_is_rejected(company, body):
    response = company.admin.request(
        "POST", "/locations", data=body, content_type="application/json"
    )

    assert get_error(response) == (400, "bad_request")
