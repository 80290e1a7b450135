"""The holidays that an admin adds to a canton's, or strikes."""

from datetime import date

from sqlalchemy import delete

from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.errors import FieldError, UnprocessableError
from rappo.core.records import acquire_lock, insert_record
from rappo.employees.holiday_calendar import Holiday, find_known_holiday_name, list_holidays
from rappo.employees.models import HolidayOverride
from rappo.employees.schedule_changes import mark_calendar_changed
from rappo.employees.work_calendar import load_work_calendar
from rappo.entities.actor import Actor

# Every calculation of a target loads all overrides of its entity.
MAX_OVERRIDE_COUNT = 1000


def list_entity_holidays(actor: Actor, *, year: int, canton: str | None = None) -> list[Holiday]:
    overrides = load_work_calendar(actor.entity).holiday_overrides
    return list_holidays(canton or actor.entity.canton, year, overrides, actor.user.language)


def set_holiday(
    actor: Actor,
    *,
    day: date,
    is_observed: bool,
    name: str = "",
    is_yearly: bool = False,
    canton: str | None = None,
) -> None:
    canton = canton or actor.entity.canton
    if is_observed and not name and not find_known_holiday_name(canton, day):
        raise FieldError("name", "required", f"name is required, since {day} is no known holiday")
    acquire_lock(f"holidays:{actor.entity_id}")
    key = {"entity_id": actor.entity_id, "canton": canton, "day": day}
    # An override for one year leaves a yearly one in force for the years after it.
    replaced_key = key if is_yearly else key | {"is_yearly": False}
    session.execute(delete(HolidayOverride).filter_by(**replaced_key))
    if len(load_work_calendar(actor.entity).holiday_overrides) >= MAX_OVERRIDE_COUNT:
        message = f"entity has reached the limit of {MAX_OVERRIDE_COUNT} holiday overrides"
        raise UnprocessableError("too_many_holidays", message, max=MAX_OVERRIDE_COUNT)
    override = insert_record(
        HolidayOverride(
            entity_id=actor.entity_id,
            canton=canton,
            day=day,
            name=name,
            is_observed=is_observed,
            is_yearly=is_yearly,
        )
    )
    action = "added" if is_observed else "struck"
    record_audit_event(actor, override, action, date=day, canton=canton, is_yearly=is_yearly)
    mark_calendar_changed(actor.entity_id, day)
