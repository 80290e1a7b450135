"""The import of past revenue days."""

from dataclasses import replace

from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.errors import ConflictError
from rappo.core.records import acquire_lock
from rappo.core.threads import run_in_thread
from rappo.core.translations import Language
from rappo.entities.actor import Actor
from rappo.entities.audiences import Audience
from rappo.entities.live import publish_change
from rappo.entities.models import Location
from rappo.entities.permissions import Role
from rappo.entities.queries import select_visible_locations
from rappo.imports.revenue_rows import (
    RevenueContext,
    RevenuePlan,
    RevenueRow,
    build_revenue_columns,
    plan_revenue_rows,
)
from rappo.imports.templates import build_template
from rappo.imports.vocabulary import get_label
from rappo.revenue.lines import build_line, fetch_line_types
from rappo.revenue.models import RevenueDay, RevenueLine, RevenueType
from rappo.revenue.queries import select_visible_revenue_days
from rappo.revenue.services import add_imported_days


def build_revenue_template(actor: Actor, language: Language) -> bytes:
    context = _load_context(actor, language)
    active_types = [line_type for line_type in context.line_types if not line_type.is_archived]
    columns = build_revenue_columns(replace(context, line_types=active_types))
    return build_template(get_label("texts", "revenue", language), columns, language)


def plan_revenue_import(actor: Actor, data: bytes, language: Language) -> RevenuePlan:
    context = _load_context(actor, language)
    return run_in_thread(plan_revenue_rows, data, context)


def import_revenue(actor: Actor, data: bytes, language: Language) -> RevenuePlan:
    acquire_lock(f"revenue_import:{actor.entity_id}")
    context = _load_context(actor, language)
    plan = run_in_thread(plan_revenue_rows, data, context)
    plan.check_valid()
    unsplit_name = get_label("texts", "unsplit_sales", language)
    for location_id in sorted({row.location_id for row in plan.new_rows}):
        days = (
            (row.date, _build_lines(row, context.sales_types[0], unsplit_name))
            for row in plan.new_rows
            if row.location_id == location_id
        )
        add_imported_days(actor, location_id, days)
    if plan.new_rows:
        _record_import(actor, plan)
    return plan


def _load_context(actor: Actor, language: Language) -> RevenueContext:
    locations = session.scalars(select_visible_locations(actor).order_by(Location.name))
    days = select_visible_revenue_days(actor).with_only_columns(
        RevenueDay.location_id, RevenueDay.date
    )
    context = RevenueContext(
        language=language,
        location_ids_by_name={location.name: location.id for location in locations},
        line_types=fetch_line_types(actor),
        existing_days={(location_id, day) for location_id, day in session.execute(days)},
    )
    if not context.location_ids_by_name:
        raise ConflictError("import_needs_location", "entity has no location")
    if not context.sales_types:
        raise ConflictError("import_needs_revenue_type", "entity has no revenue type with is_sales")
    return context


def _build_lines(row: RevenueRow, sales_type: RevenueType, unsplit_name: str) -> list[RevenueLine]:
    lines = [build_line(line_type, amount) for line_type, amount in row.amounts.items() if amount]
    if row.unsplit_amount:
        # Every line needs a type. Reports group by `type_name`, so this one stays apart from it.
        unsplit_line = build_line(sales_type, row.unsplit_amount)
        unsplit_line.type_name = unsplit_name
        lines.insert(0, unsplit_line)
    for line in lines:
        # SQLAlchemy batches an INSERT only while consecutive rows set the same attributes.
        line.is_sales, line.is_cash = bool(line.is_sales), bool(line.is_cash)
    return lines


def _record_import(actor: Actor, plan: RevenuePlan) -> None:
    record_audit_event(
        actor,
        actor.entity,
        "revenue_imported",
        row_count=plan.new_count,
        first_date=plan.first_date,
        last_date=plan.last_date,
        amount=plan.sales_amount,
    )
    audience = Audience(
        roles=[Role.ADMIN, Role.TRUSTEE],
        manager_location_ids={row.location_id for row in plan.new_rows},
    )
    publish_change(actor.entity_id, "revenue", audience)
