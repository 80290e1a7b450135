"""A cache for `UUID`, which parses in Python. The ids of entities, users and employees repeat."""

from functools import lru_cache
from uuid import UUID

from psycopg2 import extensions

UUID_OID = 2950
UUID_ARRAY_OID = 2951

_parse_uuid = lru_cache(maxsize=16384)(UUID)


def register_uuid_parser(connection: extensions.connection, _record: object) -> None:
    uuid_type = extensions.new_type((UUID_OID,), "UUID", lambda text, _: text and _parse_uuid(text))
    array_type = extensions.new_array_type((UUID_ARRAY_OID,), "UUID[]", uuid_type)
    extensions.register_type(uuid_type, connection)
    extensions.register_type(array_type, connection)
