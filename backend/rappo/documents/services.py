"""Renaming, moving, sharing and deletion of a document."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from rappo.audit.services import record_audit_event
from rappo.core.database import run_after_commit, session
from rappo.core.errors import NotFoundError
from rappo.core.records import apply_changes, check_version
from rappo.core.storage import delete_file
from rappo.documents.errors import DocumentInUseError
from rappo.documents.live import RESOURCE, build_document_audience, publish_document_change
from rappo.documents.models import Document, DocumentPurpose
from rappo.documents.queries import can_edit_document, select_visible_documents
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import get_visible_record
from rappo.entities.live import publish_change
from rappo.entities.queries import check_members_visible

AUDITED_FIELDS_BY_ACTION = {
    "renamed": ["name"],
    "moved": ["folder"],
    "shared": ["visible_roles", "visible_user_ids"],
}


def update_document(actor: Actor, document_id: UUID, *, version: int, **values: Any) -> Document:
    document = get_visible_record(actor, select_visible_documents, document_id, lock=True)
    if not can_edit_document(actor, document):
        raise NotFoundError(f"document {document_id} not found")
    check_version(document.version, version)
    if added_user_ids := set(values.get("visible_user_ids", ())) - set(document.visible_user_ids):
        check_members_visible(actor, added_user_ids)
    previous_audience = build_document_audience([document])
    changes = apply_changes(document, values)
    for action, field_names in AUDITED_FIELDS_BY_ACTION.items():
        if action_changes := {name: changes[name] for name in field_names if name in changes}:
            record_audit_event(actor, document, action, name=document.name, changes=action_changes)
    audience = previous_audience | build_document_audience([document])
    publish_change(actor.entity_id, RESOURCE, audience)
    return document


def delete_document(actor: Actor, document_id: UUID) -> None:
    document = get_visible_record(actor, select_visible_documents, document_id, lock=True)
    purge_document(document)
    if document.purpose is DocumentPurpose.CERTIFICATE:
        # The file name of a certificate may hold a health detail.
        record_audit_event(actor, document, "certificate_deleted", sha256=document.sha256)
    else:
        record_audit_event(actor, document, "deleted", name=document.name, sha256=document.sha256)


def purge_document(document: Document) -> None:
    """Delete the row unless a foreign key refers to it, and its files after the commit."""
    try:
        with session.begin_nested():
            session.execute(delete(Document).where(Document.id == document.id))
    except IntegrityError as error:
        raise DocumentInUseError(document.id) from error
    publish_document_change(document)
    run_after_commit(lambda: delete_file(document.storage_key))
    run_after_commit(lambda: delete_file(document.preview_directory_key))
