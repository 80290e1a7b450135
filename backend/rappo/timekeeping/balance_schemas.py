"""Schemas of balance adjustments and months."""

from marshmallow import fields

from rappo.core.fields import Choice, Date, DecimalString, Integer, IsoWeek, Month, Text, Version
from rappo.core.pagination import PageQuerySchema
from rappo.core.schemas import Schema
from rappo.employees.models import PayType
from rappo.employees.schemas import EmployeeReferenceSchema
from rappo.timekeeping.models import AdjustmentKind, WeekStatus
from rappo.timekeeping.schemas import BalanceSchema, CreditSchema, TimeEntrySchema

MAX_ADJUSTMENT_MINUTES = 10_000 * 60


class BalanceAdjustmentInputSchema(Schema):
    kind = Choice(AdjustmentKind, required=True)
    day = Date(data_key="date", required=True)
    minutes = Integer(-MAX_ADJUSTMENT_MINUTES, MAX_ADJUSTMENT_MINUTES, required=True)
    note = Text(load_default="")


class BalanceAdjustmentQuerySchema(PageQuerySchema):
    employee_id = fields.UUID(required=True)


class BalanceAdjustmentCreateSchema(BalanceAdjustmentInputSchema):
    id = fields.UUID()
    employee_id = fields.UUID(required=True)


class BalanceAdjustmentUpdateSchema(BalanceAdjustmentInputSchema):
    version = Version()


class BalanceAdjustmentSchema(BalanceAdjustmentCreateSchema):
    version = fields.Integer()


class TimeTotalsSchema(Schema):
    target_minutes = fields.Integer()
    worked_minutes = fields.Integer()
    credited_minutes = fields.Integer()
    overtime_minutes = fields.Integer()
    statutory_overtime_minutes = fields.Integer()
    night_minutes = fields.Integer()
    sunday_minutes = fields.Integer()
    credits = fields.Nested(CreditSchema, many=True)


class MonthDaySchema(TimeTotalsSchema):
    date = fields.Date()
    holiday_name = fields.String(allow_none=True)
    entries = fields.Nested(TimeEntrySchema, many=True)
    is_missing = fields.Boolean()


class MonthWeekSchema(Schema):
    week = IsoWeek()
    status = Choice(WeekStatus)
    can_edit = fields.Boolean()


class EmployeeMonthSchema(TimeTotalsSchema, BalanceSchema):
    month = Month(attribute="figures.month")
    employee = fields.Nested(EmployeeReferenceSchema, attribute="figures.employee")
    pay_type = Choice(PayType, attribute="figures.contract.pay_type")
    workload_pct = fields.Integer(attribute="figures.contract.workload_pct")
    previous_balance_minutes = fields.Integer(attribute="figures.previous_balance.minutes")
    counted_overtime_minutes = fields.Integer(attribute="figures.counted_overtime_minutes")
    adjustments = fields.Nested(BalanceAdjustmentSchema, attribute="figures.adjustments", many=True)
    days = fields.Nested(MonthDaySchema, many=True)
    weeks = fields.Nested(MonthWeekSchema, many=True)


class MonthlyStatementSchema(EmployeeMonthSchema):
    vacation_days_left = DecimalString("-9999", "9999", allow_none=True)
    holiday_leave_days_left = DecimalString("-9999", "9999", allow_none=True)
