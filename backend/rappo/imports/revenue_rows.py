"""The columns of a revenue file, and the plan for its rows."""

import datetime
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property
from uuid import UUID

from rappo.core.dates import ONE_DAY, get_today
from rappo.core.fields import build_validation_error
from rappo.core.money import ZERO_AMOUNT
from rappo.core.translations import Language, translate_section
from rappo.imports.plans import ImportPlan, PlannedRow, SkipReason
from rappo.imports.reading.cells import Cell, normalize_name
from rappo.imports.reading.columns import Column
from rappo.imports.reading.dates import parse_date
from rappo.imports.reading.errors import MissingColumnsError
from rappo.imports.reading.numbers import parse_amount
from rappo.imports.reading.tables import ParsedRow, Table, read_table
from rappo.imports.vocabulary import Choices, build_column, get_label, list_synonyms
from rappo.revenue.lines import LineType
from rappo.revenue.models import PaymentType, RevenueType


@dataclass(frozen=True)
class RevenueContext:
    language: Language
    location_ids_by_name: Mapping[str, UUID]
    line_types: Sequence[LineType]
    existing_days: Collection[tuple[UUID, datetime.date]]

    @cached_property
    def types_by_key(self) -> dict[str, LineType]:
        return {str(line_type.id): line_type for line_type in self.line_types}

    @cached_property
    def revenue_types(self) -> list[RevenueType]:
        return [item for item in self.line_types if isinstance(item, RevenueType)]

    @cached_property
    def sales_types(self) -> list[RevenueType]:
        return [item for item in self.revenue_types if item.is_sales]


@dataclass(frozen=True)
class RevenueRow(PlannedRow):
    location_id: UUID
    date: datetime.date
    amounts: dict[LineType, Decimal]
    # The total of a row that does not split its sales by type.
    unsplit_amount: Decimal
    sales_amount: Decimal


class RevenuePlan(ImportPlan[RevenueRow]):
    def __init__(self, table: Table, valid_rows: list[RevenueRow]) -> None:
        super().__init__(table, valid_rows)
        self.sales_amount = sum((row.sales_amount for row in self.new_rows), ZERO_AMOUNT)
        self.first_date = min((row.date for row in self.new_rows), default=None)
        self.last_date = max((row.date for row in self.new_rows), default=None)


def build_revenue_columns(context: RevenueContext) -> list[Column]:
    locations = Choices(context.location_ids_by_name)
    # Of two types with the same name, the active one comes last and so takes the column.
    line_types = sorted(context.line_types, key=lambda line_type: not line_type.is_archived)
    return [
        build_column(context.language, "date", parse_date, is_required=True),
        build_column(
            context.language,
            "location",
            locations.parse_choice,
            is_required=len(locations.names) != 1,
            options=locations.names,
        ),
        build_column(context.language, "total", _parse_unsigned_amount),
        *(_build_type_column(line_type, context) for line_type in line_types),
    ]


def plan_revenue_rows(data: bytes, context: RevenueContext) -> RevenuePlan:
    table = read_table(data, build_revenue_columns(context), "date")
    sales_keys = {"total", *(str(line_type.id) for line_type in context.sales_types)}
    if sales_keys.isdisjoint(table.indexes_by_key):
        raise MissingColumnsError(get_label("columns", "total", context.language))
    if len(context.location_ids_by_name) == 1:
        (location_id,) = context.location_ids_by_name.values()
        for row in table.rows:
            row.values.setdefault("location", location_id)
    table.reject_duplicates("date", "location")
    valid_rows = []
    for row in (row for row in table.rows if not row.errors):
        day = _build_row(row, context)
        if day.skip_reason is not SkipReason.NO_AMOUNTS:
            table.check_date_range(row, "date", datetime.date.min, get_today() - ONE_DAY)
            _check_totals(table, row, day, context)
        if not row.errors:
            valid_rows.append(day)
    return RevenuePlan(table, valid_rows)


def _build_type_column(line_type: LineType, context: RevenueContext) -> Column:
    key, name = str(line_type.id), line_type.name
    if isinstance(line_type, RevenueType):
        return Column(key, name, _parse_unsigned_amount, _list_translations("revenue_types", name))
    aliases = [f"{name} ({suffix})" for suffix in list_synonyms("texts", "payment")]
    is_name_shared = any(
        normalize_name(name) == normalize_name(other.name) for other in context.revenue_types
    )
    suffix = get_label("texts", "payment", context.language)
    return Column(
        key,
        f"{name} ({suffix})" if is_name_shared else name,
        _parse_unsigned_amount if line_type.is_cash else parse_amount,
        [*aliases, *_list_translations("payment_types", name)],
    )


def _list_translations(section: str, type_name: str) -> list[str]:
    """Return the names in all languages of a type that Rappo suggested."""
    for key in translate_section("rappo.revenue", section, Language.EN):
        names = list_synonyms(section, key, "rappo.revenue")
        if type_name in names:
            return names
    return []


def _parse_unsigned_amount(cell: Cell) -> Decimal:
    amount = parse_amount(cell)
    if amount < 0:
        raise build_validation_error("negative_amount", f"amount is {amount}, expected >= 0")
    return amount


def _build_row(row: ParsedRow, context: RevenueContext) -> RevenueRow:
    values, types_by_key = row.values, context.types_by_key
    amounts = {types_by_key[key]: value for key, value in values.items() if key in types_by_key}
    is_split = any(line_type in amounts for line_type in context.sales_types)
    unsplit_amount = ZERO_AMOUNT if is_split else values.get("total", ZERO_AMOUNT)
    is_blank = not amounts and "total" not in values
    # A sheet that is prepared for the whole year sums the empty cells of each coming day to 0.
    is_prepared = values["date"] >= get_today() and not any(
        [values.get("total"), *amounts.values()]
    )
    skip_reason = None
    if is_blank or is_prepared:
        skip_reason = SkipReason.NO_AMOUNTS
    elif (values["location"], values["date"]) in context.existing_days:
        skip_reason = SkipReason.DAY_EXISTS
    return RevenueRow(
        row_number=row.source.number,
        skip_reason=skip_reason,
        location_id=values["location"],
        date=values["date"],
        amounts=amounts,
        unsplit_amount=unsplit_amount,
        sales_amount=unsplit_amount + _sum_amounts(amounts, context.sales_types),
    )


def _check_totals(table: Table, row: ParsedRow, day: RevenueRow, context: RevenueContext) -> None:
    """The total may include or exclude the takings that are not sales. Payments are optional."""
    revenue_total = day.unsplit_amount + _sum_amounts(day.amounts, context.revenue_types)
    if row.values.get("total") not in (None, day.sales_amount, revenue_total):
        message = f"total is {row.values['total']}, expected {day.sales_amount}"
        error = build_validation_error("sales_total_mismatch", message, total=day.sales_amount)
        table.add_error(row, "total", error)
    payment_types = [item for item in day.amounts if isinstance(item, PaymentType)]
    payment_total = _sum_amounts(day.amounts, payment_types)
    if payment_types and payment_total != revenue_total:
        error = build_validation_error(
            "payment_total_mismatch",
            f"payment total is {payment_total}, expected revenue total {revenue_total}",
            revenue_total=revenue_total,
            payment_total=payment_total,
        )
        table.add_error(row, str(payment_types[0].id), error)


def _sum_amounts(amounts: Mapping[LineType, Decimal], line_types: Sequence[LineType]) -> Decimal:
    return sum((amounts.get(line_type, ZERO_AMOUNT) for line_type in line_types), ZERO_AMOUNT)
