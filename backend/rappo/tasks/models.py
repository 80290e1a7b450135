from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from rappo.accounts.models import User
from rappo.core.database import Base
from rappo.core.dates import get_now
from rappo.core.records import EntityRecord, Versioned
from rappo.core.search import build_search_index


class TaskStatus(StrEnum):
    OPEN = auto()
    IN_PROGRESS = auto()
    WAITING = auto()
    DONE = auto()


class Task(Versioned, EntityRecord):
    __tablename__ = "task"
    search_column_names = ("title", "description")
    __table_args__ = (
        build_search_index(__tablename__, search_column_names),
        Index(None, "entity_id", "status", "due_sort_key", "created_at", "id"),
        Index(None, "entity_id", "updated_at", "id"),
        Index(None, "assignee_id", "status"),
        Index(None, "creator_id", "status"),
    )

    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    due: Mapped[date | None]
    # Keyset pagination needs a non-null key. A task without a due date sorts last.
    due_sort_key: Mapped[date] = mapped_column(
        Computed("COALESCE(due, '9999-12-31'::date)", persisted=True)
    )
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.OPEN)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)

    assignee: Mapped[User | None] = relationship(foreign_keys=assignee_id, lazy="joined")
    creator: Mapped[User] = relationship(foreign_keys=creator_id, lazy="joined", innerjoin=True)
    # Loaded by list queries only.
    comment_count: Mapped[int] = query_expression()


class TaskDocument(Base):
    """A link from a task to a document. It grants no access to the document."""

    __tablename__ = "task_document"

    task_id: Mapped[UUID] = mapped_column(
        ForeignKey("task.id", ondelete="CASCADE"), primary_key=True
    )
    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("document.id", ondelete="CASCADE"), primary_key=True, index=True
    )
