from marshmallow import Schema, fields

from rappo.overview.home import COUNTED_QUERIES

HomeCountsSchema = Schema.from_dict(
    {name: fields.Integer() for name in COUNTED_QUERIES}, name="HomeCountsSchema"
)


class HomeSchema(Schema):
    counts = fields.Nested(HomeCountsSchema)
