from uuid import UUID

from rappo.accounts.models import User
from rappo.core.api import Blueprint, Payload
from rappo.core.pagination import Page, PageQuerySchema, build_page_schema, fetch_page
from rappo.entities import memberships, queries, schemas
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.models import Location, Membership
from rappo.entities.permissions import Permission

blueprint = Blueprint("entities", __name__)


@blueprint.get("/members")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.MemberSchema))
def list_members(query: Payload) -> Page[Membership]:
    sort_columns = [User.first_name, User.last_name, Membership.id]
    return fetch_page(queries.select_visible_members(get_actor()), sort_columns, **query)


@blueprint.delete("/trustees/<uuid:user_id>")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.response(204)
def remove_trustee(user_id: UUID) -> None:
    memberships.remove_trustee(get_actor(), user_id)


@blueprint.get("/locations")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.LocationSchema))
def list_locations(query: Payload) -> Page[Location]:
    sort_columns = [Location.name, Location.id]
    return fetch_page(queries.select_visible_locations(get_actor()), sort_columns, **query)
