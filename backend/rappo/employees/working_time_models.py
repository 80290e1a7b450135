from dataclasses import asdict

from rappo.core.records import insert_record
from rappo.employees.models import WorkingTimeModel
from rappo.employees.presets import PRESETS
from rappo.entities.models import Entity

# The same word in all four languages.
DEFAULT_MODEL_NAME = "Standard"


def create_default_working_time_model(entity: Entity) -> WorkingTimeModel:
    preset = asdict(PRESETS[entity.industry])
    return insert_record(
        WorkingTimeModel(entity_id=entity.id, name=DEFAULT_MODEL_NAME, is_default=True, **preset)
    )
