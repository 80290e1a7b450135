"""Approval requests as one reader may see and use them."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Executable

from rappo.approvals.models import ApprovalDocument, ApprovalRequest, ApprovalStatus
from rappo.core.array_parameters import build_id_filter
from rappo.documents.models import Document
from rappo.documents.queries import select_visible_documents
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import execute_for_actor
from rappo.entities.permissions import Permission


def can_manage_request(actor: Actor, request: ApprovalRequest) -> bool:
    if request.requester_id == actor.user_id:
        return actor.has_permission(Permission.RAISE_APPROVALS)
    return actor.has_permission(Permission.MANAGE_ENTITY)


@dataclass(frozen=True)
class ApprovalDetails:
    reader: Actor
    request: ApprovalRequest
    # Only those that are visible to `reader`.
    documents: list[Document]

    @property
    def document_ids(self) -> list[UUID]:
        return [document.id for document in self.documents]

    @property
    def can_decide(self) -> bool:
        return self.request.open_approver_id == self.reader.user_id

    @property
    def can_withdraw(self) -> bool:
        is_pending = self.request.status is ApprovalStatus.PENDING
        return is_pending and can_manage_request(self.reader, self.request)

    @property
    def can_edit(self) -> bool:
        return self.can_withdraw and not self.request.decided_steps


def describe_approvals(actor: Actor, requests: Sequence[ApprovalRequest]) -> list[ApprovalDetails]:
    request_ids = [request.id for request in requests]
    rows = execute_for_actor(actor, _select_linked_documents, request_ids=request_ids)
    documents_by_request = defaultdict(list)
    for document, request_id in rows:
        documents_by_request[request_id].append(document)
    return [
        ApprovalDetails(actor, request, documents_by_request[request.id]) for request in requests
    ]


def describe_approval(actor: Actor, request: ApprovalRequest) -> ApprovalDetails:
    return describe_approvals(actor, [request])[0]


def _select_linked_documents(actor: Actor) -> Executable:
    return (
        select_visible_documents(actor)
        .join(ApprovalDocument, ApprovalDocument.document_id == Document.id)
        .add_columns(ApprovalDocument.request_id)
        .where(build_id_filter(ApprovalDocument.request_id, "request_ids"))
        .order_by(ApprovalDocument.position)
    )
