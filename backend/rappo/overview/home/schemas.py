from marshmallow import fields

from rappo.core.fields import Amount
from rappo.core.schemas import Schema
from rappo.overview.home.counts import COUNTED_QUERIES
from rappo.overview.home.up_next import UpNextKind

HomeCountsSchema = Schema.from_dict(
    {name: fields.Integer() for name in COUNTED_QUERIES}, name="HomeCountsSchema"
)


class UpNextItemSchema(Schema):
    kind = fields.String(metadata={"enum": [kind.value for kind in UpNextKind]})
    id = fields.String()
    title = fields.String()
    due = fields.Date(allow_none=True)
    amount = Amount(allow_none=True)


class FirstStepsSchema(Schema):
    has_location = fields.Boolean()
    has_staff = fields.Boolean()
    has_trustee = fields.Boolean()
    has_categories = fields.Boolean()
    has_opening_balance = fields.Boolean()


class HomeSchema(Schema):
    counts = fields.Nested(HomeCountsSchema)
    up_next = fields.Nested(UpNextItemSchema, many=True)
    first_steps = fields.Nested(FirstStepsSchema, allow_none=True)
