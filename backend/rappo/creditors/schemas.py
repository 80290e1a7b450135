from datetime import date, timedelta
from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from rappo.accounting.fields import VatRate
from rappo.cash.schemas import StoredVatLineSchema
from rappo.core.bank_fields import Iban
from rappo.core.dates import get_today
from rappo.core.fields import Amount, Choice, Date, List, Text, Version, build_validation_error
from rappo.core.pagination import PageQuerySchema
from rappo.core.schemas import Schema
from rappo.creditors.fields import CompactText, validate_country_code, validate_nonzero_amount
from rappo.creditors.models import InvoiceStatus
from rappo.extraction.models import AiStatus
from rappo.extraction.schemas import ExtractionSchema

# Allows a payment that is scheduled in e-banking, and catches a mistyped year.
MAX_LEAD_TIME = timedelta(days=120)


def validate_lead_time(day: date) -> None:
    last_day = get_today() + MAX_LEAD_TIME
    if day > last_day:
        message = f"date is {day}, expected <= {last_day}"
        raise build_validation_error("date_too_late", message, date=last_day)


class SupplierAddressSchema(Schema):
    """The lengths are those of a structured address in a QR-bill."""

    street = Text(70, load_default="")
    building_number = Text(16, load_default="")
    postal_code = Text(16, load_default="")
    town = Text(35, load_default="")
    country = CompactText(load_default="", validate=validate_country_code)


class InvoiceVatLineSchema(Schema):
    rate = VatRate(required=True)
    amount = Amount(required=True)


class InvoiceInputSchema(Schema):
    supplier = Text(required=True)
    supplier_address = fields.Nested(SupplierAddressSchema, allow_none=True)
    invoice_no = Text(100, allow_none=True)
    invoice_date = Date(required=True, validate=validate_lead_time)
    due_date = Date(allow_none=True)
    amount = Amount(required=True, validate=validate_nonzero_amount)
    vat_lines = List(fields.Nested(InvoiceVatLineSchema), 8)
    vat_amount = Amount(allow_none=True)
    category_id = fields.UUID(allow_none=True)
    iban = Iban(allow_none=True)
    qr_reference = CompactText(allow_none=True)
    allow_duplicate = fields.Boolean()

    @validates_schema
    def validate_due_date(self, values: dict[str, Any], **_options: Any) -> None:
        due_date, invoice_date = values.get("due_date"), values["invoice_date"]
        if due_date and due_date < invoice_date:
            message = f"due_date is {due_date}, expected >= invoice_date {invoice_date}"
            error = build_validation_error("date_too_early", message, date=invoice_date)
            raise ValidationError(error.messages, "due_date")


class InvoiceCreateSchema(InvoiceInputSchema):
    id = fields.UUID()
    document_id = fields.UUID(required=True)


class InvoiceUpdateSchema(InvoiceInputSchema):
    version = Version()


class InvoiceTransitionSchema(Schema):
    version = Version(required=False)


class InvoiceCommentedTransitionSchema(InvoiceTransitionSchema):
    comment = Text(1000, multiline=True, required=True)


class InvoicePaymentSchema(InvoiceTransitionSchema):
    payment_date = Date(required=True, validate=validate_lead_time)
    cash_book_id = fields.UUID(allow_none=True)


class InvoiceQuerySchema(PageQuerySchema):
    status = Choice(InvoiceStatus)
    is_overdue = fields.Boolean()
    search = Text(100)


class InvoiceDraftSchema(Schema):
    document_id = fields.UUID(required=True)
    invoice_id = fields.UUID()
    supplier = Text()
    invoice_no = Text()
    iban = CompactText()


class InvoiceSchema(Schema):
    id = fields.UUID()
    entity_id = fields.UUID()
    version = fields.Integer()
    status = Choice(InvoiceStatus)
    document_id = fields.UUID()
    ai_status = Choice(AiStatus)
    supplier = fields.String()
    supplier_address = fields.Nested(SupplierAddressSchema, allow_none=True)
    invoice_no = fields.String()
    invoice_date = fields.Date()
    due_date = fields.Date(allow_none=True)
    booking_date = fields.Date()
    amount = Amount()
    vat_amount = Amount()
    vat_lines = fields.Nested(StoredVatLineSchema, many=True)
    category_id = fields.UUID(allow_none=True)
    iban = fields.String(allow_none=True)
    qr_reference = fields.String(allow_none=True)
    duplicate_of_id = fields.UUID(allow_none=True)
    previous_iban = fields.String(allow_none=True)
    payment_date = fields.Date(allow_none=True)
    cash_book_id = fields.UUID(allow_none=True)


class InvoiceMatchesSchema(Schema):
    duplicate_of = fields.Nested(InvoiceSchema, allow_none=True)
    previous_iban = fields.String(allow_none=True)
    previous_category_id = fields.UUID(allow_none=True)


class InvoiceProposalSchema(Schema):
    id = fields.UUID(attribute="extraction.document_id")
    document_name = fields.String(attribute="extraction.document.name")
    extraction = fields.Nested(ExtractionSchema)
    duplicate_of_id = fields.UUID(allow_none=True)


class InvoiceSummarySchema(Schema):
    extracted_count = fields.Integer()
    to_check_count = fields.Integer()
    to_check_total = Amount()
    approved_count = fields.Integer()
    approved_total = Amount()
    overdue_count = fields.Integer()
    overdue_total = Amount()
    paid_count = fields.Integer(metadata={"description": "Paid in the last 30 days or later."})
    paid_total = Amount()
