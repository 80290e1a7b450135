"""The payload of a Swiss QR code, version 2."""

import re
from decimal import Decimal

from stdnum import iban

from rappo.core.money import round_amount
from rappo.extraction.parsing.addresses import parse_address
from rappo.extraction.parsing.payment_details import is_valid_reference
from rappo.extraction.parsing.swico import parse_swico
from rappo.extraction.proposal import Address, Proposal, build_uniform_proposal

HEADER_PATTERN = re.compile(r"SPC 02[0-9]{2} 1")
AMOUNT_PATTERN = re.compile(r"[0-9]{1,9}(\.[0-9]{0,2})?|\.[0-9]{1,2}")
# Zero-based indexes of the payload's lines.
IBAN_INDEX = 3
CREDITOR_SLICE = slice(4, 11)
AMOUNT_INDEX = 18
CURRENCY_INDEX = 19
REFERENCE_INDEX = 28
TRAILER_INDEX = 30
BILLING_INFORMATION_INDEX = 31
# The code was read correctly, so a wrong check digit is the issuer's error: show it, highlighted.
INVALID_VALUE_CONFIDENCE = 0.3


def parse_qr_bill(payload: str) -> Proposal:
    """Return the fields of `payload`, or none if it is not a QR-bill."""
    lines = [_clean_line(line) for line in re.split(r"\r*\n|\r", payload.lstrip())] + [""]
    if len(lines) <= BILLING_INFORMATION_INDEX or lines[TRAILER_INDEX] != "EPD":
        return {}
    if not HEADER_PATTERN.fullmatch(" ".join(lines[:3])):
        return {}
    address_type, name, *address_lines = lines[CREDITOR_SLICE]
    amount = _parse_amount(lines[AMOUNT_INDEX])
    currency = lines[CURRENCY_INDEX]
    return (
        build_uniform_proposal(
            1.0,
            supplier=name,
            supplier_address=_parse_address(address_type, address_lines),
            currency=currency if currency in ("CHF", "EUR") else None,
        )
        # A bill of 0.00 is a notification that must not be paid, as with a direct debit.
        | build_uniform_proposal(1.0 if amount else INVALID_VALUE_CONFIDENCE, amount=amount)
        | _parse_account(iban.compact(lines[IBAN_INDEX]), lines[REFERENCE_INDEX].replace(" ", ""))
        | parse_swico(lines[BILLING_INFORMATION_INDEX], amount)
    )


def _clean_line(line: str) -> str:
    return "".join(filter(str.isprintable, " ".join(line.split())))


def _parse_amount(text: str) -> Decimal | None:
    return round_amount(Decimal(text)) if AMOUNT_PATTERN.fullmatch(text) else None


def _parse_address(address_type: str, lines: list[str]) -> Address | None:
    if address_type == "K":
        return parse_address(street_line=lines[0], town_line=lines[1], country=lines[4])
    return Address(*lines) if any(lines) else None


def _parse_account(account: str, reference: str) -> Proposal:
    iban_confidence = 1.0 if iban.is_valid(account) else INVALID_VALUE_CONFIDENCE
    is_valid = is_valid_reference(reference, account)
    return build_uniform_proposal(iban_confidence, iban=account) | build_uniform_proposal(
        1.0 if is_valid else INVALID_VALUE_CONFIDENCE, qr_reference=reference
    )
