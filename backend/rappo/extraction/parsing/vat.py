"""VAT lines. A rate counts when the printed amounts confirm it by arithmetic."""

import re
from bisect import bisect_left, bisect_right
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from itertools import combinations

from rappo.accounting.vat import ALL_VAT_RATES, get_vat_rates
from rappo.core.money import ZERO_AMOUNT, calculate_included_vat, round_amount
from rappo.extraction.parsing.amount_rows import VAT_WORD, AmountRow, Label
from rappo.extraction.parsing.amounts import parse_rate
from rappo.extraction.parsing.text import Transcript, join_normalized_lines
from rappo.extraction.proposal import Proposal, VatLine, build_uniform_proposal

SWISS_RATES = ALL_VAT_RATES - {ZERO_AMOUNT}
NEIGHBOR_RATES = {Decimal(rate) for rate in ("19", "7", "20", "10", "13", "5.5", "22")}
VAT_PATTERN = re.compile(rf"{VAT_WORD}|netto.*brutto|brutto.*netto")
PERCENTAGE_PATTERN = re.compile(r"(?<![0-9.,])([0-2]?[0-9](?:[.,] ?[0-9]{1,3})?)\s?%")
# OCR reads a percent sign as a digit, so one may follow the first decimal place.
BARE_RATE_PATTERN = re.compile(r"(?<![0-9.,])([0-2]?[0-9](?:[.,][0-9]|(?![.,]|[0-9])))")
MAX_TABLE_ROW_COUNT = 5
MAX_CANDIDATE_COUNT = 30
CENT = Decimal("0.01")
CASH_ROUNDING = Decimal("0.03")


@dataclass(frozen=True)
class VatCandidate:
    """A printed VAT amount, with a rate and a gross amount that fit it."""

    rate: Decimal
    gross_amount: Decimal
    vat_amount: Decimal
    is_rate_printed: bool
    is_net_printed: bool
    is_gross_printed: bool

    @property
    def evidence_count(self) -> int:
        return self.is_rate_printed + self.is_net_printed + self.is_gross_printed


# Candidates that differ in rate and in VAT amount, and so may be the parts of one total.
Breakdown = tuple[VatCandidate, ...]


@dataclass(frozen=True)
class VatEvidence:
    """`stated_rates` stand with a percent sign on a line that names the VAT, or in its table."""

    candidates: list[VatCandidate]
    breakdowns: list[Breakdown]
    stated_rates: set[Decimal]
    vat_amounts: set[Decimal]


def has_vat_rate(transcripts: list[Transcript]) -> bool:
    """Return whether the text seems to state a VAT rate, readable or not."""
    text = join_normalized_lines(transcripts)
    return bool(VAT_PATTERN.search(text) and re.search(r"%|netto|brutto", text))


def collect_vat_evidence(tables: list[list[AmountRow]]) -> VatEvidence:
    amounts = sorted({amount.value for rows in tables for row in rows for amount in row.amounts})
    vat_rows = [row for rows in tables for row in _list_vat_rows(rows)]
    vat_text = "\n".join(row.line.normalized for row in vat_rows)
    vat_amounts = {amount.value for row in vat_rows for amount in row.amounts}
    stated_rates = set(map(parse_rate, PERCENTAGE_PATTERN.findall(vat_text)))
    printed_rates = stated_rates | set(map(parse_rate, BARE_RATE_PATTERN.findall(vat_text)))
    candidates = [
        candidate
        for rate in sorted((stated_rates | SWISS_RATES | NEIGHBOR_RATES) - {ZERO_AMOUNT})
        for vat_amount in sorted(vat_amounts - {ZERO_AMOUNT})
        for candidate in _list_candidates(rate, vat_amount, amounts, rate in printed_rates)
    ]
    candidates.sort(key=lambda item: (item.evidence_count, item.gross_amount), reverse=True)
    del candidates[MAX_CANDIDATE_COUNT:]
    return VatEvidence(candidates, _list_breakdowns(candidates), stated_rates, vat_amounts)


def sum_gross_amounts(breakdown: Breakdown) -> Decimal:
    return sum((candidate.gross_amount for candidate in breakdown), ZERO_AMOUNT)


def propose_vat(evidence: VatEvidence, total: Decimal, day: date | None) -> Proposal:
    """Return `vat_lines` that add up to `total`, and `vat_amount`."""
    current_rates = set(get_vat_rates(day or date.max)) & SWISS_RATES
    breakdowns = [
        breakdown
        for breakdown in evidence.breakdowns
        if abs(sum_gross_amounts(breakdown) - abs(total)) <= CASH_ROUNDING + CENT
    ]
    if not breakdowns:
        return _propose_unconfirmed_vat(evidence, total, current_rates)
    best = max(
        breakdowns,
        key=lambda breakdown: (
            min(item.evidence_count + (item.rate in current_rates) for item in breakdown),
            all(item.is_rate_printed for item in breakdown),
            -len(breakdown),
            sum_gross_amounts(breakdown) == abs(total),
        ),
    )
    is_expected = all(item.is_rate_printed or item.rate in current_rates for item in best)
    return _build_signed_proposal(
        {item.rate: item.gross_amount for item in best},
        total,
        confidence=0.95 if is_expected else 0.6,
        vat_amount=sum((item.vat_amount for item in best), ZERO_AMOUNT),
    )


