from tests.access.table import USER_OPERATIONS

USER_OPERATIONS.update(
    [
        "list_notifications",
        "count_unread_notifications",
        "mark_notification_read",
        "mark_notifications_read",
        "get_notification_settings",
        "update_notification_settings",
    ]
)
