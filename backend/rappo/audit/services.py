from itertools import groupby
from operator import attrgetter
from typing import Any, Protocol
from uuid import UUID

from sqlalchemy.event import listens_for
from sqlalchemy.orm import Session

from rappo.audit.hashing import calculate_chain_signature, calculate_event_hash
from rappo.audit.models import AuditChain, AuditEvent
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.core.serialization import convert_to_json_value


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
        chain = committing_session.get_one(
            AuditChain, entity_id, with_for_update=True, populate_existing=True
        )
        for event in entity_events:
            chain.event_count += 1
            event.sequence = chain.event_count
            event.hash = chain.last_hash = calculate_event_hash(event, chain.last_hash)
            committing_session.add(event)
        chain.signature = calculate_chain_signature(entity_id, chain.last_hash)
