import json
import logging

import pytest
from sqlalchemy.exc import DataError

from rappo.core.logs.formatting import JsonFormatter
from tests.support.database import execute_sql

IBAN = "CH9300762011623852957"


@pytest.fixture(autouse=True)
def capture_json_logs(caplog):
    caplog.set_level(logging.INFO, "rappo")
    default_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(JsonFormatter())
    yield
    caplog.handler.setFormatter(default_formatter)


def test_request_log_holds_id_of_response(anonymous_client, caplog):
    response = anonymous_client.get("/health")

    assert json.loads(caplog.text)["request_id"] == response.headers["X-Request-Id"]


def test_request_keeps_id_from_proxy(anonymous_client):
    response = anonymous_client.request("GET", "/health", headers={"X-Request-Id": "proxy-1"})

    assert response.headers["X-Request-Id"] == "proxy-1"


def test_request_log_omits_link_token(anonymous_client, caplog):
    anonymous_client.get("/links/magic", token="secret")

    assert json.loads(caplog.text)["route"] == "/links/<purpose>"
    assert "secret" not in caplog.text


def test_forwarded_address_is_ignored_by_default(anonymous_client, caplog):
    anonymous_client.request("GET", "/health", headers={"X-Forwarded-For": "203.0.113.7"})

    assert json.loads(caplog.text)["client_address"] == anonymous_client.address


def test_library_log_omits_query_string(caplog):
    logging.getLogger("gunicorn.error").warning("Invalid line: %s", "GET /links/magic?token=secret")

    assert json.loads(caplog.text)["message"] == "Invalid line: GET /links/magic"


def test_exception_log_omits_row_values(app, caplog):
    with pytest.raises(DataError, match=IBAN) as caught:
        execute_sql(app, "SELECT CAST(:iban AS integer)", iban=IBAN)

    logging.getLogger("celery.app.trace").error("raised %r", caught.value, exc_info=caught.value)

    assert json.loads(caplog.text)["exceptions"][-1]["code"] == "22P02"
    assert IBAN not in caplog.text
