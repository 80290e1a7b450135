"""A Schemathesis run of several minutes, which pytest collects only if given this file's path.

A generated id matches no row, so each request starts from the access table's valid example.
"""

import os
from functools import partial
from urllib.parse import parse_qsl, urlsplit

import pytest
from hypothesis import strategies

from tests.access.all_rules import ANONYMOUS_OPERATIONS, ENTITY_OPERATIONS, USER_OPERATIONS
from tests.support.fuzzing import fuzz_operation

REQUEST_COUNT = int(os.environ.get("FUZZ_REQUEST_COUNT", "50"))


def draw_mixed_values(data, example_values, generated_values):
    """Return `example_values`, overridden by a random subset of `generated_values`."""
    return example_values | {
        name: value for name, value in generated_values.items() if data.draw(strategies.booleans())
    }


def apply_example(app, example, case, data):
    url = urlsplit(example.path)
    _, path_values = app.url_map.bind("").match(url.path, case.method)
    case.path_parameters = {name: str(value) for name, value in path_values.items()}
    case.query = draw_mixed_values(data, dict(parse_qsl(url.query)), case.query)
    if example.json is not None and isinstance(case.body, dict):
        case.body = draw_mixed_values(data, example.json, case.body)


@pytest.mark.parametrize("operation_id", sorted(ENTITY_OPERATIONS))
def test_entity_operation_conforms_to_schema(app, company, operation_id):
    rule = ENTITY_OPERATIONS[operation_id]
    client = getattr(company, rule.roles[0])
    adjust_case = partial(apply_example, app, rule.build_request(company))

    fuzz_operation(client, operation_id, REQUEST_COUNT, adjust_case)


@pytest.mark.parametrize("operation_id", sorted(ANONYMOUS_OPERATIONS | USER_OPERATIONS))
def test_operation_without_entity_conforms_to_schema(company, operation_id):
    fuzz_operation(company.admin, operation_id, REQUEST_COUNT)
