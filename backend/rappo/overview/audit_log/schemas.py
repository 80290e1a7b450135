from marshmallow import fields

from rappo.approvals.schemas import AuditEventSchema
from rappo.core.fields import Choice, Date, Text
from rappo.core.schemas import Schema
from rappo.overview.audit_log.areas import AuditArea, get_area


class AuditEventFilterSchema(Schema):
    area = Choice(AuditArea)
    object_type = Text()
    object_id = Text()
    actor_id = fields.UUID()
    from_date = Date(data_key="from")
    to_date = Date(data_key="to")


class AuditLogEventSchema(AuditEventSchema):
    area = fields.Function(
        lambda details: get_area(details.event.object_type),
        metadata={"type": "string", "enum": [area.value for area in AuditArea]},
    )


class ChainVerificationSchema(Schema):
    is_intact = fields.Boolean()
    valid_event_count = fields.Integer()
