"""The documents of a request, and the access to them that it gives its approvers."""

from uuid import UUID

from sqlalchemy import select

from rappo.approvals.models import ApprovalDocument, ApprovalStep
from rappo.core.database import session
from rappo.core.records import get_record
from rappo.documents.claims import grant_document_access
from rappo.documents.models import Document
from rappo.entities.actor import Actor


def build_document_links(
    actor: Actor, document_ids: list[UUID], approver_ids: list[UUID]
) -> list[ApprovalDocument]:
    """Share the documents with the approvers, and return a link to each."""
    documents = grant_document_access(actor, document_ids, approver_ids)
    return [
        ApprovalDocument(document=document, position=position)
        for position, document in enumerate(documents)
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
