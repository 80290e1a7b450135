from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from rappo.audit.hashing import calculate_chain_signature, calculate_event_hash
from rappo.audit.models import AuditChain, AuditEvent
from rappo.core.database import session


@dataclass(frozen=True)
class ChainVerification:
    """If the chain is not intact, event `valid_event_count + 1` was changed or removed."""

    is_intact: bool
    valid_event_count: int


def verify_audit_chain(entity_id: UUID) -> ChainVerification:
    chain = session.get(AuditChain, entity_id)
    if chain is None:
        return ChainVerification(is_intact=False, valid_event_count=0)
    statement = (
        select(AuditEvent)
        .where(AuditEvent.entity_id == entity_id, AuditEvent.sequence <= chain.event_count)
        .order_by(AuditEvent.sequence)
        .execution_options(yield_per=1000)
    )
    last_hash = ""
    valid_event_count = 0
    with session.scalars(statement) as events:
        for event in events:
            if event.hash != calculate_event_hash(event, last_hash):
                break
            last_hash = event.hash
            valid_event_count += 1
    is_intact = (
        valid_event_count == chain.event_count
        and chain.signature == calculate_chain_signature(entity_id, last_hash)
    )
    return ChainVerification(is_intact, valid_event_count)
