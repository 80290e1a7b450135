from uuid import UUID

from rappo.accounting import list_items, month_locks, schemas, suggested_categories
from rappo.accounting.models import Category, MonthClose
from rappo.accounting.queries import fetch_list_items
from rappo.core.api import Blueprint, Payload
from rappo.core.fields import parse_path_month
from rappo.core.pagination import Page, build_page_schema
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.permissions import Permission

blueprint = Blueprint("accounting", __name__)


@blueprint.get("/categories")
@require_permission(Permission.USE_CASH_BOOK)
@blueprint.response(200, build_page_schema(schemas.CategorySchema))
def list_categories() -> Page[Category]:
    return Page(fetch_list_items(get_actor(), Category))


@blueprint.post("/categories")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.CategoryCreateSchema)
@blueprint.response(201, schemas.CategorySchema)
def create_category(payload: Payload) -> Category:
    return list_items.create_list_item(get_actor(), Category, **payload)


@blueprint.post("/categories/suggestions")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.response(200, build_page_schema(schemas.CategorySchema))
def add_suggested_categories() -> Page[Category]:
    return Page(suggested_categories.add_suggested_categories(get_actor()))


@blueprint.put("/categories/order")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.ListOrderSchema)
@blueprint.response(204)
def reorder_categories(payload: Payload) -> None:
    list_items.reorder_list_items(get_actor(), Category, **payload)


@blueprint.put("/categories/<uuid:category_id>")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.CategoryUpdateSchema)
@blueprint.response(200, schemas.CategorySchema)
def update_category(payload: Payload, category_id: UUID) -> Category:
    return list_items.update_list_item(get_actor(), Category, category_id, **payload)


@blueprint.post("/cash/months/<month>/close")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.response(200, schemas.MonthCloseSchema)
def close_month(month: str) -> MonthClose:
    """Lock `month` and every month before it, in all cash books and revenue days."""
    return month_locks.close_month(get_actor(), parse_path_month(month))


@blueprint.post("/cash/months/<month>/reopen")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.MonthReopenSchema)
@blueprint.response(204)
def reopen_month(payload: Payload, month: str) -> None:
    month_locks.reopen_month(get_actor(), parse_path_month(month), **payload)
