from tests.support.api import get_items


def list_notifications(client):
    return get_items(client.get("/notifications"))


def list_notification_kinds(client):
    """Return the kinds in the inbox of `client`, newest first."""
    return [notification["kind"] for notification in list_notifications(client)]
