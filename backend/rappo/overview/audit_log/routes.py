from rappo.approvals.audit_events import AuditEventDetails, describe_audit_events
from rappo.audit.models import AuditEvent
from rappo.audit.verification import ChainVerification, verify_audit_chain
from rappo.core.api import Blueprint, Payload
from rappo.core.pagination import Page, PageQuerySchema, build_page_schema, fetch_page
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.permissions import Permission
from rappo.overview.audit_log import queries, schemas
from rappo.overview.audit_log.commands import verify_audit_chains
from rappo.overview.audit_log.upload_names import add_upload_names

blueprint = Blueprint("audit_log", __name__, cli_group="audit")
blueprint.cli.add_command(verify_audit_chains)


@blueprint.get("/audit-events")
@require_permission(Permission.READ_AUDIT_LOG)
@blueprint.arguments(schemas.AuditEventFilterSchema, location="query")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.AuditLogEventSchema))
def list_audit_events(filters: Payload, query: Payload) -> Page[AuditEventDetails]:
    statement = queries.filter_audit_events(get_actor(), **filters)
    page = fetch_page(statement, [AuditEvent.at, AuditEvent.sequence], descending=True, **query)
    items = describe_audit_events(get_actor(), page.items)
    return Page(add_upload_names(get_actor().entity_id, items), page.next_cursor)


@blueprint.get("/audit-verification")
@require_permission(Permission.READ_AUDIT_LOG)
@blueprint.response(200, schemas.ChainVerificationSchema)
def get_audit_verification() -> ChainVerification:
    """Verify the entity's whole audit chain."""
    return verify_audit_chain(get_actor().entity_id)
