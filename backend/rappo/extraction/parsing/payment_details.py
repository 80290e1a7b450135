"""IBANs and payment references in printed text. Only those with valid check digits count."""

import re

from stdnum import iban, iso11649

from rappo.core.payment_references import is_qr_iban, is_qr_reference
from rappo.extraction.proposal import ProposedValue

IBAN_PATTERN = re.compile(r"\b(?=([a-z]{2} ?[0-9]{2}(?:[ \t]?[0-9a-z]){11,30}))")
QR_REFERENCE_PATTERN = re.compile(r"(?<![0-9])[0-9]{2}(?: ?[0-9]{5}){5}(?![0-9])")
CREDITOR_REFERENCE_PATTERN = re.compile(r"\brf[0-9]{2}(?: ?[0-9a-z]){1,21}")


def is_valid_reference(reference: str, account: str) -> bool:
    """A QR-IBAN takes a QR reference of 27 digits, and any other IBAN an `RF` reference."""
    if is_qr_iban(account):
        return is_qr_reference(reference)
    return iso11649.is_valid(reference)


def find_iban(text: str) -> ProposedValue[str] | None:
    """Return the IBAN in the normalized `text`. Among several, a QR-IBAN or else the first."""
    accounts = [
        account
        for match in IBAN_PATTERN.findall(text)
        for account in _list_prefixes(match)
        if iban.is_valid(account)
    ]
    accounts = [account for account in accounts if is_qr_iban(account)] or accounts
    if not accounts:
        return None
    return ProposedValue(accounts[0], 0.95 if len(set(accounts)) == 1 else 0.6)


def find_reference(text: str, account: str) -> ProposedValue[str] | None:
    for match in QR_REFERENCE_PATTERN.findall(text) + CREDITOR_REFERENCE_PATTERN.findall(text):
        for reference in _list_prefixes(match):
            if is_valid_reference(reference, account):
                return ProposedValue(reference, 0.9)
    return None


def _list_prefixes(text: str) -> list[str]:
    """Join the first groups of `text`, longest first, because a match may run into other words."""
    groups = text.upper().split()
    return ["".join(groups[:count]) for count in range(len(groups), 0, -1)]
