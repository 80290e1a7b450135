from tests.support.api import get_items
from tests.support.database import execute_sql


def list_notifications(client):
    return get_items(client.get("/notifications"))


def list_notification_kinds(client):
    """Return the kinds in the inbox of `client`, newest first."""
    return [notification["kind"] for notification in list_notifications(client)]


def end_access(client):
    statement = "UPDATE membership SET access_end_date = '2027-03-10' WHERE id = :id"
    execute_sql(client.app, statement, id=client.membership_id)
