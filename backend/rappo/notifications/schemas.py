from marshmallow import fields

from rappo.accounts.schemas import UserReferenceSchema
from rappo.core.fields import Text
from rappo.core.schemas import Schema


class NotificationSchema(Schema):
    id = fields.UUID()
    entity_id = fields.UUID()
    actor = fields.Nested(UserReferenceSchema)
    kind = fields.String()
    text_values = fields.Dict(data_key="values")
    link = fields.Dict()
    created_at = fields.DateTime()
    read_at = fields.DateTime(allow_none=True)


class UnreadCountSchema(Schema):
    unread_count = fields.Integer()


class NotificationSelectionSchema(Schema):
    record_id = Text()


class NotificationSettingsSchema(Schema):
    is_digest_enabled = fields.Boolean(required=True)
