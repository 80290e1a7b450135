from typing import Any

from marshmallow import Schema, fields

from rappo.core.fields import Choice, DecimalString
from rappo.employees.models import PayType
from rappo.entities.models import MembershipStatus
from rappo.entities.permissions import Role


class WeeklyHours(DecimalString):
    def __init__(self, **options: Any) -> None:
        super().__init__("1", "50", **options)


class EmployeeReferenceSchema(Schema):
    id = fields.UUID()
    name = fields.String()
    location_ids = fields.List(fields.UUID(), attribute="membership.location_ids")


class EmployeeSchema(EmployeeReferenceSchema):
    membership_id = fields.UUID()
    first_name = fields.String()
    last_name = fields.String()
    role = Choice(Role, attribute="membership.role")
    status = Choice(MembershipStatus, attribute="membership.effective_status")
    start_date = fields.Date()
    end_date = fields.Date(allow_none=True)
    pay_type = Choice(PayType, attribute="current_contract.pay_type")
    weekly_hours = WeeklyHours(attribute="current_contract.weekly_hours")
    workload_pct = fields.Integer(attribute="current_contract.workload_pct")
    max_weekly_hours = fields.Integer(attribute="current_contract.max_weekly_hours")
