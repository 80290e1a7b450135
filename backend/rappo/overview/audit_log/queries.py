from datetime import date
from uuid import UUID

from sqlalchemy import Select, Uuid, case, cast, select

from rappo.audit.models import AuditEvent
from rappo.core.dates import ONE_DAY, build_timestamp
from rappo.documents.models import Document
from rappo.documents.queries import select_visible_documents
from rappo.entities.actor import Actor
from rappo.entities.permissions import Role
from rappo.overview.audit_log.areas import AuditArea, list_object_types


def select_visible_audit_events(actor: Actor) -> Select[AuditEvent]:
    statement = select(AuditEvent).where(AuditEvent.entity_id == actor.entity_id)
    if actor.role is Role.ADMIN:
        return statement
    is_document_event = AuditEvent.object_type.in_(list_object_types(AuditArea.DOCUMENTS))
    # CASE keeps the cast away from other events, whose object_id need not be a UUID.
    document_id = case((is_document_event, cast(AuditEvent.object_id, Uuid)))
    documents = select_visible_documents(actor).where(Document.id == document_id)
    # PostgreSQL would run IN or EXISTS by reading all of the entity's documents first.
    visible_id = documents.with_only_columns(Document.id).scalar_subquery()
    return statement.where(~is_document_event | visible_id.is_not(None))


def filter_audit_events(
    actor: Actor,
    *,
    area: AuditArea | None = None,
    from_date: date | None = None,
    to_date: date | None = None,
    **column_values: str | UUID,
) -> Select[AuditEvent]:
    statement = select_visible_audit_events(actor).filter_by(**column_values)
    if area:
        statement = statement.where(AuditEvent.object_type.in_(list_object_types(area)))
    if from_date:
        statement = statement.where(AuditEvent.at >= build_timestamp(from_date))
    if to_date:
        statement = statement.where(AuditEvent.at < build_timestamp(to_date + ONE_DAY))
    return statement
