from rappo.entities.actor import Actor
from rappo.entities.audiences import Audience
from rappo.entities.live import publish_change
from rappo.entities.permissions import Role


def publish_accounting_change(actor: Actor, resource: str = "accounting") -> None:
    audience = Audience(roles=[Role.ADMIN, Role.TRUSTEE, Role.MANAGER])
    publish_change(actor.entity_id, resource, audience)
