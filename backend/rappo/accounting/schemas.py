from marshmallow import fields

from rappo.accounting.fields import AccountNumber, VatRate
from rappo.accounting.list_items import MAX_LIST_LENGTH
from rappo.accounting.models import CategoryKey
from rappo.accounts.schemas import UserReferenceSchema
from rappo.core.fields import Choice, List, Month, Text, Version
from rappo.core.schemas import Schema


class ListItemCreateSchema(Schema):
    id = fields.UUID()
    name = Text(60, required=True)
    account_number = AccountNumber()


class ListItemUpdateSchema(Schema):
    version = Version()
    name = Text(60, required=True)
    account_number = AccountNumber()
    is_archived = fields.Boolean()


class ListOrderSchema(Schema):
    ids = List(fields.UUID(), MAX_LIST_LENGTH, min_length=1, required=True)


class ListItemSchema(Schema):
    id = fields.UUID()
    name = fields.String()
    account_number = fields.String()
    is_archived = fields.Boolean()
    version = fields.Integer()


class CategoryCreateSchema(ListItemCreateSchema):
    vat_rate = VatRate()


class CategoryUpdateSchema(ListItemUpdateSchema):
    vat_rate = VatRate()


class CategorySchema(ListItemSchema):
    vat_rate = VatRate()
    key = Choice(CategoryKey, allow_none=True)


class MonthReopenSchema(Schema):
    comment = Text(1000, multiline=True, required=True)


class MonthCloseSchema(Schema):
    month = Month()
    closed_by = fields.Nested(UserReferenceSchema)
    closed_at = fields.DateTime()
