"""HMACs of the audit chain. Stored hashes depend on this exact serialization."""

import hmac
import json
from datetime import UTC
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from rappo.audit.models import AuditEvent
from rappo.core.settings import get_settings


def calculate_event_hash(event: AuditEvent | Row[Any], previous_hash: str) -> str:
    return _calculate_hmac(
        [
            previous_hash,
            str(event.id),
            str(event.entity_id),
            event.sequence,
            str(event.actor_id),
            event.object_type,
            event.object_id,
            event.action,
            event.payload,
            event.at.astimezone(UTC).isoformat(),
        ]
    )


def calculate_chain_signature(entity_id: UUID, last_hash: str) -> str:
    return _calculate_hmac(["head", str(entity_id), last_hash])


def _calculate_hmac(values: list[Any]) -> str:
    message = json.dumps(values, sort_keys=True, separators=(",", ":"))
    return hmac.new(get_settings().audit_key.encode(), message.encode(), "sha256").hexdigest()
