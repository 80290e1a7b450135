"""Uploaded invoices that nobody has confirmed yet. They count in no total."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import contains_eager

from rappo.audit.models import AuditEvent
from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.errors import NotFoundError
from rappo.core.pagination import Page, fetch_page
from rappo.creditors.events import publish_creditors_change
from rappo.creditors.matching import InvoiceIdentity, find_duplicates
from rappo.creditors.queries import select_unconfirmed_extractions
from rappo.documents.models import Document
from rappo.documents.services import purge_document
from rappo.entities.actor import Actor
from rappo.entities.permissions import Role
from rappo.extraction.models import AiStatus, Extraction


@dataclass(frozen=True)
class InvoiceProposal:
    extraction: Extraction
    duplicate_of_id: UUID | None


def fetch_proposals(actor: Actor, *, cursor: str | None, limit: int) -> Page[InvoiceProposal]:
    statement = select_unconfirmed_extractions(actor).options(contains_eager(Extraction.document))
    page = fetch_page(
        statement, [Extraction.created_at, Extraction.id], cursor, limit, descending=True
    )
    identities = [
        InvoiceIdentity(item.document.sha256, item.result["supplier"], item.result["invoice_no"])
        for item in page.items
    ]
    duplicates = find_duplicates(actor, invoice_id=None, identities=identities)
    proposals = [
        InvoiceProposal(extraction, duplicate.id if duplicate else None)
        for extraction, duplicate in zip(page.items, duplicates, strict=True)
    ]
    return Page(proposals, page.next_cursor)


def get_unconfirmed_extraction(actor: Actor, document_id: UUID) -> Extraction:
    statement = select_unconfirmed_extractions(actor).where(Extraction.document_id == document_id)
    extraction = session.scalar(statement)
    if extraction is None:
        raise NotFoundError(f"unconfirmed extraction of document {document_id} not found")
    return extraction


def discard_proposal(actor: Actor, document_id: UUID) -> None:
    """Delete an unconfirmed upload with its file. One from the folder tree needs an admin."""
    document = get_unconfirmed_extraction(actor, document_id).document
    if actor.role is not Role.ADMIN and _was_in_folder_tree(document):
        raise NotFoundError(f"document {document_id} not found")
    purge_document(document)
    record_audit_event(actor, document, "deleted", name=document.name, sha256=document.sha256)
    publish_creditors_change(actor)


def consume_proposal(document_id: UUID) -> AiStatus:
    """Delete the extraction of a confirmed document, and return the invoice's `ai_status`."""
    ai_status = session.scalar(
        delete(Extraction)
        .where(Extraction.document_id == document_id)
        .returning(Extraction.ai_status)
    )
    return AiStatus.NONE if ai_status is None or ai_status is AiStatus.PENDING else ai_status


def _was_in_folder_tree(document: Document) -> bool:
    """Only an upload to the folder tree writes an audit event."""
    statement = select(AuditEvent.id).filter_by(
        entity_id=document.entity_id, object_id=str(document.id)
    )
    return session.scalar(statement.limit(1)) is not None
