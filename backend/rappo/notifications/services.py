from collections.abc import Mapping
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from rappo.accounts.models import User
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.core.records import get_record
from rappo.core.serialization import convert_to_json_value
from rappo.entities.actor import Actor
from rappo.entities.audiences import ALL_MEMBERS, AUDIENCE_USER_IDS, Audience, build_audience_filter
from rappo.entities.live import publish_user_change
from rappo.entities.models import Membership
from rappo.notifications.models import Notification, NotificationSettings
from rappo.notifications.queries import build_unread_filter, select_visible_notifications

# A bulk approval that waited for a locked row could deadlock with `_mark_read` or the digest job.
DISMISSED_IDS = (
    select(Notification.id)
    .where(
        Notification.link == bindparam("dismissed_link"),
        Notification.kind == bindparam("dismissed_kind"),
        Notification.read_at.is_(None),
    )
    .with_for_update(skip_locked=True)
)
DISMISS_STATEMENT = (
    update(Notification)
    .where(Notification.id.in_(DISMISSED_IDS))
    .values(read_at=bindparam("now", callable_=get_now), is_digest_pending=False)
    .returning(Notification.user_id)
    .execution_options(dml_strategy="core_only")
)


def notify_members(
    actor: Actor,
    audience: Audience,
    kind: str,
    link: Mapping[str, Any],
    *,
    readers: Audience = ALL_MEMBERS,
    **values: Any,
) -> None:
    """Notify the members in `audience` who are also among the record's `readers`, except `actor`.

    `link` opens the record, as in `{"purpose": "task", "id": task.id}`. `values` fill the
    placeholders of the app's text `notifications.kinds.<kind>`.
    """
    parameters = {
        **audience.build_parameters(),
        **readers.build_parameters("readers"),
        "audience_entity_id": actor.entity_id,
        "actor_id": actor.user_id,
        "kind": kind,
        "text_values": convert_to_json_value(values),
        "link": convert_to_json_value(link),
        "created_at": get_now(),
    }
    user_ids = session.scalars(_build_notify_statement(), parameters).all()
    publish_user_change(user_ids, "notifications")


@cache
def _build_notify_statement() -> Executable:
    """Insert a notification per recipient, and return the recipients' ids."""
    columns: dict[str, Any] = {
        "id": func.gen_random_uuid(),
        "entity_id": Membership.entity_id,
        "user_id": Membership.user_id,
    }
    for name in ("actor_id", "kind", "text_values", "link", "created_at"):
        columns[name] = bindparam(name, type_=Notification.__table__.c[name].type)
    rows = AUDIENCE_USER_IDS.where(
        build_audience_filter("readers"), Membership.user_id != columns["actor_id"]
    )
    return (
        insert(Notification)
        .from_select(list(columns), rows.with_only_columns(*columns.values()))
        .returning(Notification.user_id)
        .execution_options(dml_strategy="raw")
    )


def dismiss_notifications(kind: str, link: Mapping[str, Any]) -> None:
    """Mark a notification as read for all of its recipients, because it needs no more action."""
    parameters = {"dismissed_kind": kind, "dismissed_link": convert_to_json_value(link)}
    publish_user_change(session.scalars(DISMISS_STATEMENT, parameters).all(), "notifications")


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
