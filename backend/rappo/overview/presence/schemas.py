from marshmallow import fields

from rappo.absences.kinds import AbsenceKind
from rappo.core.fields import Choice
from rappo.core.schemas import Schema
from rappo.overview.presence.services import PresenceStatus


class PresenceSchema(Schema):
    employee_id = fields.UUID()
    status = Choice(PresenceStatus)
    clocked_in_at = fields.DateTime(allow_none=True)
    absence_kind = Choice(AbsenceKind, allow_none=True)
