import pytest

from rappo.core.errors import FieldError
from rappo.core.payment_references import check_reference, is_qr_iban
from tests.support.creditors import IBAN, QR_IBAN, QR_REFERENCE

RF_REFERENCE = "RF18539007547034"


def get_error_code(iban, reference):
    try:
        check_reference(iban, reference)
    except FieldError as error:
        return error.details["qr_reference"]["code"]
    return None


@pytest.mark.parametrize(
    ("prefix", "expected"),
    [
        ("CH0029999", False),
        ("CH0030000", True),
        ("LI0031999", True),
        ("CH0032000", False),
        ("DE0030000", False),
    ],
)
def test_is_qr_iban(prefix, expected):
    assert is_qr_iban(f"{prefix}000000012345") is expected


@pytest.mark.parametrize(
    ("iban", "reference", "expected_code"),
    [
        (QR_IBAN, QR_REFERENCE, None),
        (QR_IBAN, "000000000000000000000010015", "invalid_reference"),
        (QR_IBAN, "10014", "invalid_reference"),
        (QR_IBAN, None, "qr_reference_required"),
        (QR_IBAN, RF_REFERENCE, "qr_reference_required"),
        (IBAN, None, None),
        (IBAN, RF_REFERENCE, None),
        (IBAN, "RF19539007547034", "invalid_reference"),
        (IBAN, QR_REFERENCE, "qr_iban_required"),
        (None, QR_REFERENCE, None),
    ],
)
def test_check_reference(iban, reference, expected_code):
    assert get_error_code(iban, reference) == expected_code
