from sqlalchemy import Select

from rappo.documents.models import Document
from rappo.documents.queries import select_visible_documents
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission
from rappo.extraction.models import Extraction, ExtractionKind

KIND_PERMISSIONS = {
    ExtractionKind.RECEIPT: Permission.USE_CASH_BOOK,
    ExtractionKind.INVOICE: Permission.MANAGE_ACCOUNTING,
}


def list_allowed_kinds(actor: Actor) -> list[ExtractionKind]:
    return [kind for kind in ExtractionKind if actor.has_permission(KIND_PERMISSIONS[kind])]


def select_visible_extractions(actor: Actor) -> Select[Extraction]:
    """Select the extractions of visible documents. `Document` is joined."""
    return (
        select_visible_documents(actor)
        .with_only_columns(Extraction)
        .join_from(Extraction, Document)
        .where(
            Extraction.entity_id == actor.entity_id, Extraction.kind.in_(list_allowed_kinds(actor))
        )
    )
