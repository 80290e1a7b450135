from rappo.entities.actor import Actor
from rappo.entities.live import build_audience, publish_change
from rappo.entities.permissions import Role


def publish_accounting_change(actor: Actor, resource: str = "accounting") -> None:
    audience = build_audience(roles=[Role.ADMIN, Role.TRUSTEE, Role.MANAGER])
    publish_change(actor.entity_id, resource, audience)
