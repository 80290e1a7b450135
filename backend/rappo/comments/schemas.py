from marshmallow import fields

from rappo.accounts.schemas import UserReferenceSchema
from rappo.comments.models import CommentParentType
from rappo.core.fields import Choice, Text
from rappo.core.schemas import Schema


class CommentCreateSchema(Schema):
    id = fields.UUID()
    body = Text(4000, multiline=True, required=True)


class CommentSchema(CommentCreateSchema):
    parent_type = Choice(CommentParentType)
    parent_id = fields.UUID()
    author_id = fields.UUID()
    author = fields.Nested(UserReferenceSchema)
    created_at = fields.DateTime()
