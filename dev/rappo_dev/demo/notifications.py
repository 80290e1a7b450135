from datetime import timedelta

from sqlalchemy import update

from rappo.core.database import session
from rappo.notifications.models import Notification
from rappo_dev.demo.clock import NOW
from rappo_dev.demo.companies import Demo

UNREAD_PERIOD = timedelta(days=2)


def load_notifications(_demo: Demo) -> None:
    """Mark the older notifications of the other loaders as read, and mail none of them."""
    session.execute(update(Notification).values(is_digest_pending=False))
    session.execute(
        update(Notification)
        .where(Notification.created_at < NOW - UNREAD_PERIOD)
        .values(read_at=Notification.created_at)
    )
