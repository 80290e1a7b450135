from marshmallow import fields

from rappo.accounts.schemas import TokenInputSchema, validate_new_password
from rappo.core.fields import Choice, Date, Email, Integer, List, Text
from rappo.core.schemas import Schema
from rappo.core.translations import Language
from rappo.employees.fields import WeeklyHours
from rappo.employees.models import PayType
from rappo.entities.models import MembershipStatus
from rappo.entities.permissions import Permission, Role
from rappo.entities.schemas import EntitySchema


class MembershipSchema(Schema):
    id = fields.UUID(attribute="membership.id")
    user_id = fields.UUID(attribute="membership.user_id")
    entity_id = fields.UUID(attribute="membership.entity_id")
    entity = fields.Nested(EntitySchema, attribute="membership.entity")
    role = Choice(Role, attribute="membership.role")
    status = Choice(MembershipStatus, attribute="membership.status")
    location_ids = fields.List(fields.UUID(), attribute="membership.location_ids")
    permissions = fields.List(Choice(Permission), attribute="membership.permissions")
    employee_id = fields.UUID(allow_none=True)


class InviteCreateSchema(Schema):
    id = fields.UUID()
    email = Email(required=True)
    role = Choice(Role, required=True)
    language = Choice(Language)
    location_ids = List(fields.UUID(), 200)
    first_name = Text(100)
    last_name = Text(100)
    start_date = Date()
    working_time_model_id = fields.UUID()
    pay_type = Choice(PayType)
    weekly_hours = WeeklyHours()
    workload_pct = Integer(1, 100)


class InviteSchema(Schema):
    id = fields.UUID()
    email = fields.String()
    role = Choice(Role)
    location_ids = fields.List(fields.UUID())
    invited_at = fields.DateTime()


class InvitePreviewSchema(Schema):
    email = fields.String(attribute="membership.email")
    role = Choice(Role, attribute="membership.role")
    entity_id = fields.UUID(attribute="membership.entity_id")
    entity_name = fields.String(attribute="membership.entity.name")
    first_name = fields.String()
    last_name = fields.String()
    has_account = fields.Boolean()
    needs_password = fields.Boolean()


class InviteAcceptanceSchema(TokenInputSchema):
    password = fields.String(validate=validate_new_password)
    first_name = Text(100)
    last_name = Text(100)
    language = Choice(Language)


class AccountDeletionSchema(Schema):
    password = fields.String(load_default="")
