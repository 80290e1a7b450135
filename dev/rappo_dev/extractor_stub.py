"""An extractor that returns a fixed record, a low-confidence record or a failure on request."""

from decimal import Decimal
from enum import StrEnum

from rappo.core.dates import get_today
from rappo.extraction.extractor import extract_proposal
from rappo.extraction.proposal import (
    ExtractionError,
    Extractor,
    FailureReason,
    Proposal,
    SourceFile,
    VatLine,
    build_uniform_proposal,
)

AMOUNT = Decimal("87.20")
VAT_RATE = Decimal("8.1")
SUPPLIER = "Baumarkt Keller AG"


class StubMode(StrEnum):
    FIXED = "fixed"
    LOW_CONFIDENCE = "low-confidence"
    FAILURE = "failure"


def create_extractor(forced_mode_name: str | None) -> Extractor:
    """Stub every file with `forced_mode_name`, or else only a file named `stub-<mode>.*`."""
    forced_mode = StubMode(forced_mode_name) if forced_mode_name else None

    def extract_or_stub(file: SourceFile) -> Proposal:
        named_modes = (mode for mode in StubMode if file.name.startswith(f"stub-{mode}."))
        mode = forced_mode or next(named_modes, None)
        return _build_stub_proposal(mode) if mode else extract_proposal(file)

    return extract_or_stub


def _build_stub_proposal(mode: StubMode) -> Proposal:
    if mode is StubMode.FAILURE:
        raise ExtractionError(FailureReason.ERROR)
    if mode is StubMode.LOW_CONFIDENCE:
        return build_uniform_proposal(
            0.5, amount=AMOUNT, currency="CHF", description=SUPPLIER, supplier=SUPPLIER
        )
    return build_uniform_proposal(
        0.95,
        date=get_today(),
        amount=AMOUNT,
        currency="CHF",
        vat_rate=VAT_RATE,
        vat_lines=[VatLine(VAT_RATE, AMOUNT)],
        vat_amount=Decimal("6.53"),
        description=SUPPLIER,
        category="material",
        supplier=SUPPLIER,
        invoice_no="1001",
    )
