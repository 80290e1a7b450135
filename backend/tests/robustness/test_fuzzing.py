"""A short Schemathesis run over every operation. `long_fuzzing.py` reaches further."""

import pytest

from tests.access.all_rules import ANONYMOUS_OPERATIONS, ENTITY_OPERATIONS, USER_OPERATIONS
from tests.support.accounts import sign_up
from tests.support.fuzzing import fuzz_operation

REQUEST_COUNT = 3


@pytest.fixture(scope="module")
def admin(create_company):
    return create_company().admin


def test_admin_is_signed_in(admin):
    assert admin.get("/home").status_code == 200


@pytest.mark.parametrize("operation_id", sorted({*ANONYMOUS_OPERATIONS, *ENTITY_OPERATIONS}))
def test_operation_conforms_to_schema(admin, operation_id):
    fuzz_operation(admin, operation_id, REQUEST_COUNT)


@pytest.mark.parametrize("operation_id", sorted(USER_OPERATIONS))
def test_user_operation_conforms_to_schema(app, operation_id):
    # A new user, because the operation may end the session.
    fuzz_operation(sign_up(app), operation_id, REQUEST_COUNT)
