"""How the records of other packages take over a document or extend its visibility."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Executable

from rappo.core.array_parameters import build_id_filter
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.core.errors import NotFoundError
from rappo.documents.errors import DocumentInUseError
from rappo.documents.live import RESOURCE, build_document_audience
from rappo.documents.models import Document, DocumentPurpose
from rappo.documents.queries import select_general_documents, select_visible_documents
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import execute_for_actor, get_visible_record
from rappo.entities.audiences import Audience
from rappo.entities.live import publish_change
from rappo.entities.permissions import Permission, Role

UNCLAIMED_RETENTION = timedelta(days=7)


def claim_document(
    actor: Actor,
    document_id: UUID,
    *,
    purpose: DocumentPurpose,
    visible_roles: Collection[Role],
    visible_user_ids: Collection[UUID] = (),
    location_id: UUID | None = None,
) -> Document:
    """Take a document out of the folder tree, and replace its visibility with that of a record.

    Admins always see it; the uploader only through `visible_roles` or `visible_user_ids`; a
    manager in `visible_roles` only for `location_id`. A claim may be repeated with one `purpose`.
    """
    document = get_visible_record(actor, select_visible_documents, document_id, lock=True)
    _check_claimable(actor, document, purpose)
    previous_audience = build_document_audience([document])
    document.is_claimed = True
    document.purpose = purpose
    document.folder = ""
    document.visible_roles = list(visible_roles)
    document.visible_user_ids = list(visible_user_ids)
    document.location_id = location_id
    if session.is_modified(document):
        audience = previous_audience | build_document_audience([document])
        publish_change(actor.entity_id, RESOURCE, audience)
    return document


def grant_document_access(
    actor: Actor, document_ids: Sequence[UUID], user_ids: Collection[UUID]
) -> list[Document]:
    """Let the approvers in `user_ids` read general documents, and return these in their order."""
    rows = execute_for_actor(actor, _select_locked_documents, document_ids=document_ids)
    documents_by_id = {document.id: document for document in rows.scalars()}
    if missing_ids := set(document_ids) - set(documents_by_id):
        raise NotFoundError(f"document {missing_ids.pop()} not found")
    for document in documents_by_id.values():
        document.approver_ids = sorted({*document.approver_ids, *user_ids})
    if documents_by_id:
        publish_change(actor.entity_id, RESOURCE, Audience(user_ids=user_ids))
    return [documents_by_id[document_id] for document_id in dict.fromkeys(document_ids)]


def _select_locked_documents(actor: Actor) -> Executable:
    return (
        select_general_documents(actor)
        .where(build_id_filter(Document.id, "document_ids"))
        .order_by(Document.id)
        .with_for_update(of=Document, key_share=True)
        .execution_options(populate_existing=True)
    )


def _check_claimable(actor: Actor, document: Document, purpose: DocumentPurpose) -> None:
    if document.is_claimed and document.purpose is purpose:
        return
    if document.is_claimed or document.approver_ids:
        raise DocumentInUseError(document.id)
    # A claim hides the document from its other readers, so read access is not sufficient.
    is_uploader = document.uploaded_by == actor.user_id
    if not is_uploader and not actor.has_permission(Permission.MANAGE_ACCOUNTING):
        raise NotFoundError(f"document {document.id} not found")
    # An employee can delete a certificate, but must not delete a document of the folder tree.
    if purpose is DocumentPurpose.CERTIFICATE and _is_used_in_folder_tree(document):
        raise DocumentInUseError(document.id)


def _is_used_in_folder_tree(document: Document) -> bool:
    """Return whether a general document was changed or is older than `UNCLAIMED_RETENTION`."""
    is_old = document.uploaded_at <= get_now() - UNCLAIMED_RETENTION
    return document.purpose is DocumentPurpose.GENERAL and (document.version > 1 or is_old)
