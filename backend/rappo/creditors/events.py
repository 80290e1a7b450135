"""Audit events, live events and notifications of invoices."""

from collections.abc import Collection
from typing import Any

from rappo.audit.services import record_audit_event
from rappo.creditors.models import CreditorInvoice
from rappo.entities.actor import Actor
from rappo.entities.audiences import Audience
from rappo.entities.live import publish_change
from rappo.entities.permissions import Role
from rappo.notifications.services import notify_members

READER_ROLES = (Role.ADMIN, Role.TRUSTEE)


def record_change(actor: Actor, invoice: CreditorInvoice, action: str, **payload: Any) -> None:
    record_audit_event(
        actor,
        invoice,
        action,
        supplier=invoice.supplier,
        invoice_no=invoice.invoice_no,
        amount=invoice.amount,
        **payload,
    )
    publish_creditors_change(actor)


def publish_creditors_change(actor: Actor) -> None:
    publish_change(actor.entity_id, "creditors", Audience(roles=READER_ROLES))


def notify_roles(
    actor: Actor, invoice: CreditorInvoice, kind: str, roles: Collection[Role] = READER_ROLES
) -> None:
    link = {"purpose": "invoice", "id": invoice.id}
    notify_members(actor, Audience(roles=roles), kind, link, supplier=invoice.supplier)
