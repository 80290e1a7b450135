from marshmallow import fields

from rappo.absences.kinds import AbsenceKind
from rappo.absences.models import (
    LeaveAccount,
    LeaveAdjustmentKind,
    LeaveStatus,
    LeaveType,
    ReportStatus,
    ReportType,
)
from rappo.accounts.schemas import UserReferenceSchema
from rappo.core.fields import MAX_YEAR, Choice, Date, DecimalString, Integer, Text, Version
from rappo.core.pagination import PageQuerySchema
from rappo.core.schemas import Schema
from rappo.documents.schemas import DocumentSchema
from rappo.employees.schemas import EmployeeReferenceSchema

MIN_BALANCE_YEAR = 2000


class Days(DecimalString):
    def __init__(self, *, required: bool = False) -> None:
        super().__init__("-366", "366", required=required)


class ReportInputSchema(Schema):
    type = Choice(ReportType, required=True)
    from_date = Date(data_key="from", required=True)
    to_date = Date(data_key="to", allow_none=True)
    unfit_pct = Integer(0, 100, required=True)
    note = Text(2000, multiline=True)


class ReportCreateSchema(ReportInputSchema):
    id = fields.UUID()
    employee_id = fields.UUID()
    attachment_id = fields.UUID(allow_none=True)


class ReportUpdateSchema(ReportInputSchema):
    """A field that is left out keeps its value."""

    version = Version()
    type = Choice(ReportType)
    from_date = Date(data_key="from")
    unfit_pct = Integer(0, 100)


class ReportAcknowledgementSchema(Schema):
    version = Version(required=False)


class CertificateSharingSchema(Schema):
    is_shared = fields.Boolean(required=True)


class ReportQuerySchema(PageQuerySchema):
    employee_id = fields.UUID()
    status = Choice(ReportStatus)


class ReportSchema(Schema):
    id = fields.UUID(attribute="report.id")
    employee_id = fields.UUID(attribute="report.employee_id")
    employee = fields.Nested(EmployeeReferenceSchema, attribute="report.employee")
    type = Choice(ReportType, allow_none=True)
    from_date = fields.Date(attribute="report.from_date", data_key="from")
    to_date = fields.Date(attribute="report.to_date", data_key="to", allow_none=True)
    unfit_pct = fields.Integer(attribute="report.unfit_pct")
    note = fields.String(allow_none=True)
    attachment_id = fields.UUID(allow_none=True)
    certificates = fields.Nested(DocumentSchema, many=True)
    status = Choice(ReportStatus, attribute="report.status")
    created_at = fields.DateTime(attribute="report.created_at")
    acknowledged_by = fields.Nested(
        UserReferenceSchema, attribute="report.acknowledged_by", allow_none=True
    )
    acknowledged_at = fields.DateTime(attribute="report.acknowledged_at", allow_none=True)
    version = fields.Integer(attribute="report.version")
    can_edit = fields.Boolean()
    can_delete = fields.Boolean()


class DateRangeSchema(Schema):
    from_date = Date(data_key="from", required=True)
    to_date = Date(data_key="to", required=True)


class LeavePreviewQuerySchema(DateRangeSchema):
    employee_id = fields.UUID()
    type = Choice(LeaveType, required=True)
    is_first_day_half = fields.Boolean()
    is_last_day_half = fields.Boolean()


class LeaveRequestCreateSchema(LeavePreviewQuerySchema):
    id = fields.UUID()
    note = Text(1000, multiline=True)


class LeaveCommentSchema(Schema):
    comment = Text(1000, multiline=True)


class LeaveRejectionSchema(Schema):
    comment = Text(1000, multiline=True, required=True)


class LeaveRequestQuerySchema(PageQuerySchema):
    employee_id = fields.UUID()
    status = Choice(LeaveStatus)


class LeaveRequestStateSchema(Schema):
    id = fields.UUID()
    status = Choice(LeaveStatus)


class LeaveBalanceSchema(Schema):
    year = fields.Integer()
    carried_days = Days()
    entitled_days = Days()
    adjusted_days = Days()
    total_days = Days()
    taken_days = Days()
    planned_days = Days()
    requested_days = Days()
    remaining_days = Days()


class LeaveEffectSchema(Schema):
    day_count = Days()
    balance = fields.Nested(LeaveBalanceSchema, allow_none=True)


class LeaveRequestSchema(Schema):
    id = fields.UUID(attribute="request.id")
    employee_id = fields.UUID(attribute="request.employee_id")
    employee = fields.Nested(EmployeeReferenceSchema, attribute="request.employee")
    type = Choice(LeaveType, attribute="request.type")
    from_date = fields.Date(attribute="request.from_date", data_key="from")
    to_date = fields.Date(attribute="request.to_date", data_key="to")
    is_first_day_half = fields.Boolean(attribute="request.is_first_day_half")
    is_last_day_half = fields.Boolean(attribute="request.is_last_day_half")
    status = Choice(LeaveStatus, attribute="request.status")
    day_count = Days()


class LeaveRequestDetailSchema(LeaveRequestSchema, LeaveEffectSchema):
    note = fields.String(attribute="request.note")
    created_at = fields.DateTime(attribute="request.created_at")
    comment = fields.String(attribute="request.comment")
    decided_by = fields.Nested(UserReferenceSchema, attribute="request.decided_by", allow_none=True)
    decided_at = fields.DateTime(attribute="request.decided_at", allow_none=True)
    can_decide = fields.Boolean()
    can_cancel = fields.Boolean()


class LeaveAdjustmentCreateSchema(Schema):
    id = fields.UUID()
    account = Choice(LeaveAccount, required=True)
    kind = Choice(LeaveAdjustmentKind, required=True)
    year = Integer(MIN_BALANCE_YEAR, MAX_YEAR, required=True)
    days = Days(required=True)
    reason = Text(500)


class LeaveAdjustmentSchema(LeaveAdjustmentCreateSchema):
    created_at = fields.DateTime()


class LeaveYearQuerySchema(Schema):
    year = Integer(MIN_BALANCE_YEAR, MAX_YEAR, strict=False)


class LeaveYearSchema(Schema):
    year = fields.Integer()
    vacation = fields.Nested(LeaveBalanceSchema, attribute="balances.vacation", allow_none=True)
    holiday_leave = fields.Nested(
        LeaveBalanceSchema, attribute="balances.holiday_leave", allow_none=True
    )
    adjustments = fields.Nested(LeaveAdjustmentSchema, many=True)


class AbsencePeriodSchema(Schema):
    kind = Choice(AbsenceKind)
    first_day = fields.Date(data_key="from")
    last_day = fields.Date(data_key="to")
    is_tentative = fields.Boolean()


class EmployeeAbsencesSchema(Schema):
    employee = fields.Nested(EmployeeReferenceSchema)
    periods = fields.Nested(AbsencePeriodSchema, many=True)
