from uuid import UUID

from flask import request

from rappo.accounts.rate_limits import get_user_key, limit_password_changes
from rappo.accounts.schemas import CredentialsSchema, TokenInputSchema
from rappo.accounts.sessions import Credentials, find_current_user, get_current_user
from rappo.core.api import Blueprint, Payload
from rappo.core.errors import NotFoundError
from rappo.core.pagination import Page, PageQuerySchema, build_page_schema, fetch_page
from rappo.core.rate_limits import limiter
from rappo.core.route_access import allow_anonymous, allow_without_entity
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.models import Entity, Location, Membership
from rappo.entities.permissions import Permission
from rappo.entities.schemas import (
    EntityCreateSchema,
    EntitySchema,
    EntityUpdateSchema,
    LocationCreateSchema,
    LocationSchema,
    LocationUpdateSchema,
)
from rappo.onboarding import (
    account_deletion,
    cantons,
    entity_creation,
    invite_acceptance,
    invites,
    locations,
    queries,
    schemas,
)

blueprint = Blueprint("onboarding", __name__)


@blueprint.get("/memberships")
@allow_without_entity
@blueprint.response(200, build_page_schema(schemas.MembershipSchema))
def list_memberships() -> Page[queries.UserMembership]:
    """List all active memberships of the user, in one page."""
    return Page(queries.list_user_memberships(get_current_user()))


@blueprint.post("/me/deletion")
@allow_without_entity
@limit_password_changes
@blueprint.arguments(schemas.AccountDeletionSchema)
@blueprint.response(204)
def delete_account(payload: Payload) -> None:
    """Delete the account. The entities keep their records."""
    account_deletion.delete_account(get_current_user(), **payload)


@blueprint.post("/entities")
@allow_without_entity
@blueprint.arguments(EntityCreateSchema)
@blueprint.response(201, EntitySchema)
def create_entity(payload: Payload) -> Entity:
    return entity_creation.create_entity(get_current_user(), **payload)


@blueprint.get("/entities/<uuid:entity_id>")
@blueprint.response(200, EntitySchema)
def get_entity(entity_id: UUID) -> Entity:
    _check_entity_is_active(entity_id)
    return get_actor().entity


@blueprint.put("/entities/<uuid:entity_id>")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(EntityUpdateSchema)
@blueprint.response(200, EntitySchema)
def update_entity(payload: Payload, entity_id: UUID) -> Entity:
    _check_entity_is_active(entity_id)
    return cantons.update_entity(get_actor(), **payload)


@blueprint.post("/locations")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(LocationCreateSchema)
@blueprint.response(201, LocationSchema)
def create_location(payload: Payload) -> Location:
    return locations.set_up_location(get_actor(), **payload)


@blueprint.put("/locations/<uuid:location_id>")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(LocationUpdateSchema)
@blueprint.response(200, LocationSchema)
def update_location(payload: Payload, location_id: UUID) -> Location:
    return cantons.update_location(get_actor(), location_id, **payload)


@blueprint.get("/invites")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.InviteSchema))
def list_invites(query: Payload) -> Page[Membership]:
    return fetch_page(queries.select_visible_invites(get_actor()), [Membership.email], **query)


@blueprint.post("/invites")
@require_permission(Permission.MANAGE_ENTITY)
@limiter.limit("500 per hour", key_func=get_user_key)
@blueprint.arguments(schemas.InviteCreateSchema)
@blueprint.response(201, schemas.InviteSchema)
def create_invite(payload: Payload) -> Membership:
    return invites.create_invite(get_actor(), **payload)


@blueprint.post("/invites/<uuid:invite_id>/resend")
@require_permission(Permission.MANAGE_ENTITY)
@limiter.limit("5 per 15 minutes", key_func=lambda: request.path.lower())
@blueprint.response(200, schemas.InviteSchema)
def resend_invite(invite_id: UUID) -> Membership:
    return invites.resend_invite(get_actor(), invite_id)


@blueprint.delete("/invites/<uuid:invite_id>")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.response(204)
def revoke_invite(invite_id: UUID) -> None:
    invites.revoke_invite(get_actor(), invite_id)


@blueprint.post("/auth/invite-preview")
@allow_anonymous
@blueprint.arguments(TokenInputSchema)
@blueprint.response(200, schemas.InvitePreviewSchema)
def preview_invite(payload: Payload) -> invite_acceptance.InvitePreview:
    """Describe an invite without redeeming its token."""
    return invite_acceptance.preview_invite(find_current_user(), **payload)


@blueprint.post("/auth/accept-invite")
@allow_anonymous
@blueprint.arguments(schemas.InviteAcceptanceSchema)
@blueprint.response(200, CredentialsSchema)
def accept_invite(payload: Payload) -> Credentials:
    return invite_acceptance.accept_invite(find_current_user(), **payload)


def _check_entity_is_active(entity_id: UUID) -> None:
    if entity_id != get_actor().entity_id:
        raise NotFoundError(f"entity {entity_id} not found")
