from sqlalchemy import Select, select

from rappo.approvals.models import ApprovalRequest, ApprovalStatus, ApprovalStep
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission


def select_visible_approvals(actor: Actor) -> Select[ApprovalRequest]:
    statement = select(ApprovalRequest).where(ApprovalRequest.entity_id == actor.entity_id)
    if actor.has_permission(Permission.RAISE_APPROVALS):
        return statement
    return statement.where(ApprovalRequest.steps.any(ApprovalStep.approver_id == actor.user_id))


def select_pending_approvals(actor: Actor) -> Select[ApprovalRequest]:
    return select_visible_approvals(actor).where(ApprovalRequest.status == ApprovalStatus.PENDING)


def select_approvals_to_decide(actor: Actor) -> Select[ApprovalRequest]:
    return select_pending_approvals(actor).where(ApprovalRequest.open_approver_id == actor.user_id)


def filter_approvals(
    actor: Actor, *, status: ApprovalStatus | None = None, to_decide: bool = False
) -> Select[ApprovalRequest]:
    statement = select_approvals_to_decide(actor) if to_decide else select_visible_approvals(actor)
    return statement.where(ApprovalRequest.status == status) if status else statement
