from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rappo.core.database import Base
from rappo.core.records import EntityRecord


class AuditEvent(EntityRecord):
    """A database trigger rejects every UPDATE, DELETE and TRUNCATE of this table."""

    __tablename__ = "audit_event"
    __table_args__ = (
        UniqueConstraint("entity_id", "sequence"),
        Index(None, "entity_id", "object_id", "sequence"),
        Index(None, "entity_id", "object_type", "at"),
        Index(None, "entity_id", "actor_id", "at"),
        Index(None, "entity_id", "at"),
    )

    sequence: Mapped[int]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    object_type: Mapped[str]
    object_id: Mapped[str]
    action: Mapped[str]
    payload: Mapped[dict[str, Any]]
    at: Mapped[datetime]
    hash: Mapped[str]


class AuditChain(Base):
    """The signed head of an entity's chain, which makes removing its last events detectable."""

    __tablename__ = "audit_chain"

    entity_id: Mapped[UUID] = mapped_column(ForeignKey("entity.id"), primary_key=True)
    event_count: Mapped[int]
    last_hash: Mapped[str]
    signature: Mapped[str]
