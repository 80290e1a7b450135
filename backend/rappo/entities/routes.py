from uuid import UUID

from rappo.accounts.models import User
from rappo.core.api import Blueprint, Payload
from rappo.core.errors import NotFoundError
from rappo.core.pagination import Page, PageQuerySchema, build_page_schema, fetch_page
from rappo.entities import queries, schemas, services
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.models import Entity, Location, Membership
from rappo.entities.permissions import Permission

blueprint = Blueprint("entities", __name__)


@blueprint.get("/entities/<uuid:entity_id>")
@blueprint.response(200, schemas.EntitySchema)
def get_entity(entity_id: UUID) -> Entity:
    _check_entity_is_active(entity_id)
    return get_actor().entity


@blueprint.put("/entities/<uuid:entity_id>")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.EntityUpdateSchema)
@blueprint.response(200, schemas.EntitySchema)
def update_entity(payload: Payload, entity_id: UUID) -> Entity:
    _check_entity_is_active(entity_id)
    return services.update_entity(get_actor(), **payload)


@blueprint.get("/members")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.MemberSchema))
def list_members(query: Payload) -> Page[Membership]:
    sort_columns = [User.first_name, User.last_name, Membership.id]
    return fetch_page(queries.select_visible_members(get_actor()), sort_columns, **query)


@blueprint.get("/locations")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.LocationSchema))
def list_locations(query: Payload) -> Page[Location]:
    sort_columns = [Location.name, Location.id]
    return fetch_page(queries.select_visible_locations(get_actor()), sort_columns, **query)


@blueprint.put("/locations/<uuid:location_id>")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.LocationUpdateSchema)
@blueprint.response(200, schemas.LocationSchema)
def update_location(payload: Payload, location_id: UUID) -> Location:
    return services.update_location(get_actor(), location_id, **payload)


def _check_entity_is_active(entity_id: UUID) -> None:
    if entity_id != get_actor().entity_id:
        raise NotFoundError(f"entity {entity_id} not found")
