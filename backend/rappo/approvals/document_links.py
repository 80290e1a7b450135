"""The documents of a request, and the access to them that it gives its approvers."""

from uuid import UUID

from sqlalchemy import select

from rappo.approvals.models import ApprovalDocument, ApprovalStep
from rappo.core.database import session
from rappo.core.errors import NotFoundError
from rappo.core.records import get_record
from rappo.documents.claims import grant_document_access
from rappo.documents.models import Document
from rappo.documents.queries import select_general_documents
from rappo.entities.actor import Actor


def build_document_links(
    actor: Actor, document_ids: list[UUID], approver_ids: list[UUID]
) -> list[ApprovalDocument]:
    """Share the documents with the approvers, and return a link to each."""
    statement = select_general_documents(actor).where(Document.id.in_(document_ids))
    documents_by_id = {document.id: document for document in session.scalars(statement)}
    if missing_ids := set(document_ids) - set(documents_by_id):
        raise NotFoundError(f"document {missing_ids.pop()} not found")
    grant_document_access(documents_by_id.values(), approver_ids)
    return [
        ApprovalDocument(document=documents_by_id[document_id], position=position)
        for position, document_id in enumerate(dict.fromkeys(document_ids))
    ]


def revoke_unused_access(document_ids: list[UUID]) -> None:
    """Keep as each document's approvers only those of the requests that still link it."""
    for document_id in sorted(document_ids):
        document = get_record(select(Document), document_id, lock=True)
        approver_ids = session.scalars(
            select(ApprovalStep.approver_id)
            .join(ApprovalDocument, ApprovalDocument.request_id == ApprovalStep.request_id)
            .where(ApprovalDocument.document_id == document_id)
        )
        document.approver_ids = sorted(set(approver_ids))
