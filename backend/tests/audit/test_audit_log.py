from datetime import timedelta

from tests.support.api import get_body
from tests.support.approvals import create_approval
from tests.support.audit import execute_without_trigger, list_audit_events
from tests.support.database import count_queries
from tests.support.documents import upload_document


def list_object_ids(client, **filters):
    return [event["object_id"] for event in list_audit_events(client, **filters)]


def test_log_lists_own_entity_newest_first(company, create_company):
    create_company()
    location_id = company.create_location("Lakeside")

    assert list_object_ids(company.admin, area="company") == [location_id, company.entity_id]


def test_log_filters_by_area(company):
    approval = create_approval(company.admin, [company.admin])

    assert list_object_ids(company.admin, area="approvals") == [approval["id"]]


def test_log_filters_by_actor(company):
    upload_document(company.trustee)

    events = list_audit_events(company.admin, actor_id=company.trustee.user_id)

    assert [event["actor"]["name"] for event in events] == ["Reto Meier"]


def test_log_filters_by_swiss_date(company, clock):
    clock.shift(timedelta(hours=10, minutes=30))
    location_id = company.create_location("Created at 00:30")

    assert list_object_ids(company.admin, area="company", **{"from": "2027-03-12"}) == [location_id]
    assert list_object_ids(company.admin, area="company", to="2027-03-11") == [company.entity_id]


def test_trustee_sees_events_of_visible_documents_only(company):
    upload_document(company.admin, "Salaries.pdf", folder="Board")
    shared_document = upload_document(company.admin, visible_roles="trustee")

    assert list_object_ids(company.trustee, area="documents") == [shared_document["id"]]


def test_admin_sees_events_of_deleted_document(company):
    document = upload_document(company.admin)

    company.admin.delete(f"/documents/{document['id']}")

    assert list_object_ids(company.admin, object_type="document") == [document["id"]] * 2


def test_log_query_count_does_not_grow_with_rows(app, company):
    create_approval(company.admin, [company.trustee], [upload_document(company.admin)])
    expected_count = count_queries(app, lambda: list_audit_events(company.trustee))

    create_approval(company.trustee, [company.employee], [upload_document(company.trustee)])

    assert count_queries(app, lambda: list_audit_events(company.trustee)) == expected_count


def test_verification_route_reports_changed_event(company):
    execute_without_trigger(company, "UPDATE audit_event SET payload = '{}' WHERE sequence = 1")

    verification = get_body(company.admin.get("/audit-verification"))

    assert verification == {"is_intact": False, "valid_event_count": 0}


def test_verify_command_names_changed_event_of_each_entity(app, company, create_company):
    intact_company = create_company()
    company.create_location("Lakeside")
    execute_without_trigger(company, "UPDATE audit_event SET payload = '{}' WHERE sequence = 2")

    result = app.test_cli_runner().invoke(args=["audit", "verify"])

    assert result.exit_code == 1
    assert f"{company.entity_id} Muster AG: BROKEN at sequence 2" in result.output
    assert f"{intact_company.entity_id} Muster AG: intact" in result.output
