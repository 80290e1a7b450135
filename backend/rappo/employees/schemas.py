from typing import Any

from marshmallow import fields, post_dump

from rappo.core.api import Payload
from rappo.core.bank_fields import Iban
from rappo.core.fields import Choice, Date, Integer, List, Text, Version
from rappo.core.schemas import Schema
from rappo.employees.access import can_read_private_data
from rappo.employees.fields import (
    AhvNumber,
    BirthDate,
    MaxWeeklyHours,
    PhoneNumber,
    VacationWeeks,
    WeeklyHours,
    Workdays,
)
from rappo.employees.models import Employee, MaritalStatus, PayrollField, PayType
from rappo.entities.authorization import get_actor
from rappo.entities.models import MembershipStatus
from rappo.entities.permissions import Role


class ContractInputSchema(Schema):
    id = fields.UUID()
    valid_from = Date(required=True)
    valid_until = Date(allow_none=True)
    working_time_model_id = fields.UUID()
    pay_type = Choice(PayType)
    workload_pct = Integer(1, 100)
    weekly_hours = WeeklyHours()
    max_weekly_hours = MaxWeeklyHours()
    workdays = Workdays()
    vacation_weeks = VacationWeeks()


class ContractCreateSchema(ContractInputSchema):
    replaced_contract_id = fields.UUID()


class ContractSchema(ContractInputSchema):
    employee_id = fields.UUID()


class EmployeeReferenceSchema(Schema):
    id = fields.UUID()
    name = fields.String()
    location_ids = fields.List(fields.UUID(), attribute="membership.location_ids")


class TeamMemberSchema(EmployeeReferenceSchema):
    """What a manager may know about the employees of their locations."""

    membership_id = fields.UUID()
    version = Version()
    first_name = fields.String()
    last_name = fields.String()
    phone = fields.String()
    emergency_contact = fields.String()
    role = Choice(Role, attribute="membership.role")
    status = Choice(MembershipStatus)
    start_date = fields.Date()
    end_date = fields.Date(allow_none=True)
    pay_type = Choice(PayType, attribute="current_contract.pay_type")
    weekly_hours = WeeklyHours(attribute="current_contract.weekly_hours")
    workload_pct = fields.Integer(attribute="current_contract.workload_pct")
    max_weekly_hours = fields.Integer(attribute="current_contract.max_weekly_hours")


TEAM_MEMBER_FIELD_NAMES = tuple(TeamMemberSchema().fields)


class EmployeeSchema(TeamMemberSchema):
    """A manager gets only the fields of `TeamMemberSchema`, here and in every subclass."""

    email = fields.String(attribute="membership.email")
    address = fields.String()
    iban = fields.String()

    @post_dump(pass_original=True)
    def remove_private_fields(self, data: Payload, employee: Employee, **_options: Any) -> Payload:
        if can_read_private_data(get_actor(), employee):
            return data
        return {name: data[name] for name in TEAM_MEMBER_FIELD_NAMES}


class EmployeeDetailSchema(EmployeeSchema):
    marital_status = Choice(MaritalStatus, allow_none=True)
    birth_date = fields.Date(allow_none=True)
    ahv_number = fields.String()
    child_count = fields.Integer()
    contracts = fields.Nested(ContractSchema, many=True)


class ProfileUpdateSchema(Schema):
    version = Version()
    first_name = Text(100, required=True)
    last_name = Text(100, required=True)
    address = Text(300, multiline=True)
    phone = PhoneNumber()
    iban = Iban()
    emergency_contact = Text()
    marital_status = Choice(MaritalStatus, allow_none=True)
    birth_date = BirthDate(allow_none=True)
    ahv_number = AhvNumber()
    child_count = Integer(0, 20)


class ProfileChangeSchema(Schema):
    id = fields.UUID()
    employee_id = fields.UUID()
    field = Choice(PayrollField)
    old_value = fields.String()
    new_value = fields.String()
    changed_at = fields.DateTime()
    acknowledged_at = fields.DateTime(allow_none=True)


class MembershipUpdateSchema(Schema):
    version = Version()
    role = Choice(Role, required=True)
    location_ids = List(fields.UUID(), 200, required=True)


class EmployeeRemovalSchema(Schema):
    end_date = Date(required=True)
