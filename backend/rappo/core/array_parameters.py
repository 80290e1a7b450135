"""Lists of ids or dates as one bound parameter."""

from collections.abc import Iterable
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Dialect,
    TableValuedAlias,
    Text,
    TypeDecorator,
    Uuid,
    any_,
    bindparam,
    cast,
    column,
    func,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.types import TypeEngine


class ArrayLiteral(TypeDecorator[Iterable[UUID | date]]):
    """One text, because PostgreSQL parses and plans each item of a list or `ARRAY[…]` by itself.

    Items are not quoted, so they must be UUIDs or dates.
    """

    impl = Text
    cache_ok = True

    def process_bind_param(self, value: Iterable[UUID | date] | None, _dialect: Dialect) -> str:
        return "{" + ",".join(map(str, value or ())) + "}"


def build_array_table(**column_types: type[TypeEngine[Any]]) -> TableValuedAlias:
    """Return rows with a `position`, whose columns are bound as lists under their names."""
    arrays = [_bind_array(name, item_type) for name, item_type in column_types.items()]
    columns = [column(name, item_type) for name, item_type in column_types.items()]
    return func.unnest(*arrays).table_valued(*columns, with_ordinality="position").render_derived()


def build_id_filter(id_column: Any, parameter_name: str) -> ColumnElement[bool]:
    """Match the rows whose `id_column` is among the ids that are bound to `parameter_name`."""
    criterion: ColumnElement[bool] = id_column == any_(_bind_array(parameter_name, Uuid))
    return criterion


def _bind_array(name: str, item_type: type[TypeEngine[Any]]) -> ColumnElement[Any]:
    return cast(bindparam(name, type_=ArrayLiteral), ARRAY(item_type))
