"""Payment references, and which of them an IBAN accepts."""

import re

from stdnum import iso11649
from stdnum.ch import esr

from rappo.core.errors import FieldError

# Characters 5 to 9 of a QR-IBAN are 30000 to 31999.
QR_IBAN_PATTERN = re.compile(r"(CH|LI)[0-9]{2}3[01][0-9]{3}")
QR_REFERENCE_PATTERN = re.compile(r"[0-9]{27}")


def is_qr_iban(iban: str) -> bool:
    return QR_IBAN_PATTERN.match(iban) is not None


def is_qr_reference(reference: str) -> bool:
    return QR_REFERENCE_PATTERN.fullmatch(reference) is not None and esr.is_valid(reference)


def check_reference(iban: str | None, reference: str | None) -> None:
    """Both arguments are in upper case and without spaces."""
    if reference and not is_qr_reference(reference) and not iso11649.is_valid(reference):
        message = "expected a 27-digit QR reference or an RF reference with valid check digits"
        raise FieldError("qr_reference", "invalid_reference", message)
    if not iban:
        return
    has_qr_reference = is_qr_reference(reference or "")
    if is_qr_iban(iban) and not has_qr_reference:
        raise FieldError("qr_reference", "qr_reference_required", "a QR-IBAN needs a QR reference")
    if has_qr_reference and not is_qr_iban(iban):
        raise FieldError("qr_reference", "qr_iban_required", "a QR reference needs a QR-IBAN")
