"""The base class of all schemas."""

from collections.abc import Callable
from functools import cached_property
from operator import attrgetter
from types import SimpleNamespace
from typing import Any

import marshmallow
from marshmallow import fields

# orjson encodes the values of these fields as their `_serialize` would format them.
NATIVE_FIELD_TYPES = (
    fields.Boolean,
    fields.Date,
    fields.DateTime,
    fields.Enum,
    fields.Integer,
    fields.String,
    fields.UUID,
)
NATIVE_SERIALIZERS = {field_type._serialize for field_type in NATIVE_FIELD_TYPES}


class Schema(marshmallow.Schema):
    """Dumps native fields without a Python call per value, which dominates the time of a list."""

    @cached_property
    def _getters(self) -> list[tuple[str, Callable[[Any], Any]]]:
        return [
            (field.data_key or name, attrgetter(field.attribute or name))
            for name, field in self.dump_fields.items()
            if not isinstance(field, fields.Method | fields.Function)
        ]

    @cached_property
    def _formatted_fields(self) -> list[tuple[str, fields.Field[Any]]]:
        return [
            (field.data_key or name, field)
            for name, field in self.dump_fields.items()
            if type(field)._serialize not in NATIVE_SERIALIZERS
        ]

    def _serialize(self, obj: Any, *, many: bool = False) -> Any:
        if many:
            return [self._serialize(item) for item in obj]
        source = SimpleNamespace(**obj) if isinstance(obj, dict) else obj
        try:
            data = {key: get_value(source) for key, get_value in self._getters}
        except AttributeError:
            # marshmallow also follows a path through mappings, and omits missing values.
            return super()._serialize(obj)
        for key, field in self._formatted_fields:
            data[key] = field._serialize(data.get(key), field.name, obj)
        return data
