from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, or_, select

from rappo.audit.hashing import calculate_chain_signature, calculate_event_hash
from rappo.audit.models import AuditChain, AuditEvent
from rappo.core.database import session


@dataclass(frozen=True)
class ChainVerification:
    """If the chain is not intact, event `valid_event_count + 1` was changed or removed."""

    is_intact: bool
    valid_event_count: int


def verify_audit_chain(entity_id: UUID, *, first_sequence: int = 1) -> ChainVerification:
    """Verify the events from `first_sequence` to the head. Earlier ones count as valid."""
    chain = session.get(AuditChain, entity_id)
    if chain is None:
        return ChainVerification(is_intact=False, valid_event_count=0)
    valid_event_count, last_hash = _verify_events(entity_id, first_sequence, chain.event_count)
    is_intact = (
        valid_event_count == chain.event_count
        and chain.signature == calculate_chain_signature(entity_id, last_hash)
        and not _has_event_outside_chain(entity_id)
    )
    return ChainVerification(is_intact, valid_event_count)


def is_range_intact(entity_id: UUID, first_sequence: int, last_sequence: int) -> bool:
    valid_event_count, _ = _verify_events(entity_id, first_sequence, last_sequence)
    return valid_event_count == last_sequence


def _verify_events(entity_id: UUID, first_sequence: int, last_sequence: int) -> tuple[int, str]:
    """Return the sequence and hash of the last event before a changed or missing one."""
    statement = (
        select(AuditEvent.__table__)
        .where(
            AuditEvent.entity_id == entity_id,
            AuditEvent.sequence.between(first_sequence, last_sequence),
        )
        .order_by(AuditEvent.sequence)
        .execution_options(yield_per=1000)
    )
    valid_event_count = first_sequence - 1
    last_hash = _find_event_hash(entity_id, valid_event_count) or ""
    with session.execute(statement) as events:
        for event in events:
            if event.hash != calculate_event_hash(event, last_hash):
                break
            last_hash = event.hash
            valid_event_count += 1
    return valid_event_count, last_hash


def _find_event_hash(entity_id: UUID, sequence: int) -> str | None:
    return session.scalar(select(AuditEvent.hash).filter_by(entity_id=entity_id, sequence=sequence))


def _has_event_outside_chain(entity_id: UUID) -> bool:
    """Detect a row inserted before the first event or after the head, which the trigger allows."""
    is_entity_event = AuditEvent.entity_id == entity_id
    min_sequence = select(func.min(AuditEvent.sequence)).where(is_entity_event).scalar_subquery()
    max_sequence = select(func.max(AuditEvent.sequence)).where(is_entity_event).scalar_subquery()
    is_outside = or_(min_sequence < 1, max_sequence > AuditChain.event_count)
    return bool(session.scalar(select(is_outside).where(AuditChain.entity_id == entity_id)))
