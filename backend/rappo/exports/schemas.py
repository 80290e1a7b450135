from marshmallow import Schema, fields

from rappo.core.fields import Choice, Month
from rappo.exports.models import ExportKind, ExportStatus


class ExportSchema(Schema):
    id = fields.UUID()
    kind = Choice(ExportKind)
    status = Choice(ExportStatus)
    progress_pct = fields.Integer()
    first_day = fields.Date(allow_none=True)
    last_day = fields.Date(allow_none=True)
    execution_date = fields.Date(allow_none=True)
    file_name = fields.String()
    mime = fields.String()
    size_bytes = fields.Integer(allow_none=True)
    created_at = fields.AwareDateTime()
    expires_at = fields.AwareDateTime()


class ExportCreateSchema(Schema):
    id = fields.UUID(load_default=None)


class MonthExportCreateSchema(ExportCreateSchema):
    month = Month(required=True)
