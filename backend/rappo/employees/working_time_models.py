from collections.abc import Sequence
from dataclasses import asdict
from itertools import pairwise
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload

from rappo.audit.services import record_audit_event
from rappo.core.api import Payload
from rappo.core.database import session
from rappo.core.errors import ConflictError, FieldError
from rappo.core.records import (
    acquire_lock,
    apply_changes,
    check_version,
    find_record,
    get_record,
    insert_record,
)
from rappo.employees.employment import check_date_not_before
from rappo.employees.models import EmploymentContract, Season, WorkingTimeModel
from rappo.employees.presets import PRESETS
from rappo.employees.queries import get_working_time_model
from rappo.employees.schedule_changes import mark_calendar_changed
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import get_visible_record
from rappo.entities.live import publish_change
from rappo.entities.models import Entity

# The same word in all four languages.
DEFAULT_MODEL_NAME = "Standard"


def select_visible_working_time_models(actor: Actor) -> Select[WorkingTimeModel]:
    return (
        select(WorkingTimeModel)
        .where(WorkingTimeModel.entity_id == actor.entity_id)
        .options(selectinload(WorkingTimeModel.seasons))
    )


def create_default_working_time_model(entity: Entity) -> WorkingTimeModel:
    preset = asdict(PRESETS[entity.industry])
    return insert_record(
        WorkingTimeModel(entity_id=entity.id, name=DEFAULT_MODEL_NAME, is_default=True, **preset)
    )


def create_working_time_model(
    actor: Actor,
    *,
    is_default: bool = False,
    seasons: Sequence[Payload] = (),
    id: UUID | None = None,
    **values: Any,
) -> WorkingTimeModel:
    _lock_models(actor)
    if id and (created_model := find_record(select_visible_working_time_models(actor), id)):
        return created_model
    if is_default:
        _clear_default_model(actor)
    model = WorkingTimeModel(id=id, entity_id=actor.entity_id, is_default=is_default, **values)
    model.seasons = _build_seasons(actor, seasons)
    insert_record(model)
    record_audit_event(actor, model, "created", name=model.name)
    publish_change(actor.entity_id, "employees")
    return model


def update_working_time_model(
    actor: Actor,
    model_id: UUID,
    *,
    version: int,
    is_default: bool = False,
    seasons: Sequence[Payload] | None = None,
    **values: Any,
) -> WorkingTimeModel:
    """Update the model. The default model stays the default until another one replaces it."""
    _lock_models(actor)
    model = get_visible_record(actor, select_visible_working_time_models, model_id)
    check_version(model.version, version)
    if is_default and not model.is_default:
        _clear_default_model(actor)
        model.is_default = True
    previous_rules = _get_calendar_rules(model)
    if seasons is not None:
        model.seasons = _build_seasons(actor, seasons)
        # A change to the seasons alone would not increment the version.
        model.version += 1
    changes = apply_changes(model, values)
    record_audit_event(actor, model, "updated", name=model.name, changes=changes, seasons=seasons)
    if _get_calendar_rules(model) != previous_rules:
        mark_calendar_changed(actor.entity_id)
    publish_change(actor.entity_id, "employees")
    return model


def delete_working_time_model(actor: Actor, model_id: UUID) -> None:
    _lock_models(actor)
    model = get_record(select_visible_working_time_models(actor).with_for_update(), model_id)
    contracts = select(EmploymentContract).filter_by(working_time_model_id=model_id)
    if model.is_default or session.scalar(select(contracts.exists())):
        message = f"working_time_model {model_id} is the default or has contracts"
        raise ConflictError("working_time_model_in_use", message)
    session.delete(model)
    record_audit_event(actor, model, "deleted", name=model.name)
    publish_change(actor.entity_id, "employees")


def _lock_models(actor: Actor) -> None:
    """Serialize the changes to the entity's models, so that exactly one is the default."""
    acquire_lock(f"working_time_models:{actor.entity_id}")


def _get_calendar_rules(model: WorkingTimeModel) -> list[object]:
    """Return the values of `model` that apply to existing contracts."""
    seasons = [(season.first_day, season.last_day, season.weekly_hours) for season in model.seasons]
    return [model.holiday_rule, *seasons]


def _clear_default_model(actor: Actor) -> None:
    get_working_time_model(actor.entity_id, None).is_default = False
    session.flush()


def _build_seasons(actor: Actor, season_values: Sequence[Payload]) -> list[Season]:
    seasons = [Season(entity_id=actor.entity_id, **values) for values in season_values]
    for index, season in enumerate(seasons):
        check_date_not_before(f"seasons.{index}.last_day", season.last_day, season.first_day)
    sorted_seasons = sorted(seasons, key=lambda season: season.first_day)
    for previous_season, season in pairwise(sorted_seasons):
        if season.first_day <= previous_season.last_day:
            raise FieldError(
                f"seasons.{seasons.index(season)}.first_day",
                "season_overlap",
                f"first_day is {season.first_day}, expected > {previous_season.last_day}",
                date=previous_season.last_day,
            )
    return sorted_seasons
