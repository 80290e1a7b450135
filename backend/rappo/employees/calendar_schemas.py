from marshmallow import fields

from rappo.core.fields import MAX_YEAR, MIN_YEAR, Choice, Date, Integer, List, Text, Version
from rappo.core.schemas import Schema
from rappo.employees.fields import MaxWeeklyHours, VacationWeeks, WeeklyHours, Workdays
from rappo.employees.models import HolidayRule
from rappo.entities.fields import Canton
from rappo.entities.models import Industry


class WorkingTimeTermsSchema(Schema):
    weekly_hours = WeeklyHours(required=True)
    max_weekly_hours = MaxWeeklyHours(required=True)
    workdays = Workdays(required=True)
    vacation_weeks = VacationWeeks(required=True)
    holiday_rule = Choice(HolidayRule, required=True)


class WorkingTimePresetSchema(Schema):
    industry = Choice(Industry)
    terms = fields.Nested(WorkingTimeTermsSchema)


class SeasonSchema(Schema):
    name = Text(100, load_default="")
    first_day = Date(required=True)
    last_day = Date(required=True)
    weekly_hours = WeeklyHours(required=True)


class WorkingTimeModelInputSchema(WorkingTimeTermsSchema):
    name = Text(100, required=True)
    is_default = fields.Boolean()
    seasons = List(fields.Nested(SeasonSchema), 100)


class WorkingTimeModelCreateSchema(WorkingTimeModelInputSchema):
    id = fields.UUID()


class WorkingTimeModelUpdateSchema(WorkingTimeModelInputSchema):
    version = Version()


class WorkingTimeModelSchema(WorkingTimeModelUpdateSchema):
    id = fields.UUID()


class HolidayQuerySchema(Schema):
    year = Integer(MIN_YEAR, MAX_YEAR, strict=False, required=True)
    canton = Canton()


class HolidayUpdateSchema(Schema):
    day = Date(required=True, data_key="date")
    canton = Canton()
    name = Text(100)
    is_observed = fields.Boolean(required=True)
    is_yearly = fields.Boolean()


class HolidaySchema(Schema):
    day = fields.Date(data_key="date")
    name = fields.String()
    is_observed = fields.Boolean()
    is_custom = fields.Boolean()
