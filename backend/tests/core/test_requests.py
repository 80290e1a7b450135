from uuid import uuid4

from tests.support.api import get_body, get_error, get_field_errors, get_items, run_concurrently


def test_unknown_path_returns_json_error(anonymous_client):
    assert get_error(anonymous_client.get("/unknown")) == (404, "not_found")


def test_malformed_json_is_rejected(company):
    response = company.admin.request(
        "POST", "/locations", data="{", content_type="application/json"
    )

    assert get_error(response) == (400, "bad_request")


def test_oversized_body_is_rejected(company):
    response = company.admin.post("/locations", name="x" * 2_000_000)

    assert get_error(response) == (413, "payload_too_large")


def test_nul_byte_in_text_is_rejected(company):
    assert get_field_errors(company.admin.post("/locations", name="a\0b")) == {"name": "invalid"}


def test_text_is_trimmed_and_normalized(company):
    location = get_body(company.admin.post("/locations", name=" Zu\u0308rich\n West "))

    assert location["name"] == "Zürich West"


def test_concurrent_creates_with_same_id_return_one_record(company):
    body = {"id": str(uuid4()), "name": "Harbour"}

    responses = run_concurrently([lambda: company.admin.post("/locations", **body)] * 3)

    assert [get_body(response)["id"] for response in responses] == [body["id"]] * 3


def test_create_rejects_id_of_another_entity(company, create_company):
    response = create_company().admin.post("/locations", id=company.location_id, name="Harbour")

    assert get_error(response) == (409, "id_conflict")


def test_cursor_continues_after_last_item(company):
    for name in ("C", "A", "B"):
        company.create_location(name)
    cursor = get_body(company.admin.get("/locations", limit=2))["next_cursor"]

    items = get_items(company.admin.get("/locations", cursor=cursor))

    assert [item["name"] for item in items] == ["C"]


def test_invalid_cursor_is_rejected(company):
    assert get_field_errors(company.admin.get("/locations", cursor="x")) == {"cursor": "invalid"}


def test_cors_is_closed_by_default(anonymous_client):
    response = anonymous_client.request("GET", "/health", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers
