from datetime import date

from marshmallow import fields

from rappo.core.bank_fields import Iban
from rappo.core.dates import get_today
from rappo.core.fields import Amount, Choice, Date, List, Month, build_validation_error
from rappo.core.payment_references import is_qr_iban
from rappo.core.schemas import Schema
from rappo.creditors.schemas import validate_lead_time
from rappo.exports.models import ExportKind, ExportStatus
from rappo.exports.payments.proposals import (
    DOMESTIC_COUNTRY_CODES,
    MAX_PAYMENT_COUNT,
    ExclusionReason,
)
from rappo.exports.periods import PeriodLength


def validate_debtor_iban(iban: str) -> None:
    if not iban.startswith(DOMESTIC_COUNTRY_CODES) or is_qr_iban(iban):
        message = "expected a CH or LI IBAN that is not a QR-IBAN"
        raise build_validation_error("invalid_debtor_iban", message)


def validate_execution_date(day: date) -> None:
    today = get_today()
    if day < today:
        message = f"date is {day}, expected >= {today}"
        raise build_validation_error("date_too_early", message, date=today)
    validate_lead_time(day)


class ExportSchema(Schema):
    id = fields.UUID()
    kind = Choice(ExportKind)
    status = Choice(ExportStatus)
    progress_pct = fields.Integer()
    first_day = fields.Date(allow_none=True)
    last_day = fields.Date(allow_none=True)
    execution_date = fields.Date(allow_none=True)
    file_name = fields.String()
    mime = fields.String()
    size_bytes = fields.Integer(allow_none=True)
    created_at = fields.AwareDateTime()
    expires_at = fields.AwareDateTime()


class ExportCreateSchema(Schema):
    id = fields.UUID(load_default=None)


class MonthExportCreateSchema(ExportCreateSchema):
    month = Month(required=True)


class AccountingPeriodSchema(Schema):
    """`month` itself, or the quarter that contains it."""

    month = Month(required=True)
    period = Choice(PeriodLength, load_default=PeriodLength.MONTH)


class AccountingExportCreateSchema(ExportCreateSchema, AccountingPeriodSchema):
    pass


class MissingAccountSchema(Schema):
    id = fields.UUID()
    type = fields.String()
    name = fields.String()


class AccountingCheckSchema(Schema):
    missing_accounts = fields.Nested(MissingAccountSchema, many=True)
    uncategorized_count = fields.Integer()


class PaymentFileCreateSchema(ExportCreateSchema):
    invoice_ids = List(fields.UUID(), MAX_PAYMENT_COUNT, min_length=1, required=True)
    debtor_iban = Iban(required=True, validate=validate_debtor_iban)
    execution_date = Date(required=True, validate=validate_execution_date)
    allow_exported = fields.Boolean()


class PaymentInvoiceSchema(Schema):
    id = fields.UUID()
    supplier = fields.String()
    invoice_no = fields.String()
    invoice_date = fields.Date()
    due_date = fields.Date(allow_none=True)
    amount = Amount()
    duplicate_of_id = fields.UUID(allow_none=True)
    previous_iban = fields.String(allow_none=True)


class PaymentProposalItemSchema(Schema):
    invoice = fields.Nested(PaymentInvoiceSchema)
    exclusion_reason = Choice(ExclusionReason, allow_none=True)
    exported_at = fields.AwareDateTime(allow_none=True)


class PaymentProposalSchema(Schema):
    debtor_iban = fields.String(allow_none=True)
    items = fields.Nested(PaymentProposalItemSchema, many=True)
