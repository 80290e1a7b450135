from typing import Any
from uuid import UUID

from sqlalchemy.orm.attributes import flag_modified

from rappo.approvals import events
from rappo.approvals.details import can_manage_request
from rappo.approvals.document_links import build_document_links, revoke_unused_access
from rappo.approvals.models import ApprovalRequest, ApprovalStatus, ApprovalStep, Decision
from rappo.approvals.queries import select_visible_approvals
from rappo.comments.models import Comment, CommentParentType
from rappo.comments.services import create_comment
from rappo.core.database import session
from rappo.core.errors import ConflictError, FieldError, NotFoundError
from rappo.core.records import (
    apply_changes,
    check_version,
    find_created_record,
    insert_record,
)
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import get_visible_record
from rappo.entities.audiences import Audience
from rappo.entities.live import publish_change
from rappo.entities.queries import check_members_visible, load_visible_users


def create_approval(
    actor: Actor,
    *,
    document_ids: list[UUID],
    approver_ids: list[UUID],
    id: UUID | None = None,
    **values: Any,
) -> ApprovalRequest:
    if created_request := find_created_record(select_visible_approvals(actor), id):
        return created_request
    request = ApprovalRequest(
        id=id,
        entity_id=actor.entity_id,
        requester=actor.user,
        steps=_build_steps(actor, approver_ids),
        document_links=build_document_links(actor, document_ids, approver_ids),
        **values,
    )
    request.open_step(request.steps[0])
    insert_record(request)
    events.record_change(actor, request, "created")
    events.notify_open_approver(actor, request)
    return request


def update_approval(
    actor: Actor,
    request_id: UUID,
    *,
    version: int,
    document_ids: list[UUID],
    approver_ids: list[UUID],
    **values: Any,
) -> ApprovalRequest:
    request = _lock_managed_request(actor, request_id)
    if request.decided_steps:
        raise ConflictError("approval_has_decision", f"request {request_id} has a decided step")
    check_version(request.version, version)
    previous_approver_id = request.open_approver_id
    if (approver_ids, document_ids) == (request.approver_ids, request.document_ids):
        check_members_visible(actor, approver_ids)
    else:
        _replace_steps_and_links(actor, request, approver_ids, document_ids)
    # Increment the version even if only steps or documents, which are rows of their own, change.
    flag_modified(request, "title")
    events.record_change(actor, request, "updated", changes=apply_changes(request, values))
    if request.open_approver_id != previous_approver_id:
        events.notify_open_approver(actor, request)
    return request


def _replace_steps_and_links(
    actor: Actor, request: ApprovalRequest, approver_ids: list[UUID], document_ids: list[UUID]
) -> None:
    previous_approver_ids = request.approver_ids
    previous_document_ids = request.document_ids
    # Delete the old rows first, because the new ones reuse their unique keys.
    request.document_links = []
    request.steps = []
    session.flush()
    request.document_links = build_document_links(actor, document_ids, approver_ids)
    request.steps = _build_steps(actor, approver_ids)
    request.open_step(request.steps[0])
    revoke_unused_access(previous_document_ids)
    if removed_ids := set(previous_approver_ids) - set(approver_ids):
        for resource in ("approvals", "documents"):
            publish_change(actor.entity_id, resource, Audience(user_ids=removed_ids))


def withdraw_approval(actor: Actor, request_id: UUID, *, comment: str = "") -> ApprovalRequest:
    request = _lock_managed_request(actor, request_id)
    request.set_final_status(ApprovalStatus.WITHDRAWN)
    events.record_change(actor, request, "withdrawn", comment=comment)
    events.notify_participants(actor, request, "approval_withdrawn")
    return request


def decide_approval(
    actor: Actor,
    request_id: UUID,
    *,
    decision: Decision,
    comment: str = "",
    version: int | None = None,
) -> ApprovalRequest:
    """Decide the open step. With `version`, reject a request that changed since it was read."""
    request = get_visible_record(actor, select_visible_approvals, request_id, lock=True)
    step = _get_own_open_step(actor, request)
    if version is not None:
        check_version(request.version, version)
    if decision is Decision.REJECTED and not comment:
        raise FieldError("comment", "required", "a rejection requires a comment")
    step.set_decision(decision, comment)
    if decision is Decision.REJECTED or step is request.steps[-1]:
        request.set_final_status(ApprovalStatus(decision))
        events.notify_participants(actor, request, f"approval_{decision}")
    else:
        request.open_step(request.steps[request.steps.index(step) + 1])
        events.notify_open_approver(actor, request)
    events.record_change(actor, request, decision, step=step.order, comment=comment)
    return request


def create_approval_comment(actor: Actor, request_id: UUID, **values: Any) -> Comment:
    request = get_visible_record(actor, select_visible_approvals, request_id)

    def publish_comment() -> None:
        events.notify_participants(actor, request, "approval_commented")
        events.publish_approval_change(request)

    return create_comment(
        actor, CommentParentType.APPROVAL, request.id, on_created=publish_comment, **values
    )


def _build_steps(actor: Actor, approver_ids: list[UUID]) -> list[ApprovalStep]:
    users_by_id = load_visible_users(actor, approver_ids)
    return [
        ApprovalStep(
            order=order,
            approver_id=user_id,
            approver=users_by_id[user_id],
            decision=Decision.PENDING,
        )
        for order, user_id in enumerate(approver_ids, start=1)
    ]


def _lock_managed_request(actor: Actor, request_id: UUID) -> ApprovalRequest:
    request = get_visible_record(actor, select_visible_approvals, request_id, lock=True)
    if not can_manage_request(actor, request):
        raise NotFoundError(f"approval_request {request_id} not found")
    if request.status is not ApprovalStatus.PENDING:
        raise ConflictError("approval_closed", f"status is {request.status}, expected pending")
    return request


def _get_own_open_step(actor: Actor, request: ApprovalRequest) -> ApprovalStep:
    step = next((step for step in request.steps if step.approver_id == actor.user_id), None)
    if step is None:
        raise NotFoundError(f"approval_step of user {actor.user_id} not found")
    if request.open_approver_id != actor.user_id:
        message = f"step {step.order} of request {request.id} is not open"
        raise ConflictError("approval_step_not_open", message)
    return step
