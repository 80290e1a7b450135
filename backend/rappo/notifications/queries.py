from sqlalchemy import ColumnElement, Select, func, select

from rappo.accounts.models import User
from rappo.core.database import session
from rappo.entities.models import Membership
from rappo.entities.queries import select_user_memberships
from rappo.notifications.models import Notification, NotificationSettings


def select_visible_notifications(user: User) -> Select[Notification]:
    return select(Notification).where(_build_visibility_filter(user))


def build_unread_filter(user: User) -> ColumnElement[bool]:
    return _build_visibility_filter(user) & Notification.read_at.is_(None)


def count_unread_notifications(user: User) -> int:
    return session.scalars(select(func.count()).where(build_unread_filter(user))).one()


def load_notification_settings(user: User) -> NotificationSettings:
    stored_settings = session.get(NotificationSettings, user.id)
    return stored_settings or NotificationSettings(user_id=user.id, is_digest_enabled=True)


def _build_visibility_filter(user: User) -> ColumnElement[bool]:
    entity_ids = select_user_memberships(user).with_only_columns(Membership.entity_id)
    return (Notification.user_id == user.id) & Notification.entity_id.in_(entity_ids)
