from uuid import UUID

from marshmallow import ValidationError, fields

from rappo.absences.schemas import Days
from rappo.accounts.schemas import UserReferenceSchema
from rappo.core.errors import NotFoundError
from rappo.core.fields import (
    Choice,
    Date,
    Integer,
    IsoWeek,
    List,
    Text,
    Timestamp,
    Version,
)
from rappo.core.pagination import MAX_PAGE_SIZE, PageQuerySchema
from rappo.core.schemas import Schema
from rappo.employees.models import PayType
from rappo.employees.schemas import EmployeeReferenceSchema
from rappo.timekeeping.calculations.credits import CREDIT_KINDS
from rappo.timekeeping.calculations.legal_limits import WarningCode
from rappo.timekeeping.models import ClockAction, TimeEntrySource, WeekStatus
from rappo.timekeeping.week_approval import WeekKey


def parse_week_id(week_id: str) -> WeekKey:
    """Parse `<employee_id>_<ISO week>`."""
    employee_id, _, week = week_id.partition("_")
    try:
        return WeekKey(UUID(employee_id), IsoWeek().deserialize(week))
    except (ValueError, ValidationError):
        raise NotFoundError("week not found") from None


class ClockEventSchema(Schema):
    id = fields.UUID(required=True)
    action = Choice(ClockAction, required=True)
    occurred_at = Timestamp(required=True)
    time_entry_id = fields.UUID()


class IntervalSchema(Schema):
    start = Timestamp(required=True)
    end = Timestamp(required=True)


class TimeEntryInputSchema(IntervalSchema):
    pause_min = Integer(0, 24 * 60)
    pauses = List(fields.Nested(IntervalSchema), 50)
    reason = Text(500, required=True)


class TimeEntryCreateSchema(TimeEntryInputSchema):
    id = fields.UUID()
    employee_id = fields.UUID()


class TimeEntryUpdateSchema(TimeEntryInputSchema):
    version = Version()


class TimeEntryFilterSchema(Schema):
    employee_id = fields.UUID()
    from_date = Date(data_key="from")
    to_date = Date(data_key="to")


class PauseSchema(Schema):
    start = fields.DateTime()
    end = fields.DateTime(allow_none=True)


class TimeEntrySchema(PauseSchema):
    id = fields.UUID()
    employee_id = fields.UUID()
    clocked_in_at = fields.DateTime(allow_none=True)
    pauses = fields.Nested(PauseSchema, many=True)
    pause_min = fields.Integer()
    worked_minutes = fields.Integer()
    source = Choice(TimeEntrySource)
    reason = fields.String(allow_none=True)
    is_late = fields.Boolean()
    week_status = Choice(WeekStatus, attribute="week.status")
    version = fields.Integer()


class ClockSchema(Schema):
    running_entry = fields.Nested(TimeEntrySchema, allow_none=True)


class WeekQuerySchema(PageQuerySchema):
    week = IsoWeek()
    employee_id = fields.UUID()
    status = Choice(WeekStatus)
    is_outdated = fields.Boolean()
    is_overdue = fields.Boolean()


class WeekCommentSchema(Schema):
    comment = Text(1000, multiline=True, required=True)


class WeekApprovalSchema(Schema):
    version = Version(required=False)


class WeekReferenceSchema(WeekApprovalSchema):
    id = Text(required=True)


class BulkWeekApprovalSchema(Schema):
    weeks = List(fields.Nested(WeekReferenceSchema), MAX_PAGE_SIZE, min_length=1, required=True)


class WeekStateSchema(Schema):
    id = fields.String()
    status = Choice(WeekStatus)
    version = fields.Integer()


class WeekWarningSchema(Schema):
    code = fields.String(metadata={"enum": [code.value for code in WarningCode]})
    date = fields.String(allow_none=True, metadata={"format": "date"})
    minutes = fields.Integer()
    limit_minutes = fields.Integer()


class CreditSchema(Schema):
    kind = fields.String(metadata={"enum": list(CREDIT_KINDS)})
    days = Days()
    minutes = fields.Integer()


class BalanceSchema(Schema):
    balance_minutes = fields.Integer(attribute="balance.minutes")
    balance_start_date = fields.Date(attribute="balance.start_date", allow_none=True)
    has_opening_balance = fields.Boolean(attribute="balance.has_opening_balance")


class WeekFiguresSchema(Schema):
    target_minutes = fields.Integer(attribute="figures.target_minutes")
    worked_minutes = fields.Integer(attribute="figures.worked_minutes")
    credited_minutes = fields.Integer(attribute="figures.credited_minutes")
    overtime_minutes = fields.Integer(attribute="figures.overtime_minutes")
    statutory_overtime_minutes = fields.Integer(attribute="figures.statutory_overtime_minutes")
    credits = fields.Nested(CreditSchema, many=True)


class WeekSchema(WeekFiguresSchema, BalanceSchema):
    id = fields.String(attribute="week.id")
    iso_week = IsoWeek(attribute="week.start_date", data_key="week")
    employee_id = fields.UUID(attribute="week.employee_id")
    employee = fields.Nested(EmployeeReferenceSchema, attribute="week.employee")
    status = Choice(WeekStatus, attribute="week.status")
    version = fields.Integer(attribute="week.version")
    pay_type = Choice(PayType, attribute="contract.pay_type")
    workload_pct = fields.Integer(attribute="contract.workload_pct")
    figures_if_reopened = fields.Nested(WeekFiguresSchema, allow_none=True)
    warnings = fields.Nested(WeekWarningSchema, many=True)
    manual_entry_count = fields.Integer(attribute="week.manual_entry_count")
    late_entry_count = fields.Integer(attribute="week.late_entry_count")
    can_approve = fields.Boolean()
    can_return = fields.Boolean()
    can_reopen = fields.Boolean()


class WeekDaySchema(Schema):
    date = fields.Date()
    target_minutes = fields.Integer()
    worked_minutes = fields.Integer()
    credited_minutes = fields.Integer()


class WeekDetailSchema(WeekSchema):
    night_minutes = fields.Integer()
    sunday_minutes = fields.Integer()
    days = fields.Nested(WeekDaySchema, many=True)
    entries = fields.Nested(TimeEntrySchema, many=True)
    comment = fields.String(attribute="week.comment")
    decided_by = fields.Nested(UserReferenceSchema, attribute="week.decided_by", allow_none=True)
    decided_at = fields.DateTime(attribute="week.decided_at", allow_none=True)
    can_edit = fields.Boolean()
    can_submit = fields.Boolean()


class LeaverEntrySchema(TimeEntrySchema):
    employee = fields.Nested(EmployeeReferenceSchema, attribute="week.employee")
