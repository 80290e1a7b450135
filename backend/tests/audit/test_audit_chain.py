from uuid import UUID

import pytest
from sqlalchemy.exc import InternalError

from rappo.audit.verification import ChainVerification, verify_audit_chain
from tests.support.api import run_concurrently
from tests.support.audit import execute_without_trigger
from tests.support.database import execute_sql


def verify_chain(company):
    with company.app.app_context():
        return verify_audit_chain(UUID(company.entity_id))


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_event SET action = 'x'", "DELETE FROM audit_event", "TRUNCATE audit_event"],
)
def test_database_rejects_change_of_audit_events(app, statement):
    with pytest.raises(InternalError, match="append-only"):
        execute_sql(app, statement)


def test_concurrent_writes_keep_chain_intact(company):
    run_concurrently([lambda name=name: company.create_location(name) for name in "ABCDE"])

    # The entity, five locations, and the cash book that the first location takes over.
    assert verify_chain(company) == ChainVerification(is_intact=True, valid_event_count=7)


def test_rejected_request_writes_no_event(company):
    company.create_location("A")
    event_count = verify_chain(company).valid_event_count

    company.admin.post("/locations", name="A")

    assert verify_chain(company).valid_event_count == event_count


def test_verification_finds_changed_event(company):
    company.create_location("A")
    company.create_location("B")

    execute_without_trigger(company, "UPDATE audit_event SET payload = '{}' WHERE sequence = 2")

    assert verify_chain(company) == ChainVerification(is_intact=False, valid_event_count=1)


def test_verification_finds_removed_last_event(company):
    company.create_location("A")

    execute_without_trigger(company, "DELETE FROM audit_event WHERE sequence = 2")

    assert verify_chain(company) == ChainVerification(is_intact=False, valid_event_count=1)


@pytest.mark.parametrize("sequence", [0, 2])
def test_verification_finds_event_inserted_outside_chain(app, company, sequence):
    columns = "entity_id, actor_id, object_type, object_id, action, payload, at, hash"
    execute_sql(
        app,
        f"""INSERT INTO audit_event (id, sequence, {columns})
        SELECT gen_random_uuid(), :sequence, {columns} FROM audit_event WHERE entity_id = :id""",
        sequence=sequence,
        id=company.entity_id,
    )

    assert not verify_chain(company).is_intact
