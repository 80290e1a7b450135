"""Validation of a revenue day's lines, and their resolution to revenue and payment types."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from rappo.accounting.queries import fetch_list_items
from rappo.core.errors import FieldError, UnprocessableError
from rappo.core.money import ZERO_AMOUNT
from rappo.entities.actor import Actor
from rappo.revenue.models import LineKind, PaymentType, RevenueDay, RevenueLine, RevenueType

LineType = RevenueType | PaymentType
LineKey = tuple[LineKind, str]


@dataclass(frozen=True)
class LineInput:
    kind: LineKind
    type_name: str
    amount: Decimal


def fetch_line_types(actor: Actor) -> list[LineType]:
    return [*fetch_list_items(actor, RevenueType), *fetch_list_items(actor, PaymentType)]


def build_line(line_type: LineType, amount: Decimal = ZERO_AMOUNT) -> RevenueLine:
    line = RevenueLine(type_name=line_type.name, amount=amount)
    if isinstance(line_type, RevenueType):
        line.kind = LineKind.REVENUE
        line.revenue_type_id = line_type.id
        line.vat_rate = line_type.vat_rate
        line.is_sales = line_type.is_sales
    else:
        line.kind = LineKind.PAYMENT
        line.payment_type_id = line_type.id
        line.is_cash = line_type.is_cash
    return line


def resolve_lines(
    actor: Actor, line_inputs: Sequence[LineInput], saved_lines: Sequence[RevenueLine] = ()
) -> list[RevenueLine]:
    """Return a line per non-zero input. A name among `saved_lines` keeps that line's type."""
    _check_totals(line_inputs)
    active_types = [line_type for line_type in fetch_line_types(actor) if not line_type.is_archived]
    available_lines = {
        _get_key(line): line for line in (*map(build_line, active_types), *saved_lines)
    }
    lines = []
    for index, line_input in enumerate(line_inputs):
        line = available_lines.pop(_get_key(line_input), None)
        if line is None:
            message = f"type_name is repeated, or names no active {line_input.kind} type"
            raise FieldError(
                f"lines.{index}.type_name", "unknown_type", message, name=line_input.type_name
            )
        if line_input.amount < 0 and (line.kind is LineKind.REVENUE or line.is_cash):
            message = f"amount is {line_input.amount}, expected >= 0 except for a non-cash payment"
            raise FieldError(f"lines.{index}.amount", "negative_line", message, name=line.type_name)
        line.amount = line_input.amount
        lines.append(line)
    return [line for line in lines if line.amount]


def set_lines(day: RevenueDay, lines: list[RevenueLine]) -> None:
    for position, line in enumerate(lines):
        line.position = position
    day.lines = lines
    day.sales_amount = sum((line.amount for line in lines if line.is_sales), ZERO_AMOUNT)


def _get_key(line: RevenueLine | LineInput) -> LineKey:
    return line.kind, line.type_name.lower()


def _check_totals(line_inputs: Sequence[LineInput]) -> None:
    revenue_total, payment_total = (
        sum((line.amount for line in line_inputs if line.kind is kind), ZERO_AMOUNT)
        for kind in (LineKind.REVENUE, LineKind.PAYMENT)
    )
    if revenue_total != payment_total:
        raise UnprocessableError(
            "revenue_total_mismatch",
            f"payment total is {payment_total}, expected revenue total {revenue_total}",
            revenue_total=revenue_total,
            payment_total=payment_total,
            difference=revenue_total - payment_total,
        )
