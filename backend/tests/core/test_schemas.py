from datetime import UTC, date, datetime
from decimal import Decimal
from types import SimpleNamespace
from uuid import UUID

import marshmallow
import orjson
import pytest
from marshmallow import fields

from rappo.core.fields import Amount, Choice
from rappo.core.schemas import Schema
from rappo.entities.permissions import Role

FIELDS = {
    "id": fields.UUID(),
    "day": fields.Date(data_key="date"),
    "at": fields.DateTime(),
    "role": Choice(Role),
    "amount": Amount(),
    "name": fields.String(attribute="user.name"),
}
VALUES = {
    "id": UUID(int=1),
    "day": date(2027, 3, 11),
    "at": datetime(2027, 3, 11, 13, 0, 0, 500, UTC),
    "role": Role.ADMIN,
    "amount": Decimal(5),
    "user": SimpleNamespace(name="Marta"),
    "password_hash": "not a field",
}


@pytest.mark.parametrize(
    "source",
    [
        pytest.param(SimpleNamespace(**VALUES), id="object"),
        pytest.param(VALUES, id="mapping"),
        pytest.param(VALUES | {"user": {"name": "Marta"}}, id="nested_mapping"),
        pytest.param(VALUES | {"at": None, "amount": None}, id="null_values"),
        pytest.param({"id": UUID(int=1)}, id="missing_values"),
    ],
)
def test_encoded_dump_equals_that_of_marshmallow(source):
    encoded_dump = orjson.dumps(Schema.from_dict(FIELDS)().dump(source))

    assert orjson.loads(encoded_dump) == marshmallow.Schema.from_dict(FIELDS)().dump(source)
