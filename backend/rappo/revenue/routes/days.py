from uuid import UUID

from rappo.cash.books import set_opening_balance
from rappo.cash.models import CashBook
from rappo.cash.schemas import CashBookSchema, CashOpeningBalanceSchema
from rappo.core.api import Blueprint, Payload
from rappo.core.pagination import Page, PageQuerySchema, build_page_schema, fetch_page
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.permissions import Permission
from rappo.revenue import queries, reports, schemas, services
from rappo.revenue.cash_takings import post_earlier_takings
from rappo.revenue.models import RevenueDay

blueprint = Blueprint("days", __name__)


@blueprint.get("/revenue/days")
@require_permission(Permission.READ_REVENUE)
@blueprint.arguments(schemas.RevenueDayFilterSchema, location="query")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.RevenueDaySchema))
def list_revenue_days(filters: Payload, query: Payload) -> Page[RevenueDay]:
    statement = queries.filter_revenue_days(get_actor(), **filters)
    return fetch_page(
        statement, [RevenueDay.date, RevenueDay.location_id], descending=True, **query
    )


@blueprint.post("/revenue/days")
@require_permission(Permission.WRITE_REVENUE)
@blueprint.arguments(schemas.RevenueDayCreateSchema)
@blueprint.response(201, schemas.RevenueDaySchema)
def create_revenue_day(payload: Payload) -> RevenueDay:
    return services.create_revenue_day(get_actor(), **payload)


@blueprint.put("/revenue/days/<uuid:day_id>")
@require_permission(Permission.WRITE_REVENUE)
@blueprint.arguments(schemas.RevenueDayUpdateSchema)
@blueprint.response(200, schemas.RevenueDaySchema)
def update_revenue_day(payload: Payload, day_id: UUID) -> RevenueDay:
    return services.update_revenue_day(get_actor(), day_id, **payload)


@blueprint.delete("/revenue/days/<uuid:day_id>")
@require_permission(Permission.WRITE_REVENUE)
@blueprint.response(204)
def delete_revenue_day(day_id: UUID) -> None:
    services.delete_revenue_day(get_actor(), day_id)


@blueprint.get("/revenue/report")
@require_permission(Permission.READ_REVENUE)
@blueprint.arguments(schemas.RevenueReportQuerySchema, location="query")
@blueprint.response(200, schemas.RevenueReportSchema)
def get_revenue_report(query: Payload) -> reports.RevenueReport:
    return reports.build_revenue_report(get_actor(), **query)


# A cash route that is defined here because the cash package cannot import this one.
@blueprint.put("/cash/books/<uuid:cash_book_id>/opening-balance")
@require_permission(Permission.USE_CASH_BOOK)
@blueprint.arguments(CashOpeningBalanceSchema)
@blueprint.response(200, CashBookSchema)
def set_cash_opening_balance(payload: Payload, cash_book_id: UUID) -> CashBook:
    return set_opening_balance(
        get_actor(), cash_book_id, on_moved_earlier=post_earlier_takings, **payload
    )
