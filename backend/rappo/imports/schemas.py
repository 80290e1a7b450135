from typing import Any

from marshmallow import fields

from rappo.core.fields import Amount, Choice
from rappo.core.schemas import Schema
from rappo.core.translations import Language
from rappo.employees.models import PayType
from rappo.entities.authorization import get_actor
from rappo.entities.permissions import Role
from rappo.imports.plans import SkipReason

MAX_PREVIEW_LENGTH = 200


class PreviewList(fields.List[Any]):
    """Dumps the first `MAX_PREVIEW_LENGTH` items."""

    def __init__(self, schema: type[Schema]) -> None:
        super().__init__(fields.Nested(schema), metadata={"maxItems": MAX_PREVIEW_LENGTH})

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any] | None:
        return super()._serialize(value[:MAX_PREVIEW_LENGTH], *args, **kwargs)


class ImportQuerySchema(Schema):
    language = Choice(Language, load_default=lambda: get_actor().user.language)


class CellErrorSchema(Schema):
    row_number = fields.Integer()
    column_letter = fields.String()
    column_title = fields.String()
    text = fields.String()
    cause = fields.Dict()


class ImportResultSchema(Schema):
    new_count = fields.Integer()
    skipped_count = fields.Integer()


class ImportPreviewSchema(ImportResultSchema):
    error_count = fields.Integer()
    errors = PreviewList(CellErrorSchema)
    ignored_columns = fields.List(fields.String())
    ignored_sheets = fields.List(fields.String())


class PlannedRowSchema(Schema):
    row_number = fields.Integer()
    skip_reason = Choice(SkipReason, allow_none=True)


class EmployeeImportRowSchema(PlannedRowSchema):
    first_name = fields.String(attribute="values.first_name")
    last_name = fields.String(attribute="values.last_name")
    email = fields.String(attribute="values.email")
    role = Choice(Role, attribute="values.role")
    location_ids = fields.List(fields.UUID(), attribute="values.location")
    start_date = fields.Date(attribute="values.start_date")
    pay_type = Choice(PayType, attribute="values.pay_type")
    workload_pct = fields.Integer(attribute="values.workload_pct")
    balance_minutes = fields.Integer(
        attribute="values.balance_minutes", allow_none=True, dump_default=None
    )
    vacation_remaining = fields.Decimal(
        attribute="values.vacation_remaining", as_string=True, allow_none=True, dump_default=None
    )


class EmployeeImportPreviewSchema(ImportPreviewSchema):
    new_rows = PreviewList(EmployeeImportRowSchema)
    skipped_rows = PreviewList(EmployeeImportRowSchema)


class RevenueImportRowSchema(PlannedRowSchema):
    location_id = fields.UUID()
    date = fields.Date()
    sales_amount = Amount()


class RevenueImportPreviewSchema(ImportPreviewSchema):
    new_rows = PreviewList(RevenueImportRowSchema)
    skipped_rows = PreviewList(RevenueImportRowSchema)
    sales_amount = Amount()
    first_date = fields.Date(allow_none=True)
    last_date = fields.Date(allow_none=True)
