from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rappo.accounts.models import User
from rappo.core.database import Base
from rappo.core.dates import get_now
from rappo.core.records import EntityRecord, Record, Versioned
from rappo.documents.models import Document


class ApprovalType(StrEnum):
    ANNUAL_ACCOUNTS = auto()
    TAX_RETURN = auto()
    OTHER = auto()


class ApprovalStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    WITHDRAWN = auto()


class Decision(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()


class ApprovalStep(Record):
    __tablename__ = "approval_step"
    __table_args__ = (UniqueConstraint("request_id", "order"),)

    request_id: Mapped[UUID] = mapped_column(ForeignKey("approval_request.id"))
    # Starts at 1.
    order: Mapped[int]
    approver_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"), index=True)
    decision: Mapped[Decision]
    # Null until every earlier step is approved.
    opened_at: Mapped[datetime | None]
    decided_at: Mapped[datetime | None]
    comment: Mapped[str | None]

    approver: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    def set_decision(self, decision: Decision, comment: str) -> None:
        self.decision = decision
        self.decided_at = get_now()
        self.comment = comment or None


class ApprovalDocument(Base):
    __tablename__ = "approval_document"

    request_id: Mapped[UUID] = mapped_column(ForeignKey("approval_request.id"), primary_key=True)
    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("document.id"), primary_key=True, index=True
    )
    position: Mapped[int]

    document: Mapped[Document] = relationship(lazy="joined", innerjoin=True)


class ApprovalRequest(Versioned, EntityRecord):
    __tablename__ = "approval_request"
    __table_args__ = (
        Index(None, "entity_id", "created_at", "id"),
        Index(None, "entity_id", "status", "created_at", "id"),
        CheckConstraint(
            "(status = 'pending') = (open_approver_id IS NOT NULL)", name="pending_has_approver"
        ),
    )

    type: Mapped[ApprovalType]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    status: Mapped[ApprovalStatus] = mapped_column(default=ApprovalStatus.PENDING)
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    open_approver_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    closed_at: Mapped[datetime | None]

    requester: Mapped[User] = relationship(foreign_keys=requester_id, lazy="joined", innerjoin=True)
    steps: Mapped[list[ApprovalStep]] = relationship(
        order_by=ApprovalStep.order, cascade="all, delete-orphan", lazy="selectin"
    )
    document_links: Mapped[list[ApprovalDocument]] = relationship(
        order_by=ApprovalDocument.position, cascade="all, delete-orphan"
    )

    @property
    def approver_ids(self) -> list[UUID]:
        return [step.approver_id for step in self.steps]

    @property
    def document_ids(self) -> list[UUID]:
        return [link.document_id for link in self.document_links]

    @property
    def decided_steps(self) -> list[ApprovalStep]:
        return [step for step in self.steps if step.decision is not Decision.PENDING]

    def open_step(self, step: ApprovalStep) -> None:
        step.opened_at = get_now()
        self.open_approver_id = step.approver_id

    def set_final_status(self, status: ApprovalStatus) -> None:
        self.status = status
        self.closed_at = get_now()
        self.open_approver_id = None
