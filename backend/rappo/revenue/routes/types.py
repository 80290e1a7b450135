from uuid import UUID

from rappo.accounting import list_items
from rappo.accounting.queries import fetch_list_items
from rappo.accounting.schemas import ListOrderSchema
from rappo.core.api import Blueprint, Payload
from rappo.core.pagination import Page, build_page_schema
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.permissions import Permission
from rappo.revenue import schemas, suggested_types
from rappo.revenue.models import PaymentType, RevenueType
from rappo.revenue.type_updates import update_line_type

blueprint = Blueprint("types", __name__)


@blueprint.get("/revenue/types")
@require_permission(Permission.READ_REVENUE)
@blueprint.response(200, build_page_schema(schemas.RevenueTypeSchema))
def list_revenue_types() -> Page[RevenueType]:
    return Page(fetch_list_items(get_actor(), RevenueType))


@blueprint.post("/revenue/types")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.RevenueTypeCreateSchema)
@blueprint.response(201, schemas.RevenueTypeSchema)
def create_revenue_type(payload: Payload) -> RevenueType:
    return list_items.create_list_item(get_actor(), RevenueType, **payload)


@blueprint.post("/revenue/types/suggestions")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.response(200, build_page_schema(schemas.RevenueTypeSchema))
def add_suggested_revenue_types() -> Page[RevenueType]:
    return Page(suggested_types.add_suggested_revenue_types(get_actor()))


@blueprint.put("/revenue/types/order")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(ListOrderSchema)
@blueprint.response(204)
def reorder_revenue_types(payload: Payload) -> None:
    list_items.reorder_list_items(get_actor(), RevenueType, **payload)


@blueprint.put("/revenue/types/<uuid:type_id>")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.RevenueTypeUpdateSchema)
@blueprint.response(200, schemas.RevenueTypeSchema)
def update_revenue_type(payload: Payload, type_id: UUID) -> RevenueType:
    return update_line_type(get_actor(), RevenueType, type_id, **payload)


@blueprint.get("/revenue/payment-types")
@require_permission(Permission.READ_REVENUE)
@blueprint.response(200, build_page_schema(schemas.PaymentTypeSchema))
def list_payment_types() -> Page[PaymentType]:
    return Page(fetch_list_items(get_actor(), PaymentType))


@blueprint.post("/revenue/payment-types")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.PaymentTypeCreateSchema)
@blueprint.response(201, schemas.PaymentTypeSchema)
def create_payment_type(payload: Payload) -> PaymentType:
    return list_items.create_list_item(get_actor(), PaymentType, **payload)


@blueprint.post("/revenue/payment-types/suggestions")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.response(200, build_page_schema(schemas.PaymentTypeSchema))
def add_suggested_payment_types() -> Page[PaymentType]:
    return Page(suggested_types.add_suggested_payment_types(get_actor()))


@blueprint.put("/revenue/payment-types/order")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(ListOrderSchema)
@blueprint.response(204)
def reorder_payment_types(payload: Payload) -> None:
    list_items.reorder_list_items(get_actor(), PaymentType, **payload)


@blueprint.put("/revenue/payment-types/<uuid:type_id>")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.PaymentTypeUpdateSchema)
@blueprint.response(200, schemas.PaymentTypeSchema)
def update_payment_type(payload: Payload, type_id: UUID) -> PaymentType:
    return update_line_type(get_actor(), PaymentType, type_id, **payload)
