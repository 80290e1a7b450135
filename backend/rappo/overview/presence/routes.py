from rappo.core.api import Blueprint
from rappo.core.pagination import Page, build_page_schema
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.permissions import Permission
from rappo.overview.presence import schemas, services

blueprint = Blueprint("presence", __name__)


@blueprint.get("/presence")
@require_permission(Permission.READ_EMPLOYEES)
@blueprint.response(200, build_page_schema(schemas.PresenceSchema))
def list_presence() -> Page[services.Presence]:
    """List the employees who are clocked in now or absent today, in one page."""
    return Page(services.list_presence(get_actor()))
