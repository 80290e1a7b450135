from tests.support.api import get_items
from tests.support.database import execute_sql


def list_audit_events(client, **filters):
    """Return the events newest first."""
    return get_items(client.get("/audit-events", **filters))


def list_audit_actions(client, record):
    """Return the actions on `record`, oldest first."""
    return [event["action"] for event in list_audit_events(client, object_id=record["id"])][::-1]


def execute_without_trigger(company, statement):
    """Run `statement`, which ends in a WHERE clause, on the company's audit events."""
    execute_sql(
        company.app,
        f"""ALTER TABLE audit_event DISABLE TRIGGER audit_event_append_only;
        {statement} AND entity_id = :entity_id;
        ALTER TABLE audit_event ENABLE TRIGGER audit_event_append_only""",
        entity_id=company.entity_id,
    )
