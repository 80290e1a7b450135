"""Audit events, live events and notifications of approval requests."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from rappo.approvals.models import ApprovalRequest
from rappo.audit.services import record_audit_event
from rappo.entities.actor import Actor
from rappo.entities.audiences import Audience
from rappo.entities.live import publish_change
from rappo.entities.permissions import Role
from rappo.notifications.services import notify_members


def build_snapshot(request: ApprovalRequest) -> dict[str, str]:
    """Return the values that each event records, and that the history compares with the row."""
    return {
        "title": request.title,
        "type": request.type,
        "description": request.description,
        "status": request.status,
    }


def record_change(actor: Actor, request: ApprovalRequest, action: str, **payload: Any) -> None:
    """Write an audit event that pins the request's documents by their hashes."""
    payload["approvers"] = [step.approver.name for step in request.steps]
    payload["documents"] = [
        {"id": link.document.id, "name": link.document.name, "sha256": link.document.sha256}
        for link in request.document_links
    ]
    record_audit_event(actor, request, action, **build_snapshot(request), **payload)
    publish_approval_change(request)


def publish_approval_change(request: ApprovalRequest) -> None:
    publish_change(request.entity_id, "approvals", _build_reader_audience(request))


def notify_users(
    actor: Actor, request: ApprovalRequest, kind: str, user_ids: Collection[UUID | None]
) -> None:
    link = {"purpose": "approval", "id": request.id}
    readers = _build_reader_audience(request)
    audience = Audience(user_ids=user_ids)
    notify_members(actor, audience, kind, link, readers=readers, title=request.title)


def notify_open_approver(actor: Actor, request: ApprovalRequest) -> None:
    notify_users(actor, request, "approval_turn", [request.open_approver_id])


def notify_participants(actor: Actor, request: ApprovalRequest, kind: str) -> None:
    """Notify the requester and the approvers whose step has opened."""
    approver_ids = [step.approver_id for step in request.steps if step.opened_at]
    notify_users(actor, request, kind, [request.requester_id, *approver_ids])


def _build_reader_audience(request: ApprovalRequest) -> Audience:
    return Audience(roles=[Role.ADMIN, Role.TRUSTEE], user_ids=request.approver_ids)
