from functools import cache

import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.support.openapi import get_openapi_document

CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]


@cache
def load_api_schema(app):
    """Return a Schemathesis schema whose requests go to `app` through WSGI."""
    schema = schemathesis.openapi.from_dict(get_openapi_document(app))
    schema.app = app
    return schema


def fuzz_operation(client, operation_id, request_count, adjust_case=None):
    """Send seeded requests. Fail on a 5xx or on a response outside the OpenAPI document."""
    operation = load_api_schema(client.app).find_operation_by_id(operation_id)
    headers = {"Authorization": f"Bearer {client.token}", "X-Entity-Id": client.entity_id or ""}

    # Requests change the database, so a failure cannot be replayed for shrinking.
    @settings(
        max_examples=request_count, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(case=operation.as_strategy(headers=headers), data=strategies.data())
    def send_request(case, data):
        if adjust_case:
            adjust_case(case, data)
        case.call_and_validate(headers=headers, checks=CHECKS)

    send_request()
