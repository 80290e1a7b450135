from datetime import date
from uuid import UUID

from sqlalchemy import Select, Text, cast, or_, select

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
    visible_ids = select_visible_documents(actor).with_only_columns(cast(Document.id, Text))
    return statement.where(
        or_(
            AuditEvent.object_type.not_in(list_object_types(AuditArea.DOCUMENTS)),
            AuditEvent.object_id.in_(visible_ids),
        )
    )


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
