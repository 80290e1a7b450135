"""The interface of an extractor: a file goes in, and a value per field comes out."""

from collections.abc import Callable
from dataclasses import asdict, dataclass
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any, Generic, TypeVar

from rappo.core.serialization import convert_to_json_value

# The app highlights a field whose confidence is lower.
MIN_TRUSTED_CONFIDENCE = 0.8

FIELD_NAMES = (
    "date",
    "amount",
    "currency",
    "vat_rate",
    "vat_lines",
    "vat_amount",
    "description",
    "category",
    "supplier",
    "supplier_address",
    "invoice_no",
    "due_date",
    "iban",
    "qr_reference",
)

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class ProposedValue(Generic[ValueT]):
    value: ValueT
    confidence: float


@dataclass(frozen=True)
class VatLine:
    """`amount` includes the VAT."""

    rate: Decimal
    amount: Decimal


@dataclass(frozen=True)
class Address:
    street: str
    building_number: str
    postal_code: str
    town: str
    country: str


@dataclass(frozen=True)
class SourceFile:
    """`recipient_name` is the company that received the document, and so is not its supplier."""

    name: str
    mime: str
    data: bytes
    recipient_name: str = ""


class FailureReason(StrEnum):
    PASSWORD_PROTECTED = auto()
    DAMAGED = auto()
    TOO_LARGE = auto()
    TOO_MANY_PAGES = auto()
    NOTHING_FOUND = auto()
    TIMEOUT = auto()
    ERROR = auto()


class ExtractionError(Exception):
    def __init__(self, reason: FailureReason) -> None:
        super().__init__(reason)
        self.reason = reason


# Keyed by the `FIELD_NAMES` that were found.
Proposal = dict[str, ProposedValue[Any]]
Extractor = Callable[[SourceFile], Proposal]


def build_proposal(**values: ProposedValue[Any] | None) -> Proposal:
    return {name: value for name, value in values.items() if value is not None}


def build_uniform_proposal(confidence: float, **values: object) -> Proposal:
    """Give all `values` one `confidence`, and drop the empty ones."""
    return {
        name: ProposedValue(value, confidence)
        for name, value in values.items()
        if value not in (None, "", [])
    }


def is_trusted(proposal: Proposal, field_name: str) -> bool:
    return field_name in proposal and proposal[field_name].confidence >= MIN_TRUSTED_CONFIDENCE


def serialize_proposal(proposal: Proposal) -> dict[str, Any]:
    """Return the API's fields. One that was not found is null, with a confidence of 0."""
    values: dict[str, Any] = dict.fromkeys(FIELD_NAMES) | {"vat_lines": []}
    confidences = dict.fromkeys(FIELD_NAMES, 0.0)
    for name, proposed in proposal.items():
        values[name] = convert_to_json_value(asdict(proposed)["value"])
        confidences[name] = proposed.confidence
    return values | {"confidence": confidences}
