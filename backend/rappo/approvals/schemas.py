from uuid import UUID

from marshmallow import fields, validate

from rappo.accounts.schemas import UserReferenceSchema
from rappo.approvals.models import ApprovalStatus, ApprovalType, Decision
from rappo.core.fields import Choice, List, Text, Version, build_validation_error
from rappo.core.schemas import Schema
from rappo.documents.schemas import DocumentSchema

MAX_APPROVER_COUNT = 10
MAX_DOCUMENT_COUNT = 20


def validate_distinct_approvers(approver_ids: list[UUID]) -> None:
    if len(set(approver_ids)) < len(approver_ids):
        raise build_validation_error("repeated_approver", "a user id occurs more than once")


class ApprovalInputSchema(Schema):
    title = Text(required=True)
    type = Choice(ApprovalType, required=True)
    description = Text(2000, multiline=True)
    document_ids = List(fields.UUID(), MAX_DOCUMENT_COUNT, required=True)
    approver_ids = List(
        fields.UUID(),
        MAX_APPROVER_COUNT,
        min_length=1,
        required=True,
        validate=validate_distinct_approvers,
    )


class ApprovalCreateSchema(ApprovalInputSchema):
    id = fields.UUID()


class ApprovalUpdateSchema(ApprovalInputSchema):
    version = Version()


class ApprovalWithdrawalSchema(Schema):
    comment = Text(1000, multiline=True)


class ApprovalDecisionSchema(ApprovalWithdrawalSchema):
    decision = Choice(Decision, required=True, validate=validate.NoneOf([Decision.PENDING]))
    version = Version(required=False)


class ApprovalFilterSchema(Schema):
    status = Choice(ApprovalStatus)
    to_decide = fields.Boolean()


class ApprovalStepSchema(Schema):
    id = fields.UUID()
    request_id = fields.UUID()
    order = fields.Integer()
    approver_id = fields.UUID()
    approver = fields.Nested(UserReferenceSchema)
    decision = Choice(Decision)
    opened_at = fields.DateTime(allow_none=True)
    decided_at = fields.DateTime(allow_none=True)
    comment = fields.String(allow_none=True)


class ApprovalSchema(Schema):
    id = fields.UUID(attribute="request.id")
    entity_id = fields.UUID(attribute="request.entity_id")
    type = Choice(ApprovalType, attribute="request.type")
    title = fields.String(attribute="request.title")
    description = fields.String(attribute="request.description")
    status = Choice(ApprovalStatus, attribute="request.status")
    requester = fields.Nested(UserReferenceSchema, attribute="request.requester")
    steps = fields.Nested(ApprovalStepSchema, many=True, attribute="request.steps")
    open_approver_id = fields.UUID(attribute="request.open_approver_id", allow_none=True)
    created_at = fields.DateTime(attribute="request.created_at")
    closed_at = fields.DateTime(attribute="request.closed_at", allow_none=True)
    version = fields.Integer(attribute="request.version")
    document_ids = fields.List(fields.UUID())
    documents = fields.Nested(DocumentSchema, many=True)
    can_decide = fields.Boolean()
    can_edit = fields.Boolean()
    can_withdraw = fields.Boolean()


class AuditEventSchema(Schema):
    id = fields.UUID(attribute="event.id")
    entity_id = fields.UUID(attribute="event.entity_id")
    sequence = fields.Integer(attribute="event.sequence")
    actor_id = fields.UUID(attribute="event.actor_id")
    actor = fields.Nested(UserReferenceSchema)
    object_type = fields.String(attribute="event.object_type")
    object_id = fields.String(attribute="event.object_id")
    action = fields.String(attribute="event.action")
    payload = fields.Dict()
    at = fields.DateTime(attribute="event.at")


class DocumentCheckSchema(Schema):
    id = fields.UUID()
    name = fields.String()
    sha256 = fields.String(allow_none=True)
    is_intact = fields.Boolean()


class ApprovalHistorySchema(Schema):
    events = fields.Nested(AuditEventSchema, many=True)
    documents = fields.Nested(DocumentCheckSchema, many=True)
    is_log_intact = fields.Boolean()
    is_intact = fields.Boolean()
    checked_at = fields.DateTime()
