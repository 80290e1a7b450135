from decimal import Decimal
from typing import Any

from marshmallow import fields, post_load

from rappo.accounting.fields import VatRate
from rappo.accounting.list_items import MAX_LIST_LENGTH
from rappo.accounting.schemas import ListItemCreateSchema, ListItemSchema, ListItemUpdateSchema
from rappo.accounting.vat import get_vat_rates
from rappo.core.dates import get_today
from rappo.core.fields import Amount, Choice, Date, DecimalString, List, Text, Version
from rappo.core.schemas import Schema
from rappo.revenue.calculations import ReportInterval
from rappo.revenue.lines import LineInput
from rappo.revenue.models import LineKind


def _get_standard_vat_rate() -> Decimal:
    return get_vat_rates(get_today())[0]


class RevenueTypeCreateSchema(ListItemCreateSchema):
    vat_rate = VatRate(load_default=_get_standard_vat_rate)
    is_sales = fields.Boolean()


class RevenueTypeUpdateSchema(ListItemUpdateSchema):
    vat_rate = VatRate()
    is_sales = fields.Boolean()


class RevenueTypeSchema(ListItemSchema):
    vat_rate = VatRate()
    is_sales = fields.Boolean()


class PaymentTypeCreateSchema(ListItemCreateSchema):
    is_cash = fields.Boolean()


class PaymentTypeUpdateSchema(ListItemUpdateSchema):
    is_cash = fields.Boolean()


class PaymentTypeSchema(ListItemSchema):
    is_cash = fields.Boolean()


class RevenueLineInputSchema(Schema):
    kind = Choice(LineKind, required=True)
    type_name = Text(required=True)
    amount = Amount(required=True)

    @post_load
    def build_line_input(self, values: dict[str, Any], **_options: Any) -> LineInput:
        return LineInput(**values)


class RevenueLinesInputSchema(Schema):
    lines = List(fields.Nested(RevenueLineInputSchema), 2 * MAX_LIST_LENGTH, required=True)


class RevenueDayCreateSchema(RevenueLinesInputSchema):
    id = fields.UUID()
    location_id = fields.UUID(required=True)
    date = Date(required=True)


class RevenueDayUpdateSchema(RevenueLinesInputSchema):
    version = Version()


class RevenueDayFilterSchema(Schema):
    location_id = fields.UUID()
    from_date = Date(data_key="from")
    to_date = Date(data_key="to")


class RevenueTypeTotalSchema(Schema):
    kind = Choice(LineKind)
    type_name = fields.String()
    is_sales = fields.Boolean()
    amount = Amount()


class RevenueLineSchema(RevenueTypeTotalSchema):
    type_id = fields.UUID()
    is_cash = fields.Boolean()
    vat_rate = VatRate(allow_none=True)


class RevenueDaySchema(Schema):
    id = fields.UUID()
    location_id = fields.UUID()
    date = fields.Date()
    lines = fields.Nested(RevenueLineSchema, many=True)
    sales_amount = Amount()
    entered_by = fields.UUID()
    is_imported = fields.Boolean()
    version = fields.Integer()


class RevenueReportQuerySchema(Schema):
    from_date = Date(data_key="from", required=True)
    to_date = Date(data_key="to", required=True)
    interval = Choice(ReportInterval, load_default=ReportInterval.DAY)


class ComparisonSchema(Schema):
    total = Amount(attribute="comparison.total")
    previous_total = Amount(attribute="comparison.previous_total", allow_none=True)
    change_pct = DecimalString(
        "-Infinity", "Infinity", places=1, attribute="comparison.change_pct", allow_none=True
    )


class LocationRevenueSchema(ComparisonSchema):
    id = fields.UUID()
    name = fields.String()
    amounts = fields.List(Amount(allow_none=True))
    previous_amounts = fields.List(Amount(allow_none=True))
    missing_dates = fields.List(fields.Date())


class RevenueReportSchema(ComparisonSchema):
    period_starts = fields.List(fields.Date())
    locations = fields.Nested(LocationRevenueSchema, many=True)
    type_totals = fields.Nested(RevenueTypeTotalSchema, many=True)
