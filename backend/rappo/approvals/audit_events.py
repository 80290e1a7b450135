"""Audit events as one reader may see them. The entity's audit log uses this too."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import select

from rappo.accounts.models import User
from rappo.approvals.models import ApprovalRequest
from rappo.audit.models import AuditEvent
from rappo.core.database import session
from rappo.documents.models import Document
from rappo.documents.queries import select_visible_documents
from rappo.entities.actor import Actor
from rappo.entities.permissions import Role


@dataclass(frozen=True)
class AuditEventDetails:
    event: AuditEvent
    actor: User
    # The event's payload without the documents that the reader cannot see.
    payload: dict[str, Any]


def get_pinned_documents(event: AuditEvent) -> list[dict[str, str]]:
    """Return the `id`, `name` and `sha256` of each document that an approval event recorded."""
    if event.object_type != ApprovalRequest.__tablename__:
        return []
    return list(event.payload.get("documents", []))


def describe_audit_events(reader: Actor, events: Sequence[AuditEvent]) -> list[AuditEventDetails]:
    users = session.scalars(select(User).where(User.id.in_({event.actor_id for event in events})))
    users_by_id = {user.id: user for user in users}
    hidden_ids = _find_hidden_document_ids(reader, events)
    return [
        AuditEventDetails(event, users_by_id[event.actor_id], _redact_payload(event, hidden_ids))
        for event in events
    ]


def _find_hidden_document_ids(reader: Actor, events: Sequence[AuditEvent]) -> set[str]:
    pinned_ids = {document["id"] for event in events for document in get_pinned_documents(event)}
    if reader.role is Role.ADMIN or not pinned_ids:
        return set()
    statement = select_visible_documents(reader).where(Document.id.in_(pinned_ids))
    visible_ids = session.scalars(statement.with_only_columns(Document.id))
    return pinned_ids - {str(document_id) for document_id in visible_ids}


def _redact_payload(event: AuditEvent, hidden_ids: set[str]) -> dict[str, Any]:
    documents = get_pinned_documents(event)
    if not documents:
        return event.payload
    visible_documents = [document for document in documents if document["id"] not in hidden_ids]
    return event.payload | {"documents": visible_documents}
