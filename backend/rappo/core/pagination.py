"""Keyset pagination for `{items, next_cursor}` responses."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, Generic, TypeVar

import marshmallow
from itsdangerous import BadData, URLSafeSerializer
from marshmallow import fields
from sqlalchemy import Select, cast, literal, tuple_

from rappo.core.database import session
from rappo.core.errors import FieldError
from rappo.core.fields import Integer, Text
from rappo.core.schemas import Schema
from rappo.core.serialization import convert_to_json_value
from rappo.core.settings import get_settings

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 500

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None = None


class PageQuerySchema(Schema):
    cursor = Text(2000, load_default=None)
    limit = Integer(1, MAX_PAGE_SIZE, strict=False, load_default=DEFAULT_PAGE_SIZE)


@cache
def build_page_schema(item_schema: type[Schema]) -> type[marshmallow.Schema]:
    return Schema.from_dict(
        {
            "items": fields.Nested(item_schema, many=True),
            "next_cursor": fields.String(allow_none=True),
        },
        name=item_schema.__name__.replace("Schema", "PageSchema"),
    )


def fetch_page(
    statement: Select[ItemT],
    sort_columns: Sequence[Any],
    cursor: str | None,
    limit: int,
    *,
    descending: bool = False,
) -> Page[ItemT]:
    """Return the rows after `cursor`. `sort_columns` must be non-null and unique together."""
    # The salt makes a cursor invalid for any list with other sort columns.
    salt = ",".join(f"{column.key}:{type(column.type).__name__}" for column in sort_columns)
    serializer = URLSafeSerializer(get_settings().secret_key, salt=salt)
    if cursor:
        try:
            values = serializer.loads(cursor)
        except BadData:
            raise FieldError("cursor", "invalid", "cursor was not issued for this list") from None
        pairs = zip(values, sort_columns, strict=True)
        last_key = tuple_(*(cast(literal(value), column.type) for value, column in pairs))
        sort_key = tuple_(*sort_columns)
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    ordering = [column.desc() if descending else column for column in sort_columns]
    page_statement = statement.add_columns(*sort_columns).order_by(*ordering).limit(limit + 1)
    rows = session.execute(page_statement).all()
    items = [row[0] for row in rows[:limit]]
    if len(rows) <= limit:
        return Page(items)
    return Page(items, serializer.dumps(convert_to_json_value(rows[limit - 1][1:])))
