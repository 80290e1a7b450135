from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rappo.core.dates import get_now
from rappo.core.records import EntityRecord
from rappo.documents.models import Document
from rappo.extraction.proposal import FailureReason, serialize_proposal


class AiStatus(StrEnum):
    """`NONE` is the status of a record whose document has no `Extraction`."""

    NONE = auto()
    PENDING = auto()
    DONE = auto()
    FAILED = auto()


class ExtractionKind(StrEnum):
    RECEIPT = auto()
    INVOICE = auto()


class Extraction(EntityRecord):
    """The proposal for one document, and the state of the job that produces it."""

    __tablename__ = "extraction"
    __table_args__ = (
        Index(None, "entity_id", "kind", "created_at", "id"),
        Index(None, "enqueued_at", postgresql_where=text("ai_status = 'pending'")),
    )

    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("document.id", ondelete="CASCADE"), unique=True
    )
    kind: Mapped[ExtractionKind]
    ai_status: Mapped[AiStatus] = mapped_column(default=AiStatus.PENDING)
    failure_reason: Mapped[FailureReason | None]
    result: Mapped[dict[str, Any]] = mapped_column(default=lambda: serialize_proposal({}))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    enqueued_at: Mapped[datetime] = mapped_column(default=get_now)
    started_at: Mapped[datetime | None]

    document: Mapped[Document] = relationship()
