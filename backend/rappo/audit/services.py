from collections.abc import Iterable
from itertools import groupby
from operator import attrgetter
from typing import Any, Protocol
from uuid import UUID

from sqlalchemy import Connection, bindparam, select, text
from sqlalchemy.event import listens_for
from sqlalchemy.orm import Session

from rappo.audit.hashing import calculate_chain_signature, calculate_event_hash
from rappo.audit.models import AuditChain, AuditEvent
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.core.serialization import convert_to_json_value, encode_json

LOCK_HEAD_STATEMENT = (
    select(AuditChain.event_count, AuditChain.last_hash)
    .where(AuditChain.entity_id == bindparam("entity_id"))
    .with_for_update()
)
APPEND_STATEMENT = text("""
    WITH event AS (
        INSERT INTO audit_event SELECT * FROM jsonb_populate_recordset(NULL::audit_event, :events)
    )
    UPDATE audit_chain
    SET event_count = :event_count, last_hash = :last_hash, signature = :signature
    WHERE entity_id = :entity_id
""")
EVENT_COLUMN_NAMES = AuditEvent.__table__.columns.keys()


class AuditActor(Protocol):
    @property
    def entity_id(self) -> UUID: ...
    @property
    def user_id(self) -> UUID: ...


class AuditedObject(Protocol):
    __tablename__: Any

    @property
    def id(self) -> UUID | str: ...


def create_audit_chain(entity_id: UUID) -> None:
    signature = calculate_chain_signature(entity_id, last_hash="")
    session.add(AuditChain(entity_id=entity_id, event_count=0, last_hash="", signature=signature))


def record_audit_event(
    actor: AuditActor, audited_object: AuditedObject, action: str, /, **payload: Any
) -> None:
    """Append an event to the entity's chain as part of the current transaction."""
    event = AuditEvent(
        entity_id=actor.entity_id,
        actor_id=actor.user_id,
        object_type=audited_object.__tablename__,
        object_id=str(audited_object.id),
        action=action,
        payload=convert_to_json_value(payload),
        at=get_now(),
    )
    session.info.setdefault("audit_events", []).append(event)


@listens_for(Session, "before_commit")
def _append_recorded_events(committing_session: Session) -> None:
    """Lock the chain last, so that it is held briefly and cannot deadlock with other locks."""
    if committing_session.in_nested_transaction():
        return
    get_entity_id = attrgetter("entity_id")
    events = sorted(committing_session.info.pop("audit_events", []), key=get_entity_id)
    for entity_id, entity_events in groupby(events, get_entity_id):
        committing_session.flush()
        _append_events(committing_session.connection(), entity_id, entity_events)


def _append_events(connection: Connection, entity_id: UUID, events: Iterable[AuditEvent]) -> None:
    """Write through `connection`, because a flush would add to the cost of every write."""
    event_count, last_hash = connection.execute(LOCK_HEAD_STATEMENT, {"entity_id": entity_id}).one()
    rows = []
    for event in events:
        event_count += 1
        event.sequence = event_count
        event.hash = last_hash = calculate_event_hash(event, last_hash)
        rows.append({name: getattr(event, name) for name in EVENT_COLUMN_NAMES})
    parameters = {
        "entity_id": entity_id,
        "events": encode_json(rows),
        "event_count": event_count,
        "last_hash": last_hash,
        "signature": calculate_chain_signature(entity_id, last_hash),
    }
    connection.execute(APPEND_STATEMENT, parameters)
