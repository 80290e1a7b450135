from rappo.accounts.sessions import get_current_user
from rappo.core.api import Blueprint, Payload
from rappo.core.fields import parse_path_month
from rappo.core.pagination import Page, build_page_schema
from rappo.core.route_access import allow_without_entity
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.permissions import Permission
from rappo.overview.clients import queries, schemas

blueprint = Blueprint("clients", __name__)


@blueprint.get("/clients")
@allow_without_entity
@blueprint.arguments(schemas.ClientQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.ClientSchema))
def list_clients(query: Payload) -> Page[queries.Client]:
    """List all entities that the user is admin or trustee of, most urgent first, in one page."""
    return Page(queries.list_clients(get_current_user(), **query))


@blueprint.get("/months/<month>/checklist")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.response(200, schemas.MonthChecklistSchema)
def get_month_checklist(month: str) -> queries.MonthChecklist:
    return queries.build_month_checklist(get_actor(), parse_path_month(month))
