"""Double-entry postings and their VAT. Amounts are gross, and negative for a reversal."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from rappo.core.money import calculate_included_vat

SALES_ACCOUNT_CLASS = "3"
MATERIAL_ACCOUNT_CLASS = "4"
EXPENSE_ACCOUNT_CLASSES = ("4", "5", "6")


class VatKind(StrEnum):
    """The value is the letter of Banana's VAT code."""

    SALES = "V"
    MATERIAL = "M"
    OTHER_COSTS = "I"


@dataclass(frozen=True)
class Vat:
    kind: VatKind
    # None for an invoice that states a VAT amount which no single rate explains.
    rate: Decimal | None
    amount: Decimal

    @property
    def code(self) -> str:
        return f"{self.kind}{int(self.rate * 10)}" if self.rate else ""


@dataclass(frozen=True)
class Posting:
    debit_account: str
    credit_account: str
    amount: Decimal
    vat: Vat | None = None
    # Follows the description of the journal entry.
    note: str = ""


@dataclass(frozen=True)
class JournalEntry:
    """The postings of one cash entry, revenue day, invoice or payment."""

    day: date
    number: str
    description: str
    postings: Sequence[Posting]
    document_id: UUID | None = None

    def describe_posting(self, posting: Posting) -> str:
        return ": ".join(filter(None, (self.description, posting.note)))


def split_by_rate(
    vat_lines: Sequence[dict[str, str]], amount: Decimal
) -> list[tuple[Decimal, Decimal]]:
    """Return the rate and gross amount of each part of a record's `amount`."""
    parts = [(Decimal(line["rate"]), Decimal(line["amount"])) for line in vat_lines]
    return parts or [(Decimal(0), amount)]


def build_vat(kind: VatKind, rate: Decimal, gross_amount: Decimal) -> Vat:
    return Vat(kind, rate, calculate_included_vat(gross_amount, rate))


def get_input_vat_kind(expense_account: str) -> VatKind:
    is_material = expense_account.startswith(MATERIAL_ACCOUNT_CLASS)
    return VatKind.MATERIAL if is_material else VatKind.OTHER_COSTS


def build_purchase_posting(
    expense_account: str, payment_account: str, rate: Decimal, amount: Decimal
) -> Posting:
    vat = build_vat(get_input_vat_kind(expense_account), rate, amount) if rate else None
    return Posting(expense_account, payment_account, amount, vat)


def build_transfer_posting(
    account: str, counter_account: str, signed_amount: Decimal, note: str = ""
) -> Posting:
    """Debit `account` with a positive `signed_amount`, and credit it with a negative one."""
    if signed_amount < 0:
        return Posting(counter_account, account, -signed_amount, note=note)
    return Posting(account, counter_account, signed_amount, note=note)


def build_cash_posting(
    cash_account: str, counter_account: str, rate: Decimal, signed_amount: Decimal
) -> Posting:
    """Post a cash movement. A refund reverses the VAT of the sale or purchase that it undoes."""
    is_taxed_income = (
        rate and signed_amount > 0 and not counter_account.startswith(EXPENSE_ACCOUNT_CLASSES)
    )
    if is_taxed_income or counter_account.startswith(SALES_ACCOUNT_CLASS):
        vat = build_vat(VatKind.SALES, rate, signed_amount)
        return Posting(cash_account, counter_account, signed_amount, vat)
    if rate:
        return build_purchase_posting(counter_account, cash_account, rate, -signed_amount)
    return build_transfer_posting(cash_account, counter_account, signed_amount)
