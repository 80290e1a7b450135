from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rappo.accounts.models import User
from rappo.core.dates import get_now
from rappo.core.records import EntityRecord, Versioned


class TaskStatus(StrEnum):
    OPEN = auto()
    IN_PROGRESS = auto()
    WAITING = auto()
    DONE = auto()


class Task(Versioned, EntityRecord):
    __tablename__ = "task"

    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    due: Mapped[date | None]
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.OPEN)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)

    assignee: Mapped[User | None] = relationship(foreign_keys=assignee_id, lazy="joined")
    creator: Mapped[User] = relationship(foreign_keys=creator_id)