def build_vat_proposal(
    lines: list[VatLine], total: Decimal, confidence: float, vat_amount: Decimal | None = None
) -> Proposal:
    """The largest of `lines` takes the rounding difference, so that they add up to `total`."""
    largest, *others = sorted(lines, key=lambda line: -abs(line.amount))
    vat_lines = [VatLine(largest.rate, total - sum(line.amount for line in others)), *others]
    if vat_amount is None:
        line_amounts = (calculate_included_vat(line.amount, line.rate) for line in vat_lines)
        vat_amount = sum(line_amounts, ZERO_AMOUNT)
    return build_uniform_proposal(confidence, vat_lines=vat_lines, vat_amount=vat_amount)


def _list_breakdowns(candidates: list[VatCandidate]) -> list[Breakdown]:
    return [
        breakdown
        for size in (1, 2, 3)
        for breakdown in combinations(candidates, size)
        if len({item.rate for item in breakdown}) == size
        and len({item.vat_amount for item in breakdown}) == size
    ]


def _list_vat_rows(rows: list[AmountRow]) -> Iterator[AmountRow]:
    """Yield each row that names the VAT, and the rows below it, which may be its table."""
    last_index = -1
    for index, row in enumerate(rows):
        if VAT_PATTERN.search(row.line.normalized):
            last_index = index + MAX_TABLE_ROW_COUNT
        is_table_row = len(row.amounts) >= 3 or (row.amounts and "%" in row.line.text)
        if (index <= last_index or is_table_row) and row.label not in (Label.UNRELATED, Label.TIP):
            yield row


def _list_candidates(
    rate: Decimal, vat_amount: Decimal, amounts: list[Decimal], is_rate_printed: bool
) -> Iterator[VatCandidate]:
    """Yield the gross amounts that hold `vat_amount` at `rate`, if printed gross or net."""
    # Swiss invoices often round the VAT to 0.05.
    is_rounded = is_rate_printed and rate in SWISS_RATES and vat_amount % Decimal("0.05") == 0
    tolerance = CASH_ROUNDING if is_rounded else CENT
    min_net, max_net = ((vat_amount + offset) * 100 / rate for offset in (-tolerance, tolerance))
    min_gross, max_gross = min_net + vat_amount, max_net + vat_amount
    from_net = {amount + vat_amount for amount in _slice_range(amounts, min_net, max_net)}
    from_gross = set(_slice_range(amounts, min_gross, max_gross))
    for gross_amount in sorted(from_net | from_gross):
        candidate = VatCandidate(
            rate,
            gross_amount,
            vat_amount,
            is_rate_printed,
            is_net_printed=gross_amount in from_net,
            is_gross_printed=gross_amount in from_gross,
        )
        if candidate.evidence_count >= 2:
            yield candidate


def _slice_range(
    sorted_amounts: list[Decimal], minimum: Decimal, maximum: Decimal
) -> list[Decimal]:
    start, end = bisect_left(sorted_amounts, minimum), bisect_right(sorted_amounts, maximum)
    return sorted_amounts[start:end]


def _propose_unconfirmed_vat(
    evidence: VatEvidence, total: Decimal, current_rates: set[Decimal]
) -> Proposal:
    """Use the stated rates where the document prints no amounts that add up to `total`."""
    known_rates = SWISS_RATES | NEIGHBOR_RATES | {ZERO_AMOUNT}
    confirmed_rates = {item.rate for item in evidence.candidates if item.evidence_count == 3}
    rates = sorted((evidence.stated_rates & known_rates) | confirmed_rates) or [
        rate
        for rate in current_rates
        if calculate_included_vat(abs(total), rate) in evidence.vat_amounts
    ]
    if len(rates) == 1:
        return _build_signed_proposal({rates[0]: abs(total)}, total, confidence=0.7)
    if len(rates) == 2 and (split := _split_total(evidence, abs(total), *rates)):
        return _build_signed_proposal(split, total, confidence=0.5)
    return {}


def _split_total(
    evidence: VatEvidence, total: Decimal, low_rate: Decimal, high_rate: Decimal
) -> dict[Decimal, Decimal]:
    """Return the gross amount per rate, given that of one rate or the VAT amounts of both."""
    for item in evidence.candidates:
        if item.rate in (low_rate, high_rate) and item.gross_amount < total:
            other_rate = low_rate if item.rate == high_rate else high_rate
            return {item.rate: item.gross_amount, other_rate: total - item.gross_amount}
    for vat_amount in sorted(evidence.vat_amounts):
        high_amount = round_amount(vat_amount * (100 + high_rate) / high_rate)
        low_vat = calculate_included_vat(total - high_amount, low_rate)
        if 0 < high_amount < total and low_vat in evidence.vat_amounts:
            return {high_rate: high_amount, low_rate: total - high_amount}
    return {}


def _build_signed_proposal(
    amounts_by_rate: dict[Decimal, Decimal],
    total: Decimal,
    confidence: float,
    vat_amount: Decimal | None = None,
) -> Proposal:
    """Give the amounts the sign of `total`."""
    lines = [VatLine(rate, amount.copy_sign(total)) for rate, amount in amounts_by_rate.items()]
    return build_vat_proposal(lines, total, confidence, vat_amount and vat_amount.copy_sign(total))
