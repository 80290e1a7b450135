from typing import Any

from marshmallow import fields

from rappo.core.fields import Choice
from rappo.core.schemas import Schema
from rappo.extraction.models import AiStatus, ExtractionKind
from rappo.extraction.proposal import FailureReason


class ExtractionCreateSchema(Schema):
    document_id = fields.UUID(required=True)
    kind = Choice(ExtractionKind, load_default=None)


class ProposedVatLineSchema(Schema):
    rate = fields.String(required=True)
    amount = fields.String(required=True, metadata={"description": "Includes the VAT."})


class ProposedAddressSchema(Schema):
    street = fields.String(required=True)
    building_number = fields.String(required=True)
    postal_code = fields.String(required=True)
    town = fields.String(required=True)
    country = fields.String(required=True)


def _build_result_field(name: str, **metadata: Any) -> fields.String:
    return fields.String(
        attribute=f"result.{name}", required=True, allow_none=True, metadata=metadata
    )


class ExtractionSchema(Schema):
    id = fields.UUID(required=True)
    document_id = fields.UUID(required=True)
    kind = Choice(ExtractionKind, required=True)
    ai_status = Choice(AiStatus, required=True)
    failure_reason = Choice(FailureReason, required=True, allow_none=True)
    created_at = fields.DateTime(required=True)

    date = _build_result_field("date", format="date")
    amount = _build_result_field("amount", description="In `currency`, which may not be CHF.")
    currency = _build_result_field("currency")
    vat_rate = _build_result_field("vat_rate", description="Null unless there is exactly one.")
    vat_lines = fields.List(
        fields.Nested(ProposedVatLineSchema), attribute="result.vat_lines", required=True
    )
    vat_amount = _build_result_field("vat_amount")
    description = _build_result_field("description")
    category = _build_result_field("category")
    supplier = _build_result_field("supplier")
    supplier_address = fields.Nested(
        ProposedAddressSchema, attribute="result.supplier_address", required=True, allow_none=True
    )
    invoice_no = _build_result_field("invoice_no")
    due_date = _build_result_field("due_date", format="date")
    iban = _build_result_field("iban")
    qr_reference = _build_result_field("qr_reference")
    confidence = fields.Dict(
        fields.String(), fields.Float(), attribute="result.confidence", required=True
    )
