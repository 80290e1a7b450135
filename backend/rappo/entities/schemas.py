from marshmallow import fields

from rappo.core.fields import Choice, Text, Version
from rappo.core.schemas import Schema
from rappo.entities.fields import Canton, UidNumber
from rappo.entities.models import Industry
from rappo.entities.permissions import Role


class EntityInputSchema(Schema):
    name = Text(required=True)
    canton = Canton(required=True)
    uid_number = UidNumber()
    industry = Choice(Industry)


class EntityCreateSchema(EntityInputSchema):
    id = fields.UUID()


class EntityUpdateSchema(EntityInputSchema):
    version = Version()


class EntitySchema(EntityUpdateSchema):
    id = fields.UUID()
    currency = fields.String()
    created_at = fields.DateTime()


class LocationInputSchema(Schema):
    name = Text(100, required=True)
    canton = Canton(allow_none=True)


class LocationCreateSchema(LocationInputSchema):
    id = fields.UUID()


class LocationUpdateSchema(LocationInputSchema):
    active = fields.Boolean()
    version = Version()


class LocationSchema(LocationUpdateSchema):
    id = fields.UUID()
    entity_id = fields.UUID()


class MemberSchema(Schema):
    user_id = fields.UUID()
    name = fields.String(attribute="user.name")
    role = Choice(Role)
