from uuid import UUID

from rappo.core.api import Blueprint, Payload
from rappo.core.pagination import Page, PageQuerySchema, build_page_schema, fetch_page
from rappo.employees import contracts, memberships, profile_changes, profiles, queries, schemas
from rappo.employees.models import Employee, EmploymentContract, ProfileChange
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.permissions import Permission

blueprint = Blueprint("staff", __name__)


@blueprint.get("/employees")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.EmployeeSchema))
def list_employees(query: Payload) -> Page[Employee]:
    statement = queries.select_visible_employees(get_actor())
    return fetch_page(statement, queries.EMPLOYEE_SORT_COLUMNS, **query)


@blueprint.get("/employees/<uuid:employee_id>")
@blueprint.response(200, schemas.EmployeeDetailSchema)
def get_employee(employee_id: UUID) -> Employee:
    return queries.get_employee(get_actor(), employee_id)


@blueprint.patch("/employees/<uuid:employee_id>")
@blueprint.arguments(schemas.ProfileUpdateSchema(partial=("first_name", "last_name")))
@blueprint.response(200, schemas.EmployeeDetailSchema)
def update_profile(payload: Payload, employee_id: UUID) -> Employee:
    return profiles.update_profile(get_actor(), employee_id, **payload)


@blueprint.put("/employees/<uuid:employee_id>/membership")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.MembershipUpdateSchema)
@blueprint.response(200, schemas.EmployeeDetailSchema)
def update_membership(payload: Payload, employee_id: UUID) -> Employee:
    return memberships.update_membership(get_actor(), employee_id, **payload)


@blueprint.post("/employees/<uuid:employee_id>/remove")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.EmployeeRemovalSchema)
@blueprint.response(200, schemas.EmployeeDetailSchema)
def remove_employee(payload: Payload, employee_id: UUID) -> Employee:
    """Set or move the end date. Access ends at once, or after a future `end_date`."""
    return memberships.remove_employee(get_actor(), employee_id, **payload)


@blueprint.post("/employees/<uuid:employee_id>/cancel-removal")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.response(200, schemas.EmployeeDetailSchema)
def cancel_employee_removal(employee_id: UUID) -> Employee:
    return memberships.cancel_employee_removal(get_actor(), employee_id)


@blueprint.post("/employees/<uuid:employee_id>/contracts")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.ContractCreateSchema)
@blueprint.response(201, schemas.ContractSchema)
def create_contract(payload: Payload, employee_id: UUID) -> EmploymentContract:
    """Change the terms from `valid_from`. A contract that starts on the same day is replaced."""
    return contracts.create_contract(get_actor(), employee_id, **payload)


@blueprint.delete("/employees/<uuid:employee_id>/contracts/<uuid:contract_id>")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.response(204)
def delete_contract(employee_id: UUID, contract_id: UUID) -> None:
    contracts.delete_contract(get_actor(), employee_id, contract_id)


@blueprint.get("/profile-changes")
@require_permission(Permission.READ_PAYROLL)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.ProfileChangeSchema))
def list_profile_changes(query: Payload) -> Page[ProfileChange]:
    """List the changes that no admin has acknowledged, oldest first."""
    statement = profile_changes.select_unacknowledged_profile_changes(get_actor())
    sort_columns = [ProfileChange.changed_at, ProfileChange.field, ProfileChange.id]
    return fetch_page(statement, sort_columns, **query)


@blueprint.post("/profile-changes/<uuid:change_id>/acknowledge")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.response(200, schemas.ProfileChangeSchema)
def acknowledge_profile_change(change_id: UUID) -> ProfileChange:
    return profile_changes.acknowledge_profile_change(get_actor(), change_id)
