"""VAT as lines of a rate and a gross amount. Stored lines hold both as strings."""

from collections.abc import Sequence
from decimal import Decimal

from rappo.accounting.vat import format_vat_rate
from rappo.core.errors import FieldError
from rappo.core.money import ZERO_AMOUNT, calculate_included_vat


def build_vat_lines(lines: Sequence[dict[str, Decimal]], amount: Decimal) -> list[dict[str, str]]:
    """Return `lines` as they are stored. A record without VAT stores none."""
    total = sum(line["amount"] for line in lines)
    if total != amount:
        message = f"amounts add up to {total}, expected amount {amount}"
        raise FieldError("vat_lines", "vat_total_mismatch", message, total=total, amount=amount)
    if len({line["rate"] for line in lines}) < len(lines):
        raise FieldError("vat_lines", "invalid", "a rate is repeated, expected one line per rate")
    if not any(line["rate"] for line in lines):
        return []
    return [
        {"rate": format_vat_rate(line["rate"]), "amount": f"{line['amount']:.2f}"} for line in lines
    ]


def sum_included_vat(stored_lines: Sequence[dict[str, str]]) -> Decimal:
    amounts = (
        calculate_included_vat(Decimal(line["amount"]), Decimal(line["rate"]))
        for line in stored_lines
    )
    return sum(amounts, ZERO_AMOUNT)
