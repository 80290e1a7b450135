from marshmallow import fields

from rappo.accounting.schemas import MonthCloseSchema
from rappo.core.fields import Choice, Month
from rappo.core.schemas import Schema
from rappo.entities.models import Industry
from rappo.overview.clients.open_items import OpenItemKind


class ClientQuerySchema(Schema):
    month = Month(required=True)


class OpenItemSchema(Schema):
    kind = Choice(OpenItemKind)
    count = fields.Integer()


class ClientSchema(Schema):
    id = fields.UUID()
    name = fields.String()
    industry = Choice(Industry)
    canton = fields.String()
    is_month_closed = fields.Boolean()
    is_ready_to_close = fields.Boolean()
    open_items = fields.Nested(OpenItemSchema, many=True)


class MonthChecklistSchema(Schema):
    items = fields.Nested(OpenItemSchema, many=True)
    close = fields.Nested(MonthCloseSchema, allow_none=True)
    can_close = fields.Boolean()
