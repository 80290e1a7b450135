"""The events of a request, and the check that neither they nor its files have changed."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from rappo.approvals.audit_events import (
    AuditEventDetails,
    describe_audit_events,
    get_pinned_documents,
)
from rappo.approvals.details import describe_approval
from rappo.approvals.events import build_snapshot
from rappo.approvals.models import ApprovalRequest, ApprovalStatus, Decision
from rappo.audit.models import AuditEvent
from rappo.audit.verification import is_range_intact, verify_audit_chain
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.core.storage import calculate_file_hash
from rappo.documents.models import Document
from rappo.entities.actor import Actor


@dataclass(frozen=True)
class DocumentCheck:
    id: UUID
    name: str
    # The hash in the request's latest audit event.
    sha256: str | None
    is_intact: bool


@dataclass(frozen=True)
class ApprovalHistory:
    events: list[AuditEventDetails]
    documents: list[DocumentCheck]
    is_log_intact: bool
    checked_at: datetime

    @property
    def is_intact(self) -> bool:
        return self.is_log_intact and all(document.is_intact for document in self.documents)


def verify_approval_history(actor: Actor, request: ApprovalRequest) -> ApprovalHistory:
    """`request` must be locked, so that no decision commits between the reads that are compared."""
    events = session.scalars(
        select(AuditEvent)
        .where(AuditEvent.entity_id == request.entity_id, AuditEvent.object_id == str(request.id))
        .order_by(AuditEvent.sequence)
    ).all()
    pinned_documents = get_pinned_documents(events[-1]) if events else []
    hashes_by_id = {document["id"]: document["sha256"] for document in pinned_documents}
    is_log_intact = (
        _matches_events(request, events)
        and set(hashes_by_id) == {str(link.document_id) for link in request.document_links}
        and _is_chain_intact(request, events)
    )
    return ApprovalHistory(
        events=describe_audit_events(actor, events),
        documents=[
            _check_document(document, hashes_by_id.get(str(document.id)))
            for document in describe_approval(actor, request).documents
        ],
        is_log_intact=is_log_intact,
        checked_at=get_now(),
    )


def _matches_events(request: ApprovalRequest, events: Sequence[AuditEvent]) -> bool:
    """Whether `events` lead from the request's creation to its stored values and decisions."""
    if not events or events[0].action != "created":
        return False
    last_payload = events[-1].payload
    if any(last_payload.get(name) != value for name, value in build_snapshot(request).items()):
        return False
    recorded_decisions = [
        (event.actor_id, event.action, event.payload.get("comment"))
        for event in events
        if event.action in (Decision.APPROVED, Decision.REJECTED)
    ]
    return recorded_decisions == [
        (step.approver_id, step.decision, step.comment or "") for step in request.decided_steps
    ]


def _is_chain_intact(request: ApprovalRequest, events: Sequence[AuditEvent]) -> bool:
    """A closed request has no later event. That of a pending one may have been removed."""
    if request.status is ApprovalStatus.PENDING:
        return verify_audit_chain(request.entity_id, first_sequence=events[0].sequence).is_intact
    return is_range_intact(request.entity_id, events[0].sequence, events[-1].sequence)


def _check_document(document: Document, expected_hash: str | None) -> DocumentCheck:
    file_hash = calculate_file_hash(document.storage_key)
    is_intact = file_hash is not None and file_hash == expected_hash
    return DocumentCheck(document.id, document.name, expected_hash, is_intact)
