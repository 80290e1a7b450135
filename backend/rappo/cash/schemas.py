from marshmallow import fields

from rappo.accounting.fields import VatRate
from rappo.accounting.schemas import (
    ListItemCreateSchema,
    ListItemSchema,
    ListItemUpdateSchema,
    MonthCloseSchema,
)
from rappo.accounts.schemas import UserReferenceSchema
from rappo.cash.models import CashEntrySource, Direction
from rappo.cash.queries import EntryFilter
from rappo.core.fields import Amount, Choice, Date, List, Month, Text, Version
from rappo.core.schemas import Schema
from rappo.extraction.models import AiStatus


class CashBookCreateSchema(ListItemCreateSchema):
    location_id = fields.UUID(allow_none=True)


class CashBookUpdateSchema(ListItemUpdateSchema):
    location_id = fields.UUID(allow_none=True)


class CashBookSchema(ListItemSchema):
    location_id = fields.UUID(allow_none=True)
    opening_date = fields.Date(allow_none=True)
    opening_balance = Amount()
    balance = Amount()
    last_entry_date = fields.Date(allow_none=True)
    last_count_date = fields.Date(allow_none=True)
    last_count_number = fields.Integer(allow_none=True)


class CashOpeningBalanceSchema(Schema):
    date = Date(required=True)
    amount = Amount("0", required=True)


class CashCountSchema(Schema):
    id = fields.UUID()
    counted_amount = Amount("0", required=True)


class CashBookMonthSchema(Schema):
    cash_book_id = fields.UUID()
    opening_balance = Amount()
    income = Amount()
    expenses = Amount()
    closing_balance = Amount()
    missing_receipt_count = fields.Integer()
    unreviewed_count = fields.Integer()


class CashMonthSchema(Schema):
    month = Month()
    close = fields.Nested(MonthCloseSchema, allow_none=True)
    is_last_closed = fields.Boolean()
    books = fields.Nested(CashBookMonthSchema, many=True)


class CashVatLineSchema(Schema):
    rate = VatRate(required=True)
    amount = Amount("0.01", required=True)


class CashEntryInputSchema(Schema):
    date = Date(required=True)
    direction = Choice(Direction, required=True)
    amount = Amount("0.01", required=True)
    description = Text(required=True)
    # `vat_lines` takes precedence over `vat_rate`, and `category_id` over `category`.
    vat_rate = VatRate(allow_none=True)
    vat_lines = List(fields.Nested(CashVatLineSchema), 8)
    category_id = fields.UUID(allow_none=True)
    category = Text(60, allow_none=True)
    correct_count = fields.Boolean()


class CashEntryCreateSchema(CashEntryInputSchema):
    id = fields.UUID()
    cash_book_id = fields.UUID()
    document_id = fields.UUID(allow_none=True)
    supplier = Text(allow_none=True)


class CashEntryUpdateSchema(CashEntryInputSchema):
    version = Version()


class CashEntryVoidSchema(Schema):
    comment = Text(1000, multiline=True, required=True)
    correct_count = fields.Boolean()


class CashEntryReceiptSchema(Schema):
    document_id = fields.UUID(required=True)


class CashEntryReviewSchema(Schema):
    is_reviewed = fields.Boolean(required=True)
    version = Version()


class CashEntryFilterSchema(Schema):
    cash_book_id = fields.UUID()
    month = Month()
    from_date = Date(data_key="from")
    to_date = Date(data_key="to")
    entry_filter = Choice(EntryFilter, data_key="filter")
    search = Text(100)


class StoredVatLineSchema(Schema):
    rate = fields.String()
    amount = fields.String()


class CashEntrySchema(Schema):
    id = fields.UUID()
    entity_id = fields.UUID()
    cash_book_id = fields.UUID()
    number = fields.Integer()
    date = fields.Date()
    direction = Choice(Direction)
    amount = Amount()
    cash_amount = Amount()
    description = fields.String()
    vat_rate = VatRate(allow_none=True)
    vat_lines = fields.Nested(StoredVatLineSchema, many=True)
    vat_amount = Amount()
    category_id = fields.UUID(allow_none=True)
    category = fields.String()
    document_id = fields.UUID(allow_none=True)
    ai_status = Choice(AiStatus)
    source = Choice(CashEntrySource)
    source_id = fields.UUID(allow_none=True)
    counted_amount = Amount(allow_none=True)
    month_locked = fields.Boolean()
    reviewed_at = fields.DateTime(allow_none=True)
    voided_at = fields.DateTime(allow_none=True)
    void_reason = fields.String()
    comment_count = fields.Integer()
    version = fields.Integer()


class CashEntryRowSchema(CashEntrySchema):
    balance = Amount(allow_none=True)


class CashEntryDetailSchema(CashEntryRowSchema):
    created_by = fields.Nested(UserReferenceSchema)
    created_at = fields.DateTime()
    reviewed_by = fields.Nested(UserReferenceSchema, allow_none=True)
    voided_by = fields.Nested(UserReferenceSchema, allow_none=True)


class CategoryProposalQuerySchema(Schema):
    supplier = Text(required=True)


class CategoryProposalSchema(Schema):
    category_id = fields.UUID(allow_none=True)
