from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rappo.accounts.models import User
from rappo.core.dates import get_now
from rappo.core.records import EntityRecord


class CommentParentType(StrEnum):
    TASK = auto()
    APPROVAL = auto()
    CREDITOR = auto()
    CASH_ENTRY = auto()


class Comment(EntityRecord):
    """Visible to whoever sees its parent. The parent's routes check that."""

    __tablename__ = "comment"
    __table_args__ = (Index(None, "parent_type", "parent_id", "created_at", "id"),)

    parent_type: Mapped[CommentParentType]
    parent_id: Mapped[UUID]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    author: Mapped[User] = relationship(lazy="joined", innerjoin=True)
