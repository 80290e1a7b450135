from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal, select, update
from sqlalchemy.dialects.postgresql import JSONB, insert

from rappo.accounts.models import User
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.core.records import get_record
from rappo.core.serialization import convert_to_json_value
from rappo.entities.actor import Actor
from rappo.entities.live import publish_user_change
from rappo.entities.models import Membership
from rappo.entities.queries import build_active_membership_filter
from rappo.notifications.models import Notification, NotificationSettings
from rappo.notifications.queries import build_unread_filter, select_visible_notifications


def notify_members(
    actor: Actor, audience: ColumnElement[bool], kind: str, link: Mapping[str, Any], **values: Any
) -> None:
    """Notify the active members in `audience`, except `actor`.

    `link` opens the record, as in `{"purpose": "task", "id": task.id}`. `values` fill the
    placeholders of the app's text `notifications.kinds.<kind>`.
    """
    columns: dict[str, Any] = {
        "id": func.gen_random_uuid(),
        "entity_id": Membership.entity_id,
        "user_id": Membership.user_id,
        "actor_id": literal(actor.user_id),
        "kind": literal(kind),
        "text_values": literal(convert_to_json_value(values), JSONB),
        "link": literal(convert_to_json_value(link), JSONB),
        "created_at": literal(get_now()),
    }
    rows = select(*columns.values()).where(
        Membership.entity_id == actor.entity_id,
        Membership.user_id != actor.user_id,
        build_active_membership_filter(),
        audience,
    )
    statement = insert(Notification).from_select(list(columns), rows)
    if user_ids := session.scalars(statement.returning(Notification.user_id)).all():
        publish_user_change(user_ids, "notifications")


def mark_notification_read(user: User, notification_id: UUID) -> None:
    """Mark the notification as read, along with all others that open the same record."""
    notification = get_record(select_visible_notifications(user), notification_id)
    _mark_read(user, Notification.link == notification.link)


def mark_notifications_read(user: User, *, record_id: str | None = None) -> None:
    """Mark the notifications about `record_id` as read, or without it, all of them."""
    _mark_read(user, Notification.link.contains({} if record_id is None else {"id": record_id}))


def update_notification_settings(user: User, **values: Any) -> NotificationSettings:
    settings = session.scalars(
        insert(NotificationSettings)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
        .returning(NotificationSettings)
    ).one()
    publish_user_change([user.id], "notification_settings")
    return settings


def _mark_read(user: User, criterion: ColumnElement[bool]) -> None:
    updated_ids = session.scalars(
        update(Notification)
        .where(build_unread_filter(user), criterion)
        .values(read_at=get_now(), is_digest_pending=False)
        .returning(Notification.id)
    ).all()
    if updated_ids:
        publish_user_change([user.id], "notifications")
