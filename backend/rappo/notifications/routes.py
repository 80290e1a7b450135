from uuid import UUID

from rappo.accounts.sessions import get_current_user
from rappo.core.api import Blueprint, Payload
from rappo.core.pagination import Page, PageQuerySchema, build_page_schema, fetch_page
from rappo.core.route_access import allow_without_entity
from rappo.notifications import queries, schemas, services
from rappo.notifications.models import Notification, NotificationSettings

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@allow_without_entity
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.NotificationSchema))
def list_notifications(query: Payload) -> Page[Notification]:
    """List the user's notifications from all entities, newest first."""
    statement = queries.select_visible_notifications(get_current_user())
    sort_columns = [Notification.created_at, Notification.id]
    return fetch_page(statement, sort_columns, descending=True, **query)


@blueprint.get("/notifications/unread-count")
@allow_without_entity
@blueprint.response(200, schemas.UnreadCountSchema)
def count_unread_notifications() -> Payload:
    return {"unread_count": queries.count_unread_notifications(get_current_user())}


@blueprint.post("/notifications/<uuid:notification_id>/read")
@allow_without_entity
@blueprint.response(204)
def mark_notification_read(notification_id: UUID) -> None:
    services.mark_notification_read(get_current_user(), notification_id)


@blueprint.post("/notifications/read")
@allow_without_entity
@blueprint.arguments(schemas.NotificationSelectionSchema, required=False)
@blueprint.response(204)
def mark_notifications_read(payload: Payload) -> None:
    """Mark the notifications about `record_id` as read, or without it, all of them."""
    services.mark_notifications_read(get_current_user(), **payload)


@blueprint.get("/notifications/settings")
@allow_without_entity
@blueprint.response(200, schemas.NotificationSettingsSchema)
def get_notification_settings() -> NotificationSettings:
    return queries.load_notification_settings(get_current_user())


@blueprint.put("/notifications/settings")
@allow_without_entity
@blueprint.arguments(schemas.NotificationSettingsSchema)
@blueprint.response(200, schemas.NotificationSettingsSchema)
def update_notification_settings(payload: Payload) -> NotificationSettings:
    return services.update_notification_settings(get_current_user(), **payload)
