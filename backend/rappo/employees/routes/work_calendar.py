from uuid import UUID

from rappo.core.api import Blueprint, Payload
from rappo.core.pagination import Page, PageQuerySchema, build_page_schema, fetch_page
from rappo.employees import calendar_schemas as schemas
from rappo.employees import holiday_overrides, working_time_models
from rappo.employees.holiday_calendar import Holiday
from rappo.employees.models import WorkingTimeModel
from rappo.employees.presets import PRESETS
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.models import Industry
from rappo.entities.permissions import Permission

blueprint = Blueprint("work_calendar", __name__)


@blueprint.get("/working-time-presets")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.response(200, build_page_schema(schemas.WorkingTimePresetSchema))
def list_working_time_presets() -> Page[Payload]:
    industries = [Industry.SERVICES, Industry.HOSPITALITY, Industry.CONSTRUCTION]
    return Page([{"industry": industry, "terms": PRESETS[industry]} for industry in industries])


@blueprint.get("/working-time-models")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.WorkingTimeModelSchema))
def list_working_time_models(query: Payload) -> Page[WorkingTimeModel]:
    statement = working_time_models.select_visible_working_time_models(get_actor())
    return fetch_page(statement, [WorkingTimeModel.name, WorkingTimeModel.id], **query)


@blueprint.post("/working-time-models")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.WorkingTimeModelCreateSchema)
@blueprint.response(201, schemas.WorkingTimeModelSchema)
def create_working_time_model(payload: Payload) -> WorkingTimeModel:
    return working_time_models.create_working_time_model(get_actor(), **payload)


@blueprint.put("/working-time-models/<uuid:model_id>")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.WorkingTimeModelUpdateSchema)
@blueprint.response(200, schemas.WorkingTimeModelSchema)
def update_working_time_model(payload: Payload, model_id: UUID) -> WorkingTimeModel:
    return working_time_models.update_working_time_model(get_actor(), model_id, **payload)


@blueprint.delete("/working-time-models/<uuid:model_id>")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.response(204)
def delete_working_time_model(model_id: UUID) -> None:
    working_time_models.delete_working_time_model(get_actor(), model_id)


@blueprint.get("/holidays")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.HolidayQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.HolidaySchema))
def list_holidays(query: Payload) -> Page[Holiday]:
    """List a year's holidays, struck and optional ones included, in one page."""
    return Page(holiday_overrides.list_entity_holidays(get_actor(), **query))


@blueprint.put("/holidays")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.HolidayUpdateSchema)
@blueprint.response(204)
def set_holiday(payload: Payload) -> None:
    """Add or strike the holiday on `date`, and with `is_yearly` in all later years too."""
    holiday_overrides.set_holiday(get_actor(), **payload)
