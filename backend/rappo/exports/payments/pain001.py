"""A credit transfer order in pain.001.001.09, as the Swiss Payment Standards restrict it."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from xml.etree.ElementTree import Element, SubElement, indent, tostring

from rappo.core.payment_references import is_qr_reference

NAMESPACE = "urn:iso:std:iso:20022:tech:xsd:pain.001.001.09"
MAX_NAME_LENGTH = 70
MAX_MESSAGE_LENGTH = 140
# The tag, address key and maximum length, in the schema's order.
ADDRESS_ELEMENTS = (
    ("StrtNm", "street", 70),
    ("BldgNb", "building_number", 16),
    ("PstCd", "postal_code", 16),
    ("TwnNm", "town", 35),
    ("Ctry", "country", 2),
)
UNSUPPORTED_CHARACTERS = re.compile(r"[^\x20-\x7e\xa0-\xac\xae-\u017f\u0218-\u021b€]")
CHARACTER_REPLACEMENTS = str.maketrans(
    dict.fromkeys("\u2018\u2019\u201a\u2039\u203a\u02bc", "'")
    | dict.fromkeys("\u201c\u201d\u201e", '"')
    | dict.fromkeys("\u2010\u2011\u2012\u2013\u2014\u2212", "-")
)


@dataclass(frozen=True)
class Payment:
    id: str
    amount: Decimal
    creditor_name: str
    creditor_address: dict[str, str]
    creditor_iban: str
    reference: str | None
    message: str


@dataclass(frozen=True)
class PaymentOrder:
    id: str
    created_at: datetime
    execution_date: date
    debtor_name: str
    debtor_iban: str
    payments: Sequence[Payment]


def build_pain001(order: PaymentOrder) -> bytes:
    document = Element("Document", xmlns=NAMESPACE)
    initiation = _add_element(document, "CstmrCdtTrfInitn")
    debtor_name = convert_text(order.debtor_name, MAX_NAME_LENGTH)

    header = _add_element(initiation, "GrpHdr")
    _add_element(header, "MsgId", order.id)
    _add_element(header, "CreDtTm", order.created_at.isoformat(timespec="seconds"))
    _add_element(header, "NbOfTxs", str(len(order.payments)))
    _add_element(header, "CtrlSum", f"{sum(payment.amount for payment in order.payments):.2f}")
    _add_element(header, "InitgPty/Nm", debtor_name)

    instruction = _add_element(initiation, "PmtInf")
    _add_element(instruction, "PmtInfId", order.id)
    _add_element(instruction, "PmtMtd", "TRF")
    _add_element(instruction, "ReqdExctnDt/Dt", order.execution_date.isoformat())
    _add_element(instruction, "Dbtr/Nm", debtor_name)
    _add_element(instruction, "DbtrAcct/Id/IBAN", order.debtor_iban)
    bank = _add_element(instruction, "DbtrAgt/FinInstnId/ClrSysMmbId")
    _add_element(bank, "ClrSysId/Cd", "CHBCC")
    # Characters 5 to 9 of a Swiss IBAN are the bank's clearing number.
    _add_element(bank, "MmbId", str(int(order.debtor_iban[4:9])))
    for payment in order.payments:
        _add_transaction(instruction, payment)

    indent(document)
    return bytes(tostring(document, "UTF-8", xml_declaration=True))


def convert_text(text: str, max_length: int) -> str:
    """Return `text` in the character set of Swiss payments, with a dot for what it lacks."""
    text = UNSUPPORTED_CHARACTERS.sub(_transliterate_match, text.translate(CHARACTER_REPLACEMENTS))
    return text[:max_length]


def _transliterate_match(match: re.Match[str]) -> str:
    return UNSUPPORTED_CHARACTERS.sub("", unicodedata.normalize("NFKD", match[0])) or "."


def _add_transaction(instruction: Element, payment: Payment) -> None:
    transaction = _add_element(instruction, "CdtTrfTxInf")
    identification = _add_element(transaction, "PmtId")
    _add_element(identification, "InstrId", payment.id)
    _add_element(identification, "EndToEndId", payment.id)
    _add_element(transaction, "Amt/InstdAmt", f"{payment.amount:.2f}").set("Ccy", "CHF")
    creditor = _add_element(transaction, "Cdtr")
    _add_element(creditor, "Nm", convert_text(payment.creditor_name, MAX_NAME_LENGTH))
    address = _add_element(creditor, "PstlAdr")
    for tag, key, max_length in ADDRESS_ELEMENTS:
        if text := payment.creditor_address[key]:
            _add_element(address, tag, convert_text(text, max_length))
    _add_element(transaction, "CdtrAcct/Id/IBAN", payment.creditor_iban)
    _add_remittance(
        transaction, payment.reference, convert_text(payment.message, MAX_MESSAGE_LENGTH)
    )


def _add_remittance(transaction: Element, reference: str | None, message: str) -> None:
    if reference:
        remittance = _add_element(transaction, "RmtInf/Strd")
        reference_element = _add_element(remittance, "CdtrRefInf")
        if is_qr_reference(reference):
            _add_element(reference_element, "Tp/CdOrPrtry/Prtry", "QRR")
        else:
            _add_element(reference_element, "Tp/CdOrPrtry/Cd", "SCOR")
        _add_element(reference_element, "Ref", reference)
        if message:
            _add_element(remittance, "AddtlRmtInf", message)
    elif message:
        _add_element(transaction, "RmtInf/Ustrd", message)


def _add_element(parent: Element, path: str, text: str | None = None) -> Element:
    """Append the nested elements of `path`, and return the innermost, which holds `text`."""
    element = parent
    for tag in path.split("/"):
        element = SubElement(element, tag)
    element.text = text
    return element
