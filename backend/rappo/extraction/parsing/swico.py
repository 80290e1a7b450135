"""Swico's syntax S1 for the billing information of a QR-bill."""

import re
from collections import defaultdict
from datetime import date, timedelta
from decimal import Decimal

from rappo.core.money import ZERO_AMOUNT, round_amount
from rappo.extraction.parsing.amounts import parse_rate
from rappo.extraction.parsing.dates import build_date
from rappo.extraction.parsing.vat import build_vat_proposal
from rappo.extraction.proposal import Proposal, VatLine, build_uniform_proposal

PREFIX = "//S1"
TAG_PATTERN = re.compile(r"/([0-9]{2})/((?:\\.|[^/\\])*)")
RATE = r"[0-9]{1,2}(?:\.[0-9]{1,4})?"
NET_AMOUNT_PATTERN = re.compile(rf"({RATE}):(-?[0-9]{{1,9}}(?:\.[0-9]{{1,4}})?)")
NET_TERM_PATTERN = re.compile(r"(?:^|;)0(?:\.0+)?:([0-9]{1,3})(?:;|$)")
MAX_ROUNDING_DIFFERENCE = Decimal("0.05")


def parse_swico(text: str, amount: Decimal | None) -> Proposal:
    """Return the fields of `text` that are well-formed. `amount` is that of the QR-bill."""
    if not text.startswith(PREFIX):
        return {}
    tags = {
        tag: re.sub(r"\\(.)", r"\1", value).strip()
        for tag, value in TAG_PATTERN.findall(text.removeprefix(PREFIX))
    }
    invoice_date = _parse_date(tags.get("11", ""))
    net_term = NET_TERM_PATTERN.search(tags.get("40", ""))
    return build_uniform_proposal(
        1.0,
        invoice_no=tags.get("10"),
        date=invoice_date,
        due_date=invoice_date and net_term and invoice_date + timedelta(days=int(net_term[1])),
    ) | _parse_vat(tags.get("32", ""), amount)


def _parse_date(text: str) -> date | None:
    if not re.fullmatch(r"[0-9]{6}", text):
        return None
    return build_date(int(text[:2]), int(text[2:4]), int(text[4:]))


def _parse_vat(text: str, amount: Decimal | None) -> Proposal:
    """`text` is one rate for the whole `amount`, or a list of `rate:net amount`."""
    if amount and re.fullmatch(RATE, text):
        return build_vat_proposal([VatLine(parse_rate(text), amount)], amount, confidence=1.0)
    gross_amounts: dict[Decimal, Decimal] = defaultdict(Decimal)
    vat_amount = ZERO_AMOUNT
    for item in text.split(";"):
        match = NET_AMOUNT_PATTERN.fullmatch(item)
        if match is None:
            return {}
        rate, net_amount = parse_rate(match[1]), round_amount(Decimal(match[2]))
        line_vat = round_amount(net_amount * rate / 100)
        gross_amounts[rate] += net_amount + line_vat
        vat_amount += line_vat
    vat_lines = [VatLine(rate, gross_amount) for rate, gross_amount in gross_amounts.items()]
    total = sum(gross_amounts.values(), ZERO_AMOUNT)
    if amount and abs(amount - total) > MAX_ROUNDING_DIFFERENCE:
        return build_vat_proposal(vat_lines, total, confidence=0.5, vat_amount=vat_amount)
    return build_vat_proposal(vat_lines, amount or total, confidence=1.0, vat_amount=vat_amount)
