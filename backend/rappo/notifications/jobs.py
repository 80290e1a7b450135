from datetime import timedelta

from sqlalchemy import ColumnElement, delete, exists, select, update

from rappo.accounts.models import User
from rappo.core.database import commit_transaction, session
from rappo.core.dates import get_now
from rappo.core.jobs import define_job
from rappo.core.links import build_link_url
from rappo.core.mail.services import enqueue_mail
from rappo.core.records import acquire_lock
from rappo.core.translations import translate_section
from rappo.notifications.models import Notification
from rappo.notifications.queries import (
    build_unread_filter,
    count_unread_notifications,
    load_notification_settings,
)

DIGEST_DELAY = timedelta(hours=1)
RETENTION_PERIOD = timedelta(days=90)


@define_job(interval=timedelta(minutes=1))
def send_digests() -> None:
    """Mail each user who has left a notification unread for `DIGEST_DELAY`."""
    due_user_ids = select(Notification.user_id).where(_build_due_filter())
    for user in session.scalars(select(User).where(User.id.in_(due_user_ids))).all():
        # An overlapping run waits here, and then finds no due notification.
        acquire_lock(f"digest:{user.id}")
        _process_digest(user)
        commit_transaction()


@define_job(interval=timedelta(hours=6))
def delete_expired_notifications() -> None:
    session.execute(
        delete(Notification).where(Notification.created_at < get_now() - RETENTION_PERIOD)
    )


def _build_due_filter() -> ColumnElement[bool]:
    return Notification.is_digest_pending & (Notification.created_at <= get_now() - DIGEST_DELAY)


def _process_digest(user: User) -> None:
    is_due = _build_due_filter()
    has_due_notification = session.scalar(select(exists().where(build_unread_filter(user), is_due)))
    if has_due_notification and load_notification_settings(user).is_digest_enabled:
        # The mail also covers the newer notifications, so that a user gets at most one an hour.
        _clear_digest_flag(user, Notification.is_digest_pending.expression)
        _enqueue_digest_mail(user)
    else:
        _clear_digest_flag(user, is_due)


def _clear_digest_flag(user: User, criterion: ColumnElement[bool]) -> None:
    statement = update(Notification).where(Notification.user_id == user.id, criterion)
    session.execute(statement.values(is_digest_pending=False))


def _enqueue_digest_mail(user: User) -> None:
    unread_count = count_unread_notifications(user)
    texts = translate_section(
        "rappo.notifications", "digest_mail", user.language, count=unread_count
    )
    title = texts["title_one" if unread_count == 1 else "title_other"]
    url = build_link_url("notifications", source="digest")
    enqueue_mail(user.email, user.language, texts | {"title": title}, url)
