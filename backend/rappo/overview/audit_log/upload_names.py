"""File names for upload events. An event stores none, because its file may become a certificate."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import Text, cast, select

from rappo.approvals.audit_events import AuditEventDetails
from rappo.audit.models import AuditEvent
from rappo.core.database import session
from rappo.documents.models import Document, DocumentPurpose

HASH_PREFIX_LENGTH = 8


def add_upload_names(
    entity_id: UUID, items: Sequence[AuditEventDetails]
) -> Sequence[AuditEventDetails]:
    """Add `name` to each upload's payload. For a certificate, it is a prefix of the file's hash."""
    document_ids = [item.event.object_id for item in items if _is_upload(item.event)]
    if not document_ids:
        return items
    names_by_id = _load_document_names(entity_id, document_ids)

    def add_name(item: AuditEventDetails) -> AuditEventDetails:
        name = names_by_id.get(item.event.object_id, item.payload["sha256"][:HASH_PREFIX_LENGTH])
        return replace(item, payload=item.payload | {"name": name})

    return [add_name(item) if _is_upload(item.event) else item for item in items]


def _is_upload(event: AuditEvent) -> bool:
    return (event.object_type, event.action) == (Document.__tablename__, "uploaded")


def _load_document_names(entity_id: UUID, document_ids: Sequence[str]) -> dict[str, str]:
    stored_names = select(cast(Document.id, Text), Document.name).where(
        Document.id.in_(document_ids), Document.purpose != DocumentPurpose.CERTIFICATE
    )
    deleted_names = select(AuditEvent.object_id, AuditEvent.payload["name"].astext).where(
        AuditEvent.entity_id == entity_id,
        AuditEvent.object_id.in_(document_ids),
        AuditEvent.object_type == Document.__tablename__,
        AuditEvent.action == "deleted",
    )
    return dict(session.execute(stored_names.union_all(deleted_names)).all())
