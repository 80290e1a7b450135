from uuid import UUID

from rappo.approvals import queries, schemas, services
from rappo.approvals.details import ApprovalDetails, describe_approval, describe_approvals
from rappo.approvals.history import ApprovalHistory, verify_approval_history
from rappo.approvals.models import ApprovalRequest
from rappo.comments.models import Comment, CommentParentType
from rappo.comments.queries import fetch_comments
from rappo.comments.schemas import CommentCreateSchema, CommentSchema
from rappo.core.api import Blueprint, Payload
from rappo.core.pagination import Page, PageQuerySchema, build_page_schema, fetch_page
from rappo.entities.actor_statements import get_visible_record
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.permissions import Permission

blueprint = Blueprint("approvals", __name__)


@blueprint.get("/approvals")
@blueprint.arguments(schemas.ApprovalFilterSchema, location="query")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.ApprovalSchema))
def list_approvals(filters: Payload, query: Payload) -> Page[ApprovalDetails]:
    statement = queries.filter_approvals(get_actor(), **filters)
    sort_columns = [ApprovalRequest.created_at, ApprovalRequest.id]
    page = fetch_page(statement, sort_columns, descending=True, **query)
    return Page(describe_approvals(get_actor(), page.items), page.next_cursor)


@blueprint.post("/approvals")
@require_permission(Permission.RAISE_APPROVALS)
@blueprint.arguments(schemas.ApprovalCreateSchema)
@blueprint.response(201, schemas.ApprovalSchema)
def create_approval(payload: Payload) -> ApprovalDetails:
    return describe_approval(get_actor(), services.create_approval(get_actor(), **payload))


@blueprint.get("/approvals/<uuid:request_id>")
@blueprint.response(200, schemas.ApprovalSchema)
def get_approval(request_id: UUID) -> ApprovalDetails:
    return describe_approval(get_actor(), _get_request(request_id))


@blueprint.put("/approvals/<uuid:request_id>")
@require_permission(Permission.RAISE_APPROVALS)
@blueprint.arguments(schemas.ApprovalUpdateSchema)
@blueprint.response(200, schemas.ApprovalSchema)
def update_approval(payload: Payload, request_id: UUID) -> ApprovalDetails:
    request = services.update_approval(get_actor(), request_id, **payload)
    return describe_approval(get_actor(), request)


@blueprint.post("/approvals/<uuid:request_id>/withdraw")
@require_permission(Permission.RAISE_APPROVALS)
@blueprint.arguments(schemas.ApprovalWithdrawalSchema, required=False)
@blueprint.response(200, schemas.ApprovalSchema)
def withdraw_approval(payload: Payload, request_id: UUID) -> ApprovalDetails:
    request = services.withdraw_approval(get_actor(), request_id, **payload)
    return describe_approval(get_actor(), request)


@blueprint.post("/approvals/<uuid:request_id>/decisions")
@blueprint.arguments(schemas.ApprovalDecisionSchema)
@blueprint.response(201, schemas.ApprovalSchema)
def decide_approval(payload: Payload, request_id: UUID) -> ApprovalDetails:
    request = services.decide_approval(get_actor(), request_id, **payload)
    return describe_approval(get_actor(), request)


@blueprint.get("/approvals/<uuid:request_id>/history")
@blueprint.response(200, schemas.ApprovalHistorySchema)
def get_approval_history(request_id: UUID) -> ApprovalHistory:
    """Get the request's events. Each call hashes its files and verifies the audit chain."""
    return verify_approval_history(get_actor(), _get_request(request_id, lock=True))


@blueprint.get("/approvals/<uuid:request_id>/comments")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(CommentSchema))
def list_approval_comments(query: Payload, request_id: UUID) -> Page[Comment]:
    return fetch_comments(CommentParentType.APPROVAL, _get_request(request_id).id, **query)


@blueprint.post("/approvals/<uuid:request_id>/comments")
@blueprint.arguments(CommentCreateSchema)
@blueprint.response(201, CommentSchema)
def create_approval_comment(payload: Payload, request_id: UUID) -> Comment:
    return services.create_approval_comment(get_actor(), request_id, **payload)


def _get_request(request_id: UUID, *, lock: bool = False) -> ApprovalRequest:
    return get_visible_record(get_actor(), queries.select_visible_approvals, request_id, lock=lock)
