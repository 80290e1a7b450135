from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rappo.accounts.models import User
from rappo.core.database import Base
from rappo.core.records import EntityRecord


class Notification(EntityRecord):
    __tablename__ = "notification"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notification_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index("ix_notification_unread_link", "link", postgresql_where=text("read_at IS NULL")),
        Index(
            "ix_notification_digest_pending",
            "created_at",
            postgresql_where=text("is_digest_pending"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    # Selects the text in the app, which fills its placeholders from `text_values`.
    kind: Mapped[str]
    text_values: Mapped[dict[str, Any]]
    # The `purpose` of the link that opens the record, and the parameters of its route.
    link: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    # False once the notification is read, or a digest run has processed it.
    is_digest_pending: Mapped[bool] = mapped_column(default=True)

    actor: Mapped[User] = relationship(foreign_keys=actor_id, lazy="joined", innerjoin=True)


class NotificationSettings(Base):
    """A user without a row has the digest enabled."""

    __tablename__ = "notification_settings"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"), primary_key=True)
    is_digest_enabled: Mapped[bool]
